import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const sessionSchema = z.object({
  accountId: z.string(),
  email: z.string(),
  /** Whether the server has refused the token. The token itself is only in the secure store. */
  isExpired: z.boolean(),
});

export const accountSchema = z.object({ session: sessionSchema.nullable() });

export type Session = z.infer<typeof sessionSchema>;

const initialState: z.infer<typeof accountSchema> = { session: null };

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setSession(state, action: PayloadAction<Session | null>) {
      state.session = action.payload;
    },
    expireSession(state) {
      if (state.session) state.session.isExpired = true;
    },
  },
});

export const { setSession, expireSession } = accountSlice.actions;
export const accountReducer = accountSlice.reducer;
