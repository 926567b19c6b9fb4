import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { selectCharacters } from '@/store/characters';
import { selectAccess } from '@/store/entitlement/access';
import { startEntitlementMonitor } from '@/store/entitlement/monitor';
import { purchasePlan, refreshEntitlement, restorePurchases } from '@/store/entitlement/thunks';
import { createTestServer } from '@/tests/support/account-services';
import { DAY_MS, openDevice, subscribeAccount, type TestDevice, WIZARD } from '@/tests/support/sync-devices';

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
