import { type ReactElement, useState } from 'react';

import { AmountDisplay } from '@/components/play/parts/amount-display';
import { DamageTypeChips } from '@/components/play/parts/damage-type-chips';
import { KeypadHeader } from '@/components/play/parts/keypad-header';
import { NumberPad } from '@/components/play/parts/number-pad';
import { OutcomeButton } from '@/components/play/parts/outcome-button';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { Grid } from '@/components/ui/grid';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import {
  damageCompanion,
  findCompanion,
  healCompanion,
  listCreatureDefenses,
  listDefendedDamageTypes,
  type PlayCommand,
  type ResolvedCompanion,
} from '@/rules';
import type { DamageType } from '@/types/game';
import type { PlayState } from '@/types/play-state';

/** The keypad for a companion's damage and healing. Each button previews its result. */
export function CompanionHitPointSheet({
  sheet,
  playState,
  companion,
  onClose,
}: OverlayProps & { companion: ResolvedCompanion }): ReactElement {
  const executeCommand = usePlayCommand(sheet.characterId);
  const [amount, setAmount] = useState(0);
  const [damageType, setDamageType] = useState<DamageType>();
  const { id: companionId, name, hp, statBlock } = companion;
  const damageTypes = listDefendedDamageTypes({ defenses: listCreatureDefenses(statBlock) });
  const input = { companionId, amount, damageType };
  const damagedState = damageCompanion(playState, sheet, input);
  const healedState = healCompanion(playState, sheet, input);

  function describeOutcome(nextState: PlayState): string {
    const nextCompanion = findCompanion(nextState, sheet, companionId);
    return nextCompanion ? `${nextCompanion.hp} HP` : 'It is gone';
  }

  function submit(command: PlayCommand): void {
    onClose();
    executeCommand(command);
  }

  return (
    <ModalSheet title={name} subtitle={`${hp} of ${statBlock.hp} Hit Points`} onClose={onClose}>
      {damageTypes.length === 0 ? (
        <AmountDisplay amount={amount} />
      ) : (
        <KeypadHeader amount={amount} note="Tap the damage type if it is one of these.">
          <DamageTypeChips damageTypes={damageTypes} selectedType={damageType} onChange={setDamageType} />
        </KeypadHeader>
      )}
      <NumberPad onChange={setAmount} />
      <Grid columnCount={2} gap="sm">
        <OutcomeButton
          label="Heal"
          tone="success"
          outcome={describeOutcome(healedState)}
          isDisabled={healedState === playState}
          onPress={() => submit({ type: 'healCompanion', companionId, amount })}
        />
        <OutcomeButton
          label="Damage"
          tone="danger"
          outcome={describeOutcome(damagedState)}
          isDisabled={damagedState === playState}
          onPress={() => submit({ type: 'damageCompanion', ...input })}
        />
      </Grid>
    </ModalSheet>
  );
}
