import { expect, test } from 'vitest';

import { officialContent } from '@/data/content';
import { createSampleHomebrew } from '@/dev/sample-homebrew';
import { createPlayState, deriveSheet } from '@/rules';
import { selectSheet } from '@/store/characters';
import { selectIsFavorite, toggleFavorite } from '@/store/favorites';
import { selectUsingCharacterNames } from '@/store/homebrew/selectors';
import { deleteHomebrewEntry, saveHomebrewEntry } from '@/store/homebrew/thunks';
import { selectRecord } from '@/store/records/selectors';
import { buildCharacter } from '@/tests/support/build-character';
import { openTestStore } from '@/tests/support/test-services';

const homebrew = createSampleHomebrew();
const [{ entry: ironrootVigor }] = homebrew.filter((record) => record.kind === 'feat');

/** 22 Hit Points, and 6 more from the background's feat, Ironroot Vigor. */
const character = buildCharacter({ classLevels: { fighter: 3 }, backgroundId: 'lighthouse-keeper' });

async function openLibrary() {
  const playState = { ...createPlayState(deriveSheet(character, officialContent)), hp: 28 };
  return (await openTestStore({ homebrew, characters: [character], playStates: [playState] })).store;
}

test("a background's feat counts as used by the character", async () => {
  const store = await openLibrary();

  expect(selectUsingCharacterNames(store.getState(), 'ironroot-vigor')).toEqual(['Test Character']);
  expect(selectUsingCharacterNames(store.getState(), 'deepwell-eyes')).toEqual([]);
});

test('an edit reaches the sheet and the current Hit Points at once', async () => {
  const store = await openLibrary();
  const effects = [{ op: 'add', target: 'hp.max', value: 10 } as const];

  store.dispatch(saveHomebrewEntry({ kind: 'feat', entry: { ...ironrootVigor, effects } }));

  expect(selectSheet(store.getState(), character.id)?.computedValues['hp.max'].total).toBe(32);
  expect(selectRecord(store.getState(), 'playState', character.id)?.hp).toBe(32);
});

test('a deletion lowers current Hit Points to the new maximum', async () => {
  const store = await openLibrary();

  store.dispatch(deleteHomebrewEntry('ironroot-vigor'));

  expect(selectRecord(store.getState(), 'playState', character.id)?.hp).toBe(22);
});

test('a deleted spell leaves the favorites', async () => {
  const store = await openLibrary();
  store.dispatch(toggleFavorite('spell', 'ember-psalm'));

  store.dispatch(deleteHomebrewEntry('ember-psalm'));

  expect(selectIsFavorite(store.getState(), 'spell', 'ember-psalm')).toBe(false);
});
