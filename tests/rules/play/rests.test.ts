import { describe, expect, it } from 'vitest';

import { formatStateChange, getResourceCount, listStateChanges, type PlayCommand, type UseCount } from '@/rules';
import { castWithSlot, startConcentratingCleric, startPlay, type PlayFixture } from '@/tests/rules/play/support';

const SHORT_REST: PlayCommand = { type: 'shortRest' };
const LONG_REST: PlayCommand = { type: 'longRest' };

function getCountAfterShortRest(play: PlayFixture, resourceId: string): UseCount {
  const { playState, sheet } = play.run({ type: 'adjustResource', resourceId, delta: -99 }, SHORT_REST);
  return getResourceCount(playState, sheet, resourceId);
}

/** 28 HP. */
function startFighter(): PlayFixture {
  return startPlay({ classLevels: { fighter: 3 }, abilities: { con: 15 }, speciesId: 'halfling' });
}

describe('Short Rest', () => {
  it('restores pact slots and no spell slots', () => {
    const { playState } = startPlay({ classLevels: { warlock: 2, sorcerer: 1 } }).run(
      { type: 'adjustSlots', slot: { kind: 'pact' }, delta: -2 },
      { type: 'adjustSlots', slot: { kind: 'slot', level: 1 }, delta: -2 },
      SHORT_REST,
    );
    expect([playState.pactUsed, playState.slotsUsed[1]]).toEqual([0, 2]);
  });

  it.each([
    [4, 0],
    [5, 3],
  ])('leaves a level %d Bard %d of 3 Bardic Inspiration dice', (bard, remaining) => {
    const play = startPlay({ classLevels: { bard }, abilities: { cha: 16 } });
    expect(getCountAfterShortRest(play, 'bard/bardic-inspiration')).toEqual({ remaining, max: 3 });
  });

  it.each([
    ['fighter', 'fighter/second-wind'],
    ['barbarian', 'barbarian/rage'],
    ['druid', 'druid/wild-shape'],
    ['cleric', 'cleric/channel-divinity'],
    ['paladin', 'paladin/channel-divinity'],
  ])('returns one use to a %s of %s', (classId, resourceId) => {
    expect(getCountAfterShortRest(startPlay({ classLevels: { [classId]: 3 } }), resourceId).remaining).toBe(1);
  });

  it('heals the roll plus the Constitution modifier for each Hit Die', () => {
    const hitDice = [4, 7].map((roll) => ({ size: 10, roll }));
    const { playState } = startFighter().run({ type: 'damage', amount: 20 }, { type: 'shortRest', hitDice });
    expect(playState).toMatchObject({ hp: 23, hitDiceUsed: { 10: 2 } });
  });

  it('heals at least 1 for a Hit Die', () => {
    const { playState } = startPlay({ classLevels: { fighter: 1 }, abilities: { con: 6 } }).run(
      { type: 'damage', amount: 5 },
      { type: 'shortRest', hitDice: [{ size: 10, roll: 1 }] },
    );
    expect(playState.hp).toBe(4);
  });

  it('spends no more Hit Dice than remain', () => {
    const hitDice = Array(5).fill({ size: 10, roll: 1 });
    const { playState } = startFighter().run({ type: 'damage', amount: 20 }, { type: 'shortRest', hitDice });
    expect(playState).toMatchObject({ hp: 17, hitDiceUsed: { 10: 3 } });
  });

  it('ends concentration on a 1-minute spell', () => {
    expect(startConcentratingCleric().run(SHORT_REST).playState.concentratingOn).toBeUndefined();
  });

  it('keeps an 8-hour effect', () => {
    const { playState } = castWithSlot(startConcentratingCleric(), 'aid', 2).run(SHORT_REST);
    expect(playState.activeEffects.map(({ id }) => id)).toEqual(['aid']);
  });
});

describe('Long Rest', () => {
  it('restores HP, Hit Dice and resources, and clears Temporary HP', () => {
    const play = startFighter();
    const restedPlay = play.run(
      { type: 'damage', amount: 20 },
      { type: 'shortRest', hitDice: [{ size: 10, roll: 1 }] },
      { type: 'adjustResource', resourceId: 'fighter/second-wind', delta: -2 },
      { type: 'setTemporaryHp', amount: 5 },
      LONG_REST,
    );
    expect(restedPlay.playState).toEqual(play.playState);
  });

  it('keeps conditions and lowers Exhaustion by 1', () => {
    const { playState } = startFighter().run(
      { type: 'addCondition', conditionId: 'poisoned' },
      { type: 'setExhaustion', level: 2 },
      LONG_REST,
    );
    expect(playState).toMatchObject({ conditions: ['poisoned'], exhaustionLevel: 1 });
  });

  it('leaves HP at the maximum that remains once Aid ends', () => {
    expect(castWithSlot(startConcentratingCleric(), 'aid', 2).run(LONG_REST).playState.hp).toBe(18);
  });

  it('gives a Human Heroic Inspiration', () => {
    const play = startPlay({ classLevels: { fighter: 1 }, speciesId: 'human' });
    expect(play.run(LONG_REST).playState.hasHeroicInspiration).toBe(true);
  });

  it('previews exactly what changes', () => {
    const play = startConcentratingCleric().run({ type: 'damage', amount: 5 });
    expect(listStateChanges(play, play.run(LONG_REST)).map(formatStateChange)).toEqual([
      'Hit Points 13 → 18',
      'Level 1 slots 3 → 4',
      'Concentration on Bless ends',
      'Heroic Inspiration starts',
    ]);
  });
});

describe.each([SHORT_REST, LONG_REST])('$type', (restCommand) => {
  it.each([28, 56])('cannot start after %d damage', (amount) => {
    const play = startFighter().run({ type: 'damage', amount });
    expect(play.run(restCommand).playState).toBe(play.playState);
  });
});
