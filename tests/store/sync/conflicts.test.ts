import { expect, test } from 'vitest';

import { createSampleHomebrew } from '@/dev/sample-homebrew';
import { ApiError } from '@/services/api/api-error';
import { removeCharacter, storeCharacter } from '@/store/characters';
import { selectHomebrewRecords } from '@/store/content';
import { saveRecords } from '@/store/records/thunks';
import {
  discardVersion,
  getVersionKey,
  keepUnseenHomebrewEdit,
  restoreVersion,
} from '@/store/sync/recoverable-versions';
import { createTestServer } from '@/tests/support/account-services';
import { openDevice, openDevicePair, type TestDevice, WIZARD } from '@/tests/support/sync-devices';
import type { HomebrewRecord } from '@/types/record';

const LEVEL_4 = { levels: [...WIZARD.levels, { classId: 'wizard' }] };

function listVersions(device: TestDevice) {
  return device.getState().sync.recoverableVersions;
}

/** The phone levels the Wizard from 3 to 4. The offline tablet then renames its level 3 copy and reconnects. */
async function createConflict() {
  const { phone, tablet } = await openDevicePair(createTestServer());
  phone.editWizard(LEVEL_4);
  await phone.sync();
  tablet.editWizard({ name: 'Renamed' });
  await tablet.sync();
  await phone.sync();
  return { phone, tablet };
}

test('the later edit wins, and both devices are told of the version that it replaced', async () => {
  const { phone, tablet } = await createConflict();

  for (const device of [phone, tablet]) {
    expect(device.getWizard()).toMatchObject({ name: 'Renamed', levels: WIZARD.levels });
    expect(listVersions(device)).toMatchObject([{ name: 'Maelis', summary: 'Wizard 4', isSeen: false }]);
  }
});

test('a version restored after a restart reaches the other device', async () => {
  const { phone, tablet } = await createConflict();
  await tablet.restart();
  await tablet.store.dispatch(restoreVersion(listVersions(tablet)[0]));
  await tablet.sync();
  await phone.sync();

  expect(phone.getWizard()).toMatchObject({ name: 'Maelis', ...LEVEL_4 });
});

test('restoring keeps the version that it replaces', async () => {
  const { phone } = await createConflict();
  await phone.store.dispatch(restoreVersion(listVersions(phone)[0]));

  expect(listVersions(phone)).toMatchObject([{ name: 'Renamed', summary: 'Wizard 3' }]);
});

test('restoring on a full device changes nothing', async () => {
  const { phone } = await createConflict();
  await phone.restart();
  phone.services.storage.remainingWriteCount = 0;

  await expect(phone.store.dispatch(restoreVersion(listVersions(phone)[0]))).rejects.toThrow();
  expect(phone.getWizard()?.name).toBe('Renamed');
  expect(listVersions(phone)).toHaveLength(1);
});

test('a discarded version leaves the device and does not come back', async () => {
  const { phone } = await createConflict();
  const [{ id }] = listVersions(phone);
  await phone.store.dispatch(discardVersion(id));
  await phone.sync();

  expect(listVersions(phone)).toEqual([]);
  expect(phone.services.storage.values.has(getVersionKey(id))).toBe(false);
});

test('an edit that loses to a deletion can be restored', async () => {
  const { phone, tablet } = await openDevicePair(createTestServer());
  phone.editWizard(LEVEL_4);
  tablet.store.dispatch(removeCharacter(WIZARD.id));
  await tablet.sync();
  await phone.sync();
  expect(phone.getWizard()).toBeUndefined();

  await phone.store.dispatch(restoreVersion(listVersions(phone)[0]));
  expect(phone.getWizard()).toMatchObject(LEVEL_4);
});

test('a replaced homebrew edit can be restored', async () => {
  const { phone, tablet } = await openDevicePair(createTestServer());
  const [homebrew] = createSampleHomebrew();
  for (const [device, name] of [[phone, 'Earlier'] as const, [tablet, 'Later'] as const]) {
    const record = { ...homebrew, entry: { ...homebrew.entry, name } } as HomebrewRecord;
    device.store.dispatch(saveRecords([{ kind: 'homebrew', record }]));
    await device.sync();
  }
  await tablet.store.dispatch(restoreVersion(listVersions(tablet)[0]));

  expect(selectHomebrewRecords(tablet.getState())).toMatchObject([{ entry: { name: 'Earlier' } }]);
});

test("a lost reply does not turn the device's next edit into a conflict", async () => {
  const server = createTestServer();
  const { phone } = await openDevicePair(server);
  phone.services.network.intercept = async (send, name) => {
    const reply = await send(server.api);
    if (name === 'pushRecords' && phone.getWizard()?.name === 'First') throw new ApiError('unreachable');
    return reply;
  };
  for (const name of ['First', 'Second']) {
    phone.editWizard({ name });
    await phone.sync();
  }

  expect(phone.getState().records.character[WIZARD.id].isPending).toBe(false);
  expect(listVersions(phone)).toEqual([]);
});

test('an edit made while a restore is writing stays recoverable', async () => {
  const { phone } = await createConflict();
  const { storage } = phone.services;
  const { multiSet } = storage;
  await phone.restart();
  storage.multiSet = (entries) => {
    storage.multiSet = multiSet;
    phone.editWizard({ name: 'Latest' });
    return multiSet(entries);
  };
  await phone.store.dispatch(restoreVersion(listVersions(phone)[0]));

  expect(listVersions(phone).map(({ name }) => name)).toContain('Latest');
});

/** The phone's storage is full, and the server holds a conflict that the phone has not pulled. */
async function createConflictForFullDevice() {
  const { phone, tablet } = await openDevicePair(createTestServer());
  phone.editWizard(LEVEL_4);
  await phone.sync();
  tablet.editWizard({ name: 'Renamed' });
  await tablet.sync();
  await phone.restart();
  phone.services.storage.remainingWriteCount = 0;
  return { phone, tablet };
}

test('a device too full to keep a conflict still pushes its edits', async () => {
  const { phone, tablet } = await createConflictForFullDevice();
  phone.store.dispatch(storeCharacter({ ...WIZARD, id: 'second' }));
  await phone.sync();
  await tablet.sync();

  expect(tablet.getState().records.character.second).toBeDefined();
});

test('a conflict that did not fit on the device arrives once there is space', async () => {
  const { phone } = await createConflictForFullDevice();
  await phone.sync();
  phone.services.storage.remainingWriteCount = Infinity;
  await phone.sync();

  expect(listVersions(phone)).toMatchObject([{ summary: 'Wizard 4' }]);
});

test.each([
  ['keeps a version that arrived while it was open', { name: 'Older name' }, 1],
  ['keeps nothing when no version arrived', {}, 0],
])('saving the homebrew editor %s', async (_description, openedFields, expectedCount) => {
  const [homebrew] = createSampleHomebrew();
  const device = await openDevice(createTestServer(), { homebrew: [homebrew] });
  await device.store.dispatch(keepUnseenHomebrewEdit({ ...homebrew.entry, ...openedFields }));

  expect(listVersions(device)).toHaveLength(expectedCount);
});
