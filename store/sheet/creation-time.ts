import type { RootState } from '@/store';
import { selectCharacters } from '@/store/characters';

/** The `createdAt` of a new character. The free tier keeps the oldest, so it is after all others even if the clock is not. */
export function selectNextCreatedAt(state: RootState, deviceTime: number): string {
  const earliestTimes = selectCharacters(state)
    .filter(({ draft }) => !draft)
    .map(({ createdAt }) => Date.parse(createdAt) + 1);
  return new Date(Math.max(deviceTime, ...earliestTimes)).toISOString();
}
