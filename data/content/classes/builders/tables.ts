import { MAX_CHARACTER_LEVEL } from '@/constants/game';
import type { ClassDef } from '@/types/character-option';

const EMPTY_CELL = '—';

/** Expands `steps` (class level to new value) to one value per level. Levels below the first step are 0. */
export function expandLevelSteps(steps: Record<number, number>): number[] {
  const values: number[] = [];
  for (let level = 1; level <= MAX_CHARACTER_LEVEL; level += 1) {
    values.push(steps[level] ?? values.at(-1) ?? 0);
  }
  return values;
}

/** `source` is either level steps or a function of the class level. A value of 0 renders as a dash. */
export function createColumn(
  name: string,
  source: Record<number, number> | ((level: number) => number),
  formatValue: (value: number) => string = String,
): ClassDef['tableColumns'][number] {
  const values =
    typeof source === 'function'
      ? Array.from({ length: MAX_CHARACTER_LEVEL }, (_, index) => source(index + 1))
      : expandLevelSteps(source);
  return { name, cells: values.map((value) => (value === 0 ? EMPTY_CELL : formatValue(value))) };
}
