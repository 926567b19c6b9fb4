import { act, waitFor } from '@testing-library/react-native';

import type { StoredData } from '@/dev/stored-data';
import { createTestAccountServices, createTestServer } from '@/tests/support/account-services';
import { enterText, flushUpdates, pressControl, renderApp } from '@/tests/support/render-app';
import { EMAIL, subscribeAccount } from '@/tests/support/sync-devices';
import type { createTestServices } from '@/tests/support/test-services';

type TestServices = ReturnType<typeof createTestServices>;

export async function requestCode(email = EMAIL) {
  await enterText('Email', email);
  await pressControl('Send code');
}

/** Starts on Settings, and ends there. */
export async function signInFromSettings({ server }: TestServices, email = EMAIL) {
  await pressControl(/^Sign in/);
  await requestCode(email);
  await enterText('Six-digit code', await server.readCode(email));
}

/** Opens Settings on a device that is signed in to a subscriber's account and has synced. */
export async function renderSyncedApp(data: StoredData = {}) {
  const server = createTestServer();
  await subscribeAccount(server);
  const services = await renderApp(data, createTestAccountServices(server));
  await pressControl('Settings');
  await signInFromSettings(services);
  await waitFor(() => expect(services.network.requestNames).toContain('pullRecords'));
  await flushUpdates();
  return services;
}

export async function setOnline({ network }: TestServices, isOnline: boolean) {
  act(() => network.setOnline(isOnline));
  await flushUpdates();
}
