import times from 'lodash/times';
import { expect, test } from 'vitest';

import { officialContent } from '@/data/content';
import { createSampleHomebrew } from '@/dev/sample-homebrew';
import { createPlayState, deriveSheet } from '@/rules';
import { ApiError } from '@/services/api/api-error';
import { removeCharacter, selectCharacters, storeCharacter } from '@/store/characters';
import { selectHomebrewRecords } from '@/store/content';
import { selectIsFavorite, toggleFavorite } from '@/store/favorites';
import { getRecordKey } from '@/store/persistence/format';
import { selectRecord } from '@/store/records/selectors';
import { selectSyncProblems } from '@/store/sync/problems';
import { selectPendingEntries } from '@/store/sync/queue';
import { setSyncEnabled } from '@/store/sync/slice';
import { selectSyncStatus } from '@/store/sync/status';
import { createTestServer } from '@/tests/support/account-services';
import {
  createPushedRecord,
  DAY_MS,
  openDevice,
  openDevicePair,
  openSyncedDevice,
  subscribeAccount,
  WIZARD,
} from '@/tests/support/sync-devices';

test('every kind of existing record uploads on the first sync', async () => {
  const server = createTestServer();
  await subscribeAccount(server);
  const playState = { ...createPlayState(deriveSheet(WIZARD, officialContent)), hp: 3 };
  const homebrew = createSampleHomebrew();
  const phone = await openDevice(server, { characters: [WIZARD], playStates: [playState], homebrew });
  phone.store.dispatch(toggleFavorite('spell', 'bless'));
  await phone.signIn();
  await phone.sync();

  const state = (await openSyncedDevice(server)).getState();

  expect(selectCharacters(state)).toEqual([WIZARD]);
  expect(selectRecord(state, 'playState', WIZARD.id)?.hp).toBe(3);
  expect(selectIsFavorite(state, 'spell', 'bless')).toBe(true);
  expect(selectHomebrewRecords(state)).toEqual(homebrew);
});

test('a library larger than one request and one page arrives whole', async () => {
  const server = createTestServer();
  await subscribeAccount(server);
  await openSyncedDevice(server, { characters: times(450, (index) => ({ ...WIZARD, id: `wizard-${index}` })) });

  expect(selectCharacters((await openSyncedDevice(server)).getState())).toHaveLength(450);
});

test('a deletion reaches the other device and leaves no data on the server', async () => {
  const server = createTestServer();
  const { phone, tablet, token } = await openDevicePair(server);
  phone.store.dispatch(removeCharacter(WIZARD.id));
  await phone.sync();
  await tablet.sync();

  expect(tablet.getWizard()).toBeUndefined();
  expect((await server.api.pullRecords(token)).records.map(({ data }) => data)).toEqual([{}]);
});

test('an offline edit survives a restart and then syncs', async () => {
  const { phone, tablet } = await openDevicePair(createTestServer());
  phone.services.network.setOnline(false);
  phone.editWizard({ name: 'Renamed' });
  await phone.sync();
  await phone.restart();
  phone.services.network.setOnline(true);
  await phone.sync();
  await tablet.sync();

  expect(tablet.getWizard()?.name).toBe('Renamed');
});

test('an edit made while a push is in flight is pushed too, without a conflict', async () => {
  const server = createTestServer();
  const { phone, tablet } = await openDevicePair(server);
  phone.services.network.intercept = (send, name) => {
    if (name === 'pushRecords' && phone.getWizard()?.name === 'First') phone.editWizard({ name: 'Second' });
    return send(server.api);
  };
  phone.editWizard({ name: 'First' });
  await phone.sync();
  await tablet.sync();

  expect(tablet.getWizard()?.name).toBe('Second');
  expect(tablet.getState().sync.recoverableVersions).toEqual([]);
});

test.each([
  ['unreachable', 'offline'],
  ['internal_error', 'offline'],
  ['unauthenticated', 'sessionExpired'],
  ['subscription_inactive', 'paused'],
] as const)('the error %s keeps the queue, with status %s', async (code, expectedStatus) => {
  const { phone } = await openDevicePair(createTestServer());
  phone.services.network.intercept = () => Promise.reject(new ApiError(code));
  phone.editWizard({ name: 'Renamed' });
  await phone.sync();

  expect(selectSyncStatus(phone.getState())).toBe(expectedStatus);
  expect(selectPendingEntries(phone.getState())).toHaveLength(1);
});

test('nothing is sent while sync is off', async () => {
  const { phone } = await openDevicePair(createTestServer());
  phone.store.dispatch(setSyncEnabled(false));
  phone.services.network.requestNames = [];
  await phone.sync();

  expect(phone.services.network.requestNames).toEqual([]);
});

test.each([
  ['refused', { futureField: JSON.parse('['.repeat(40) + ']'.repeat(40)) }],
  ['tooLarge', { notes: 'é'.repeat(200_000) }],
])('a record that is %s is reported and blocks no other', async (reason, changes) => {
  const { phone, tablet } = await openDevicePair(createTestServer());
  phone.editWizard({ ...WIZARD, ...changes });
  phone.store.dispatch(storeCharacter({ ...WIZARD, id: 'second' }));
  await phone.sync();
  await tablet.sync();

  expect(selectSyncProblems(phone.getState())).toMatchObject([{ name: 'Maelis', reason }]);
  expect(selectCharacters(tablet.getState())).toHaveLength(2);
});

test('a rejected record syncs after the next edit', async () => {
  const { phone } = await openDevicePair(createTestServer());
  phone.editWizard({ notes: 'é'.repeat(200_000) });
  await phone.sync();
  phone.editWizard({ notes: 'Fixed' });
  await phone.sync();

  expect(selectPendingEntries(phone.getState())).toEqual([]);
});

test('a future-dated record is restamped from server time', async () => {
  const server = createTestServer();
  const token = await subscribeAccount(server);
  const phone = await openDevice(server, { characters: [WIZARD] }, () => Date.now() + DAY_MS);
  phone.editWizard({ name: 'Renamed' });
  await phone.signIn();
  await phone.sync();

  const { records, serverTime } = await server.api.pullRecords(token);
  expect(records[0].data.name).toBe('Renamed');
  expect(Date.parse(records[0].updatedAt)).toBeLessThanOrEqual(Date.parse(serverTime));
});

test('a damaged record from the server is reported and replaces nothing', async () => {
  const server = createTestServer();
  const { phone, token } = await openDevicePair(server);
  await server.api.pushRecords(token, [createPushedRecord({ updatedAt: new Date().toISOString(), data: { name: 7 } })]);
  await phone.sync();

  expect(phone.getWizard()).toEqual(WIZARD);
  expect(selectSyncProblems(phone.getState())).toMatchObject([{ reason: 'damaged' }]);
});

test('a record from a newer app is never overwritten', async () => {
  const server = createTestServer();
  const { phone, token } = await openDevicePair(server);
  const newerRecord = { updatedAt: '2026-06-01T00:00:00.000Z', schemaVersion: 99, data: { title: 'Newer' } };
  await server.api.pushRecords(token, [createPushedRecord({ ...newerRecord, baseUpdatedAt: WIZARD.updatedAt })]);
  phone.editWizard({ name: 'Renamed' });
  await phone.sync();

  expect((await server.api.pullRecords(token)).records).toMatchObject([newerRecord]);
  expect(phone.getWizard()?.name).toBe('Renamed');
  expect(selectSyncProblems(phone.getState())).toMatchObject([{ reason: 'newerVersion' }]);
});

test.each([
  ['half an emoji', '🐉🐉'.slice(0, 3), '🐉\uFFFD'],
  ['a NUL character', 'a\0b', 'a\uFFFDb'],
])('text with %s still syncs', async (_description, notes, expectedNotes) => {
  const { phone, tablet } = await openDevicePair(createTestServer());
  phone.editWizard({ notes });
  await phone.sync();
  await tablet.sync();

  expect(tablet.getWizard()?.notes).toBe(expectedNotes);
});

test("a record that is damaged in storage is repaired from the server's copy", async () => {
  const { phone } = await openDevicePair(createTestServer());
  await phone.restart();
  phone.services.storage.values.set(getRecordKey('character', WIZARD.id), '{"data":{');
  await phone.restart();
  await phone.sync();

  expect(phone.getWizard()).toEqual(WIZARD);
});

test('a damaged record that the server lacks is looked for once per launch', async () => {
  const { phone } = await openDevicePair(createTestServer());
  phone.services.storage.values.set(getRecordKey('character', 'unsynced'), '{"data":{');
  await phone.restart();
  await phone.sync();
  phone.services.network.requestNames = [];
  await phone.sync();

  expect(phone.services.network.requestNames).toEqual(['pullRecords']);
});
