import type { Species } from '@/types/character-option';

export const halfling: Species = {
  id: 'halfling',
  name: 'Halfling',
  source: 'official',
  summary: 'Small, brave and lucky enough to reroll every natural 1.',
  speed: 30,
  size: ['small'],
  darkvision: 0,
  traits: [
    {
      id: 'halfling/brave',
      level: 1,
      name: 'Brave',
      text: 'Your saves to avoid or end being [Frightened](rule:frightened) have [Advantage](rule:advantage).',
      effects: [{ op: 'advantage', target: 'save', circumstance: 'to avoid or end being Frightened' }],
    },
    {
      id: 'halfling/halfling-nimbleness',
      level: 1,
      name: 'Halfling Nimbleness',
      text: "A creature a size larger than you doesn't block your way: you can pass through its space, though not stop there.",
    },
    {
      id: 'halfling/luck',
      level: 1,
      name: 'Luck',
      text: 'If the d20 of your [D20 Test](rule:d20-test) shows 1, you may roll it again. The second roll stands.',
    },
    {
      id: 'halfling/naturally-stealthy',
      level: 1,
      name: 'Naturally Stealthy',
      text: 'Being obscured by a creature one or more sizes larger than you is enough to let you [Hide](rule:hide).',
    },
  ],
};
