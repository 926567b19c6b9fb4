import { describe, expect, test } from 'vitest';

import { createSampleCharacter } from '@/dev/sample-characters';
import { type AppStore, openStore } from '@/store';
import { importBackup } from '@/store/backup/import';
import { selectImportPreview } from '@/store/backup/preview';
import { remapIds } from '@/store/backup/references';
import { removeCharacter, selectCharacter, selectCharacters, selectSheet } from '@/store/characters';
import { selectAccess } from '@/store/entitlement/access';
import { selectRecord } from '@/store/records/selectors';
import { listHomebrewNames, openStoreWithBackup, parseValidBackup } from '@/tests/store/backup/support';
import { createTestServices, openTestStore } from '@/tests/support/test-services';
import type { HomebrewRecord } from '@/types/record';

const backup = await parseValidBackup();
const [maelis, zoe] = backup.characters;
const MAELIS_KEY = `character/${maelis.id}`;
const ZOE_KEY = `character/${zoe.id}`;

function editHomebrew(id: string, changes: object): HomebrewRecord[] {
  return backup.homebrew.map((record) =>
    record.id === id ? ({ ...record, entry: { ...record.entry, ...changes } } as HomebrewRecord) : record,
  );
}

function listCharacterNames(store: AppStore): string[] {
  return selectCharacters(store.getState()).map(({ name }) => name);
}

function getMaxHp(store: AppStore, characterId: string): number | undefined {
  return selectSheet(store.getState(), characterId)?.computedValues['hp.max'].total;
}

test('importing a file a second time changes nothing', async () => {
  const { store } = await openTestStore({ isPaid: true });
  await store.dispatch(importBackup(backup, {}));
  const { records } = store.getState();

  await store.dispatch(importBackup(backup, {}));

  expect(store.getState().records).toBe(records);
});

test('a deleted character is restored with a timestamp later than its tombstone', async () => {
  const { store } = await openStoreWithBackup(backup);
  store.dispatch(removeCharacter(maelis.id));
  const tombstone = store.getState().records.character[maelis.id].data;
  expect(selectImportPreview(store.getState(), backup).characters[0].status).toBe('deleted');

  await store.dispatch(importBackup(backup, {}));

  const restored = selectCharacter(store.getState(), maelis.id);
  expect(Date.parse(restored?.updatedAt ?? '')).toBeGreaterThan(Date.parse(tombstone.updatedAt));
});

describe('a colliding character', () => {
  const openEditedDevice = () => openStoreWithBackup(backup, { characters: [{ ...maelis, notes: 'Edited' }, zoe] });

  async function importKeepingBoth() {
    const { store, services } = await openEditedDevice();
    await store.dispatch(importBackup(backup, { [MAELIS_KEY]: 'keepBoth' }));
    const [original, , copy] = selectCharacters(store.getState());
    return { store, services, original, copy };
  }

  test('is kept as a copy beside the edited original', async () => {
    const { original, copy } = await importKeepingBoth();

    expect(original.notes).toBe('Edited');
    expect(copy).toMatchObject({ name: 'Maelis (copy)', notes: maelis.notes });
  });

  test('gives its copy a play state of its own', async () => {
    const { store, copy } = await importKeepingBoth();

    expect(selectRecord(store.getState(), 'playState', copy.id)).toMatchObject({ characterId: copy.id, hp: 22 });
  });

  test('gives its copy a portrait of its own', async () => {
    const { services, original, copy } = await importKeepingBoth();

    expect(copy.portraitId).not.toBe(original.portraitId);
    expect(await services.portraits.read(copy.portraitId ?? '')).toBe(Object.values(backup.portraits)[0]);
  });

  test('gets a different name for each copy', async () => {
    const { store } = await openEditedDevice();

    await store.dispatch(importBackup(backup, {}));
    await store.dispatch(importBackup(backup, {}));

    expect(listCharacterNames(store).slice(2)).toEqual(['Maelis (copy)', 'Maelis (copy 2)']);
  });

  test('is replaced in its position', async () => {
    const { store } = await openEditedDevice();

    await store.dispatch(importBackup(backup, { [MAELIS_KEY]: 'replace' }));

    expect(selectCharacters(store.getState()).map(({ notes }) => notes)).toEqual([maelis.notes, zoe.notes]);
  });

  test("loses the device's play state when it is replaced by a version without one", async () => {
    const { store } = await openEditedDevice();

    await store.dispatch(importBackup({ ...backup, playStates: [] }, { [MAELIS_KEY]: 'replace', [ZOE_KEY]: 'skip' }));

    expect(selectRecord(store.getState(), 'playState', maelis.id)).toBeUndefined();
  });
});

describe('colliding homebrew', () => {
  const weakerFeatHomebrew = editHomebrew('ironroot-vigor', { effects: [] });

  test('kept as a copy also copies the background that grants it to an imported character', async () => {
    const { store } = await openTestStore({ isPaid: true, homebrew: weakerFeatHomebrew });

    await store.dispatch(importBackup(backup, {}));

    expect(listHomebrewNames(store).slice(8)).toEqual(['Lighthouse Keeper (copy)', 'Ironroot Vigor (copy)']);
    expect(getMaxHp(store, zoe.id)).toBe(54);
  });

  test("when skipped leaves the imported character with the device's version", async () => {
    const { store } = await openTestStore({ isPaid: true, homebrew: weakerFeatHomebrew });

    await store.dispatch(importBackup(backup, { 'homebrew/ironroot-vigor': 'skip' }));

    expect(getMaxHp(store, zoe.id)).toBe(44);
  });

  test('kept as a copy takes its spent resources to the new id', async () => {
    const { store } = await openTestStore({
      isPaid: true,
      homebrew: editHomebrew('banner-duelist', { summary: 'Edited' }),
    });

    await store.dispatch(importBackup(backup, {}));

    const resource = selectSheet(store.getState(), zoe.id)?.resources.find(({ name }) => name === 'Bravado Dice');
    expect(resource?.id).not.toContain('banner-duelist');
    expect(selectRecord(store.getState(), 'playState', zoe.id)?.resourceUsed).toEqual({ [resource?.id ?? '']: 2 });
  });

  test("when replaced fits existing characters' hit points to their new maximum", async () => {
    const { store } = await openStoreWithBackup(backup);

    await store.dispatch(
      importBackup({ ...backup, homebrew: weakerFeatHomebrew }, { 'homebrew/ironroot-vigor': 'replace' }),
    );

    expect(selectRecord(store.getState(), 'playState', zoe.id)?.hp).toBe(44);
  });

  test('that shares only its name replaces the entry under the id that the device uses', async () => {
    const homebrew = remapIds(
      weakerFeatHomebrew.filter(({ id }) => id === 'ironroot-vigor'),
      new Map([['ironroot-vigor', 'my-feat']]),
    );
    const { store } = await openTestStore({ isPaid: true, homebrew });

    await store.dispatch(importBackup(backup, { 'homebrew/ironroot-vigor': 'replace' }));

    expect(selectSheet(store.getState(), zoe.id)?.featIds).toContain('my-feat');
    expect(getMaxHp(store, zoe.id)).toBe(54);
  });

  test('whose id is a word of the format is not copied into unreadable records', async () => {
    const renamedIds = new Map([['ember-psalm', 'fire']]);
    const homebrew = remapIds(editHomebrew('ember-psalm', { range: 'Touch' }), renamedIds);
    const { store } = await openTestStore({ isPaid: true, homebrew });
    const { records } = store.getState();

    expect(await store.dispatch(importBackup(remapIds(backup, renamedIds), {}))).toBe('copyFailed');
    expect(store.getState().records).toBe(records);
  });

  test('gets a copy name that splits no emoji', async () => {
    const name = '🔥'.repeat(30);
    const { store } = await openTestStore({ isPaid: true, homebrew: editHomebrew('ember-psalm', { name, level: 9 }) });

    await store.dispatch(importBackup({ ...backup, homebrew: editHomebrew('ember-psalm', { name }) }, {}));

    expect(listHomebrewNames(store)).toContain(`${'🔥'.repeat(26)} (copy)`);
  });

  test('with the name of a bundled entry is renamed', async () => {
    const { store } = await openTestStore({ isPaid: true });

    await store.dispatch(importBackup({ ...backup, homebrew: editHomebrew('ember-psalm', { name: 'Fireball' }) }, {}));

    expect(listHomebrewNames(store)).toContain('Fireball (copy)');
  });
});

describe('the free tier', () => {
  const recentCharacter = {
    ...createSampleCharacter({ id: 'recent', name: 'Recent', classLevels: { bard: 1 } }),
    createdAt: '2026-12-01T00:00:00.000Z',
  };

  test('imports nothing when the file would add a second character', async () => {
    const { store } = await openTestStore({ characters: [recentCharacter] });
    const { records } = store.getState();

    expect(await store.dispatch(importBackup(backup, { [ZOE_KEY]: 'skip' }))).toBe('needsSubscription');
    expect(store.getState().records).toBe(records);
  });

  test('imports one character of a larger file', async () => {
    const { store } = await openTestStore();

    await store.dispatch(importBackup(backup, { [MAELIS_KEY]: 'skip' }));

    expect(listCharacterNames(store)).toEqual(['Zoë Lampwick']);
  });

  test('replaces a character after a lapse', async () => {
    const { store } = await openStoreWithBackup(backup, {
      isPaid: false,
      characters: [maelis, { ...zoe, notes: 'Edited' }],
    });

    expect(await store.dispatch(importBackup(backup, { [ZOE_KEY]: 'replace' }))).toBe('imported');
  });

  test('counts a finished character that replaces a draft', async () => {
    const { store } = await openStoreWithBackup(backup, {
      isPaid: false,
      characters: [{ ...maelis, draft: true }, zoe],
    });

    expect(await store.dispatch(importBackup(backup, { [MAELIS_KEY]: 'replace' }))).toBe('needsSubscription');
  });

  test('keeps its character editable after older ones were imported during a subscription', async () => {
    const { store } = await openTestStore({ isPaid: true, characters: [recentCharacter] });
    await store.dispatch(importBackup(backup, {}));

    const state = store.getState();
    const lapsedState = { ...state, entitlement: { ...state.entitlement, isExpired: true } };

    expect([...selectAccess(lapsedState).readOnlyCharacterIds]).toEqual([maelis.id, zoe.id]);
  });
});

describe('a failed write', () => {
  test('restores the previous records and removes the new portraits', async () => {
    const { store, services } = await openTestStore({ isPaid: true, characters: [{ ...zoe, notes: 'Edited' }] });
    const { records } = store.getState();
    services.storage.remainingWriteCount = 3;

    expect(await store.dispatch(importBackup(backup, { [ZOE_KEY]: 'replace' }))).toBe('writeFailed');
    expect(store.getState().records).toEqual(records);
    expect(await services.portraits.listIds()).toEqual([]);
  });

  test('of a portrait saves no record', async () => {
    const { store, services } = await openTestStore({ isPaid: true });
    services.portraits.write = () => Promise.reject(new Error('Disk full'));

    expect(await store.dispatch(importBackup(backup, {}))).toBe('writeFailed');
    expect(listCharacterNames(store)).toEqual([]);
  });

  test('at any point leaves all of the records or none after a restart', async () => {
    const recordCounts = new Set<number>();
    for (let writeCount = 0; writeCount <= 45; writeCount += 1) {
      const { store, services } = await openTestStore({ isPaid: true });
      services.storage.remainingWriteCount = writeCount;
      await store.dispatch(importBackup(backup, {}));

      const { records } = (await openStore(services)).getState();
      recordCounts.add(Object.values(records).flatMap(Object.keys).length);
    }

    expect([...recordCounts]).toEqual([0, 14]);
  });
});

test('replacing a character keeps its portrait while an unreadable value refers to it', async () => {
  const portraitId = '7d0f3c1e-5b7a-4c55-9d39-0a1f6f3b2c44';
  const services = createTestServices({ isPaid: true, characters: [{ ...maelis, portraitId }] });
  services.storage.values.set('record/character/damaged', `{"data":{"portraitId":"${portraitId}"`);
  await services.portraits.write(portraitId, '/9j/');
  const store = await openStore(services);

  await store.dispatch(importBackup(backup, { [MAELIS_KEY]: 'replace' }));

  expect(await services.portraits.listIds()).toContain(portraitId);
});
