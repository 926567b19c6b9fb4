import type { RootState } from '@/store';
import type { Backup } from '@/store/backup/format';
import { type CharacterPlan, planCharacters } from '@/store/backup/plan-characters';
import { planHomebrew } from '@/store/backup/plan-homebrew';
import { type ImportChoices, selectImportPreview } from '@/store/backup/preview';
import { remapIds } from '@/store/backup/references';
import { selectCharacters } from '@/store/characters';
import { selectContent, selectHomebrewRecords } from '@/store/content';
import { selectRecord } from '@/store/records/selectors';
import { putEntries, recordsReducer } from '@/store/records/slice';
import { listRefittedPlayStates } from '@/store/refit-play-states';
import type { Content } from '@/types/content';
import type { HomebrewRecord, TaggedRecord } from '@/types/record';

export interface ImportPlan {
  records: TaggedRecord[];
  /** Base64-encoded JPEG by portrait id. */
  portraits: Map<string, string>;
}

function listCharacterRecords(state: RootState, { character, playState }: CharacterPlan): TaggedRecord[] {
  // A character that was exported before its first Play action must not inherit the replaced character's wounds.
  const replacedPlayState = selectRecord(state, 'playState', character.id);
  const nextPlayState = playState ?? (replacedPlayState && { ...replacedPlayState, deleted: true });
  const characterRecord: TaggedRecord = { kind: 'character', record: character };
  return nextPlayState ? [characterRecord, { kind: 'playState', record: nextPlayState }] : [characterRecord];
}

/** Returns the content as it will be once `homebrew` is saved. */
function selectContentWith(state: RootState, homebrew: HomebrewRecord[]): Content {
  const update = putEntries(homebrew.map((data) => ({ kind: 'homebrew', entry: { data, isPending: true } })));
  return selectContent({ ...state, records: recordsReducer(state.records, update) });
}

/** Returns everything that importing `backup` writes. It changes nothing itself. */
export function planImport(
  state: RootState,
  backup: Backup,
  choices: ImportChoices,
  createId: () => string,
): ImportPlan {
  const preview = selectImportPreview(state, backup);
  const existingCharacters = selectCharacters(state);
  const { records: homebrew, newIds } = planHomebrew(preview, choices, selectHomebrewRecords(state), createId);
  const characterItems = preview.characters.map((item) => ({
    ...item,
    record: remapIds(item.record, newIds),
    playState: remapIds(item.playState, newIds),
  }));
  const plans = planCharacters(characterItems, choices, { existingCharacters, portraits: backup.portraits, createId });
  const keptCharacters = existingCharacters.filter(({ id }) => !plans.some(({ character }) => character.id === id));
  const refittedPlayStates =
    homebrew.length > 0 ? listRefittedPlayStates(state, keptCharacters, selectContentWith(state, homebrew)) : [];

  return {
    records: [
      ...homebrew.map((record): TaggedRecord => ({ kind: 'homebrew', record })),
      ...plans.flatMap((plan) => listCharacterRecords(state, plan)),
      ...refittedPlayStates,
      ...remapIds(preview.favorites, newIds).map((record): TaggedRecord => ({ kind: 'favorite', record })),
    ],
    portraits: new Map(
      plans.flatMap(({ character: { portraitId }, jpegBase64 }) =>
        portraitId && jpegBase64 ? [[portraitId, jpegBase64]] : [],
      ),
    ),
  };
}
