import { createSlice } from '@reduxjs/toolkit';

import type { RootState } from '@/store';

const portraitsStatusSlice = createSlice({
  name: 'portraitsStatus',
  initialState: { revision: 0 },
  reducers: {
    incrementPortraitRevision(state) {
      state.revision += 1;
    },
  },
});

export const { incrementPortraitRevision } = portraitsStatusSlice.actions;
export const portraitsStatusReducer = portraitsStatusSlice.reducer;

/** Rises each time sync has downloaded a portrait, so that a view can read its file again. */
export function selectPortraitRevision(state: RootState): number {
  return state.portraitsStatus.revision;
}
