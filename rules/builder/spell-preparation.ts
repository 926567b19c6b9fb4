import without from 'lodash/without';

import { refuse, type EditResult } from '@/rules/builder/results';
import { getContentIndex } from '@/rules/content-index';
import { findAlwaysPrepared, isOnPreparationList } from '@/rules/preparation';
import type { Character } from '@/types/character';
import type { Content } from '@/types/content';
import type { ClassSpellcasting, Sheet } from '@/types/sheet';
import type { Spell } from '@/types/spell';
import { formatCount } from '@/utils/format';

export interface PreparableSpell {
  spell: Spell;
  /** Prepared by the player, so it counts toward the limit. */
  isPrepared: boolean;
  /** The source that keeps it prepared outside the limit. */
  alwaysPreparedSource?: string;
}

const NO_CASTING_REASON = "This class doesn't prepare spells.";
const MISSING_SPELL_REASON = "That spell isn't in your library.";

function findCasting(sheet: Sheet, classId: string): ClassSpellcasting | undefined {
  return sheet.spellcasting.find((casting) => casting.classId === classId);
}

function findEligibilityProblem(casting: ClassSpellcasting, spell: Spell): string | undefined {
  const { className, maxSpellLevel, spellbookSpellIds } = casting;
  if (spell.level === 0) return 'Cantrips are chosen separately.';
  if (spell.level > maxSpellLevel) return `Your ${className} spells can be at most level ${maxSpellLevel}.`;
  if (isOnPreparationList(casting, spell)) return undefined;
  return `${spell.name} isn't ${spellbookSpellIds ? 'in your spellbook' : `on the ${className} spell list`}.`;
}

/** Returns the spells that the class can prepare at its level, and those that it always has prepared. */
export function listPreparableSpells(classId: string, sheet: Sheet, content: Content): PreparableSpell[] {
  const casting = findCasting(sheet, classId);
  if (!casting) return [];
  const grantedIds = sheet.spells
    .filter((entry) => entry.classId === classId && entry.status === 'alwaysPrepared' && entry.canUseSlots)
    .map(({ spell }) => spell.id);
  return content.spells
    .filter((spell) => grantedIds.includes(spell.id) || !findEligibilityProblem(casting, spell))
    .map((spell) => ({
      spell,
      isPrepared: casting.preparedSpellIds.includes(spell.id),
      alwaysPreparedSource: findAlwaysPrepared(casting, spell.id, sheet.spells)?.sourceLabel,
    }));
}

export function setPreparedSpells(character: Character, classId: string, spellIds: string[]): Character {
  return { ...character, preparedSpellIds: { ...character.preparedSpellIds, [classId]: spellIds } };
}

/** Prepares or unprepares a spell. The stored list becomes the legal one, so entries that no longer count are dropped. */
export function togglePreparedSpell(
  character: Character,
  classId: string,
  spellId: string,
  sheet: Sheet,
  content: Content,
): EditResult {
  const casting = findCasting(sheet, classId);
  if (!casting) return refuse(NO_CASTING_REASON);
  const { className, preparedLimit, preparedSpellIds } = casting;
  if (preparedSpellIds.includes(spellId)) {
    return { isAllowed: true, character: setPreparedSpells(character, classId, without(preparedSpellIds, spellId)) };
  }

  const spell = getContentIndex(content).spells.get(spellId);
  if (!spell) return refuse(MISSING_SPELL_REASON);
  const granted = findAlwaysPrepared(casting, spellId, sheet.spells);
  if (granted) return refuse(`${spell.name} is always prepared through ${granted.sourceLabel}.`);
  const problem = findEligibilityProblem(casting, spell);
  if (problem) return refuse(problem);
  if (preparedSpellIds.length >= preparedLimit) {
    return refuse(`You can prepare only ${formatCount(preparedLimit, `${className} spell`)}. Unprepare one first.`);
  }
  return { isAllowed: true, character: setPreparedSpells(character, classId, [...preparedSpellIds, spellId]) };
}

function findCopyProblem(casting: ClassSpellcasting, spell: Spell): string | undefined {
  if (!casting.spellbookSpellIds) return "This class doesn't keep a spellbook.";
  if (casting.spellbookSpellIds.includes(spell.id)) return `${spell.name} is already in your spellbook.`;
  return findEligibilityProblem({ ...casting, spellbookSpellIds: undefined }, spell);
}

/** Returns the spells that the class could copy into its spellbook now. */
export function listCopyableSpells(classId: string, sheet: Sheet, content: Content): Spell[] {
  const casting = findCasting(sheet, classId);
  return casting ? content.spells.filter((spell) => !findCopyProblem(casting, spell)) : [];
}

function setCopiedSpells(character: Character, classId: string, spellIds: string[]): Character {
  return { ...character, copiedSpellIds: { ...character.copiedSpellIds, [classId]: spellIds } };
}

/** Copies a spell into the class's spellbook, or erases one that was copied. */
export function toggleCopiedSpell(
  character: Character,
  classId: string,
  spellId: string,
  sheet: Sheet,
  content: Content,
): EditResult {
  const copiedIds = character.copiedSpellIds[classId] ?? [];
  if (copiedIds.includes(spellId)) {
    return { isAllowed: true, character: setCopiedSpells(character, classId, without(copiedIds, spellId)) };
  }
  const casting = findCasting(sheet, classId);
  if (!casting) return refuse(NO_CASTING_REASON);
  const spell = getContentIndex(content).spells.get(spellId);
  const problem = spell ? findCopyProblem(casting, spell) : MISSING_SPELL_REASON;
  if (problem) return refuse(problem);
  return { isAllowed: true, character: setCopiedSpells(character, classId, [...copiedIds, spellId]) };
}
