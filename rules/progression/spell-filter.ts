import upperFirst from 'lodash/upperFirst';

import { findOwnerClass, type Build, type Owner } from '@/rules/progression/build';
import { getMaxSpellLevel } from '@/rules/slot-tables';
import { joinNames } from '@/rules/text';
import type { SpellChoiceFilter } from '@/types/feature';
import type { Spell } from '@/types/spell';

const FEET_PER_MILE = 5280;

function parseRangeFeet(range: string): number {
  const match = /^([\d,]+) (feet|foot|mile)/.exec(range);
  if (!match) return 0;
  return Number(match[1].replace(/,/g, '')) * (match[2] === 'mile' ? FEET_PER_MILE : 1);
}

function resolveMaxSpellLevel(build: Build, owner: Owner, filter: SpellChoiceFilter): number {
  if (filter.maxLevel !== 'castable') return filter.maxLevel;
  const ownerClass = findOwnerClass(build, owner);
  return ownerClass?.spellcasting ? getMaxSpellLevel(ownerClass.spellcasting.casterType, ownerClass.level) : 0;
}

export function listGrantedSpellIds(build: Build, owner: Owner): string[] {
  return build.spellGrants.filter(({ source }) => source.owner === owner).map(({ definition }) => definition.spellId);
}

/** Returns why `spell` does not pass `filter`, or undefined when it does. */
export function findSpellFilterProblem(
  build: Build,
  owner: Owner,
  filter: SpellChoiceFilter,
  spell: Spell,
): string | undefined {
  if (spell.level < filter.minLevel) return 'Its level is too low.';
  if (spell.level > resolveMaxSpellLevel(build, owner, filter)) return 'Its level is too high.';
  if (filter.classIds && !filter.classIds.some((classId) => spell.classes.includes(classId))) {
    const classNames = filter.classIds.map((classId) => build.index.classes.get(classId)?.name ?? classId);
    return `Not on the ${joinNames(classNames, 'or')} spell list.`;
  }
  if (filter.school && spell.school !== filter.school) return `Its school isn't ${upperFirst(filter.school)}.`;
  if (filter.isRitual && !spell.ritual) return 'Not a Ritual.';
  if (filter.isAction && spell.castingKind !== 'action') return "Its casting time isn't an action.";
  if (filter.dealsDamage && !spell.rolls?.some((roll) => roll.kind === 'damage')) return 'It deals no damage.';
  if (filter.hasAttack && !spell.attack) return 'It makes no attack roll.';
  if (filter.minRangeFeet && parseRangeFeet(spell.range) < filter.minRangeFeet) return 'Its range is too short.';
  if (filter.from === 'spellbook' && !findOwnerClass(build, owner)?.spellbookSpellIds.has(spell.id)) {
    return 'Not in your spellbook.';
  }
  if (filter.from === 'known' && !listGrantedSpellIds(build, owner).includes(spell.id)) return "You don't know it.";
  return undefined;
}
