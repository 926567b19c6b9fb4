import set from 'lodash/set';
import { describe, expect, test } from 'vitest';

import { createSampleHomebrew } from '@/dev/sample-homebrew';
import { characterSchema } from '@/store/schemas/character';
import { homebrewRecordSchema } from '@/store/schemas/homebrew';
import { buildCharacter } from '@/tests/support/build-character';

/** Whether the sample record `id` is still valid once its entry has each value of `changes` at that value's path. */
function isValidWith(id: string, changes: Record<string, unknown>): boolean {
  const [record] = structuredClone(createSampleHomebrew().filter((sample) => sample.id === id));
  for (const [path, value] of Object.entries(changes)) set(record.entry, path, value);
  return homebrewRecordSchema.safeParse(record).success;
}

test('the sample records are valid', () => {
  expect(createSampleHomebrew().filter((record) => !homebrewRecordSchema.safeParse(record).success)).toEqual([]);
});

test('a record whose entry has another id is rejected, so that it cannot shadow an official entry', () => {
  expect(isValidWith('ember-psalm', { id: 'fireball' })).toBe(false);
});

describe('the name of an Object.prototype property', () => {
  test.each([
    ['ember-psalm', 'imageKey'],
    ['ember-psalm', 'classes[0]'],
    ['banner-duelist', 'classId'],
    ['banner-duelist', 'features[0].choices[0].id'],
    ['banner-duelist', 'features[0].resources[0].id'],
    ['ironroot-vigor', 'effects[0].target'],
    ['lighthouse-keeper', 'startingEquipment[0].items[0].choiceId'],
  ])('is rejected in %s at %s', (id, path) => {
    expect(isValidWith(id, { [path]: 'constructor' })).toBe(false);
  });

  test("is rejected as a character's class", () => {
    expect(characterSchema.safeParse(buildCharacter({ classLevels: { constructor: 1 } })).success).toBe(false);
  });

  test('is accepted as a name', () => {
    expect(isValidWith('ember-psalm', { name: 'constructor' })).toBe(true);
  });
});

test.each([
  ['value', 0.5],
  ['value.offset', 0.5],
  ['value.minimum', 0.5],
  ['cap', 20.5],
])('a bonus with %s set to %s is rejected, because Hit Points are stored as integers', (path, value) => {
  expect(isValidWith('ironroot-vigor', { [`effects[0].${path}`]: value })).toBe(false);
});

test('a multiplication by a fraction is accepted', () => {
  expect(isValidWith('ironroot-vigor', { 'effects[0]': { op: 'multiply', target: 'speed', value: 0.5 } })).toBe(true);
});

test.each([
  ['ironroot-vigor', 'effects[0].value.multiplier', 101],
  ['ironroot-vigor', 'effects[0].value', 10_000],
  ['ember-psalm', 'rolls[0].bonus', 10_000],
  ['lighthouse-keeper', 'startingEquipment[0].gp', 1_000_000],
])('%s with %s set to %s is out of range', (id, path, value) => {
  expect(isValidWith(id, { [path]: value })).toBe(false);
});

test('an ability choice cannot allow more picks than the highest score', () => {
  const choice = { id: 'a', name: 'A', kind: 'abilityIncrease', count: 1, abilities: ['str'], cap: 20 };

  expect(isValidWith('ironroot-vigor', { choices: [{ ...choice, maxPerAbility: 1e15 }] })).toBe(false);
});

describe('a feat that offers a feat', () => {
  const choices = [{ id: 'feat', name: 'Feat', kind: 'feat', count: 1 }];

  test('is accepted', () => {
    expect(isValidWith('ironroot-vigor', { choices })).toBe(true);
  });

  test('is rejected when it is repeatable, because it could grant itself without end', () => {
    expect(isValidWith('ironroot-vigor', { choices, isRepeatable: true })).toBe(false);
  });
});
