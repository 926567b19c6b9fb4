import type { Effect } from '@/types/effect';
import type { ChoiceOptionDef } from '@/types/feature';
import type { DamageType } from '@/types/game';

/** Returns an option, identified by `damageType`, that grants Resistance to it and any `extraEffects`. */
export function createResistanceOption(damageType: DamageType, extraEffects: Effect[] = []): ChoiceOptionDef {
  return {
    id: damageType,
    name: damageType.charAt(0).toUpperCase() + damageType.slice(1),
    effects: [{ op: 'resistance', target: damageType }, ...extraEffects],
  };
}
