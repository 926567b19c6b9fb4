import type { Store } from '@reduxjs/toolkit';

import type { Services } from '@/services';
import type { RootState } from '@/store';
import {
  getRecordKey,
  getSliceKey,
  PRESERVED_KEY_PREFIX,
  serializeEntry,
  STORED_SLICE_NAMES,
} from '@/store/persistence/format';
import { type Changes, recoverJournal, writeAtomically } from '@/store/persistence/journal';
import { setWriteFailed } from '@/store/persistence/status';
import { RECORD_KINDS } from '@/store/schemas/record';

function listChanges(previous: RootState, next: RootState): Changes {
  const changes: Changes = new Map();
  for (const kind of RECORD_KINDS) {
    const previousEntries = previous.records[kind];
    const nextEntries = next.records[kind];
    if (previousEntries === nextEntries) continue;
    for (const id in nextEntries) {
      if (nextEntries[id] !== previousEntries[id]) changes.set(getRecordKey(kind, id), serializeEntry(nextEntries[id]));
    }
    for (const id in previousEntries) {
      if (!(id in nextEntries)) changes.set(getRecordKey(kind, id), null);
    }
  }
  for (const name of STORED_SLICE_NAMES) {
    if (previous[name] !== next[name]) changes.set(getSliceKey(name), serializeEntry({ data: next[name] }));
  }
  return changes;
}

/**
 * Writes each state change to storage at once. After a failure the unwritten changes are kept and go out with the
 * next change. Returns a function that writes whatever is outstanding and resolves to whether that succeeded.
 */
export function startStorageWriter(
  store: Store<RootState>,
  services: Pick<Services, 'storage' | 'createId'>,
): () => Promise<boolean> {
  const { storage } = services;
  let observedState = store.getState();
  let unwrittenChanges: Changes = new Map();
  let isJournalClean = false;
  let lastWrite = Promise.resolve(true);
  const unreadableValues = new Map(
    observedState.storageStatus.unreadableValues.map(({ key, rawValue }) => [key, rawValue]),
  );

  function queueChange(key: string, value: string | null): void {
    // A value that failed to load moves to a key of its own, in the same atomic write that reuses its key.
    const unreadableValue = unreadableValues.get(key);
    if (unreadableValue !== undefined) {
      unwrittenChanges.set(`${PRESERVED_KEY_PREFIX}${services.createId()}/${key}`, unreadableValue);
      unreadableValues.delete(key);
    }
    unwrittenChanges.set(key, value);
  }

  async function writeChanges(): Promise<boolean> {
    if (unwrittenChanges.size === 0) return true;
    const changes = unwrittenChanges;
    unwrittenChanges = new Map();
    let isWritten = true;
    try {
      if (!isJournalClean) await recoverJournal(storage);
      await writeAtomically(storage, changes);
    } catch {
      isWritten = false;
      unwrittenChanges = new Map([...changes, ...unwrittenChanges]);
    }
    isJournalClean = isWritten;
    if (store.getState().storageStatus.hasWriteFailed === isWritten) store.dispatch(setWriteFailed(!isWritten));
    return isWritten;
  }

  function flushWrites(): Promise<boolean> {
    lastWrite = lastWrite.then(writeChanges);
    return lastWrite;
  }

  store.subscribe(() => {
    const changes = listChanges(observedState, store.getState());
    observedState = store.getState();
    changes.forEach((value, key) => queueChange(key, value));
    if (changes.size > 0) void flushWrites();
  });

  return flushWrites;
}
