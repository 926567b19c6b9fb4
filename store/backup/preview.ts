import { createSelector } from '@reduxjs/toolkit';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';

import { getNameKey } from '@/rules/homebrew/names';
import type { RootState } from '@/store';
import type { Backup } from '@/store/backup/format';
import { selectAccess } from '@/store/entitlement/access';
import { listLiveRecords } from '@/store/records/selectors';
import type { RecordsState } from '@/store/records/slice';
import type { Character } from '@/types/character';
import type { PlayState } from '@/types/play-state';
import type { Favorite, HomebrewRecord, UserRecord } from '@/types/record';

/** `deleted` means that this device holds a tombstone with the record's id. */
export type ImportStatus = 'new' | 'deleted' | 'identical' | 'collision';

export type ImportAction = 'add' | 'keepBoth' | 'replace' | 'skip';

/** The player's decisions by `ImportItem.key`. */
export type ImportChoices = Record<string, ImportAction | undefined>;

export interface ImportItem<Data extends UserRecord> {
  key: string;
  record: Data;
  /** The record on this device that `record` equals or collides with. */
  existing?: Data;
  status: ImportStatus;
}

export interface CharacterItem extends ImportItem<Character> {
  playState?: PlayState;
}

export type HomebrewItem = ImportItem<HomebrewRecord>;

export interface ImportPreview {
  characters: CharacterItem[];
  homebrew: HomebrewItem[];
  /** The favorites that this device lacks. */
  favorites: Favorite[];
}

/** The first action of each status is its default. */
export const ALLOWED_ACTIONS: Record<ImportStatus, ImportAction[]> = {
  new: ['add', 'skip'],
  deleted: ['add', 'skip'],
  identical: ['skip'],
  collision: ['keepBoth', 'replace', 'skip'],
};

/** Sync can change an item's status after the player chose, so a choice that no longer fits yields the default. */
export function getImportAction({ key, status }: ImportItem<UserRecord>, choices: ImportChoices): ImportAction {
  const actions = ALLOWED_ACTIONS[status];
  return actions.find((action) => action === choices[key]) ?? actions[0];
}

/** Drops the timestamps, which an import rewrites, and the `undefined` properties, which a file cannot hold. */
function normalizeContent(data: unknown): unknown {
  return JSON.parse(
    JSON.stringify(data, (key, value) => (key === 'updatedAt' || key === 'createdAt' ? undefined : value)),
  );
}

function getStatus(hasTombstone: boolean, importedData: UserRecord[], existingData: UserRecord[]): ImportStatus {
  if (existingData.length === 0) return hasTombstone ? 'deleted' : 'new';
  return isEqual(normalizeContent(importedData), normalizeContent(existingData)) ? 'identical' : 'collision';
}

function indexById<Data extends UserRecord>(records: Data[]): Map<string, Data> {
  return new Map(records.map((record) => [record.id, record]));
}

function listCharacterItems(records: RecordsState, backup: Backup): CharacterItem[] {
  const existingCharacters = indexById(listLiveRecords(records.character));
  const existingPlayStates = indexById(listLiveRecords(records.playState));
  const playStates = indexById(backup.playStates);
  return backup.characters.map((record) => {
    const existing = existingCharacters.get(record.id);
    const playState = playStates.get(record.id);
    const status = getStatus(
      record.id in records.character,
      compact([record, playState]),
      existing ? compact([existing, existingPlayStates.get(record.id)]) : [],
    );
    return { key: `character/${record.id}`, record, playState, existing, status };
  });
}

function getKindAndName({ kind, entry }: HomebrewRecord): string {
  return `${kind}/${getNameKey(entry.name)}`;
}

/** An entry collides with the one that has its id, or else with one of its kind and name that the file lacks. */
function listHomebrewItems(records: RecordsState, backup: Backup): HomebrewItem[] {
  const existingRecords = listLiveRecords(records.homebrew);
  const existingById = indexById(existingRecords);
  const importedById = indexById(backup.homebrew);
  const existingByName = new Map(
    existingRecords.filter(({ id }) => !importedById.has(id)).map((record) => [getKindAndName(record), record]),
  );
  return backup.homebrew.map((record) => {
    const existing = existingById.get(record.id) ?? existingByName.get(getKindAndName(record));
    // One existing entry cannot be replaced twice.
    if (existing) existingByName.delete(getKindAndName(existing));
    const status = getStatus(record.id in records.homebrew, [record], compact([existing]));
    return { key: `homebrew/${record.id}`, record, existing, status };
  });
}

export const selectImportPreview = createSelector(
  [(state: RootState) => state.records, (_state: RootState, backup: Backup) => backup],
  (records, backup): ImportPreview => {
    const existingFavorites = indexById(listLiveRecords(records.favorite));
    return {
      characters: listCharacterItems(records, backup),
      homebrew: listHomebrewItems(records, backup),
      favorites: backup.favorites.filter(({ id }) => !existingFavorites.has(id)),
    };
  },
);

/** Whether `action` gives this device one more finished character. */
export function isFinishedCharacterAdded({ record, existing }: CharacterItem, action: ImportAction): boolean {
  if (action === 'skip' || record.draft) return false;
  return action !== 'replace' || existing?.draft === true;
}

/** Whether the import would add more finished characters than the player's tier has room for. */
export function selectNeedsSubscription(state: RootState, backup: Backup, choices: ImportChoices): boolean {
  const { isPaid, canAddCharacter } = selectAccess(state);
  const addedItems = selectImportPreview(state, backup).characters.filter((item) =>
    isFinishedCharacterAdded(item, getImportAction(item, choices)),
  );
  return !isPaid && addedItems.length > (canAddCharacter ? 1 : 0);
}
