import difference from 'lodash/difference';
import partition from 'lodash/partition';

import type { AppThunk } from '@/store';
import type { Backup } from '@/store/backup/format';
import { planImport } from '@/store/backup/plan';
import { type ImportChoices, selectNeedsSubscription } from '@/store/backup/preview';
import { flushStorage } from '@/store/persistence/thunks';
import { type EntryUpdate, eraseEntries, putEntries } from '@/store/records/slice';
import { saveRecords } from '@/store/records/thunks';
import { parseRecord, SCHEMA_VERSION } from '@/store/schemas/record';
import { selectIsPortraitReferenced, selectUsedPortraitIds } from '@/store/sync/portraits';
import type { TaggedRecord } from '@/types/record';

export type ImportFailure = 'copyFailed' | 'writeFailed';

/** Only `imported` changes the device. */
export type ImportOutcome = 'imported' | 'needsSubscription' | ImportFailure;

/** A homebrew id that is also a word of the format, such as "fire", corrupts the records in which it is remapped. */
function isStorable({ kind, record }: TaggedRecord): boolean {
  return parseRecord(kind, SCHEMA_VERSION, record).isValid;
}

/** Saves `records` in one write. If that fails, restores the previous entries and resolves to `false`. */
function saveOrRollBack(records: TaggedRecord[]): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const previousRecords = getState().records;
    dispatch(saveRecords(records));
    if (await dispatch(flushStorage())) return true;

    const references = records.map(({ kind, record }) => ({ kind, id: record.id }));
    const [replaced, added] = partition(references, ({ kind, id }) => id in previousRecords[kind]);
    dispatch(putEntries(replaced.map(({ kind, id }) => ({ kind, entry: previousRecords[kind][id] }) as EntryUpdate)));
    dispatch(eraseEntries(added));
    await dispatch(flushStorage());
    return false;
  };
}

/** Imports all of `backup` that `choices` keeps, or none of it. */
export function importBackup(backup: Backup, choices: ImportChoices): AppThunk<Promise<ImportOutcome>> {
  return async (dispatch, getState, { createId, portraits }) => {
    if (selectNeedsSubscription(getState(), backup, choices)) return 'needsSubscription';
    const plan = planImport(getState(), backup, choices, createId);
    if (!plan.records.every(isStorable)) return 'copyFailed';
    const prunableIds = selectUsedPortraitIds(getState());
    try {
      // Portraits go first, so that no saved character lacks its picture. One that is already here never changes.
      for (const portraitId of difference([...plan.portraits.keys()], await portraits.listIds())) {
        prunableIds.push(portraitId);
        await portraits.write(portraitId, plan.portraits.get(portraitId) as string);
      }
      return (await dispatch(saveOrRollBack(plan.records))) ? 'imported' : 'writeFailed';
    } catch {
      return 'writeFailed';
    } finally {
      // A file that cannot be deleted only wastes space, so the failure is not shown.
      for (const portraitId of prunableIds.filter((id) => !selectIsPortraitReferenced(getState(), id))) {
        await portraits.remove(portraitId).catch(() => undefined);
      }
    }
  };
}
