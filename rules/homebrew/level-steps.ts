import { MAX_CHARACTER_LEVEL } from '@/constants/game';
import { readStep } from '@/rules/amounts';

/** A value by the level from which it holds, as in a `levelTable` formula. */
export type LevelSteps = Record<number, number>;

/** Returns the steps in ascending order of level. */
export function listSteps(steps: LevelSteps): { level: number; value: number }[] {
  return Object.entries(steps).map(([level, value]) => ({ level: Number(level), value }));
}

/** Returns the value at each level, indexed by level - 1. */
export function expandSteps(steps: LevelSteps): number[] {
  return Array.from({ length: MAX_CHARACTER_LEVEL }, (_, index) => readStep(steps, index + 1));
}

/** The inverse of `expandSteps`. */
export function collapseToSteps(valuesByLevel: number[]): LevelSteps {
  const steps: LevelSteps = {};
  valuesByLevel.forEach((value, index) => {
    if (value !== (valuesByLevel[index - 1] ?? 0)) steps[index + 1] = value;
  });
  return steps;
}
