import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';

interface CriticalSwitchProps {
  isCritical: boolean;
  onChange: (isCritical: boolean) => void;
}

export function CriticalSwitch({ isCritical, onChange }: CriticalSwitchProps): ReactElement {
  return (
    <RowGroup>
      <SwitchRow title="Critical Hit" subtitle="Rolls the damage dice twice" isOn={isCritical} onChange={onChange} />
    </RowGroup>
  );
}
