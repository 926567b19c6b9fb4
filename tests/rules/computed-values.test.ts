import { describe, expect, it } from 'vitest';

import { officialContent } from '@/data/content';
import { createCharacterDraft, deriveSheet } from '@/rules';
import {
  buildSheet,
  createSpellEffects,
  getAppliedTerms,
  getTotal,
  getUnappliedReasons,
} from '@/tests/rules/fixtures/sheets';

describe('checks and saves', () => {
  it('adds Jack of All Trades to skills and passive scores, not to Initiative', () => {
    const sheet = buildSheet({ classLevels: { bard: 2 }, abilities: { dex: 14 } });
    expect(['skill.arcana', 'initiative', 'passive.perception'].map((key) => getTotal(sheet, key))).toEqual([1, 2, 11]);
  });

  it('does not add Jack of All Trades to a proficient skill', () => {
    expect(getTotal(buildSheet({ classLevels: { bard: 2 } }), 'skill.athletics')).toBe(2);
  });

  it('doubles the Proficiency Bonus with Expertise', () => {
    const sheet = buildSheet({ classLevels: { rogue: 5 }, selections: { 'rogue/1/expertise': ['skill.athletics'] } });
    expect(getTotal(sheet, 'skill.athletics')).toBe(6);
  });

  it('applies a bonus to all saves to Concentration and death saves too', () => {
    const sheet = buildSheet({ classLevels: { paladin: 6 }, abilities: { cha: 16 } });
    expect(['save.dex', 'save.concentration', 'save.death'].map((key) => getTotal(sheet, key))).toEqual([3, 3, 3]);
  });

  it('counts death saves among the saves of Disciplined Survivor', () => {
    expect(getTotal(buildSheet({ classLevels: { monk: 14 } }), 'save.death')).toBe(5);
  });

  it('stops Aura of Protection at 0 Hit Points', () => {
    const sheet = buildSheet({ classLevels: { paladin: 6 }, abilities: { cha: 16 } }, { lifeStatus: 'dying' });
    expect(getUnappliedReasons(sheet, 'save.death')).toEqual({ 'Aura of Protection': 'Not while Incapacitated' });
  });

  it('lists the Bless die on saves and attacks, not on checks', () => {
    const { computedValues } = buildSheet(
      { classLevels: { wizard: 1 } },
      { activeEffects: createSpellEffects('bless') },
    );
    const keys = ['save.wis', 'spell.attack.wizard', 'attack.roll.unarmed-strike', 'skill.arcana'];
    expect(keys.map((key) => computedValues[key].bonusDice.length)).toEqual([1, 1, 1, 0]);
  });

  it('applies only the chosen variant of an active effect', () => {
    const sheet = buildSheet(
      { classLevels: { wizard: 3 } },
      { activeEffects: [{ id: 'enlarge-reduce', sourceKind: 'spell', variantId: 'reduce' }] },
    );
    expect(sheet.computedValues['save.str'].rollModes.map(({ mode }) => mode)).toEqual(['disadvantage']);
  });
});

describe('conditions', () => {
  const exhausted = buildSheet({ classLevels: { wizard: 3 }, abilities: { int: 16 } }, { exhaustionLevel: 2 });

  it('lowers Speed and D20 Tests with Exhaustion, but not the save DC', () => {
    expect(['speed.walk', 'spell.attack.wizard', 'save.dc.wizard'].map((key) => getTotal(exhausted, key))).toEqual([
      20, 1, 13,
    ]);
  });

  it('leaves passive scores alone with Exhaustion', () => {
    expect(getTotal(exhausted, 'passive.perception')).toBe(10);
  });

  it('lowers passive scores by 5 with Disadvantage', () => {
    expect(
      getTotal(buildSheet({ classLevels: { wizard: 1 } }, { conditions: ['poisoned'] }), 'passive.perception'),
    ).toBe(5);
  });

  it('includes the conditions that 0 Hit Points brings', () => {
    expect(buildSheet({ classLevels: { wizard: 1 } }, { lifeStatus: 'stable' }).conditions).toEqual([
      'unconscious',
      'incapacitated',
      'prone',
    ]);
  });
});

describe('speeds', () => {
  it('multiplies after bonuses', () => {
    expect(
      getTotal(buildSheet({ classLevels: { monk: 2 } }, { activeEffects: createSpellEffects('haste') }), 'speed.walk'),
    ).toBe(80);
  });

  it('keeps every speed at 0 while Grappled', () => {
    const sheet = buildSheet(
      { classLevels: { ranger: 6 } },
      { conditions: ['grappled'], activeEffects: createSpellEffects('fly', 'haste') },
    );
    expect(['speed.walk', 'speed.fly', 'speed.climb'].map((key) => getTotal(sheet, key))).toEqual([0, 0, 0]);
  });

  it('applies a penalty once to a speed that equals the Speed', () => {
    expect(getTotal(buildSheet({ classLevels: { ranger: 6 } }, { exhaustionLevel: 1 }), 'speed.climb')).toBe(35);
  });

  it('applies a bonus to all speeds only to those that the character has', () => {
    const sheet = buildSheet(
      { classLevels: { wizard: 5 } },
      { activeEffects: createSpellEffects('fly', 'longstrider') },
    );
    expect([getTotal(sheet, 'speed.fly'), getTotal(sheet, 'speed.swim')]).toEqual([70, 0]);
  });

  it('never goes below 0', () => {
    const sheet = buildSheet({ classLevels: { fighter: 1 }, equippedItemIds: ['plate-armor'] }, { exhaustionLevel: 5 });
    expect(getTotal(sheet, 'speed.walk')).toBe(0);
  });
});

describe('senses', () => {
  it('takes the longest range', () => {
    const sheet = buildSheet(
      { classLevels: { wizard: 3 }, speciesId: 'elf' },
      { activeEffects: createSpellEffects('darkvision') },
    );
    expect(getAppliedTerms(sheet, 'sense.darkvision')).toEqual({ Darkvision: 150 });
  });
});

describe('ability scores', () => {
  it('caps Primal Champion at 25', () => {
    const selections = {
      'barbarian/19/epic-boon': ['boon-of-fate'],
      'barbarian/19/epic-boon/boon-of-fate/abilities': ['str'],
    };
    const sheet = buildSheet({ classLevels: { barbarian: 20 }, abilities: { str: 22 }, selections });
    expect(getTotal(sheet, 'ability.str')).toBe(25);
    expect(getUnappliedReasons(sheet, 'ability.str')).toEqual({ 'Primal Champion': "Can't go above 25" });
  });

  it('shows two increases from one source as one term', () => {
    const sheet = buildSheet({
      classLevels: { fighter: 1 },
      selections: { 'background/abilities': ['str', 'con', 'str'] },
    });
    expect(getAppliedTerms(sheet, 'ability.str')).toEqual({ 'Base score': 10, Soldier: 2 });
  });
});

describe('an empty draft', () => {
  it('derives default numbers and reports no missing content', () => {
    const sheet = deriveSheet(createCharacterDraft('draft', '2026-01-01T00:00:00.000Z'), officialContent);
    expect([sheet.level, getTotal(sheet, 'proficiency'), getTotal(sheet, 'ac')]).toEqual([0, 2, 10]);
    expect(sheet.openItems.map(({ id }) => id)).toEqual(['origin/languages']);
  });
});
