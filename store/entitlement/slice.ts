import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { setSession } from '@/store/account/slice';

export const entitlementSchema = z.object({
  plan: z.enum(['none', 'monthly', 'yearly']),
  expiresAt: z.string().nullable(),
  lastVerifiedAt: z.string().nullable(),
  isAccountOnly: z.boolean().optional(),
  /** Whether `expiresAt` had passed when the clock was last read. */
  isExpired: z.boolean(),
  /** Whether the player has been told of an expiry that the server could not confirm. */
  isExpiryReported: z.boolean().optional(),
});

export type EntitlementState = z.infer<typeof entitlementSchema>;

const initialState: EntitlementState = { plan: 'none', expiresAt: null, lastVerifiedAt: null, isExpired: false };

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    setEntitlement: (_state, action: PayloadAction<EntitlementState>) => action.payload,
    clearEntitlement: () => initialState,
  },
  // It ends in the same write as the session, so neither a kill nor a store outage can keep it.
  extraReducers: (builder) =>
    builder.addCase(setSession, (state, action) =>
      action.payload === null && state.isAccountOnly ? initialState : state,
    ),
});

export const { setEntitlement, clearEntitlement } = entitlementSlice.actions;
export const entitlementReducer = entitlementSlice.reducer;
