import clamp from 'lodash/clamp';
import difference from 'lodash/difference';

import { MAX_CHARACTER_LEVEL } from '@/constants/game';
import { checkMulticlassPrerequisite } from '@/rules/builder/prerequisite-checks';
import { refuse, type EditResult } from '@/rules/builder/results';
import { getContentIndex } from '@/rules/content-index';
import { deriveSheet } from '@/rules/sheet/derive-sheet';
import type { Character } from '@/types/character';
import type { Content } from '@/types/content';
import type { Sheet } from '@/types/sheet';

type IdsByKey = Record<string, string[]>;

/** Replaces a draft's levels with `level` levels of one class, all with fixed Hit Points. */
export function setStartingClass(character: Character, classId: string, level: number): Character {
  const length = clamp(Math.floor(level), 1, MAX_CHARACTER_LEVEL);
  return { ...character, levels: Array.from({ length }, () => ({ classId })) };
}

/** Adds a level in a current or new class. Without `hitDieRoll`, the level gives the fixed Hit Points. */
export function addLevel(character: Character, classId: string, content: Content, hitDieRoll?: number): EditResult {
  if (character.levels.length >= MAX_CHARACTER_LEVEL) return refuse(`Level ${MAX_CHARACTER_LEVEL} is the highest.`);
  const prerequisite = checkMulticlassPrerequisite(classId, character, content);
  if (!prerequisite.isAllowed) return prerequisite;

  const hitDie = getContentIndex(content).classes.get(classId)?.hitDie ?? 0;
  if (hitDieRoll !== undefined && (!Number.isInteger(hitDieRoll) || hitDieRoll < 1 || hitDieRoll > hitDie)) {
    return refuse(`Enter a roll from 1 to ${hitDie}.`);
  }
  const entry = hitDieRoll === undefined ? { classId } : { classId, hitDieRoll };
  return { isAllowed: true, character: { ...character, levels: [...character.levels, entry] } };
}

function getLegalSelections(sheet: Sheet): IdsByKey {
  return Object.fromEntries(sheet.choices.map(({ id, selectedIds }) => [id, selectedIds]));
}

function getLegalPreparations(sheet: Sheet): IdsByKey {
  return Object.fromEntries(sheet.spellcasting.map(({ classId, preparedSpellIds }) => [classId, preparedSpellIds]));
}

/** Removes from `stored` what was legal `before` and is not `after`. Ids that were already unusable stay. */
function pruneLostIds(stored: IdsByKey, before: IdsByKey, after: IdsByKey): IdsByKey {
  const pruned = { ...stored };
  for (const [key, legalIds] of Object.entries(before)) {
    if (!after[key]) delete pruned[key];
    else if (stored[key]) pruned[key] = [...after[key], ...difference(stored[key], legalIds, after[key])];
  }
  return pruned;
}

/** Removes the latest level with the selections that only it allowed. Level 1 and copied spells stay. */
export function removeLastLevel(character: Character, content: Content): Character {
  if (character.levels.length <= 1) return character;
  const lowered = { ...character, levels: character.levels.slice(0, -1) };
  const before = deriveSheet(character, content);
  const after = deriveSheet(lowered, content);
  return {
    ...lowered,
    selections: pruneLostIds(character.selections, getLegalSelections(before), getLegalSelections(after)),
    preparedSpellIds: pruneLostIds(
      character.preparedSpellIds,
      getLegalPreparations(before),
      getLegalPreparations(after),
    ),
  };
}
