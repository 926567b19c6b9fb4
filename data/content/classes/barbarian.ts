import { createDice, getClassLevel, getLevelTable } from '@/data/content/classes/builders/amounts';
import {
  createAbilityScoreFeatures,
  createEpicBoonFeature,
  createExtraAttackFeature,
  createFeatures,
  createSubclassFeature,
} from '@/data/content/classes/builders/features';
import { createCost, createCounter } from '@/data/content/classes/builders/resources';
import { NO_SPELLCASTING } from '@/data/content/classes/builders/spellcasting';
import { createColumn } from '@/data/content/classes/builders/tables';
import { createProficiencies, createSkillChoice, listItems } from '@/data/content/classes/builders/training';
import type { ClassDef } from '@/types/character-option';
import type { Effect } from '@/types/effect';
import type { ActionDef, ResourceDef } from '@/types/feature';
import type { SkillId } from '@/types/game';

const RAGE_USES = { 1: 2, 3: 3, 6: 4, 12: 5, 17: 6 };
const RAGE_DAMAGE_BONUSES = { 1: 2, 9: 3, 16: 4 };
const MASTERY_COUNTS = { 1: 2, 4: 3, 10: 4 };
const CLASS_SKILL_IDS: SkillId[] = ['animal-handling', 'athletics', 'intimidation', 'nature', 'perception', 'survival'];

export const RAGE: ResourceDef = {
  ...createCounter('barbarian/rage', 'Rage', getLevelTable('barbarian', RAGE_USES), 'long'),
  shortRestAmount: 1,
};
export const RAGE_DAMAGE = getLevelTable('barbarian', RAGE_DAMAGE_BONUSES);
const PERSISTENT_RAGE = createCounter('barbarian/persistent-rage', 'Persistent Rage', 1, 'long');

const RAGE_EFFECTS: Effect[] = [
  { op: 'resistance', target: 'bludgeoning' },
  { op: 'resistance', target: 'piercing' },
  { op: 'resistance', target: 'slashing' },
  { op: 'add', target: 'damage', value: RAGE_DAMAGE, attackTags: [['usesStr']] },
  { op: 'advantage', target: 'check.str' },
  { op: 'advantage', target: 'save.str' },
  { op: 'flag', target: 'noSpellcasting' },
  { op: 'flag', target: 'noConcentration' },
];

function createRageAction(endingCondition: 'incapacitated' | 'unconscious'): ActionDef {
  return {
    id: 'rage',
    name: 'Rage',
    actionType: 'bonus',
    summary: 'Resist weapon damage and hit harder with Strength. No spells.',
    requires: ['noHeavyArmor'],
    costs: [createCost(RAGE)],
    activeEffect: {
      effects: RAGE_EFFECTS.map((effect) => ({ ...effect, requires: ['noHeavyArmor'], sourceLabel: 'Rage' })),
      endsOn: 'short',
      endsWhenIncapacitated: endingCondition === 'incapacitated',
      endsWhenUnconscious: true,
    },
  };
}

export const barbarian: ClassDef = {
  id: 'barbarian',
  name: 'Barbarian',
  source: 'official',
  summary: 'A furious front-line warrior who shrugs off blows.',
  hitDie: 12,
  primaryAbility: ['str'],
  primaryAbilityRule: 'all',
  suggestedAbilityOrder: ['str', 'con', 'dex', 'wis', 'int', 'cha'],
  startingTraining: {
    effects: createProficiencies(
      'save.str',
      'save.con',
      'weapon.simple',
      'weapon.martial',
      'armor.light',
      'armor.medium',
      'armor.shield',
    ),
    choices: [
      createSkillChoice({
        id: 'barbarian/skills',
        name: 'Barbarian Skills',
        count: 2,
        skillIds: CLASS_SKILL_IDS,
        suggestedSkillIds: ['athletics', 'perception', 'survival', 'intimidation'],
      }),
    ],
  },
  multiclassTraining: { effects: createProficiencies('weapon.martial', 'armor.shield'), choices: [] },
  startingEquipment: [
    { id: 'a', items: listItems({ greataxe: 1, handaxe: 4, 'explorers-pack': 1 }), gp: 15 },
    { id: 'b', items: [], gp: 75 },
  ],
  ...NO_SPELLCASTING,
  suggestedSpellIds: [],
  tableColumns: [
    createColumn('Rages', RAGE_USES),
    createColumn('Rage Damage', RAGE_DAMAGE_BONUSES, (bonus) => `+${bonus}`),
    createColumn('Weapon Mastery', MASTERY_COUNTS),
  ],
  features: createFeatures('barbarian', [
    {
      level: 1,
      name: 'Rage',
      text: `Start a Rage as a [Bonus Action](rule:bonus-action), unless you are in Heavy armor. While it lasts:

- **Damage Resistance:** [Resistance](rule:resistance) to Bludgeoning, Piercing and Slashing.
- **Rage Damage:** weapon attacks and [Unarmed Strikes](rule:unarmed-strike) that use Strength deal +2 damage (+3 from Barbarian level 9, +4 from 16).
- **Strength:** [Advantage](rule:advantage) on its checks and saves.
- **No magic:** you can't cast spells or keep [Concentration](rule:concentration).

**Duration:** until your next turn ends. On each of your turns, extend it through the following one, for up to 10 minutes in all, by doing any of these:

- Roll an attack against an enemy.
- Force a save on an enemy.
- Spend a Bonus Action on it.

**Ends early** if you put on Heavy armor or are [Incapacitated](rule:incapacitated).

**Uses:** 2, plus one each at Barbarian levels 3, 6, 12 and 17. A [Short Rest](rule:short-rest) restores one and a [Long Rest](rule:long-rest) restores all.`,
      resources: [RAGE],
      actions: [createRageAction('incapacitated')],
    },
    {
      level: 1,
      name: 'Unarmored Defense',
      text: 'With no armor on, your base [Armor Class](rule:armor-class) is 10 + your Dexterity modifier + your Constitution modifier. A Shield is allowed.',
      effects: [{ op: 'armorFormula', base: 10, abilities: ['dex', 'con'], requires: ['unarmored'] }],
    },
    {
      level: 1,
      name: 'Weapon Mastery',
      text: `Pick two kinds of Melee weapon, Simple or Martial. Their [mastery properties](rule:weapon-mastery) work for you.

- **More kinds:** one each at Barbarian levels 4 and 10.
- **Changing them:** after a [Long Rest](rule:long-rest), you can swap one pick.`,
      choices: [
        {
          kind: 'weaponMastery',
          id: 'barbarian/weapon-mastery',
          name: 'Weapon Mastery',
          count: getLevelTable('barbarian', MASTERY_COUNTS),
          isMeleeOnly: true,
          suggested: ['greataxe', 'handaxe', 'greatsword', 'maul', 'javelin'],
        },
      ],
    },
    {
      level: 2,
      name: 'Danger Sense',
      text: 'Roll Dexterity saves with [Advantage](rule:advantage), except while you are [Incapacitated](rule:incapacitated).',
      effects: [{ op: 'advantage', target: 'save.dex', requires: ['notIncapacitated'] }],
    },
    {
      level: 2,
      name: 'Reckless Attack',
      text: `On the first attack roll of your turn, you can choose to be reckless. Until your next turn starts:

- Your attack rolls that use Strength have [Advantage](rule:advantage).
- So do all attack rolls against you.`,
      actions: [
        {
          id: 'reckless-attack',
          name: 'Reckless Attack',
          actionType: 'free',
          summary: 'Advantage on Strength attacks until your next turn, and on attacks against you.',
          activeEffect: {
            effects: [{ op: 'advantage', target: 'attack', attackTags: [['usesStr']] }],
            endsOn: 'short',
            endsNextTurn: true,
          },
        },
      ],
    },
    createSubclassFeature('Barbarian', 'path-of-the-berserker'),
    {
      level: 3,
      name: 'Primal Knowledge',
      text: `- **Skill:** become proficient in one more skill from the Barbarian's starting list.
- **While raging:** you can use Strength for any [Acrobatics](rule:acrobatics), [Intimidation](rule:intimidation), [Perception](rule:perception), [Stealth](rule:stealth) or [Survival](rule:survival) check, in place of its usual ability.`,
      choices: [
        createSkillChoice({
          id: 'barbarian/primal-knowledge',
          name: 'Primal Knowledge',
          count: 1,
          skillIds: CLASS_SKILL_IDS,
          suggestedSkillIds: ['perception', 'survival', 'intimidation', 'nature'],
        }),
      ],
    },
    ...createAbilityScoreFeatures('barbarian'),
    createExtraAttackFeature(),
    {
      level: 5,
      name: 'Fast Movement',
      text: 'Out of Heavy armor, you have 10 feet more [Speed](rule:speed).',
      effects: [{ op: 'add', target: 'speed.walk', value: 10, requires: ['noHeavyArmor'] }],
    },
    {
      level: 7,
      name: 'Feral Instinct',
      text: 'Roll [Initiative](rule:initiative) with [Advantage](rule:advantage).',
      effects: [{ op: 'advantage', target: 'initiative' }],
    },
    {
      level: 7,
      name: 'Instinctive Pounce',
      text: 'The [Bonus Action](rule:bonus-action) that starts your Rage also lets you move up to half your Speed.',
      actions: [
        {
          id: 'instinctive-pounce',
          requires: ['active:rage'],
          name: 'Instinctive Pounce',
          actionType: 'free',
          summary: 'Move half your Speed as you start a Rage.',
        },
      ],
    },
    {
      level: 9,
      name: 'Brutal Strike',
      text: `While using Reckless Attack, you can give up all [Advantage](rule:advantage) on one Strength attack roll during your turn, provided that roll has no [Disadvantage](rule:disadvantage).

A hit deals +1d10 damage of the weapon's or [Unarmed Strike](rule:unarmed-strike)'s type, and you can add one effect:

- **Forceful Blow:** push the target 15 feet directly away. You can then follow in a straight line, up to half your Speed, provoking no [Opportunity Attacks](rule:opportunity-attacks).
- **Hamstring Blow:** the target loses 15 feet of Speed until your next turn starts. Only the latest Hamstring Blow on it counts.`,
      actions: [
        {
          id: 'brutal-strike',
          name: 'Brutal Strike',
          actionType: 'free',
          isRider: true,
          requires: ['active:reckless-attack'],
          summary: 'Trade the Advantage on one reckless attack for damage and an effect.',
          rolls: [{ kind: 'damage', dice: createDice(getLevelTable('barbarian', { 9: 1, 17: 2 }), 10) }],
        },
      ],
    },
    {
      level: 11,
      name: 'Relentless Rage',
      text: `Falling to 0 Hit Points during a Rage, without dying outright, lets you try a DC 10 Constitution save.

- **Success:** your Hit Points become twice your Barbarian level instead.
- **Each further try:** the DC is 5 higher. A [Short Rest](rule:short-rest) or [Long Rest](rule:long-rest) returns it to 10.`,
      actions: [
        {
          id: 'relentless-rage',
          name: 'Relentless Rage',
          actionType: 'free',
          summary: 'On dropping to 0 in a Rage, pass a Constitution save (DC 10, +5 per earlier try) to stay up.',
          rolls: [
            {
              kind: 'healing',
              label: 'Hit Points on a success',
              bonus: getClassLevel('barbarian', { multiplier: 2 }),
              isSelf: true,
            },
          ],
        },
      ],
    },
    {
      level: 13,
      name: 'Improved Brutal Strike',
      text: `Brutal Strike gains two more effects.

- **Staggering Blow:** the target's next save has [Disadvantage](rule:disadvantage), and it makes no [Opportunity Attacks](rule:opportunity-attacks) until your next turn starts.
- **Sundering Blow:** the next attack roll that someone else makes against the target gets +5, if it comes before your next turn starts. One roll can't get this bonus twice.`,
    },
    {
      level: 15,
      name: 'Persistent Rage',
      text: `- **Refill:** once per [Long Rest](rule:long-rest), you can get back every use of Rage as you roll [Initiative](rule:initiative).
- **Duration:** a Rage runs its full 10 minutes with no need to extend it.
- **Ends early** only if you are [Unconscious](rule:unconscious) or put on Heavy armor. Being [Incapacitated](rule:incapacitated) is no longer enough.`,
      resources: [PERSISTENT_RAGE],
      actions: [
        createRageAction('unconscious'),
        {
          id: 'persistent-rage',
          name: 'Persistent Rage',
          actionType: 'free',
          summary: 'On rolling Initiative, regain all uses of Rage.',
          costs: [createCost(PERSISTENT_RAGE)],
          gains: [{ kind: 'resource', resourceId: RAGE.id, amount: 'all' }],
        },
      ],
    },
    {
      level: 17,
      name: 'Improved Brutal Strike',
      text: 'Brutal Strike now deals +2d10 damage, and each one can carry two different effects.',
    },
    {
      level: 18,
      name: 'Indomitable Might',
      text: 'Your Strength score can replace any lower total on a Strength check or Strength save.',
      effects: [{ op: 'set', target: 'minimum.str', value: { from: 'value', key: 'ability.str' } }],
    },
    createEpicBoonFeature('barbarian', 'Boon of Irresistible Offense'),
    {
      level: 20,
      name: 'Primal Champion',
      text: 'Gain +4 Strength and +4 Constitution. Neither can pass 25.',
      effects: [
        { op: 'add', target: 'ability.str', value: 4, cap: 25 },
        { op: 'add', target: 'ability.con', value: 4, cap: 25 },
      ],
    },
  ]),
};
