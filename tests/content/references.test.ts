import { describe, expect, it } from 'vitest';

import { officialContent } from '@/data/content';
import { findDuplicates, findUnknownIds, listLinks, listStringsByKey } from '@/tests/content/content-queries';

const { backgrounds, feats, glossaryEntries, items, spells } = officialContent;
const SLUG_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;

function listLinkedIds(value: unknown, scheme: string): string[] {
  return listLinks(value)
    .filter((link) => link.scheme === scheme)
    .map((link) => link.id);
}

describe.each<[string, { id: string }[]]>(Object.entries(officialContent))('%s', (_collectionName, records) => {
  const ids = records.map((record) => record.id);

  it('has unique ids', () => {
    expect(findDuplicates(ids)).toEqual([]);
  });

  it('has kebab-case ids', () => {
    expect(ids.filter((id) => !SLUG_PATTERN.test(id))).toEqual([]);
  });
});

describe('links', () => {
  it('use only the rule and spell schemes', () => {
    expect(new Set(listLinks(officialContent).map((link) => link.scheme))).toEqual(new Set(['rule', 'spell']));
  });

  it('resolve to a glossary entry for the rule scheme', () => {
    expect(findUnknownIds(listLinkedIds(officialContent, 'rule'), glossaryEntries)).toEqual([]);
  });

  it('resolve to a spell for the spell scheme', () => {
    expect(findUnknownIds(listLinkedIds(officialContent, 'spell'), spells)).toEqual([]);
  });

  it('never point from a spell to itself', () => {
    const selfLinkedSpells = spells.filter((spell) => listLinkedIds(spell, 'spell').includes(spell.id));
    expect(selfLinkedSpells.map((spell) => spell.id)).toEqual([]);
  });
});

describe('ids in data', () => {
  it('resolve for the items of packs and starting equipment', () => {
    expect(findUnknownIds(listStringsByKey(officialContent, 'itemId'), items)).toEqual([]);
  });

  it('resolve for the tools of backgrounds', () => {
    const tools = items.filter((item) => item.kind === 'tool');
    expect(
      findUnknownIds(
        backgrounds.flatMap((background) => background.toolIds),
        tools,
      ),
    ).toEqual([]);
  });

  it('resolve for the feats of backgrounds', () => {
    expect(
      findUnknownIds(
        backgrounds.map((background) => background.featId),
        feats,
      ),
    ).toEqual([]);
  });

  it('resolve for granted spells', () => {
    expect(findUnknownIds(listStringsByKey(officialContent, 'spellId'), spells)).toEqual([]);
  });
});
