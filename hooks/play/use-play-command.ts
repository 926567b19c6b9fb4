import isEqual from 'lodash/isEqual';

import { triggerHaptic } from '@/hooks/play/haptics';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { listStateChanges, type PlayCommand, type StateChange } from '@/rules';
import { getCommandResult, selectPlaySnapshot } from '@/store/play/selectors';
import { executePlayCommand, requestSummonInput, undoPlayCommand } from '@/store/play/thunks';

/**
 * Returns a function that executes a command with haptic feedback, and tells whether it took effect.
 * A command that summons waits in the creature picker instead.
 */
export function usePlayCommand(characterId: string): (command: PlayCommand) => boolean {
  const dispatch = useAppDispatch();
  return (command) => {
    if (dispatch(requestSummonInput(characterId, command))) return false;
    const isApplied = dispatch(executePlayCommand(characterId, command));
    if (isApplied) triggerHaptic(command.type === 'damage' ? 'heavy' : 'light');
    return isApplied;
  };
}

export function useUndo(characterId: string): () => void {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(undoPlayCommand(characterId));
    triggerHaptic();
  };
}

/** What `command` would change, or `undefined` when the rules refuse it. */
export function useCommandPreview(characterId: string, command: PlayCommand): StateChange[] | undefined {
  return useAppSelector((state) => {
    const previous = selectPlaySnapshot(state, characterId);
    const next = getCommandResult(state, characterId, command);
    return previous && next && listStateChanges(previous, next);
  }, isEqual);
}
