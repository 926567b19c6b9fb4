import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { RootState } from '@/store';

export const clockSchema = z.object({ serverOffsetMs: z.number() });

const clockSlice = createSlice({
  name: 'clock',
  initialState: { serverOffsetMs: 0 },
  reducers: {
    /** The payload is the server's clock minus the device's. */
    setServerOffset(state, action: PayloadAction<number>) {
      state.serverOffsetMs = action.payload;
    },
  },
});

export const { setServerOffset } = clockSlice.actions;
export const clockReducer = clockSlice.reducer;

export function selectCorrectedTime(state: RootState, deviceTime: number): number {
  return deviceTime + state.clock.serverOffsetMs;
}
