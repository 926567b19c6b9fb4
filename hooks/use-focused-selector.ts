import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from '@/hooks/use-store';
import type { RootState } from '@/store';

/** Like `useAppSelector`, but keeps its last result while the screen is covered, so that the screen does not re-render. */
export function useFocusedSelector<Result>(
  selector: (state: RootState) => Result,
  isEqual: (previous: Result, next: Result) => boolean = Object.is,
): Result {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || isEqual(previous, next));
}
