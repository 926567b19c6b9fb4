import { describe, expect, it } from 'vitest';

import { SPELL_LEVELS } from '@/constants/game';
import { ABILITY_NAMES } from '@/constants/labels';
import { spells } from '@/data/content/spells';
import type { Dice } from '@/types/game';
import type { Spell, SpellRoll } from '@/types/spell';

/** Lowercases `markdown` and reduces each link to its label. */
function normalizeText(markdown = ''): string {
  return markdown.replace(/\[([^\]]*)\]\([^)]*\)/g, '$1').toLowerCase();
}

function hasTerm(markdown: string | undefined, term: string): boolean {
  return new RegExp(`\\b${term}\\b`, 'i').test(normalizeText(markdown));
}

function formatDice({ count, size }: Dice): string {
  return `${count}d${size}`;
}

/** Returns `<spell id>: <term>` for each term that a spell's rolls expect and its `field` lacks. */
function findMissingTerms(
  field: 'text' | 'higherLevels' | 'cantripUpgrade',
  listTerms: (roll: SpellRoll, spell: Spell) => string[],
): string[] {
  return spells.flatMap((spell) =>
    (spell.rolls ?? [])
      .flatMap((roll) => listTerms(roll, spell))
      .filter((term) => !hasTerm(spell[field], term))
      .map((term) => `${spell.id}: ${term}`),
  );
}

/** A summon's `bonus` includes the base spell level, which its text states separately ("1d6 + 3 + spell level"). */
function listStatedBonus({ bonus }: SpellRoll, spell: Spell): string[] {
  if (!bonus) return [];
  const statedBonus = /\+ (the spell's|spell) level/.test(spell.text) ? bonus - spell.level : bonus;
  return statedBonus === 0 ? [] : [String(statedBonus)];
}

/** Shillelagh's Bludgeoning damage comes from its weapon, so the text does not name that type. */
function listStatedDamageTypes({ damageTypes = [] }: SpellRoll, spell: Spell): string[] {
  return spell.id === 'shillelagh' ? damageTypes.filter((damageType) => damageType !== 'bludgeoning') : damageTypes;
}

function listUpcastDice({ dice, perSlotLevel }: SpellRoll): string[] {
  return dice && perSlotLevel?.diceCount ? [formatDice({ count: perSlotLevel.diceCount, size: dice.size })] : [];
}

function listCantripUpgradeDice({ dice, cantripScaling }: SpellRoll): string[] {
  if (Array.isArray(cantripScaling)) return cantripScaling.map(formatDice);
  if (!dice || cantripScaling !== 'diceCount') return [];
  return [1, 2, 3].map((extraCount) => formatDice({ count: dice.count + extraCount, size: dice.size }));
}

function listSpellIds(predicate: (spell: Spell) => unknown): string[] {
  return spells.filter(predicate).map((spell) => spell.id);
}

describe('spell counts', () => {
  it('match the SRD at each level', () => {
    const counts = SPELL_LEVELS.map((level) => spells.filter((spell) => spell.level === level).length);
    expect(counts).toEqual([27, 57, 57, 42, 34, 38, 31, 20, 17, 16]);
  });

  it.each([
    ['concentration', 133],
    ['ritual', 29],
    ['higherLevels', 109],
    ['cantripUpgrade', 15],
  ] as const)('match the SRD for %s (%i)', (field, expectedCount) => {
    expect(listSpellIds((spell) => spell[field])).toHaveLength(expectedCount);
  });
});

describe('spell text', () => {
  it('states the dice of each roll', () => {
    expect(findMissingTerms('text', ({ dice }) => (dice ? [formatDice(dice)] : []))).toEqual([]);
  });

  it('states the flat bonus of each roll', () => {
    expect(findMissingTerms('text', listStatedBonus)).toEqual([]);
  });

  it('states the damage types of each roll', () => {
    expect(findMissingTerms('text', listStatedDamageTypes)).toEqual([]);
  });

  it('states the dice added per slot level', () => {
    expect(findMissingTerms('higherLevels', listUpcastDice)).toEqual([]);
  });

  it('states the dice of each cantrip upgrade', () => {
    expect(findMissingTerms('cantripUpgrade', listCantripUpgradeDice)).toEqual([]);
  });

  it('names the ability of the saving throw', () => {
    expect(listSpellIds(({ save, text }) => save && !hasTerm(text, ABILITY_NAMES[save]))).toEqual([]);
  });

  it('names the kind of spell attack', () => {
    expect(listSpellIds(({ attack, text }) => attack && !hasTerm(text, `${attack} spell attacks?`))).toEqual([]);
  });
});

describe('spell data', () => {
  it('says in the material text that a consumed material is consumed', () => {
    expect(
      listSpellIds(({ components }) => components.isConsumed && !hasTerm(components.material, 'consumed')),
    ).toEqual([]);
  });

  it('has a roll when the text deals damage dice', () => {
    expect(listSpellIds(({ rolls, text }) => hasTerm(text, '\\d+d\\d+ \\w+ damage') && !rolls?.length)).toEqual([]);
  });
});
