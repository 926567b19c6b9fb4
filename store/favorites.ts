import { createSelector } from '@reduxjs/toolkit';

import type { AppThunk, RootState } from '@/store';
import { listLiveRecords, selectRecord } from '@/store/records/selectors';
import { saveRecords } from '@/store/records/thunks';
import type { FavoriteKind } from '@/types/record';

function getFavoriteId(kind: FavoriteKind, refId: string): string {
  return `${kind}:${refId}`;
}

export function selectIsFavorite(state: RootState, kind: FavoriteKind, refId: string): boolean {
  return selectRecord(state, 'favorite', getFavoriteId(kind, refId)) !== undefined;
}

export const selectFavoriteRefIds = createSelector(
  [(state: RootState) => state.records.favorite, (_state: RootState, kind: FavoriteKind) => kind],
  (entries, kind): ReadonlySet<string> =>
    new Set(
      listLiveRecords(entries)
        .filter((favorite) => favorite.kind === kind)
        .map((favorite) => favorite.refId),
    ),
);

export function toggleFavorite(kind: FavoriteKind, refId: string): AppThunk {
  return (dispatch, getState, services) => {
    const id = getFavoriteId(kind, refId);
    const current = selectRecord(getState(), 'favorite', id);
    const createdAt = new Date(services.getTime()).toISOString();
    const record = current
      ? { ...current, deleted: true }
      : { id, kind, refId, createdAt, updatedAt: createdAt, deleted: false };
    dispatch(saveRecords([{ kind: 'favorite', record }]));
  };
}
