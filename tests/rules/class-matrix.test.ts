import range from 'lodash/range';
import { describe, expect, it } from 'vitest';

import { ABILITIES } from '@/constants/game';
import { officialContent } from '@/data/content';
import { applySuggestedPicks, deriveSheet, getContentIndex } from '@/rules';
import { formatSlots, getAttack, getTotal, createPlayInput } from '@/tests/rules/fixtures/sheets';
import {
  FULL_CASTER_SLOTS,
  HALF_CASTER_SLOTS,
  PROFICIENCY_BONUSES,
  SRD_CLASS_TABLES,
} from '@/tests/rules/fixtures/srd-class-tables';
import { buildCharacter } from '@/tests/support/build-character';
import type { Sheet } from '@/types/sheet';

const CLASS_IDS = Object.keys(SRD_CLASS_TABLES);
const ABILITY_SCORES = { str: 13, dex: 13, con: 10, int: 13, wis: 13, cha: 13 };
const EXTRA_CANTRIP_FEATURES: Record<string, string> = { cleric: 'Thaumaturge', druid: 'Magician' };
const RAGING = createPlayInput({ activeEffects: [{ id: 'rage', sourceKind: 'action' }] });

/** Cycles through the species and backgrounds by `variant`, so that the matrix covers all of them. */
function buildFilledSheet(classLevels: Record<string, number>, variant: number): Sheet {
  const { species, backgrounds } = officialContent;
  const character = buildCharacter({
    classLevels,
    abilities: ABILITY_SCORES,
    equippedItemIds: ['maul'],
    speciesId: species[variant % species.length].id,
    backgroundId: backgrounds[variant % backgrounds.length].id,
  });
  return deriveSheet(applySuggestedPicks(character, officialContent).character, officialContent, RAGING);
}

function readColumn(sheet: Sheet, classId: string, column: string): number | undefined {
  const findResource = (name: string) =>
    sheet.resources.find((resource) => resource.name === name && resource.id.startsWith(classId));
  const countSelections = (name: string) =>
    sheet.choices.find(({ id }) => id === `${classId}/${name}`)?.selectedIds.length;
  const readTerm = (key: string, label: string) =>
    sheet.computedValues[key].terms.find((term) => term.sourceLabel === label)?.value;
  const hasExtraCantrip = sheet.features.some(({ name }) => name === EXTRA_CANTRIP_FEATURES[classId]);

  const readers: Record<string, (() => number | undefined) | undefined> = {
    Rages: () => findResource('Rage')?.max,
    'Rage Damage': () => readTerm('damage.maul', 'Rage'),
    'Weapon Mastery': () => countSelections('weapon-mastery'),
    'Bardic Die': () => findResource('Bardic Inspiration')?.dieSize,
    Cantrips: () => (countSelections('cantrips') ?? 0) - (hasExtraCantrip ? 1 : 0),
    'Prepared Spells': () => sheet.spellcasting.find((casting) => casting.classId === classId)?.preparedSpellIds.length,
    'Martial Arts': () => getAttack(sheet, 'unarmed-strike').damage.dice?.size,
    'Unarmored Movement': () => readTerm('speed.walk', 'Unarmored Movement') ?? 0,
    'Sneak Attack': () =>
      sheet.actions.find(({ definition }) => definition.id === 'sneak-attack')?.rolls[0].dice?.count,
    'Eldritch Invocations': () => sheet.invocationIds.length,
    'Spell Slots': () => sheet.pactSlots.count,
    'Slot Level': () => sheet.pactSlots.level,
  };
  return readers[column] ? readers[column]() : (findResource(column)?.max ?? 0);
}

function expectClassColumns(sheet: Sheet, classId: string, level: number): void {
  for (const [column, cells] of Object.entries(SRD_CLASS_TABLES[classId].columns)) {
    expect(readColumn(sheet, classId, column), `${classId} ${column}`).toBe(cells[level - 1]);
  }
}

function expectComplete(sheet: Sheet): void {
  expect(sheet.openItems).toEqual([]);
  expect(sheet.choices.filter(({ count, selectedIds }) => selectedIds.length !== count).map(({ id }) => id)).toEqual(
    [],
  );
}

function sumHitDieTerms(sheet: Sheet): number {
  const constitutionTerm = sheet.computedValues['hp.max'].terms.find(
    (term) => term.sourceLabel === 'Constitution modifier',
  );
  return sheet.baseMaxHp - (constitutionTerm?.value ?? 0);
}

function listSaveProficiencies(sheet: Sheet, classId: string): string[] {
  const className = getContentIndex(officialContent).classes.get(classId)?.name;
  return ABILITIES.filter((ability) =>
    sheet.proficiencies.some(({ target, sourceLabel }) => target === `save.${ability}` && sourceLabel === className),
  );
}

describe.each(CLASS_IDS)('%s', (classId) => {
  const table = SRD_CLASS_TABLES[classId];

  it.each(range(1, 21))('matches its SRD table at level %i with no open choice', (level) => {
    const sheet = buildFilledSheet({ [classId]: level }, level + CLASS_IDS.indexOf(classId));

    expectComplete(sheet);
    expectClassColumns(sheet, classId, level);
    expect(getTotal(sheet, 'proficiency')).toBe(PROFICIENCY_BONUSES[level - 1]);
    expect(formatSlots(sheet)).toBe(table.slots?.[level - 1] ?? '');
    expect(sheet.hitDice).toEqual([{ size: table.hitDie, count: level }]);
    expect(sumHitDieTerms(sheet)).toBe(table.hitDie + table.fixedHitPoints * (level - 1));
    expect(listSaveProficiencies(sheet, classId)).toEqual(table.saves);
    expect(sheet.classes[0].subclassId !== undefined).toBe(level >= 3);
    const featChoices = sheet.choices.filter(({ id }) => new RegExp(`^${classId}/\\d+/(feat|epic-boon)$`).test(id));
    expect(featChoices.map((choice) => choice.characterLevel)).toEqual(
      table.featLevels.filter((entry) => entry <= level),
    );
  });
});

/** Caster levels worked out from the SRD's multiclassing rule, by the kind of the first and the second class. */
const LEVEL_SPLITS = [
  { levels: [1, 1], casterLevels: { 'full/full': 2, 'full/half': 2, 'half/full': 2, 'half/half': 1 } },
  { levels: [5, 3], casterLevels: { 'full/full': 8, 'full/half': 7, 'half/full': 6, 'half/half': 4 } },
  { levels: [9, 11], casterLevels: { 'full/full': 20, 'full/half': 15, 'half/full': 16, 'half/half': 10 } },
];

const CLASS_PAIRS = CLASS_IDS.flatMap((first) =>
  CLASS_IDS.filter((second) => second !== first).map((second) => [first, second]),
);

describe.each(CLASS_PAIRS)('%s with %s', (firstId, secondId) => {
  const [first, second] = [SRD_CLASS_TABLES[firstId], SRD_CLASS_TABLES[secondId]];

  it.each(LEVEL_SPLITS)('matches both SRD tables at levels $levels with no open choice', ({ levels, casterLevels }) => {
    const [firstLevel, secondLevel] = levels;
    const variant = CLASS_IDS.indexOf(firstId) + CLASS_IDS.indexOf(secondId) * 5;
    const sheet = buildFilledSheet({ [firstId]: firstLevel, [secondId]: secondLevel }, variant);
    const kinds = [first, second].map(({ slots }) => (slots === HALF_CASTER_SLOTS ? 'half' : 'full')).join('/');
    const expectedSlots =
      first.slots && second.slots
        ? FULL_CASTER_SLOTS[casterLevels[kinds as keyof typeof casterLevels] - 1]
        : (first.slots?.[firstLevel - 1] ?? second.slots?.[secondLevel - 1] ?? '');

    expectComplete(sheet);
    expectClassColumns(sheet, firstId, firstLevel);
    expectClassColumns(sheet, secondId, secondLevel);
    expect(formatSlots(sheet)).toBe(expectedSlots);
    expect(getTotal(sheet, 'proficiency')).toBe(PROFICIENCY_BONUSES[firstLevel + secondLevel - 1]);
    expect(sumHitDieTerms(sheet)).toBe(
      first.hitDie + first.fixedHitPoints * (firstLevel - 1) + second.fixedHitPoints * secondLevel,
    );
    expect(listSaveProficiencies(sheet, firstId)).toEqual(first.saves);
    expect(listSaveProficiencies(sheet, secondId)).toEqual([]);
  });
});
