import * as fc from 'fast-check';
import set from 'lodash/set';
import { describe, expect, test, vi } from 'vitest';

import { MAX_BACKUP_BYTES } from '@/store/backup/format';
import { describeProblem } from '@/store/backup/problems';
import { readBackup } from '@/store/backup/read';
import { SCHEMA_VERSION } from '@/store/schemas/record';
import { parseValidBackup, VERSION_1_JSON } from '@/tests/store/backup/support';
import { createPickedFile } from '@/tests/support/file-service';

async function findProblem(content: string | Uint8Array) {
  const result = await readBackup(createPickedFile(content));
  return result.isValid ? undefined : result.problem;
}

function editBackup(path: string, value: unknown): string {
  return JSON.stringify(set(JSON.parse(VERSION_1_JSON), path, value));
}

describe('a file that was saved again reads the same', () => {
  test.each([
    ['with a byte order mark', `\uFEFF${VERSION_1_JSON}`],
    ['with Windows line endings', VERSION_1_JSON.replaceAll('\n', '\r\n')],
    ['with blank lines around it', `\n\n${VERSION_1_JSON}\n\n`],
    ['in a Windows code page', Buffer.from(VERSION_1_JSON, 'latin1')],
    ['minified, with its escapes written as UTF-8', JSON.stringify(JSON.parse(VERSION_1_JSON))],
  ])('%s', async (_description, content) => {
    expect(await readBackup(createPickedFile(content))).toEqual({ isValid: true, backup: await parseValidBackup() });
  });
});

test.each([
  ['an empty file', '', 'empty'],
  ['a letter', 'Dear Maelis,', 'foreign'],
  ["another app's JSON", '{"name":"Maelis","level":5}', 'foreign'],
  ['JSON null', 'null', 'foreign'],
  ['a photo', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), 'encoding'],
  ['UTF-16 text', Buffer.from(`\uFEFF${VERSION_1_JSON}`, 'utf16le'), 'encoding'],
  [
    'a newer version',
    JSON.stringify({ format: 'castquill-backup', schemaVersion: SCHEMA_VERSION + 1 }),
    'newerVersion',
  ],
])('%s is rejected with its cause', async (_description, content, cause) => {
  expect(await findProblem(content)).toEqual({ cause });
});

test('a file that is truncated anywhere after its format name is reported as malformed', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 40, max: VERSION_1_JSON.length - 2 }), async (length) => {
      expect(await findProblem(VERSION_1_JSON.slice(0, length))).toEqual({ cause: 'malformed' });
    }),
  );
});

test('an oversized file is rejected without being read', async () => {
  const readBytes = vi.fn();

  const result = await readBackup({ name: 'film.mp4', sizeInBytes: MAX_BACKUP_BYTES + 1, readBytes });

  expect(result).toEqual({ isValid: false, problem: { cause: 'oversized' } });
  expect(readBytes).not.toHaveBeenCalled();
});

test('the message for an oversized file states the limit', () => {
  expect(describeProblem({ cause: 'oversized' }).message).toContain('25 MB');
});

test.each([
  ['schemaVersion', 'one', 'its version number'],
  ['characters', null, 'its list of characters'],
  ['characters[0].abilities.str', 'high', 'the character “Maelis”'],
  ['characters[0].levels', [], 'the character “Maelis”'],
  ['characters[0].deleted', true, 'the character “Maelis”'],
  ['characters[0].id', 'constructor', 'the character “Maelis”'],
  ['characters[1].id', 'sample-maelis', 'the character “Zoë Lampwick”'],
  ['characters[1]', 7, 'character number 2'],
  ['homebrew[0].entry.level', 12, 'the homebrew entry “Ember Psalm”'],
  ['playStates[0].characterId', 'another', "a character's hit points and resources"],
  ['favorites[0].refId', 'bless', 'its favorites'],
  ['portraits', { '../outside': '/9j/' }, 'a portrait'],
  ['portraits', { picture: btoa('not a JPEG') }, 'a portrait'],
])('%s set to %j names the damaged part', async (path, value, part) => {
  expect(await findProblem(editBackup(path, value))).toEqual({ cause: 'damaged', part });
});

test('a record too large for device storage is rejected', async () => {
  const json = editBackup('characters[0].notes', 'x'.repeat(2_000_000));

  expect(await findProblem(json)).toEqual({ cause: 'damaged', part: 'the character “Maelis”' });
});

test('homebrew too large to sync is rejected', async () => {
  const json = editBackup('homebrew[0].entry.unknownField', '火'.repeat(90_000));

  expect(await findProblem(json)).toEqual({ cause: 'damaged', part: 'the homebrew entry “Ember Psalm”' });
});

test.each([31, 100_000])('homebrew with a field nested %i levels deep is rejected', async (depth) => {
  const nestedJson = '['.repeat(depth) + ']'.repeat(depth);
  const json = editBackup('homebrew[0].entry.unknownField', 'NESTED').replace('"NESTED"', nestedJson);

  expect(await findProblem(json)).toEqual({ cause: 'damaged', part: 'the homebrew entry “Ember Psalm”' });
});

test.each([
  ['of a bundled entry', 'fireball'],
  ['with a colon, which a copy could not remap', 'ember:psalm'],
])('homebrew cannot take an id %s', async (_description, id) => {
  const json = VERSION_1_JSON.replaceAll('ember-psalm', id);

  expect(await findProblem(json)).toEqual({ cause: 'damaged', part: 'the homebrew entry “Ember Psalm”' });
});
