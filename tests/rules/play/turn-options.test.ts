import { describe, expect, it } from 'vitest';

import {
  filterTurnOptions,
  findD20Minimum,
  findTotalMinimum,
  getCriticalThreshold,
  getLowestCastLevel,
  listEffectDamage,
  listWeaponExtraDamage,
  rollD20Test,
} from '@/rules';
import { castWithSlot, getCastableId, startPlay } from '@/tests/rules/play/support';

function startWarlock() {
  return startPlay({ classLevels: { warlock: 5 }, preparedSpellIds: { warlock: ['hex'] } });
}

describe('the turn filter', () => {
  const getFighterSheet = () =>
    startPlay({ classLevels: { fighter: 5 }, abilities: { dex: 16 }, equippedItemIds: ['dagger', 'longbow'] }).sheet;

  it('offers one melee attack as a Reaction', () => {
    expect(filterTurnOptions(getFighterSheet(), 'reaction').attacks).toMatchObject([
      { name: 'Dagger', attackCount: 1 },
      { name: 'Unarmed Strike', attackCount: 1 },
    ]);
  });

  it('offers a Light weapon without its ability modifier as a Bonus Action', () => {
    expect(filterTurnOptions(getFighterSheet(), 'bonus').attacks).toMatchObject([
      { name: 'Dagger', damage: { bonus: 0 } },
    ]);
  });

  it('offers only the features of that action type', () => {
    expect(filterTurnOptions(getFighterSheet(), 'bonus').actions.map(({ definition }) => definition.name)).toEqual([
      'Second Wind',
    ]);
  });
});

describe('extra damage', () => {
  it('lists Sneak Attack once, with all its dice', () => {
    expect(listWeaponExtraDamage(startPlay({ classLevels: { rogue: 5 } }).sheet)).toMatchObject([
      { name: 'Sneak Attack', roll: { dice: { count: 3, size: 6 } } },
    ]);
  });

  it('lists Hex while it is active', () => {
    const play = startWarlock();
    const { sheet } = play.run({
      type: 'cast',
      castableId: getCastableId(play, 'hex'),
      payment: { kind: 'pact' },
      targetsSelf: true,
    });
    expect(listEffectDamage(sheet)).toMatchObject([{ name: 'Hex', roll: { dice: { count: 1, size: 6 } } }]);
  });

  it("lists a Ranger's Hunter's Mark once", () => {
    const { sheet } = castWithSlot(startPlay({ classLevels: { ranger: 1 } }), 'hunters-mark', 1);
    expect(listWeaponExtraDamage(sheet)).toHaveLength(1);
  });
});

describe('cast defaults', () => {
  it("start a Warlock's dice at the level of their pact slots", () => {
    const { sheet } = startWarlock();
    expect(getLowestCastLevel(sheet, sheet.spells[0])).toBe(3);
  });
});

describe('roll rules', () => {
  it("widen a Champion's critical range for weapons and not for spells", () => {
    const { sheet } = startPlay({ classLevels: { fighter: 3, wizard: 1 }, subclassIds: ['champion'] });
    expect([
      getCriticalThreshold(sheet, sheet.attacks[0].attackKey),
      getCriticalThreshold(sheet, 'spell.attack.wizard'),
    ]).toEqual([19, 20]);
  });

  it.each([
    ['skill.athletics', 18],
    ['save.str', 18],
    ['save.con', undefined],
  ])('give %s a minimum total of %s with Indomitable Might', (valueKey, expected) => {
    const { sheet } = startPlay({ classLevels: { barbarian: 18 }, abilities: { str: 18 } });
    expect(findTotalMinimum(sheet, valueKey)?.minimumTotal).toBe(expected);
  });

  it('raise a low total to minimumTotal', () => {
    expect(rollD20Test({ total: 4, bonusDice: [] }, { mode: 'normal', minimumTotal: 18 }, () => 0).total).toBe(18);
  });

  it('apply Reliable Talent to proficient skills only', () => {
    const { sheet } = startPlay({ classLevels: { rogue: 7 }, backgroundId: 'soldier' });
    expect([findD20Minimum(sheet, 'skill.athletics')?.minimumFace, findD20Minimum(sheet, 'skill.arcana')]).toEqual([
      10,
      undefined,
    ]);
  });
});
