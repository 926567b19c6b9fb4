import { describe, expect, it } from 'vitest';

import { officialContent } from '@/data/content';
import { createSampleCharacter } from '@/dev/sample-characters';
import { filterTurnOptions, getMaxHp, listCastOptions, listStateChanges, type PlayCommand } from '@/rules';
import { startPlayWith, type PlayFixture } from '@/tests/rules/play/support';

const CASES = officialContent.classes.flatMap(({ id }) => [5, 17].map((level) => ({ classId: id, level })));

function listLegalCasts({ playState, sheet }: PlayFixture): PlayCommand[] {
  return sheet.spells.flatMap((castable): PlayCommand[] => {
    const option = listCastOptions(playState, sheet, castable).find(({ disabledReason }) => !disabledReason);
    return option ? [{ type: 'cast', castableId: castable.id, payment: option.payment, targetsSelf: true }] : [];
  });
}

/** Takes a hit, then tries every spell and every feature once. */
function playRound(play: PlayFixture): PlayFixture {
  const actions = play.sheet.actions.map(({ definition }): PlayCommand => ({
    type: 'performAction',
    actionId: definition.id,
    chosenAmount: 1,
    slot: { kind: 'slot', level: 1 },
  }));
  return play.run({ type: 'damage', amount: 6 }, ...listLegalCasts(play), ...actions);
}

describe.each(CASES)('a level $level $classId', ({ classId, level }) => {
  const startFight = (): PlayFixture =>
    startPlayWith(
      createSampleCharacter({ id: 'hero', name: 'Hero', classLevels: { [classId]: level }, speciesId: 'halfling' }),
    );

  it('can pay for every listed spell while rested', () => {
    const play = startFight();
    expect(listLegalCasts(play)).toHaveLength(play.sheet.spells.length);
  });

  it('has a weapon for the Attack action', () => {
    expect(filterTurnOptions(startFight().sheet, 'action').attacks.filter(({ weapon }) => weapon)).not.toEqual([]);
  });

  it('has every count back after three rounds and both rests', () => {
    const play = startFight();
    const restedPlay = playRound(playRound(playRound(play))).run({ type: 'shortRest' }, { type: 'longRest' });
    const lostCounts = listStateChanges(play, restedPlay).filter(
      (change) => 'after' in change && change.after < change.before,
    );
    expect(lostCounts).toEqual([]);
    expect(restedPlay.playState.hp).toBe(getMaxHp(restedPlay.sheet));
  });
});
