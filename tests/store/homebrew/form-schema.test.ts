import flow from 'lodash/flow';
import times from 'lodash/times';
import { describe, expect, test } from 'vitest';

import { officialContent } from '@/data/content';
import { createBlankEntry } from '@/rules/homebrew/blank-entries';
import { duplicateEntry } from '@/rules/homebrew/duplicate';
import { HOMEBREW_KINDS, type HomebrewEntry, listEntries, tagEntry } from '@/rules/homebrew/kinds';
import { createFormSchema } from '@/store/homebrew/form-schema';
import { ENTRY_SCHEMAS } from '@/store/schemas/homebrew';
import type { HomebrewKind } from '@/types/record';

const VALID_FIELDS = {
  spell: { name: 'Moth Lantern', classes: ['cleric'], text: 'A light.' },
  subclass: { name: 'Tidecaller', classId: 'druid' },
  background: { name: 'Ferrier', abilityOptions: ['str', 'dex', 'con'], skills: ['athletics', 'nature'] },
  feat: { name: 'Sure Feet', text: 'You never slip.' },
  species: { name: 'Reedfolk' },
};

function listMessages(kind: HomebrewKind, fields: object = {}) {
  const entry = { ...createBlankEntry(kind, 'new'), ...VALID_FIELDS[kind], ...fields } as HomebrewEntry;
  const { error } = createFormSchema(kind, 'new', officialContent).safeParse(entry);
  return error?.issues.map(({ message }) => message) ?? [];
}

describe.each(HOMEBREW_KINDS)('%s', (kind) => {
  const copies = listEntries(kind, officialContent).map((entry) =>
    duplicateEntry(tagEntry(kind, entry), 'copy', officialContent),
  );

  test('a copy of every official entry can be saved', () => {
    const schema = createFormSchema(kind, 'copy', officialContent);

    const issues = copies.flatMap(
      (copy) => schema.safeParse(copy).error?.issues.map((issue) => [copy.name, issue]) ?? [],
    );

    expect(issues).toEqual([]);
  });

  test('the schema knows every field that official entries use', () => {
    expect(copies.map((copy) => ENTRY_SCHEMAS[kind].parse(copy))).toEqual(copies);
  });

  test('the required fields are enough to save', () => {
    expect(listMessages(kind)).toEqual([]);
  });

  test('a name of spaces is rejected', () => {
    expect(listMessages(kind, { name: '  ' })).toEqual(['Enter a name.']);
  });

  test('an official name is rejected in any case and with surrounding spaces', () => {
    const name = ` ${listEntries(kind, officialContent)[0].name.toUpperCase()} `;

    expect(listMessages(kind, { name })).toEqual([`Another ${kind} already has this name.`]);
  });
});

test('a name may repeat that of another kind', () => {
  expect(listMessages('feat', { name: 'Fireball' })).toEqual([]);
});

test('a name over the limit states the limit', () => {
  expect(listMessages('feat', { name: 'x'.repeat(61) })).toEqual(['Use at most 60 characters.']);
});

test.each([-1, 10, 1.5])('spell level %s is rejected', (level) => {
  expect(listMessages('spell', { level })).toEqual(['Pick a level from 0 to 9.']);
});

test('text over the limit in a hidden field does not block a save', () => {
  expect(listMessages('spell', { castingKind: 'action', trigger: 'x'.repeat(301) })).toEqual([]);
});

test('a used name is reported together with other errors', () => {
  expect(listMessages('spell', { name: 'Fireball', classes: [] })).toEqual([
    'Pick at least one class.',
    'Another spell already has this name.',
  ]);
});

test('a spell needs a class', () => {
  expect(listMessages('spell', { classes: [] })).toEqual(['Pick at least one class.']);
});

test('a subclass needs a class that exists', () => {
  expect(listMessages('subclass', { classId: 'tinkerer' })).toEqual(['Pick a class.']);
});

test('an action cannot spend a resource that was removed', () => {
  const costs = [{ kind: 'resource', resourceId: 'removed', amount: 1 }];
  const actions = [{ id: 'leap', name: 'Leap', actionType: 'bonus', summary: '', costs }];

  expect(listMessages('feat', { actions })).toEqual(['What this spends is gone. Pick something else to spend.']);
});

test('an entry too large to sync is rejected', () => {
  const traits = Array.from({ length: 30 }, (_, id) => ({ id: `${id}`, level: 1, name: 'A', text: 'x'.repeat(9000) }));

  expect(listMessages('species', { traits })).toEqual(['This species is too long to save. Shorten some of its text.']);
});

test('an entry nested too deeply to sync is rejected', () => {
  const nestOption = (option: object) => ({
    id: 'option',
    name: 'A',
    choices: [{ id: 'choice', name: 'A', kind: 'option', count: 1, options: [option] }],
  });
  const { choices } = flow(times(8, () => nestOption))({ id: 'leaf', name: 'A' });

  expect(listMessages('feat', { choices })).toEqual(['This feat has too many choices inside choices. Remove a layer.']);
});
