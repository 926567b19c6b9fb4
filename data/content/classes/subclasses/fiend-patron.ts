import { DAMAGE_TYPES } from '@/constants/game';
import { createDice, getClassLevel, getModifier } from '@/data/content/classes/builders/amounts';
import { createResistanceOption } from '@/data/content/classes/builders/damage-options';
import { createFeatures } from '@/data/content/classes/builders/features';
import { createCost, createCounter, createRestoreAction } from '@/data/content/classes/builders/resources';
import type { Subclass } from '@/types/character-option';

const DARK_ONES_OWN_LUCK = createCounter(
  'warlock/dark-ones-own-luck',
  "Dark One's Own Luck",
  getModifier('cha', { minimum: 1 }),
  'long',
);
const HURL_THROUGH_HELL = createCounter('warlock/hurl-through-hell', 'Hurl Through Hell', 1, 'long');

export const fiendPatron: Subclass = {
  id: 'fiend-patron',
  classId: 'warlock',
  name: 'Fiend Patron',
  source: 'official',
  summary: 'A devil or demon lends you fire, luck and vigor from fallen foes.',
  alwaysPrepared: [
    { level: 3, spellIds: ['burning-hands', 'command', 'scorching-ray', 'suggestion'] },
    { level: 5, spellIds: ['fireball', 'stinking-cloud'] },
    { level: 7, spellIds: ['fire-shield', 'wall-of-fire'] },
    { level: 9, spellIds: ['geas', 'insect-plague'] },
  ],
  features: createFeatures('fiend-patron', [
    {
      level: 3,
      name: "Dark One's Blessing",
      text: `A falling enemy gives you [Temporary Hit Points](rule:temporary-hit-points): your Warlock level + your Charisma modifier (at least 1).

**Trigger:** you drop an enemy to 0 Hit Points, or someone else drops one within 10 feet of you.`,
      actions: [
        {
          id: 'dark-ones-blessing',
          name: "Dark One's Blessing",
          actionType: 'free',
          summary: 'Gain Temporary Hit Points when you drop an enemy, or one is dropped within 10 feet.',
          rolls: [
            {
              kind: 'temporaryHp',
              bonus: { from: 'sum', parts: [getModifier('cha'), getClassLevel('warlock')], minimum: 1 },
              isSelf: true,
            },
          ],
        },
      ],
    },
    {
      level: 3,
      name: 'Fiend Spells',
      text: `These spells are always prepared from the Warlock level shown.

| Level | Spells |
| --- | --- |
| 3 | [Burning Hands](spell:burning-hands), [Command](spell:command), [Scorching Ray](spell:scorching-ray), [Suggestion](spell:suggestion) |
| 5 | [Fireball](spell:fireball), [Stinking Cloud](spell:stinking-cloud) |
| 7 | [Fire Shield](spell:fire-shield), [Wall of Fire](spell:wall-of-fire) |
| 9 | [Geas](spell:geas), [Insect Plague](spell:insect-plague) |`,
    },
    {
      level: 6,
      name: "Dark One's Own Luck",
      text: `Add 1d10 to one of your ability checks or saving throws. You can decide once you see the roll, as long as its effects haven't happened yet.

**Uses:** your Charisma modifier (at least 1) per [Long Rest](rule:long-rest), and only one on a roll.`,
      resources: [DARK_ONES_OWN_LUCK],
      actions: [
        {
          id: 'dark-ones-own-luck',
          name: "Dark One's Own Luck",
          actionType: 'free',
          summary: 'Add 1d10 to an ability check or save after seeing the roll.',
          costs: [createCost(DARK_ONES_OWN_LUCK)],
          rolls: [{ kind: 'other', dice: createDice(1, 10) }],
        },
      ],
    },
    {
      level: 10,
      name: 'Fiendish Resilience',
      text: 'After each [Short Rest](rule:short-rest) or [Long Rest](rule:long-rest), pick any damage type but Force. You keep [Resistance](rule:resistance) to it until you pick another.',
      choices: [
        {
          kind: 'option',
          id: 'warlock/fiendish-resilience',
          name: 'Fiendish Resilience',
          count: 1,
          options: DAMAGE_TYPES.filter((damageType) => damageType !== 'force').map((damageType) =>
            createResistanceOption(damageType),
          ),
          suggested: ['fire', 'slashing'],
        },
      ],
    },
    {
      level: 14,
      name: 'Hurl Through Hell',
      text: `Once per turn, a creature that you hit with an attack roll can be flung through the Lower Planes.

- **Charisma save** against your [spell save DC](rule:spell-save-dc). On a failure, it vanishes and is [Incapacitated](rule:incapacitated) until your next turn ends.
- **Damage on a failure:** 8d10 Psychic, unless it is a Fiend.
- **Return:** it then reappears where it was, or in the closest unoccupied space.

**Uses:** one per [Long Rest](rule:long-rest). Spending a [Pact Magic](rule:pact-magic) slot (no action) restores it.`,
      resources: [HURL_THROUGH_HELL],
      actions: [
        {
          id: 'hurl-through-hell',
          name: 'Hurl Through Hell',
          actionType: 'free',
          isRider: true,
          summary: 'On a hit, banish the target until the end of your next turn.',
          costs: [createCost(HURL_THROUGH_HELL)],
          save: { ability: 'cha', dcAbility: 'spellcasting' },
          rolls: [{ kind: 'damage', dice: createDice(8, 10), damageTypes: ['psychic'] }],
        },
        createRestoreAction(
          'restore-hurl-through-hell',
          HURL_THROUGH_HELL,
          { kind: 'slot', isPactOnly: true },
          'Spend a pact slot to regain the use.',
        ),
      ],
    },
  ]),
};
