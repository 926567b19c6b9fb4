import get from 'lodash/get';
import truncate from 'lodash/truncate';
import { z } from 'zod';

import { officialContent } from '@/data/content';
import { getContentIndex } from '@/rules';
import { findEntry } from '@/rules/homebrew/kinds';
import { type Backup, jpegBase64Schema } from '@/store/backup/format';
import { isRemappableId } from '@/store/backup/references';
import { recordIdSchema } from '@/store/schemas/common';
import { parseRecord } from '@/store/schemas/record';
import { countJsonBytes, exceedsDepth, MAX_RECORD_BYTES, MAX_RECORD_DEPTH } from '@/store/schemas/record-size';
import type { RecordKind, RecordsByKind } from '@/types/record';

/** A character can outgrow sync on a device and must still be restored. Android reads stored values up to 2 MB. */
const MAX_BYTES_BY_KIND: Record<RecordKind, number> = {
  character: 1_800_000,
  playState: MAX_RECORD_BYTES,
  favorite: MAX_RECORD_BYTES,
  homebrew: MAX_RECORD_BYTES,
};
const MAX_PART_NAME_LENGTH = 60;

const recordListSchema = z.array(z.unknown());

const contentSchema = z.object({
  exportedAt: z.iso.datetime({ offset: true }),
  characters: recordListSchema,
  playStates: recordListSchema,
  homebrew: recordListSchema,
  favorites: recordListSchema,
  portraits: z.record(recordIdSchema, jpegBase64Schema),
});

const FIELD_NAMES: Record<keyof Backup, string> = {
  exportedAt: 'its date',
  characters: 'its list of characters',
  playStates: "a character's hit points and resources",
  homebrew: 'its list of homebrew',
  favorites: 'its favorites',
  portraits: 'a portrait',
};

/** Returns the index of the first record that is invalid, repeats an id or fails `isConsistent`, or -1. */
function findInvalidIndex<Kind extends RecordKind>(
  kind: Kind,
  schemaVersion: number,
  records: unknown[],
  isConsistent: (record: RecordsByKind[Kind]) => boolean,
): number {
  const usedIds = new Set<string>();

  function isValid(data: unknown): boolean {
    // The depth comes first, because parsing is recursive.
    if (exceedsDepth(data, MAX_RECORD_DEPTH) || countJsonBytes(data) > MAX_BYTES_BY_KIND[kind]) return false;
    const result = parseRecord(kind, schemaVersion, data);
    if (!result.isValid || result.data.deleted || usedIds.has(result.data.id)) return false;
    usedIds.add(result.data.id);
    return isConsistent(result.data);
  }

  return records.findIndex((data) => !isValid(data));
}

function describeRecord(noun: string, name: unknown, index: number): string {
  return typeof name === 'string' && name.trim() !== ''
    ? `the ${noun} “${truncate(name, { length: MAX_PART_NAME_LENGTH })}”`
    : `${noun} number ${index + 1}`;
}

/** Returns the first invalid part of `data` in the player's words, or `undefined` when `data` is a valid `Backup`. */
export function findDamagedPart(data: unknown, schemaVersion: number): string | undefined {
  const content = contentSchema.safeParse(data);
  if (!content.success) return FIELD_NAMES[content.error.issues[0].path[0] as keyof Backup];
  const { characters, playStates, homebrew, favorites } = content.data;

  const characterIndex = findInvalidIndex(
    'character',
    schemaVersion,
    characters,
    ({ draft, levels }) => draft || levels.length > 0,
  );
  if (characterIndex >= 0) return describeRecord('character', get(characters[characterIndex], 'name'), characterIndex);

  const homebrewIndex = findInvalidIndex(
    'homebrew',
    schemaVersion,
    homebrew,
    ({ kind, id }) => isRemappableId(id) && findEntry(kind, id, getContentIndex(officialContent)) === undefined,
  );
  if (homebrewIndex >= 0) {
    return describeRecord('homebrew entry', get(homebrew[homebrewIndex], 'entry.name'), homebrewIndex);
  }

  if (findInvalidIndex('playState', schemaVersion, playStates, ({ id, characterId }) => id === characterId) >= 0) {
    return FIELD_NAMES.playStates;
  }
  if (findInvalidIndex('favorite', schemaVersion, favorites, ({ id, kind, refId }) => id === `${kind}:${refId}`) >= 0) {
    return FIELD_NAMES.favorites;
  }
  return undefined;
}
