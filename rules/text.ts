import type { Dice } from '@/types/game';
import type { ComputedValue } from '@/types/sheet';

export function formatBonus(bonus: number): string {
  return bonus < 0 ? `−${-bonus}` : `+${bonus}`;
}

export function formatDice(dice: Dice): string {
  return `${dice.count}d${dice.size}`;
}

export function formatTotal({ format, total }: Pick<ComputedValue, 'format' | 'total'>): string {
  if (format === 'number') return String(total);
  return format === 'feet' ? `${total} ft.` : formatBonus(total);
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "A", "A and B" or "A, B and C". */
export function joinNames(names: string[], conjunction: 'and' | 'or' = 'and'): string {
  if (names.length < 2) return names.join('');
  return `${names.slice(0, -1).join(', ')} ${conjunction} ${names[names.length - 1]}`;
}
