import { DAMAGE_TYPES } from '@/constants/game';
import type { ConditionId, DamageType } from '@/types/game';
import type { Sheet, SheetDefense } from '@/types/sheet';

type Defender = Pick<Sheet, 'defenses'>;

/** A defense against `all` also covers damage of no stated type. One that needs a circumstance never applies. */
export function listDamageDefenses(sheet: Defender, damageType?: DamageType): SheetDefense[] {
  return sheet.defenses.filter(
    ({ target, circumstance }) => circumstance === undefined && (target === 'all' || target === damageType),
  );
}

/** The damage types that the character does not take like any other type. */
export function listDefendedDamageTypes(sheet: Defender): DamageType[] {
  return DAMAGE_TYPES.filter((damageType) =>
    listDamageDefenses(sheet, damageType).some(({ target }) => target === damageType),
  );
}

/** Resistance applies before Vulnerability, and neither stacks with itself. */
export function getDamageTaken(sheet: Defender, damageAmount: number, damageType?: DamageType): number {
  const kinds = listDamageDefenses(sheet, damageType).map(({ kind }) => kind);
  if (kinds.includes('immunity')) return 0;
  const resistedAmount = kinds.includes('resistance') ? Math.floor(damageAmount / 2) : damageAmount;
  return kinds.includes('vulnerability') ? resistedAmount * 2 : resistedAmount;
}

export function findConditionImmunity(sheet: Sheet, conditionId: ConditionId): SheetDefense | undefined {
  return sheet.defenses.find(
    ({ kind, target, circumstance }) => kind === 'immunity' && target === conditionId && circumstance === undefined,
  );
}
