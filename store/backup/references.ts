import isPlainObject from 'lodash/isPlainObject';

import type { HomebrewRecord } from '@/types/record';

/** One segment of an id or a key, such as the subclass id in `resource.<subclass id>/dice`. */
const ID_SEGMENT_PATTERN = /[\w-]+/g;
const SPELL_LINK_PATTERN = /\]\(spell:([\w-]+)\)/g;

/** The player's words, in which only a spell link is a reference. So is any other string with white space. */
const PROSE_KEYS = new Set(['name', 'label', 'summary', 'text', 'notes', 'biography']);

type MapId = (id: string) => string;

function mapString(value: string, mapId: MapId, isProse: boolean): string {
  return isProse || /\s/.test(value)
    ? value.replace(SPELL_LINK_PATTERN, (_link, id: string) => `](spell:${mapId(id)})`)
    : value.replace(ID_SEGMENT_PATTERN, mapId);
}

/**
 * Returns a deep copy of `data` with `mapId` applied to every possible id, in values and in keys. It knows no schema,
 * so a reference in a field that is added later is covered too.
 */
function mapIds(data: unknown, mapId: MapId, key = ''): unknown {
  if (typeof data === 'string') return mapString(data, mapId, PROSE_KEYS.has(key));
  if (Array.isArray(data)) return data.map((item) => mapIds(item, mapId, key));
  if (!isPlainObject(data)) return data;
  return Object.fromEntries(
    Object.entries(data as object).map(([name, value]) => [mapString(name, mapId, false), mapIds(value, mapId, name)]),
  );
}

/** Whether `id` is one segment, which is what `remapIds` replaces. */
export function isRemappableId(id: string): boolean {
  return id.match(ID_SEGMENT_PATTERN)?.[0] === id;
}

export function remapIds<Data>(data: Data, newIds: ReadonlyMap<string, string>): Data {
  return newIds.size === 0 ? data : (mapIds(data, (id) => newIds.get(id) ?? id) as Data);
}

/** Returns the entries of `homebrew` that `data` refers to, directly or through another entry. */
export function listReferencedHomebrew(data: unknown, homebrew: HomebrewRecord[]): HomebrewRecord[] {
  const recordsById = new Map(homebrew.map((record) => [record.id, record]));
  const referencedRecords = new Set<HomebrewRecord>();

  function collectId(id: string): string {
    const record = recordsById.get(id);
    if (record) referencedRecords.add(record);
    return id;
  }

  mapIds(data, collectId);
  // A Set's iteration also visits the records that are added while it runs.
  for (const record of referencedRecords) mapIds(record, collectId);
  return [...referencedRecords];
}
