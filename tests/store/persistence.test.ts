import { describe, expect, test } from 'vitest';

import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { type AppStore, openStore } from '@/store';
import { selectCharacter, selectCharacters, storeCharacter, updateCharacter } from '@/store/characters';
import { selectIsFavorite, toggleFavorite } from '@/store/favorites';
import { flushStorage } from '@/store/persistence/thunks';
import { updatePreferences } from '@/store/preferences';
import { eraseEntries } from '@/store/records/slice';
import { saveRecords } from '@/store/records/thunks';
import { buildCharacter } from '@/tests/support/build-character';
import { createTestServices, openTestStore } from '@/tests/support/test-services';

function buildNamedCharacter(id: string, name = id) {
  return { ...buildCharacter({ classLevels: { wizard: 1 } }), id, name };
}

function listNames(store: AppStore) {
  return selectCharacters(store.getState()).map((character) => character.name);
}

function renameCharacter(store: AppStore, id: string, name: string) {
  store.dispatch(updateCharacter(id, (character) => ({ ...character, name })));
  return store.dispatch(flushStorage());
}

async function openStoreWithValue(key: string, rawValue: string) {
  const services = createTestServices({ characters: [buildNamedCharacter('intact')] });
  services.storage.values.set(key, rawValue);
  return { store: await openStore(services), services };
}

describe('a restart', () => {
  test('keeps a change without being asked to write it', async () => {
    const { store, services } = await openTestStore();

    store.dispatch(toggleFavorite('spell', 'fireball'));
    await new Promise((resolve) => setImmediate(resolve));

    expect(selectIsFavorite((await openStore(services)).getState(), 'spell', 'fireball')).toBe(true);
  });

  test('keeps the preferences', async () => {
    const { store, services } = await openTestStore();

    store.dispatch(updatePreferences({ theme: 'light' }));
    await store.dispatch(flushStorage());

    expect((await openStore(services)).getState().preferences.theme).toBe('light');
  });

  test('keeps fields that this version does not know', async () => {
    const character = { ...buildNamedCharacter('a'), favoriteColor: 'teal' };
    const { store, services } = await openTestStore({ characters: [character] });

    await renameCharacter(store, 'a', 'renamed');

    expect(selectCharacter((await openStore(services)).getState(), 'a')).toMatchObject({
      name: 'renamed',
      favoriteColor: 'teal',
    });
  });

  test('does not bring back an erased record', async () => {
    const { store, services } = await openTestStore({
      characters: [buildNamedCharacter('a'), buildNamedCharacter('b')],
    });

    store.dispatch(
      eraseEntries([
        { kind: 'character', id: 'a' },
        { kind: 'character', id: 'b' },
      ]),
    );
    await store.dispatch(flushStorage());

    expect([...services.storage.values.keys()]).toEqual([]);
  });
});

describe('a stored value that cannot be read', () => {
  const KEY = 'record/character/broken';
  const TRUNCATED_VALUE = '{"schemaVersion":1,"data":{"id":"bro';

  test.each([
    ['truncated JSON', TRUNCATED_VALUE, 'damaged'],
    ['a record without its fields', '{"schemaVersion":1,"data":{"id":"broken"}}', 'damaged'],
    ['null', 'null', 'damaged'],
    ['a newer version', '{"schemaVersion":99,"data":{}}', 'newerVersion'],
  ])('is reported when it holds %s', async (_description, rawValue, reason) => {
    const { store } = await openStoreWithValue(KEY, rawValue);

    expect(store.getState().storageStatus.unreadableValues).toEqual([{ key: KEY, reason, rawValue }]);
  });

  test('does not block the other records', async () => {
    const { store } = await openStoreWithValue(KEY, TRUNCATED_VALUE);

    expect(listNames(store)).toEqual(['intact']);
  });

  test('is kept byte for byte when its id is saved again', async () => {
    const { store, services } = await openStoreWithValue(KEY, TRUNCATED_VALUE);

    store.dispatch(storeCharacter(buildNamedCharacter('broken')));
    await store.dispatch(flushStorage());

    expect([...services.storage.values.values()]).toContain(TRUNCATED_VALUE);
  });
});

describe('a write that spans records', () => {
  const IDS = ['a', 'b', 'c'];
  /** Three staged values, the commit key, three values, and four removals. */
  const WRITE_COUNTS = Array.from({ length: 12 }, (_, index) => index);

  async function interruptWrite(writeCount: number) {
    const { store, services } = await openTestStore({ characters: IDS.map((id) => buildNamedCharacter(id, 'old')) });
    services.storage.remainingWriteCount = writeCount;
    store.dispatch(saveRecords(IDS.map((id) => ({ kind: 'character', record: buildNamedCharacter(id, 'new') }))));
    await store.dispatch(flushStorage());
    return createTestServices({}, { storage: createMemoryStorage(services.storage.values) });
  }

  test.each(WRITE_COUNTS)('is all or nothing when the app is killed after %i writes', async (writeCount) => {
    const store = await openStore(await interruptWrite(writeCount));

    expect(listNames(store)).toEqual(writeCount < 4 ? ['old', 'old', 'old'] : ['new', 'new', 'new']);
  });

  test.each(WRITE_COUNTS)('does not undo a later edit when it was killed after %i writes', async (writeCount) => {
    const services = await interruptWrite(writeCount);

    await renameCharacter(await openStore(services), 'a', 'latest');

    expect(listNames(await openStore(services))).toEqual(
      writeCount < 4 ? ['latest', 'old', 'old'] : ['latest', 'new', 'new'],
    );
  });
});

describe('full storage', () => {
  async function renameOnFullStorage() {
    const { store, services } = await openTestStore({ characters: [buildNamedCharacter('a')] });
    services.storage.remainingWriteCount = 0;
    await renameCharacter(store, 'a', 'renamed');
    return { store, services };
  }

  test('is reported', async () => {
    const { store } = await renameOnFullStorage();

    expect(store.getState().storageStatus.hasWriteFailed).toBe(true);
  });

  test('loses nothing once there is room again', async () => {
    const { store, services } = await renameOnFullStorage();

    services.storage.remainingWriteCount = Infinity;
    await store.dispatch(flushStorage());

    expect(listNames(await openStore(services))).toEqual(['renamed']);
  });
});

test('an edit made after the clock moved back is still newer than the version that it replaces', async () => {
  const character = { ...buildNamedCharacter('a'), updatedAt: '2030-01-01T00:00:00.000Z' };
  const { store } = await openTestStore({ characters: [character] }, { getTime: () => Date.parse('2020-01-01') });

  await renameCharacter(store, 'a', 'renamed');

  expect(selectCharacter(store.getState(), 'a')?.updatedAt).toBe('2030-01-01T00:00:00.001Z');
});
