import { useOpenOverlay } from '@/hooks/play/use-open-overlay';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import type { ActionInput } from '@/rules';
import type { SheetAction } from '@/types/sheet';

type PerformAction = (input?: Omit<ActionInput, 'actionId'>, slotLevel?: number) => void;

/** Returns a function that performs `action`, then opens its dice if their result goes to this character. */
export function usePerformAction(characterId: string, { definition, rolls }: SheetAction): PerformAction {
  const executeCommand = usePlayCommand(characterId);
  const openOverlay = useOpenOverlay();
  const actionId = definition.id;
  return (input, slotLevel) => {
    const isApplied = executeCommand({ type: 'performAction', actionId, ...input });
    if (isApplied && rolls.some(({ isSelf, dice }) => isSelf && dice))
      openOverlay({ kind: 'action', actionId, slotLevel });
  };
}
