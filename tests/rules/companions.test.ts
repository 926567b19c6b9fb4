import { describe, expect, test } from 'vitest';

import { listCompanions, type ResolvedCompanion } from '@/rules';
import { getCastableId, startPlay, type PlayFixture } from '@/tests/rules/play/support';

const WIZARD_SPELL_IDS = [
  'find-familiar',
  'unseen-servant',
  'animate-dead',
  'phantom-steed',
  'animate-objects',
  'arcane-hand',
  'summon-dragon',
  'create-undead',
];

/** Spell attack +9, save DC 17, 70 HP. */
const wizard = startPlay(
  { classLevels: { wizard: 17 }, abilities: { int: 16 }, preparedSpellIds: { wizard: WIZARD_SPELL_IDS } },
  { copiedSpellIds: { wizard: WIZARD_SPELL_IDS } },
);
const druid = startPlay({ classLevels: { druid: 11 }, preparedSpellIds: { druid: ['giant-insect'] } });
const paladin = startPlay({ classLevels: { paladin: 13 }, abilities: { cha: 16 } });

function summon(play: PlayFixture, spellId: string, level: number, creatureIds?: string[]): PlayFixture {
  const castableId = getCastableId(play, spellId);
  return play.run({ type: 'cast', castableId, payment: { kind: 'slot', level }, creatureIds });
}

function getCompanions({ sheet, playState }: PlayFixture): ResolvedCompanion[] {
  return listCompanions(sheet, playState.companions);
}

function listNames(play: PlayFixture): string[] {
  return getCompanions(play).map(({ name }) => name);
}

describe('numbers follow the slot', () => {
  test.each([
    [2, { ac: 12, hp: 25, speeds: { walk: 60 } }],
    [4, { ac: 14, hp: 45, speeds: { walk: 60, fly: 60 } }],
  ])('a steed at level %i', (level, expected) => {
    const [{ hp, statBlock }] = getCompanions(summon(paladin, 'find-steed', level, ['fey-steed']));
    expect({ ac: statBlock.ac, hp, speeds: statBlock.speeds }).toEqual(expected);
  });

  test("a Draconic Spirit at level 7, with the caster's attack bonus and DC", () => {
    expect(getCompanions(summon(wizard, 'summon-dragon', 7))[0].statBlock).toMatchObject({
      ac: 21,
      hp: 70,
      actions: [{ attackCount: 3 }, { attack: { bonus: 9 }, rolls: [{ bonus: 11 }] }, { save: { dc: 17 } }],
    });
  });

  test('a Giant Insect at level 6', () => {
    const [{ statBlock }] = getCompanions(summon(druid, 'giant-insect', 6, ['giant-insect-wasp']));
    expect(statBlock).toMatchObject({ ac: 17, hp: 50, speeds: { fly: 40 } });
  });

  test('a Huge object at level 6 slams for 3d12 + 6', () => {
    const [{ statBlock }] = getCompanions(summon(wizard, 'animate-objects', 6, ['huge-object']));
    expect(statBlock.actions[0].rolls[0]).toMatchObject({ dice: { count: 3, size: 12 }, bonus: 6 });
  });

  test("an Arcane Hand has the caster's Hit Point maximum", () => {
    expect(getCompanions(summon(wizard, 'arcane-hand', 5))[0].hp).toBe(70);
  });

  test("the caster's Exhaustion does not lower a companion's attack", () => {
    const play = summon(wizard, 'summon-dragon', 5).run({ type: 'setExhaustion', level: 2 });
    expect(getCompanions(play)[0].statBlock.actions[1].attack?.bonus).toBe(9);
  });
});

describe('what a casting allows', () => {
  test.each([
    ['animate-objects', 5, ['large-object', 'medium-object']],
    ['animate-dead', 4, ['skeleton', 'skeleton', 'zombie']],
    ['create-undead', 8, ['wight', 'wight']],
    ['create-undead', 9, ['mummy', 'mummy']],
  ])('%s at level %i summons %j', (spellId, level, creatureIds) => {
    expect(getCompanions(summon(wizard, spellId, level, creatureIds))).toHaveLength(creatureIds.length);
  });

  test.each([
    ['find-familiar', 1, ['wolf']],
    ['find-familiar', 1, ['imp']],
    ['animate-objects', 5, ['large-object', 'large-object']],
    ['animate-dead', 3, ['skeleton', 'zombie']],
    ['create-undead', 7, ['wight']],
    ['create-undead', 8, ['wight', 'ghoul']],
  ])('%s at level %i refuses %j and spends nothing', (spellId, level, creatureIds) => {
    expect(summon(wizard, spellId, level, creatureIds).playState).toBe(wizard.playState);
  });

  test('Pact of the Chain allows an Imp', () => {
    const warlock = startPlay({
      classLevels: { warlock: 1 },
      selections: { 'warlock/invocations': ['pact-of-the-chain'] },
    });
    const play = warlock.run({ type: 'performAction', actionId: 'pact-of-the-chain', creatureIds: ['imp'] });
    expect(getCompanions(play)).toMatchObject([{ name: 'Imp', hp: 21 }]);
  });

  test("Investment of the Chain Master gives the familiar the Warlock's save DC", () => {
    const selections = { 'warlock/invocations': ['pact-of-the-chain', 'investment-of-the-chain-master'] };
    const warlock = startPlay({ classLevels: { warlock: 5 }, abilities: { cha: 18 }, selections });
    const play = warlock.run({ type: 'performAction', actionId: 'pact-of-the-chain', creatureIds: ['quasit'] });
    expect(getCompanions(play)[0].statBlock.actions.find(({ name }) => name === 'Scare')?.save?.dc).toBe(15);
  });

  test('a second familiar replaces the first', () => {
    const play = summon(summon(wizard, 'find-familiar', 1, ['owl']), 'find-familiar', 1, ['cat']);
    expect(listNames(play)).toEqual(['Cat']);
  });

  test('Undead of several castings add up and are numbered', () => {
    const play = summon(summon(wizard, 'animate-dead', 3, ['zombie']), 'animate-dead', 3, ['zombie']);
    expect(listNames(play)).toEqual(['Zombie', 'Zombie 2']);
  });
});

describe('Hit Points', () => {
  const dragon = summon(wizard, 'summon-dragon', 5);
  const companionId = getCompanions(dragon)[0].id;
  const damagedDragon = dragon.run({ type: 'damageCompanion', companionId, amount: 21, damageType: 'fire' });

  test("damage respects the companion's Resistance and spares the caster", () => {
    expect([getCompanions(damagedDragon)[0].hp, damagedDragon.playState.hp]).toEqual([40, 70]);
  });

  test('healing stops at the maximum', () => {
    expect(getCompanions(damagedDragon.run({ type: 'healCompanion', companionId, amount: 99 }))[0].hp).toBe(50);
  });

  test('at 0 it leaves', () => {
    expect(listNames(dragon.run({ type: 'damageCompanion', companionId, amount: 50 }))).toEqual([]);
  });

  test('a Zombie stays at 0, for Undead Fortitude', () => {
    const play = summon(wizard, 'animate-dead', 3, ['zombie']);
    const damaged = play.run({ type: 'damageCompanion', companionId: getCompanions(play)[0].id, amount: 20 });
    expect(getCompanions(damaged)).toMatchObject([{ hp: 0 }]);
  });

  test('any damage ends a Phantom Steed', () => {
    const play = summon(wizard, 'phantom-steed', 3);
    expect(listNames(play.run({ type: 'damageCompanion', companionId: getCompanions(play)[0].id, amount: 1 }))).toEqual(
      [],
    );
  });
});

describe('leaving', () => {
  const owlAndDragon = summon(summon(wizard, 'find-familiar', 1, ['owl']), 'summon-dragon', 5);

  test('ending concentration removes only the creature that needs it', () => {
    expect(listNames(owlAndDragon.run({ type: 'endConcentration' }))).toEqual(['Owl']);
  });

  test('another concentration spell replaces the creature', () => {
    expect(listNames(summon(owlAndDragon, 'arcane-hand', 5))).toEqual(['Owl', 'Arcane Hand']);
  });

  test('dismissing the last creature of a spell ends concentration', () => {
    const play = summon(wizard, 'arcane-hand', 5);
    const dismissed = play.run({ type: 'dismissCompanion', companionId: getCompanions(play)[0].id });
    expect(dismissed.playState.concentratingOn).toBeUndefined();
  });

  test('a Short Rest ends an Unseen Servant', () => {
    const play = summon(wizard, 'unseen-servant', 1);
    expect([listNames(play), listNames(play.run({ type: 'shortRest' }))]).toEqual([['Unseen Servant'], []]);
  });

  test('a familiar outlasts a Long Rest', () => {
    expect(listNames(owlAndDragon.run({ type: 'longRest' }))).toEqual(['Owl']);
  });

  test('a Wild Companion is Fey and leaves with a Long Rest', () => {
    const play = druid.run({ type: 'performAction', actionId: 'wild-companion', creatureIds: ['cat'] });
    expect(getCompanions(play)[0].statBlock.creatureType).toBe('Fey');
    expect(listNames(play.run({ type: 'longRest' }))).toEqual([]);
  });

  test('a steed leaves when its Paladin dies', () => {
    const play = summon(paladin, 'find-steed', 2, ['fiend-steed']);
    expect([listNames(play), listNames(play.run({ type: 'damage', amount: 999 }))]).toEqual([['Fiend Steed'], []]);
  });
});
