import { type ReactElement, useState } from 'react';

import { ChangeList } from '@/components/play/parts/change-list';
import { HitDicePicker } from '@/components/play/sheets/hit-dice-picker';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { AppButton } from '@/components/ui/app-button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { REST_OPTIONS } from '@/constants/labels';
import { useOpenOverlay } from '@/hooks/play/use-open-overlay';
import { useCommandPreview, usePlayCommand } from '@/hooks/play/use-play-command';
import {
  applyShortRest,
  doesConcentrationOutlastShortRest,
  getMaxHp,
  getRestBlockReason,
  type HitDieRoll,
  type PlayCommand,
} from '@/rules';
import type { RestKind } from '@/types/game';

function RestForm({ sheet, playState, onClose }: OverlayProps): ReactElement {
  const executeCommand = usePlayCommand(sheet.characterId);
  const [restKind, setRestKind] = useState<RestKind>('short');
  const [hitDice, setHitDice] = useState<HitDieRoll[]>([]);
  const [keepsConcentration, setKeepsConcentration] = useState(doesConcentrationOutlastShortRest(playState, sheet));
  const isShort = restKind === 'short';
  const command: PlayCommand = isShort ? { type: 'shortRest', hitDice, keepsConcentration } : { type: 'longRest' };
  const changes = useCommandPreview(sheet.characterId, command) ?? [];
  const isFullyHealed = applyShortRest(playState, sheet, { hitDice }).hp >= getMaxHp(sheet);

  function finishRest(): void {
    executeCommand(command);
    onClose();
  }

  return (
    <>
      <SegmentedControl options={REST_OPTIONS} value={restKind} onChange={setRestKind} />
      {isShort && (
        <HitDicePicker
          sheet={sheet}
          playState={playState}
          rolls={hitDice}
          isComplete={isFullyHealed}
          onChange={setHitDice}
        />
      )}
      {isShort && playState.concentratingOn !== undefined && (
        <RowGroup>
          <SwitchRow
            title="Keep concentrating"
            subtitle="For a spell that lasts more than 1 hour"
            isOn={keepsConcentration}
            onChange={setKeepsConcentration}
          />
        </RowGroup>
      )}
      <ChangeList
        changes={changes}
        emptyMessage={
          isShort && !isFullyHealed
            ? 'Nothing comes back yet. Roll Hit Dice to heal.'
            : 'This rest has nothing to restore.'
        }
      />
      <AppButton
        label={`Finish ${isShort ? 'Short' : 'Long'} Rest`}
        icon={isShort ? 'campfire' : 'weather-night'}
        onPress={finishRest}
      />
    </>
  );
}

export function RestSheet(props: OverlayProps): ReactElement {
  const { sheet, playState, onClose } = props;
  const executeCommand = usePlayCommand(sheet.characterId);
  const openOverlay = useOpenOverlay();
  const blockReason = getRestBlockReason(playState);
  const remedy =
    playState.lifeStatus === 'dead'
      ? { label: 'Revive with 1 Hit Point', onPress: () => executeCommand({ type: 'revive' }) }
      : { label: 'Heal first', onPress: () => openOverlay({ kind: 'hitPoints' }) };

  return (
    <ModalSheet title="Rest" onClose={onClose}>
      {blockReason ? (
        <>
          <Notice icon="heart-off-outline" tone="danger" title="You cannot rest yet" message={blockReason} />
          <AppButton {...remedy} />
        </>
      ) : (
        <RestForm {...props} />
      )}
    </ModalSheet>
  );
}
