import { describe, expect, it } from 'vitest';

import { officialContent } from '@/data/content';
import {
  applySuggestedPicks,
  deriveSheet,
  listChoiceOptions,
  listPreparableSpells,
  removeMissingContent,
} from '@/rules';
import { homebrewContent } from '@/tests/rules/fixtures/homebrew';
import {
  buildSheet,
  formatSlots,
  getAppliedTerms,
  getCastable,
  getChoice,
  getTotal,
} from '@/tests/rules/fixtures/sheets';
import { buildCharacter, type CharacterOptions } from '@/tests/support/build-character';
import type { OpenItem, Sheet } from '@/types/sheet';

const buildHomebrewSheet = (options: CharacterOptions): Sheet => buildSheet(options, {}, homebrewContent);

describe('a subclass with a pool of dice', () => {
  const subclassIds = { fighter: 'banner-duelist' };

  it.each([
    [3, 8],
    [9, 8],
    [10, 10],
  ])('has at Fighter %i four d%i that return on a Short Rest', (fighter, dieSize) => {
    const { resources } = buildHomebrewSheet({ classLevels: { fighter, rogue: 2 }, subclassIds });
    expect(resources.find(({ kind }) => kind === 'dice')).toMatchObject({
      max: 4,
      dieSize,
      refresh: 'short',
      sourceLabel: 'Banner Duelist 3',
    });
  });

  it('is offered with a Homebrew tag', () => {
    const character = buildCharacter({ classLevels: { fighter: 3 } });
    const sheet = deriveSheet(character, homebrewContent);
    expect(listChoiceOptions(getChoice(sheet, 'fighter/subclass'), character, sheet, homebrewContent)).toMatchObject([
      { name: 'Champion', isHomebrew: false },
      { name: 'Banner Duelist', isHomebrew: true },
    ]);
  });
});

describe('a subclass with one-third casting', () => {
  const subclassIds = { rogue: 'ink-thief' };

  it.each([
    [{ rogue: 2 }, ''],
    [{ rogue: 3 }, '2'],
    [{ rogue: 4 }, '3'],
    [{ rogue: 7 }, '4/2'],
    [{ rogue: 19 }, '4/3/3/1'],
    [{ rogue: 4, wizard: 1 }, '3'],
    [{ rogue: 7, wizard: 3 }, '4/3/2'],
  ])('gives %o the slots "%s"', (classLevels, expected) => {
    expect(formatSlots(buildHomebrewSheet({ classLevels, subclassIds }))).toBe(expected);
  });

  it('casts with its own ability and counts', () => {
    const sheet = buildHomebrewSheet({ classLevels: { rogue: 3, wizard: 3 }, abilities: { int: 16 }, subclassIds });
    expect(sheet.spellcasting[0]).toMatchObject({
      classId: 'rogue',
      cantripLimit: 2,
      preparedLimit: 3,
      maxSpellLevel: 1,
    });
    expect(getTotal(sheet, getCastable(sheet, 'illusory-script').dcKey)).toBe(14);
  });

  it('gets its cantrips and spells from suggested picks', () => {
    const { character } = applySuggestedPicks(
      buildCharacter({ classLevels: { rogue: 7, wizard: 3 }, subclassIds }),
      homebrewContent,
    );
    expect(deriveSheet(character, homebrewContent).openItems).toEqual([]);
    expect(character.preparedSpellIds.rogue).toHaveLength(4);
  });
});

describe('homebrew feats and spells', () => {
  it('adds 2 Hit Points per level', () => {
    const sheet = buildHomebrewSheet({
      classLevels: { fighter: 4, wizard: 3 },
      selections: { 'fighter/4/feat': ['oak-hearted'] },
    });
    expect(getAppliedTerms(sheet, 'hp.max')['Oak-Hearted']).toBe(14);
  });

  it("extends a Dwarf's Darkvision to 150 feet", () => {
    const sheet = buildHomebrewSheet({
      classLevels: { fighter: 4 },
      speciesId: 'dwarf',
      selections: { 'fighter/4/feat': ['cave-sight'] },
    });
    expect(getTotal(sheet, 'sense.darkvision')).toBe(150);
    expect(getAppliedTerms(sheet, 'sense.darkvision')).toEqual({ Dwarf: 120, 'Cave Sight': 30 });
  });

  it('lets a Cleric prepare a homebrew Cleric spell', () => {
    const spell = {
      ...officialContent.spells[0],
      id: 'ember-psalm',
      level: 2,
      classes: ['cleric'],
      source: 'homebrew' as const,
    };
    const content = { ...officialContent, spells: [...officialContent.spells, spell] };
    const sheet = buildSheet({ classLevels: { cleric: 3 }, preparedSpellIds: { cleric: [spell.id] } }, {}, content);
    expect(listPreparableSpells('cleric', sheet, content)).toContainEqual({ spell, isPrepared: true });
  });
});

describe('deleted content', () => {
  const listMissing = (sheet: Sheet) =>
    sheet.openItems.filter(
      (item): item is Extract<OpenItem, { kind: 'missingContent' }> => item.kind === 'missingContent',
    );

  it.each<[string, Partial<CharacterOptions>]>([
    ['species', { speciesId: 'deleted' }],
    ['background', { backgroundId: 'deleted' }],
    ['class', { classLevels: { cleric: 1, deleted: 2 } }],
    ['subclass', { subclassIds: { cleric: 'deleted' } }],
    ['feat', { selections: { 'cleric/4/feat': ['deleted'] } }],
    ['spell', { selections: { 'cleric/cantrips': ['deleted'] } }],
    ['spell', { preparedSpellIds: { cleric: ['deleted'] } }],
    ['item', { equippedItemIds: ['deleted'] }],
  ])('reports a missing %s once', (contentKind, options) => {
    expect(listMissing(buildSheet({ classLevels: { cleric: 4 }, ...options }))).toMatchObject([
      { contentKind, contentId: 'deleted' },
    ]);
  });

  it('can be removed from the character', () => {
    const character = buildCharacter({
      classLevels: { cleric: 3 },
      subclassIds: { cleric: 'deleted' },
      preparedSpellIds: { cleric: ['deleted'] },
      equippedItemIds: ['deleted'],
    });
    const repaired = listMissing(deriveSheet(character, officialContent)).reduce(removeMissingContent, character);
    expect(listMissing(deriveSheet(repaired, officialContent))).toEqual([]);
  });
});
