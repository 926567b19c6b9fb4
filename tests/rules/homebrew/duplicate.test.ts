import { describe, expect, test } from 'vitest';

import { officialContent } from '@/data/content';
import { applySuggestedPicks, deriveSheet } from '@/rules';
import { duplicateEntry } from '@/rules/homebrew/duplicate';
import { HOMEBREW_KINDS, listEntries, type TaggedEntry, tagEntry } from '@/rules/homebrew/kinds';
import { prepareEntry } from '@/rules/homebrew/prepare-entry';
import { listInheritedBenefits } from '@/rules/homebrew/resources';
import { listEntryNodes } from '@/rules/homebrew/traverse';
import { getContentIndex } from '@/rules/content-index';
import { buildCharacter, type CharacterOptions } from '@/tests/support/build-character';
import type { Species, Subclass } from '@/types/character-option';
import type { Content } from '@/types/content';
import type { Benefits } from '@/types/feature';

function listIds(benefitsList: Benefits[]) {
  return benefitsList.flatMap(({ resources = [], actions = [] }) => [...resources, ...actions].map(({ id }) => id));
}

function listOwnIds(taggedEntry: TaggedEntry) {
  return listIds(listEntryNodes(taggedEntry).map(({ benefits }) => benefits));
}

/** The parts of a finished character's sheet that do not depend on ids. */
function summarizeSheet(options: CharacterOptions, content: Content) {
  const sheet = deriveSheet(applySuggestedPicks(buildCharacter(options), content).character, content);
  const getResourceName = (id: string) => sheet.resources.find((resource) => resource.id === id)?.name;
  return {
    values: Object.values(sheet.computedValues).map(({ label, total }) => [label, total]),
    resources: sheet.resources.map(({ name, max, refresh, dieSize }) => [name, max, refresh, dieSize]),
    actions: sheet.actions.map(({ definition: { name, costs }, unmetReason }) => [
      name,
      costs?.map((cost) => (cost.kind === 'resource' ? getResourceName(cost.resourceId) : cost.kind)),
      unmetReason !== undefined,
    ]),
    spells: sheet.spells.map(({ spell, freeUses }) => [spell.id, freeUses.length]),
    defenses: sheet.defenses.map(({ kind, target }) => [kind, target]),
  };
}

test.each(officialContent.subclasses)('a copy of $name gives the same level 20 sheet', (entry) => {
  const copy = duplicateEntry({ kind: 'subclass', entry }, 'copy', officialContent) as Subclass;
  const classLevels = { [entry.classId]: 20 };

  expect(
    summarizeSheet(
      { classLevels, subclassIds: { [entry.classId]: 'copy' } },
      { ...officialContent, subclasses: [copy] },
    ),
  ).toEqual(summarizeSheet({ classLevels, subclassIds: [entry.id] }, officialContent));
});

test.each(officialContent.species)('a copy of $name gives the same level 5 sheet', (entry) => {
  const copy = duplicateEntry({ kind: 'species', entry }, 'copy', officialContent) as Species;
  const classLevels = { fighter: 5 };

  expect(summarizeSheet({ classLevels, speciesId: 'copy' }, { ...officialContent, species: [copy] })).toEqual(
    summarizeSheet({ classLevels, speciesId: entry.id }, officialContent),
  );
});

describe.each(HOMEBREW_KINDS)('%s', (kind) => {
  const originals = listEntries(kind, officialContent).map((entry) => tagEntry(kind, entry));

  test("a copy shares no resource or action id with its original, except its class's", () => {
    const sharedIds = originals.flatMap((original) => {
      const classIds = listIds(listInheritedBenefits(original, getContentIndex(officialContent)));
      const copyIds = listOwnIds(tagEntry(kind, duplicateEntry(original, 'copy', officialContent)));
      return listOwnIds(original).filter((id) => copyIds.includes(id) && !classIds.includes(id));
    });

    expect(sharedIds).toEqual([]);
  });

  test('saving an untouched entry changes nothing', () => {
    expect(originals.map(prepareEntry)).toEqual(originals.map(({ entry }) => entry));
  });
});

test('a second copy gets the next free name', () => {
  const [entry] = officialContent.feats;
  const content = { ...officialContent, feats: [entry, { ...entry, id: 'first', name: `${entry.name} (COPY)` }] };

  expect(duplicateEntry({ kind: 'feat', entry }, 'second', content).name).toBe(`${entry.name} (copy 2)`);
});
