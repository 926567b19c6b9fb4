import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function SettingsScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Settings" leading="close" />}>{null}</Screen>;
}
