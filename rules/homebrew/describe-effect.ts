import lowerCase from 'lodash/lowerCase';
import startCase from 'lodash/startCase';

import type { ContentIndex } from '@/rules/content-index';
import { describeDiceFormula, describeFormula, getAbilityName } from '@/rules/homebrew/describe-formula';
import { getTargetName } from '@/rules/homebrew/targets';
import { getProficiencyName } from '@/rules/proficiency-targets';
import { joinNames } from '@/rules/text';
import type { AttackTag, Effect, FlagEffect, NumericEffect, SpellMatch, StateRequirement } from '@/types/effect';
import { formatDice, formatSigned } from '@/utils/format';

const FLAG_DESCRIPTIONS: Record<FlagEffect['target'], string> = {
  noSpellcasting: "Can't cast spells",
  noConcentration: "Can't concentrate",
  ritualsFromSpellbook: 'Cast Rituals straight from a spellbook',
  castsInBeastForm: 'Cast spells in Beast form',
  inspirationOnLongRest: 'Heroic Inspiration after each Long Rest',
  exhaustionOnShortRest: 'A Short Rest removes 1 Exhaustion level',
  deathSaveCriticalOn18: 'An 18 or 19 on a death save counts as a 20',
  maximizedHealing: 'Healing dice count as their highest face',
  reliableTalent: 'A 9 or lower counts as 10 on proficient checks',
  greatWeaponFighting: 'A 1 or 2 on two-handed damage dice counts as 3',
  twoWeaponFighting: "A Light weapon's extra attack adds your modifier",
};

export const STATE_DESCRIPTIONS: Partial<Record<StateRequirement, string>> = {
  unarmored: 'without armor',
  armored: 'while wearing armor',
  noShield: 'without a Shield',
  noHeavyArmor: 'without Heavy armor',
  notIncapacitated: 'unless Incapacitated',
};

const ATTACK_TAG_NAMES: Partial<Record<AttackTag, string>> = {
  usesStr: 'Strength',
  usesDex: 'Dexterity',
  chosenWeapon: 'chosen weapon',
};

export function describeState(state: StateRequirement): string {
  return STATE_DESCRIPTIONS[state] ?? `while ${startCase(state.split(/[:/]/).pop())} is active`;
}

function describeAttackTags(tagLists: AttackTag[][]): string {
  const getTagName = (tag: AttackTag): string => ATTACK_TAG_NAMES[tag] ?? lowerCase(tag.replace('item:', ''));
  const names = tagLists.map((tags) => tags.map(getTagName).join(' '));
  return `with ${joinNames(names, 'or')} attacks`;
}

function describeSpellMatch(match: SpellMatch, index: ContentIndex): string {
  if (match.spellId) return `with ${index.spells.get(match.spellId)?.name ?? 'one spell'}`;
  const traits = [match.classId, match.school, match.damageType].filter(Boolean).map(startCase);
  if (match.maxLevel === 0) return ['with', ...traits, 'cantrips'].join(' ');
  const levels = match.minLevel || match.maxLevel ? [`of level ${match.minLevel ?? 0}–${match.maxLevel ?? 9}`] : [];
  return ['with', ...traits, 'spells', ...levels].join(' ');
}

function describeNumericEffect({ op, target, value, cap }: NumericEffect): string {
  const name = getTargetName(target);
  const unit = /^(speed|sense)/.test(target) ? ' feet' : '';
  const amount = describeFormula(value, (number) => `${number}${unit}`);
  switch (op) {
    case 'add':
    case 'extend': {
      const bonus = describeFormula(value, (number) => `${formatSigned(number)}${unit}`);
      return `${name} ${/^[+−]/.test(bonus) ? bonus : `+ ${bonus}`}${cap === undefined ? '' : `, up to ${cap}`}`;
    }
    case 'set':
      return `${name}: ${amount}`;
    case 'max':
      return `${name}: at least ${amount}`;
    case 'multiply':
      return `${name} × ${describeFormula(value)}`;
    case 'override':
      return `${name} becomes ${amount}`;
  }
}

function describeOperation(effect: Effect, index: ContentIndex): string {
  switch (effect.op) {
    case 'armorFormula':
      return `Armor Class: ${[effect.base, ...effect.abilities.map(getAbilityName)].join(' + ')}`;
    case 'bonusDie': {
      const dice = [formatDice(effect.dice), startCase(effect.damageType)].join(' ').trim();
      return `${getTargetName(effect.target)} ${effect.isPenalty ? '−' : '+'}${dice}`;
    }
    case 'advantage':
    case 'disadvantage':
      return `${startCase(effect.op)} on ${getTargetName(effect.target)}`;
    case 'autoFail':
      return `${getTargetName(effect.target)} always fail`;
    case 'proficiency':
    case 'expertise':
      return `${startCase(effect.op)} in ${getProficiencyName(effect.target, index)}`;
    case 'halfProficiency':
      return 'Half Proficiency Bonus on untrained skills';
    case 'resistance':
    case 'immunity':
    case 'vulnerability':
      return `${startCase(effect.op)} to ${effect.target === 'all' ? 'all damage' : startCase(effect.target)}`;
    case 'attackOption': {
      const options = [
        effect.ability && getAbilityName(effect.ability),
        effect.dice && describeDiceFormula(effect.dice),
        effect.grantsProficiency && 'proficiency',
      ];
      return `Attacks can use ${joinNames(options.filter((option) => typeof option === 'string'))}`;
    }
    case 'flag':
      return FLAG_DESCRIPTIONS[effect.target];
    default:
      return describeNumericEffect(effect);
  }
}

/** Returns what `effect` does and when, such as "Armor Class +1, while wearing armor". */
export function describeEffect(effect: Effect, index: ContentIndex): string {
  const { attackTags, spellMatch, requires = [], circumstance, minLevel } = effect;
  const clauses = [
    describeOperation(effect, index),
    attackTags && describeAttackTags(attackTags),
    spellMatch && describeSpellMatch(spellMatch, index),
    ...requires.map(describeState),
    circumstance,
    minLevel && `from level ${minLevel}`,
  ];
  return clauses.filter(Boolean).join(', ');
}
