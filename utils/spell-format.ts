import capitalize from 'lodash/capitalize';

import type { Spell } from '@/types/spell';
import { convertToPlainText } from '@/utils/markdown';

/** "Cantrips" or "Level 3". */
export function formatLevelHeading(level: number): string {
  return level === 0 ? 'Cantrips' : `Level ${level}`;
}

/** "Evocation Cantrip" or "Level 3 Evocation". */
export function formatLevelAndSchool({ level, school }: Spell): string {
  return level === 0 ? `${capitalize(school)} Cantrip` : `Level ${level} ${capitalize(school)}`;
}

export function formatSpellClasses({ classes }: Spell): string {
  return classes.map(capitalize).join(', ');
}

export function formatComponents({ components }: Spell): string {
  const letters = (['v', 's', 'm'] as const).filter((letter) => components[letter]);
  return letters.join(', ').toUpperCase() || 'None';
}

export function formatCastingTime({ castingTime, ritual }: Spell): string {
  return ritual ? `${castingTime} or Ritual` : castingTime;
}

/** What a screen reader says for a spell's card or row. */
export function describeSpell(spell: Spell): string {
  const tags = [
    spell.concentration && 'Concentration',
    spell.ritual && 'Ritual',
    spell.source === 'homebrew' && 'Homebrew',
  ];
  return [spell.name, formatLevelAndSchool(spell), ...tags].filter(Boolean).join(', ');
}

/** The whole spell as a message. */
export function formatSpellAsText(spell: Spell): string {
  const { components, concentration, duration } = spell;
  const headerLines = [
    spell.name,
    `${formatLevelAndSchool(spell)} (${formatSpellClasses(spell)})`,
    `Casting time: ${formatCastingTime(spell)}`,
    spell.trigger && `When: ${spell.trigger}`,
    `Range: ${spell.range}`,
    `Components: ${formatComponents(spell)}${components.material ? ` (${components.material})` : ''}`,
    `Duration: ${duration}${concentration ? ' (Concentration)' : ''}`,
  ];
  const paragraphs = [
    headerLines.filter(Boolean).join('\n'),
    spell.text,
    spell.higherLevels && `At higher levels: ${spell.higherLevels}`,
    spell.cantripUpgrade && `Cantrip upgrade: ${spell.cantripUpgrade}`,
  ];
  return convertToPlainText(paragraphs.filter(Boolean).join('\n\n'));
}
