import { expect, test } from 'vitest';

import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { selectCharacter, selectCharacters, selectSheet } from '@/store/characters';
import { selectHomebrewRecords } from '@/store/content';
import { selectFavoriteRefIds } from '@/store/favorites';
import { selectRecord } from '@/store/records/selectors';
import { listEntries, selectPendingEntries } from '@/store/sync/queue';
import { restoreVersion } from '@/store/sync/recoverable-versions';
import storedValues from '@/tests/fixtures/storage-v1.json';
import { openTestStore } from '@/tests/support/test-services';

// The fixture is the raw storage of a version 1 device. When one of these tests fails, add a migration: it never changes.

async function openFixture() {
  const { store } = await openTestStore({}, { storage: createMemoryStorage(Object.entries(storedValues)) });
  return { store, state: store.getState() };
}

test('no value of version 1 is unreadable', async () => {
  const { state } = await openFixture();

  expect(state.storageStatus.unreadableValues).toEqual([]);
});

test('every record of version 1 loads, tombstones included', async () => {
  const { state } = await openFixture();

  expect(listEntries(state.records)).toHaveLength(20);
});

test('the characters and the draft are listed, and the deleted character is not', async () => {
  const { state } = await openFixture();

  expect(Object.fromEntries(selectCharacters(state).map(({ id, draft }) => [id, draft]))).toEqual({
    'sample-maelis': false,
    'sample-brakka': false,
    'sample-thalia': false,
    'sample-zoe': false,
    'draft-wren': true,
  });
});

test('a character keeps what the player entered', async () => {
  const { state } = await openFixture();

  expect(selectCharacter(state, 'sample-maelis')).toMatchObject({
    biography: 'Née à Château-Lune. 🪶',
    notes: 'Owes the guild 40 gp.',
    portraitId: '5f0c1b9e-7a52-4c1d-9e34-2b8a6d4f7c10',
    adjustments: [{ label: 'Temple boon', value: 1 }],
    items: expect.arrayContaining([expect.objectContaining({ id: 'lucky-ring', isAttuned: true })]),
  });
});

test('the draft keeps its answers and its step', async () => {
  const { state } = await openFixture();

  expect(selectCharacter(state, 'draft-wren')).toMatchObject({
    levels: [{ classId: 'bard' }],
    speciesId: 'gnome',
    builder: { stepIndex: 2 },
  });
});

test('a character built on homebrew derives the same sheet', async () => {
  const { state } = await openFixture();
  const sheet = selectSheet(state, 'sample-zoe');

  expect(sheet?.classes).toMatchObject([{ name: 'Fighter', level: 5, subclassName: 'Banner Duelist' }]);
  expect(sheet?.computedValues['hp.max'].total).toBe(54);
});

test.each([
  ['sample-maelis', { hp: 22, conditions: ['poisoned'], companions: [{ creatureId: 'owl', hp: 1 }] }],
  ['sample-brakka', { exhaustionLevel: 1, resourceUsed: { 'barbarian/rage': 1 }, activeEffects: [{ id: 'rage' }] }],
  ['sample-thalia', { tempHp: 6, activeEffects: [{ id: 'wild-shape', variantId: 'wolf' }] }],
])('%s keeps its play state', async (characterId, expectedFields) => {
  const { state } = await openFixture();

  expect(selectRecord(state, 'playState', characterId)).toMatchObject(expectedFields);
});

test('homebrew of every kind loads', async () => {
  const { state } = await openFixture();

  expect(new Set(selectHomebrewRecords(state).map(({ kind }) => kind))).toEqual(
    new Set(['spell', 'subclass', 'species', 'background', 'feat']),
  );
});

test.each([
  ['spell', 'fireball'],
  ['glossary', 'concentration'],
] as const)('the %s favorite loads', async (kind, expectedRefId) => {
  const { state } = await openFixture();

  expect([...selectFavoriteRefIds(state, kind)]).toEqual([expectedRefId]);
});

test('the settings, the session and the subscription load', async () => {
  const { state } = await openFixture();

  expect(state).toMatchObject({
    preferences: { theme: 'dark', keepsScreenAwake: false },
    clock: { serverOffsetMs: 4000 },
    account: { session: { email: 'player@example.com', isExpired: false } },
    entitlement: { plan: 'yearly' },
    sync: { ownerAccountId: '0dd442d2-1e2c-4369-a7f4-7d2cd287ea7c' },
  });
});

test('an offline edit is still queued', async () => {
  const { state } = await openFixture();

  expect(selectPendingEntries(state)).toMatchObject([{ entry: { data: { notes: 'Written offline.' } } }]);
});

test('a replaced version can still be restored', async () => {
  const { store, state } = await openFixture();
  await store.dispatch(restoreVersion(state.sync.recoverableVersions[0]));

  expect(selectCharacter(store.getState(), 'sample-brakka')?.name).toBe('Brakka the Bold');
});
