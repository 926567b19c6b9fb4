import { describe, expect, it } from 'vitest';

import { officialContent } from '@/data/content';
import {
  addItem,
  addStartingEquipment,
  assignStandardArray,
  calculatePointBuyCost,
  checkScores,
  deriveSheet,
  setItemAttuned,
  setItemEquipped,
  swapScore,
} from '@/rules';
import { getTotal } from '@/tests/rules/fixtures/sheets';
import { buildCharacter } from '@/tests/support/build-character';
import type { Character, ScoreMethod } from '@/types/character';

const STANDARD_SCORES = { str: 15, dex: 14, con: 13, int: 12, wis: 10, cha: 8 };

describe('ability scores', () => {
  it('assigns the standard array in the given order', () => {
    expect(assignStandardArray(['int', 'wis', 'con', 'dex', 'cha', 'str'])).toEqual({
      str: 8,
      dex: 12,
      con: 13,
      int: 15,
      wis: 14,
      cha: 10,
    });
  });

  it('swaps a score with its holder', () => {
    expect(swapScore(STANDARD_SCORES, 'cha', 15)).toEqual({ ...STANDARD_SCORES, str: 8, cha: 15 });
  });

  it('prices the standard array at 27 points', () => {
    expect(calculatePointBuyCost(STANDARD_SCORES)).toBe(27);
  });

  it.each<[ScoreMethod, number, boolean]>([
    ['standardArray', 8, true],
    ['standardArray', 10, false],
    ['pointBuy', 8, true],
    ['pointBuy', 9, false],
    ['pointBuy', 7, false],
    ['manual', 3, true],
    ['manual', 20, true],
    ['manual', 21, false],
    ['manual', NaN, false],
  ])('accepts %s with a last score of %d: %s', (method, cha, expected) => {
    expect(checkScores(method, { ...STANDARD_SCORES, cha }).isAllowed).toBe(expected);
  });
});

describe('starting equipment', () => {
  const paladin = buildCharacter({ classLevels: { paladin: 1 }, abilities: { str: 15 } });

  it('equips the armor and Shield of the first package', () => {
    expect(getTotal(deriveSheet(addStartingEquipment(paladin, officialContent), officialContent), 'ac')).toBe(18);
  });

  it('adds only gold for the gold packages', () => {
    const [classPackageId, backgroundPackageId] = [
      officialContent.classes.filter(({ id }) => id === 'paladin')[0].startingEquipment[1].id,
      officialContent.backgrounds.filter(({ id }) => id === 'soldier')[0].startingEquipment[1].id,
    ];
    const equipped = addStartingEquipment(
      { ...paladin, builder: { stepIndex: 4, classPackageId, backgroundPackageId } },
      officialContent,
    );
    expect([equipped.items, equipped.coins.gp]).toEqual([[], 200]);
  });

  it('gives the instrument that the Bard chose', () => {
    const bard = buildCharacter({ classLevels: { bard: 1 }, selections: { 'bard/instruments': ['tool.viol'] } });
    expect(addStartingEquipment(bard, officialContent).items.map(({ itemId }) => itemId)).toContain('viol');
  });
});

describe('inventory', () => {
  const fighter = buildCharacter({ classLevels: { fighter: 1 }, equippedItemIds: ['chain-mail', 'shield', 'dagger'] });

  it('stacks a repeated item', () => {
    expect(addItem(fighter, 'dagger', 2, 'new').items.map(({ quantity }) => quantity)).toEqual([1, 1, 3]);
  });

  it('takes off the old armor, but not the Shield, for new armor', () => {
    const { items } = setItemEquipped(addItem(fighter, 'plate-armor', 1, 'plate'), 'plate', true, officialContent);
    expect(items.filter(({ isEquipped }) => isEquipped).map(({ id }) => id)).toEqual(['shield', 'dagger', 'plate']);
  });

  it('refuses a fourth attunement', () => {
    const custom = { name: 'Ring', requiresAttunement: true, effects: [] };
    const items = ['a', 'b', 'c', 'd'].map((id) => ({
      id,
      quantity: 1,
      isEquipped: true,
      isAttuned: id !== 'd',
      custom,
    }));
    const character: Character = { ...fighter, items };
    expect(setItemAttuned(character, 'd', true, deriveSheet(character, officialContent))).toEqual({
      isAllowed: false,
      reason: 'You can be attuned to only 3 items. End another attunement first.',
    });
  });
});
