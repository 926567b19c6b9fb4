import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { ApiError } from '@/services/api/api-error';
import type { ChangeListener } from '@/services/api/types';
import { startBackgroundTasks } from '@/store/account/background-tasks';
import { getRetryDelay } from '@/store/sync/backoff';
import { EDIT_DELAY_MS } from '@/store/sync/scheduler';
import { selectSyncStatus } from '@/store/sync/status';
import { createTestServer } from '@/tests/support/account-services';
import { openDevice, openDevicePair, type TestDevice, WIZARD } from '@/tests/support/sync-devices';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function launchDevice(device: TestDevice) {
  device.services.getRandom = () => 1;
  onTestFinished(startBackgroundTasks(device.store, device.services));
  await vi.advanceTimersByTimeAsync(0);
}

function countRequests(device: TestDevice, requestName: string) {
  return device.services.network.requestNames.filter((name) => name === requestName).length;
}

test('a burst of edits goes out in one push, and the WebSocket makes the other device pull', async () => {
  const { phone, tablet } = await openDevicePair(createTestServer());
  await launchDevice(phone);
  await launchDevice(tablet);
  phone.services.network.requestNames = [];
  for (const name of ['R', 'Re', 'Renamed']) phone.editWizard({ name });
  await vi.advanceTimersByTimeAsync(EDIT_DELAY_MS);

  expect(countRequests(phone, 'pushRecords')).toBe(1);
  expect(tablet.getWizard()?.name).toBe('Renamed');
});

test.each([
  ['the network returns', (device: TestDevice) => device.services.network.setOnline(true)],
  ['the app returns to the foreground', (device: TestDevice) => device.services.enterForeground()],
])('sync resumes at once when %s', async (_description, trigger) => {
  const { phone } = await openDevicePair(createTestServer());
  await launchDevice(phone);
  phone.services.network.setOnline(false);
  expect(selectSyncStatus(phone.getState())).toBe('offline');

  phone.services.network.isOnline = true;
  trigger(phone);
  await vi.advanceTimersByTimeAsync(0);
  expect(selectSyncStatus(phone.getState())).toBe('idle');
});

test('failures are retried after 2, 4, 8 and 16 seconds', async () => {
  const { phone } = await openDevicePair(createTestServer());
  const startTime = Date.now();
  const attemptTimes: number[] = [];
  phone.services.network.intercept = (_send, name) => {
    if (name === 'pullRecords') attemptTimes.push(Date.now() - startTime);
    return Promise.reject(new ApiError('service_unavailable'));
  };
  await launchDevice(phone);
  await vi.advanceTimersByTimeAsync(40_000);

  expect(attemptTimes).toEqual([0, 2000, 6000, 14_000, 30_000]);
});

test('the retry delay is jittered and capped at five minutes', () => {
  expect([getRetryDelay(50, 0), getRetryDelay(50, 1)]).toEqual([150_000, 300_000]);
});

test('a dropped WebSocket is reopened', async () => {
  const { phone } = await openDevicePair(createTestServer());
  const listeners: ChangeListener[] = [];
  phone.services.api.subscribeToChanges = (_token, listener) => {
    listeners.push(listener);
    return () => undefined;
  };
  await launchDevice(phone);
  listeners[0].onClose();
  await vi.advanceTimersByTimeAsync(2000);

  expect(listeners).toHaveLength(2);
});

test('a lasting 403 stops the requests', async () => {
  const server = createTestServer();
  const { phone } = await openDevicePair(server);
  phone.services.network.intercept = (send, name) =>
    name === 'pullRecords' ? Promise.reject(new ApiError('subscription_inactive')) : send(server.api);
  await launchDevice(phone);
  phone.services.network.requestNames = [];
  phone.editWizard({ name: 'Renamed' });
  await vi.advanceTimersByTimeAsync(3_600_000);

  expect(selectSyncStatus(phone.getState())).toBe('paused');
  expect(phone.services.network.requestNames).toEqual([]);
});

test('signing in again after a 401 sends the queue', async () => {
  const server = createTestServer();
  const { phone, tablet } = await openDevicePair(server);
  await server.api.signOut((await phone.services.tokenStore.read()) ?? '');
  phone.editWizard({ name: 'Renamed' });
  await launchDevice(phone);
  expect(selectSyncStatus(phone.getState())).toBe('sessionExpired');

  await phone.signIn();
  await vi.advanceTimersByTimeAsync(0);
  await tablet.sync();
  expect(tablet.getWizard()?.name).toBe('Renamed');
});

test('a signed-out device with no receipt makes no request', async () => {
  const device = await openDevice(createTestServer(), { isPaid: true, characters: [WIZARD] });
  await launchDevice(device);
  device.editWizard({ name: 'Renamed' });
  device.services.enterForeground();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(device.services.network.requestNames).toEqual([]);
  expect(device.getState().entitlement).toMatchObject({ plan: 'yearly', isExpired: false });
});
