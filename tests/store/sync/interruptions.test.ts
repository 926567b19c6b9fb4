import range from 'lodash/range';
import { expect, test } from 'vitest';

import { selectCharacters, storeCharacter } from '@/store/characters';
import { createTestServer } from '@/tests/support/account-services';
import { openDevicePair, type TestDevice, WIZARD } from '@/tests/support/sync-devices';

/** More than the writes of the sync below, which the last test proves. */
const MAX_WRITE_COUNT = 50;

function listNames(device: TestDevice) {
  const state = device.getState();
  return [...selectCharacters(state), ...state.sync.recoverableVersions].map(({ name }) => name).sort();
}

/** The phone runs a sync that pulls, pushes and loses a conflict. Only its first `writeCount` writes reach storage. */
async function runInterruptedSync(writeCount: number) {
  const { phone, tablet } = await openDevicePair(createTestServer());
  phone.editWizard({ name: 'Loser' });
  phone.store.dispatch(storeCharacter({ ...WIZARD, id: 'pushed', name: 'Pushed' }));
  tablet.editWizard({ name: 'Winner' });
  tablet.store.dispatch(storeCharacter({ ...WIZARD, id: 'pulled', name: 'Pulled' }));
  await tablet.sync();
  await phone.restart();
  phone.services.storage.remainingWriteCount = writeCount;
  await phone.sync();
  await phone.restart();
  return phone;
}

test.each(range(MAX_WRITE_COUNT))('a kill after %i writes of a sync loses nothing', async (writeCount) => {
  const phone = await runInterruptedSync(writeCount);
  phone.services.storage.remainingWriteCount = Infinity;
  await phone.sync();

  expect(listNames(phone)).toEqual(['Loser', 'Pulled', 'Pushed', 'Winner']);
});

test('the kills cover every write of that sync', async () => {
  const phone = await runInterruptedSync(MAX_WRITE_COUNT);

  expect(phone.services.storage.remainingWriteCount).toBeGreaterThan(0);
});
