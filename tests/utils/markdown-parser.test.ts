import { expect, test } from 'vitest';

import { createMarkdownParser } from '@/utils/markdown-parser';

const parser = createMarkdownParser();

function createTable(columnCount: number, rowCount: number): string {
  return `${'|a'.repeat(columnCount)}|\n${'|-'.repeat(columnCount)}|\n${'b\n'.repeat(rowCount)}`;
}

test('HTML stays text', () => {
  expect(parser.render('<b>Bold</b>')).toBe('<p>&lt;b&gt;Bold&lt;/b&gt;</p>\n');
});

test('emphasis inside a link inside bold text is parsed', () => {
  expect(parser.renderInline('**[*Prone*](rule:prone)**')).toBe(
    '<strong><a href="rule:prone"><em>Prone</em></a></strong>',
  );
});

test('a table of 100 rows is parsed', () => {
  expect(parser.render(createTable(6, 100)).match(/<td>/g)).toHaveLength(600);
});

test('a table that expands to 10,000 cells stays text', () => {
  const table = createTable(100, 100);

  expect(parser.render(table)).toBe(`<p>${table.trim()}</p>\n`);
});

test('emphasis nested 1,000 levels deep stays text', () => {
  const text = `${'*'.repeat(2000)}a${'*'.repeat(2000)}`;

  expect(parser.render(text)).toBe(`<p>${text}</p>\n`);
});
