import { describe, expect, it } from 'vitest';

import { getD20Mode, getDeathSaveOutcome, parseDiceExpression, rollAmount, rollD20Test, rollDie } from '@/rules';
import type { RandomSource } from '@/rules';

/** Yields the given `[face, size]` rolls in order. */
function createRandomSource(...rolls: [face: number, size: number][]): RandomSource {
  const values = rolls.map(([face, size]) => (face - 0.5) / size);
  return () => values.shift() ?? NaN;
}

const PLUS_FIVE = { total: 5, bonusDice: [] };
const GREATSWORD = { dice: { count: 2, size: 6 }, bonus: 3, bonusDice: [] };

describe('rollDie', () => {
  it('covers 1 to the die size', () => {
    expect([rollDie(20, () => 0), rollDie(20, () => 0.999999)]).toEqual([1, 20]);
  });
});

describe('rollD20Test', () => {
  it('keeps the higher die with Advantage', () => {
    const result = rollD20Test(PLUS_FIVE, { mode: 'advantage' }, createRandomSource([4, 20], [17, 20]));
    expect(result).toMatchObject({ naturalRoll: 17, total: 22, dice: [{ face: 4, value: 0 }, { face: 17 }] });
  });

  it('keeps the lower die with Disadvantage', () => {
    expect(rollD20Test(PLUS_FIVE, { mode: 'disadvantage' }, createRandomSource([4, 20], [17, 20])).total).toBe(9);
  });

  it('counts one of two equal dice', () => {
    expect(rollD20Test(PLUS_FIVE, { mode: 'advantage' }, createRandomSource([8, 20], [8, 20])).total).toBe(13);
  });

  it('adds bonus dice and subtracts penalty dice', () => {
    const dice = { count: 1, size: 4 };
    const bonusDice = [
      { sourceLabel: 'Bless', dice },
      { sourceLabel: 'Bane', dice, isPenalty: true },
    ];
    const random = createRandomSource([10, 20], [3, 4], [1, 4]);
    expect(rollD20Test({ total: 5, bonusDice }, { mode: 'normal' }, random).total).toBe(17);
  });

  it('raises a low face to minimumFace', () => {
    expect(rollD20Test(PLUS_FIVE, { mode: 'normal', minimumFace: 10 }, createRandomSource([2, 20])).total).toBe(15);
  });
});

describe('getD20Mode', () => {
  it('cancels two sources of Advantage with one of Disadvantage', () => {
    const modes = (['advantage', 'advantage', 'disadvantage'] as const).map((mode) => ({ mode, sourceLabel: 'Test' }));
    expect(getD20Mode(modes)).toBe('normal');
  });

  it('ignores a mode that needs a circumstance', () => {
    expect(getD20Mode([{ mode: 'advantage', sourceLabel: 'Brave', circumstance: 'against fear' }])).toBe('normal');
  });
});

describe('rollAmount', () => {
  it('doubles the dice of a Critical Hit, and not the bonus', () => {
    const random = createRandomSource([1, 6], [2, 6], [3, 6], [4, 6]);
    expect(rollAmount(GREATSWORD, { isCritical: true }, random).total).toBe(13);
  });

  it('takes the highest faces when maximized', () => {
    expect(rollAmount(GREATSWORD, { isMaximized: true }, createRandomSource()).total).toBe(15);
  });

  it('never totals less than 0', () => {
    expect(rollAmount({ ...GREATSWORD, bonus: -5 }, {}, createRandomSource([1, 6], [1, 6])).total).toBe(0);
  });
});

describe('parseDiceExpression', () => {
  it.each([
    ['8d6', { dice: { count: 8, size: 6 }, bonus: 0 }],
    ['d20', { dice: { count: 1, size: 20 }, bonus: 0 }],
    ['1d4 + 1', { dice: { count: 1, size: 4 }, bonus: 1 }],
    ['2d8 − 2', { dice: { count: 2, size: 8 }, bonus: -2 }],
  ])('parses %s', (expression, expected) => {
    expect(parseDiceExpression(expression)).toEqual(expected);
  });

  it.each(['', 'fire', '0d6', '1d0', '101d6'])('rejects "%s"', (expression) => {
    expect(parseDiceExpression(expression)).toBeUndefined();
  });
});

describe('getDeathSaveOutcome', () => {
  it.each([
    [9, 9, 'failure'],
    [8, 10, 'success'],
    [1, 12, 'natural1'],
    [20, 8, 'natural20'],
  ])('reads a natural %d that totals %d as %s', (naturalRoll, total, expected) => {
    expect(getDeathSaveOutcome(naturalRoll, total)).toBe(expected);
  });
});
