import { describe, expect, it } from 'vitest';

import { officialContent } from '@/data/content';
import {
  findAction,
  getActionBlockReason,
  getResourceCount,
  getSlotPool,
  type ActionInput,
  type PlayCommand,
} from '@/rules';
import { startPlay, startPlayWith, type PlayFixture } from '@/tests/rules/play/support';
import { buildCharacter } from '@/tests/support/build-character';
import type { Subclass } from '@/types/character-option';

function perform(actionId: string, input: Omit<ActionInput, 'actionId'> = {}): PlayCommand {
  return { type: 'performAction', actionId, ...input };
}

function spendSlots(level: number, count: number): PlayCommand {
  return { type: 'adjustSlots', slot: { kind: 'slot', level }, delta: -count };
}

function spendResource(resourceId: string, count: number): PlayCommand {
  return { type: 'adjustResource', resourceId, delta: -count };
}

function getRemaining({ playState, sheet }: PlayFixture, resourceId: string): number {
  return getResourceCount(playState, sheet, resourceId).remaining;
}

function getBlockReason({ playState, sheet }: PlayFixture, actionId: string): string | undefined {
  return getActionBlockReason(playState, sheet, findAction(sheet, actionId)!);
}

function startClass(classId: string, level: number): PlayFixture {
  return startPlay({ classLevels: { [classId]: level }, abilities: { cha: 16 } });
}

describe('a pool', () => {
  const POOL_ID = 'paladin/lay-on-hands';

  it('is spent by the chosen amount', () => {
    expect(getRemaining(startClass('paladin', 5).run(perform('lay-on-hands', { chosenAmount: 7 })), POOL_ID)).toBe(18);
  });

  it.each([0, -1, 26, 1.5])('refuses an amount of %d', (chosenAmount) => {
    expect(getRemaining(startClass('paladin', 5).run(perform('lay-on-hands', { chosenAmount })), POOL_ID)).toBe(25);
  });

  it('heals its owner when they are the target', () => {
    const play = startClass('paladin', 5).run({ type: 'damage', amount: 10 });
    const healedPlay = play.run(perform('lay-on-hands', { chosenAmount: 7, targetsSelf: true }));
    expect(healedPlay.playState.hp).toBe(play.playState.hp + 7);
  });
});

describe('Font of Magic', () => {
  const POINTS_ID = 'sorcerer/sorcery-points';

  it("turns a slot into points equal to the slot's level", () => {
    const play = startClass('sorcerer', 5).run(
      spendResource(POINTS_ID, 5),
      perform('convert-spell-slot', { slot: { kind: 'slot', level: 3 } }),
    );
    expect([getRemaining(play, POINTS_ID), play.playState.slotsUsed[3]]).toEqual([3, 1]);
  });

  it('keeps the slot while the points are full', () => {
    expect(getBlockReason(startClass('sorcerer', 5), 'convert-spell-slot')).toBe('No Sorcery Points to regain');
  });

  it("creates a slot beyond the table's", () => {
    const { playState, sheet } = startClass('sorcerer', 5).run(perform('create-spell-slot-2'));
    expect(getSlotPool(playState, sheet, { kind: 'slot', level: 2 })).toMatchObject({ remaining: 4, max: 4 });
  });

  it('loses a created slot on a Long Rest', () => {
    const { playState, sheet } = startClass('sorcerer', 5).run(perform('create-spell-slot-2'), { type: 'longRest' });
    expect(getSlotPool(playState, sheet, { kind: 'slot', level: 2 }).max).toBe(3);
  });
});

describe('Arcane Recovery', () => {
  const startSpentWizard = (level: number): PlayFixture =>
    startClass('wizard', level).run(spendSlots(1, 2), spendSlots(2, 2), spendSlots(6, 1));

  it('returns slots that total half the class level, rounded up', () => {
    const play = startSpentWizard(5).run(perform('arcane-recovery', { recoveredSlotLevels: [1, 2] }));
    expect(play.playState.slotsUsed.slice(1, 3)).toEqual([1, 1]);
    expect(getRemaining(play, 'wizard/arcane-recovery')).toBe(0);
  });

  it.each([
    ['over the budget', 5, [2, 2]],
    ['that was never spent', 5, [3]],
    ['above level 5', 17, [6]],
    ['that is empty', 5, []],
  ])('spends nothing on a selection %s', (_name, level, recoveredSlotLevels) => {
    const play = startSpentWizard(level);
    expect(play.run(perform('arcane-recovery', { recoveredSlotLevels })).playState).toBe(play.playState);
  });
});

describe('other restoring features', () => {
  it.each([
    [5, 1],
    [11, 1],
    [17, 2],
    [20, 0],
  ])('Magical Cunning leaves a level %d Warlock %d pact slots spent', (level, expectedUsedCount) => {
    const play = startClass('warlock', level).run(
      { type: 'adjustSlots', slot: { kind: 'pact' }, delta: -4 },
      perform('magical-cunning'),
    );
    expect(play.playState.pactUsed).toBe(expectedUsedCount);
  });

  it('Sorcerous Restoration returns half the class level in points', () => {
    const play = startClass('sorcerer', 7).run(
      spendResource('sorcerer/sorcery-points', 7),
      perform('sorcerous-restoration'),
    );
    expect(getRemaining(play, 'sorcerer/sorcery-points')).toBe(3);
  });

  it('Font of Inspiration trades a slot for one die', () => {
    const play = startClass('bard', 5).run(
      spendResource('bard/bardic-inspiration', 3),
      perform('font-of-inspiration', { slot: { kind: 'slot', level: 2 } }),
    );
    expect(getRemaining(play, 'bard/bardic-inspiration')).toBe(1);
  });

  it('Perfect Focus refills to 4 points and no further', () => {
    const play = startClass('monk', 15).run(spendResource('monk/focus-points', 14), perform('perfect-focus'));
    expect(getRemaining(play, 'monk/focus-points')).toBe(4);
  });

  it('Wild Resurgence needs every Wild Shape use to be spent', () => {
    expect(getBlockReason(startClass('druid', 5), 'wild-resurgence-use')).toBe('Only with no Wild Shape left');
  });

  it('Relentless Endurance works at 0 HP', () => {
    const play = startPlay({ classLevels: { fighter: 1 }, speciesId: 'orc' }).run(
      { type: 'damage', amount: 10 },
      perform('orc/relentless-endurance'),
    );
    expect(play.playState).toMatchObject({ hp: 1, lifeStatus: 'alive' });
  });

  it('Adrenaline Rush grants the Proficiency Bonus as Temporary HP', () => {
    expect(
      startPlay({ classLevels: { fighter: 5 }, speciesId: 'orc' }).run(perform('orc/adrenaline-rush')).playState.tempHp,
    ).toBe(3);
  });
});

describe('Relentless Endurance chosen with the damage', () => {
  const startRagingOrc = (): PlayFixture =>
    startPlay({ classLevels: { barbarian: 1 }, speciesId: 'orc' }).run(perform('rage'));
  const rescueActionId = 'orc/relentless-endurance';

  it('leaves 1 HP and keeps the Rage', () => {
    const { playState } = startRagingOrc().run({ type: 'damage', amount: 15, rescueActionId });
    expect(playState).toMatchObject({ hp: 1, lifeStatus: 'alive', activeEffects: [{ id: 'rage' }] });
  });

  it('cannot prevent an outright death', () => {
    expect(startRagingOrc().run({ type: 'damage', amount: 24, rescueActionId }).playState.lifeStatus).toBe('dead');
  });

  it('is not spent on damage that leaves Hit Points', () => {
    expect(getRemaining(startRagingOrc().run({ type: 'damage', amount: 3, rescueActionId }), rescueActionId)).toBe(1);
  });
});

describe('Rage', () => {
  const STUN: PlayCommand = { type: 'addCondition', conditionId: 'stunned' };

  it('halves Slashing damage', () => {
    const play = startClass('barbarian', 1).run(perform('rage'), { type: 'damage', amount: 9, damageType: 'slashing' });
    expect(play.playState.hp).toBe(8);
  });

  it('ends concentration', () => {
    const play = startPlay({ classLevels: { barbarian: 1, cleric: 1 }, preparedSpellIds: { cleric: ['bless'] } });
    const castBless: PlayCommand = {
      type: 'cast',
      castableId: play.sheet.spells[0].id,
      payment: { kind: 'slot', level: 1 },
    };
    expect(play.run(castBless).playState.concentratingOn).toBe('bless');
    expect(play.run(castBless, perform('rage')).playState.concentratingOn).toBeUndefined();
  });

  it('ends on becoming Incapacitated', () => {
    expect(startClass('barbarian', 5).run(perform('rage'), STUN).playState.activeEffects).toEqual([]);
  });

  it('outlasts being Stunned from level 15', () => {
    expect(startClass('barbarian', 15).run(perform('rage'), STUN).playState.activeEffects).toHaveLength(1);
  });

  it('is refused in Heavy armor', () => {
    const play = startPlay({ classLevels: { barbarian: 1 }, equippedItemIds: ['chain-mail'] });
    expect(getBlockReason(play, 'rage')).toBe('Not while wearing Heavy armor');
  });
});

describe('a homebrew subclass', () => {
  const duelist: Subclass = {
    id: 'duelist',
    name: 'Duelist',
    summary: 'Fights with tricks.',
    source: 'homebrew',
    classId: 'fighter',
    alwaysPrepared: [],
    features: [
      {
        id: 'tricks',
        level: 3,
        name: 'Tricks',
        text: 'You have four Trick Dice.',
        resources: [
          { id: 'duelist/trick-dice', name: 'Trick Dice', kind: 'dice', max: 4, refresh: 'short', dieSize: 8 },
        ],
        actions: [
          {
            id: 'feint',
            name: 'Feint',
            actionType: 'bonus',
            summary: 'Feint.',
            costs: [{ kind: 'resource', resourceId: 'duelist/trick-dice', amount: 1 }],
          },
          {
            id: 'grit',
            name: 'Grit',
            actionType: 'bonus',
            summary: 'Recover.',
            costs: [{ kind: 'hitDie' }],
            gains: [{ kind: 'heroicInspiration' }],
          },
        ],
      },
    ],
  };
  const startDuelist = (): PlayFixture =>
    startPlayWith(buildCharacter({ classLevels: { fighter: 3 }, subclassIds: { fighter: 'duelist' } }), {
      ...officialContent,
      subclasses: [duelist],
    });

  it('counts its dice', () => {
    expect(getRemaining(startDuelist().run(perform('feint')), 'duelist/trick-dice')).toBe(3);
  });

  it('can trade a Hit Die for healing and Heroic Inspiration', () => {
    const { playState } = startDuelist().run(
      { type: 'damage', amount: 10 },
      perform('grit', { hitDie: { size: 10, roll: 6 } }),
    );
    expect(playState).toMatchObject({ hp: 18, hitDiceUsed: { 10: 1 }, hasHeroicInspiration: true });
  });
});
