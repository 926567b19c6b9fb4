import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/hooks/use-store';
import { createPlayState } from '@/rules';
import { selectPlayState } from '@/store/play/selectors';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

/** Reads part of the play state of the character of `sheet`, and re-renders only when that part changes (shallowly). */
export function usePlayState<Value>(sheet: Sheet, readValue: (playState: PlayState) => Value): Value {
  // The fallback covers the render between deleting a character and unmounting its screen.
  return useAppSelector(
    (state) => readValue(selectPlayState(state, sheet.characterId) ?? createPlayState(sheet)),
    shallowEqual,
  );
}
