import capitalize from 'lodash/capitalize';

import type { RollKind } from '@/types/game';
import type { BonusDie, ResolvedRoll } from '@/types/sheet';
import { formatDice } from '@/utils/format';

const MAX_NAMED_DAMAGE_TYPES = 2;

const ROLL_KIND_NAMES: Record<RollKind, string> = {
  damage: 'Damage',
  healing: 'Healing',
  temporaryHp: 'Temporary HP',
  other: 'Roll',
};

/** "+ 1d4" or "− 1d4". */
export function formatBonusDie({ dice, isPenalty }: BonusDie): string {
  return `${isPenalty ? '−' : '+'} ${formatDice(dice)}`;
}

/** "2d6 + 3 + 1d4", or "3 × (1d4 + 1)" for a roll that repeats. */
export function formatRollFormula({
  dice,
  bonus,
  bonusDice,
  repeatCount,
}: Pick<ResolvedRoll, 'dice' | 'bonus' | 'bonusDice' | 'repeatCount'>): string {
  const formula = [formatDice(dice, bonus), ...bonusDice.map(formatBonusDie)].join(' ');
  if (repeatCount === 1) return formula;
  return formula.includes(' ') ? `${repeatCount} × (${formula})` : `${repeatCount} × ${formula}`;
}

/** "Fire", "Necrotic or Radiant", or "" when there are none or too many to list. */
export function formatDamageTypes({ damageTypes }: Pick<ResolvedRoll, 'damageTypes'>): string {
  return damageTypes.length > MAX_NAMED_DAMAGE_TYPES ? '' : damageTypes.map((type) => capitalize(type)).join(' or ');
}

export function getRollTitle(roll: ResolvedRoll): string {
  const damageTypes = formatDamageTypes(roll);
  if (roll.label) return damageTypes ? `${roll.label} (${damageTypes})` : roll.label;
  return damageTypes ? `${damageTypes} damage` : ROLL_KIND_NAMES[roll.kind];
}

/** "8d6 Fire", "heals 2d8 + 3" or "2d4 + 4 Temp HP". */
export function formatRollSummary(roll: ResolvedRoll): string {
  const formula = formatRollFormula(roll);
  if (roll.kind === 'healing') return `heals ${formula}`;
  if (roll.kind === 'temporaryHp') return `${formula} Temp HP`;
  if (roll.kind === 'damage') return `${formula} ${formatDamageTypes(roll) || 'damage'}`;
  return roll.label ? `${roll.label}: ${formula}` : formula;
}
