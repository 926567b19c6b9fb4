import type { Content } from '@/types/content';

/** For each content array, its entries by id. */
export type ContentIndex = { [Kind in keyof Content]: ReadonlyMap<string, Content[Kind][number]> };

/** The array of `Content` that holds each kind of entry. */
export const CONTENT_KEYS = {
  spell: 'spells',
  class: 'classes',
  subclass: 'subclasses',
  species: 'species',
  background: 'backgrounds',
  feat: 'feats',
  invocation: 'invocations',
} as const;

const indexCache = new WeakMap<object, ReadonlyMap<string, unknown>>();

function indexById<Entry extends { id: string }>(entries: Entry[]): ReadonlyMap<string, Entry> {
  let index = indexCache.get(entries);
  if (!index) {
    index = new Map(entries.map((entry) => [entry.id, entry]));
    indexCache.set(entries, index);
  }
  return index as ReadonlyMap<string, Entry>;
}

/** Each map is cached by the identity of its array, so a homebrew edit rebuilds only the edited kind. */
export function getContentIndex(content: Content): ContentIndex {
  return {
    spells: indexById(content.spells),
    glossaryEntries: indexById(content.glossaryEntries),
    classes: indexById(content.classes),
    subclasses: indexById(content.subclasses),
    species: indexById(content.species),
    backgrounds: indexById(content.backgrounds),
    feats: indexById(content.feats),
    invocations: indexById(content.invocations),
    items: indexById(content.items),
    conditions: indexById(content.conditions),
    languages: indexById(content.languages),
    creatures: indexById(content.creatures),
    summons: indexById(content.summons),
  };
}
