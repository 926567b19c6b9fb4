import type { ReactElement } from 'react';

import { joinFacts } from '@/components/breakdown/join-facts';
import { CollapsibleGroup } from '@/components/play/parts/collapsible-group';
import { CountControl } from '@/components/play/parts/count-control';
import { describeRecovery } from '@/components/play/parts/summaries';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { IconAction } from '@/components/ui/icon-action';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/stack';
import { useOpenOverlay } from '@/hooks/play/use-open-overlay';
import { useStartAction } from '@/hooks/play/use-perform-action';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import { usePlayState } from '@/hooks/play/use-play-state';
import { useIsLargeText } from '@/hooks/use-large-text';
import { useLayout } from '@/hooks/use-layout';
import {
  findResourceAction,
  getActionBlockReason,
  getResourceCount,
  getSlotName,
  getSlotPool,
  listSlotPools,
  type SlotRef,
} from '@/rules';
import type { Sheet, SheetResource } from '@/types/sheet';

const MIN_WIDTH_FOR_FULL_TITLE = 360;

function SlotRow({ sheet, slot }: { sheet: Sheet; slot: SlotRef }): ReactElement {
  const executeCommand = usePlayCommand(sheet.characterId);
  const openOverlay = useOpenOverlay();
  const pool = usePlayState(sheet, (playState) => getSlotPool(playState, sheet, slot));
  const isPact = slot.kind === 'pact';
  return (
    <ListRow
      title={isPact ? 'Pact slots' : `Level ${pool.level}`}
      subtitle={isPact ? `Level ${pool.level} · Short Rest` : undefined}
      hasShortTitle={!isPact}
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
  const isNameShared = sheet.resources.some((other) => other !== resource && other.name === name);
  const startAction = useStartAction(sheet.characterId);
  const action = findResourceAction(sheet, resource);
  const isActionReady = usePlayState(sheet, (playState) => action && !getActionBlockReason(playState, sheet, action));

  /** Spending a use of Rage also starts it. */
  function handleAdjust(delta: number): void {
    if (delta < 0 && action && isActionReady) startAction(action);
    else executeCommand({ type: 'adjustResource', resourceId, delta });
  }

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
        isNameShared && resource.sourceLabel,
        dieSize !== undefined && `d${dieSize}`,
        origin === 'spell' && 'Free cast',
        describeRecovery(resource),
      ])}
      onPress={() => openOverlay({ kind: 'resource', resourceId })}
      accessory={
        kind === 'pool' ? (
          poolControl
        ) : (
          <CountControl name={name} remaining={remaining} max={max} onAdjust={handleAdjust} />
        )
      }
    />
  );
}

export function ResourceSection({ sheet }: { sheet: Sheet }): ReactElement {
  const openOverlay = useOpenOverlay();
  // Font of Magic can create a slot of a level that the sheet lacks, so the levels come from the play state.
  const slotLevels = usePlayState(sheet, (playState) =>
    listSlotPools(playState, sheet).flatMap(({ slot }) => (slot.kind === 'slot' ? [slot.level] : [])),
  );
  const { contentWidth } = useLayout();
  const isLargeText = useIsLargeText();
  const fitsFullTitle = contentWidth >= MIN_WIDTH_FOR_FULL_TITLE && !isLargeText;
  const hasPactSlots = sheet.pactSlots.count > 0;
  const hasSlots = hasPactSlots || slotLevels.length > 0;
  const openCounterForm = (): void => openOverlay({ kind: 'newCounter' });

  return (
    <CollapsibleGroup
      title={hasSlots && fitsFullTitle ? 'Slots and resources' : 'Resources'}
      accessory={<IconAction icon="plus" label="Add a counter" color="goldText" onPress={openCounterForm} />}
    >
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
          onPress={openCounterForm}
        />
      )}
    </CollapsibleGroup>
  );
}
