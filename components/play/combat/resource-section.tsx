import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { joinFacts } from '@/components/breakdown/join-facts';
import { CountControl } from '@/components/play/parts/count-control';
import { describeRecovery } from '@/components/play/parts/summaries';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { IconAction } from '@/components/ui/icon-action';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useOpenOverlay } from '@/hooks/play/use-open-overlay';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import { usePlayState } from '@/hooks/play/use-play-state';
import { getResourceCount, getSlotName, getSlotPool, listSlotPools, type SlotRef } from '@/rules';
import type { Sheet, SheetResource } from '@/types/sheet';

function SlotRow({ sheet, slot }: { sheet: Sheet; slot: SlotRef }): ReactElement {
  const executeCommand = usePlayCommand(sheet.characterId);
  const openOverlay = useOpenOverlay();
  const pool = usePlayState(sheet, (playState) => getSlotPool(playState, sheet, slot));
  const isPact = slot.kind === 'pact';
  return (
    <ListRow
      title={isPact ? 'Pact slots' : `Level ${pool.level}`}
      subtitle={isPact ? `Level ${pool.level} · Short Rest` : undefined}
      onPress={() => openOverlay({ kind: 'breakdown', valueKey: isPact ? 'slots.pact' : 'slots.casterLevel' })}
      accessory={
        <CountControl
          name={getSlotName(pool)}
          remaining={pool.remaining}
          max={pool.max}
          color={isPact ? 'info' : 'gold'}
          onAdjust={(delta) => executeCommand({ type: 'adjustSlots', slot, delta })}
        />
      }
    />
  );
}

function ResourceRow({ sheet, resource }: { sheet: Sheet; resource: SheetResource }): ReactElement {
  const executeCommand = usePlayCommand(sheet.characterId);
  const openOverlay = useOpenOverlay();
  const { id: resourceId, name, kind, dieSize, origin } = resource;
  const { remaining, max } = usePlayState(sheet, (playState) => getResourceCount(playState, sheet, resourceId));
  const poolControl = (
    <Row>
      <AppText variant="value" maxFontSizeMultiplier={1.2} aria-label={`${name}, ${remaining} of ${max} left`}>
        {remaining}
        <AppText variant="strong" color="secondaryText" maxFontSizeMultiplier={1.2}>{` / ${max}`}</AppText>
      </AppText>
      <AppButton
        label="Spend"
        variant="outlined"
        isCompact
        accessibilityLabel={`Spend ${name}`}
        onPress={() => openOverlay({ kind: 'resourceAmount', resourceId })}
      />
    </Row>
  );
  return (
    <ListRow
      title={name}
      subtitle={joinFacts([
        dieSize !== undefined && `d${dieSize}`,
        origin === 'spell' && 'Free cast',
        describeRecovery(resource),
      ])}
      onPress={() => openOverlay({ kind: 'resource', resourceId })}
      accessory={
        kind === 'pool' ? (
          poolControl
        ) : (
          <CountControl
            name={name}
            remaining={remaining}
            max={max}
            onAdjust={(delta) => executeCommand({ type: 'adjustResource', resourceId, delta })}
          />
        )
      }
    />
  );
}

export function ResourceSection({ sheet }: { sheet: Sheet }): ReactElement {
  const openOverlay = useOpenOverlay();
  const [isExpanded, setIsExpanded] = useState(true);
  // Font of Magic can create a slot of a level that the sheet lacks, so the levels come from the play state.
  const slotLevels = usePlayState(sheet, (playState) =>
    listSlotPools(playState, sheet).flatMap(({ slot }) => (slot.kind === 'slot' ? [slot.level] : [])),
  );
  const hasPactSlots = sheet.pactSlots.count > 0;
  const hasSlots = hasPactSlots || slotLevels.length > 0;
  const controls = (
    <Row style={styles.headingControls}>
      <IconAction
        icon="plus"
        label="Add a counter"
        color="goldText"
        onPress={() => openOverlay({ kind: 'newCounter' })}
      />
      <IconAction
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={isExpanded ? 'Hide resources' : 'Show resources'}
        color="goldText"
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Row>
  );

  return (
    <Section title={hasSlots ? 'Slots and resources' : 'Resources'} trailing={controls}>
      {isExpanded && (
        <RowGroup>
          {slotLevels.map((level) => (
            <SlotRow key={level} sheet={sheet} slot={{ kind: 'slot', level }} />
          ))}
          {hasPactSlots && <SlotRow sheet={sheet} slot={{ kind: 'pact' }} />}
          {sheet.resources.map((resource) => (
            <ResourceRow key={resource.id} sheet={sheet} resource={resource} />
          ))}
          {!hasSlots && sheet.resources.length === 0 && (
            <ListRow
              title="Add a counter"
              subtitle="Track arrows, potions or anything else with limited uses"
              icon="plus"
              onPress={() => openOverlay({ kind: 'newCounter' })}
            />
          )}
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  headingControls: { gap: 0, marginVertical: -SPACING.sm },
});
