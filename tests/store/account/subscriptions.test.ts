import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { ApiError } from '@/services/api/api-error';
import { selectCharacters } from '@/store/characters';
import { setServerOffset } from '@/store/clock';
import { selectAccess } from '@/store/entitlement/access';
import { startEntitlementMonitor } from '@/store/entitlement/monitor';
import { purchasePlan, refreshEntitlement, restorePurchases } from '@/store/entitlement/thunks';
import { createTestServer } from '@/tests/support/account-services';
import {
  createReceipt,
  DAY_MS,
  openDevice,
  requestSession,
  subscribeAccount,
  type TestDevice,
  WIZARD,
} from '@/tests/support/sync-devices';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function isPaid(device: TestDevice) {
  return selectAccess(device.getState()).isPaid;
}

async function startMonitor(device: TestDevice) {
  onTestFinished(startEntitlementMonitor(device.store, device.services));
  await vi.advanceTimersByTimeAsync(0);
}

async function openMonthlySubscriber() {
  const device = await openDevice(createTestServer(), { characters: [WIZARD, { ...WIZARD, id: 'wizard-2' }] });
  await device.store.dispatch(purchasePlan('monthly'));
  await startMonitor(device);
  return device;
}

async function openOfflineYearlySubscriber(getTime: () => number) {
  const server = createTestServer();
  await subscribeAccount(server);
  const device = await openDevice(server, {}, getTime);
  await device.signIn();
  device.services.network.setOnline(false);
  return device;
}

test.each([
  ['purchased', 'verified', true],
  ['pending', 'pending', false],
  ['cancelled', 'cancelled', false],
  ['failed', 'failed', false],
] as const)('a purchase that the store reports as %s ends as %s', async (behavior, expectedOutcome, expectedIsPaid) => {
  const device = await openDevice(createTestServer());
  await device.services.platformStore.state.update({ behavior });

  expect(await device.store.dispatch(purchasePlan('yearly'))).toBe(expectedOutcome);
  expect(isPaid(device)).toBe(expectedIsPaid);
});

test('a purchase that could not be verified stays unfinished, and is picked up at launch', async () => {
  const device = await openDevice(createTestServer());
  const { network, platformStore } = device.services;
  network.setOnline(false);
  expect(await device.store.dispatch(purchasePlan('yearly'))).toBe('unverified');
  expect((await platformStore.state.read()).isFinished).toBe(false);

  network.setOnline(true);
  await device.restart();
  await startMonitor(device);
  expect(isPaid(device)).toBe(true);
  expect((await platformStore.state.read()).isFinished).toBe(true);
});

test('restore finds a subscription of the store account', async () => {
  const device = await openDevice(createTestServer());
  await device.services.platformStore.grantPlan('yearly');

  expect(await device.store.dispatch(restorePurchases())).toBe('verified');
});

test('a renewal extends the entitlement', async () => {
  const device = await openMonthlySubscriber();
  await vi.advanceTimersByTimeAsync(45 * DAY_MS);

  expect(isPaid(device)).toBe(true);
});

test.each([
  ['verification fails', async (device: TestDevice) => device.services.network.setOnline(false)],
  ['it is cancelled', (device: TestDevice) => device.services.platformStore.cancelSubscription()],
])('a subscription holds until expiresAt when %s', async (_description, interrupt) => {
  const device = await openMonthlySubscriber();
  await interrupt(device);

  await vi.advanceTimersByTimeAsync(30 * DAY_MS - 1);
  expect(isPaid(device)).toBe(true);
  await vi.advanceTimersByTimeAsync(1);
  expect(isPaid(device)).toBe(false);
});

test('a lapse makes the extra characters read-only and deletes nothing', async () => {
  const device = await openMonthlySubscriber();
  await device.services.platformStore.lapseSubscription();
  await vi.advanceTimersByTimeAsync(0);

  expect([...selectAccess(device.getState()).readOnlyCharacterIds]).toEqual(['wizard-2']);
  expect(selectCharacters(device.getState())).toHaveLength(2);
});

test("a device without a store gets the account's subscription", async () => {
  const server = createTestServer();
  const device = await openDevice(server);
  await device.services.platformStore.state.update({ behavior: 'unavailable' });
  await device.signIn();
  await subscribeAccount(server);
  await device.store.dispatch(refreshEntitlement());

  expect(isPaid(device)).toBe(true);
});

test('a revoked token does not keep a purchase from being verified', async () => {
  const device = await openDevice(createTestServer());
  await device.services.tokenStore.write('revoked');

  expect(await device.store.dispatch(purchasePlan('yearly'))).toBe('verified');
});

test('a clock that is two years fast does not lock a subscriber out', async () => {
  const server = createTestServer();
  await subscribeAccount(server);
  const device = await openDevice(server, {}, () => Date.now() + 730 * DAY_MS);
  await device.signIn();

  expect(isPaid(device)).toBe(true);
});

test('correcting a slow clock while offline does not end a subscription', async () => {
  let clockErrorMs = -730 * DAY_MS;
  const device = await openOfflineYearlySubscriber(() => Date.now() + clockErrorMs);

  clockErrorMs = 0;
  await device.store.dispatch(refreshEntitlement());

  expect(isPaid(device)).toBe(true);
});

test('correcting a fast clock while offline brings a subscription back', async () => {
  let clockErrorMs = 0;
  const device = await openOfflineYearlySubscriber(() => Date.now() + clockErrorMs);
  clockErrorMs = 730 * DAY_MS;
  await device.store.dispatch(refreshEntitlement());

  clockErrorMs = 0;
  await device.store.dispatch(refreshEntitlement());

  expect(isPaid(device)).toBe(true);
});

test('a clock that stays slow does not extend a subscription while offline', async () => {
  const device = await openOfflineYearlySubscriber(() => Date.now() - 730 * DAY_MS);
  await startMonitor(device);

  await vi.advanceTimersByTimeAsync(366 * DAY_MS);

  expect(isPaid(device)).toBe(false);
});

test("an expiry while offline tells the player that it goes by the device's date", async () => {
  const device = await openMonthlySubscriber();
  device.services.network.setOnline(false);

  await vi.advanceTimersByTimeAsync(31 * DAY_MS);

  expect(device.getState().overlays.toastMessage).toMatch(/^By this device's date/);
});

test('an expiry while offline is not reported again after a restart', async () => {
  const device = await openMonthlySubscriber();
  device.services.network.setOnline(false);
  await vi.advanceTimersByTimeAsync(31 * DAY_MS);

  await device.restart();
  await startMonitor(device);

  expect(device.getState().overlays.toastMessage).toBeUndefined();
});

test('a renewal while online reports no expiry', async () => {
  const device = await openMonthlySubscriber();

  await vi.advanceTimersByTimeAsync(31 * DAY_MS);

  expect(device.getState().overlays.toastMessage).toBeUndefined();
});

test('an outdated clock correction does not extend a subscription', async () => {
  const device = await openDevice(createTestServer());
  device.store.dispatch(setServerOffset(-730 * DAY_MS));
  await device.store.dispatch(purchasePlan('monthly'));
  await device.services.platformStore.cancelSubscription();
  await startMonitor(device);
  await vi.advanceTimersByTimeAsync(31 * DAY_MS);

  expect(isPaid(device)).toBe(false);
});

test('a verified purchase unlocks even if the store fails to finish it', async () => {
  const device = await openDevice(createTestServer());
  device.services.platformStore.finishTransaction = () => Promise.reject(new Error('The store disconnected'));

  expect(await device.store.dispatch(purchasePlan('yearly'))).toBe('verified');
});

test("the account's subscription counts while the server cannot reach the store", async () => {
  const server = createTestServer();
  const device = await openDevice(server);
  await device.signIn();
  await subscribeAccount(server);
  await device.services.platformStore.grantPlan('yearly');
  device.services.network.intercept = (send, name) =>
    name === 'verifyReceipt' ? Promise.reject(new ApiError('store_unavailable')) : send(server.api);
  await device.store.dispatch(refreshEntitlement());

  expect(isPaid(device)).toBe(true);
});

test('a renewal that the server learns of minutes after expiry unlocks an open app', async () => {
  const server = createTestServer();
  const { token } = await requestSession(server);
  await server.api.verifyReceipt(createReceipt(Date.now() + DAY_MS, 'renewing'), token);
  const device = await openDevice(server);
  await device.signIn();
  await startMonitor(device);
  await vi.advanceTimersByTimeAsync(DAY_MS + 5 * 60_000);
  await server.api.verifyReceipt(createReceipt(Date.now() + 30 * DAY_MS, 'renewing'), token);
  await vi.advanceTimersByTimeAsync(5 * 60_000);

  expect(isPaid(device)).toBe(true);
});
