import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

import { resolveFeatureRolls } from '@/rules/action-rolls';
import { calculateModifier, resolveAmount, type AmountOptions, type AmountScope } from '@/rules/amounts';
import type { Creature, CreatureAction } from '@/types/creature';
import type { Ability } from '@/types/game';
import type { SheetDefense } from '@/types/sheet';
import type { StatBlock, StatBlockAction } from '@/types/stat-block';

/** What a summoned creature takes from the casting. */
export interface Summoner extends AmountOptions {
  scope: AmountScope;
  attackBonus: number;
  saveDc: number;
  /** Replaces the DCs that the stat block states, too. */
  overridesSaveDc?: boolean;
}

const NO_SUMMONER: Summoner = { scope: { level: 0, classes: [], computedValues: {} }, attackBonus: 0, saveDc: 0 };

function resolveAction(action: CreatureAction, summoner: Summoner): StatBlockAction {
  const { name, actionType = 'action', limit, text, attack, save, attackCount } = action;
  const { scope, attackBonus, saveDc, overridesSaveDc } = summoner;
  return {
    name,
    actionType,
    limit,
    text,
    attack: attack && { ...attack, bonus: attack.bonus === 'summoner' ? attackBonus : attack.bonus },
    save: save && { ...save, dc: save.dc === 'summoner' || overridesSaveDc ? saveDc : save.dc },
    attackCount: attackCount && resolveAmount(attackCount, scope, summoner),
    rolls: resolveFeatureRolls(action, scope, summoner),
  };
}

/** `summoner` may be omitted for a creature whose numbers are all fixed. */
export function resolveStatBlock(creature: Creature, summoner: Summoner = NO_SUMMONER): StatBlock {
  const { scope } = summoner;
  return {
    ...creature,
    ac: resolveAmount(creature.ac, scope, summoner),
    hp: resolveAmount(creature.hp, scope, summoner),
    speeds: pickBy(mapValues(creature.speeds, (speed) => resolveAmount(speed ?? 0, scope, summoner))),
    actions: creature.actions.map((action) => resolveAction(action, summoner)),
  };
}

/** Returns undefined when the stat block has no score for `ability`. */
export function findCreatureModifier({ abilities }: StatBlock, ability: Ability): number | undefined {
  const score = abilities[ability];
  return score === undefined ? undefined : calculateModifier(score);
}

export function findCreatureSave(statBlock: StatBlock, ability: Ability): number | undefined {
  return statBlock.saves?.[ability] ?? findCreatureModifier(statBlock, ability);
}

/** Returns undefined for a stat block that belongs to a spell, since that creature acts on its summoner's Initiative. */
export function findCreatureInitiative(statBlock: StatBlock): number | undefined {
  if (statBlock.challengeRating === undefined) return undefined;
  return statBlock.initiative ?? findCreatureModifier(statBlock, 'dex');
}

export function listCreatureDefenses({
  resistances = [],
  immunities = [],
  vulnerabilities = [],
  name,
}: StatBlock): SheetDefense[] {
  return [
    ...resistances.map((target) => ({ kind: 'resistance' as const, target, sourceLabel: name })),
    ...immunities.map((target) => ({ kind: 'immunity' as const, target, sourceLabel: name })),
    ...vulnerabilities.map((target) => ({ kind: 'vulnerability' as const, target, sourceLabel: name })),
  ];
}
