import type { Spell } from '@/types/spell';
import { buildSearchIndex, findMatches, type SearchIndex } from '@/utils/text-search';

export function getSpellRulesText(spell: Spell): string {
  return [spell.text, spell.higherLevels, spell.cantripUpgrade, spell.trigger].filter(Boolean).join('\n');
}

export function buildSpellIndex(spells: readonly Spell[]): SearchIndex<Spell> {
  return buildSearchIndex(spells, (spell) => ({ name: spell.name, text: getSpellRulesText(spell) }));
}

/** Best match first: every name match comes before every text match. */
export function findSpells(index: SearchIndex<Spell>, query: string): Spell[] {
  const { nameMatches, textMatches } = findMatches(index, query);
  return nameMatches.concat(textMatches);
}
