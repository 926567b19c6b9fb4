import { getAdjustedUsedCount, getUseCount, type UseCount } from '@/rules/play/counts';
import type { PlayState } from '@/types/play-state';
import type { Sheet, SheetResource } from '@/types/sheet';

export function findResource(sheet: Sheet, resourceId: string): SheetResource | undefined {
  return sheet.resources.find(({ id }) => id === resourceId);
}

/** A resource that the sheet lacks has no uses. */
export function getResourceCount(playState: PlayState, sheet: Sheet, resourceId: string): UseCount {
  return getUseCount(findResource(sheet, resourceId)?.max ?? 0, playState.resourceUsed[resourceId]);
}

/** Adds `delta` to the uses that remain, within 0 and the maximum. */
export function adjustResource(playState: PlayState, sheet: Sheet, resourceId: string, delta: number): PlayState {
  const count = getResourceCount(playState, sheet, resourceId);
  const usedCount = getAdjustedUsedCount(count, delta);
  if (usedCount === count.max - count.remaining) return playState;
  return { ...playState, resourceUsed: { ...playState.resourceUsed, [resourceId]: usedCount } };
}
