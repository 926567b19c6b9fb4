import { type ReactElement, useState } from 'react';

import { AmountRoller } from '@/components/dice/amount-roller';
import { CriticalSwitch } from '@/components/dice/critical-switch';
import { createPlainRoll } from '@/components/dice/plain-roll';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { parseDiceExpression } from '@/rules';
import { closeDiceRoll } from '@/store/overlays';
import type { ResolvedRoll } from '@/types/sheet';

/** No damage roll uses a die this large. */
const MIN_NON_DAMAGE_DIE_SIZE = 20;

function OpenDiceRollSheet({ roll }: { roll: ResolvedRoll }): ReactElement {
  const dispatch = useAppDispatch();
  const [isCritical, setIsCritical] = useState(false);
  return (
    <ModalSheet title="Dice" onClose={() => dispatch(closeDiceRoll())}>
      <AmountRoller roll={roll} title="Dice" isCritical={isCritical} rollsOnOpen />
      {(roll.dice?.size ?? 0) < MIN_NON_DAMAGE_DIE_SIZE && (
        <CriticalSwitch isCritical={isCritical} onChange={setIsCritical} />
      )}
    </ModalSheet>
  );
}

/** Rolls the dice that were tapped in rules text. */
export function TextDiceRollSheet(): ReactElement | null {
  const expression = useAppSelector((state) => state.overlays.diceExpression);
  const parsed = parseDiceExpression(expression ?? '');
  return parsed ? <OpenDiceRollSheet key={expression} roll={createPlainRoll(parsed.dice, parsed.bonus)} /> : null;
}
