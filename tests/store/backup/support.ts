import { readFileSync } from 'node:fs';

import type { StoredData } from '@/dev/stored-data';
import type { AppStore } from '@/store';
import type { Backup } from '@/store/backup/format';
import { readBackup } from '@/store/backup/read';
import { createPickedFile } from '@/tests/support/file-service';
import { openTestStore } from '@/tests/support/test-services';

/** A file that version 1 exported. It must never be edited or regenerated. */
export const VERSION_1_JSON = readFileSync('tests/fixtures/backup-v1.castquill.json', 'utf8');

export async function parseValidBackup(json = VERSION_1_JSON): Promise<Backup> {
  const result = await readBackup(createPickedFile(json));
  if (!result.isValid) throw new Error(`Expected a valid backup, got ${JSON.stringify(result.problem)}`);
  return result.backup;
}

/** Opens a subscribed device that holds the records and portraits of `backup`, with `overrides` in their place. */
export async function openStoreWithBackup(backup: Backup, overrides: StoredData = {}) {
  const device = await openTestStore({ ...backup, isPaid: true, ...overrides });
  for (const [id, jpegBase64] of Object.entries(backup.portraits))
    await device.services.portraits.write(id, jpegBase64);
  return device;
}

export function listHomebrewNames(store: AppStore): string[] {
  return Object.values(store.getState().records.homebrew).map(({ data }) => data.entry.name);
}
