import times from 'lodash/times';
import { expect, test } from 'vitest';

import { openStore } from '@/store';
import { selectCharacters } from '@/store/characters';
import { MIN_CACHED_RECORD_COUNT } from '@/store/persistence/validation-cache';
import { buildCharacter } from '@/tests/support/build-character';
import { createTestServices } from '@/tests/support/test-services';

const DAMAGED_KEY = 'record/character/hero-7';

const wizard = buildCharacter({ classLevels: { wizard: 1 } });
const characters = times(MIN_CACHED_RECORD_COUNT, (index) => ({ ...wizard, id: `hero-${index}` }));

async function createLaunchedDevice() {
  const services = createTestServices({ characters });
  await openStore(services);
  return services;
}

/** Keeps the value's length and leaves it valid JSON. */
function damageRecord(values: Map<string, string>) {
  values.set(DAMAGED_KEY, values.get(DAMAGED_KEY)!.replace('"levels"', '"levelz"'));
}

test('a launch stores the digest of a large kind of records', async () => {
  const { storage } = await createLaunchedDevice();

  expect(storage.values.has('validated/character')).toBe(true);
});

test('a launch that finds the digest loads the same records as one that validates', async () => {
  const services = createTestServices({ characters });
  const validatedStore = await openStore(services);

  const cachedStore = await openStore(services);

  expect(cachedStore.getState().records).toEqual(validatedStore.getState().records);
});

test('a record that is damaged after its digest was stored is reported', async () => {
  const services = await createLaunchedDevice();
  damageRecord(services.storage.values);

  const store = await openStore(services);

  expect(store.getState().storageStatus.unreadableValues.map(({ key }) => key)).toEqual([DAMAGED_KEY]);
});

test('a damaged record stays out at every later launch', async () => {
  const services = await createLaunchedDevice();
  damageRecord(services.storage.values);
  await openStore(services);

  const store = await openStore(services);

  expect(selectCharacters(store.getState())).toHaveLength(characters.length - 1);
});

test('the records load when the digest cannot be written', async () => {
  const services = createTestServices({ characters });
  services.storage.multiSet = () => Promise.reject(new Error('Storage is full'));

  const store = await openStore(services);

  expect(selectCharacters(store.getState())).toHaveLength(characters.length);
});

test('the records load when the digest cannot be calculated', async () => {
  const services = createTestServices(
    { characters },
    { calculateDigest: () => Promise.reject(new Error('No memory')) },
  );

  const store = await openStore(services);

  expect(selectCharacters(store.getState())).toHaveLength(characters.length);
});
