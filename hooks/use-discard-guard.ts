import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';

export interface DiscardPrompt {
  onConfirm: () => void;
  onCancel: () => void;
}

export interface DiscardGuard {
  /** Set while an attempt to leave with unsaved changes awaits the player's answer. */
  discardPrompt?: DiscardPrompt;
  /** Lifts the guard and calls `leave`. Later calls do nothing, so a double tap on Save leaves once. */
  leaveUnguarded: (leave: () => void) => void;
}

/** Blocks every way of leaving the screen while `hasUnsavedChanges`, until the player confirms `discardPrompt`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useAppNavigation();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function leaveUnguarded(leave: () => void): void {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    leave();
  }

  const discardPrompt = blockedAction && {
    onConfirm: () => {
      setBlockedAction(undefined);
      navigation.dispatch(blockedAction);
    },
    onCancel: () => setBlockedAction(undefined),
  };
  return { discardPrompt, leaveUnguarded };
}
