import isEqual from 'lodash/isEqual';

import {
  findCommandOffer,
  formatStateChange,
  getCommandTitle,
  getConcentrationDc,
  getDamageTaken,
  listStateChanges,
  needsSummonInput,
  type PlayCommand,
  type PlaySnapshot,
} from '@/rules';
import type { AppThunk } from '@/store';
import { selectAccess } from '@/store/entitlement/access';
import {
  selectCanUndo,
  selectIsLogCurrent,
  selectPlayLog,
  setPlayLog,
  type LogEntry,
  type PlayLog,
} from '@/store/play/log';
import { openPlayOverlay } from '@/store/play/overlays';
import { getCommandResult, selectPlaySnapshot } from '@/store/play/selectors';
import { selectRecord } from '@/store/records/selectors';
import { saveRecords } from '@/store/records/thunks';
import type { PlayState } from '@/types/play-state';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/** The other commands count, so repeating them quickly is deliberate. */
const SINGLE_TAP_COMMAND_TYPES: PlayCommand['type'][] = ['cast', 'performAction', 'shortRest', 'longRest'];

function isDoubleTap(lastEntry: LogEntry | undefined, command: PlayCommand, time: number): boolean {
  if (!lastEntry || !SINGLE_TAP_COMMAND_TYPES.includes(command.type)) return false;
  return Math.abs(time - lastEntry.time) < DOUBLE_TAP_INTERVAL_MS && isEqual(lastEntry.command, command);
}

function getNextConcentrationDcs(
  dcs: number[],
  command: PlayCommand,
  previous: PlaySnapshot,
  next: PlaySnapshot,
): number[] {
  const spellId = next.playState.concentratingOn;
  if (spellId === undefined || spellId !== previous.playState.concentratingOn) return [];
  if (command.type !== 'damage') return dcs;
  return [...dcs, getConcentrationDc(getDamageTaken(previous.sheet, command.amount, command.damageType))];
}

function savePlayState(playState: PlayState, log: PlayLog): AppThunk {
  return (dispatch, getState) => {
    dispatch(saveRecords([{ kind: 'playState', record: playState }]));
    const savedAt = selectRecord(getState(), 'playState', playState.id)?.updatedAt;
    dispatch(setPlayLog({ characterId: playState.id, log: { ...log, savedAt } }));
  };
}

/** Opens the creature picker if `command` summons and does not say what. Returns whether it did. */
export function requestSummonInput(characterId: string, command: PlayCommand): AppThunk<boolean> {
  return (dispatch, getState) => {
    if ((command.type !== 'cast' && command.type !== 'performAction') || command.creatureIds) return false;
    const snapshot = selectPlaySnapshot(getState(), characterId);
    const offer = snapshot && findCommandOffer(snapshot.playState, snapshot.sheet, command);
    if (!offer || !needsSummonInput(offer)) return false;
    dispatch(openPlayOverlay({ kind: 'summon', command }));
    return true;
  };
}

/** Applies, saves and logs `command`. Returns whether it took effect. */
export function executePlayCommand(characterId: string, command: PlayCommand): AppThunk<boolean> {
  return (dispatch, getState, { createId, getTime }) => {
    const state = getState();
    const time = getTime();
    const { entries, concentrationDcs } = selectPlayLog(state, characterId);
    if (selectAccess(state).readOnlyCharacterIds.has(characterId) || isDoubleTap(entries.at(-1), command, time)) {
      return false;
    }
    const previous = selectPlaySnapshot(state, characterId);
    const next = getCommandResult(state, characterId, command);
    if (!previous || !next) return false;

    const entry: LogEntry = {
      id: createId(),
      time,
      command,
      title: getCommandTitle(command, previous.sheet, next.sheet),
      changes: listStateChanges(previous, next).map(formatStateChange),
      undoState: { playState: previous.playState, concentrationDcs },
    };
    const earlierEntries = selectIsLogCurrent(state, characterId)
      ? entries
      : entries.map((earlierEntry) => ({ ...earlierEntry, undoState: undefined }));
    dispatch(
      savePlayState(next.playState, {
        entries: [...earlierEntries, entry],
        concentrationDcs: getNextConcentrationDcs(concentrationDcs, command, previous, next),
      }),
    );
    return true;
  };
}

/** Takes back the last logged command, and removes it from the log. */
export function undoPlayCommand(characterId: string): AppThunk {
  return (dispatch, getState) => {
    const { entries } = selectPlayLog(getState(), characterId);
    const undoState = entries.at(-1)?.undoState;
    if (!undoState || !selectCanUndo(getState(), characterId)) return;
    const { playState, concentrationDcs } = undoState;
    dispatch(savePlayState(playState, { entries: entries.slice(0, -1), concentrationDcs }));
  };
}
