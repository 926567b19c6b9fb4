import isEqual from 'lodash/isEqual';

import {
  applySelection,
  assignStandardArray,
  BACKGROUND_ABILITIES_CHOICE_ID,
  checkScores,
  deriveSheet,
  getContentIndex,
  setStartingClass,
} from '@/rules';
import { applySuggestedSelection } from '@/store/builder/selections';
import type { AbilityScores, Character, ScoreMethod } from '@/types/character';
import type { Content } from '@/types/content';

function getSuggestedScores(character: Character, content: Content): AbilityScores {
  const startingClass = getContentIndex(content).classes.get(character.levels[0]?.classId);
  return assignStandardArray(startingClass?.suggestedAbilityOrder);
}

function applySuggestedIncreases(character: Character, content: Content): Character {
  const cleared = applySelection(character, BACKGROUND_ABILITIES_CHOICE_ID, []);
  return applySuggestedSelection(cleared, BACKGROUND_ABILITIES_CHOICE_ID, content);
}

/** Sets the base scores and the background's increases to what suits the starting class. */
export function applySuggestedScores(character: Character, content: Content): Character {
  return applySuggestedIncreases({ ...character, abilities: getSuggestedScores(character, content) }, content);
}

/** Keeps the base scores when they are legal under `scoreMethod`, and otherwise starts from the suggested ones. */
export function setScoreMethod(character: Character, scoreMethod: ScoreMethod, content: Content): Character {
  const isLegal = checkScores(scoreMethod, character.abilities).isAllowed;
  return {
    ...character,
    scoreMethod,
    abilities: isLegal ? character.abilities : getSuggestedScores(character, content),
  };
}

export function updateBuilderState(draft: Character, changes: Partial<Character['builder']>): Character {
  return { ...draft, builder: { stepIndex: 0, ...draft.builder, ...changes } };
}

/** The scores follow the new class, unless the player has set their own. */
export function setDraftClass(draft: Character, classId: string, content: Content): Character {
  if (draft.levels[0]?.classId === classId) return draft;
  const hasOwnScores =
    checkScores(draft.scoreMethod, draft.abilities).isAllowed &&
    !isEqual(draft.abilities, getSuggestedScores(draft, content));
  const next = updateBuilderState(setStartingClass(draft, classId, draft.levels.length), { classPackageId: undefined });
  return hasOwnScores ? next : applySuggestedScores(next, content);
}

/** Each background offers other abilities, so its increases start from the suggested ones. */
export function setDraftBackground(draft: Character, backgroundId: string, content: Content): Character {
  if (draft.backgroundId === backgroundId) return draft;
  const next = updateBuilderState({ ...draft, backgroundId }, { backgroundPackageId: undefined });
  return applySuggestedIncreases(next, content);
}

/** Returns what is wrong with the base scores or the background's increases, in the player's words. */
export function findScoresProblem(character: Character, content: Content): string | undefined {
  const check = checkScores(character.scoreMethod, character.abilities);
  if (!check.isAllowed) return check.reason;
  const { openItems } = deriveSheet(character, content);
  const hasOpenIncreases = openItems.some(({ id }) => id === BACKGROUND_ABILITIES_CHOICE_ID);
  return hasOpenIncreases ? "Assign all three of your background's increases." : undefined;
}
