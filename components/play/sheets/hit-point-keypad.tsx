import capitalize from 'lodash/capitalize';
import { type ReactElement, useState } from 'react';

import { DamageTypeChips } from '@/components/play/parts/damage-type-chips';
import { KeypadHeader } from '@/components/play/parts/keypad-header';
import { NumberPad } from '@/components/play/parts/number-pad';
import { OutcomeButton } from '@/components/play/parts/outcome-button';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { AppButton } from '@/components/ui/app-button';
import { AppChip } from '@/components/ui/app-chip';
import { Grid } from '@/components/ui/grid';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import {
  applyDamage,
  applyHealing,
  applyRescuableDamage,
  getActionBlockReason,
  getDamageTaken,
  listDamageDefenses,
  listDefendedDamageTypes,
  listSelfRescueActions,
  setTemporaryHp,
  type PlayCommand,
} from '@/rules';
import type { DamageType } from '@/types/game';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';
import { formatCount } from '@/utils/format';

function describeDamage(playState: PlayState, nextState: PlayState): string {
  if (nextState.lifeStatus === 'dead') return 'Dead';
  if (playState.hp === 0) return formatCount(nextState.deathSaves.fail, 'failure');
  if (nextState.hp === 0) return '0 HP, dying';
  return nextState.tempHp === playState.tempHp ? `${nextState.hp} HP` : `${nextState.hp} HP, ${nextState.tempHp} temp`;
}

/** "Resistance (Rage): 9 becomes 4", or a prompt while no defense applies. */
function describeDefenses(sheet: Sheet, amount: number, damageType: DamageType | undefined): string {
  const defenses = listDamageDefenses(sheet, damageType);
  if (defenses.length === 0) return 'Tap the damage type if it is one of these.';
  const names = defenses.map(({ kind, sourceLabel }) => `${capitalize(kind)} (${sourceLabel})`).join(', ');
  return amount === 0 ? names : `${names}: ${amount}\u00A0→\u00A0${getDamageTaken(sheet, amount, damageType)}`;
}

/** The keypad for damage, healing and Temporary Hit Points. Each button previews its result. */
export function HitPointKeypad({ sheet, playState, onClose }: OverlayProps): ReactElement {
  const executeCommand = usePlayCommand(sheet.characterId);
  const [amount, setAmount] = useState(0);
  const [damageType, setDamageType] = useState<DamageType>();
  const [isCritical, setIsCritical] = useState(false);
  const [isHalved, setIsHalved] = useState(false);
  const [rescueActionId, setRescueActionId] = useState<string>();
  const damageAmount = isHalved ? Math.floor(amount / 2) : amount;
  const { hp, tempHp, lifeStatus } = playState;
  const damageTypes = listDefendedDamageTypes(sheet);
  const hasDefenses = damageTypes.length > 0 || listDamageDefenses(sheet).length > 0;
  const isAtZero = lifeStatus === 'dying' || lifeStatus === 'stable';
  const dropsToZero = hp > 0 && applyDamage(playState, sheet, damageAmount, { damageType }).lifeStatus === 'dying';
  const rescueActions = dropsToZero
    ? listSelfRescueActions(sheet).filter((action) => !getActionBlockReason(playState, sheet, action))
    : [];
  const damageOptions = { damageType, isCritical, rescueActionId };
  const damagedState = applyRescuableDamage(playState, sheet, damageAmount, damageOptions);
  const healedState = applyHealing(playState, sheet, amount);
  const shieldedState = setTemporaryHp(playState, amount);

  function submit(command: PlayCommand): void {
    executeCommand(command);
    onClose();
  }

  return (
    <>
      {rescueActions.map(({ definition: { id, name, summary } }) => (
        <RowGroup key={id}>
          <SwitchRow
            title={name}
            subtitle={summary}
            isOn={id === rescueActionId}
            onChange={(isOn) => setRescueActionId(isOn ? id : undefined)}
          />
        </RowGroup>
      ))}
      <KeypadHeader amount={amount} note={hasDefenses ? describeDefenses(sheet, damageAmount, damageType) : undefined}>
        <DamageTypeChips damageTypes={damageTypes} selectedType={damageType} onChange={setDamageType} />
        {isAtZero && (
          <AppChip label="Critical Hit" isSelected={isCritical} onPress={() => setIsCritical(!isCritical)} />
        )}
        <AppChip label="Half damage" isSelected={isHalved} onPress={() => setIsHalved(!isHalved)} />
      </KeypadHeader>
      {tempHp > 0 && (
        <AppButton
          label={amount === 0 ? 'Clear Temporary HP' : `Set Temporary HP to ${amount}`}
          variant="text"
          isCompact
          isDisabled={amount === tempHp}
          onPress={() => submit({ type: 'setTemporaryHp', amount, replacesHigher: true })}
        />
      )}
      <NumberPad onChange={setAmount} />
      <Grid columnCount={3} gap="sm">
        <OutcomeButton
          label="Temp HP"
          tone="info"
          outcome={`${shieldedState.tempHp} temp`}
          isDisabled={shieldedState === playState}
          onPress={() => submit({ type: 'setTemporaryHp', amount })}
        />
        <OutcomeButton
          label="Heal"
          tone="success"
          outcome={`${healedState.hp} HP`}
          isDisabled={healedState === playState}
          onPress={() => submit({ type: 'heal', amount })}
        />
        <OutcomeButton
          label="Damage"
          tone="danger"
          outcome={describeDamage(playState, damagedState)}
          isDisabled={damagedState === playState}
          onPress={() => submit({ type: 'damage', amount: damageAmount, ...damageOptions })}
        />
      </Grid>
    </>
  );
}
