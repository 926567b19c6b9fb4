import { getContentIndex } from '@/rules/content-index';
import { type HomebrewEntry, listEntries, listFeatures, type TaggedEntry } from '@/rules/homebrew/kinds';
import { collectNameKeys, createCopyName } from '@/rules/homebrew/names';
import { listInheritedBenefits } from '@/rules/homebrew/resources';
import { listEntryNodes, mapStrings } from '@/rules/homebrew/traverse';
import type { Content } from '@/types/content';
import type { Benefits } from '@/types/feature';

/** The properties that hold a scoped id, each with the text that precedes the id. */
const ID_PREFIXES: Record<string, string | undefined> = {
  id: '',
  resourceId: '',
  requiresEmptyResourceId: '',
  formChoiceId: '',
  requires: 'active:',
  key: 'resource.',
  target: 'resource.',
};

function listDefinedIds({ resources = [], actions = [], choices = [] }: Benefits): string[] {
  return [...resources, ...actions, ...choices].map(({ id }) => id);
}

/**
 * Returns the ids that a copy must not share with its original. Left out are ids that redefine a resource or an action
 * of the class, and a feat's choice ids, which the engine scopes itself.
 */
function collectScopedIds(original: TaggedEntry, content: Content): Set<string> {
  const inheritedIds = new Set(listInheritedBenefits(original, getContentIndex(content)).flatMap(listDefinedIds));
  const definedIds = listEntryNodes(original).flatMap(({ benefits }) =>
    listDefinedIds(original.kind === 'feat' ? { ...benefits, choices: [] } : benefits),
  );
  return new Set([...listFeatures(original).map(({ id }) => id), ...definedIds].filter((id) => !inheritedIds.has(id)));
}

/** Returns a homebrew copy of `original` with all of its mechanics, an unused name, and ids scoped by `copyId`. */
export function duplicateEntry(original: TaggedEntry, copyId: string, content: Content): HomebrewEntry {
  const { kind, entry } = original;
  const scopedIds = collectScopedIds(original, content);

  function rescopeId(value: string, key: string): string {
    if (kind === 'spell' && key === 'spellId' && value === entry.id) return copyId;
    const prefix = ID_PREFIXES[key];
    if (prefix === undefined || !value.startsWith(prefix)) return value;
    const id = value.slice(prefix.length);
    if (!scopedIds.has(id)) return value;
    const localId = id.startsWith(`${entry.id}/`) ? id.slice(entry.id.length + 1) : id.replaceAll('/', '-');
    return `${prefix}${copyId}/${localId}`;
  }

  const name = createCopyName(entry.name, collectNameKeys(listEntries(kind, content)));
  return { ...mapStrings(entry, rescopeId), id: copyId, name, source: 'homebrew' };
}
