import { describe, expect, it } from 'vitest';

import { officialContent } from '@/data/content';
import {
  deriveSheet,
  listCopyableSpells,
  listPreparableSpells,
  toggleCopiedSpell,
  togglePreparedSpell,
  type EditResult,
} from '@/rules';
import {
  buildSheet,
  createSpellEffects,
  formatSlots,
  getCastable,
  getEditedCharacter,
  getSpellRoll,
  getTotal,
} from '@/tests/rules/fixtures/sheets';
import { buildCharacter } from '@/tests/support/build-character';
import type { Character } from '@/types/character';

const SAGE_SHIELD = {
  'background/feat/magic-initiate/spell': ['shield'],
  'background/feat/magic-initiate/ability': ['int'],
};

describe('spell slots', () => {
  const wizardPaladin = buildCharacter({ classLevels: { wizard: 3, paladin: 1 } });

  it('rounds half-caster levels up when multiclassing', () => {
    expect(formatSlots(deriveSheet(wizardPaladin, officialContent))).toBe('4/3');
  });

  it('rounds them down with the table rule, and says so', () => {
    const sheet = deriveSheet({ ...wizardPaladin, roundsHalfCastersDown: true }, officialContent);
    expect(formatSlots(sheet)).toBe('4/2');
    expect(sheet.computedValues['slots.casterLevel'].terms[1].detail).toContain('table rule');
  });

  it("limits each class's spell level by its own table", () => {
    expect(deriveSheet(wizardPaladin, officialContent).spellcasting.map(({ maxSpellLevel }) => maxSpellLevel)).toEqual([
      2, 1,
    ]);
  });

  it("uses one Spellcasting class's own table beside Pact Magic, even with the table rule", () => {
    const character = { ...buildCharacter({ classLevels: { paladin: 5, warlock: 1 } }), roundsHalfCastersDown: true };
    const sheet = deriveSheet(character, officialContent);
    expect([formatSlots(sheet), sheet.pactSlots]).toEqual(['4/2', { count: 1, level: 1 }]);
  });
});

describe('spell numbers', () => {
  it('gives each class its own DC and attack bonus', () => {
    const sheet = buildSheet({ classLevels: { wizard: 3, paladin: 2 }, abilities: { int: 16, cha: 14 } });
    const keys = ['save.dc.wizard', 'spell.attack.wizard', 'save.dc.paladin', 'spell.attack.paladin'];
    expect(keys.map((key) => getTotal(sheet, key))).toEqual([14, 6, 13, 5]);
  });

  it("raises only the Sorcerer's DC with Innate Sorcery", () => {
    const sheet = buildSheet(
      { classLevels: { sorcerer: 1, warlock: 1 } },
      { activeEffects: [{ id: 'innate-sorcery', sourceKind: 'action' }] },
    );
    expect([getTotal(sheet, 'save.dc.sorcerer'), getTotal(sheet, 'save.dc.warlock')]).toEqual([11, 10]);
  });
});

describe('spell rolls', () => {
  it('scales a cantrip by character level', () => {
    const sheet = buildSheet({
      classLevels: { wizard: 4, fighter: 1 },
      selections: { 'wizard/cantrips': ['fire-bolt'] },
    });
    expect(getSpellRoll(sheet, 'fire-bolt').dice).toEqual({ count: 2, size: 10 });
  });

  it("leaves Potent Spellcasting out of Shillelagh's weapon damage", () => {
    const selections = { 'druid/cantrips': ['shillelagh'], 'druid/elemental-fury': ['potent-spellcasting'] };
    const sheet = buildSheet({ classLevels: { druid: 7 }, abilities: { wis: 18 }, selections });
    expect(getSpellRoll(sheet, 'shillelagh').bonus).toBe(4);
  });

  it('adds Agonizing Blast to every beam of the chosen cantrip only', () => {
    const selections = {
      'warlock/cantrips': ['eldritch-blast', 'chill-touch'],
      'warlock/invocations': ['agonizing-blast'],
      'warlock/invocations/agonizing-blast/cantrip': ['eldritch-blast'],
    };
    const sheet = buildSheet({ classLevels: { warlock: 5 }, abilities: { cha: 18 }, selections });
    expect(getSpellRoll(sheet, 'eldritch-blast')).toMatchObject({
      dice: { count: 1, size: 10 },
      bonus: 4,
      repeatCount: 2,
    });
    expect(getSpellRoll(sheet, 'chill-touch').bonus).toBe(0);
  });

  it('upcasts healing with Disciple of Life', () => {
    const sheet = buildSheet({
      classLevels: { cleric: 3 },
      abilities: { wis: 16 },
      subclassIds: { cleric: 'life-domain' },
    });
    expect(getSpellRoll(sheet, 'cure-wounds', 2)).toMatchObject({ dice: { count: 4, size: 8 }, bonus: 7 });
  });

  it('adds a once-per-cast bonus to a single roll, not to each dart', () => {
    const spellIds = ['fireball', 'magic-missile'];
    const sheet = buildSheet({
      classLevels: { wizard: 10 },
      abilities: { int: 18 },
      subclassIds: { wizard: 'evoker' },
      selections: { 'wizard/spellbook': spellIds },
      preparedSpellIds: { wizard: spellIds },
    });
    expect(getSpellRoll(sheet, 'fireball').bonus).toBe(4);
    expect(getSpellRoll(sheet, 'magic-missile', 2)).toMatchObject({ bonus: 1, repeatCount: 4 });
  });

  it("makes Hunter's Mark a d10 with Foe Slayer", () => {
    const sheet = buildSheet({ classLevels: { ranger: 20 } }, { activeEffects: createSpellEffects('hunters-mark') });
    expect(getSpellRoll(sheet, 'hunters-mark').dice?.size).toBe(10);
  });
});

describe('castable spells', () => {
  it('lists domain spells once and outside the limit', () => {
    const sheet = buildSheet({
      classLevels: { cleric: 3 },
      subclassIds: { cleric: 'life-domain' },
      preparedSpellIds: { cleric: ['bless', 'cure-wounds', 'command', 'guiding-bolt', 'sanctuary'] },
    });
    expect(sheet.spellcasting[0]).toMatchObject({
      preparedLimit: 6,
      preparedSpellIds: ['command', 'guiding-bolt', 'sanctuary'],
    });
    const alwaysPrepared = sheet.spells.filter(({ status }) => status === 'alwaysPrepared');
    expect(alwaysPrepared.map(({ spell }) => spell.id)).toEqual(['bless', 'cure-wounds', 'aid', 'lesser-restoration']);
    expect(sheet.spells).toHaveLength(7);
  });

  it.each(['wizard', 'fighter'])("gives a Sage %s one free cast of Magic Initiate's spell", (classId) => {
    const sheet = buildSheet({ classLevels: { [classId]: 1 }, backgroundId: 'sage', selections: SAGE_SHIELD });
    const { canUseSlots, freeUses } = getCastable(sheet, 'shield');
    expect(canUseSlots).toBe(true);
    expect(sheet.resources.find(({ id }) => id === freeUses[0].resourceId)).toMatchObject({ max: 1, refresh: 'long' });
  });

  it('casts a species spell with its chosen ability from its character level', () => {
    const options = {
      speciesId: 'tiefling',
      abilities: { wis: 14, cha: 18 },
      selections: { 'tiefling/legacy': ['infernal'], 'tiefling/spell-ability': ['wis'] },
    };
    const sheet = buildSheet({ ...options, classLevels: { fighter: 2, rogue: 1 } });
    expect(getTotal(sheet, getCastable(sheet, 'hellish-rebuke').dcKey)).toBe(12);
    expect(sheet.spells.map(({ spell }) => spell.id)).not.toContain('darkness');
  });

  it('lists an unprepared ritual from the spellbook, but no other unprepared spell', () => {
    const sheet = buildSheet({
      classLevels: { wizard: 1 },
      selections: { 'wizard/spellbook': ['detect-magic', 'sleep'] },
    });
    expect(sheet.spells).toMatchObject([{ spell: { id: 'detect-magic' }, status: 'spellbook', canUseSlots: false }]);
  });

  it('lists no unprepared ritual for a Cleric', () => {
    expect(buildSheet({ classLevels: { cleric: 1 } }).spells).toEqual([]);
  });

  it('never pays for a Mystic Arcanum with a slot', () => {
    const sheet = buildSheet({
      classLevels: { warlock: 11 },
      selections: { 'warlock/11/mystic-arcanum': ['eyebite'] },
    });
    expect(getCastable(sheet, 'eyebite')).toMatchObject({
      canUseSlots: false,
      freeUses: [{ sourceLabel: 'Mystic Arcanum' }],
    });
  });
});

describe('preparing spells', () => {
  const toggle = (character: Character, classId: string, spellId: string): EditResult =>
    togglePreparedSpell(character, classId, spellId, deriveSheet(character, officialContent), officialContent);
  const cleric = buildCharacter({ classLevels: { cleric: 3 }, subclassIds: { cleric: 'life-domain' } });

  it('prepares and unprepares', () => {
    const prepared = getEditedCharacter(toggle(cleric, 'cleric', 'command'));
    expect(prepared.preparedSpellIds.cleric).toEqual(['command']);
    expect(getEditedCharacter(toggle(prepared, 'cleric', 'command')).preparedSpellIds.cleric).toEqual([]);
  });

  it('refuses a spell over the limit', () => {
    const paladin = buildCharacter({
      classLevels: { paladin: 1 },
      preparedSpellIds: { paladin: ['bless', 'heroism'] },
    });
    expect(toggle(paladin, 'paladin', 'command')).toEqual({
      isAllowed: false,
      reason: 'You can prepare only 2 Paladin spells. Unprepare one first.',
    });
  });

  it.each([
    ['bless', 'Bless is always prepared through Life Domain.'],
    ['revivify', 'Your Cleric spells can be at most level 2.'],
    ['shield', "Shield isn't on the Cleric spell list."],
    ['guidance', 'Cantrips are chosen separately.'],
    ['no-such-spell', "That spell isn't in your library."],
  ])('refuses %s with the reason', (spellId, reason) => {
    expect(toggle(cleric, 'cleric', spellId)).toEqual({ isAllowed: false, reason });
  });

  it.each([
    [9, false],
    [10, true],
  ])('offers a level %i Bard Fireball: %s', (bard, expected) => {
    const preparable = listPreparableSpells('bard', buildSheet({ classLevels: { bard } }), officialContent);
    expect(preparable.some(({ spell }) => spell.id === 'fireball')).toBe(expected);
  });

  it('lets a Wizard prepare a spell only once it is in the spellbook', () => {
    const wizard = buildCharacter({ classLevels: { wizard: 1 } });
    const copied = getEditedCharacter(
      toggleCopiedSpell(wizard, 'wizard', 'sleep', deriveSheet(wizard, officialContent), officialContent),
    );
    expect(toggle(wizard, 'wizard', 'sleep')).toEqual({ isAllowed: false, reason: "Sleep isn't in your spellbook." });
    expect(toggle(copied, 'wizard', 'sleep').isAllowed).toBe(true);
  });

  it('offers for copying only Wizard spells of a level that can be prepared', () => {
    const spellIds = listCopyableSpells('wizard', buildSheet({ classLevels: { wizard: 1 } }), officialContent).map(
      ({ id }) => id,
    );
    expect(['sleep', 'web', 'bless', 'light'].filter((id) => spellIds.includes(id))).toEqual(['sleep']);
  });
});
