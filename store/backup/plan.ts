import isEqual from 'lodash/isEqual';

import { deriveSheet, reconcilePlayState } from '@/rules';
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
import type { Character } from '@/types/character';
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

/** Returns the play states of `characters` that must change to fit their maximums once `homebrew` is saved. */
function listReconciledPlayStates(
  state: RootState,
  characters: Character[],
  homebrew: HomebrewRecord[],
): TaggedRecord[] {
  if (homebrew.length === 0) return [];
  const update = putEntries(homebrew.map((data) => ({ kind: 'homebrew', entry: { data, isPending: true } })));
  const previousContent = selectContent(state);
  const content = selectContent({ ...state, records: recordsReducer(state.records, update) });
  return characters.flatMap((character): TaggedRecord[] => {
    const playState = selectRecord(state, 'playState', character.id);
    if (!playState) return [];
    const previousSheet = deriveSheet(character, previousContent, playState);
    const record = reconcilePlayState(playState, previousSheet, deriveSheet(character, content, playState));
    return isEqual(record, playState) ? [] : [{ kind: 'playState', record }];
  });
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

  return {
    records: [
      ...homebrew.map((record): TaggedRecord => ({ kind: 'homebrew', record })),
      ...plans.flatMap((plan) => listCharacterRecords(state, plan)),
      ...listReconciledPlayStates(state, keptCharacters, homebrew),
      ...remapIds(preview.favorites, newIds).map((record): TaggedRecord => ({ kind: 'favorite', record })),
    ],
    portraits: new Map(
      plans.flatMap(({ character: { portraitId }, jpegBase64 }) =>
        portraitId && jpegBase64 ? [[portraitId, jpegBase64]] : [],
      ),
    ),
  };
}
