import { ABILITIES } from '@/constants/game';
import { ABILITY_NAMES } from '@/constants/labels';
import type { Feat } from '@/types/character-option';
import type { ChoiceDef, ChoiceOptionDef } from '@/types/feature';
import type { Ability } from '@/types/game';

const EPIC_ABILITY_CAP = 30;

const EPIC_BOON_FIELDS = {
  category: 'epic-boon',
  source: 'official',
  prerequisite: 'Level 19+',
  requirements: { minLevel: 19 },
} satisfies Partial<Feat>;

function createIncreaseChoice(abilities: readonly Ability[]): ChoiceDef {
  return {
    id: 'abilities',
    name: 'Ability score',
    kind: 'abilityIncrease',
    count: 1,
    abilities: [...abilities],
    maxPerAbility: 1,
    cap: EPIC_ABILITY_CAP,
  };
}

/** An option rather than an `abilityIncrease`, because Overwhelming Strike reads the selected score. */
function createOffenseOption(ability: Ability): ChoiceOptionDef {
  return {
    id: ability,
    name: ABILITY_NAMES[ability],
    effects: [{ op: 'add', target: `ability.${ability}`, value: 1, cap: EPIC_ABILITY_CAP }],
    actions: [
      {
        id: `boon-of-irresistible-offense/overwhelming-strike-${ability}`,
        name: 'Overwhelming Strike',
        actionType: 'free',
        summary: "Extra damage of the attack's type when its d20 shows 20.",
        isRider: true,
        rolls: [{ kind: 'damage', bonus: { from: 'value', key: `ability.${ability}` } }],
      },
    ],
  };
}

export const epicBoonFeats: Feat[] = [
  {
    ...EPIC_BOON_FIELDS,
    id: 'boon-of-combat-prowess',
    name: 'Boon of Combat Prowess',
    summary: 'Turn one miss into a hit every round.',
    text: `- **Ability Score Increase.** +1 to any one score, up to 30.
- **Peerless Aim.** Turn a missed attack roll into a hit. This recharges when your next turn starts.`,
    choices: [createIncreaseChoice(ABILITIES)],
    actions: [
      {
        id: 'boon-of-combat-prowess/peerless-aim',
        name: 'Peerless Aim',
        actionType: 'free',
        summary: 'Turn a miss into a hit. Recharges when your next turn starts.',
      },
    ],
  },
  {
    ...EPIC_BOON_FIELDS,
    id: 'boon-of-dimensional-travel',
    name: 'Boon of Dimensional Travel',
    summary: 'Teleport 30 feet after you attack or use magic.',
    text: `- **Ability Score Increase.** +1 to any one score, up to 30.
- **Blink Steps.** Right after your [Attack](rule:attack) or [Magic](rule:magic) action, you may [teleport](rule:teleportation) to an unoccupied space that you can see within 30 feet.`,
    choices: [createIncreaseChoice(ABILITIES)],
    actions: [
      {
        id: 'boon-of-dimensional-travel/blink-steps',
        name: 'Blink Steps',
        actionType: 'free',
        summary: 'Teleport up to 30 feet after your Attack or Magic action.',
      },
    ],
  },
  {
    ...EPIC_BOON_FIELDS,
    id: 'boon-of-fate',
    name: 'Boon of Fate',
    summary: 'Raise or lower a nearby D20 Test by 2d4.',
    text: `- **Ability Score Increase.** +1 to any one score, up to 30.
- **Improve Fate.** After a [D20 Test](rule:d20-test) by you or a creature within 60 feet succeeds or fails, you may add 2d4 to the roll or subtract 2d4 from it. One use, which returns when you roll [Initiative](rule:initiative) or finish a [Short Rest](rule:short-rest) or [Long Rest](rule:long-rest).`,
    choices: [createIncreaseChoice(ABILITIES)],
    resources: [{ id: 'boon-of-fate/improve-fate', name: 'Improve Fate', kind: 'counter', max: 1, refresh: 'short' }],
    actions: [
      {
        id: 'boon-of-fate/improve-fate',
        name: 'Improve Fate',
        actionType: 'free',
        summary: 'Add 2d4 to a D20 Test within 60 feet, or subtract it.',
        costs: [{ kind: 'resource', resourceId: 'boon-of-fate/improve-fate', amount: 1 }],
        rolls: [{ kind: 'other', dice: { count: 2, size: 4 } }],
      },
      {
        id: 'boon-of-fate/regain-improve-fate',
        name: 'Regain Improve Fate',
        actionType: 'free',
        summary: 'When you roll Initiative.',
        requiresEmptyResourceId: 'boon-of-fate/improve-fate',
        gains: [{ kind: 'resource', resourceId: 'boon-of-fate/improve-fate', amount: 'all' }],
      },
    ],
  },
  {
    ...EPIC_BOON_FIELDS,
    id: 'boon-of-irresistible-offense',
    name: 'Boon of Irresistible Offense',
    summary: 'Cut through Resistance, and hit far harder on a 20.',
    text: `- **Ability Score Increase.** +1 Strength or Dexterity, up to 30.
- **Overcome Defenses.** [Resistance](rule:resistance) never reduces your Bludgeoning, Piercing or Slashing damage.
- **Overwhelming Strike.** When an attack roll's d20 shows 20, you may add the whole score that this feat raised as extra damage, of the attack's own type.`,
    choices: [
      {
        id: 'ability',
        name: 'Ability score to raise by 1',
        kind: 'option',
        count: 1,
        options: [createOffenseOption('str'), createOffenseOption('dex')],
      },
    ],
  },
  {
    ...EPIC_BOON_FIELDS,
    id: 'boon-of-spell-recall',
    name: 'Boon of Spell Recall',
    summary: 'A chance to keep each level 1–4 spell slot you use.',
    text: `- **Ability Score Increase.** +1 Intelligence, Wisdom or Charisma, up to 30.
- **Free Casting.** Roll 1d4 each time you cast with a [spell slot](rule:spell-slots) of level 1–4. You keep the slot if the die matches its level.`,
    prerequisite: 'Level 19+, Spellcasting feature',
    requirements: { minLevel: 19, featureName: 'Spellcasting' },
    choices: [createIncreaseChoice(['int', 'wis', 'cha'])],
    actions: [
      {
        id: 'boon-of-spell-recall/free-casting',
        name: 'Free Casting',
        actionType: 'free',
        summary: 'Keep a level 1–4 slot if the d4 matches its level.',
        rolls: [{ kind: 'other', dice: { count: 1, size: 4 } }],
      },
    ],
  },
  {
    ...EPIC_BOON_FIELDS,
    id: 'boon-of-the-night-spirit',
    name: 'Boon of the Night Spirit',
    summary: 'In shadow, turn Invisible and resist most damage.',
    text: `**Ability Score Increase.** +1 to any one score, up to 30.

While you are in [Dim Light](rule:dim-light) or [Darkness](rule:darkness):

- **Merge with Shadows.** A [Bonus Action](rule:bonus-action) makes you [Invisible](rule:invisible). That ends right after your next action, Bonus Action or [Reaction](rule:reaction).
- **Shadowy Form.** You have [Resistance](rule:resistance) to every damage type but Psychic and Radiant.`,
    choices: [createIncreaseChoice(ABILITIES)],
    effects: [
      { op: 'resistance', target: 'all', circumstance: 'in Dim Light or Darkness, except Psychic and Radiant' },
    ],
    actions: [
      {
        id: 'boon-of-the-night-spirit/merge-with-shadows',
        name: 'Merge with Shadows',
        actionType: 'bonus',
        summary: 'In Dim Light or Darkness, turn Invisible until you next act.',
        activeEffect: { effects: [], conditions: ['invisible'], endsOn: 'short' },
      },
    ],
  },
  {
    ...EPIC_BOON_FIELDS,
    id: 'boon-of-truesight',
    name: 'Boon of Truesight',
    summary: 'See through darkness, invisibility and illusions within 60 feet.',
    text: `- **Ability Score Increase.** +1 to any one score, up to 30.
- **Truesight.** You gain [Truesight](rule:truesight) out to 60 feet.`,
    choices: [createIncreaseChoice(ABILITIES)],
    effects: [{ op: 'set', target: 'sense.truesight', value: 60 }],
  },
];
