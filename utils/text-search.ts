import { distance } from 'fastest-levenshtein';

import { convertToPlainText } from '@/utils/markdown';

export interface SearchFields {
  name: string;
  /** Markdown. */
  text: string;
}

interface SearchEntry<Item> {
  item: Item;
  /** Starts with a space, so that `includes(' word')` finds the start of a word. */
  name: string;
  compactName: string;
  /** The name and the text, with word starts marked. Filled on first use, since it is the costly part of indexing. */
  text?: string;
}

export interface SearchIndex<Item> {
  entries: SearchEntry<Item>[];
  getFields: (item: Item) => SearchFields;
}

export interface SearchMatches<Item> {
  nameMatches: Item[];
  textMatches: Item[];
}

const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f'’‘`ʼ]|\]\([^()]*\)/g;
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~·\u2010-\u2027]+/g;

/** Lowercase words with single spaces, without accents, apostrophes, punctuation or link targets. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}

/**
 * Turns " fire bolt" into "FireBolt". `includes` scans for the first character of its argument, and a capital is far
 * rarer than a space, which makes a search for the start of a word several times faster.
 */
function markWordStarts(normalizedText: string): string {
  return normalizedText.replace(/ [a-z]/g, (wordStart) => wordStart[1].toUpperCase());
}

/** Items are immutable, so an index over a changed list reuses the entries of the unchanged ones. */
const entryCache = new WeakMap<object, SearchEntry<object>>();

export function buildSearchIndex<Item extends object>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
): SearchIndex<Item> {
  const entries = items.map((item) => {
    let entry = entryCache.get(item) as SearchEntry<Item> | undefined;
    if (!entry) {
      const name = normalizeText(getFields(item).name);
      entry = { item, name: ` ${name}`, compactName: name.replaceAll(' ', '') };
      entryCache.set(item, entry);
    }
    return entry;
  });
  return { entries, getFields };
}

function normalizeEntryText<Item>(index: SearchIndex<Item>, entry: SearchEntry<Item>): string {
  entry.text = markWordStarts(`${entry.name} ${normalizeText(index.getFields(entry.item).text)}`);
  return entry.text;
}

/** Does ahead of time, for up to `entryCount` entries, what the first search would do. Returns whether any are left. */
export function prepareSearchIndex<Item>(index: SearchIndex<Item>, entryCount: number): boolean {
  const unpreparedEntries = index.entries.filter((entry) => entry.text === undefined);
  unpreparedEntries.slice(0, entryCount).forEach((entry) => normalizeEntryText(index, entry));
  return unpreparedEntries.length > entryCount;
}

function includesAll(text: string, parts: string[]): boolean {
  for (let index = 0; index < parts.length; index += 1) {
    if (!text.includes(parts[index])) return false;
  }
  return true;
}

/** Each list is ordered best match first, and otherwise as the index is. An empty query matches every name. */
export function findMatches<Item>(index: SearchIndex<Item>, query: string): SearchMatches<Item> {
  const words = normalizeText(query).split(' ');
  const wordStarts = words.map((word) => ` ${word}`);
  const markedWords = wordStarts.map(markWordStarts);
  const phrase = markedWords.join('');
  const compactQuery = words.join('');
  const [exactNames, namePrefixes, nameWords, nameParts, textPhrases, textWords]: Item[][] = [[], [], [], [], [], []];

  for (const entry of index.entries) {
    const { item, name, compactName } = entry;
    if (compactName === compactQuery) exactNames.push(item);
    else if (compactName.startsWith(compactQuery)) namePrefixes.push(item);
    else if (includesAll(name, words)) (includesAll(name, wordStarts) ? nameWords : nameParts).push(item);
    else {
      const text = entry.text ?? normalizeEntryText(index, entry);
      if (includesAll(text, markedWords))
        (words.length === 1 || text.includes(phrase) ? textPhrases : textWords).push(item);
    }
  }
  return {
    nameMatches: exactNames.concat(namePrefixes, nameWords, nameParts),
    textMatches: textPhrases.concat(textWords),
  };
}

/** The item whose name is closest to a mistyped `query`, allowing about one slip in three letters. */
export function findNearestName<Item>(index: SearchIndex<Item>, query: string): Item | undefined {
  const compactQuery = normalizeText(query).replaceAll(' ', '');
  let nearestItem: Item | undefined;
  let nearestDistance = Math.floor(compactQuery.length / 3) + 1;
  for (const { item, compactName } of index.entries) {
    if (Math.abs(compactName.length - compactQuery.length) >= nearestDistance) continue;
    const nameDistance = distance(compactQuery, compactName);
    if (nameDistance < nearestDistance) [nearestItem, nearestDistance] = [item, nameDistance];
  }
  return nearestItem;
}

export interface SnippetWord {
  text: string;
  isMatch: boolean;
}

const SNIPPET_WORD_COUNT = 16;
const SNIPPET_LEAD_WORD_COUNT = 3;

/** The words of `markdown` around the first match of the query's longest word. */
export function createSnippet(markdown: string, query: string): SnippetWord[] {
  const wordStarts = normalizeText(query)
    .split(' ')
    .map((word) => ` ${word}`)
    .sort((first, second) => second.length - first.length);
  const hasWordStart = (text: string, wordStart: string): boolean => ` ${normalizeText(text)}`.includes(wordStart);
  const line = markdown.split('\n').find((candidate) => hasWordStart(candidate, wordStarts[0])) ?? markdown;
  const words = convertToPlainText(line).replace(/^• /, '').split(/\s+/);
  const startIndex = Math.max(
    0,
    words.findIndex((word) => hasWordStart(word, wordStarts[0])) - SNIPPET_LEAD_WORD_COUNT,
  );
  const shownWords = words.slice(startIndex, startIndex + SNIPPET_WORD_COUNT);
  const isCutAtEnd = startIndex + SNIPPET_WORD_COUNT < words.length;
  return shownWords.map((word, index) => ({
    text: `${index === 0 && startIndex > 0 ? '…' : ''}${word}${index === shownWords.length - 1 && isCutAtEnd ? '…' : ''}`,
    isMatch: wordStarts.some((wordStart) => hasWordStart(word, wordStart)),
  }));
}
