import { describe, expect, test } from 'vitest';

import { officialContent } from '@/data/content';
import { EMPTY_SPELL_FILTERS, matchesFilters, type SpellFilters } from '@/utils/spell-filters';
import { formatSpellAsText } from '@/utils/spell-format';
import { buildSpellIndex, findSpells } from '@/utils/spell-search';
import { createSnippet, findNearestName } from '@/utils/text-search';

const { spells } = officialContent;
const index = buildSpellIndex(spells);

function findNames(query: string) {
  return findSpells(index, query).map((spell) => spell.name);
}

describe('findSpells', () => {
  test.each([
    ["hunter's mark", "Hunter's Mark"],
    ['hunter’s mark', "Hunter's Mark"],
    ['hunters mark', "Hunter's Mark"],
    ['fíreball', 'Fireball'],
    ['  BURNING   hands ', 'Burning Hands'],
    ['missile magic', 'Magic Missile'],
    ['firebolt', 'Fire Bolt'],
    ['fire ball', 'Fireball'],
    ['reduce', 'Enlarge/Reduce'],
    ['counterspel', 'Counterspell'],
  ])('ranks the named spell first for "%s"', (query, expectedName) => {
    expect(findNames(query)[0]).toBe(expectedName);
  });

  test('ranks every spell first for its own name', () => {
    expect(spells.filter((spell) => findNames(spell.name)[0] !== spell.name)).toEqual([]);
  });

  test('ranks name matches before text matches', () => {
    const names = findNames('fire');

    expect(names.indexOf('Wall of Fire')).toBeLessThan(names.indexOf('Burning Hands'));
  });

  test('matches the rules text', () => {
    expect(findNames('petrified')).toContain('Flesh to Stone');
  });

  test('does not match link targets', () => {
    expect(findNames('rule prone')).toEqual([]);
  });

  test('treats pattern characters as punctuation', () => {
    expect(findNames('(bless.*')[0]).toBe('Bless');
  });

  test('matches a name in another script', () => {
    const homebrewSpell = { ...spells[0], name: 'Огненный шар' };

    expect(findSpells(buildSpellIndex([...spells, homebrewSpell]), 'ШАР')).toEqual([homebrewSpell]);
  });
});

describe('findNearestName', () => {
  test.each([
    ['magic missle', 'Magic Missile'],
    ['fierball', 'Fireball'],
    ['conterspell', 'Counterspell'],
    ['qqqqqq', undefined],
  ])('offers for "%s": %s', (query, expectedName) => {
    expect(findNearestName(index, query)?.name).toBe(expectedName);
  });
});

test('a snippet marks the matching word and shows no markup', () => {
  expect(createSnippet('Intro.\n\n- **Failure:** it falls [Prone](rule:prone).', 'prone')).toEqual([
    { text: 'Failure:', isMatch: false },
    { text: 'it', isMatch: false },
    { text: 'falls', isMatch: false },
    { text: 'Prone.', isMatch: true },
  ]);
});

describe('matchesFilters', () => {
  function filterNames(filters: Partial<SpellFilters>) {
    return spells
      .filter((spell) => matchesFilters(spell, { ...EMPTY_SPELL_FILTERS, ...filters }))
      .map((spell) => spell.name);
  }

  test('leaves Find Familiar out of the Action spells', () => {
    expect(filterNames({ castingKinds: ['action'] })).not.toContain('Find Familiar');
  });

  test('accepts a spell of any selected class', () => {
    expect(filterNames({ classIds: ['paladin', 'warlock'] })).toEqual(
      expect.arrayContaining(['Divine Smite', 'Eldritch Blast']),
    );
  });

  test('combines filters', () => {
    expect(filterNames({ isRitual: true, isConcentration: true, levels: [1] })).toEqual([
      'Detect Magic',
      'Detect Poison and Disease',
    ]);
  });
});

test('no spell is shared with Markdown marks', () => {
  expect(spells.filter((spell) => /\*|\]\(|\||^#/m.test(formatSpellAsText(spell))).map((spell) => spell.name)).toEqual(
    [],
  );
});
