import { expect, test } from 'vitest';

import { officialContent } from '@/data/content';
import { getContentIndex } from '@/rules';
import { describeActiveEffect, describeBenefits, describeFeatureRoll } from '@/rules/homebrew/describe-benefits';
import { describeEffect } from '@/rules/homebrew/describe-effect';
import { describeSpellRoll } from '@/rules/homebrew/describe-spell-roll';
import { HOMEBREW_KINDS, listEntries, tagEntry } from '@/rules/homebrew/kinds';
import { listAvailableResources } from '@/rules/homebrew/resources';
import { listEntryNodes } from '@/rules/homebrew/traverse';
import type { Effect } from '@/types/effect';

const index = getContentIndex(officialContent);

test.each<[string, Effect]>([
  ['Armor Class +1, while wearing armor', { op: 'add', target: 'ac', value: 1, requires: ['armored'] }],
  ['Darkvision +30 feet', { op: 'extend', target: 'sense.darkvision', value: 30 }],
  ['Fly Speed: your Speed', { op: 'set', target: 'speed.fly', value: { from: 'value', key: 'speed.walk' } }],
  ['Strength +1, up to 20', { op: 'add', target: 'ability.str', value: 1, cap: 20 }],
  ['Armor Class: 13 + Dexterity', { op: 'armorFormula', base: 13, abilities: ['dex'] }],
  [
    'Hit Point maximum + 2 per character level',
    { op: 'add', target: 'hp.max', value: { from: 'characterLevel', multiplier: 2 } },
  ],
  [
    'Hit Point maximum + 5 per slot level above 1',
    { op: 'add', target: 'hp.max', value: { from: 'slotLevel', multiplier: 5, offset: -5 } },
  ],
])('an effect reads "%s"', (description, effect) => {
  expect(describeEffect(effect, index)).toBe(description);
});

test("a spell's roll names its dice and its scaling", () => {
  const [roll] = index.spells.get('fireball')?.rolls ?? [];

  expect(describeSpellRoll(roll, false)).toEqual({ title: '8d6 Fire', detail: 'Damage · +1d6 per higher slot level' });
});

test("a spell's roll subtracts a negative bonus", () => {
  const { title } = describeSpellRoll({ kind: 'healing', dice: { count: 2, size: 8 }, bonus: -1 }, false);

  expect(title).toBe('2d8 − 1');
});

test("a feature's roll subtracts a negative bonus", () => {
  expect(describeFeatureRoll({ kind: 'healing', dice: { count: 2, size: 8 }, bonus: -1 })).toBe('Healing: 2d8 − 1');
});

test('every official mechanic is described without an id or a gap', () => {
  const benefitLines = HOMEBREW_KINDS.flatMap((kind) =>
    listEntries(kind, officialContent).map((entry) => tagEntry(kind, entry)),
  ).flatMap((taggedEntry) => {
    const context = { index, resources: listAvailableResources(taggedEntry, index) };
    const descriptions = listEntryNodes(taggedEntry).flatMap(({ benefits }) => describeBenefits(benefits, context));
    return descriptions.map(({ title, detail = '' }) => `${title} ${detail}`);
  });
  const spellLines = officialContent.spells.flatMap(({ activeEffect }) =>
    activeEffect ? [describeActiveEffect(activeEffect, index)] : [],
  );
  const lines = [...benefitLines, ...spellLines];

  expect(lines.length).toBeGreaterThan(200);
  expect(lines.filter((line) => /undefined|\[object|removed counter|[a-z][./][a-z]|[a-z][A-Z]/.test(line))).toEqual([]);
});
