import { z } from 'zod';

import { getContentIndex } from '@/rules';
import { type HomebrewEntry, listEntries, type TaggedEntry, tagEntry } from '@/rules/homebrew/kinds';
import { MAX_ENTRY_BYTES } from '@/rules/homebrew/limits';
import { collectNameKeys, getNameKey } from '@/rules/homebrew/names';
import { dropHiddenFields } from '@/rules/homebrew/prepare-entry';
import { listAvailableResources } from '@/rules/homebrew/resources';
import { listEntryNodes } from '@/rules/homebrew/traverse';
import { ENTRY_SCHEMAS } from '@/store/schemas/homebrew';
import { countJsonBytes, exceedsDepth, MAX_RECORD_DEPTH } from '@/store/schemas/record-size';
import type { Content } from '@/types/content';
import type { HomebrewKind } from '@/types/record';

type EntrySchema = z.ZodType<HomebrewEntry, HomebrewEntry>;

/** Returns the path of each action that spends a resource which neither the entry nor its class defines. */
function listBrokenCostPaths(taggedEntry: TaggedEntry, content: Content): PropertyKey[][] {
  const resourceIds = listAvailableResources(taggedEntry, getContentIndex(content)).map(({ id }) => id);
  return listEntryNodes(taggedEntry).flatMap(({ benefits, path }) =>
    (benefits.actions ?? []).flatMap(({ costs = [] }, index) =>
      costs.some((cost) => cost.kind === 'resource' && !resourceIds.includes(cost.resourceId))
        ? [[...path, 'actions', index, 'costs']]
        : [],
    ),
  );
}

/** A field that the spell form hides is not saved, so it must not block a save with an error that cannot be seen. */
const spellFormSchema = z.transform(dropHiddenFields).pipe(ENTRY_SCHEMAS.spell);

/** Returns the storage schema of `kind`, with the checks that depend on the rest of the library. */
export function createFormSchema(kind: HomebrewKind, entryId: string, content: Content): EntrySchema {
  const usedNameKeys = collectNameKeys(listEntries(kind, content), entryId);
  const schema = (kind === 'spell' ? spellFormSchema : ENTRY_SCHEMAS[kind]) as EntrySchema;
  return schema.superRefine((entry, context) => {
    const report = (path: PropertyKey[], message: string): void => context.addIssue({ code: 'custom', path, message });

    if (usedNameKeys.has(getNameKey(entry.name))) report(['name'], `Another ${kind} already has this name.`);
    if ('classId' in entry && !getContentIndex(content).classes.has(entry.classId))
      report(['classId'], 'Pick a class.');
    for (const path of listBrokenCostPaths(tagEntry(kind, entry), content)) {
      report(path, 'What this spends is gone. Pick something else to spend.');
    }
    if (countJsonBytes(entry) > MAX_ENTRY_BYTES) {
      report(['id'], `This ${kind} is too long to save. Shorten some of its text.`);
    }
    if (exceedsDepth({ entry }, MAX_RECORD_DEPTH)) {
      report(['id'], `This ${kind} has too many choices inside choices. Remove a layer.`);
    }
  });
}
