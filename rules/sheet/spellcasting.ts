import uniq from 'lodash/uniq';

import { resolveAbility } from '@/rules/amounts';
import type { BuildClass, Sourced } from '@/rules/progression/build';
import { calculateCantripLimit } from '@/rules/progression/classes';
import { findAlwaysPrepared, isOnPreparationList } from '@/rules/preparation';
import { createTerm } from '@/rules/sheet/compute-value';
import { defineValue, type SheetContext } from '@/rules/sheet/context';
import { defineResource } from '@/rules/sheet/resources';
import { defineSpellNumbers } from '@/rules/sheet/save-dcs';
import { getMaxSpellLevel } from '@/rules/slot-tables';
import type { ResourceDef, SpellGrant } from '@/types/feature';
import type { CastableSpell, ClassSpellcasting, Sheet, SheetResource } from '@/types/sheet';
import type { Spell } from '@/types/spell';

type SpellsById = Map<string, CastableSpell>;

/** Lists a spell once per ability. A repeat adds its ways to pay, and makes it a class spell if it was not one. */
function addSpell(
  context: SheetContext,
  spells: SpellsById,
  entry: Omit<CastableSpell, 'id' | 'dcKey' | 'attackKey'>,
): void {
  const id = `${entry.spell.id}/${entry.ability}`;
  const listed = spells.get(id);
  if (!listed) {
    spells.set(id, { id, ...entry, ...defineSpellNumbers(context, entry.ability, entry.classId) });
    return;
  }
  if (entry.status === 'spellbook') return;
  if (entry.status === 'prepared') listed.status = 'prepared';
  if (entry.classId && !listed.classId) {
    Object.assign(listed, { classId: entry.classId }, defineSpellNumbers(context, entry.ability, entry.classId));
  }
  listed.canUseSlots ||= entry.canUseSlots;
  listed.freeUses.push(...entry.freeUses);
}

/** Lists a granted spell and returns the resource that counts its free uses, if it needs one of its own. */
function addGrantedSpell(
  context: SheetContext,
  spells: SpellsById,
  { definition, source }: Sourced<SpellGrant>,
): SheetResource[] {
  const spell = context.build.index.spells.get(definition.spellId);
  if (!spell) return [];
  const { owner, name: sourceLabel, text } = source;
  const terms = definition.freeUses;
  const freeUses: CastableSpell['freeUses'] = [];
  const resources: SheetResource[] = [];

  if (terms === 'atWill') {
    freeUses.push({ sourceLabel });
  } else if (terms && 'resourceId' in terms) {
    freeUses.push({ sourceLabel, resourceId: terms.resourceId });
  } else if (terms) {
    const id = `${owner.id}/free-use/${spell.id}`;
    const resource: ResourceDef = { id, name: spell.name, kind: 'counter', max: terms.count, refresh: terms.refresh };
    resources.push(defineResource(context, resource, 'spell', { owner, sourceLabel, text }));
    freeUses.push({ sourceLabel, resourceId: id });
  }

  addSpell(context, spells, {
    spell,
    classId: context.build.classes.find((entry) => entry.owner === owner && entry.spellcasting)?.classId,
    sourceLabel,
    status: spell.level === 0 ? 'cantrip' : 'alwaysPrepared',
    ability: resolveAbility('spellcasting', context, owner.spellAbility),
    canUseSlots: spell.level > 0 && !definition.isFreeOnly,
    freeUses,
  });
  return resources;
}

function findSpells(context: SheetContext, spellIds: string[] = []): Spell[] {
  return uniq(spellIds).flatMap((spellId) => context.build.index.spells.get(spellId) ?? []);
}

function defineClassCasting(
  context: SheetContext,
  buildClass: BuildClass,
  granted: CastableSpell[],
): ClassSpellcasting[] {
  const { classId, definition, level, spellcasting } = buildClass;
  if (!spellcasting) return [];
  const { casterType, ability, preparedByLevel, spellListClassId, source } = spellcasting;
  defineSpellNumbers(context, ability, classId);
  const { total: preparedLimit } = defineValue(context, `prepared.${classId}`, {
    label: `${definition.name} prepared spells`,
    format: 'number',
    glossaryId: 'prepared-spells',
    terms: [createTerm(`${source.name} ${level}`, preparedByLevel[level - 1] ?? 0, 'From the class table')],
    minimum: 0,
  });

  const casting: ClassSpellcasting = {
    classId,
    className: definition.name,
    casterType,
    ability,
    cantripLimit: calculateCantripLimit(buildClass),
    preparedLimit,
    preparedSpellIds: [],
    maxSpellLevel: getMaxSpellLevel(casterType, level),
    spellListClassIds: uniq([spellListClassId, ...buildClass.extraSpellLists]),
    spellbookSpellIds:
      definition.spellbook && findSpells(context, [...buildClass.spellbookSpellIds]).map(({ id }) => id),
  };
  casting.preparedSpellIds = findSpells(context, context.build.character.preparedSpellIds[classId])
    .filter((spell) => spell.level <= casting.maxSpellLevel && isOnPreparationList(casting, spell))
    .filter((spell) => !findAlwaysPrepared(casting, spell.id, granted))
    .slice(0, preparedLimit)
    .map(({ id }) => id);
  return [casting];
}

function addClassSpells(
  context: SheetContext,
  spells: SpellsById,
  { classId, className, ability }: ClassSpellcasting,
  status: 'prepared' | 'spellbook',
  classSpells: Spell[],
): void {
  for (const spell of classSpells) {
    const canUseSlots = status === 'prepared';
    addSpell(context, spells, { spell, classId, sourceLabel: className, status, ability, canUseSlots, freeUses: [] });
  }
}

function compareSpells({ spell: first }: CastableSpell, { spell: second }: CastableSpell): number {
  return first.level - second.level || (first.name < second.name ? -1 : Number(first.name > second.name));
}

/** Returns each class's casting, every castable spell by level and name, and the resources that count free uses. */
export function defineSpellcasting(
  context: SheetContext,
  flags: Sheet['flags'],
): Pick<Sheet, 'spellcasting' | 'spells' | 'resources'> {
  const spells: SpellsById = new Map();
  const resources = context.build.spellGrants.flatMap((grant) => addGrantedSpell(context, spells, grant));
  const granted = [...spells.values()];
  const spellcasting = context.build.classes.flatMap((buildClass) => defineClassCasting(context, buildClass, granted));

  for (const casting of spellcasting) {
    addClassSpells(context, spells, casting, 'prepared', findSpells(context, casting.preparedSpellIds));
  }
  for (const casting of flags.ritualsFromSpellbook ? spellcasting : []) {
    const rituals = findSpells(context, casting.spellbookSpellIds).filter(
      ({ ritual, level }) => ritual && level <= casting.maxSpellLevel,
    );
    addClassSpells(context, spells, casting, 'spellbook', rituals);
  }
  return { spellcasting, spells: [...spells.values()].sort(compareSpells), resources };
}
