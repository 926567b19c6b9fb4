import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PlayCommand } from '@/rules';
import type { RootState } from '@/store';
import { selectRecord } from '@/store/records/selectors';
import type { PlayState } from '@/types/play-state';

export const MAX_LOG_LENGTH = 100;

export interface LogEntry {
  id: string;
  time: number;
  command: PlayCommand;
  /** `title` and `changes` are in the player's words. */
  title: string;
  changes: string[];
  /** What Undo restores. It is dropped once the play state changes outside the log, through a level-up or sync. */
  undoState?: { playState: PlayState; concentrationDcs: number[] };
}

/** Lives in memory only, so that a Play action writes nothing but the play state. */
export interface PlayLog {
  /** Oldest first. */
  entries: LogEntry[];
  /** The concentration saves still to make, oldest first. */
  concentrationDcs: number[];
  /** The `updatedAt` of the play state that the last command or undo saved. */
  savedAt?: string;
}

const EMPTY_LOG: PlayLog = { entries: [], concentrationDcs: [] };

const initialState: Record<string, PlayLog> = {};

const playLogSlice = createSlice({
  name: 'playLog',
  initialState,
  reducers: {
    setPlayLog(state, action: PayloadAction<{ characterId: string; log: PlayLog }>) {
      const { characterId, log } = action.payload;
      state[characterId] = { ...log, entries: log.entries.slice(-MAX_LOG_LENGTH) };
    },
    passConcentrationSave(state, action: PayloadAction<string>) {
      state[action.payload]?.concentrationDcs.shift();
    },
  },
});

export const { setPlayLog, passConcentrationSave } = playLogSlice.actions;
export const playLogReducer = playLogSlice.reducer;

export function selectPlayLog(state: RootState, characterId: string): PlayLog {
  return state.playLog[characterId] ?? EMPTY_LOG;
}

/** Whether the stored play state is the one that the log last saved. */
export function selectIsLogCurrent(state: RootState, characterId: string): boolean {
  return selectPlayLog(state, characterId).savedAt === selectRecord(state, 'playState', characterId)?.updatedAt;
}

export function selectLastLogEntry(state: RootState, characterId: string): LogEntry | undefined {
  return selectPlayLog(state, characterId).entries.at(-1);
}

export function selectCanUndo(state: RootState, characterId: string): boolean {
  return selectIsLogCurrent(state, characterId) && selectLastLogEntry(state, characterId)?.undoState !== undefined;
}

/** The DC of the next concentration save to make, if any. */
export function selectConcentrationDc(state: RootState, characterId: string): number | undefined {
  const isConcentrating = selectRecord(state, 'playState', characterId)?.concentratingOn !== undefined;
  return isConcentrating ? selectPlayLog(state, characterId).concentrationDcs[0] : undefined;
}
