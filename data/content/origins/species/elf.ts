import {
  createDarkvisionTrait,
  createLineageSpellGrants,
  createSpellAbilityChoice,
} from '@/data/content/origins/builders';
import type { Species } from '@/types/character-option';

export const elf: Species = {
  id: 'elf',
  name: 'Elf',
  source: 'official',
  summary: 'Keen-sensed and sleepless, with the magic of a fey lineage.',
  speed: 30,
  size: ['medium'],
  darkvision: 60,
  traits: [
    createDarkvisionTrait('elf', 60),
    {
      id: 'elf/elven-lineage',
      level: 1,
      name: 'Elven Lineage',
      text: `Pick a lineage, and Intelligence, Wisdom or Charisma as the spellcasting ability for its spells.

- **Drow:** [Darkvision](rule:darkvision) out to 120 feet, and [Dancing Lights](spell:dancing-lights).
- **High Elf:** [Prestidigitation](spell:prestidigitation). After any [Long Rest](rule:long-rest), you may swap that cantrip for another on the Wizard list.
- **Wood Elf:** a Speed of 35 feet, and [Druidcraft](spell:druidcraft).

Character levels 3 and 5 each add an always-prepared spell. Each has one free casting per Long Rest, and your spell slots of a suitable level can cast it too.

| Lineage | Level 3 | Level 5 |
| --- | --- | --- |
| Drow | [Faerie Fire](spell:faerie-fire) | [Darkness](spell:darkness) |
| High Elf | [Detect Magic](spell:detect-magic) | [Misty Step](spell:misty-step) |
| Wood Elf | [Longstrider](spell:longstrider) | [Pass without Trace](spell:pass-without-trace) |`,
      choices: [
        {
          id: 'elf/lineage',
          name: 'Elven Lineage',
          kind: 'option',
          count: 1,
          suggested: ['wood-elf'],
          options: [
            {
              id: 'drow',
              name: 'Drow',
              text: 'Darkvision out to 120 feet and Dancing Lights. Faerie Fire at level 3, Darkness at level 5.',
              effects: [{ op: 'set', target: 'sense.darkvision', value: 120 }],
              grantedSpells: [{ spellId: 'dancing-lights' }, ...createLineageSpellGrants('faerie-fire', 'darkness')],
            },
            {
              id: 'high-elf',
              name: 'High Elf',
              text: 'Prestidigitation, which a Long Rest can swap for another Wizard cantrip. Detect Magic at level 3, Misty Step at level 5.',
              choices: [
                {
                  id: 'elf/high-elf-cantrip',
                  name: 'High Elf cantrip',
                  kind: 'spell',
                  count: 1,
                  filter: { classIds: ['wizard'], minLevel: 0, maxLevel: 0 },
                  use: 'prepared',
                  suggested: ['prestidigitation'],
                },
              ],
              grantedSpells: createLineageSpellGrants('detect-magic', 'misty-step'),
            },
            {
              id: 'wood-elf',
              name: 'Wood Elf',
              text: 'A Speed of 35 feet and Druidcraft. Longstrider at level 3, Pass without Trace at level 5.',
              effects: [{ op: 'set', target: 'speed.walk', value: 35 }],
              grantedSpells: [
                { spellId: 'druidcraft' },
                ...createLineageSpellGrants('longstrider', 'pass-without-trace'),
              ],
            },
          ],
        },
        createSpellAbilityChoice('elf/spell-ability'),
      ],
    },
    {
      id: 'elf/fey-ancestry',
      level: 1,
      name: 'Fey Ancestry',
      text: 'Your saves to avoid or end being [Charmed](rule:charmed) have [Advantage](rule:advantage).',
      effects: [{ op: 'advantage', target: 'save', circumstance: 'to avoid or end being Charmed' }],
    },
    {
      id: 'elf/keen-senses',
      level: 1,
      name: 'Keen Senses',
      text: 'Pick one skill proficiency: [Insight](rule:insight), [Perception](rule:perception) or [Survival](rule:survival).',
      choices: [
        {
          id: 'elf/skill',
          name: 'Keen Senses',
          kind: 'proficiency',
          count: 1,
          targets: ['skill.insight', 'skill.perception', 'skill.survival'],
          suggested: ['skill.perception'],
        },
      ],
    },
    {
      id: 'elf/trance',
      level: 1,
      name: 'Trance',
      text: 'You need no sleep, and no magic can force it on you. For you, 4 hours of conscious, trancelike meditation complete a [Long Rest](rule:long-rest).',
    },
  ],
};
