import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UnreadableReason } from '@/store/schemas/record';

export interface UnreadableValue {
  key: string;
  reason: UnreadableReason;
  rawValue: string;
}

export interface StorageStatus {
  /** Stored values that failed to load. Their bytes stay on the device. */
  unreadableValues: UnreadableValue[];
  hasWriteFailed: boolean;
}

const initialState: StorageStatus = { unreadableValues: [], hasWriteFailed: false };

const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    setWriteFailed(state, action: PayloadAction<boolean>) {
      state.hasWriteFailed = action.payload;
    },
  },
});

export const { setWriteFailed } = storageStatusSlice.actions;
export const storageStatusReducer = storageStatusSlice.reducer;
