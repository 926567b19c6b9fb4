import { officialContent } from '@/data/content';
import { HOMEBREW_KINDS, listEntries } from '@/rules/homebrew/kinds';
import { collectNameKeys, createCopyName, getNameKey } from '@/rules/homebrew/names';
import { getImportAction, type ImportChoices, type ImportPreview } from '@/store/backup/preview';
import { listReferencedHomebrew, remapIds } from '@/store/backup/references';
import type { HomebrewRecord } from '@/types/record';

export interface HomebrewPlan {
  records: HomebrewRecord[];
  /** The id on this device for each id of the file that changes. */
  newIds: Map<string, string>;
}

/**
 * Returns the entries that this device already has but that must be copied all the same: an imported record uses them,
 * and they use an entry whose id changes. A background must grant the imported feat, not the device's version of it.
 */
function listDependentCopies(
  preview: ImportPreview,
  choices: ImportChoices,
  newIds: Map<string, string>,
): HomebrewRecord[] {
  if (newIds.size === 0) return [];
  const homebrew = preview.homebrew.map(({ record }) => record);
  const importedRecords = [...preview.characters, ...preview.homebrew]
    .filter((item) => getImportAction(item, choices) !== 'skip')
    .map(({ record }) => record);
  const usedRecords = new Set(listReferencedHomebrew(importedRecords, homebrew));
  return preview.homebrew
    .filter(({ record, status }) => status === 'identical' && usedRecords.has(record))
    .map(({ record }) => record)
    .filter((record) => listReferencedHomebrew(record, homebrew).some(({ id }) => newIds.has(id)));
}

/** Renames each of `records` whose name another entry of its kind will have after the import. */
function assignUniqueNames(records: HomebrewRecord[], existingRecords: HomebrewRecord[]): HomebrewRecord[] {
  const writtenIds = new Set(records.map(({ id }) => id));
  return HOMEBREW_KINDS.flatMap((kind) => {
    const keptRecords = existingRecords.filter((record) => record.kind === kind && !writtenIds.has(record.id));
    const nameKeys = collectNameKeys([...listEntries(kind, officialContent), ...keptRecords.map(({ entry }) => entry)]);
    return records
      .filter((record) => record.kind === kind)
      .map((record) => {
        const { entry } = record;
        const name = nameKeys.has(getNameKey(entry.name)) ? createCopyName(entry.name, nameKeys) : entry.name;
        nameKeys.add(getNameKey(name));
        return { ...record, entry: { ...entry, name } } as HomebrewRecord;
      });
  });
}

export function planHomebrew(
  preview: ImportPreview,
  choices: ImportChoices,
  existingRecords: HomebrewRecord[],
  createId: () => string,
): HomebrewPlan {
  const records: HomebrewRecord[] = [];
  const newIds = new Map<string, string>();

  for (const item of preview.homebrew) {
    const { record, existing } = item;
    const action = getImportAction(item, choices);
    if (action !== 'skip') records.push(record);
    if (action === 'keepBoth') {
      if (existing?.id === record.id) newIds.set(record.id, createId());
    } else if (existing && existing.id !== record.id) {
      newIds.set(record.id, existing.id);
    }
  }

  for (const record of listDependentCopies(preview, choices, newIds)) {
    records.push(record);
    newIds.set(record.id, createId());
  }

  return { records: assignUniqueNames(remapIds(records, newIds), existingRecords), newIds };
}
