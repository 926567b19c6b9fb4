import uniqBy from 'lodash/uniqBy';

import { getProficiencyName } from '@/rules/proficiency-targets';
import { findInactiveReason } from '@/rules/sheet/compute-value';
import type { SheetContext } from '@/rules/sheet/context';
import type { Sheet, SheetDefense } from '@/types/sheet';

/** Fills `context.proficiencies` with the highest rank of each target and its first source. */
export function collectProficiencies(context: SheetContext): void {
  for (const entry of context.effects) {
    const { effect } = entry;
    if ((effect.op !== 'proficiency' && effect.op !== 'expertise') || findInactiveReason(entry)) continue;
    const { target } = effect;
    const rank = effect.op === 'expertise' ? 'expertise' : 'proficient';
    const sourceLabel = rank === 'expertise' ? (entry.detail ?? entry.sourceLabel) : entry.sourceLabel;
    const heldRank = context.proficiencies.get(target)?.rank;
    if (heldRank === rank || heldRank === 'expertise') continue;
    context.proficiencies.set(target, {
      target,
      name: getProficiencyName(target, context.build.index),
      rank,
      sourceLabel,
    });
  }
}

export function listDefenses(context: SheetContext): SheetDefense[] {
  const defenses: SheetDefense[] = [];
  for (const { effect, sourceLabel, unmetReason } of context.effects) {
    const isDefense = effect.op === 'resistance' || effect.op === 'immunity' || effect.op === 'vulnerability';
    if (!isDefense || unmetReason) continue;
    defenses.push({ kind: effect.op, target: effect.target, sourceLabel, circumstance: effect.circumstance });
  }
  return uniqBy(defenses, ({ kind, target, circumstance }) => `${kind}/${target}/${circumstance}`);
}

export function collectFlags(context: SheetContext): Sheet['flags'] {
  const flags: Sheet['flags'] = {};
  for (const entry of context.effects) {
    if (entry.effect.op === 'flag' && !findInactiveReason(entry)) flags[entry.effect.target] ??= entry.sourceLabel;
  }
  return flags;
}
