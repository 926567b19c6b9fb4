import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import type { CastableSpell, Sheet } from '@/types/sheet';
import type { Spell } from '@/types/spell';
import { convertToPlainText } from '@/utils/markdown';

export const COLUMN_COUNT = 3;

/** Estimates for one column of a card. A card grows when they are too low, so they cannot cut text off. */
const CHARACTERS_PER_LINE = 48;
const LINES_PER_COLUMN = 26;
const HEADER_LINE_COUNT = 6;
const PICTURE_LINE_COUNT = 5;

export interface SpellCard {
  castable: CastableSpell;
  columnSpan: number;
}

/** The cantrips and prepared spells, each once, by level and name. */
export function listCardSpells({ spells }: Sheet): CastableSpell[] {
  const readySpells = spells.filter(({ status }) => status !== 'spellbook');
  return sortBy(uniqBy(readySpells, 'spell.id'), ['spell.level', 'spell.name']);
}

/** The card's text below its header. */
export function getCardMarkdown({ trigger, components, text, higherLevels, cantripUpgrade }: Spell): string {
  const paragraphs = [
    trigger && `**When.** ${trigger}`,
    text,
    higherLevels && `**At higher levels.** ${higherLevels}`,
    cantripUpgrade && `**Cantrip upgrade.** ${cantripUpgrade}`,
    components.material && `**Material.** ${components.material}`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

function estimateColumnSpan(spell: Spell, hasPicture: boolean): number {
  const lines = convertToPlainText(getCardMarkdown(spell)).split(/\n+/);
  const textLineCount = sumBy(lines, (line) => Math.ceil(line.length / CHARACTERS_PER_LINE) + 0.3);
  const frontLineCount = HEADER_LINE_COUNT + (hasPicture ? PICTURE_LINE_COUNT : 0);
  if (frontLineCount + textLineCount <= LINES_PER_COLUMN) return 1;
  // A wider card gives its first column to the picture and the header.
  return textLineCount <= LINES_PER_COLUMN ? 2 : COLUMN_COUNT;
}

/** Gives a long spell a double or triple card, and puts each card in the first row that has room for it. */
export function arrangeCards(castables: CastableSpell[], hasPictures: boolean): SpellCard[][] {
  const rows: SpellCard[][] = [];
  for (const castable of castables) {
    const card = { castable, columnSpan: estimateColumnSpan(castable.spell, hasPictures) };
    const row = rows.find((cards) => sumBy(cards, 'columnSpan') + card.columnSpan <= COLUMN_COUNT);
    if (row) row.push(card);
    else rows.push([card]);
  }
  return rows;
}
