import { act } from '@testing-library/react-native';

import { createSampleHomebrew } from '@/dev/sample-homebrew';
import type { Services } from '@/services';
import { openStore } from '@/store';
import { pressLabeled } from '@/tests/app/homebrew/support';
import { pressControls } from '@/tests/app/play/support';
import { renderSyncedApp } from '@/tests/support/account-screens';
import { enterText, flushUpdates, openTab, pressControl } from '@/tests/support/render-app';
import { createPushedRecord, subscribeAccount } from '@/tests/support/sync-devices';

const [record] = createSampleHomebrew().filter((sample) => sample.kind === 'feat');

async function openSyncedEditor() {
  const services = await renderSyncedApp({ homebrew: [record] });
  await pressControl('Back');
  await openTab('Homebrew');
  await pressControls(/^Ironroot Vigor,/, 'Edit');
  await enterText('Name', 'Local Vigor');
  return services;
}

async function loadRecoverableNames(services: Services) {
  await flushUpdates();
  return (await openStore(services)).getState().sync.recoverableVersions.map(({ name }) => name);
}

test("Save keeps another device's edit that arrived while the editor was open", async () => {
  const services = await openSyncedEditor();
  const remoteEdit = createPushedRecord({
    kind: 'homebrew',
    id: record.id,
    updatedAt: new Date().toISOString(),
    baseUpdatedAt: record.updatedAt,
    data: { ...record, entry: { ...record.entry, name: 'Remote Vigor' } },
  });
  const token = await subscribeAccount(services.server);
  await act(() => services.server.api.pushRecords(token, [remoteEdit]));
  await flushUpdates();

  await pressLabeled('Save feat');

  expect(await loadRecoverableNames(services)).toEqual(['Remote Vigor']);
});

test('Save keeps no version when no edit arrived', async () => {
  const services = await openSyncedEditor();

  await pressLabeled('Save feat');

  expect(await loadRecoverableNames(services)).toEqual([]);
});
