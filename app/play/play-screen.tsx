import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function PlayScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Play" />}>{null}</Screen>;
}
