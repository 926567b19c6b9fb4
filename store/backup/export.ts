import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type { AppThunk, RootState } from '@/store';
import {
  type Backup,
  BACKUP_FILE_SUFFIX,
  jpegBase64Schema,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  serializeBackup,
} from '@/store/backup/format';
import { listReferencedHomebrew } from '@/store/backup/references';
import { selectCharacter, selectCharacters } from '@/store/characters';
import { selectHomebrewRecords } from '@/store/content';
import { showToast } from '@/store/overlays';
import { listLiveRecords, selectRecord } from '@/store/records/selectors';
import type { Character } from '@/types/character';
import type { PlayState } from '@/types/play-state';
import { createFileName } from '@/utils/backup/file-name';

type BackupRecords = Omit<Backup, 'exportedAt' | 'portraits'>;

function selectPlayStates(state: RootState, characters: Character[]): PlayState[] {
  return compact(characters.map(({ id }) => selectRecord(state, 'playState', id)));
}

function createBackup(records: BackupRecords): AppThunk<Promise<Backup>> {
  return async (_dispatch, _getState, services) => {
    const portraits: Backup['portraits'] = {};
    for (const portraitId of uniq(compact(records.characters.map((character) => character.portraitId)))) {
      // A missing or corrupt portrait is left out, because an import would reject the whole file for it.
      const jpegBase64 = jpegBase64Schema.safeParse(await services.portraits.read(portraitId));
      if (jpegBase64.success) portraits[portraitId] = jpegBase64.data;
    }
    return { exportedAt: new Date(services.getTime()).toISOString(), ...records, portraits };
  };
}

/** Opens the share sheet with `records` as a file named after `title`. A failure is shown as a toast. */
function shareRecords(title: string, records: BackupRecords): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { files }) => {
    try {
      const json = serializeBackup(await dispatch(createBackup(records)));
      if (json.length > MAX_BACKUP_BYTES) {
        dispatch(
          showToast(`That is more than the ${MAX_BACKUP_MEGABYTES} MB a backup holds. Share characters one by one.`),
        );
        return;
      }
      await files.shareJson(createFileName(title, BACKUP_FILE_SUFFIX), json);
    } catch {
      dispatch(showToast("Couldn't share the file. Free up some space and try again."));
    }
  };
}

export function exportCharacter(characterId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const character = selectCharacter(state, characterId);
    if (!character) return;
    const playStates = selectPlayStates(state, [character]);
    const homebrew = listReferencedHomebrew([character, playStates], selectHomebrewRecords(state));
    await dispatch(shareRecords(character.name, { characters: [character], playStates, homebrew, favorites: [] }));
  };
}

export function exportHomebrew(homebrewId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const record = selectRecord(getState(), 'homebrew', homebrewId);
    if (!record) return;
    const homebrew = listReferencedHomebrew(record.id, selectHomebrewRecords(getState()));
    await dispatch(shareRecords(record.entry.name, { characters: [], playStates: [], homebrew, favorites: [] }));
  };
}

function formatLocalDate(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

export function exportEverything(): AppThunk<Promise<void>> {
  return (dispatch, getState, { getTime }) => {
    const state = getState();
    const characters = selectCharacters(state);
    return dispatch(
      shareRecords(`Backup ${formatLocalDate(new Date(getTime()))}`, {
        characters,
        playStates: selectPlayStates(state, characters),
        homebrew: selectHomebrewRecords(state),
        favorites: listLiveRecords(state.records.favorite),
      }),
    );
  };
}
