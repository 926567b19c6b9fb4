import { describe, expect, it } from 'vitest';

import { officialContent } from '@/data/content';
import { deriveSheet, resolveActionRolls } from '@/rules';
import { buildSheet, getAppliedTerms, getAttack, getTotal, getUnappliedReasons } from '@/tests/rules/fixtures/sheets';
import { buildCharacter } from '@/tests/support/build-character';
import type { Character, InventoryItem } from '@/types/character';
import type { Sheet } from '@/types/sheet';

describe('weapon attacks', () => {
  const fighter = buildSheet({
    classLevels: { fighter: 1 },
    abilities: { str: 12, dex: 16 },
    equippedItemIds: ['longsword', 'scimitar', 'longbow', 'blowgun', 'maul'],
    selections: { 'fighter/fighting-style': ['archery'], 'fighter/weapon-mastery': ['maul'] },
  });

  it.each([
    ['longsword', 3, 1],
    ['scimitar', 5, 3],
    ['longbow', 7, 3],
    ['unarmed-strike', 3, 2],
    ['blowgun', 7, 1],
  ])('gives %s +%i to hit and +%i damage', (attackId, toHit, damageBonus) => {
    const { attackKey, damage } = getAttack(fighter, attackId);
    expect([getTotal(fighter, attackKey), damage.bonus]).toEqual([toHit, damageBonus]);
  });

  it('shows a mastery only for a mastered weapon', () => {
    expect([getAttack(fighter, 'maul').mastery, getAttack(fighter, 'longsword').mastery]).toEqual([
      'topple',
      undefined,
    ]);
  });

  it('gives a Heavy weapon Disadvantage below Strength 13', () => {
    expect(fighter.computedValues['attack.roll.maul'].rollModes).toMatchObject([{ mode: 'disadvantage' }]);
  });

  it("leaves the modifier out of a Light weapon's extra attack", () => {
    expect(getAttack(fighter, 'scimitar').lightAttackDamage?.bonus).toBe(0);
  });

  it('keeps that modifier with Two-Weapon Fighting', () => {
    const selections = { 'fighter/fighting-style': ['two-weapon-fighting'] };
    const sheet = buildSheet({
      classLevels: { fighter: 1 },
      abilities: { dex: 16 },
      equippedItemIds: ['scimitar'],
      selections,
    });
    expect(getAttack(sheet, 'scimitar').lightAttackDamage?.bonus).toBe(3);
  });

  it('explains a missing proficiency', () => {
    const sheet = buildSheet({ classLevels: { wizard: 1 }, equippedItemIds: ['longsword'] });
    expect(getUnappliedReasons(sheet, 'attack.roll.longsword')).toEqual({
      'Proficiency Bonus': 'Not proficient with this weapon',
    });
  });

  it('adds Rage damage only to attacks that use Strength', () => {
    const sheet = buildSheet(
      { classLevels: { barbarian: 1 }, abilities: { str: 16 }, equippedItemIds: ['greataxe', 'shortbow'] },
      { activeEffects: [{ id: 'rage', sourceKind: 'action' }] },
    );
    expect([getAttack(sheet, 'greataxe').damage.bonus, getAttack(sheet, 'shortbow').damage.bonus]).toEqual([5, 0]);
  });

  it('gives a Monk weapon Dexterity and the Martial Arts die', () => {
    const sheet = buildSheet({ classLevels: { monk: 5 }, abilities: { dex: 16 }, equippedItemIds: ['mace'] });
    expect(getAttack(sheet, 'mace').damage).toMatchObject({ dice: { count: 1, size: 8 }, bonus: 3 });
  });

  it('does not stack Extra Attack', () => {
    expect(getTotal(buildSheet({ classLevels: { fighter: 5, barbarian: 5 } }), 'attack.count')).toBe(2);
  });

  it('gives Charisma and Thirsting Blade to the pact weapon only', () => {
    const selections = {
      'warlock/invocations': ['pact-of-the-blade', 'thirsting-blade'],
      'warlock/invocations/pact-of-the-blade/weapon': ['longsword'],
    };
    const sheet = buildSheet({
      classLevels: { warlock: 5 },
      abilities: { cha: 18 },
      equippedItemIds: ['mace'],
      selections,
    });
    expect(
      sheet.attacks.map(({ name, attackKey, attackCount }) => [name, getTotal(sheet, attackKey), attackCount]),
    ).toEqual([
      ['Mace', 3, 1],
      ['Longsword', 7, 2],
      ['Unarmed Strike', 3, 1],
    ]);
  });

  it.each([
    [2, 20],
    [3, 19],
    [15, 18],
  ])('gives a level %i Champion a Critical Hit from %i', (fighterLevel, expected) => {
    const sheet = buildSheet({ classLevels: { fighter: fighterLevel }, subclassIds: { fighter: 'champion' } });
    expect(getTotal(sheet, 'attack.critical')).toBe(expected);
  });
});

describe('actions', () => {
  const findAction = (sheet: Sheet, name: string) =>
    sheet.actions.filter(({ definition }) => definition.name === name)[0];

  it("computes a feature's save DC", () => {
    const sheet = buildSheet({ classLevels: { monk: 5 }, abilities: { wis: 16 } });
    expect(getTotal(sheet, findAction(sheet, 'Stunning Strike').dcKey ?? '')).toBe(14);
  });

  it('says why a state requirement is unmet', () => {
    const sheet = buildSheet({ classLevels: { barbarian: 1 }, equippedItemIds: ['ring-mail'] });
    expect(findAction(sheet, 'Rage').unmetReason).toBe('Not while wearing Heavy armor');
  });

  it('keeps the base rule in the text of an upgraded action', () => {
    const [base, upgraded] = [1, 15].map(
      (barbarian) => findAction(buildSheet({ classLevels: { barbarian } }), 'Rage').text,
    );
    expect(upgraded).toContain(`${base}\n\n### Persistent Rage`);
  });

  it('reads the amount spent from a pool', () => {
    const sheet = buildSheet({ classLevels: { paladin: 5 } });
    expect(resolveActionRolls(findAction(sheet, 'Lay On Hands'), sheet, undefined, 7)[0].bonus).toBe(7);
  });
});

describe("the player's own entries", () => {
  const deriveFighter = (changes: Partial<Character>): Sheet =>
    deriveSheet({ ...buildCharacter({ classLevels: { fighter: 1 } }), ...changes }, officialContent);
  const cloak: InventoryItem = {
    id: 'cloak',
    quantity: 1,
    isEquipped: true,
    custom: {
      name: 'Warding Cloak',
      requiresAttunement: true,
      effects: [{ op: 'add', target: 'ac', value: 1 }],
      charges: { max: 3, refresh: 'long' },
    },
  };

  it("applies a custom weapon's bonus to that weapon only", () => {
    const custom: InventoryItem['custom'] = {
      name: 'Keen Blade',
      effects: [{ op: 'add', target: 'attack', value: 1 }],
    };
    const sheet = deriveFighter({
      items: [{ id: 'blade', itemId: 'longsword', quantity: 1, isEquipped: true, custom }],
    });
    expect(sheet.attacks.map(({ attackKey }) => getTotal(sheet, attackKey))).toEqual([3, 2]);
  });

  it('applies an attuned item', () => {
    expect(getAppliedTerms(deriveFighter({ items: [{ ...cloak, isAttuned: true }] }), 'ac')['Warding Cloak']).toBe(1);
  });

  it('explains an item that is not attuned', () => {
    expect(getUnappliedReasons(deriveFighter({ items: [cloak] }), 'ac')).toEqual({ 'Warding Cloak': 'Not attuned' });
  });

  it('lists charges and custom counters as resources', () => {
    const sheet = deriveFighter({
      items: [cloak],
      customCounters: [{ id: 'luck', name: 'Luck', kind: 'counter', max: 2, refresh: 'short' }],
    });
    expect(sheet.resources.filter(({ origin }) => origin !== 'feature')).toMatchObject([
      { name: 'Warding Cloak', max: 3, origin: 'item' },
      { name: 'Luck', max: 2, origin: 'custom' },
    ]);
  });

  it('marks an adjustment with its id', () => {
    const sheet = deriveFighter({
      adjustments: [{ id: 'boon', target: 'initiative', label: 'Wind spirit', value: 2 }],
    });
    expect(sheet.computedValues.initiative).toMatchObject({
      total: 2,
      terms: [{}, { sourceLabel: 'Wind spirit', adjustmentId: 'boon' }],
    });
  });

  it('weighs items by quantity, and 50 coins as a pound', () => {
    const items = [{ id: 'javelins', itemId: 'javelin', quantity: 4, isEquipped: false }];
    expect(deriveFighter({ items, coins: { cp: 0, sp: 50, ep: 0, gp: 50, pp: 0 } }).carriedWeightLb).toBe(10);
  });
});
