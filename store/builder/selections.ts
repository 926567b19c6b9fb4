import { applySelection, applySuggestedPicks } from '@/rules';
import type { Character } from '@/types/character';
import type { Content } from '@/types/content';

/** Completes the one choice `choiceId` as "Use suggested picks" would. */
export function applySuggestedSelection(character: Character, choiceId: string, content: Content): Character {
  const { selections } = applySuggestedPicks(character, content).character;
  return applySelection(character, choiceId, selections[choiceId] ?? []);
}

/** Moves every level of `previousClassId` to `classId`, with fixed Hit Points. */
export function replaceClass(character: Character, previousClassId: string, classId: string): Character {
  const levels = character.levels.map((entry) => (entry.classId === previousClassId ? { classId } : entry));
  return { ...character, levels };
}
