import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/store';
import { selectCharacters } from '@/store/characters';
import { getRecordKey } from '@/store/persistence/format';
import type { EntryUpdate, RecordsState } from '@/store/records/slice';
import { selectPendingEntries } from '@/store/sync/queue';
import { getRecordName } from '@/store/sync/record-labels';

export interface SyncProblem {
  key: string;
  /** What the player calls the record. Absent when this device cannot read it. */
  name?: string;
  reason: 'tooLarge' | 'accountFull' | 'refused' | 'portrait' | 'damaged' | 'newerVersion';
}

const REJECTION_REASONS: Record<string, SyncProblem['reason']> = {
  record_too_large: 'tooLarge',
  record_limit_reached: 'accountFull',
};

function getEntryName(records: RecordsState, { kind, entry }: EntryUpdate): string {
  if (kind === 'favorite') return 'A favorite';
  if (kind !== 'playState') return getRecordName(entry.data);
  const character = records.character[entry.data.id]?.data;
  return character ? `${getRecordName(character)} (Play)` : 'A character in Play';
}

/** What the server has refused, and what this version cannot read. Everything else keeps syncing. */
export const selectSyncProblems = createSelector(
  [
    (state: RootState) => state.records,
    selectPendingEntries,
    selectCharacters,
    (state: RootState) => state.syncActivity.rejections,
    (state: RootState) => state.syncActivity.rejectedPortraitIds,
    (state: RootState) => state.sync.unreadableRecords,
  ],
  (records, pendingEntries, characters, rejections, rejectedPortraitIds, unreadableRecords): SyncProblem[] => [
    ...pendingEntries.flatMap((update) => {
      const key = getRecordKey(update.kind, update.entry.data.id);
      if (rejections[key]?.updatedAt !== update.entry.data.updatedAt) return [];
      return { key, name: getEntryName(records, update), reason: REJECTION_REASONS[rejections[key].code] ?? 'refused' };
    }),
    ...characters
      .filter(({ portraitId }) => portraitId && rejectedPortraitIds.includes(portraitId))
      .map((character) => ({ key: character.id, name: getRecordName(character), reason: 'portrait' as const })),
    ...Object.entries(unreadableRecords).map(([key, reason]) => ({ key: `unreadable/${key}`, reason })),
  ],
);
