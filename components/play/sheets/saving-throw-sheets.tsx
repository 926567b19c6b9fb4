import { type ReactElement, useState } from 'react';

import { D20Roller } from '@/components/dice/d20-roller';
import { BreakdownAction } from '@/components/play/parts/roll-panels';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { AppButton, type ButtonAction } from '@/components/ui/app-button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { useConcentrationSave } from '@/hooks/play/use-concentration-save';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import { DEATH_SAVE_DC, getDeathSaveOutcome, type D20Result, type DeathSaveOutcome } from '@/rules';

const DEATH_SAVE_LABELS: Record<DeathSaveOutcome, string> = {
  success: 'Mark a success',
  failure: 'Mark a failure',
  natural20: 'Regain 1 Hit Point',
  natural1: 'Mark two failures',
};

interface SavingThrowSheetProps extends OverlayProps {
  title: string;
  dc: number;
  valueKey: string;
  /** The button that applies a result. Nothing is applied before it, so that the player can reroll. */
  getOutcomeAction: (result: D20Result) => ButtonAction;
}

function SavingThrowSheet({
  sheet,
  title,
  dc,
  valueKey,
  getOutcomeAction,
  onClose,
}: SavingThrowSheetProps): ReactElement {
  const [result, setResult] = useState<D20Result>();
  const outcomeAction = result && getOutcomeAction(result);
  return (
    <ModalSheet title={title} subtitle={`${dc} or more succeeds`} onClose={onClose}>
      <D20Roller
        sheet={sheet}
        valueKey={valueKey}
        accessory={<BreakdownAction sheet={sheet} valueKey={valueKey} />}
        onRoll={setResult}
      />
      {outcomeAction && (
        <AppButton
          label={outcomeAction.label}
          onPress={() => {
            outcomeAction.onPress();
            onClose();
          }}
        />
      )}
    </ModalSheet>
  );
}

export function DeathSaveSheet(props: OverlayProps): ReactElement {
  const executeCommand = usePlayCommand(props.sheet.characterId);

  function getOutcomeAction({ naturalRoll, total }: D20Result): ButtonAction {
    const outcome = getDeathSaveOutcome(naturalRoll, total, props.sheet.flags);
    return { label: DEATH_SAVE_LABELS[outcome], onPress: () => executeCommand({ type: 'deathSave', outcome }) };
  }

  return (
    <SavingThrowSheet
      {...props}
      title="Death save"
      dc={DEATH_SAVE_DC}
      valueKey="save.death"
      getOutcomeAction={getOutcomeAction}
    />
  );
}

export function ConcentrationSaveSheet(props: OverlayProps): ReactElement | null {
  const { dc, spellName, resolveSave } = useConcentrationSave(props.sheet);
  if (dc === undefined) return null;

  const getOutcomeAction = ({ total }: D20Result): ButtonAction => ({
    label: `${total >= dc ? 'Keep' : 'Lose'} ${spellName}`,
    onPress: () => resolveSave(total >= dc),
  });

  return (
    <SavingThrowSheet
      {...props}
      title="Concentration"
      dc={dc}
      valueKey="save.concentration"
      getOutcomeAction={getOutcomeAction}
    />
  );
}
