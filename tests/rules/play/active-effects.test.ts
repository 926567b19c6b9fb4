import { describe, expect, it } from 'vitest';

import { officialContent } from '@/data/content';
import { getContentIndex, isCastOnSelfByDefault, isHelpfulEffect, type PlayCommand } from '@/rules';
import { castWithSlot, startPlay, type PlayFixture } from '@/tests/rules/play/support';

function getSpell(spellId: string) {
  return getContentIndex(officialContent).spells.get(spellId)!;
}

function createStartCommand(spellId: string): PlayCommand {
  return { type: 'startEffect', effect: { id: spellId, sourceKind: 'spell' } };
}

function listEffectIds({ playState }: PlayFixture): string[] {
  return playState.activeEffects.map(({ id }) => id);
}

describe('a spell', () => {
  it.each(['shield', 'bless', 'invisibility', 'hex', 'conjure-animals', 'meld-into-stone', 'mind-blank'])(
    'applies to its caster by default: %s',
    (spellId) => {
      expect(isCastOnSelfByDefault(getSpell(spellId))).toBe(true);
    },
  );

  it.each(['hold-person', 'enlarge-reduce', 'raise-dead', 'resurrection', 'sequester', 'silence', 'warding-bond'])(
    'does not apply to its caster by default: %s',
    (spellId) => {
      expect(isCastOnSelfByDefault(getSpell(spellId))).toBe(false);
    },
  );

  it.each([
    ['warding-bond', true],
    ['enlarge-reduce', true],
    ['bane', false],
    ['slow', false],
  ])('%s is helpful: %s', (spellId, expected) => {
    expect(isHelpfulEffect(getSpell(spellId).activeEffect!)).toBe(expected);
  });

  it('starts no effect for a Wish without stress', () => {
    const wizard = startPlay(
      { classLevels: { wizard: 17 }, preparedSpellIds: { wizard: ['wish'] } },
      { copiedSpellIds: { wizard: ['wish'] } },
    );
    const play = castWithSlot(wizard, 'wish', 9);
    expect([play.playState.slotsUsed[9], listEffectIds(play)]).toEqual([1, []]);
  });
});

describe('starting a turn', () => {
  it('ends Shield and keeps Bless', () => {
    const play = startPlay({ classLevels: { wizard: 1 } }).run(
      createStartCommand('shield'),
      createStartCommand('bless'),
    );
    expect(listEffectIds(play.run({ type: 'startTurn' }))).toEqual(['bless']);
  });

  it('ends Reckless Attack and keeps Rage', () => {
    const play = startPlay({ classLevels: { barbarian: 2 } }).run(
      { type: 'performAction', actionId: 'rage' },
      { type: 'performAction', actionId: 'reckless-attack' },
    );
    expect(listEffectIds(play.run({ type: 'startTurn' }))).toEqual(['rage']);
  });

  it('is implied by a death save', () => {
    const play = startPlay({ classLevels: { barbarian: 2 } }).run({
      type: 'performAction',
      actionId: 'reckless-attack',
    });
    const dying = play.run({ type: 'damage', amount: play.playState.hp });
    expect(listEffectIds(dying.run({ type: 'deathSave', outcome: 'natural20' }))).toEqual([]);
  });
});

it('death ends an effect that would last until the next turn', () => {
  const play = startPlay({ classLevels: { barbarian: 2 } }).run({ type: 'performAction', actionId: 'reckless-attack' });
  expect(listEffectIds(play.run({ type: 'damage', amount: 999 }))).toEqual([]);
});

it('a Long Rest removes the effect of a deleted spell', () => {
  const play = startPlay({ classLevels: { wizard: 1 } }).run(createStartCommand('deleted-spell'));
  expect(listEffectIds(play.run({ type: 'longRest' }))).toEqual([]);
});
