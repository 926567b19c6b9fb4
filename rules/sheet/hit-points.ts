import sum from 'lodash/sum';

import { readModifier } from '@/rules/amounts';
import type { BuildClass } from '@/rules/progression/build';
import { createTerm, sumTerms } from '@/rules/sheet/compute-value';
import { defineValue, type SheetContext } from '@/rules/sheet/context';
import type { LevelEntry } from '@/types/character';
import type { Sheet, Term } from '@/types/sheet';
import { formatCount, formatSigned } from '@/utils/format';

/** Returns the Hit Points that a level after the first gives when the die is not rolled. */
export function calculateFixedHitPoints(hitDie: number): number {
  return hitDie / 2 + 1;
}

/** Returns the die results of the class's levels, grouped by how they were obtained. */
function groupDieResults(levels: LevelEntry[], { classId, definition }: BuildClass): Record<string, number[]> {
  const { hitDie } = definition;
  const resultsByMethod: Record<string, number[]> = {};
  levels.forEach(({ classId: levelClassId, hitDieRoll }, index) => {
    if (levelClassId !== classId) return;
    if (index === 0) resultsByMethod.maximum = [hitDie];
    else if (hitDieRoll === undefined) (resultsByMethod.fixed ??= []).push(calculateFixedHitPoints(hitDie));
    else (resultsByMethod.rolled ??= []).push(Math.min(hitDie, Math.max(1, hitDieRoll)));
  });
  return resultsByMethod;
}

function createDieTerm({ definition: { name, hitDie } }: BuildClass, method: string, results: number[]): Term {
  if (method === 'maximum') return createTerm(`${name}, first level`, hitDie, `The highest roll of a d${hitDie}`);
  const detail =
    method === 'fixed' ? `A fixed ${results[0]} per level` : `Rolled ${results.join(', ')} on a d${hitDie}`;
  return createTerm(`${name}, ${formatCount(results.length, 'level')}`, sum(results), detail);
}

/** Defines `hp.max` and returns its total before effects. */
export function defineMaxHitPoints(context: SheetContext): number {
  const { character, classes } = context.build;
  const terms: Term[] = [];
  const dieResults: number[] = [];
  for (const buildClass of classes) {
    for (const [method, results] of Object.entries(groupDieResults(character.levels, buildClass))) {
      terms.push(createDieTerm(buildClass, method, results));
      dieResults.push(...results);
    }
  }

  const modifier = readModifier(context, 'con');
  const detail = `${formatSigned(modifier)} × ${formatCount(dieResults.length, 'level')}`;
  terms.push(createTerm('Constitution modifier', sum(dieResults.map(() => modifier)), detail));
  const shortfall = sum(dieResults.map((result) => Math.max(0, 1 - result - modifier)));
  if (shortfall > 0) terms.push(createTerm('At least 1 per level', shortfall));

  defineValue(context, 'hp.max', {
    label: 'Hit Point maximum',
    format: 'number',
    glossaryId: 'hit-points',
    terms,
    minimum: 1,
  });
  return sumTerms(terms);
}

/** Returns the pooled Hit Dice, largest first. */
export function listHitDice(classes: BuildClass[]): Sheet['hitDice'] {
  const countsBySize = new Map<number, number>();
  for (const { definition, level } of classes) {
    countsBySize.set(definition.hitDie, (countsBySize.get(definition.hitDie) ?? 0) + level);
  }
  return [...countsBySize].map(([size, count]) => ({ size, count })).sort((first, second) => second.size - first.size);
}
