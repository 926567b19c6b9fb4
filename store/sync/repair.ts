import type { AppThunk, RootState } from '@/store';
import { getRecordKey } from '@/store/persistence/format';
import { markRepairAttempted } from '@/store/sync/activity';
import type { CallServer } from '@/store/sync/connection';
import { readServerRecords, selectLocalEntry, storeEntries } from '@/store/sync/server-records';

function selectDamagedRecordKeys({ storageStatus }: RootState): string[] {
  return storageStatus.unreadableValues
    .filter(({ key, reason }) => reason === 'damaged' && key.startsWith('record/'))
    .map(({ key }) => key);
}

/**
 * Fetches the server's copy of each record that failed to load, which the cursor has usually passed. It reads the whole
 * account, so it runs once per launch. The storage writer preserves the damaged bytes.
 */
export function repairDamagedRecords(callServer: CallServer): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const damagedKeys = selectDamagedRecordKeys(getState());
    if (damagedKeys.length === 0 || getState().syncActivity.isRepairAttempted) return;
    let since: string | undefined;
    let hasMore = true;
    while (hasMore) {
      const page = await callServer((api, token) => api.pullRecords(token, since));
      const missingRecords = page.records.filter(
        (record) =>
          damagedKeys.includes(getRecordKey(record.kind, record.id)) && !selectLocalEntry(getState().records, record),
      );
      dispatch(storeEntries(dispatch(readServerRecords(missingRecords))));
      since = page.nextSince;
      hasMore = page.hasMore;
    }
    dispatch(markRepairAttempted());
  };
}
