import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'react-redux';

import { useAppSelector } from '@/hooks/use-store';
import { useTrailingValue } from '@/hooks/use-trailing-value';
import type { RootState } from '@/store';

/** Whether `useFocusedSelector` still returns what it returned before the screen was covered. */
export function useIsSelectorPaused(): boolean {
  const isFocused = useIsFocused();
  return !useTrailingValue(isFocused) || !isFocused;
}

/**
 * Like `useAppSelector`, but keeps its last result while the screen is covered, so that the screen does not re-render.
 * It catches up once the return to the screen has been painted.
 */
export function useFocusedSelector<Result>(
  selector: (state: RootState) => Result,
  isEqual: (previous: Result, next: Result) => boolean = Object.is,
): Result {
  const isPaused = useIsSelectorPaused();
  const store = useStore<RootState>();
  // Reading the state as it was lets a memoized selector skip its work, such as deriving a sheet that nobody sees.
  const pausedState = useMemo(() => (isPaused ? store.getState() : undefined), [isPaused, store]);
  return useAppSelector(
    (state) => selector(pausedState ?? state),
    (previous, next) => isPaused || isEqual(previous, next),
  );
}
