import capitalize from 'lodash/capitalize';
import uniqBy from 'lodash/uniqBy';
import upperFirst from 'lodash/upperFirst';

import { joinFacts } from '@/components/breakdown/join-facts';
import { formatRollSummary } from '@/components/dice/roll-format';
import { ACTION_TYPE_NAMES } from '@/constants/labels';
import { findResource, getLowestCastLevel, getResourceCount, resolveSpellRolls, type PlaySnapshot } from '@/rules';
import type { ActionCost } from '@/types/feature';
import type { Ability } from '@/types/game';
import type { CastableSpell, ResolvedRoll, Sheet, SheetAction, SheetAttack, SheetResource } from '@/types/sheet';
import { formatCount, formatSigned } from '@/utils/format';

const MAX_SUMMARIZED_ROLLS = 2;

/** A second roll of the same kind and type is a variant of the first, and is left out. */
export function summarizeRolls(rolls: ResolvedRoll[]): string {
  const distinctRolls = uniqBy(rolls, ({ kind, damageTypes }) => `${kind} ${damageTypes}`);
  return distinctRolls.slice(0, MAX_SUMMARIZED_ROLLS).map(formatRollSummary).join(', ');
}

/** Only damage, healing and Temporary Hit Points, since another roll means nothing without its text. */
export function summarizeAmounts(rolls: ResolvedRoll[]): string {
  return summarizeRolls(rolls.filter(({ kind }) => kind !== 'other'));
}

/** "DEX 14". */
function formatSaveDc(sheet: Sheet, ability: Ability | undefined, dcKey: string | undefined): string | undefined {
  return ability && dcKey && `${ability.toUpperCase()} ${sheet.computedValues[dcKey].total}`;
}

/** Two lines: "Action · 150 ft.", then "DEX 15 · 8d6 Fire". `effectSummary` stands in when there are no dice. */
export function summarizeSpell(sheet: Sheet, castable: CastableSpell, effectSummary?: string): string {
  const { spell, attackKey, dcKey, status } = castable;
  const castingFacts = joinFacts([
    status === 'spellbook' ? 'Ritual only' : spell.castingTime,
    spell.range.replace(' feet', ' ft.'),
  ]);
  const numberFacts = joinFacts([
    spell.attack && `${formatSigned(sheet.computedValues[attackKey].total)} to hit`,
    formatSaveDc(sheet, spell.save, dcKey),
    summarizeAmounts(resolveSpellRolls(castable, sheet, getLowestCastLevel(sheet, castable))) || effectSummary,
  ]);
  return [castingFacts, upperFirst(numberFacts)].filter(Boolean).join('\n');
}

function formatCost({ playState, sheet }: PlaySnapshot, actionName: string, cost: ActionCost): string | undefined {
  if (cost.kind === 'hitDie') return '1 Hit Die';
  if (cost.kind === 'slot') return cost.isPactOnly ? 'Pact slot' : 'Spell slot';
  const resource = findResource(sheet, cost.resourceId);
  if (!resource) return undefined;
  const { remaining, max } = getResourceCount(playState, sheet, resource.id);
  if (resource.name === actionName || cost.amount === 'chosen') {
    return joinFacts([resource.dieSize !== undefined && `d${resource.dieSize}`, `${remaining} of ${max} left`]);
  }
  const unit = cost.amount === 1 ? resource.name.replace(/Points$/, 'Point') : resource.name;
  return `${cost.amount} ${unit} (${remaining}\u00A0left)`;
}

/** "Action · 1 Channel Divinity (2 left) · WIS 15". */
export function summarizeAction(snapshot: PlaySnapshot, { definition, dcKey, rolls }: SheetAction): string {
  const { name, actionType, isRider, costs = [], save } = definition;
  return joinFacts([
    !(isRider && actionType === 'free') && ACTION_TYPE_NAMES[actionType],
    ...costs.map((cost) => formatCost(snapshot, name, cost)),
    formatSaveDc(snapshot.sheet, save?.ability, dcKey),
    summarizeRolls(rolls.filter(({ dice, bonus }) => dice || bonus !== 0)),
  ]);
}

/** "2 attacks · 20/60 ft. · Vex". */
export function summarizeAttack({ weapon, mastery, attackCount, formAction }: SheetAttack): string {
  if (formAction?.attack) {
    const addedRolls = formAction.rolls.slice(1).filter(({ label }) => !label);
    return joinFacts([
      attackCount > 1 && formatCount(attackCount, 'attack'),
      `${formAction.attack.range} ft.`,
      ...addedRolls.map((roll) => `plus ${formatRollSummary(roll)}`),
      formAction.limit,
    ]);
  }
  const reach = weapon?.properties.includes('reach') ? '10 ft.' : '5 ft.';
  return joinFacts([
    attackCount > 1 && formatCount(attackCount, 'attack'),
    weapon?.range ? `${weapon.isRanged ? '' : 'Thrown '}${weapon.range.normal}/${weapon.range.long}\u00A0ft.` : reach,
    mastery && capitalize(mastery),
  ]);
}

export function describeRecovery({ refresh, shortRestAmount }: SheetResource): string {
  if (refresh === 'short') return 'Short Rest';
  return shortRestAmount > 0 ? `${shortRestAmount} back per Short Rest` : 'Long Rest';
}
