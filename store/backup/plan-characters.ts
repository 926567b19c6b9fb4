import max from 'lodash/max';
import sortBy from 'lodash/sortBy';

import { MAX_CHARACTER_NAME_LENGTH } from '@/constants/game';
import { createCopyName, getNameKey } from '@/rules/homebrew/names';
import type { Backup } from '@/store/backup/format';
import {
  type CharacterItem,
  getImportAction,
  type ImportChoices,
  isFinishedCharacterAdded,
} from '@/store/backup/preview';
import type { Character } from '@/types/character';
import type { PlayState } from '@/types/play-state';

export interface CharacterPlan {
  character: Character;
  playState?: PlayState;
  /** The image to store under `character.portraitId`. */
  jpegBase64?: string;
}

interface PlanContext {
  existingCharacters: Character[];
  portraits: Backup['portraits'];
  createId: () => string;
}

export function planCharacters(
  items: CharacterItem[],
  choices: ImportChoices,
  { existingCharacters, portraits, createId }: PlanContext,
): CharacterPlan[] {
  const portraitsById = new Map(Object.entries(portraits));
  const nameKeys = new Set(
    [...existingCharacters, ...items.map(({ record }) => record)].map(({ name }) => getNameKey(name)),
  );
  let latestCreationTime = max(existingCharacters.map(({ createdAt }) => Date.parse(createdAt))) ?? -Infinity;

  // The free tier keeps the oldest character, so an added one must sort after all that are already here.
  function assignCreatedAt({ createdAt }: Character): string {
    latestCreationTime = Math.max(Date.parse(createdAt), latestCreationTime + 1);
    return new Date(latestCreationTime).toISOString();
  }

  return sortBy(items, ['record.createdAt', 'record.id']).flatMap((item) => {
    const { record, existing, playState } = item;
    const action = getImportAction(item, choices);
    if (action === 'skip') return [];

    const keepsPosition = existing && action === 'replace' && !isFinishedCharacterAdded(item, action);
    const character = { ...record, createdAt: keepsPosition ? existing.createdAt : assignCreatedAt(record) };
    const jpegBase64 = record.portraitId && portraitsById.get(record.portraitId);
    if (action !== 'keepBoth') return [{ character, playState, jpegBase64 }];

    const id = createId();
    const name = createCopyName(record.name, nameKeys, MAX_CHARACTER_NAME_LENGTH);
    nameKeys.add(getNameKey(name));
    return [
      {
        character: { ...character, id, name, ...(jpegBase64 && { portraitId: createId() }) },
        playState: playState && { ...playState, id, characterId: id },
        jpegBase64,
      },
    ];
  });
}
