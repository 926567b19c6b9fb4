import capitalize from 'lodash/capitalize';

import { joinFacts } from '@/components/breakdown/join-facts';
import { formatRollSummary } from '@/components/dice/roll-format';
import { ACTION_TYPE_NAMES } from '@/constants/labels';
import { findResource, resolveSpellRolls } from '@/rules';
import type { ActionCost } from '@/types/feature';
import type { Ability } from '@/types/game';
import type { CastableSpell, ResolvedRoll, Sheet, SheetAction, SheetAttack, SheetResource } from '@/types/sheet';
import { formatCount, formatSigned } from '@/utils/format';

const MAX_SUMMARIZED_ROLLS = 2;

export function summarizeRolls(rolls: ResolvedRoll[]): string {
  return rolls.slice(0, MAX_SUMMARIZED_ROLLS).map(formatRollSummary).join(', ');
}

/** "DEX 14". */
function formatSaveDc(sheet: Sheet, ability: Ability | undefined, dcKey: string | undefined): string | undefined {
  return ability && dcKey && `${ability.toUpperCase()} ${sheet.computedValues[dcKey].total}`;
}

/** "Action · 150 feet · DEX 15 · 8d6 Fire". */
export function summarizeSpell(sheet: Sheet, castable: CastableSpell): string {
  const { spell, attackKey, dcKey, status } = castable;
  return joinFacts([
    status === 'spellbook' ? 'Ritual only' : spell.castingTime,
    spell.range.replace(' feet', ' ft.'),
    spell.attack && `${formatSigned(sheet.computedValues[attackKey].total)} to hit`,
    formatSaveDc(sheet, spell.save, dcKey),
    summarizeRolls(resolveSpellRolls(castable, sheet)),
  ]);
}

function formatCost(sheet: Sheet, actionName: string, cost: ActionCost): string | undefined {
  if (cost.kind === 'hitDie') return '1 Hit Die';
  if (cost.kind === 'slot') return cost.isPactOnly ? 'Pact slot' : 'Spell slot';
  const resourceName = findResource(sheet, cost.resourceId)?.name;
  if (cost.amount === 'chosen' || !resourceName) return undefined;
  if (resourceName === actionName) return formatCount(cost.amount, 'use');
  return `${cost.amount} ${cost.amount === 1 ? resourceName.replace(/Points$/, 'Point') : resourceName}`;
}

/** "Action · 1 Channel Divinity · WIS 15". */
export function summarizeAction(sheet: Sheet, { definition, dcKey, rolls }: SheetAction): string {
  const { name, actionType, isRider, costs = [], save } = definition;
  return joinFacts([
    isRider && actionType === 'free' ? 'On a hit' : ACTION_TYPE_NAMES[actionType],
    ...costs.map((cost) => formatCost(sheet, name, cost)),
    formatSaveDc(sheet, save?.ability, dcKey),
    summarizeRolls(rolls.filter(({ dice, bonus }) => dice || bonus !== 0)),
  ]);
}

/** "2 attacks · 20/60 ft. · Vex". */
export function summarizeAttack({ weapon, mastery, attackCount }: SheetAttack): string {
  const reach = weapon?.properties.includes('reach') ? '10 ft.' : '5 ft.';
  return joinFacts([
    attackCount > 1 && formatCount(attackCount, 'attack'),
    weapon?.range ? `${weapon.range.normal}/${weapon.range.long} ft.` : reach,
    mastery && capitalize(mastery),
  ]);
}

export function describeRecovery({ refresh, shortRestAmount }: SheetResource): string {
  if (refresh === 'short') return 'Short Rest';
  return shortRestAmount > 0 ? `${shortRestAmount} per Short Rest` : 'Long Rest';
}
