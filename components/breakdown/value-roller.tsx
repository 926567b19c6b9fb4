import { type ReactElement, useState } from 'react';

import { CriticalSwitch } from '@/components/dice/critical-switch';
import { D20Roller } from '@/components/dice/d20-roller';
import { WeaponDamageRoller } from '@/components/dice/weapon-damage-roller';
import type { Sheet } from '@/types/sheet';

interface ValueRollerProps {
  sheet: Sheet;
  valueKey: string;
}

/** The roll that a value belongs to, if any. An ability score rolls its check. */
export function ValueRoller({ sheet, valueKey }: ValueRollerProps): ReactElement | null {
  const [isCritical, setIsCritical] = useState(false);
  const testKey = valueKey.replace(/^ability\./, 'check.');
  if (sheet.computedValues[testKey]?.format === 'd20') return <D20Roller sheet={sheet} valueKey={testKey} />;

  const attack = sheet.attacks.find(({ damageKey }) => damageKey === valueKey);
  if (!attack?.damage.dice) return null;
  return (
    <>
      <WeaponDamageRoller sheet={sheet} attack={attack} isCritical={isCritical} />
      <CriticalSwitch isCritical={isCritical} onChange={setIsCritical} />
    </>
  );
}
