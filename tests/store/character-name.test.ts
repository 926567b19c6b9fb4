import { expect, test } from 'vitest';

import { findNameProblem } from '@/store/sheet/character-name';

test.each([
  ['one letter', 'A'],
  ['40 letters between spaces', ` ${'a'.repeat(40)} `],
  ['40 code points of two UTF-16 code units each', '𠮷'.repeat(40)],
])('a name of %s is accepted', (_description, name) => {
  expect(findNameProblem(name)).toBeUndefined();
});

test('a blank name is refused', () => {
  expect(findNameProblem(' \u3000')).toBe('Give your character a name.');
});

test('a name of 41 letters is refused', () => {
  expect(findNameProblem('a'.repeat(41))).toBe('Use at most 40 characters.');
});
