import type { CreatureAction } from '@/types/creature';
import type { Amount } from '@/types/effect';
import type { FeatureRoll } from '@/types/feature';
import type { DamageType } from '@/types/game';

type AttackBonus = NonNullable<CreatureAction['attack']>['bonus'];

export function createDamage(damageType: DamageType, count: Amount, size: number, bonus?: Amount): FeatureRoll {
  return { kind: 'damage', dice: { count, size }, bonus, damageTypes: [damageType] };
}

export function createFlatDamage(damageType: DamageType, bonus: number): FeatureRoll {
  return { kind: 'damage', bonus, damageTypes: [damageType] };
}

export function createMeleeAttack(bonus: AttackBonus, reachFeet: number = 5): CreatureAction['attack'] {
  return { kind: 'melee', bonus, range: String(reachFeet) };
}

export function createRangedAttack(bonus: AttackBonus, range: string): CreatureAction['attack'] {
  return { kind: 'ranged', bonus, range };
}
