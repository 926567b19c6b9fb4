import escape from 'lodash/escape';
import sumBy from 'lodash/sumBy';
import { expect, test } from 'vitest';

import { renderCardDocument } from '@/components/backup/print/card-document';
import { arrangeCards, COLUMN_COUNT, listCardSpells } from '@/components/backup/print/card-layout';
import { renderSheetDocument } from '@/components/backup/print/sheet-document';
import { officialContent } from '@/data/content';
import { createSampleCharacter } from '@/dev/sample-characters';
import { deriveSheet } from '@/rules';
import type { Character } from '@/types/character';
import { renderMarkdown } from '@/utils/print/markdown-html';
import { getDefaultPaperSize, PAGE_LAYOUTS } from '@/utils/print/paper';

const SETUP = { pageLayout: PAGE_LAYOUTS.a4, fonts: { display: '', regular: '', italic: '', semiBold: '' } };
const MARKUP = '<marquee>"Tom" & Co</marquee>';

const wizard = createSampleCharacter({ id: 'wizard', name: 'Isolde', classLevels: { wizard: 20 } });
const wizardSheet = deriveSheet(wizard, officialContent);

function renderSheet(character: Character, includesStory = true): string {
  const sheet = deriveSheet(character, officialContent);
  return renderSheetDocument(SETUP, { character, sheet, content: officialContent, includesStory });
}

test.each<[string, Partial<Character>]>([
  ['name', { name: MARKUP }],
  ['biography', { biography: MARKUP }],
  ['notes', { notes: MARKUP }],
  [
    'custom weapon',
    {
      items: [
        {
          id: 'blade',
          itemId: 'dagger',
          quantity: 1,
          isEquipped: true,
          custom: { name: MARKUP, notes: MARKUP, effects: [] },
        },
      ],
    },
  ],
  ['counter', { customCounters: [{ id: 'luck', name: MARKUP, kind: 'counter', max: 3, refresh: 'long' }] }],
])("the sheet prints markup in a character's %s as text", (_field, changes) => {
  const html = renderSheet({ ...wizard, ...changes });

  expect(html).toContain(escape(MARKUP));
  expect(html).not.toContain('<marquee');
});

test("a card prints markup in a spell's fields as text", () => {
  const [castable] = wizardSheet.spells;
  const spell = { ...castable.spell, name: MARKUP, range: MARKUP, text: MARKUP, higherLevels: MARKUP };
  const sheet = { ...wizardSheet, spells: [{ ...castable, spell }] };

  const html = renderCardDocument(SETUP, { title: MARKUP, sheet, pictures: new Map() });

  expect(html.split(escape(MARKUP))).toHaveLength(6);
  expect(html).not.toContain('<marquee');
});

test('rules text keeps emphasis and drops link targets and images', () => {
  const { markup } = renderMarkdown('**Hit:** [Prone](rule:prone) ![map](https://example.com/map.png)');

  expect(markup).toBe('<p><strong>Hit:</strong> Prone !map</p>\n');
});

test('the sheet can leave out the biography and notes', () => {
  expect(renderSheet({ ...wizard, notes: 'The duke is a vampire.' }, false)).not.toContain('vampire');
});

test.each(officialContent.classes.map(({ id }) => id))(
  'a level 20 %s prints every feature and no missing value',
  (classId) => {
    const character = createSampleCharacter({ id: 'hero', name: 'Hero', classLevels: { [classId]: 20 } });

    const html = renderSheet(character);

    expect(html).not.toMatch(/undefined|NaN|\[object|rule:|\*\*/);
    expect(deriveSheet(character, officialContent).features.filter(({ name }) => !html.includes(escape(name)))).toEqual(
      [],
    );
  },
);

test('an unprepared ritual in the spellbook gets no card', () => {
  const [castable] = wizardSheet.spells;

  expect(listCardSpells({ ...wizardSheet, spells: [{ ...castable, status: 'spellbook' }] })).toEqual([]);
});

test('every spell gets one card, in a row that fits the page', () => {
  const castables = officialContent.spells.map((spell) => ({ ...wizardSheet.spells[0], spell }));

  const rows = arrangeCards(castables, true);

  expect(rows.flat()).toHaveLength(castables.length);
  expect(Math.max(...rows.map((cards) => sumBy(cards, 'columnSpan')))).toBe(COLUMN_COUNT);
});

test.each([
  ['en-US', 'letter'],
  ['fr-CA', 'letter'],
  ['en-GB', 'a4'],
  ['de', 'a4'],
])('the locale %s defaults to %s paper', (locale, expectedSize) => {
  expect(getDefaultPaperSize(locale)).toBe(expectedSize);
});
