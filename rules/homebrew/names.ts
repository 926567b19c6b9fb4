import { type HomebrewEntry } from '@/rules/homebrew/kinds';
import { MAX_LENGTHS } from '@/rules/homebrew/limits';

/** Two names of one kind collide when this returns the same key for both. */
export function getNameKey(name: string): string {
  return name.trim().toLowerCase();
}

/** Returns the name keys of `entries` other than `ownId`. */
export function collectNameKeys(entries: HomebrewEntry[], ownId?: string): Set<string> {
  return new Set(entries.filter(({ id }) => id !== ownId).map(({ name }) => getNameKey(name)));
}

/** Returns "Name (copy)", "Name (copy 2)" and so on: the first whose key is not in `usedNameKeys`. */
export function createCopyName(
  name: string,
  usedNameKeys: ReadonlySet<string>,
  maxLength: number = MAX_LENGTHS.name,
): string {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' (copy)' : ` (copy ${copyNumber})`;
    // The server refuses text with half of a surrogate pair.
    const stem = name.slice(0, maxLength - suffix.length).replace(/[\uD800-\uDBFF]$/, '');
    const copyName = (stem.trimEnd() + suffix).trimStart();
    if (!usedNameKeys.has(getNameKey(copyName))) return copyName;
  }
}
