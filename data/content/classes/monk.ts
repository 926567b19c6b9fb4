import { ABILITIES, DAMAGE_TYPES } from '@/constants/game';
import { createDice, getClassLevel, getLevelTable, getModifier } from '@/data/content/classes/builders/amounts';
import {
  createAbilityScoreFeatures,
  createEpicBoonFeature,
  createExtraAttackFeature,
  createFeatures,
  createSubclassFeature,
  createEvasionFeature,
} from '@/data/content/classes/builders/features';
import { createCost, createCounter } from '@/data/content/classes/builders/resources';
import { NO_SPELLCASTING } from '@/data/content/classes/builders/spellcasting';
import { createColumn } from '@/data/content/classes/builders/tables';
import { createProficiencies, createSkillChoice, listItems } from '@/data/content/classes/builders/training';
import { ARTISAN_TOOL_IDS, INSTRUMENT_IDS } from '@/data/content/equipment/tool-ids';
import type { ClassDef } from '@/types/character-option';
import type { AttackTag, StateRequirement } from '@/types/effect';
import type { ActionDef, ResourceDef } from '@/types/feature';

const MARTIAL_ARTS_DIE_SIZES = { 1: 6, 5: 8, 11: 10, 17: 12 };
const MOVEMENT_BONUSES = { 2: 10, 6: 15, 10: 20, 14: 25, 18: 30 };

const NO_ARMOR_OR_SHIELD: StateRequirement[] = ['unarmored', 'noShield'];
const MONK_ATTACK_TAGS: AttackTag[][] = [['unarmed'], ['simple', 'melee'], ['martial', 'melee', 'light']];

export const MARTIAL_ARTS_DIE = createDice(1, getLevelTable('monk', MARTIAL_ARTS_DIE_SIZES));
const TWO_MARTIAL_ARTS_DICE = createDice(2, MARTIAL_ARTS_DIE.size);

export const FOCUS_POINTS: ResourceDef = {
  id: 'monk/focus-points',
  name: 'Focus Points',
  kind: 'pool',
  max: getClassLevel('monk'),
  refresh: 'short',
};
const UNCANNY_METABOLISM = createCounter('monk/uncanny-metabolism', 'Uncanny Metabolism', 1, 'long');

const FLURRY_OF_BLOWS: ActionDef = {
  id: 'flurry-of-blows',
  name: 'Flurry of Blows',
  actionType: 'bonus',
  summary: 'Make two Unarmed Strikes.',
  costs: [createCost(FOCUS_POINTS)],
};

const FOCUSED_PATIENT_DEFENSE: ActionDef = {
  id: 'patient-defense-focus',
  name: 'Patient Defense (Focus)',
  actionType: 'bonus',
  summary: 'Disengage and Dodge.',
  costs: [createCost(FOCUS_POINTS)],
};

const FOCUSED_STEP_OF_THE_WIND: ActionDef = {
  id: 'step-of-the-wind-focus',
  name: 'Step of the Wind (Focus)',
  actionType: 'bonus',
  summary: 'Dash and Disengage, and jump twice as far this turn.',
  costs: [createCost(FOCUS_POINTS)],
};

const DEFLECT_ATTACKS: ActionDef = {
  id: 'deflect-attacks',
  name: 'Deflect Attacks',
  actionType: 'reaction',
  summary: 'Reduce a hit that includes Bludgeoning, Piercing or Slashing damage.',
  rolls: [
    {
      kind: 'other',
      label: 'Damage prevented',
      dice: createDice(1, 10),
      bonus: { from: 'sum', parts: [getModifier('dex'), getClassLevel('monk')] },
    },
  ],
};

export const monk: ClassDef = {
  id: 'monk',
  name: 'Monk',
  source: 'official',
  summary: 'A swift martial artist who needs no armor and strikes many times.',
  hitDie: 8,
  primaryAbility: ['dex', 'wis'],
  primaryAbilityRule: 'all',
  suggestedAbilityOrder: ['dex', 'wis', 'con', 'str', 'int', 'cha'],
  startingTraining: {
    effects: createProficiencies('save.str', 'save.dex', 'weapon.simple', 'weapon.martial-light'),
    choices: [
      createSkillChoice({
        id: 'monk/skills',
        name: 'Monk Skills',
        count: 2,
        skillIds: ['acrobatics', 'athletics', 'history', 'insight', 'religion', 'stealth'],
        suggestedSkillIds: ['acrobatics', 'stealth', 'insight', 'athletics'],
      }),
      {
        kind: 'proficiency',
        id: 'monk/tool',
        name: "Artisan's Tools or Instrument",
        count: 1,
        targets: [...ARTISAN_TOOL_IDS, ...INSTRUMENT_IDS].map((toolId) => `tool.${toolId}`),
        suggested: ['tool.flute', 'tool.brewers-supplies'],
      },
    ],
  },
  multiclassTraining: { effects: [], choices: [] },
  startingEquipment: [
    {
      id: 'a',
      items: [
        ...listItems({ spear: 1, dagger: 5, 'explorers-pack': 1 }),
        { itemId: 'flute', quantity: 1, choiceId: 'monk/tool' },
      ],
      gp: 11,
    },
    { id: 'b', items: [], gp: 50 },
  ],
  ...NO_SPELLCASTING,
  suggestedSpellIds: [],
  tableColumns: [
    createColumn('Martial Arts', MARTIAL_ARTS_DIE_SIZES, (size) => `1d${size}`),
    createColumn('Focus Points', (level) => (level >= 2 ? level : 0)),
    createColumn('Unarmored Movement', MOVEMENT_BONUSES, (feet) => `+${feet} ft.`),
  ],
  features: createFeatures('monk', [
    {
      level: 1,
      name: 'Martial Arts',
      text: `Monk weapons are Simple Melee weapons, and Martial Melee weapons that are [Light](rule:light-property). With no armor, no Shield and no other kind of weapon in hand, you gain:

- **Bonus Unarmed Strike:** one [Unarmed Strike](rule:unarmed-strike) as a [Bonus Action](rule:bonus-action).
- **Martial Arts Die:** Unarmed Strikes and Monk weapons can deal 1d6 instead of their usual damage. It becomes 1d8 at Monk level 5, 1d10 at 11 and 1d12 at 17.
- **Dexterous Attacks:** Dexterity can replace Strength in their attack and damage rolls, and in the DC of your Unarmed Strike's Grapple and Shove.`,
      effects: [
        {
          op: 'attackOption',
          ability: 'dex',
          dice: MARTIAL_ARTS_DIE,
          attackTags: MONK_ATTACK_TAGS,
          requires: NO_ARMOR_OR_SHIELD,
        },
      ],
      actions: [
        {
          id: 'bonus-unarmed-strike',
          name: 'Bonus Unarmed Strike',
          actionType: 'bonus',
          summary: 'Make one Unarmed Strike.',
          requires: NO_ARMOR_OR_SHIELD,
        },
      ],
    },
    {
      level: 1,
      name: 'Unarmored Defense',
      text: 'With no armor and no Shield, your base [Armor Class](rule:armor-class) is 10 + your Dexterity modifier + your Wisdom modifier.',
      effects: [{ op: 'armorFormula', base: 10, abilities: ['dex', 'wis'], requires: NO_ARMOR_OR_SHIELD }],
    },
    {
      level: 2,
      name: "Monk's Focus",
      text: `You have one Focus Point per Monk level, and a [Short Rest](rule:short-rest) or [Long Rest](rule:long-rest) restores them all. Saves against features that use them have a DC of 8 + your Wisdom modifier + your Proficiency Bonus.

Each of these is a [Bonus Action](rule:bonus-action):

- **Flurry of Blows:** 1 point for two [Unarmed Strikes](rule:unarmed-strike).
- **Patient Defense:** [Disengage](rule:disengage) for free. For 1 point, [Dodge](rule:dodge) as well.
- **Step of the Wind:** [Dash](rule:dash) for free. For 1 point, Disengage as well and jump twice as far this turn.`,
      resources: [FOCUS_POINTS],
      actions: [
        FLURRY_OF_BLOWS,
        { id: 'patient-defense', name: 'Patient Defense', actionType: 'bonus', summary: 'Disengage.' },
        FOCUSED_PATIENT_DEFENSE,
        { id: 'step-of-the-wind', name: 'Step of the Wind', actionType: 'bonus', summary: 'Dash.' },
        FOCUSED_STEP_OF_THE_WIND,
      ],
    },
    {
      level: 2,
      name: 'Unarmored Movement',
      text: 'With no armor and no Shield, you have 10 feet more [Speed](rule:speed). The bonus grows by 5 feet at Monk levels 6, 10, 14 and 18.',
      effects: [
        {
          op: 'add',
          target: 'speed.walk',
          value: getLevelTable('monk', MOVEMENT_BONUSES),
          requires: NO_ARMOR_OR_SHIELD,
        },
      ],
    },
    {
      level: 2,
      name: 'Uncanny Metabolism',
      text: `As you roll [Initiative](rule:initiative), you can refill your Focus Points and heal by one Martial Arts die + your Monk level.

**Uses:** one per [Long Rest](rule:long-rest).`,
      resources: [UNCANNY_METABOLISM],
      actions: [
        {
          id: 'uncanny-metabolism',
          name: 'Uncanny Metabolism',
          actionType: 'free',
          summary: 'On rolling Initiative, regain all Focus Points and heal.',
          costs: [createCost(UNCANNY_METABOLISM)],
          gains: [{ kind: 'resource', resourceId: FOCUS_POINTS.id, amount: 'all' }],
          rolls: [{ kind: 'healing', dice: MARTIAL_ARTS_DIE, bonus: getClassLevel('monk'), isSelf: true }],
        },
      ],
    },
    {
      level: 3,
      name: 'Deflect Attacks',
      text: `When hit by an attack roll that deals any Bludgeoning, Piercing or Slashing damage, use your [Reaction](rule:reaction) to cut its total by 1d10 + your Dexterity modifier + your Monk level.

If nothing is left, 1 Focus Point redirects it:

- **Target:** a creature you can see. It must be within 5 feet for a melee attack, or within 60 feet and not behind [Total Cover](rule:cover) for a ranged one.
- **Dexterity save:** on a failure, it takes two Martial Arts dice + your Dexterity modifier, of the attack's damage type.`,
      actions: [
        DEFLECT_ATTACKS,
        {
          id: 'redirect-attack',
          name: 'Redirect Attack',
          actionType: 'free',
          summary: 'After deflecting all the damage, send it at a creature you can see.',
          costs: [createCost(FOCUS_POINTS)],
          save: { ability: 'dex', dcAbility: 'wis' },
          rolls: [{ kind: 'damage', dice: TWO_MARTIAL_ARTS_DICE, bonus: getModifier('dex') }],
        },
      ],
    },
    createSubclassFeature('Monk', 'warrior-of-the-open-hand'),
    ...createAbilityScoreFeatures('monk'),
    {
      level: 4,
      name: 'Slow Fall',
      text: 'Use your [Reaction](rule:reaction) while [falling](rule:falling) to cut the damage by 5 × your Monk level.',
      actions: [
        {
          id: 'slow-fall',
          name: 'Slow Fall',
          actionType: 'reaction',
          summary: 'Reduce the damage of a fall.',
          rolls: [{ kind: 'other', label: 'Damage prevented', bonus: getClassLevel('monk', { multiplier: 5 }) }],
        },
      ],
    },
    createExtraAttackFeature(),
    {
      level: 5,
      name: 'Stunning Strike',
      text: `Once per turn, spend 1 Focus Point when a Monk weapon or [Unarmed Strike](rule:unarmed-strike) hits a creature. It makes a Constitution save, and the result lasts until your next turn starts.

- **Failure:** it is [Stunned](rule:stunned).
- **Success:** its Speed is halved, and the next attack roll against it has [Advantage](rule:advantage).`,
      actions: [
        {
          id: 'stunning-strike',
          name: 'Stunning Strike',
          actionType: 'free',
          isRider: true,
          summary: 'Once per turn on a hit, try to stun the target until your next turn.',
          costs: [createCost(FOCUS_POINTS)],
          save: { ability: 'con', dcAbility: 'wis' },
        },
      ],
    },
    {
      level: 6,
      name: 'Empowered Strikes',
      text: 'Each [Unarmed Strike](rule:unarmed-strike) can deal Force damage in place of its usual type.',
    },
    createEvasionFeature('monk'),
    {
      level: 9,
      name: 'Acrobatic Movement',
      text: `With no armor and no Shield, you can run up walls and over liquids on your turn. You don't fall while that movement lasts.`,
    },
    {
      level: 10,
      name: 'Heightened Focus',
      text: `Spending a Focus Point on these does more:

- **Flurry of Blows:** three [Unarmed Strikes](rule:unarmed-strike) rather than two.
- **Patient Defense:** you also gain two Martial Arts dice of [Temporary Hit Points](rule:temporary-hit-points).
- **Step of the Wind:** you can bring along one willing Large or smaller creature within 5 feet until your turn ends. It provokes no [Opportunity Attacks](rule:opportunity-attacks).`,
      actions: [
        { ...FLURRY_OF_BLOWS, summary: 'Make three Unarmed Strikes.' },
        {
          ...FOCUSED_PATIENT_DEFENSE,
          summary: 'Disengage, Dodge and gain Temporary Hit Points.',
          rolls: [{ kind: 'temporaryHp', dice: TWO_MARTIAL_ARTS_DICE, isSelf: true }],
        },
        {
          ...FOCUSED_STEP_OF_THE_WIND,
          summary: 'Dash and Disengage, jump twice as far, and bring a willing creature.',
        },
      ],
    },
    {
      level: 10,
      name: 'Self-Restoration',
      text: `- As each of your turns ends, you can shed one of [Charmed](rule:charmed), [Frightened](rule:frightened) or [Poisoned](rule:poisoned).
- Going without food and drink never gives you [Exhaustion](rule:exhaustion).`,
      actions: [
        {
          id: 'self-restoration',
          name: 'Self-Restoration',
          actionType: 'free',
          summary: 'At the end of your turn, end Charmed, Frightened or Poisoned on yourself.',
        },
      ],
    },
    {
      level: 13,
      name: 'Deflect Energy',
      text: 'Deflect Attacks no longer needs Bludgeoning, Piercing or Slashing damage. It works on an attack of any damage type.',
      actions: [{ ...DEFLECT_ATTACKS, summary: 'Reduce the damage of any attack that hits you.' }],
    },
    {
      level: 14,
      name: 'Disciplined Survivor',
      text: `- You are proficient in every [saving throw](rule:saving-throw).
- After failing one, you can spend 1 Focus Point to roll it again. The new result stands.`,
      effects: createProficiencies(...ABILITIES.map((ability) => `save.${ability}`), 'save.death'),
      actions: [
        {
          id: 'disciplined-survivor',
          name: 'Disciplined Survivor',
          actionType: 'free',
          summary: 'Reroll a failed save.',
          costs: [createCost(FOCUS_POINTS)],
        },
      ],
    },
    {
      level: 15,
      name: 'Perfect Focus',
      text: 'Rolling [Initiative](rule:initiative) with 3 or fewer Focus Points brings you up to 4, unless you use Uncanny Metabolism.',
      actions: [
        {
          id: 'perfect-focus',
          name: 'Perfect Focus',
          actionType: 'free',
          summary: 'On rolling Initiative, refill Focus Points to 4.',
          gains: [{ kind: 'resourceUpTo', resourceId: FOCUS_POINTS.id, amount: 4 }],
        },
      ],
    },
    {
      level: 18,
      name: 'Superior Defense',
      text: 'Spend 3 Focus Points as your turn starts for [Resistance](rule:resistance) to every damage type but Force. It lasts 1 minute, or until you are [Incapacitated](rule:incapacitated).',
      actions: [
        {
          id: 'superior-defense',
          name: 'Superior Defense',
          actionType: 'free',
          summary: 'At the start of your turn, resist all damage but Force for 1 minute.',
          costs: [createCost(FOCUS_POINTS, 3)],
          activeEffect: {
            effects: DAMAGE_TYPES.filter((damageType) => damageType !== 'force').map((target) => ({
              op: 'resistance',
              target,
            })),
            endsOn: 'short',
            endsWhenIncapacitated: true,
          },
        },
      ],
    },
    createEpicBoonFeature('monk', 'Boon of Irresistible Offense'),
    {
      level: 20,
      name: 'Body and Mind',
      text: 'Gain +4 Dexterity and +4 Wisdom. Neither can pass 25.',
      effects: [
        { op: 'add', target: 'ability.dex', value: 4, cap: 25 },
        { op: 'add', target: 'ability.wis', value: 4, cap: 25 },
      ],
    },
  ]),
};
