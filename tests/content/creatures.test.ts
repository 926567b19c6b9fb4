import { expect, test } from 'vitest';

import { officialContent } from '@/data/content';
import { describeStatBlock, getContentIndex, resolveStatBlock } from '@/rules';

const { creatures, summons, spells } = officialContent;
const index = getContentIndex(officialContent);

test('creature ids are unique', () => {
  expect(index.creatures.size).toBe(creatures.length);
});

test('every form of a summon has a stat block', () => {
  const formIds = summons.flatMap(({ forms }) => forms.map(({ creatureId }) => creatureId));
  expect(formIds.filter((id) => !index.creatures.has(id))).toEqual([]);
});

test('every spell that summons names an existing summon', () => {
  expect(spells.filter(({ summonId }) => summonId && !index.summons.has(summonId))).toEqual([]);
});

test('every link leads to a rule or a spell', () => {
  const links = [...JSON.stringify([creatures, summons]).matchAll(/\]\((rule|spell):([^)]+)\)/g)];
  const brokenLinks = links.filter(([, kind, id]) => !(kind === 'rule' ? index.glossaryEntries : index.spells).has(id));
  expect(brokenLinks.map(([link]) => link)).toEqual([]);
});

test.each([
  ['imp', 'Fiend (Devil)'],
  ['quasit', 'Fiend (Demon)'],
  ['pteranodon', 'Beast (Dinosaur)'],
])('the %s is a %s', (creatureId, expectedType) => {
  expect(index.creatures.get(creatureId)?.creatureType).toBe(expectedType);
});

test('a stat block reads as text', () => {
  const text = describeStatBlock(resolveStatBlock(index.creatures.get('giant-spider')!));
  expect(text).toContain('**Bite.** +5 to hit · Reach 5 ft. · 1d8 + 3 Piercing and 2d6 Poison');
  expect(text).toContain('**Web (Recharge 5–6).** DC 13 Dexterity save.');
});
