import type { IconName } from '@/components/ui/icon';
import type { BenefitTemplateId } from '@/rules/homebrew/benefit-templates';
import type { Effect } from '@/types/effect';

interface BenefitLabel {
  title: string;
  subtitle: string;
  icon: IconName;
}

export const BENEFIT_LABELS: Record<BenefitTemplateId, BenefitLabel> = {
  bonus: { title: 'Bonus', subtitle: 'To Hit Points, AC, saves, attacks…', icon: 'plus-circle-outline' },
  abilityIncrease: { title: 'Ability increase', subtitle: '+1 Strength, up to 20', icon: 'arm-flex-outline' },
  armorFormula: { title: 'Armor Class formula', subtitle: '13 + Dexterity, without armor', icon: 'shield-outline' },
  speed: { title: 'Speed', subtitle: 'Move faster, fly, swim or climb', icon: 'run-fast' },
  sense: { title: 'Sense', subtitle: 'Gain or extend Darkvision and others', icon: 'eye-outline' },
  proficiency: {
    title: 'Proficiency',
    subtitle: 'A skill, save, armor, weapon, tool or language',
    icon: 'school-outline',
  },
  defense: { title: 'Resistance', subtitle: 'Or Immunity to damage or a condition', icon: 'shield-half-full' },
  advantage: { title: 'Advantage', subtitle: 'Always, or in one situation', icon: 'dice-d20-outline' },
  bonusDie: { title: 'Bonus die', subtitle: '+1d4 on a kind of roll', icon: 'dice-d4-outline' },
  counter: { title: 'Counter', subtitle: 'A number of uses between rests', icon: 'counter' },
  dice: { title: 'Dice', subtitle: 'Dice to spend, which can grow with level', icon: 'dice-multiple-outline' },
  pool: { title: 'Pool', subtitle: 'Points to spend in any amount', icon: 'water-outline' },
  action: {
    title: 'Action',
    subtitle: 'A button in Play, with a cost, a DC or a roll',
    icon: 'lightning-bolt-outline',
  },
  spell: { title: 'Spell', subtitle: 'Always prepared, with or without free uses', icon: 'creation' },
  optionChoice: {
    title: 'Pick from your options',
    subtitle: 'Maneuvers, lineages, styles…',
    icon: 'format-list-checks',
  },
  proficiencyChoice: { title: 'Pick proficiencies', subtitle: 'From a list that you set', icon: 'school-outline' },
  expertiseChoice: { title: 'Pick Expertise', subtitle: 'In skills that the character has', icon: 'star-outline' },
  abilityChoice: { title: 'Pick ability increases', subtitle: '+1 to Strength or Dexterity', icon: 'arm-flex-outline' },
  spellChoice: { title: 'Pick spells', subtitle: 'By class, level and school', icon: 'book-open-variant' },
  featChoice: { title: 'Pick a feat', subtitle: 'From the categories that you allow', icon: 'medal-outline' },
};

export interface BenefitGroup {
  title: string;
  templateIds: BenefitTemplateId[];
}

export const EFFECT_GROUPS: BenefitGroup[] = [
  { title: 'Numbers', templateIds: ['bonus', 'abilityIncrease', 'armorFormula', 'speed', 'sense'] },
  { title: 'Training and defenses', templateIds: ['proficiency', 'defense', 'advantage', 'bonusDie'] },
];

export const ALL_GROUPS: BenefitGroup[] = [
  ...EFFECT_GROUPS,
  { title: 'Uses and spells', templateIds: ['counter', 'dice', 'pool', 'action', 'spell'] },
  {
    title: 'Player choices',
    templateIds: ['optionChoice', 'proficiencyChoice', 'expertiseChoice', 'abilityChoice', 'spellChoice', 'featChoice'],
  },
];

/** Returns the template whose form edits `effect`, or undefined when the editor has none for it. */
export function findEffectTemplate(effect: Effect): BenefitTemplateId | undefined {
  switch (effect.op) {
    case 'add':
    case 'set':
    case 'extend':
      if (effect.target.startsWith('speed.')) return 'speed';
      if (effect.target.startsWith('sense.')) return 'sense';
      if (effect.op !== 'add') return undefined;
      return effect.target.startsWith('ability.') ? 'abilityIncrease' : 'bonus';
    case 'armorFormula':
    case 'bonusDie':
      return effect.op;
    case 'proficiency':
    case 'expertise':
      return 'proficiency';
    case 'resistance':
    case 'immunity':
    case 'vulnerability':
      return 'defense';
    case 'advantage':
    case 'disadvantage':
      return 'advantage';
    default:
      return undefined;
  }
}
