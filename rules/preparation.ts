import type { CastableSpell, ClassSpellcasting } from '@/types/sheet';
import type { Spell } from '@/types/spell';

/** Returns whether the class could prepare `spell` if its level allowed: it is in the spellbook, or else on a class list. */
export function isOnPreparationList(casting: ClassSpellcasting, spell: Spell): boolean {
  if (spell.level === 0) return false;
  return (
    casting.spellbookSpellIds?.includes(spell.id) ??
    casting.spellListClassIds.some((classId) => spell.classes.includes(classId))
  );
}

/** Returns the always-prepared entry of `spells` that makes preparing `spellId` for the class pointless, if any. */
export function findAlwaysPrepared(
  casting: ClassSpellcasting,
  spellId: string,
  spells: CastableSpell[],
): CastableSpell | undefined {
  return spells.find(
    ({ spell, status, ability, canUseSlots }) =>
      spell.id === spellId && status === 'alwaysPrepared' && ability === casting.ability && canUseSlots,
  );
}
