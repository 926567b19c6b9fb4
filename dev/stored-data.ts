import type { RootState } from '@/store';
import { getRecordKey, getSliceKey, serializeEntry, type StoredSliceName } from '@/store/persistence/format';
import type { Character } from '@/types/character';
import type { PlayState } from '@/types/play-state';
import type { Favorite, HomebrewRecord, RecordKind, RecordsByKind } from '@/types/record';

export interface StoredData {
  characters?: Character[];
  playStates?: PlayState[];
  favorites?: Favorite[];
  homebrew?: HomebrewRecord[];
  isPaid?: boolean;
  slices?: Partial<Pick<RootState, StoredSliceName>>;
}

const PAID_ENTITLEMENT: RootState['entitlement'] = {
  plan: 'yearly',
  expiresAt: '2099-01-01T00:00:00.000Z',
  lastVerifiedAt: '2026-01-01T00:00:00.000Z',
  isExpired: false,
};

function serializeRecords<Kind extends RecordKind>(
  kind: Kind,
  records: RecordsByKind[Kind][] = [],
): [string, string][] {
  return records.map((data) => [getRecordKey(kind, data.id), serializeEntry({ data, isPending: true })]);
}

/** The storage entries of a device that already holds `data`. */
export function createStorageEntries(data: StoredData): [string, string][] {
  const slices = { ...(data.isPaid && { entitlement: PAID_ENTITLEMENT }), ...data.slices };
  return [
    ...serializeRecords('character', data.characters),
    ...serializeRecords('playState', data.playStates),
    ...serializeRecords('favorite', data.favorites),
    ...serializeRecords('homebrew', data.homebrew),
    ...Object.entries(slices).map(([name, slice]): [string, string] => [
      getSliceKey(name as StoredSliceName),
      serializeEntry({ data: slice }),
    ]),
  ];
}
