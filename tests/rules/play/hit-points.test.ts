import { describe, expect, it } from 'vitest';

import { getConcentrationDc, getDamageTaken, type PlayCommand } from '@/rules';
import { startConcentratingCleric, startPlay, type PlayFixture } from '@/tests/rules/play/support';
import type { Sheet, SheetDefense } from '@/types/sheet';

const damage = (amount: number): PlayCommand => ({ type: 'damage', amount });
const FAILURE: PlayCommand = { type: 'deathSave', outcome: 'failure' };
const SUCCESS: PlayCommand = { type: 'deathSave', outcome: 'success' };

/** 12 HP. */
function startFighter(): PlayFixture {
  return startPlay({ classLevels: { fighter: 1 }, abilities: { con: 14 } });
}

function startDyingFighter(): PlayFixture {
  return startFighter().run(damage(12));
}

function createSheetWith(...defenses: Omit<SheetDefense, 'sourceLabel'>[]): Sheet {
  return { ...startFighter().sheet, defenses: defenses.map((defense) => ({ ...defense, sourceLabel: 'Test' })) };
}

describe('damage', () => {
  it('comes off Temporary HP first', () => {
    const { playState } = startFighter().run({ type: 'setTemporaryHp', amount: 5 }, damage(8));
    expect(playState).toMatchObject({ tempHp: 0, hp: 9 });
  });

  it('leaves a character at 0 HP dying and Unconscious', () => {
    const { playState, sheet } = startFighter().run(damage(23));
    expect(playState).toMatchObject({ hp: 0, lifeStatus: 'dying', deathSaves: { success: 0, fail: 0 } });
    expect(sheet.conditions).toContain('unconscious');
  });

  it('kills when the leftover equals maximum HP', () => {
    expect(startFighter().run(damage(6), damage(18)).playState.lifeStatus).toBe('dead');
  });

  it.each([0, -4, NaN])('ignores an amount of %d', (amount) => {
    const play = startFighter();
    expect(play.run(damage(amount)).playState).toBe(play.playState);
  });

  it('costs one death save at 0 HP', () => {
    expect(startDyingFighter().run(damage(1)).playState.deathSaves.fail).toBe(1);
  });

  it('costs two death saves on a Critical Hit at 0 HP', () => {
    expect(startDyingFighter().run({ type: 'damage', amount: 1, isCritical: true }).playState.deathSaves.fail).toBe(2);
  });

  it('kills at 0 HP when it equals maximum HP', () => {
    expect(startDyingFighter().run(damage(12)).playState.lifeStatus).toBe('dead');
  });

  it('ends Stable', () => {
    const { playState } = startDyingFighter().run({ type: 'stabilize' }, damage(1));
    expect(playState).toMatchObject({ lifeStatus: 'dying', deathSaves: { success: 0, fail: 1 } });
  });
});

describe('defenses', () => {
  it('halves resisted damage, rounding down', () => {
    expect(getDamageTaken(createSheetWith({ kind: 'resistance', target: 'fire' }), 9, 'fire')).toBe(4);
  });

  it('leaves other damage types alone', () => {
    expect(getDamageTaken(createSheetWith({ kind: 'resistance', target: 'fire' }), 9, 'cold')).toBe(9);
  });

  it('applies Resistance once, then Vulnerability', () => {
    const sheet = createSheetWith(
      { kind: 'resistance', target: 'all' },
      { kind: 'resistance', target: 'fire' },
      { kind: 'vulnerability', target: 'fire' },
    );
    expect(getDamageTaken(sheet, 23, 'fire')).toBe(22);
  });

  it('takes nothing with Immunity', () => {
    expect(getDamageTaken(createSheetWith({ kind: 'immunity', target: 'poison' }), 9, 'poison')).toBe(0);
  });

  it('never applies a defense that needs a circumstance', () => {
    const sheet = createSheetWith({ kind: 'resistance', target: 'all', circumstance: 'from spells' });
    expect(getDamageTaken(sheet, 9, 'fire')).toBe(9);
  });
});

describe('healing', () => {
  it('stops at maximum HP', () => {
    expect(startFighter().run(damage(3), { type: 'heal', amount: 8 }).playState.hp).toBe(12);
  });

  it('clears death saves', () => {
    const { playState } = startDyingFighter().run(FAILURE, SUCCESS, { type: 'heal', amount: 4 });
    expect(playState).toMatchObject({ hp: 4, lifeStatus: 'alive', deathSaves: { success: 0, fail: 0 } });
  });

  it('does nothing for the dead', () => {
    const { playState } = startFighter().run(damage(24), { type: 'heal', amount: 4 });
    expect(playState).toMatchObject({ hp: 0, lifeStatus: 'dead' });
  });
});

describe('Temporary HP', () => {
  const GAIN_TEN: PlayCommand = { type: 'setTemporaryHp', amount: 10 };

  it('keeps the higher amount', () => {
    expect(startFighter().run(GAIN_TEN, { type: 'setTemporaryHp', amount: 4 }).playState.tempHp).toBe(10);
  });

  it('takes the lower amount when the player picks it', () => {
    const { playState } = startFighter().run(GAIN_TEN, { type: 'setTemporaryHp', amount: 4, replacesHigher: true });
    expect(playState.tempHp).toBe(4);
  });

  it('does not wake a dying character', () => {
    expect(startDyingFighter().run(GAIN_TEN).playState.lifeStatus).toBe('dying');
  });
});

describe('death saves', () => {
  it('become Stable on the third success, and reset both counters', () => {
    const { playState } = startDyingFighter().run(FAILURE, SUCCESS, SUCCESS, SUCCESS);
    expect(playState).toMatchObject({ hp: 0, lifeStatus: 'stable', deathSaves: { success: 0, fail: 0 } });
  });

  it('stop at three failures after two failures and a natural 1', () => {
    const { playState } = startDyingFighter().run(FAILURE, FAILURE, { type: 'deathSave', outcome: 'natural1' });
    expect(playState).toMatchObject({ lifeStatus: 'dead', deathSaves: { fail: 3 } });
  });

  it('restore 1 HP on a natural 20', () => {
    const { playState } = startDyingFighter().run(FAILURE, { type: 'deathSave', outcome: 'natural20' });
    expect(playState).toMatchObject({ hp: 1, lifeStatus: 'alive', deathSaves: { fail: 0 } });
  });

  it('are refused above 0 HP', () => {
    expect(startFighter().run(FAILURE).playState.deathSaves.fail).toBe(0);
  });
});

describe('concentration', () => {
  it.each([
    [4, 10],
    [21, 10],
    [23, 11],
    [100, 30],
  ])('sets the DC for %d damage to %d', (damageTaken, expectedDc) => {
    expect(getConcentrationDc(damageTaken)).toBe(expectedDc);
  });

  it('ends with its effect at 0 HP', () => {
    const { playState } = startConcentratingCleric().run(damage(18));
    expect(playState.concentratingOn).toBeUndefined();
    expect(playState.activeEffects).toEqual([]);
  });
});
