import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SummonCommand } from '@/rules';

/** A sheet that opens above the Play screen. */
export type PlayOverlay =
  | { kind: 'breakdown'; valueKey: string }
  | { kind: 'hitPoints' }
  | { kind: 'deathSave' }
  | { kind: 'concentrationSave' }
  | { kind: 'conditions' }
  | { kind: 'effects' }
  | { kind: 'rest' }
  | { kind: 'log' }
  | { kind: 'form' }
  | { kind: 'summon'; command: SummonCommand }
  | { kind: 'companion'; companionId: string }
  | { kind: 'companionHitPoints'; companionId: string }
  | { kind: 'newCounter' }
  | { kind: 'resource'; resourceId: string }
  | { kind: 'resourceAmount'; resourceId: string }
  | { kind: 'attack'; attackId: string; isExtraAttack: boolean }
  | { kind: 'cast'; castableId: string }
  | { kind: 'spell'; castableId: string; slotLevel?: number }
  | { kind: 'activeSpell'; spellId: string }
  | { kind: 'actionInput'; actionId: string }
  | { kind: 'action'; actionId: string; slotLevel?: number };

const initialState: PlayOverlay[] = [];

/** The open sheets, bottom first. */
const playOverlaysSlice = createSlice({
  name: 'playOverlays',
  initialState,
  reducers: {
    /** Replaces an open sheet of the same kind, so a double tap opens one. */
    openPlayOverlay: (state, action: PayloadAction<PlayOverlay>) => [
      ...state.filter(({ kind }) => kind !== action.payload.kind),
      action.payload,
    ],
    closePlayOverlay: (state, action: PayloadAction<PlayOverlay['kind']>) =>
      state.filter(({ kind }) => kind !== action.payload),
    closeAllPlayOverlays: () => initialState,
  },
});

export const { openPlayOverlay, closePlayOverlay, closeAllPlayOverlays } = playOverlaysSlice.actions;
export const playOverlaysReducer = playOverlaysSlice.reducer;
