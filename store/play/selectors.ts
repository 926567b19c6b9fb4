import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import {
  createPlayState,
  deriveSheet,
  reconcilePlayState,
  runPlayCommand,
  type PlayCommand,
  type PlaySnapshot,
  type SheetDeriver,
} from '@/rules';
import type { RootState } from '@/store';
import { selectCharacter, selectSheet } from '@/store/characters';
import { selectContent } from '@/store/content';
import { selectRecord } from '@/store/records/selectors';
import type { Character } from '@/types/character';
import type { Content } from '@/types/content';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

/** Keyed by only the fields that change a sheet, so spending a slot or taking damage keeps the same `Sheet` object. */
const deriveSheetOnce = weakMapMemoize(
  (
    character: Character,
    content: Content,
    conditions: PlayState['conditions'],
    activeEffects: PlayState['activeEffects'],
    exhaustionLevel: PlayState['exhaustionLevel'],
    lifeStatus: PlayState['lifeStatus'],
  ): Sheet => deriveSheet(character, content, { conditions, activeEffects, exhaustionLevel, lifeStatus }),
);

const selectSheetDeriver = createSelector(
  [selectCharacter, selectContent],
  (character, content): SheetDeriver | undefined =>
    character &&
    (({ conditions, activeEffects, exhaustionLevel, lifeStatus }) =>
      deriveSheetOnce(character, content, conditions, activeEffects, exhaustionLevel, lifeStatus)),
);

const selectRestedPlayState = createSelector([selectSheet], (sheet) => sheet && createPlayState(sheet));

function selectUncheckedPlayState(state: RootState, characterId: string): PlayState | undefined {
  return selectRecord(state, 'playState', characterId) ?? selectRestedPlayState(state, characterId);
}

/**
 * The character's play state, and the sheet with its conditions and active effects. A character that has not been played
 * is fully rested. A stored state is clamped, because sync and homebrew edits can lower a maximum without touching it.
 */
export const selectPlaySnapshot = createSelector(
  [selectUncheckedPlayState, selectSheetDeriver],
  (uncheckedState, getSheet): PlaySnapshot | undefined => {
    if (!uncheckedState || !getSheet) return undefined;
    const sheet = getSheet(uncheckedState);
    const playState = reconcilePlayState(uncheckedState, sheet, sheet);
    return { playState, sheet: getSheet(playState) };
  },
);

export function selectPlayState(state: RootState, characterId: string): PlayState | undefined {
  return selectPlaySnapshot(state, characterId)?.playState;
}

export function selectPlaySheet(state: RootState, characterId: string): Sheet | undefined {
  return selectPlaySnapshot(state, characterId)?.sheet;
}

/** What `command` would lead to, or `undefined` when the rules refuse it. Not memoized. */
export function getCommandResult(
  state: RootState,
  characterId: string,
  command: PlayCommand,
): PlaySnapshot | undefined {
  const playState = selectPlayState(state, characterId);
  const getSheet = selectSheetDeriver(state, characterId);
  if (!playState || !getSheet) return undefined;
  const nextState = runPlayCommand(playState, command, getSheet);
  return nextState === playState ? undefined : { playState: nextState, sheet: getSheet(nextState) };
}
