import { applySelection } from '@/rules';
import { rankOptions } from '@/rules/builder/option-ranking';
import { applySelections } from '@/rules/progression/apply-benefits';
import { collectBuild } from '@/rules/progression/collect-build';
import type { Character } from '@/types/character';
import type { Content } from '@/types/content';

/** Completes the one choice `choiceId` with the best options that are legal while the other choices stay as they are. */
export function applySuggestedSelection(character: Character, choiceId: string, content: Content): Character {
  const build = collectBuild(character, content);
  const choice = build.choices.find(({ id }) => id === choiceId);
  if (!choice) return character;
  applySelections(build, choice, rankOptions(build, choice));
  return applySelection(character, choiceId, choice.selectedIds);
}

/** Moves every level of `previousClassId` to `classId`, with fixed Hit Points. */
export function replaceClass(character: Character, previousClassId: string, classId: string): Character {
  const levels = character.levels.map((entry) => (entry.classId === previousClassId ? { classId } : entry));
  return { ...character, levels };
}
