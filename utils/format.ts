import type { Dice } from '@/types/game';

/** "+3", "+0" or "−1", with a true minus sign. */
export function formatSigned(value: number): string {
  return value < 0 ? `−${-value}` : `+${value}`;
}

/** "1 spell", "2 spells". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "2d8 + 3", "1d4" or "5". */
export function formatDice(dice: Dice | undefined, bonus = 0): string {
  if (!dice || dice.count === 0) return String(bonus);
  if (dice.size === 1) return String(dice.count + bonus);
  const diceText = `${dice.count}d${dice.size}`;
  return bonus === 0 ? diceText : `${diceText} ${bonus < 0 ? '−' : '+'} ${Math.abs(bonus)}`;
}

/** "Wizard 3 · Paladin 2". */
export function formatClassLevels(classes: { name: string; level: number }[]): string {
  return classes.map(({ name, level }) => `${name} ${level}`).join(' · ');
}

/** Replaces each space before a digit with a no-break space, so that "Ranger 3" wraps as one word. */
export function preventBreakBeforeNumbers(text: string): string {
  return text.replace(/ (?=\d)/g, '\u00A0');
}
