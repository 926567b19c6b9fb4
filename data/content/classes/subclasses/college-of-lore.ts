import { SKILL_IDS } from '@/constants/game';
import { BARDIC_DIE, BARDIC_INSPIRATION } from '@/data/content/classes/bard';
import { createFeatures } from '@/data/content/classes/builders/features';
import { createCost } from '@/data/content/classes/builders/resources';
import { createSkillChoice } from '@/data/content/classes/builders/training';
import type { Subclass } from '@/types/character-option';

export const collegeOfLore: Subclass = {
  id: 'college-of-lore',
  classId: 'bard',
  name: 'College of Lore',
  source: 'official',
  summary: 'A sharp-tongued scholar with extra skills and borrowed spells.',
  alwaysPrepared: [],
  features: createFeatures('college-of-lore', [
    {
      level: 3,
      name: 'Bonus Proficiencies',
      text: 'Become proficient in any three skills.',
      choices: [
        createSkillChoice({
          id: 'bard/bonus-proficiencies',
          name: 'Bonus Proficiencies',
          count: 3,
          skillIds: SKILL_IDS,
          suggestedSkillIds: ['arcana', 'history', 'investigation', 'insight', 'stealth', 'deception'],
        }),
      ],
    },
    {
      level: 3,
      name: 'Cutting Words',
      text: `Spend a Bardic Inspiration as a [Reaction](rule:reaction), roll its die and subtract it from another roll. That lowers the damage, or may turn the success into a failure.

**Trigger:** a creature you can see within 60 feet rolls damage, or succeeds on an ability check or attack roll.`,
      actions: [
        {
          id: 'cutting-words',
          name: 'Cutting Words',
          actionType: 'reaction',
          summary: 'Subtract your die from an attack, check or damage roll within 60 feet.',
          costs: [createCost(BARDIC_INSPIRATION)],
          rolls: [{ kind: 'other', dice: BARDIC_DIE }],
        },
      ],
    },
    {
      level: 6,
      name: 'Magical Discoveries',
      text: `Pick two spells from the Cleric, Druid and Wizard lists, in any mix. Both are always prepared.

- **Limit:** each is a cantrip or of a level that your Bard levels give you slots for.
- **Changing them:** each time you gain a Bard level, you can swap one for another that qualifies.`,
      choices: [
        {
          kind: 'spell',
          id: 'bard/magical-discoveries',
          name: 'Magical Discoveries',
          count: 2,
          use: 'prepared',
          filter: { classIds: ['cleric', 'druid', 'wizard'], minLevel: 0, maxLevel: 'castable' },
          suggested: ['counterspell', 'fireball', 'spirit-guardians', 'revivify'],
        },
      ],
    },
    {
      level: 14,
      name: 'Peerless Skill',
      text: 'After failing an ability check or attack roll, you can spend a Bardic Inspiration and add its die to your own d20. You keep the use if the roll fails anyway.',
      actions: [
        {
          id: 'peerless-skill',
          name: 'Peerless Skill',
          actionType: 'free',
          summary: 'Add your die to your failed check or attack. Keep the use if it still fails.',
          costs: [createCost(BARDIC_INSPIRATION)],
          rolls: [{ kind: 'other', dice: BARDIC_DIE }],
        },
      ],
    },
  ]),
};
