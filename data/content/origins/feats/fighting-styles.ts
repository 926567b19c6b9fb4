import type { Feat } from '@/types/character-option';

const FIGHTING_STYLE_FIELDS = {
  category: 'fighting-style',
  source: 'official',
  prerequisite: 'Fighting Style feature',
  requirements: { featureName: 'Fighting Style' },
} satisfies Partial<Feat>;

export const fightingStyleFeats: Feat[] = [
  {
    ...FIGHTING_STYLE_FIELDS,
    id: 'archery',
    name: 'Archery',
    summary: '+2 to hit with Ranged weapons.',
    text: 'Add +2 to your [attack rolls](rule:attack-roll) with Ranged weapons.',
    effects: [{ op: 'add', target: 'attack', value: 2, attackTags: [['weapon', 'ranged']] }],
  },
  {
    ...FIGHTING_STYLE_FIELDS,
    id: 'defense',
    name: 'Defense',
    summary: '+1 Armor Class in armor.',
    text: 'Your [Armor Class](rule:armor-class) is 1 higher in Light, Medium or Heavy armor.',
    effects: [{ op: 'add', target: 'ac', value: 1, requires: ['armored'] }],
  },
  {
    ...FIGHTING_STYLE_FIELDS,
    id: 'great-weapon-fighting',
    name: 'Great Weapon Fighting',
    summary: 'Two-handed damage dice never roll below 3.',
    text: 'Each damage die showing 1 or 2 can count as 3 when you attack with a [Two-Handed](rule:two-handed-property) or [Versatile](rule:versatile-property) Melee weapon held in both hands.',
    effects: [{ op: 'flag', target: 'greatWeaponFighting' }],
  },
  {
    ...FIGHTING_STYLE_FIELDS,
    id: 'two-weapon-fighting',
    name: 'Two-Weapon Fighting',
    summary: "Add your modifier to a second Light weapon's damage.",
    text: "The extra attack that a [Light](rule:light-property) weapon gives you can include your ability modifier in its damage, if it doesn't already.",
    effects: [{ op: 'flag', target: 'twoWeaponFighting' }],
  },
];
