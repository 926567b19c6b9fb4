import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  keepsScreenAwake: z.boolean(),
  indexesSpells: z.boolean(),
  /** Identifies the spells that the device's search holds, so that indexing repeats only when they change. */
  searchIndexSignature: z.string(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = {
  theme: 'system',
  keepsScreenAwake: true,
  indexesSpells: true,
  searchIndexSignature: '',
};

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { updatePreferences } = preferencesSlice.actions;
export const preferencesReducer = preferencesSlice.reducer;
