import { useOpenOverlay } from '@/hooks/play/use-open-overlay';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import { needsActionInput, type ActionInput } from '@/rules';
import type { SheetAction } from '@/types/sheet';

type PerformAction = (action: SheetAction, input?: Omit<ActionInput, 'actionId'>, slotLevel?: number) => void;

/** Returns a function that performs an action, then opens its dice if their result goes to this character. */
export function usePerformAction(characterId: string): PerformAction {
  const executeCommand = usePlayCommand(characterId);
  const openOverlay = useOpenOverlay();
  return ({ definition: { id: actionId }, rolls }, input, slotLevel) => {
    const isApplied = executeCommand({ type: 'performAction', actionId, ...input });
    if (isApplied && rolls.some(({ isSelf, dice }) => isSelf && dice))
      openOverlay({ kind: 'action', actionId, slotLevel });
  };
}

/** Returns a function that performs an action at once, or first asks for what it needs. */
export function useStartAction(characterId: string): (action: SheetAction) => void {
  const performAction = usePerformAction(characterId);
  const openOverlay = useOpenOverlay();
  return (action) => {
    if (needsActionInput(action.definition)) openOverlay({ kind: 'actionInput', actionId: action.definition.id });
    else performAction(action);
  };
}
