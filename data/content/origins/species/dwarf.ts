import { createDarkvisionTrait } from '@/data/content/origins/builders';
import type { Species } from '@/types/character-option';

export const dwarf: Species = {
  id: 'dwarf',
  name: 'Dwarf',
  source: 'official',
  summary: 'Hardy and poison-resistant, with extra Hit Points and a feel for stone.',
  speed: 30,
  size: ['medium'],
  darkvision: 120,
  traits: [
    createDarkvisionTrait('dwarf', 120),
    {
      id: 'dwarf/dwarven-resilience',
      level: 1,
      name: 'Dwarven Resilience',
      text: `- [Resistance](rule:resistance) to Poison damage.
- [Advantage](rule:advantage) on saves to avoid or end being [Poisoned](rule:poisoned).`,
      effects: [
        { op: 'resistance', target: 'poison' },
        { op: 'advantage', target: 'save', circumstance: 'to avoid or end being Poisoned' },
      ],
    },
    {
      id: 'dwarf/dwarven-toughness',
      level: 1,
      name: 'Dwarven Toughness',
      text: 'Each character level, the first included, adds 1 to your [Hit Point](rule:hit-points) maximum.',
      effects: [{ op: 'add', target: 'hp.max', value: { from: 'characterLevel' } }],
    },
    {
      id: 'dwarf/stonecunning',
      level: 1,
      name: 'Stonecunning',
      text: `A [Bonus Action](rule:bonus-action) gives you [Tremorsense](rule:tremorsense) out to 60 feet for 10 minutes. It works only while you stand on or touch a stone surface, natural or worked.

**Uses:** as many as your Proficiency Bonus, all restored by a [Long Rest](rule:long-rest).`,
      resources: [
        {
          id: 'dwarf/stonecunning',
          name: 'Stonecunning',
          kind: 'counter',
          max: { from: 'proficiency' },
          refresh: 'long',
        },
      ],
      actions: [
        {
          id: 'dwarf/stonecunning',
          name: 'Stonecunning',
          actionType: 'bonus',
          summary: 'Tremorsense out to 60 feet for 10 minutes, while touching stone.',
          costs: [{ kind: 'resource', resourceId: 'dwarf/stonecunning', amount: 1 }],
          activeEffect: { effects: [{ op: 'set', target: 'sense.tremorsense', value: 60 }], endsOn: 'short' },
        },
      ],
    },
  ],
};
