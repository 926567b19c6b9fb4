import times from 'lodash/times';
import without from 'lodash/without';
import { type ReactElement, useState } from 'react';

import { joinFacts } from '@/components/breakdown/join-facts';
import { CreatureRow } from '@/components/creatures/creature-row';
import { StatBlockSheet } from '@/components/creatures/stat-block-sheet';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { Stepper } from '@/components/ui/stepper';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import { calculateSummonCost, formatSpeeds, isLegalSummon, type SummonCommand, type SummonOffer } from '@/rules';
import type { StatBlock } from '@/types/stat-block';
import { formatCount } from '@/utils/format';

interface SummonSheetProps extends OverlayProps {
  /** The cast or action that waits for its creatures. */
  command: SummonCommand;
  offer: SummonOffer;
}

/** Asks which creatures a casting brings. Nothing is spent until the player answers. */
export function SummonSheet({ sheet, command, offer, onClose }: SummonSheetProps): ReactElement {
  const executeCommand = usePlayCommand(sheet.characterId);
  const [creatureIds, setCreatureIds] = useState<string[]>([]);
  const [previewedForm, setPreviewedForm] = useState<StatBlock>();
  const { definition, capacity, forms } = offer;
  const isGroup = capacity > 1;

  function summon(selectedIds: string[]): void {
    executeCommand({ ...command, creatureIds: selectedIds });
    onClose();
  }

  function renderControl({ id, name }: StatBlock): ReactElement {
    if (!isGroup) {
      return (
        <AppButton
          label="Summon"
          accessibilityLabel={`Summon ${name}`}
          variant="outlined"
          isCompact
          onPress={() => summon([id])}
        />
      );
    }
    const otherIds = without(creatureIds, id);
    const count = creatureIds.length - otherIds.length;
    return (
      <Stepper
        label={name}
        value={count}
        min={0}
        max={isLegalSummon(offer, [...creatureIds, id]) ? count + 1 : count}
        onChange={(nextCount) => setCreatureIds([...otherIds, ...times(nextCount, () => id)])}
      />
    );
  }

  return (
    <>
      <ModalSheet
        title={definition.name}
        subtitle={isGroup ? `${calculateSummonCost(offer, creatureIds)} of ${capacity} chosen` : 'Choose its form'}
        onClose={onClose}
      >
        <AppText variant="caption" color="secondaryText">
          Tap a name for its stat block. Nothing is spent yet.
        </AppText>
        <RowGroup>
          {forms.map(({ statBlock, cost }) => (
            <CreatureRow
              key={statBlock.id}
              statBlock={statBlock}
              subtitle={joinFacts([
                `AC ${statBlock.ac}`,
                `${statBlock.hp} HP`,
                formatSpeeds(statBlock),
                cost > 1 && `Counts as ${cost}`,
              ])}
              control={renderControl(statBlock)}
              onPreview={setPreviewedForm}
            />
          ))}
        </RowGroup>
        {isGroup && (
          <AppButton
            label={creatureIds.length > 0 ? `Summon ${formatCount(creatureIds.length, 'creature')}` : 'Summon'}
            isDisabled={creatureIds.length === 0}
            onPress={() => summon(creatureIds)}
          />
        )}
        {definition.isOptional && (
          <AppButton label="Cast with no new creature" variant="outlined" onPress={() => summon([])} />
        )}
      </ModalSheet>
      {previewedForm && <StatBlockSheet statBlock={previewedForm} onClose={() => setPreviewedForm(undefined)} />}
    </>
  );
}
