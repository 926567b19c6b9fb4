import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { SwipeToDelete } from '@/components/characters/swipe-to-delete';
import { RulesText } from '@/components/markdown/rules-text';
import { AppButton } from '@/components/ui/app-button';
import { GradientFill } from '@/components/ui/gradient-fill';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { SheetPanel } from '@/components/ui/sheet-panel';
import { useServices } from '@/hooks/use-services';
import type { RootState } from '@/store';
import { selectCharacters } from '@/store/characters';
import { selectPlaySheet } from '@/store/play/selectors';

const START_DELAY_MS = 1000;
/** Leaves room for input between two steps. */
const STEP_DELAY_MS = 50;

/**
 * In the order that a player needs them. With inline requires, reading a named import evaluates its module and the
 * library behind it. A default import would be evaluated with this file, during start-up.
 */
const PRELOAD_STEPS: ((state: RootState) => unknown)[] = [
  () => [GradientFill, AppButton],
  () => RulesText,
  () => ModalSheet,
  () => SwipeToDelete,
  (state) => selectPlaySheet(state, selectCharacters(state)[0]?.id ?? ''),
  () => SheetPanel,
];

/** Loads the large libraries and the first character's sheet after start-up, so that no first tap waits for them. */
export function usePreload(): void {
  const store = useStore<RootState>();
  const { crashReporter } = useServices();
  useEffect(() => {
    function runStep(index: number): void {
      try {
        PRELOAD_STEPS[index](store.getState());
      } catch (error) {
        // No error boundary catches an error in a timer, so it would end the app after every launch.
        crashReporter.reportError(error);
      }
      if (index + 1 < PRELOAD_STEPS.length) timeoutId = setTimeout(runStep, STEP_DELAY_MS, index + 1);
    }
    let timeoutId = setTimeout(runStep, START_DELAY_MS, 0);
    return () => clearTimeout(timeoutId);
  }, [store, crashReporter]);
}
