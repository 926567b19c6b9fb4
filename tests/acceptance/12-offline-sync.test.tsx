import { screen, waitFor } from '@testing-library/react-native';

import { renderSyncedApp, setOnline } from '@/tests/support/account-screens';
import { enterText, findControl, openTab, pressControl } from '@/tests/support/render-app';
import { openSyncedDevice, WIZARD } from '@/tests/support/sync-devices';

test('a rename made offline clears the banner and reaches a second device after reconnecting', async () => {
  const services = await renderSyncedApp({ characters: [WIZARD] });
  const tablet = await openSyncedDevice(services.server);
  await pressControl('Back');
  await openTab('Characters');
  await setOnline(services, false);

  await pressControl(/^Maelis,/);
  await pressControl('More actions');
  await pressControl(/^Rename/);
  await enterText('Name', 'Maelis the Gray');
  await pressControl('Save');
  await findControl('Offline – will sync');
  await tablet.sync();
  expect(tablet.getWizard()?.name).toBe('Maelis');

  await setOnline(services, true);
  await waitFor(() => expect(screen.queryByText('Offline – will sync')).toBeNull());
  await tablet.sync();
  expect(tablet.getWizard()?.name).toBe('Maelis the Gray');
});
