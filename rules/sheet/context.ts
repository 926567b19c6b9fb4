import startCase from 'lodash/startCase';

import type { AmountScope } from '@/rules/amounts';
import type { Build } from '@/rules/progression/build';
import { computeValue, type ValueSpec } from '@/rules/sheet/compute-value';
import type { AttackTag, StateRequirement } from '@/types/effect';
import type { ComputedValue, SheetForm, SheetProficiency, SourcedEffect } from '@/types/sheet';

/** The working state of one derivation. Values are computed in a fixed order, and a formula reads those before it. */
export interface SheetContext extends AmountScope {
  build: Build;
  form?: SheetForm;
  computedValues: Record<string, ComputedValue>;
  states: Set<StateRequirement>;
  effects: SourcedEffect[];
  effectsByTarget: Map<string, SourcedEffect[]>;
  proficiencies: Map<string, SheetProficiency>;
}

const UNMET_STATE_REASONS: Record<string, string | undefined> = {
  unarmored: 'Not while wearing armor',
  armored: 'Only while wearing armor',
  noShield: 'Not while holding a Shield',
  noHeavyArmor: 'Not while wearing Heavy armor',
  notIncapacitated: 'Not while Incapacitated',
};

export function createSheetContext(build: Build, states: Set<StateRequirement>, form?: SheetForm): SheetContext {
  const { level, classes } = build;
  return {
    build,
    form,
    level,
    classes,
    states,
    computedValues: {},
    effects: [],
    effectsByTarget: new Map(),
    proficiencies: new Map(),
  };
}

/** Returns why the first unmet entry of `requires` does not hold, or undefined when all hold. */
export function findUnmetStateReason(
  { build, states }: SheetContext,
  requires?: StateRequirement[],
): string | undefined {
  const state = requires?.find((entry) => !states.has(entry));
  if (!state) return undefined;
  const id = state.replace('active:', '');
  return (
    UNMET_STATE_REASONS[state] ??
    `Only during ${build.actions.get(id)?.definition.name ?? build.index.spells.get(id)?.name ?? startCase(id)}`
  );
}

/** Makes `entry` available to the values computed after this call, noting any state that it lacks. */
export function registerEffect(context: SheetContext, entry: SourcedEffect): void {
  const unmetReason = findUnmetStateReason(context, entry.effect.requires);
  const registered = unmetReason ? { ...entry, unmetReason } : entry;
  context.effects.push(registered);

  const target = 'target' in entry.effect ? entry.effect.target : entry.effect.op;
  const siblings = context.effectsByTarget.get(target);
  if (siblings) siblings.push(registered);
  else context.effectsByTarget.set(target, [registered]);
}

/** Returns the effects on any of `targets`. An effect without a target is found by its `op`. */
export function listEffects(context: SheetContext, targets: string[]): SourcedEffect[] {
  const effects: SourcedEffect[] = [];
  for (const target of targets) {
    const entries = context.effectsByTarget.get(target);
    if (entries) effects.push(...entries);
  }
  return effects;
}

/** Returns the effects on `targets` that reach the attack `id`, which has `tags`. */
export function listAttackEffects(
  context: SheetContext,
  id: string,
  tags: AttackTag[],
  targets: string[],
): SourcedEffect[] {
  return listEffects(context, targets).filter(
    ({ effect, attackId }) =>
      (attackId ?? id) === id && (effect.attackTags?.some((group) => group.every((tag) => tags.includes(tag))) ?? true),
  );
}

/** Computes and stores the value `key`, with the effects on it and on `groups` that are not limited to certain attacks. */
export function defineValue(context: SheetContext, key: string, spec: ValueSpec, groups: string[] = []): ComputedValue {
  const effects = listEffects(context, [key, ...groups]).filter(
    ({ effect, attackId }) => !effect.attackTags && !attackId,
  );
  context.computedValues[key] = computeValue(context, spec, effects);
  return context.computedValues[key];
}
