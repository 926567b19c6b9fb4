import uniqBy from 'lodash/uniqBy';

import type { Build } from '@/rules/progression/build';
import type { ContentIndex } from '@/rules/content-index';
import { upgradeSpellDice } from '@/rules/spell-rolls';
import type { Effect } from '@/types/effect';
import type { ConditionId } from '@/types/game';
import type { ActiveEffect } from '@/types/play-state';
import type { SheetActiveEffect, SheetPlayInput, SourcedEffect } from '@/types/sheet';

export interface PlayEffects {
  conditions: ConditionId[];
  activeEffects: SheetActiveEffect[];
  effects: SourcedEffect[];
}

const ONE_ROUND_DURATION = '1 round';

/** Returns nothing when the spell or action no longer exists. */
function resolveActiveEffect(build: Build, active: ActiveEffect): SheetActiveEffect[] {
  if (active.sourceKind === 'spell') {
    const spell = build.index.spells.get(active.id);
    if (!spell?.activeEffect) return [];
    const definition = { ...spell.activeEffect, endsNextTurn: spell.duration === ONE_ROUND_DURATION };
    return [{ ...active, slotLevel: active.slotLevel ?? spell.level, name: spell.name, definition }];
  }
  const action = build.actions.get(active.id);
  if (!action?.definition.activeEffect) return [];
  const { name, activeEffect: definition } = action.definition;
  return [{ ...active, spellAbility: active.spellAbility ?? action.source.owner.spellAbility, name, definition }];
}

function listActiveEffectEntries(build: Build, active: SheetActiveEffect): SourcedEffect[] {
  const { name, definition, variantId, slotLevel, spellAbility } = active;
  const variant = definition.variants?.find(({ id }) => id === variantId);
  return [...definition.effects, ...(variant?.effects ?? [])].map((effect) => ({
    effect:
      effect.op === 'bonusDie'
        ? { ...effect, dice: upgradeSpellDice(effect.dice, active.id, build.effects, build) }
        : effect,
    sourceLabel: effect.sourceLabel ?? name,
    detail: variant?.name ?? 'Active effect',
    owner: { spellAbility },
    slotLevel,
  }));
}

/** Returns `conditionIds` with every condition that they include. */
function expandConditions(conditionIds: ConditionId[], index: ContentIndex): ConditionId[] {
  const expanded = new Set(conditionIds);
  // Set.forEach also visits the entries added while it runs.
  expanded.forEach((id) => index.conditions.get(id)?.includes?.forEach((includedId) => expanded.add(includedId)));
  return [...expanded];
}

function scaleEffect(effect: Effect, multiplier: number): Effect {
  return effect.op === 'add' ? { ...effect, value: { from: 'sum', parts: [effect.value], multiplier } } : effect;
}

function listExhaustionEntries(exhaustionLevel: number, index: ContentIndex): SourcedEffect[] {
  const exhaustion = index.conditions.get('exhaustion');
  if (!exhaustion || exhaustionLevel <= 0) return [];
  const sourceLabel = `${exhaustion.name} ${exhaustionLevel}`;
  return exhaustion.effects.map((effect) => ({ effect: scaleEffect(effect, exhaustionLevel), sourceLabel }));
}

function listConditionEntries(conditionId: ConditionId, index: ContentIndex): SourcedEffect[] {
  const condition = index.conditions.get(conditionId);
  return condition?.effects.map((effect) => ({ effect, sourceLabel: condition.name, detail: 'Condition' })) ?? [];
}

/** Conditions come last, so that their overrides (Speed 0) win over those of active effects. */
export function collectPlayEffects(build: Build, playState?: SheetPlayInput): PlayEffects {
  if (!playState) return { conditions: [], activeEffects: [], effects: [] };

  const activeEffects = uniqBy(playState.activeEffects, 'id').flatMap((active) => resolveActiveEffect(build, active));
  const directConditions: ConditionId[] = [
    ...playState.conditions.filter((id) => id !== 'exhaustion'),
    ...activeEffects.flatMap(({ definition }) => definition.conditions ?? []),
  ];
  if (playState.lifeStatus !== 'alive') directConditions.push('unconscious');
  const conditions = expandConditions(directConditions, build.index);

  const effects = [
    ...activeEffects.flatMap((active) => listActiveEffectEntries(build, active)),
    ...listExhaustionEntries(playState.exhaustionLevel, build.index),
    ...conditions.flatMap((id) => listConditionEntries(id, build.index)),
  ];
  return { conditions, activeEffects, effects };
}
