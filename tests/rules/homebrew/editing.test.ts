import { expect, test } from 'vitest';

import { createBlankEntry } from '@/rules/homebrew/blank-entries';
import { changeFeatureClass } from '@/rules/homebrew/change-class';
import { collapseToSteps, expandSteps } from '@/rules/homebrew/level-steps';
import { insertBold, insertBullet, insertLink } from '@/rules/homebrew/markdown-edits';
import { prepareEntry } from '@/rules/homebrew/prepare-entry';
import type { FeatureDef } from '@/types/feature';
import type { Spell } from '@/types/spell';

function prepareSpell(fields: Partial<Spell>) {
  return prepareEntry({ kind: 'spell', entry: { ...(createBlankEntry('spell', 'new') as Spell), ...fields } }) as Spell;
}

test('optional text that was emptied is not stored', () => {
  expect(prepareSpell({ higherLevels: '  ' }).higherLevels).toBeUndefined();
});

test('materials are not stored without the Material component', () => {
  const { components } = prepareSpell({ components: { v: true, s: false, m: false, material: 'a feather' } });

  expect(components).toEqual({ v: true, s: false, m: false });
});

test('a table of counts survives the trip through its steps', () => {
  const steps = { 3: 2, 10: 3 };

  expect(expandSteps(steps).slice(0, 4)).toEqual([0, 0, 2, 2]);
  expect(collapseToSteps(expandSteps(steps))).toEqual(steps);
});

test("amounts follow the subclass's new class", () => {
  const createFeature = (classId: string): FeatureDef => ({
    id: 'grit',
    level: 3,
    name: 'Grit',
    text: 'fighter',
    effects: [{ op: 'add', target: 'hp.max', value: { from: 'classLevel', classId } }],
  });

  expect(changeFeatureClass([createFeature('fighter')], 'fighter', 'rogue')).toEqual([createFeature('rogue')]);
});

test('bold keeps a selected space outside its marks', () => {
  expect(insertBold('a loud noise', { start: 2, end: 7 })).toBe('a **loud** noise');
});

test('a bullet starts on a new line', () => {
  expect(insertBullet('Options:', { start: 8, end: 8 })).toBe('Options:\n- ');
});

test.each([
  [{ start: 6, end: 10 }, 'falls [down](rule:prone)'],
  [{ start: 6, end: 6 }, 'falls [Prone](rule:prone)down'],
])('a link at %j takes the selected words, or else the name', (selection, expected) => {
  expect(insertLink('falls down', selection, 'Prone', 'rule:prone')).toBe(expected);
});
