import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiErrorCode } from '@/services/api/api-error';
import type { SyncRecord } from '@/services/api/types';
import { setSession } from '@/store/account/slice';

/** `offline` also covers a slow or failing server. `paused` follows a 403. */
export type SyncFailure = 'offline' | 'paused';

export interface Rejection {
  /** The refused version. A later edit is pushed again. */
  updatedAt: string;
  code: ApiErrorCode;
}

/** What sync has met since launch. It is not stored. */
interface SyncActivity {
  isRunning: boolean;
  isRepairAttempted: boolean;
  failure?: SyncFailure;
  /** Rises each time the player asks for a sync. */
  requestCount: number;
  /** By record key. */
  rejections: Record<string, Rejection>;
  rejectedPortraitIds: string[];
  /** The versions of the last push whose reply has not arrived, by record key. */
  unconfirmedRecords: Record<string, SyncRecord>;
}

const initialState: SyncActivity = {
  isRunning: false,
  isRepairAttempted: false,
  requestCount: 0,
  rejections: {},
  rejectedPortraitIds: [],
  unconfirmedRecords: {},
};

const syncActivitySlice = createSlice({
  name: 'syncActivity',
  initialState,
  reducers: {
    setSyncRunning(state, action: PayloadAction<boolean>) {
      state.isRunning = action.payload;
    },
    markRepairAttempted(state) {
      state.isRepairAttempted = true;
    },
    setSyncFailure(state, action: PayloadAction<SyncFailure | undefined>) {
      state.failure = action.payload;
    },
    /** Syncs at once, and tries again whatever the server has refused. */
    requestSync(state) {
      state.requestCount += 1;
      state.rejections = {};
      state.rejectedPortraitIds = [];
    },
    rejectRecord(state, action: PayloadAction<{ key: string; rejection: Rejection }>) {
      state.rejections[action.payload.key] = action.payload.rejection;
    },
    rejectPortrait(state, action: PayloadAction<string>) {
      state.rejectedPortraitIds.push(action.payload);
    },
    setUnconfirmedRecords(state, action: PayloadAction<Record<string, SyncRecord>>) {
      state.unconfirmedRecords = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(setSession, ({ requestCount }) => ({ ...initialState, requestCount })),
});

export const {
  setSyncRunning,
  markRepairAttempted,
  setSyncFailure,
  requestSync,
  rejectRecord,
  rejectPortrait,
  setUnconfirmedRecords,
} = syncActivitySlice.actions;
export const syncActivityReducer = syncActivitySlice.reducer;
