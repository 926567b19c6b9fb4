import { randomUUID } from 'node:crypto';

import type { Page, WebSocketRoute } from 'playwright-core';

import { createRecordTable } from '@/dev/fakes/server/record-table';
import { TOKEN_KEY } from '@/dev/fakes/token-store';
import { DEFAULT_DEV_SETTINGS } from '@/dev/settings';
import { getSliceKey, serializeEntry } from '@/store/persistence/format';
import { launchApp } from '@/scripts/browser/device';
import type { Entitlement, PushedRecord } from '@/services/api/types';
import { SCHEMA_VERSION } from '@/store/schemas/record';
import { INITIAL_SYNC_STATE } from '@/store/sync/slice';
import type { RecordKind } from '@/types/record';

const SESSION = { accountId: 'sample-account', email: 'player@example.com', isExpired: false };
const SIGNED_IN_ENTRIES = [
  [TOKEN_KEY, 'sample-token'],
  [getSliceKey('account'), serializeEntry({ data: { session: SESSION } })],
  [getSliceKey('sync'), serializeEntry({ data: { ...INITIAL_SYNC_STATE, ownerAccountId: SESSION.accountId } })],
];

export interface SyncServer {
  /** Deletes a record as another device of the account would. */
  deleteRecord(kind: RecordKind, id: string): void;
}

function matchServerPath(pathname: string): (url: URL) => boolean {
  return (url) => url.port === String(DEFAULT_DEV_SETTINGS.serverPort) && url.pathname === pathname;
}

/** Restarts the app signed in to a subscriber's account, answers its sync requests, and waits for its first push. */
export async function connectSyncServer(page: Page): Promise<SyncServer> {
  const table = createRecordTable(Date.now, randomUUID);
  const getTimestamp = (): string => new Date().toISOString();
  const entitlement: Entitlement = {
    plan: 'yearly',
    expiresAt: '2099-01-01T00:00:00.000Z',
    lastVerifiedAt: getTimestamp(),
  };
  let liveSocket: WebSocketRoute | undefined;

  await page.route(matchServerPath('/billing/entitlement'), (route) => route.fulfill({ json: entitlement }));
  await page.route(matchServerPath('/sync/pull'), (route) =>
    route.fulfill({ json: { ...table.pullPage(), serverTime: getTimestamp() } }),
  );
  await page.route(matchServerPath('/sync/push'), (route) => {
    const { records }: { records: PushedRecord[] } = route.request().postDataJSON();
    return route.fulfill({ json: { results: records.map(table.pushRecord), serverTime: getTimestamp() } });
  });
  await page.routeWebSocket(matchServerPath('/sync/live'), (socket) => {
    liveSocket = socket;
  });

  await page.evaluate((pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, value)), SIGNED_IN_ENTRIES);
  await Promise.all([page.waitForResponse('**/sync/push'), launchApp(page, page.url())]);

  return {
    deleteRecord(kind, id) {
      const tombstone = { kind, id, updatedAt: getTimestamp(), deleted: true, schemaVersion: SCHEMA_VERSION, data: {} };
      const previous = table.pullPage().records.find((record) => record.kind === kind && record.id === id);
      table.pushRecord({ ...tombstone, baseUpdatedAt: previous?.updatedAt ?? null });
      liveSocket?.send(JSON.stringify({ type: 'changed' }));
    },
  };
}
