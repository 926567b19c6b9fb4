import attempt from 'lodash/attempt';
import get from 'lodash/get';
import truncate from 'lodash/truncate';
import { z } from 'zod';

import { officialContent } from '@/data/content';
import { getContentIndex } from '@/rules';
import { findEntry } from '@/rules/homebrew/kinds';
import { type Backup, jpegBase64Schema } from '@/store/backup/format';
import { recordIdSchema } from '@/store/schemas/common';
import { parseRecord } from '@/store/schemas/record';
import type { RecordKind, RecordsByKind } from '@/types/record';

/** Android cannot read back a stored value of about 2 MB, and one character takes up to three bytes. */
const MAX_RECORD_LENGTH = 600_000;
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
  // Records are stored in plain objects, where an id such as "constructor" is already taken.
  const usedIds = new Set(Object.getOwnPropertyNames(Object.prototype));

  function isValid(data: unknown): boolean {
    const result = parseRecord(kind, schemaVersion, data);
    if (!result.isValid || result.data.deleted || usedIds.has(result.data.id)) return false;
    usedIds.add(result.data.id);
    return isConsistent(result.data) && JSON.stringify(data).length <= MAX_RECORD_LENGTH;
  }

  // Deeply nested data overflows the stack, which `attempt` returns as an error.
  return records.findIndex((data) => attempt(isValid, data) !== true);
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
    ({ kind, id }) => findEntry(kind, id, getContentIndex(officialContent)) === undefined,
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
