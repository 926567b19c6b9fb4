import { SKILL_IDS } from '@/constants/game';
import type { Species } from '@/types/character-option';

export const human: Species = {
  id: 'human',
  name: 'Human',
  source: 'official',
  summary: 'Adaptable: an extra skill, an extra feat and Heroic Inspiration each day.',
  speed: 30,
  size: ['medium', 'small'],
  darkvision: 0,
  traits: [
    {
      id: 'human/resourceful',
      level: 1,
      name: 'Resourceful',
      text: 'Every [Long Rest](rule:long-rest) you finish gives you [Heroic Inspiration](rule:heroic-inspiration).',
      effects: [{ op: 'flag', target: 'inspirationOnLongRest' }],
    },
    {
      id: 'human/skillful',
      level: 1,
      name: 'Skillful',
      text: 'Pick any one [skill](rule:skill) to be proficient in.',
      choices: [
        {
          id: 'human/skill',
          name: 'Skillful',
          kind: 'proficiency',
          count: 1,
          targets: SKILL_IDS.map((skillId) => `skill.${skillId}`),
          suggested: ['skill.perception', 'skill.insight', 'skill.stealth'],
        },
      ],
    },
    {
      id: 'human/versatile',
      level: 1,
      name: 'Versatile',
      text: 'Pick any one Origin feat. If in doubt, take Skilled.',
      choices: [
        {
          id: 'human/feat',
          name: 'Origin feat',
          kind: 'feat',
          count: 1,
          categories: ['origin'],
          suggested: ['skilled'],
        },
      ],
    },
  ],
};
