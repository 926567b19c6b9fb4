import { expect, test } from 'vitest';

import { ApiError } from '@/services/api/api-error';
import { storeCharacter } from '@/store/characters';
import { removeUnusedPortraitFiles } from '@/store/sync/portraits';
import { selectPortraitRevision } from '@/store/sync/portraits-status';
import { selectSyncProblems } from '@/store/sync/problems';
import { createTestServer } from '@/tests/support/account-services';
import { openDevice, openDevicePair, openSyncedDevice, type TestDevice, WIZARD } from '@/tests/support/sync-devices';

const JPEG = '/9j/AAAA';

async function setPortrait(device: TestDevice, portraitId: string, jpegBase64 = JPEG) {
  await device.services.portraits.write(portraitId, jpegBase64);
  device.editWizard({ portraitId });
  await device.sync();
}

test('a portrait reaches the other device and raises its revision', async () => {
  const { phone, tablet } = await openDevicePair(createTestServer());
  await setPortrait(phone, 'first');
  await tablet.sync();

  expect(await tablet.services.portraits.read('first')).toBe(JPEG);
  expect(selectPortraitRevision(tablet.getState())).toBe(1);
});

test('a replaced portrait is deleted from the server and, at launch, from the device', async () => {
  const server = createTestServer();
  const { phone, token } = await openDevicePair(server);
  await setPortrait(phone, 'first');
  await setPortrait(phone, 'second');
  await phone.store.dispatch(removeUnusedPortraitFiles());

  await expect(server.api.downloadPortrait(token, 'first')).rejects.toMatchObject({ code: 'not_found' });
  expect(await phone.services.portraits.listIds()).toEqual(['second']);
});

test('both portraits of a conflict stay available to a new device', async () => {
  const server = createTestServer();
  const { phone, tablet } = await openDevicePair(server);
  await setPortrait(phone, 'first');
  await tablet.sync();
  await setPortrait(phone, 'second');
  tablet.editWizard({ name: 'Renamed' });
  await tablet.sync();

  const newDevice = await openSyncedDevice(server);
  await newDevice.store.dispatch(removeUnusedPortraitFiles());
  expect((await newDevice.services.portraits.listIds()).sort()).toEqual(['first', 'second']);
});

test('a file that only an unreadable record refers to is kept', async () => {
  const device = await openDevice(createTestServer());
  await device.services.portraits.write('kept', JPEG);
  device.services.storage.values.set('record/character/cut', '{"data":{"portraitId":"kept",');
  await device.restart();
  await device.store.dispatch(removeUnusedPortraitFiles());

  expect(await device.services.portraits.listIds()).toEqual(['kept']);
});

test('a refused portrait is reported', async () => {
  const { phone } = await openDevicePair(createTestServer());
  await setPortrait(phone, 'first', btoa('text'));

  expect(selectSyncProblems(phone.getState())).toMatchObject([{ name: 'Maelis', reason: 'portrait' }]);
});

test('an outage of portrait storage holds back no record', async () => {
  const server = createTestServer();
  const { phone, tablet } = await openDevicePair(server);
  phone.services.network.intercept = (send, name) =>
    name === 'uploadPortrait' ? Promise.reject(new ApiError('service_unavailable')) : send(server.api);
  await setPortrait(phone, 'first');
  await tablet.sync();

  expect(tablet.getWizard()?.portraitId).toBe('first');
  expect(phone.getState().syncActivity.failure).toBe('offline');
});

test("a copy's portrait is uploaded again after another device has replaced the original's", async () => {
  const server = createTestServer();
  const { phone, tablet, token } = await openDevicePair(server);
  await setPortrait(phone, 'first');
  await tablet.sync();
  await setPortrait(phone, 'second');
  tablet.store.dispatch(storeCharacter({ ...WIZARD, id: 'copy', portraitId: 'first' }));
  await tablet.sync();

  expect(await server.api.downloadPortrait(token, 'first')).toBe(JPEG);
});

test("a deleted character's portrait is deleted from the server", async () => {
  const server = createTestServer();
  const { phone, token } = await openDevicePair(server);
  await setPortrait(phone, 'first');
  phone.editWizard({ deleted: true });
  await phone.sync();

  await expect(server.api.downloadPortrait(token, 'first')).rejects.toMatchObject({ code: 'not_found' });
});
