import { randomUUID } from 'node:crypto';

import times from 'lodash/times';
import { expect } from 'vitest';

import { ApiError } from '@/services/api/api-error';
import { removeCharacter, selectCharacters, storeCharacter } from '@/store/characters';
import { selectFavoriteRefIds, toggleFavorite } from '@/store/favorites';
import { selectPendingEntries } from '@/store/sync/queue';
import { getVersionKey, restoreVersion } from '@/store/sync/recoverable-versions';
import type { TestServer } from '@/tests/support/account-services';
import { DAY_MS, openDevice, subscribeAccount, type TestDevice, WIZARD } from '@/tests/support/sync-devices';

const CLOCK_SKEWS_MS = [0, 60_000, -60_000, 2 * DAY_MS, -2 * DAY_MS];
const SPELL_IDS = ['bless', 'shield', 'fireball'];

/** The Park–Miller generator, so that `seed` reproduces the choices of a run. */
function createRandom(seed: number) {
  let state = seed * 7919;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function getSnapshot(device: TestDevice) {
  const state = device.getState();
  return { characters: selectCharacters(state), favorites: [...selectFavoriteRefIds(state, 'spell')].sort() };
}

function readRecoverableText({ services, getState }: TestDevice) {
  return getState()
    .sync.recoverableVersions.map(({ id }) => services.storage.values.get(getVersionKey(id)))
    .join();
}

/**
 * Three devices with skewed clocks edit, delete, restore, restart and sync over a network that drops requests and
 * replies. Each edit appends a unique marker to a character's notes. Afterwards the devices must agree, and every marker
 * must be in a current or recoverable version, unless a device deleted the character while the marker was in view.
 */
export async function checkSimulation(server: TestServer, seed: number, stepCount: number) {
  const getRandom = createRandom(seed);
  const pickItem = <Item>(items: Item[]): Item => items[Math.floor(getRandom() * items.length)];
  const email = `${randomUUID()}@example.com`;
  const markers: string[] = [];
  let deletedText = '';
  let faultRate = 0.15;

  function editCharacter(device: TestDevice) {
    const character = pickItem(selectCharacters(device.getState())) ?? { ...WIZARD, id: `new-${markers.length}` };
    markers.push(`<${markers.length}>`);
    const id = getRandom() < 0.1 ? `copy-${markers.length}` : character.id;
    device.store.dispatch(storeCharacter({ ...character, id, notes: character.notes + markers.at(-1) }));
  }

  function removeAnyCharacter(device: TestDevice) {
    const character = pickItem(selectCharacters(device.getState()));
    if (!character) return;
    deletedText += character.notes;
    device.store.dispatch(removeCharacter(character.id));
  }

  async function restoreAnyVersion(device: TestDevice) {
    const version = pickItem(device.getState().sync.recoverableVersions);
    if (version) await device.store.dispatch(restoreVersion(version));
  }

  await subscribeAccount(server, email);
  const devices: TestDevice[] = [];
  for (const skewMs of times(3, () => pickItem(CLOCK_SKEWS_MS))) {
    const device = await openDevice(server, {}, () => Date.now() + skewMs);
    await device.signIn(email);
    device.services.network.intercept = async (send) => {
      if (getRandom() < faultRate) throw new ApiError('unreachable');
      const reply = await send(server.api);
      if (getRandom() < faultRate) editCharacter(device);
      if (getRandom() < faultRate) throw new ApiError('unreachable');
      return reply;
    };
    devices.push(device);
  }

  const steps: ((device: TestDevice) => unknown)[] = [
    ...times(5, () => editCharacter),
    ...times(5, () => (device: TestDevice) => device.sync()),
    (device) => device.store.dispatch(toggleFavorite('spell', pickItem(SPELL_IDS))),
    (device) => device.restart(),
    removeAnyCharacter,
    restoreAnyVersion,
  ];
  for (let index = 0; index < stepCount; index += 1) await pickItem(steps)(pickItem(devices));
  faultRate = 0;
  for (const device of [...devices, ...devices]) await device.sync();

  const snapshot = getSnapshot(devices[0]);
  expect(devices.map(getSnapshot)).toEqual([snapshot, snapshot, snapshot]);
  expect(devices.flatMap((device) => selectPendingEntries(device.getState()))).toEqual([]);
  const keptText = JSON.stringify(snapshot) + devices.map(readRecoverableText).join() + deletedText;
  expect(markers.filter((marker) => !keptText.includes(marker))).toEqual([]);
}
