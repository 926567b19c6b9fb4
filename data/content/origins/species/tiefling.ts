import {
  createDarkvisionTrait,
  createLineageSpellGrants,
  createSpellAbilityChoice,
} from '@/data/content/origins/builders';
import type { Species } from '@/types/character-option';

export const tiefling: Species = {
  id: 'tiefling',
  name: 'Tiefling',
  source: 'official',
  summary: 'Heir to a fiendish legacy of spells and a damage Resistance.',
  speed: 30,
  size: ['medium', 'small'],
  darkvision: 60,
  traits: [
    createDarkvisionTrait('tiefling', 60),
    {
      id: 'tiefling/fiendish-legacy',
      level: 1,
      name: 'Fiendish Legacy',
      text: `Pick a legacy, and Intelligence, Wisdom or Charisma as the spellcasting ability for its spells.

- **Abyssal:** [Resistance](rule:resistance) to Poison damage, and [Poison Spray](spell:poison-spray).
- **Chthonic:** Resistance to Necrotic damage, and [Chill Touch](spell:chill-touch).
- **Infernal:** Resistance to Fire damage, and [Fire Bolt](spell:fire-bolt).

Character levels 3 and 5 each add an always-prepared spell. Each has one free casting per [Long Rest](rule:long-rest), and your spell slots of a suitable level can cast it too.

| Legacy | Level 3 | Level 5 |
| --- | --- | --- |
| Abyssal | [Ray of Sickness](spell:ray-of-sickness) | [Hold Person](spell:hold-person) |
| Chthonic | [False Life](spell:false-life) | [Ray of Enfeeblement](spell:ray-of-enfeeblement) |
| Infernal | [Hellish Rebuke](spell:hellish-rebuke) | [Darkness](spell:darkness) |`,
      choices: [
        {
          id: 'tiefling/legacy',
          name: 'Fiendish Legacy',
          kind: 'option',
          count: 1,
          suggested: ['infernal'],
          options: [
            {
              id: 'abyssal',
              name: 'Abyssal',
              text: 'Poison Resistance and Poison Spray. Ray of Sickness at level 3, Hold Person at level 5.',
              effects: [{ op: 'resistance', target: 'poison' }],
              grantedSpells: [
                { spellId: 'poison-spray' },
                ...createLineageSpellGrants('ray-of-sickness', 'hold-person'),
              ],
            },
            {
              id: 'chthonic',
              name: 'Chthonic',
              text: 'Necrotic Resistance and Chill Touch. False Life at level 3, Ray of Enfeeblement at level 5.',
              effects: [{ op: 'resistance', target: 'necrotic' }],
              grantedSpells: [
                { spellId: 'chill-touch' },
                ...createLineageSpellGrants('false-life', 'ray-of-enfeeblement'),
              ],
            },
            {
              id: 'infernal',
              name: 'Infernal',
              text: 'Fire Resistance and Fire Bolt. Hellish Rebuke at level 3, Darkness at level 5.',
              effects: [{ op: 'resistance', target: 'fire' }],
              grantedSpells: [{ spellId: 'fire-bolt' }, ...createLineageSpellGrants('hellish-rebuke', 'darkness')],
            },
          ],
        },
        createSpellAbilityChoice('tiefling/spell-ability'),
      ],
    },
    {
      id: 'tiefling/otherworldly-presence',
      level: 1,
      name: 'Otherworldly Presence',
      text: 'You know [Thaumaturgy](spell:thaumaturgy), and cast it with the ability you picked for Fiendish Legacy.',
      grantedSpells: [{ spellId: 'thaumaturgy' }],
    },
  ],
};
