import { type ReactElement, useState } from 'react';

import { AmountDisplay } from '@/components/play/parts/amount-display';
import { NumberPad } from '@/components/play/parts/number-pad';
import { OutcomeButton } from '@/components/play/parts/outcome-button';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { Grid } from '@/components/ui/grid';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import { findChosenAmountAction, getResourceCount, isRestorativeRoll, performAction, type PlayCommand } from '@/rules';
import type { SheetAction, SheetResource } from '@/types/sheet';

interface PoolSheetProps extends OverlayProps {
  resource: SheetResource;
  /** The action that the amount pays for. Without it, the amount is only deducted. */
  action?: SheetAction;
}

/** Spends an amount from 1 to what remains of a pool. A pool of healing can be spent on oneself. */
export function PoolSheet({ sheet, playState, resource, action, onClose }: PoolSheetProps): ReactElement {
  const executeCommand = usePlayCommand(sheet.characterId);
  const [amount, setAmount] = useState(0);
  const resourceId = resource.id;
  const { remaining, max } = getResourceCount(playState, sheet, resourceId);
  const isSpendable = amount >= 1 && amount <= remaining;
  const poolAction = action ?? findChosenAmountAction(sheet, resourceId);
  const selfInput = poolAction?.rolls.some(isRestorativeRoll) && {
    actionId: poolAction.definition.id,
    chosenAmount: amount,
    targetsSelf: true,
  };
  const selfState = selfInput ? performAction(playState, sheet, selfInput) : playState;
  const spendCommand: PlayCommand = action
    ? { type: 'performAction', actionId: action.definition.id, chosenAmount: amount }
    : { type: 'adjustResource', resourceId, delta: -amount };

  function submit(command: PlayCommand): void {
    executeCommand(command);
    onClose();
  }

  return (
    <ModalSheet
      title={action?.definition.name ?? resource.name}
      subtitle={`${remaining} of ${max} left`}
      onClose={onClose}
    >
      <AmountDisplay amount={amount} />
      <NumberPad onChange={setAmount} />
      <Grid columnCount={selfInput ? 3 : 2} gap="sm">
        <OutcomeButton
          label="Regain"
          tone="info"
          outcome={`${Math.min(max, remaining + amount)} left`}
          isDisabled={amount === 0 || remaining === max}
          onPress={() => submit({ type: 'adjustResource', resourceId, delta: Math.min(amount, max - remaining) })}
        />
        {selfInput && (
          <OutcomeButton
            label="Heal me"
            tone="success"
            outcome={`${selfState.hp} HP`}
            isDisabled={selfState.hp === playState.hp && selfState.tempHp === playState.tempHp}
            onPress={() => submit({ type: 'performAction', ...selfInput })}
          />
        )}
        <OutcomeButton
          label="Spend"
          tone="gold"
          outcome={amount > remaining ? `Only ${remaining} left` : `${remaining - amount} left`}
          isDisabled={!isSpendable}
          onPress={() => submit(spendCommand)}
        />
      </Grid>
    </ModalSheet>
  );
}
