import type { KeyValueStorage } from '@/services/storage';

/** New values by key. `null` removes the key. */
export type Changes = Map<string, string | null>;

/** While this key exists, the staged values are the truth. It lists the keys to remove. */
const COMMIT_KEY = 'journal/commit';
const STAGED_KEY_PREFIX = 'journal/staged/';

async function applyChanges(storage: KeyValueStorage, changes: Changes): Promise<void> {
  const entries = [...changes].filter((entry): entry is [string, string] => entry[1] !== null);
  const removedKeys = listRemovedKeys(changes);
  if (entries.length > 0) await storage.multiSet(entries);
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
}

function listRemovedKeys(changes: Changes): string[] {
  return [...changes.keys()].filter((key) => changes.get(key) === null);
}

function getCommittedChanges(values: Map<string, string>): Changes {
  const commitValue = values.get(COMMIT_KEY);
  if (commitValue === undefined) return new Map();
  const changes: Changes = new Map((JSON.parse(commitValue) as string[]).map((key) => [key, null]));
  for (const [key, value] of values) {
    if (key.startsWith(STAGED_KEY_PREFIX)) changes.set(key.slice(STAGED_KEY_PREFIX.length), value);
  }
  return changes;
}

async function readValues(storage: KeyValueStorage, keys: readonly string[]): Promise<Map<string, string>> {
  const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
  return new Map(entries.filter((entry): entry is [string, string] => entry[1] !== null));
}

async function clearJournal(storage: KeyValueStorage, stagedKeys: string[]): Promise<void> {
  // The commit key goes first: with it still present, a partly removed journal would be replayed.
  await storage.multiRemove([COMMIT_KEY]);
  if (stagedKeys.length > 0) await storage.multiRemove(stagedKeys);
}

/** Reads every value as if an interrupted write had finished. Writes nothing, so it works on a full disk. */
export async function readAllValues(storage: KeyValueStorage): Promise<Map<string, string>> {
  const values = await readValues(storage, await storage.getAllKeys());
  for (const [key, value] of getCommittedChanges(values)) {
    if (value === null) values.delete(key);
    else values.set(key, value);
  }
  return values;
}

/** Finishes a committed write that was interrupted, and discards an uncommitted one. */
export async function recoverJournal(storage: KeyValueStorage): Promise<void> {
  const allKeys = await storage.getAllKeys();
  const stagedKeys = allKeys.filter((key) => key.startsWith(STAGED_KEY_PREFIX));
  if (stagedKeys.length === 0 && !allKeys.includes(COMMIT_KEY)) return;
  await applyChanges(storage, getCommittedChanges(await readValues(storage, [COMMIT_KEY, ...stagedKeys])));
  await clearJournal(storage, stagedKeys);
}

/** Writes all of `changes` or none. Call `recoverJournal` first after a launch or a failure. */
export async function writeAtomically(storage: KeyValueStorage, changes: Changes): Promise<void> {
  if (changes.size === 1) return applyChanges(storage, changes);
  // Each value is staged under a key of its own, because Android limits one value to about 2 MB.
  const stagedChanges: Changes = new Map(
    [...changes].filter(([, value]) => value !== null).map(([key, value]) => [STAGED_KEY_PREFIX + key, value]),
  );
  await applyChanges(storage, stagedChanges);
  await storage.multiSet([[COMMIT_KEY, JSON.stringify(listRemovedKeys(changes))]]);
  await applyChanges(storage, changes);
  await clearJournal(storage, [...stagedChanges.keys()]);
}
