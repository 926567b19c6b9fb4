import type { Companion } from '@/types/creature';
import type { Ability, ConditionId } from '@/types/game';
import type { UserRecord } from '@/types/record';

export interface ActiveEffect {
  /** A spell id or an action id. */
  id: string;
  sourceKind: 'spell' | 'action';
  slotLevel?: number;
  /** A variant of the effect, or the creature of a Beast form. */
  variantId?: string;
  /** The ability that `spellcasting` formulas read, when the character cast the spell. */
  spellAbility?: Ability;
  /** Marks an effect that ends with this character's concentration. */
  isOwnConcentration?: boolean;
}

/** Its id is its character's id. */
export interface PlayState extends UserRecord {
  characterId: string;
  hp: number;
  tempHp: number;
  /** Indexed by spell level, 0 to 9. */
  slotsUsed: number[];
  /** Slots created beyond the table's until the next Long Rest, indexed like `slotsUsed`. */
  slotsCreated: number[];
  pactUsed: number;
  concentratingOn?: string;
  /** The level at which `concentratingOn` was cast. */
  concentrationSlotLevel?: number;
  /** Without Exhaustion, which is `exhaustionLevel`. */
  conditions: ConditionId[];
  exhaustionLevel: number;
  deathSaves: { success: number; fail: number };
  /** `dying` and `stable` occur only at 0 HP. */
  lifeStatus: 'alive' | 'dying' | 'stable' | 'dead';
  resourceUsed: Record<string, number>;
  /** By die size. */
  hitDiceUsed: Record<string, number>;
  activeEffects: ActiveEffect[];
  hasHeroicInspiration: boolean;
  companions?: Companion[];
}
