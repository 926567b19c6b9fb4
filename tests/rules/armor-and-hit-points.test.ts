import { describe, expect, it } from 'vitest';

import { officialContent } from '@/data/content';
import { deriveSheet } from '@/rules';
import {
  buildSheet,
  createSpellEffects,
  getAppliedTerms,
  getTotal,
  getUnappliedReasons,
} from '@/tests/rules/fixtures/sheets';
import { buildCharacter } from '@/tests/support/build-character';

describe('Armor Class', () => {
  it("adds a Shield to the Barbarian's Unarmored Defense", () => {
    const sheet = buildSheet({
      classLevels: { barbarian: 1 },
      abilities: { dex: 14, con: 16 },
      equippedItemIds: ['shield'],
    });
    expect(getTotal(sheet, 'ac')).toBe(17);
  });

  it("uses the Monk's Unarmored Defense", () => {
    expect(getTotal(buildSheet({ classLevels: { monk: 1 }, abilities: { dex: 16, wis: 14 } }), 'ac')).toBe(15);
  });

  it('explains why a Monk with a Shield gains from neither the feature nor the Shield', () => {
    const sheet = buildSheet({
      classLevels: { monk: 1 },
      abilities: { dex: 16, wis: 14 },
      equippedItemIds: ['shield'],
    });
    expect(getTotal(sheet, 'ac')).toBe(13);
    expect(getUnappliedReasons(sheet, 'ac')).toEqual({
      'Unarmored Defense': 'Not while holding a Shield',
      Shield: "You aren't trained with Shields",
    });
  });

  it.each([
    ['leather-armor', 18, 15],
    ['scale-mail', 18, 16],
    ['scale-mail', 8, 13],
    ['plate-armor', 18, 18],
    ['plate-armor', 8, 18],
  ])('gives %s with Dexterity %i an AC of %i', (itemId, dex, expected) => {
    expect(
      getTotal(buildSheet({ classLevels: { fighter: 1 }, abilities: { dex }, equippedItemIds: [itemId] }), 'ac'),
    ).toBe(expected);
  });

  it('applies only the best base formula', () => {
    const sheet = buildSheet(
      { classLevels: { monk: 1 }, abilities: { dex: 14, wis: 12 } },
      { activeEffects: createSpellEffects('mage-armor') },
    );
    expect(getAppliedTerms(sheet, 'ac')).toEqual({ 'Mage Armor': 13, 'Dexterity modifier': 2 });
    expect(getUnappliedReasons(sheet, 'ac')['Unarmored Defense']).toBe("Doesn't stack with Mage Armor");
  });

  it('raises AC to 17 with Barkskin after the bonuses', () => {
    const activeEffects = createSpellEffects('barkskin', 'shield-of-faith');
    expect(getTotal(buildSheet({ classLevels: { druid: 3 } }, { activeEffects }), 'ac')).toBe(17);
  });

  it('applies the same spell once', () => {
    const activeEffects = createSpellEffects('shield-of-faith', 'shield-of-faith');
    expect(getTotal(buildSheet({ classLevels: { cleric: 1 } }, { activeEffects }), 'ac')).toBe(12);
  });
});

describe('armor penalties', () => {
  const untrained = buildSheet({
    classLevels: { wizard: 1 },
    abilities: { str: 15 },
    equippedItemIds: ['chain-mail', 'dagger'],
  });

  it('forbids spellcasting in armor without training', () => {
    expect(untrained.flags.noSpellcasting).toBe('Chain Mail without training');
  });

  it.each(['save.str', 'save.dex', 'skill.athletics', 'initiative', 'attack.roll.dagger'])(
    'gives Disadvantage on %s in armor without training',
    (key) => expect(untrained.computedValues[key].rollModes).toMatchObject([{ mode: 'disadvantage' }]),
  );

  it('leaves other tests alone in armor without training', () => {
    expect(untrained.computedValues['save.int'].rollModes).toEqual([]);
  });

  it("lowers Speed and warns below the armor's Strength", () => {
    const sheet = buildSheet({ classLevels: { fighter: 1 }, abilities: { str: 12 }, equippedItemIds: ['chain-mail'] });
    expect(getTotal(sheet, 'speed.walk')).toBe(20);
    expect(sheet.equipmentWarnings).toEqual([
      { inventoryId: 'chain-mail', message: 'Needs Strength 13, so your Speed is 10 feet lower.' },
    ]);
  });
});

describe('Hit Point maximum', () => {
  it('applies a Constitution increase to every level', () => {
    const selections = {
      'fighter/4/feat': ['ability-score-improvement'],
      'fighter/4/feat/ability-score-improvement/abilities': ['con', 'con'],
    };
    expect(getTotal(buildSheet({ classLevels: { fighter: 3 }, abilities: { con: 15 }, selections }), 'hp.max')).toBe(
      28,
    );
    expect(getTotal(buildSheet({ classLevels: { fighter: 4 }, abilities: { con: 15 }, selections }), 'hp.max')).toBe(
      40,
    );
  });

  it('uses rolled Hit Dice after the first level', () => {
    const levels = [3, 9, undefined].map((hitDieRoll) => ({ classId: 'fighter', hitDieRoll }));
    const sheet = deriveSheet({ ...buildCharacter({ classLevels: {} }), levels }, officialContent);
    expect(getTotal(sheet, 'hp.max')).toBe(25);
  });

  it('gives at least 1 per level', () => {
    expect(getTotal(buildSheet({ classLevels: { wizard: 3 }, abilities: { con: 3 } }), 'hp.max')).toBe(4);
  });

  it('keeps level-scaled bonuses out of the base', () => {
    const sheet = buildSheet({ classLevels: { fighter: 5 }, speciesId: 'dwarf' });
    expect([sheet.baseMaxHp, getTotal(sheet, 'hp.max')]).toEqual([34, 39]);
  });

  it('scales Aid by its slot', () => {
    const sheet = buildSheet(
      { classLevels: { fighter: 1 } },
      { activeEffects: [{ id: 'aid', sourceKind: 'spell', slotLevel: 4 }] },
    );
    expect(getAppliedTerms(sheet, 'hp.max').Aid).toBe(15);
  });

  it('pools Hit Dice of the same size', () => {
    expect(buildSheet({ classLevels: { cleric: 1, fighter: 5, paladin: 5 } }).hitDice).toEqual([
      { size: 10, count: 10 },
      { size: 8, count: 1 },
    ]);
  });
});
