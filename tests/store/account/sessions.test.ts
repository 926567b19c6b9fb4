import { expect, test } from 'vitest';

import { deleteAccount, reconcileToken, signOut } from '@/store/account/thunks';
import { selectCharacters } from '@/store/characters';
import { selectAccess } from '@/store/entitlement/access';
import { purchasePlan, refreshEntitlement } from '@/store/entitlement/thunks';
import { flushStorage } from '@/store/persistence/thunks';
import { assignRecordsToAccount, replaceRecordsWithAccount } from '@/store/sync/ownership';
import { selectSyncStatus } from '@/store/sync/status';
import { createTestServer } from '@/tests/support/account-services';
import {
  createPushedRecord,
  openDevice,
  openDevicePair,
  OTHER_EMAIL,
  subscribeAccount,
  WIZARD,
} from '@/tests/support/sync-devices';

async function switchAccount() {
  const server = createTestServer();
  const { phone } = await openDevicePair(server);
  const token = await subscribeAccount(server, OTHER_EMAIL);
  await server.api.pushRecords(token, [createPushedRecord({ id: 'other' })]);
  await phone.store.dispatch(signOut());
  await phone.signIn(OTHER_EMAIL);
  const listServerIds = async () => (await server.api.pullRecords(token)).records.map(({ id }) => id);
  return { phone, listServerIds, accountId: phone.getState().account.session?.accountId ?? '' };
}

test('the token is only in the token store', async () => {
  const { phone } = await openDevicePair(createTestServer());
  await phone.restart();
  const token = await phone.services.tokenStore.read();

  expect(token).toBeDefined();
  expect(JSON.stringify([phone.getState(), [...phone.services.storage.values]])).not.toContain(token);
});

test('a token left by an earlier install is removed', async () => {
  const device = await openDevice(createTestServer());
  await device.services.tokenStore.write('orphaned');
  await device.store.dispatch(reconcileToken());

  expect(await device.services.tokenStore.read()).toBeUndefined();
});

test('a purchase made while signed out unlocks another device after sign-in', async () => {
  const server = createTestServer();
  const [phone, tablet] = [await openDevice(server), await openDevice(server)];
  await phone.store.dispatch(purchasePlan('monthly'));
  await phone.signIn();
  await tablet.signIn();

  expect(selectAccess(tablet.getState()).isPaid).toBe(true);
});

test("signing out offline keeps the records, and drops the token and the account's subscription", async () => {
  const { phone } = await openDevicePair(createTestServer());
  phone.services.network.setOnline(false);
  await phone.store.dispatch(signOut());

  expect(phone.getWizard()).toEqual(WIZARD);
  expect(await phone.services.tokenStore.read()).toBeUndefined();
  expect(selectAccess(phone.getState()).isPaid).toBe(false);
});

test('signing out keeps a subscription that was bought on this device', async () => {
  const device = await openDevice(createTestServer());
  await device.store.dispatch(purchasePlan('monthly'));
  await device.signIn();
  await device.store.dispatch(signOut());

  expect(selectAccess(device.getState()).isPaid).toBe(true);
});

test("another account gets none of the previous one's records without a choice", async () => {
  const { phone, listServerIds } = await switchAccount();
  phone.editWizard({ name: 'Renamed' });
  await phone.sync();

  expect(selectSyncStatus(phone.getState())).toBe('otherAccount');
  expect(await listServerIds()).toEqual(['other']);
});

test('choosing to add the records uploads them', async () => {
  const { phone, listServerIds, accountId } = await switchAccount();
  phone.store.dispatch(assignRecordsToAccount(accountId));
  await phone.sync();

  expect(await listServerIds()).toEqual(['other', WIZARD.id]);
});

test("choosing the account's data replaces the records on the device", async () => {
  const { phone, accountId } = await switchAccount();
  await phone.store.dispatch(replaceRecordsWithAccount(accountId));
  await phone.sync();

  expect(selectCharacters(phone.getState())).toMatchObject([{ id: 'other' }]);
});

test('records with unsynced changes are never replaced', async () => {
  const { phone, accountId } = await switchAccount();
  phone.editWizard({ name: 'Renamed' });
  await phone.store.dispatch(replaceRecordsWithAccount(accountId));

  expect(phone.getWizard()?.name).toBe('Renamed');
});

test('a reply that arrives after sign-out is not applied', async () => {
  const server = createTestServer();
  const { phone, tablet } = await openDevicePair(server);
  tablet.editWizard({ name: 'Renamed' });
  await tablet.sync();
  phone.services.network.intercept = async (send, name) => {
    const reply = await send(server.api);
    if (name === 'pullRecords') await phone.store.dispatch(signOut());
    return reply;
  };
  await phone.sync();

  expect(phone.getWizard()?.name).toBe('Maelis');
});

test('after deleting the account, the records stay and count as unsynced', async () => {
  const { phone } = await openDevicePair(createTestServer());
  await phone.store.dispatch(deleteAccount());

  expect(phone.getState().account.session).toBeNull();
  expect(phone.getState().records.character[WIZARD.id]).toEqual({ data: WIZARD, isPending: true });
});

test('records are never replaced after their account was deleted from another device', async () => {
  const server = createTestServer();
  const { phone, tablet } = await openDevicePair(server);
  await phone.store.dispatch(deleteAccount());
  await tablet.sync();
  await tablet.signIn();
  await tablet.store.dispatch(replaceRecordsWithAccount(tablet.getState().account.session?.accountId ?? ''));

  expect(tablet.getWizard()).toEqual(WIZARD);
});

test('signing out of a refused session does not make its records replaceable', async () => {
  const { phone, tablet } = await openDevicePair(createTestServer());
  await phone.store.dispatch(deleteAccount());
  await tablet.sync();
  await tablet.store.dispatch(signOut());
  await tablet.signIn();
  await tablet.store.dispatch(replaceRecordsWithAccount(tablet.getState().account.session?.accountId ?? ''));

  expect(tablet.getWizard()).toEqual(WIZARD);
});

test('a queued deletion survives a 401 and a visit to another account', async () => {
  const server = createTestServer();
  const { phone, tablet } = await openDevicePair(server);
  await phone.services.tokenStore.write('revoked');
  phone.editWizard({ deleted: true });
  await phone.sync();
  await phone.signIn(OTHER_EMAIL);
  await phone.store.dispatch(signOut());
  await phone.signIn();
  await phone.sync();
  await tablet.sync();

  expect(tablet.getWizard()).toBeUndefined();
});

test('records are never replaced while a portrait is only on this device', async () => {
  const { phone } = await openDevicePair(createTestServer());
  await phone.services.portraits.write('refused', btoa('text'));
  phone.editWizard({ portraitId: 'refused' });
  await phone.sync();
  await phone.store.dispatch(replaceRecordsWithAccount('other-account'));

  expect(phone.getWizard()?.portraitId).toBe('refused');
});

test("a full device never pairs the stored session with another account's token", async () => {
  const server = createTestServer();
  const { phone } = await openDevicePair(server);
  const otherToken = await subscribeAccount(server, OTHER_EMAIL);
  phone.editWizard({ name: 'Private' });
  await phone.store.dispatch(flushStorage());
  phone.services.storage.remainingWriteCount = 0;
  await phone.store.dispatch(signOut());
  await Promise.allSettled([phone.signIn(OTHER_EMAIL)]);
  await phone.restart();
  await phone.sync();

  expect((await server.api.pullRecords(otherToken)).records).toEqual([]);
});

test("signing out drops the account's subscription on a device without a store", async () => {
  const { phone } = await openDevicePair(createTestServer());
  await phone.services.platformStore.state.update({ behavior: 'unavailable' });
  await phone.store.dispatch(signOut());

  expect(selectAccess(phone.getState()).isPaid).toBe(false);
});

test('signing out works when the secure store fails', async () => {
  const { phone } = await openDevicePair(createTestServer());
  const rejectCall = () => Promise.reject(new Error('The keystore is unavailable'));
  Object.assign(phone.services.tokenStore, { read: rejectCall, remove: rejectCall });
  await phone.store.dispatch(signOut());

  expect(phone.getState().account.session).toBeNull();
});

/** A device backup holds the stored records and session, with one unsynced edit, but not the token. */
async function restoreFromBackup() {
  const { phone, tablet } = await openDevicePair(createTestServer());
  phone.editWizard({ name: 'Renamed' });
  await phone.services.tokenStore.remove();
  await phone.restart();
  await phone.store.dispatch(reconcileToken());
  return { phone, tablet };
}

test('a device restored from a backup asks for sign-in', async () => {
  const { phone } = await restoreFromBackup();

  expect(selectSyncStatus(phone.getState())).toBe('sessionExpired');
});

test('a device restored from a backup sends its queue after sign-in', async () => {
  const { phone, tablet } = await restoreFromBackup();
  await phone.signIn();
  await phone.sync();
  await tablet.sync();

  expect(tablet.getWizard()?.name).toBe('Renamed');
});

test('a token refused while checking the subscription asks for sign-in', async () => {
  const { phone } = await openDevicePair(createTestServer());
  await phone.services.tokenStore.write('revoked');
  await phone.store.dispatch(refreshEntitlement());

  expect(phone.getState().account.session?.isExpired).toBe(true);
});
