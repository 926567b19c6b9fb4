import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Markdown from 'react-native-markdown-display';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { useStore } from 'react-redux';

import { RulesText } from '@/components/markdown/rules-text';
import type { RootState } from '@/store';
import { selectCharacters } from '@/store/characters';
import { selectPlaySheet } from '@/store/play/selectors';

const START_DELAY_MS = 1000;
/** Leaves room for input between two steps. */
const STEP_DELAY_MS = 50;

/** In the order that a player needs them. With inline requires, reading an export is what evaluates its module. */
const PRELOAD_STEPS: ((state: RootState) => unknown)[] = [
  () => Svg,
  () => RulesText,
  () => Markdown,
  () => Animated,
  () => GestureDetector,
  () => ReanimatedSwipeable,
  (state) => selectPlaySheet(state, selectCharacters(state)[0]?.id ?? ''),
  () => BottomSheet,
];

/** Loads the large libraries and the first character's sheet after start-up, so that no first tap waits for them. */
export function usePreload(): void {
  const store = useStore<RootState>();
  useEffect(() => {
    function runStep(index: number): void {
      PRELOAD_STEPS[index](store.getState());
      if (index + 1 < PRELOAD_STEPS.length) timeoutId = setTimeout(runStep, STEP_DELAY_MS, index + 1);
    }
    let timeoutId = setTimeout(runStep, START_DELAY_MS, 0);
    return () => clearTimeout(timeoutId);
  }, [store]);
}
