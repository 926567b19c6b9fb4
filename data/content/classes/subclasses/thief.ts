import { createDice } from '@/data/content/classes/builders/amounts';
import { createFeatures } from '@/data/content/classes/builders/features';
import { createCunningStrike } from '@/data/content/classes/sneak-attack';
import type { Subclass } from '@/types/character-option';

export const thief: Subclass = {
  id: 'thief',
  classId: 'rogue',
  name: 'Thief',
  source: 'official',
  summary: 'A quick-fingered burglar who climbs anything and uses any magic item.',
  alwaysPrepared: [],
  features: createFeatures('thief', [
    {
      level: 3,
      name: 'Fast Hands',
      text: `Your [Bonus Action](rule:bonus-action) can be either of these:

- **Sleight of Hand:** a Dexterity ([Sleight of Hand](rule:sleight-of-hand)) check to pick a pocket, or to open a lock or disarm a trap using Thieves' Tools.
- **Use an Object:** the [Utilize](rule:utilize) action, or the [Magic](rule:magic) action that a magic item calls for.`,
      actions: [
        {
          id: 'fast-hands',
          name: 'Fast Hands',
          actionType: 'bonus',
          summary: 'Pick a lock or pocket, disarm a trap, or use an object or magic item.',
        },
      ],
    },
    {
      level: 3,
      name: 'Second-Story Work',
      text: `- **Climber:** your [Climb Speed](rule:climb-speed) matches your Speed.
- **Jumper:** Dexterity can replace Strength in working out how far you [jump](rule:jumping).`,
      effects: [{ op: 'set', target: 'speed.climb', value: { from: 'value', key: 'speed.walk' } }],
    },
    {
      level: 9,
      name: 'Supreme Sneak',
      text: `Cunning Strike gains one more effect.

**Stealth Attack (1d6):** if the [Hide](rule:hide) action made you [Invisible](rule:invisible), you stay so despite this attack, provided you finish the turn behind Three-Quarters or Total [Cover](rule:cover).`,
      actions: [
        createCunningStrike({
          id: 'stealth-attack',
          name: 'Stealth Attack',
          diceCost: 1,
          summary: 'Stay hidden if you end the turn behind Three-Quarters or Total Cover.',
        }),
      ],
    },
    {
      level: 13,
      name: 'Use Magic Device',
      text: `- **Attunement:** you can be [attuned](rule:attunement) to four magic items at a time.
- **Charges:** roll 1d6 each time a magic item property would spend charges. On a 6, it spends none.
- **Scrolls:** any Spell Scroll works for you, cast with Intelligence. Cantrips and level 1 spells always succeed. A higher level needs an Intelligence ([Arcana](rule:arcana)) check at DC 10 + the spell's level, and a failure destroys the scroll.`,
      effects: [{ op: 'max', target: 'attunement.max', value: 4 }],
      actions: [
        {
          id: 'use-magic-device',
          name: 'Use Magic Device',
          actionType: 'free',
          summary: 'When an item would spend charges, a 6 keeps them.',
          rolls: [{ kind: 'other', dice: createDice(1, 6) }],
        },
      ],
    },
    {
      level: 17,
      name: "Thief's Reflexes",
      text: 'The first round of every combat gives you two turns: one at your [Initiative](rule:initiative), and one at 10 below it.',
    },
  ]),
};
