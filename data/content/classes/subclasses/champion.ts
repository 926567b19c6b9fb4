import { getModifier } from '@/data/content/classes/builders/amounts';
import { createFeatures, createFightingStyleChoice } from '@/data/content/classes/builders/features';
import type { Subclass } from '@/types/character-option';
import type { Effect } from '@/types/effect';

const WIDER_CRITICAL_RANGE: Effect = {
  op: 'add',
  target: 'attack.critical',
  value: 1,
  attackTags: [['weapon'], ['unarmed']],
};

export const champion: Subclass = {
  id: 'champion',
  classId: 'fighter',
  name: 'Champion',
  source: 'official',
  summary: 'A peak athlete who lands more Critical Hits and refuses to fall.',
  alwaysPrepared: [],
  features: createFeatures('champion', [
    {
      level: 3,
      name: 'Improved Critical',
      text: 'A 19 or 20 on the d20 is a [Critical Hit](rule:critical-hit) when you attack with a weapon or an [Unarmed Strike](rule:unarmed-strike).',
      effects: [WIDER_CRITICAL_RANGE],
    },
    {
      level: 3,
      name: 'Remarkable Athlete',
      text: `- Roll [Initiative](rule:initiative) and Strength ([Athletics](rule:athletics)) checks with [Advantage](rule:advantage).
- Right after a [Critical Hit](rule:critical-hit) of yours, you can move up to half your Speed, provoking no [Opportunity Attacks](rule:opportunity-attacks).`,
      effects: [
        { op: 'advantage', target: 'initiative' },
        { op: 'advantage', target: 'skill.athletics' },
      ],
    },
    {
      level: 7,
      name: 'Additional Fighting Style',
      text: 'Take a second Fighting Style feat.',
      choices: [
        createFightingStyleChoice('fighter/additional-fighting-style', ['great-weapon-fighting', 'archery', 'defense']),
      ],
    },
    {
      level: 10,
      name: 'Heroic Warrior',
      text: 'In combat, any turn that you start without [Heroic Inspiration](rule:heroic-inspiration) lets you gain it.',
      actions: [
        {
          id: 'heroic-warrior',
          name: 'Heroic Warrior',
          actionType: 'free',
          summary: 'Gain Heroic Inspiration when you start a combat turn without it.',
          gains: [{ kind: 'heroicInspiration' }],
        },
      ],
    },
    {
      level: 15,
      name: 'Superior Critical',
      text: 'An 18, 19 or 20 on the d20 is a [Critical Hit](rule:critical-hit) when you attack with a weapon or an [Unarmed Strike](rule:unarmed-strike).',
      effects: [WIDER_CRITICAL_RANGE],
    },
    {
      level: 18,
      name: 'Survivor',
      text: `- **Defy Death:** roll each [Death Saving Throw](rule:death-saving-throw) with [Advantage](rule:advantage), and treat an 18 or 19 as a 20.
- **Heroic Rally:** if you start your turn [Bloodied](rule:bloodied) with at least 1 Hit Point, you heal 5 + your Constitution modifier.`,
      effects: [
        { op: 'advantage', target: 'save.death' },
        { op: 'flag', target: 'deathSaveCriticalOn18' },
      ],
      actions: [
        {
          id: 'heroic-rally',
          name: 'Heroic Rally',
          actionType: 'free',
          summary: 'Heal when you start your turn Bloodied and above 0 Hit Points.',
          requires: ['notIncapacitated'],
          rolls: [{ kind: 'healing', bonus: getModifier('con', { offset: 5 }), isSelf: true }],
        },
      ],
    },
  ]),
};
