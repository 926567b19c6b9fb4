import { MAX_CHARACTER_NAME_LENGTH } from '@/constants/game';

/** Returns why `name` cannot be saved, in the player's words. Lengths count code points, so every script gets as many. */
export function findNameProblem(name: string): string | undefined {
  const { length } = Array.from(name.trim());
  if (length === 0) return 'Give your character a name.';
  return length > MAX_CHARACTER_NAME_LENGTH ? `Use at most ${MAX_CHARACTER_NAME_LENGTH} characters.` : undefined;
}
