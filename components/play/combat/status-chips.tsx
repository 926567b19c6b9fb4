import capitalize from 'lodash/capitalize';
import type { ReactElement } from 'react';

import { AppChip } from '@/components/ui/app-chip';
import { Row } from '@/components/ui/stack';
import { useOpenOverlay } from '@/hooks/play/use-open-overlay';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import { usePlayState } from '@/hooks/play/use-play-state';
import { useSpell } from '@/hooks/use-content';
import { useAppDispatch } from '@/hooks/use-store';
import { openRule } from '@/store/overlays';
import type { Sheet, SheetActiveEffect } from '@/types/sheet';

function formatEffectName({ name, definition, variantId }: SheetActiveEffect): string {
  const variant = definition.variants?.find(({ id }) => id === variantId);
  return variant ? `${name}: ${variant.name}` : name;
}

function ConcentrationChip({ sheet, spellId }: { sheet: Sheet; spellId: string }): ReactElement {
  const executeCommand = usePlayCommand(sheet.characterId);
  const openOverlay = useOpenOverlay();
  const spellName = useSpell(spellId)?.name ?? 'A deleted spell';
  const effect = sheet.activeEffects.find(({ id }) => id === spellId);
  return (
    <AppChip
      label={effect ? formatEffectName(effect) : spellName}
      accessibilityLabel={`Concentrating on ${spellName}`}
      icon="meditation"
      isSelected
      onPress={() => openOverlay({ kind: 'activeSpell', spellId })}
      onRemove={() => executeCommand({ type: 'endConcentration' })}
    />
  );
}

function EffectChip({ characterId, effect }: { characterId: string; effect: SheetActiveEffect }): ReactElement {
  const executeCommand = usePlayCommand(characterId);
  const openOverlay = useOpenOverlay();
  const { id, sourceKind, slotLevel } = effect;
  return (
    <AppChip
      label={formatEffectName(effect)}
      icon="shimmer"
      isSelected
      onPress={() =>
        openOverlay(
          sourceKind === 'spell' ? { kind: 'activeSpell', spellId: id } : { kind: 'action', actionId: id, slotLevel },
        )
      }
      onRemove={() => executeCommand({ type: 'endEffect', effectId: id })}
    />
  );
}

/** Concentration, active effects, conditions and Heroic Inspiration. A tap explains one, and its cross ends it. */
export function StatusChips({ sheet }: { sheet: Sheet }): ReactElement {
  const dispatch = useAppDispatch();
  const executeCommand = usePlayCommand(sheet.characterId);
  const openOverlay = useOpenOverlay();
  const { concentratingOn, conditions, exhaustionLevel, hasHeroicInspiration } = usePlayState(
    sheet,
    ({ concentratingOn, conditions, exhaustionLevel, hasHeroicInspiration }) => ({
      concentratingOn,
      conditions,
      exhaustionLevel,
      hasHeroicInspiration,
    }),
  );

  return (
    <Row isWrapping>
      {concentratingOn !== undefined && <ConcentrationChip sheet={sheet} spellId={concentratingOn} />}
      {sheet.activeEffects
        .filter(({ id, isOwnConcentration }) => !isOwnConcentration && id !== sheet.form?.actionId)
        .map((effect) => (
          <EffectChip key={effect.id} characterId={sheet.characterId} effect={effect} />
        ))}
      {sheet.conditions.map((conditionId) => (
        <AppChip
          key={conditionId}
          label={capitalize(conditionId)}
          tone="danger"
          onPress={() => dispatch(openRule(conditionId))}
          onRemove={
            conditions.includes(conditionId)
              ? () => executeCommand({ type: 'removeCondition', conditionId })
              : undefined
          }
        />
      ))}
      {exhaustionLevel > 0 && (
        <AppChip
          label={`Exhaustion ${exhaustionLevel}`}
          tone="danger"
          onPress={() => dispatch(openRule('exhaustion'))}
        />
      )}
      <AppChip
        label="Condition"
        icon="plus"
        accessibilityLabel="Change conditions"
        onPress={() => openOverlay({ kind: 'conditions' })}
      />
      <AppChip
        label="Effect"
        icon="plus"
        accessibilityLabel="Add an effect"
        onPress={() => openOverlay({ kind: 'effects' })}
      />
      <AppChip
        label="Inspiration"
        icon={hasHeroicInspiration ? 'star-four-points' : 'star-four-points-outline'}
        accessibilityLabel={hasHeroicInspiration ? 'Spend Heroic Inspiration' : 'Gain Heroic Inspiration'}
        isSelected={hasHeroicInspiration}
        onPress={() => executeCommand({ type: 'setInspiration', hasInspiration: !hasHeroicInspiration })}
      />
    </Row>
  );
}
