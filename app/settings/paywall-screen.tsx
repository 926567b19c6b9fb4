import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function PaywallScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Paywall" leading="close" />}>{null}</Screen>;
}
