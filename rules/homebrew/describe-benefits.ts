import capitalize from 'lodash/capitalize';
import upperFirst from 'lodash/upperFirst';

import { ACTION_TYPE_NAMES, FEAT_CATEGORY_NAMES, REST_NAMES } from '@/constants/labels';
import type { ContentIndex } from '@/rules/content-index';
import { describeEffect, describeState } from '@/rules/homebrew/describe-effect';
import { describeDiceFormula, describeFormula, formatDieSize, getAbilityName } from '@/rules/homebrew/describe-formula';
import { getProficiencyName } from '@/rules/proficiency-targets';
import { joinNames } from '@/rules/text';
import type { ActiveEffectDef } from '@/types/effect';
import type {
  ActionCost,
  ActionDef,
  ActionGain,
  Benefits,
  ChoiceDef,
  FeatureRoll,
  ResourceDef,
  SpellGrant,
  SpellGrantTerms,
} from '@/types/feature';
import type { RollKind } from '@/types/game';
import { formatCount } from '@/utils/format';

export interface BenefitDescription {
  title: string;
  detail?: string;
}

export interface DescriptionContext {
  index: ContentIndex;
  /** The resources that costs and gains may name. */
  resources: ResourceDef[];
}

export const ROLL_KIND_NAMES: Record<RollKind, string> = {
  damage: 'Damage',
  healing: 'Healing',
  temporaryHp: 'Temporary HP',
  other: 'Other',
};

const RESOURCE_UNITS = { counter: ['use', 'uses'], dice: ['die', 'dice'], pool: ['point', 'points'] };
const MAX_LISTED_NAME_COUNT = 4;

function joinClauses(clauses: (string | false | 0 | undefined)[]): string {
  return upperFirst(clauses.filter(Boolean).join(' · '));
}

function summarizeNames(names: string[]): string {
  return names.length > MAX_LISTED_NAME_COUNT || names.length === 0
    ? `${names.length} options`
    : joinNames(names, 'or');
}

function getResourceName(resourceId: string, { resources }: DescriptionContext): string {
  return resources.find(({ id }) => id === resourceId)?.name ?? 'a removed counter';
}

export function describeResource(resource: ResourceDef): BenefitDescription {
  const { name, kind, max, dieSize, refresh, shortRestAmount } = resource;
  const [singular, plural] = RESOURCE_UNITS[kind];
  const detail = joinClauses([
    typeof max === 'number' ? formatCount(max, singular, plural) : `${plural}: ${describeFormula(max)}`,
    dieSize !== undefined && describeFormula(dieSize, formatDieSize),
    `back on a ${REST_NAMES[refresh]}`,
    refresh === 'long' && shortRestAmount && `${describeFormula(shortRestAmount)} back on a Short Rest`,
  ]);
  return { title: name || 'Unnamed', detail };
}

export function describeCost(cost: ActionCost, context: DescriptionContext): string {
  if (cost.kind === 'hitDie') return 'spends a Hit Die';
  if (cost.kind === 'slot') return cost.isPactOnly ? 'spends a pact slot' : 'spends a spell slot';
  return `spends ${cost.amount === 'chosen' ? 'any amount' : cost.amount} of ${getResourceName(cost.resourceId, context)}`;
}

export function describeGain(gain: ActionGain, context: DescriptionContext): string {
  switch (gain.kind) {
    case 'heroicInspiration':
      return 'gives Heroic Inspiration';
    case 'resource':
    case 'pactSlots': {
      const name = gain.kind === 'resource' ? getResourceName(gain.resourceId, context) : 'your pact slots';
      return `restores ${gain.amount === 'all' ? 'all' : describeFormula(gain.amount)} of ${name}`;
    }
    case 'resourceUpTo':
      return `refills ${getResourceName(gain.resourceId, context)} to ${describeFormula(gain.amount)}`;
    case 'recoverSlots':
      return `restores spell slots whose levels total ${describeFormula(gain.levelBudget)}`;
    case 'createSlot':
      return `creates a level ${gain.level} slot`;
  }
}

function describeRollAmount(dice: FeatureRoll['dice'], bonus: FeatureRoll['bonus'] = 0): string {
  if (!dice) return describeFormula(bonus);
  const diceText = describeDiceFormula(dice);
  if (bonus === 0) return diceText;
  return typeof bonus === 'number' && bonus < 0 ? `${diceText} − ${-bonus}` : `${diceText} + ${describeFormula(bonus)}`;
}

export function describeFeatureRoll({ kind, label, dice, bonus, damageTypes = [] }: FeatureRoll): string {
  const damageName = damageTypes.length > 0 && `${joinNames(damageTypes.map(capitalize), 'or')} damage`;
  const name = label ?? (damageName || (kind === 'other' ? 'Roll' : ROLL_KIND_NAMES[kind]));
  return `${name}: ${describeRollAmount(dice, bonus)}`;
}

export function describeActiveEffect(activeEffect: ActiveEffectDef, index: ContentIndex): string {
  const { effects, conditions = [], variants = [] } = activeEffect;
  const parts = [
    ...effects.map((effect) => describeEffect(effect, index)),
    ...conditions.map(capitalize),
    ...(variants.length > 0 ? [summarizeNames(variants.map(({ name }) => name))] : []),
  ];
  return parts.length > 0 ? `while active: ${parts.join('; ')}` : 'stays active until you end it';
}

export function describeSummon(summonId: string, index: ContentIndex): string {
  return `summons: ${index.summons.get(summonId)?.name ?? 'a missing creature'}`;
}

export function describeAction(action: ActionDef, context: DescriptionContext): BenefitDescription {
  const { name, actionType, costs = [], gains = [], rolls = [], requires = [], save, activeEffect, minLevel } = action;
  const detail = joinClauses([
    ACTION_TYPE_NAMES[actionType],
    ...costs.map((cost) => describeCost(cost, context)),
    save && `${getAbilityName(save.ability)} save`,
    ...rolls.map(describeFeatureRoll),
    ...gains.map((gain) => describeGain(gain, context)),
    activeEffect && describeActiveEffect(activeEffect, context.index),
    action.summonId && describeSummon(action.summonId, context.index),
    ...requires.map(describeState),
    action.requiresEmptyResourceId && `once ${getResourceName(action.requiresEmptyResourceId, context)} runs out`,
    minLevel && `from level ${minLevel}`,
  ]);
  return { title: name || 'Unnamed', detail };
}

function describeFreeUses({ freeUses }: SpellGrantTerms, context: DescriptionContext): string | undefined {
  if (!freeUses) return undefined;
  if (freeUses === 'atWill') return 'free at will';
  if ('resourceId' in freeUses) return `free by spending ${getResourceName(freeUses.resourceId, context)}`;
  return `free uses per ${REST_NAMES[freeUses.refresh]}: ${describeFormula(freeUses.count)}`;
}

export function getSpellName(spellId: string, index: ContentIndex): string {
  return index.spells.get(spellId)?.name ?? 'Missing spell';
}

export function describeSpellGrant(grant: SpellGrant, context: DescriptionContext): BenefitDescription {
  const detail = joinClauses([
    grant.isFreeOnly ? 'never with a slot' : 'always prepared',
    describeFreeUses(grant, context),
    grant.minLevel && `from level ${grant.minLevel}`,
  ]);
  return { title: grant.spellId ? getSpellName(grant.spellId, context.index) : 'Spell', detail };
}

function describeCandidates(choice: ChoiceDef, context: DescriptionContext): string {
  switch (choice.kind) {
    case 'option':
      return summarizeNames(choice.options.map(({ name }) => name || 'Unnamed'));
    case 'proficiency':
      return summarizeNames(choice.targets.map((target) => getProficiencyName(target, context.index)));
    case 'expertise':
      return 'your skills, for Expertise';
    case 'abilityIncrease':
      return `${summarizeNames(choice.abilities.map(getAbilityName))}, +1 each`;
    case 'feat':
      return `${
        joinNames(
          (choice.categories ?? []).map((category) => FEAT_CATEGORY_NAMES[category]),
          'or',
        ) || 'all'
      } feats`;
    case 'spell': {
      const { classIds = [], minLevel, maxLevel } = choice.filter;
      const range =
        maxLevel === minLevel ? minLevel : maxLevel === 'castable' ? `${minLevel}+` : `${minLevel}–${maxLevel}`;
      const spells = [joinNames(classIds.map(capitalize), 'or'), maxLevel === 0 ? 'cantrips' : `level ${range} spells`];
      return [spells.join(' ').trim(), describeFreeUses(choice, context)].filter(Boolean).join(' · ');
    }
    case 'subclass':
      return 'subclasses';
    case 'invocation':
      return 'invocations';
    case 'weapon':
    case 'weaponMastery':
      return choice.kind === 'weapon' ? 'weapons' : 'weapon masteries';
  }
}

export function describeChoice(choice: ChoiceDef, context: DescriptionContext): BenefitDescription {
  const detail = `Pick ${describeFormula(choice.count)} from ${describeCandidates(choice, context)}`;
  return { title: choice.name || 'Unnamed', detail };
}

/** Returns a line for each benefit that is a single property rather than a list item, by the property's name. */
export function describeCastingChanges(benefits: Benefits): [keyof Benefits, string][] {
  const { spellAbility, extraSpellLists, extraCantripCount } = benefits;
  const lines: [keyof Benefits, string][] = [];
  if (spellAbility) lines.push(['spellAbility', `Casts with ${getAbilityName(spellAbility)}`]);
  if (extraSpellLists) lines.push(['extraSpellLists', `Prepares ${joinNames(extraSpellLists.map(capitalize))} spells`]);
  if (extraCantripCount) lines.push(['extraCantripCount', `Cantrips known +${extraCantripCount}`]);
  return lines;
}

export function describeBenefits(benefits: Benefits, context: DescriptionContext): BenefitDescription[] {
  const { effects = [], resources = [], actions = [], grantedSpells = [], choices = [] } = benefits;
  return [
    ...effects.map((effect) => ({ title: describeEffect(effect, context.index) })),
    ...resources.map(describeResource),
    ...actions.map((action) => describeAction(action, context)),
    ...grantedSpells.map((grant) => describeSpellGrant(grant, context)),
    ...choices.map((choice) => describeChoice(choice, context)),
    ...describeCastingChanges(benefits).map(([, title]) => ({ title })),
  ];
}
