import { randomUUID } from 'node:crypto';

import { formatReceipt } from '@/dev/fakes/receipts';
import type { StoredData } from '@/dev/stored-data';
import type { PushedRecord } from '@/services/api/types';
import { openStore } from '@/store';
import { signIn } from '@/store/account/thunks';
import { selectCharacter, updateCharacter } from '@/store/characters';
import { flushStorage } from '@/store/persistence/thunks';
import { runSync } from '@/store/sync/run';
import { createTestAccountServices, type TestServer } from '@/tests/support/account-services';
import { buildCharacter } from '@/tests/support/build-character';
import { createTestServices } from '@/tests/support/test-services';
import type { Character } from '@/types/character';

export const EMAIL = 'player@example.com';
export const OTHER_EMAIL = 'other@example.com';
export const DAY_MS = 24 * 60 * 60 * 1000;
export const WIZARD: Character = { ...buildCharacter({ classLevels: { wizard: 3 } }), id: 'wizard', name: 'Maelis' };

export function createReceipt(expiryTime = Date.now() + 365 * DAY_MS, id: string = randomUUID()) {
  return { platform: 'ios' as const, receipt: formatReceipt({ id, plan: 'yearly', expiryTime }) };
}

export async function requestSession(server: TestServer, email = EMAIL) {
  await server.api.requestCode(email);
  return server.api.verifyCode(email, await server.readCode(email));
}

/** Gives the account a subscription, and returns a token with which a test can act as one more device. */
export async function subscribeAccount(server: TestServer, email = EMAIL) {
  const { token } = await requestSession(server, email);
  await server.api.verifyReceipt(createReceipt(), token);
  return token;
}

export function createPushedRecord(overrides: Partial<PushedRecord> = {}): PushedRecord {
  const { id, updatedAt } = WIZARD;
  return {
    kind: 'character',
    id,
    updatedAt,
    deleted: false,
    schemaVersion: 1,
    data: JSON.parse(JSON.stringify(WIZARD)),
    baseUpdatedAt: null,
    ...overrides,
  };
}

/** A store with fakes around it. Nothing runs in the background: a test calls `sync`. */
export async function openDevice(server: TestServer, data: StoredData = {}, getTime = () => Date.now()) {
  const services = createTestServices(data, { ...createTestAccountServices(server, getTime), getTime });
  const device = {
    services,
    store: await openStore(services),
    getState: () => device.store.getState(),
    sync: () => device.store.dispatch(runSync()),
    getWizard: () => selectCharacter(device.getState(), WIZARD.id),
    editWizard(changes: Partial<Character>) {
      device.store.dispatch(updateCharacter(WIZARD.id, (character) => ({ ...character, ...changes })));
    },
    async signIn(email = EMAIL) {
      await server.api.requestCode(email);
      await device.store.dispatch(signIn(email, await server.readCode(email)));
    },
    async restart() {
      await device.store.dispatch(flushStorage());
      device.store = await openStore(services);
    },
  };
  return device;
}

export type TestDevice = Awaited<ReturnType<typeof openDevice>>;

export async function openSyncedDevice(server: TestServer, data: StoredData = {}, getTime = () => Date.now()) {
  const device = await openDevice(server, data, getTime);
  await device.signIn();
  await device.sync();
  return device;
}

/** Two devices of one subscriber, both holding the Wizard. Every reading of their shared clock is later than the last. */
export async function openDevicePair(server: TestServer) {
  let time = Date.now();
  const getTime = () => (time += 1);
  const token = await subscribeAccount(server);
  const phone = await openSyncedDevice(server, { characters: [WIZARD] }, getTime);
  const tablet = await openSyncedDevice(server, {}, getTime);
  return { phone, tablet, token };
}
