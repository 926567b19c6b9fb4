import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecordKind, RecordsByKind } from '@/types/record';

/** A record with its sync status. Both are stored under one key, so no crash separates a change from its upload. */
export interface RecordEntry<Kind extends RecordKind = RecordKind> {
  data: RecordsByKind[Kind];
  isPending: boolean;
  /** The `updatedAt` of the version that this device last synced. */
  baseUpdatedAt?: string;
}

export type RecordsState = { [Kind in RecordKind]: Record<string, RecordEntry<Kind>> };

export type EntryUpdate = { [Kind in RecordKind]: { kind: Kind; entry: RecordEntry<Kind> } }[RecordKind];

export function createEmptyRecords(): RecordsState {
  return { character: {}, playState: {}, favorite: {}, homebrew: {} };
}

const recordsSlice = createSlice({
  name: 'records',
  initialState: createEmptyRecords,
  reducers: {
    /** All entries of one action reach storage together or not at all. */
    putEntries(state, action: PayloadAction<EntryUpdate[]>) {
      for (const { kind, entry } of action.payload) state[kind][entry.data.id] = entry;
    },
    /** Erases records from this device without a tombstone. A user's deletion is `deleteRecords`. */
    eraseEntries(state, action: PayloadAction<{ kind: RecordKind; id: string }[]>) {
      for (const { kind, id } of action.payload) delete state[kind][id];
    },
  },
});

export const { putEntries, eraseEntries } = recordsSlice.actions;
export const recordsReducer = recordsSlice.reducer;
