import { type ReactElement, type ReactNode, useState } from 'react';

import { AmountRoller } from '@/components/dice/amount-roller';
import { CriticalSwitch } from '@/components/dice/critical-switch';
import { D20Roller } from '@/components/dice/d20-roller';
import { ValueRow } from '@/components/breakdown/value-row';
import { ExtraDamageRollers } from '@/components/play/parts/extra-damage-rollers';
import { AppButton } from '@/components/ui/app-button';
import { IconAction } from '@/components/ui/icon-action';
import { RowGroup } from '@/components/ui/row-group';
import { ABILITY_NAMES } from '@/constants/labels';
import { useOpenBreakdown, useOpenOverlay } from '@/hooks/play/use-open-overlay';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import { isRestorativeRoll, listEffectDamage } from '@/rules';
import type { Ability } from '@/types/game';
import type { ResolvedRoll, Sheet } from '@/types/sheet';
import { formatSigned } from '@/utils/format';

function listRollNotes({ terms, bonusDice }: ResolvedRoll): string[] {
  return [
    ...terms.map(
      ({ value, sourceLabel, isApplied, detail }) =>
        `${formatSigned(value)} ${sourceLabel}${isApplied ? '' : ` (not included. ${detail})`}`,
    ),
    ...bonusDice.map(({ sourceLabel }) => `Extra dice from ${sourceLabel}`),
  ];
}

export function BreakdownAction({ sheet, valueKey }: { sheet: Sheet; valueKey: string }): ReactElement {
  const openOverlay = useOpenOverlay();
  return (
    <IconAction
      icon="information-outline"
      label={`Explain ${sheet.computedValues[valueKey].label}`}
      color="secondaryText"
      onPress={() => openOverlay({ kind: 'breakdown', valueKey })}
    />
  );
}

interface RollPanelsProps {
  sheet: Sheet;
  attackKey?: string;
  save?: { ability: Ability; dcKey: string };
  rolls: ResolvedRoll[];
  /** Offers the Critical Hit switch for damage that rides on another attack's hit. */
  isRider?: boolean;
  /** Called after healing or Temporary Hit Points went to this character. */
  onApplied: () => void;
}

/** The attack roll, save DC and dice of a spell or an action. A Critical Hit carries over to the damage. */
export function RollPanels({ sheet, attackKey, save, rolls, isRider, onApplied }: RollPanelsProps): ReactElement {
  const openBreakdown = useOpenBreakdown();
  const executeCommand = usePlayCommand(sheet.characterId);
  const [isCritical, setIsCritical] = useState(false);
  const canBeCritical =
    (attackKey !== undefined || isRider) && rolls.some(({ kind, dice }) => kind === 'damage' && dice);

  function renderApplyButton(roll: ResolvedRoll, amount: number | undefined): ReactNode {
    // Using the action already applies a fixed amount that is meant for its user.
    if (!amount || !isRestorativeRoll(roll) || (roll.isSelf && !roll.dice)) return null;
    const isHealing = roll.kind === 'healing';
    const handlePress = (): void => {
      executeCommand({ type: isHealing ? 'heal' : 'setTemporaryHp', amount });
      onApplied();
    };
    return (
      <AppButton
        label={isHealing ? `Heal me ${amount}` : `Gain ${amount} Temporary HP`}
        variant="outlined"
        onPress={handlePress}
      />
    );
  }

  return (
    <>
      {attackKey && (
        <D20Roller
          sheet={sheet}
          valueKey={attackKey}
          accessory={<BreakdownAction sheet={sheet} valueKey={attackKey} />}
          onRoll={(_result, isCriticalRoll) => setIsCritical(isCriticalRoll)}
        />
      )}
      {save && (
        <RowGroup>
          <ValueRow
            sheet={sheet}
            onOpenValue={openBreakdown}
            valueKey={save.dcKey}
            title={`${ABILITY_NAMES[save.ability]} save DC`}
          />
        </RowGroup>
      )}
      {rolls.map((roll, index) => (
        <AmountRoller
          key={index}
          roll={roll}
          notes={listRollNotes(roll)}
          isCritical={isCritical && roll.kind === 'damage'}
          isMaximized={sheet.flags.maximizedHealing !== undefined && roll.kind === 'healing' && !roll.isSelf}
          renderFooter={(total) => renderApplyButton(roll, total)}
        />
      ))}
      {attackKey && <ExtraDamageRollers entries={listEffectDamage(sheet)} isCritical={isCritical} />}
      {canBeCritical && <CriticalSwitch isCritical={isCritical} onChange={setIsCritical} />}
    </>
  );
}
