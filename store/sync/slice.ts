import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { SCHEMA_VERSION } from '@/store/schemas/record';

const recoverableVersionSchema = z.object({
  id: z.string(),
  kind: z.enum(['character', 'homebrew']),
  recordId: z.string(),
  name: z.string(),
  summary: z.string(),
  updatedAt: z.string(),
  portraitId: z.string().optional(),
  /** Whether the player has been shown this version. */
  isSeen: z.boolean(),
});

export const syncSchema = z.object({
  isEnabled: z.boolean(),
  /** The account that this device's records have been synced with. */
  ownerAccountId: z.string().nullable(),
  /** Whether the owner has refused this device's token since the last sync, as a deleted account does. */
  mayOwnerBeDeleted: z.boolean().optional(),
  /** The last `nextSince`, and the `SCHEMA_VERSION` that read the records before it. */
  cursor: z.object({ since: z.string(), schemaVersion: z.int() }).nullable(),
  lastSyncedAt: z.string().nullable(),
  uploadedPortraitIds: z.array(z.string()),
  /** Records on the server that this version cannot read, by record key. */
  unreadableRecords: z.record(z.string(), z.enum(['damaged', 'newerVersion'])),
  /** Versions that lost a conflict. The data of each is under a storage key of its own. */
  recoverableVersions: z.array(recoverableVersionSchema),
});

export type SyncState = z.infer<typeof syncSchema>;
export type RecoverableVersion = z.infer<typeof recoverableVersionSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  isEnabled: true,
  ownerAccountId: null,
  cursor: null,
  lastSyncedAt: null,
  uploadedPortraitIds: [],
  unreadableRecords: {},
  recoverableVersions: [],
};

const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_SYNC_STATE,
  reducers: {
    setSyncEnabled(state, action: PayloadAction<boolean>) {
      state.isEnabled = action.payload;
    },
    /** Forgets all that is known of the server, and makes the payload the owner. */
    resetSyncOwner: ({ isEnabled, recoverableVersions }, action: PayloadAction<string>) => ({
      ...INITIAL_SYNC_STATE,
      isEnabled,
      recoverableVersions,
      ownerAccountId: action.payload,
    }),
    advanceCursor(state, action: PayloadAction<string>) {
      if (state.cursor?.since === action.payload && state.cursor.schemaVersion === SCHEMA_VERSION) return;
      state.cursor = { since: action.payload, schemaVersion: SCHEMA_VERSION };
    },
    completeSync(state, action: PayloadAction<string>) {
      state.lastSyncedAt = action.payload;
      state.mayOwnerBeDeleted = false;
    },
    markOwnerPossiblyDeleted(state) {
      state.mayOwnerBeDeleted = true;
    },
    setPortraitUploaded(state, action: PayloadAction<{ portraitId: string; isUploaded: boolean }>) {
      const { portraitId, isUploaded } = action.payload;
      const otherIds = state.uploadedPortraitIds.filter((id) => id !== portraitId);
      state.uploadedPortraitIds = isUploaded ? [...otherIds, portraitId] : otherIds;
    },
    /** Without `reason`, the record is readable. */
    setRecordUnreadable(state, action: PayloadAction<{ key: string; reason?: 'damaged' | 'newerVersion' }>) {
      const { key, reason } = action.payload;
      if (reason) state.unreadableRecords[key] = reason;
      else delete state.unreadableRecords[key];
    },
    addRecoverableVersion(state, action: PayloadAction<RecoverableVersion>) {
      if (!state.recoverableVersions.some(({ id }) => id === action.payload.id))
        state.recoverableVersions.unshift(action.payload);
    },
    removeRecoverableVersion(state, action: PayloadAction<string>) {
      state.recoverableVersions = state.recoverableVersions.filter(({ id }) => id !== action.payload);
    },
    markVersionsSeen(state) {
      for (const version of state.recoverableVersions) version.isSeen = true;
    },
  },
});

export const {
  setSyncEnabled,
  resetSyncOwner,
  advanceCursor,
  completeSync,
  markOwnerPossiblyDeleted,
  setPortraitUploaded,
  setRecordUnreadable,
  addRecoverableVersion,
  removeRecoverableVersion,
  markVersionsSeen,
} = syncSlice.actions;
export const syncReducer = syncSlice.reducer;
