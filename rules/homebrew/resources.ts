import uniqBy from 'lodash/uniqBy';

import type { ContentIndex } from '@/rules/content-index';
import type { TaggedEntry } from '@/rules/homebrew/kinds';
import { listBenefitsNodes, listEntryNodes } from '@/rules/homebrew/traverse';
import type { Benefits, ResourceDef } from '@/types/feature';

/** Returns the benefits of a subclass's class, which the subclass may spend or redefine. Empty for other kinds. */
export function listInheritedBenefits({ kind, entry }: TaggedEntry, index: ContentIndex): Benefits[] {
  const features = kind === 'subclass' ? index.classes.get(entry.classId)?.features : undefined;
  return (features ?? []).flatMap((feature) => listBenefitsNodes(feature)).map(({ benefits }) => benefits);
}

/** Returns the resources that the entry's actions can spend: its own, then those of its class. */
export function listAvailableResources(taggedEntry: TaggedEntry, index: ContentIndex): ResourceDef[] {
  const ownBenefits = listEntryNodes(taggedEntry).map(({ benefits }) => benefits);
  const allBenefits = [...ownBenefits, ...listInheritedBenefits(taggedEntry, index)];
  return uniqBy(
    allBenefits.flatMap(({ resources = [] }) => resources),
    'id',
  );
}
