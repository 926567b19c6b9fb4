import { CONTENT_KEYS, type ContentIndex } from '@/rules/content-index';
import type { Content } from '@/types/content';
import type { FeatureDef } from '@/types/feature';
import type { HomebrewEntries, HomebrewKind } from '@/types/record';

export type HomebrewEntry = HomebrewEntries[HomebrewKind];

/** An entry with its kind, for code that switches on the kind. */
export type TaggedEntry = { [Kind in HomebrewKind]: { kind: Kind; entry: HomebrewEntries[Kind] } }[HomebrewKind];

export const HOMEBREW_KINDS: readonly HomebrewKind[] = ['spell', 'subclass', 'background', 'feat', 'species'];

export function tagEntry(kind: HomebrewKind, entry: HomebrewEntry): TaggedEntry {
  return { kind, entry } as TaggedEntry;
}

/** Returns a subclass's features or a species' traits. Empty for other kinds. */
export function listFeatures({ kind, entry }: TaggedEntry): FeatureDef[] {
  if (kind === 'subclass') return entry.features;
  return kind === 'species' ? entry.traits : [];
}

export function listEntries(kind: HomebrewKind, content: Content): HomebrewEntry[] {
  return content[CONTENT_KEYS[kind]];
}

export function findEntry(kind: HomebrewKind, id: string, index: ContentIndex): HomebrewEntry | undefined {
  return index[CONTENT_KEYS[kind]].get(id);
}
