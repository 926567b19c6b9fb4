import { ABILITIES } from '@/constants/game';
import type { Feat } from '@/types/character-option';

export const generalFeats: Feat[] = [
  {
    id: 'ability-score-improvement',
    name: 'Ability Score Improvement',
    category: 'general',
    source: 'official',
    summary: '+2 to one ability score, or +1 to two.',
    text: `Add 2 to one [ability score](rule:ability-score-and-modifier), or 1 to each of two. No score can pass 20 this way.

**Repeatable.**`,
    prerequisite: 'Level 4+',
    requirements: { minLevel: 4 },
    isRepeatable: true,
    choices: [
      {
        id: 'abilities',
        name: 'Ability scores',
        kind: 'abilityIncrease',
        count: 2,
        abilities: [...ABILITIES],
        maxPerAbility: 2,
        cap: 20,
      },
    ],
  },
  {
    id: 'grappler',
    name: 'Grappler',
    category: 'general',
    source: 'official',
    summary: 'Hit and grab with one strike, then attack with Advantage.',
    text: `- **Ability Score Increase.** +1 Strength or Dexterity, up to 20.
- **Punch and Grab.** Once per turn, an [Unarmed Strike](rule:unarmed-strike) that hits a creature during the [Attack](rule:attack) action on your turn can apply its Damage option and its Grapple option together.
- **Attack Advantage.** Your attack rolls have [Advantage](rule:advantage) against a creature that you have [Grappled](rule:grappled).
- **Fast Wrestler.** Moving a creature you have Grappled costs no extra movement unless it is larger than you.`,
    prerequisite: 'Level 4+, Strength or Dexterity 13+',
    requirements: { minLevel: 4, ability: { abilities: ['str', 'dex'], score: 13 } },
    effects: [{ op: 'advantage', target: 'attack', circumstance: 'against a creature Grappled by you' }],
    choices: [
      {
        id: 'abilities',
        name: 'Ability score',
        kind: 'abilityIncrease',
        count: 1,
        abilities: ['str', 'dex'],
        maxPerAbility: 1,
        cap: 20,
      },
    ],
  },
];
