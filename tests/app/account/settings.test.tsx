import { act, screen } from '@testing-library/react-native';

import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { renderSyncedApp, setOnline, signInFromSettings } from '@/tests/support/account-screens';
import { findControl, openTab, pressControl, renderApp, restartApp } from '@/tests/support/render-app';
import { createPushedRecord, OTHER_EMAIL, subscribeAccount, WIZARD } from '@/tests/support/sync-devices';

test('a switch keeps its state after a restart', async () => {
  const services = await renderApp();
  await pressControl('Settings');
  await pressControl('Spells in system search', 'switch');
  await restartApp(services);
  await pressControl('Settings');

  expect(await findControl('Spells in system search', 'switch')).not.toBeChecked();
});

test('the licenses credit the rules and the illustrations', async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl('Licenses and attribution');

  expect(screen.getByText(/^This work includes material from the System Reference Document 5.2.1/)).toBeOnTheScreen();
  expect(screen.getByText(/icons from game-icons.net/)).toBeOnTheScreen();
});

test('the raw text of an unreadable value can be shared', async () => {
  const { files } = await renderApp({}, { storage: createMemoryStorage([['record/character/cut', '{"name":"Mae']]) });
  const shareJson = jest.spyOn(files, 'shareJson');
  await pressControl('Settings');
  await pressControl(/^Unreadable data/);
  await pressControl('Share');

  expect(shareJson).toHaveBeenCalledWith('castquill-unreadable.json', '{"name":"Mae');
});

test('the banner leads to a replaced version, which can be restored', async () => {
  const services = await renderSyncedApp({ characters: [WIZARD] });
  const renamed = createPushedRecord({ updatedAt: new Date().toISOString(), data: { ...WIZARD, name: 'Renamed' } });
  const token = await subscribeAccount(services.server);
  await act(() => services.server.api.pushRecords(token, [renamed]));
  await pressControl('Back');
  await openTab('Characters');

  await pressControl(/^Sync replaced an edit/);
  await pressControl('Restore Maelis, Wizard 3');
  await pressControl('Back');

  expect(await findControl(/^Maelis,/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Sync replaced an edit/)).toBeNull();
});

test("signing in to another account asks before uploading this device's records", async () => {
  const services = await renderSyncedApp({ characters: [WIZARD] });
  const token = await subscribeAccount(services.server, OTHER_EMAIL);
  await pressControl('Sign out');
  await pressControl('Sign out');
  await signInFromSettings(services, OTHER_EMAIL);
  await pressControl(/^Data from another account/);
  expect((await services.server.api.pullRecords(token)).records).toEqual([]);

  await pressControl(/^Add it to this account/);

  expect((await services.server.api.pullRecords(token)).records).toMatchObject([{ id: WIZARD.id }]);
});

test('a failed account deletion is shown and can be retried', async () => {
  const services = await renderSyncedApp();
  await setOnline(services, false);
  await pressControl('Delete account');
  await pressControl('Delete');
  await screen.findByText("Your account hasn't been deleted.");

  await setOnline(services, true);
  await pressControl('Retry');

  expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
});
