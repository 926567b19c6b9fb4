import { type ReactElement, useState } from 'react';

import { PaymentRow } from '@/components/play/parts/payment-row';
import { summarizeRolls } from '@/components/play/parts/summaries';
import { VariantPicker } from '@/components/play/parts/variant-picker';
import { HitDicePicker } from '@/components/play/sheets/hit-dice-picker';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { PoolSheet } from '@/components/play/sheets/pool-sheet';
import { SlotRecoveryPicker } from '@/components/play/sheets/slot-recovery-picker';
import { AppButton } from '@/components/ui/app-button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { usePerformAction } from '@/hooks/play/use-perform-action';
import {
  findChosenAmountResource,
  formatStateChange,
  getSlotName,
  listEligibleSlotPools,
  listStateChanges,
  performAction,
  resolveActionRolls,
  type HitDieRoll,
  type SlotPool,
} from '@/rules';
import type { SheetAction } from '@/types/sheet';

type ActionInputSheetProps = OverlayProps & { action: SheetAction };

function ActionOptionsSheet({ sheet, playState, action, onClose }: ActionInputSheetProps): ReactElement {
  const perform = usePerformAction(sheet.characterId);
  const [variantId, setVariantId] = useState<string>();
  const [recoveredSlotLevels, setRecoveredSlotLevels] = useState<number[]>([]);
  const [hitDice, setHitDice] = useState<HitDieRoll[]>([]);
  const { id: actionId, name, summary, costs = [], gains = [], activeEffect } = action.definition;
  const slotCost = costs.find((cost) => cost.kind === 'slot');
  const recoveryGain = gains.find((gain) => gain.kind === 'recoverSlots');
  const input = { actionId, variantId, recoveredSlotLevels, hitDie: hitDice[0] };

  function submit(pool?: SlotPool): void {
    onClose();
    perform(action, { ...input, slot: pool?.slot }, pool?.level);
  }

  function describeOutcome(pool: SlotPool): string {
    const nextState = performAction(playState, sheet, { ...input, slot: pool.slot });
    const changes = listStateChanges({ sheet, playState }, { sheet, playState: nextState });
    const gainedChanges = changes.filter((change) => 'after' in change && change.after > change.before);
    return (
      summarizeRolls(resolveActionRolls(action, sheet, pool.level)) || gainedChanges.map(formatStateChange).join(', ')
    );
  }

  return (
    <ModalSheet title={name} subtitle={summary} onClose={onClose}>
      <VariantPicker activeEffect={activeEffect} variantId={variantId} onChange={setVariantId} />
      {recoveryGain && (
        <SlotRecoveryPicker
          sheet={sheet}
          playState={playState}
          gain={recoveryGain}
          slotLevels={recoveredSlotLevels}
          onChange={setRecoveredSlotLevels}
        />
      )}
      {costs.some(({ kind }) => kind === 'hitDie') && (
        <HitDicePicker
          sheet={sheet}
          playState={playState}
          rolls={hitDice}
          isComplete={hitDice.length > 0}
          onChange={setHitDice}
        />
      )}
      {slotCost ? (
        <RowGroup>
          {listEligibleSlotPools(playState, sheet, slotCost).map((pool) => (
            <PaymentRow
              key={getSlotName(pool)}
              label={getSlotName(pool)}
              icon="rhombus"
              count={pool}
              outcome={describeOutcome(pool)}
              disabledReason={pool.remaining === 0 ? 'No slots left' : undefined}
              onPress={() => submit(pool)}
            />
          ))}
        </RowGroup>
      ) : (
        <AppButton
          label={`Use ${name}`}
          isDisabled={performAction(playState, sheet, input) === playState}
          onPress={() => submit()}
        />
      )}
    </ModalSheet>
  );
}

/** Collects what an action needs before it is paid for: an amount, a slot, a Hit Die, slots to recover or a variant. */
export function ActionInputSheet(props: ActionInputSheetProps): ReactElement {
  const resource = findChosenAmountResource(props.sheet, props.action);
  return resource ? <PoolSheet {...props} resource={resource} /> : <ActionOptionsSheet {...props} />;
}
