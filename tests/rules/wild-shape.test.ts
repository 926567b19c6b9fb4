import { describe, expect, test } from 'vitest';

import { officialContent } from '@/data/content';
import { deriveSheet, findAction, getActionBlockReason, getCastBlockReason, listChoiceOptions } from '@/rules';
import { castWithSlot, startPlay, type CharacterOptions, type PlayFixture } from '@/tests/rules/play/support';
import { buildCharacter } from '@/tests/support/build-character';

const FORMS_CHOICE_ID = 'druid/known-forms';

/** 24 HP at level 3. */
function startDruid(level: number, options: Partial<CharacterOptions> = {}): PlayFixture {
  return startPlay({
    classLevels: { druid: level },
    abilities: { con: 14, wis: 16 },
    selections: { [FORMS_CHOICE_ID]: ['wolf', 'spider', 'badger', 'rat'] },
    preparedSpellIds: { druid: ['fog-cloud', 'cure-wounds', 'revivify'] },
    ...options,
  });
}

function takeForm(play: PlayFixture, variantId: string): PlayFixture {
  return play.run({ type: 'performAction', actionId: 'wild-shape', variantId });
}

function getTotal({ sheet }: PlayFixture, key: string): number {
  return sheet.computedValues[key].total;
}

function findCastProblem({ playState, sheet }: PlayFixture, spellId: string): string | undefined {
  const spell = officialContent.spells.find(({ id }) => id === spellId)!;
  return getCastBlockReason(playState, sheet, spell);
}

describe('known forms', () => {
  function listOptions(level: number) {
    const character = buildCharacter({ classLevels: { druid: level } });
    const sheet = deriveSheet(character, officialContent);
    const choice = sheet.choices.find(({ id }) => id === FORMS_CHOICE_ID)!;
    return { count: choice.count, options: listChoiceOptions(choice, character, sheet, officialContent) };
  }

  test.each([
    [2, 4],
    [4, 6],
    [8, 8],
  ])('a Druid %i knows %i', (level, expectedCount) => {
    expect(listOptions(level).count).toBe(expectedCount);
  });

  test.each([
    [2, 'wolf', undefined],
    [3, 'black-bear', 'Requires Druid level 4.'],
    [4, 'black-bear', undefined],
    [7, 'owl', 'Requires Druid level 8.'],
    [7, 'brown-bear', 'Requires Druid level 8.'],
    [8, 'brown-bear', undefined],
  ])('at level %i, %s has the problem %s', (level, formId, expectedReason) => {
    expect(listOptions(level).options.find(({ id }) => id === formId)).toMatchObject({
      unavailableReason: expectedReason,
    });
  });

  test('an unknown form is refused', () => {
    const druid = startDruid(3);
    expect(takeForm(druid, 'panther').playState).toBe(druid.playState);
  });
});

describe('a Druid 3 at 24/24 becomes a Wolf while concentrating', () => {
  const wolf = takeForm(
    castWithSlot(startDruid(3, { equippedItemIds: ['leather-armor', 'shield', 'sickle'] }), 'fog-cloud', 1),
    'wolf',
  );

  test('it spends one use and grants 3 Temporary HP', () => {
    expect(wolf.playState).toMatchObject({ hp: 24, tempHp: 3, resourceUsed: { 'druid/wild-shape': 1 } });
  });

  test("Armor Class, Speed and physical scores are the Wolf's", () => {
    const keys = ['ac', 'speed.walk', 'ability.str', 'ability.dex', 'ability.con'];
    expect(keys.map((key) => getTotal(wolf, key))).toEqual([12, 40, 14, 15, 12]);
  });

  test("the Hit Point maximum and Wisdom stay the Druid's", () => {
    expect([getTotal(wolf, 'hp.max'), getTotal(wolf, 'ability.wis')]).toEqual([24, 16]);
  });

  test('the breakdown names the form', () => {
    expect(wolf.sheet.computedValues.ac.terms).toEqual([
      { sourceLabel: 'Wolf', detail: 'Wild Shape', value: 12, isApplied: true },
    ]);
  });

  test('Bite replaces the weapons', () => {
    const [bite] = wolf.sheet.attacks;
    expect(wolf.sheet.attacks.map(({ name }) => name)).toEqual(['Bite', 'Unarmed Strike']);
    expect(getTotal(wolf, bite.attackKey)).toBe(4);
    expect(bite.damage).toMatchObject({ dice: { count: 1, size: 6 }, bonus: 2, damageTypes: ['piercing'] });
  });

  test('casting is locked, with the reason', () => {
    expect(findCastProblem(wolf, 'cure-wounds')).toBe('No spellcasting: Wild Shape');
  });

  test('Wild Companion is locked too', () => {
    const action = findAction(wolf.sheet, 'wild-companion')!;
    expect(getActionBlockReason(wolf.playState, wolf.sheet, action)).toBe('No spellcasting: Wild Shape');
  });

  test('concentration continues', () => {
    expect(wolf.playState.concentratingOn).toBe('fog-cloud');
  });

  test('after 8 damage and reverting, the Druid is at 19/24 in armor again', () => {
    const druid = wolf.run({ type: 'damage', amount: 8 }, { type: 'endEffect', effectId: 'wild-shape' });
    expect([druid.playState.hp, getTotal(druid, 'hp.max'), getTotal(druid, 'ac')]).toEqual([19, 24, 13]);
  });

  test('being Stunned ends the form', () => {
    expect(wolf.run({ type: 'addCondition', conditionId: 'stunned' }).sheet.form).toBeUndefined();
  });

  test("Exhaustion lowers the form's attack and Speed", () => {
    const exhausted = wolf.run({ type: 'setExhaustion', level: 1 });
    expect([getTotal(exhausted, 'attack.roll.form-bite'), getTotal(exhausted, 'speed.walk')]).toEqual([2, 35]);
  });
});

test("a skill uses the stat block's modifier when that is higher", () => {
  const wolf = takeForm(startDruid(3, { abilities: { wis: 10 } }), 'wolf');
  expect(getTotal(wolf, 'skill.perception')).toBe(5);
});

test("a skill of the form uses the Druid's Proficiency Bonus when that is higher", () => {
  expect(getTotal(takeForm(startDruid(9), 'wolf'), 'skill.stealth')).toBe(6);
});

test('a form brings its other speeds', () => {
  expect(getTotal(takeForm(startDruid(3), 'spider'), 'speed.climb')).toBe(20);
});

test('a form brings its Resistance', () => {
  const badger = takeForm(startDruid(3), 'badger').run({ type: 'damage', amount: 10, damageType: 'poison' });
  expect(badger.playState.hp).toBe(22);
});

test("a Dwarf's senses and Resistance stop in a form, and its Hit Points stay", () => {
  const wolf = takeForm(startDruid(3, { speciesId: 'dwarf' }), 'wolf');
  expect([getTotal(wolf, 'sense.darkvision'), wolf.sheet.defenses, getTotal(wolf, 'hp.max')]).toEqual([60, [], 27]);
});

test('Beast Spells allows every spell but one with a costly material', () => {
  const wolf = takeForm(startDruid(18), 'wolf');
  expect(findCastProblem(wolf, 'cure-wounds')).toBeUndefined();
  expect(findCastProblem(wolf, 'revivify')).toBe('No costly or consumed materials: Wild Shape');
});

test("a weak form's Unarmed Strike deals no less than 0", () => {
  expect(getTotal(takeForm(startDruid(3), 'spider'), 'damage.unarmed-strike')).toBe(0);
});
