import type { ReactElement } from 'react';

import { AmountRoller } from '@/components/dice/amount-roller';
import type { ExtraDamage } from '@/rules';

interface ExtraDamageRollersProps {
  entries: ExtraDamage[];
  isCritical: boolean;
}

export function ExtraDamageRollers({ entries, isCritical }: ExtraDamageRollersProps): ReactElement[] {
  return entries.map(({ name, note, roll }) => (
    <AmountRoller key={name} roll={roll} title={name} notes={[note]} isCritical={isCritical} />
  ));
}
