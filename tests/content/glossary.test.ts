import { describe, expect, it } from 'vitest';

import { CONDITION_IDS, SKILL_IDS } from '@/constants/game';
import { items } from '@/data/content/equipment';
import { glossaryEntries } from '@/data/content/glossary';
import { findDuplicates, findUnknownIds } from '@/tests/content/content-queries';

const SRD_ENTRY_COUNT = 155;
const ADDED_ENTRY_COUNT = 48;
const weapons = items.filter((item) => item.kind === 'weapon');

describe('glossary', () => {
  it('holds the SRD entries and the added ones', () => {
    expect(glossaryEntries).toHaveLength(SRD_ENTRY_COUNT + ADDED_ENTRY_COUNT);
  });

  it('has unique titles', () => {
    expect(findDuplicates(glossaryEntries.map((entry) => entry.title))).toEqual([]);
  });

  it.each([
    ['condition', [...CONDITION_IDS]],
    ['skill', SKILL_IDS],
    ['weapon property', weapons.flatMap((weapon) => weapon.properties.map((property) => `${property}-property`))],
    ['weapon mastery', weapons.map((weapon) => `${weapon.mastery}-mastery`)],
  ])('has an entry for each %s', (_kind, expectedIds) => {
    expect(findUnknownIds(expectedIds, glossaryEntries)).toEqual([]);
  });
});

describe('links of a glossary entry', () => {
  it('list the rules in the text, then the related entries', () => {
    const entry = glossaryEntries.find(({ id }) => id === 'crawling');
    expect(entry?.links).toEqual(['difficult-terrain', 'speed', 'prone']);
  });

  it('all resolve', () => {
    expect(
      findUnknownIds(
        glossaryEntries.flatMap((entry) => entry.links),
        glossaryEntries,
      ),
    ).toEqual([]);
  });

  it('repeat no id and omit the entry itself', () => {
    expect(glossaryEntries.flatMap((entry) => findDuplicates([entry.id, ...entry.links]))).toEqual([]);
  });
});
