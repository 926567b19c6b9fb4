import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/hooks/use-store';
import { createPlayState } from '@/rules';
import { selectPlayState } from '@/store/play/selectors';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

/**
 * Reads part of the play state of the character of `sheet`, and re-renders only when that part changes (shallowly).
 * `readValue` does not run for a dispatch that leaves the play state unchanged.
 */
export function usePlayState<Value>(sheet: Sheet, readValue: (playState: PlayState) => Value): Value {
  const readMemoizedValue = useMemo(() => lruMemoize(readValue), [readValue]);
  // The fallback covers the render between deleting a character and unmounting its screen.
  return useAppSelector(
    (state) => readMemoizedValue(selectPlayState(state, sheet.characterId) ?? createPlayState(sheet)),
    shallowEqual,
  );
}
