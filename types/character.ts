import type { Effect } from '@/types/effect';
import type { ResourceDef } from '@/types/feature';
import type { Ability, CoinKind } from '@/types/game';
import type { UserRecord } from '@/types/record';

export type AbilityScores = Record<Ability, number>;
export type ScoreMethod = 'standardArray' | 'pointBuy' | 'manual';

export interface LevelEntry {
  classId: string;
  /** Absent when the level uses the fixed value. */
  hitDieRoll?: number;
}

export interface InventoryItem {
  id: string;
  /** The bundled item that it is, or that a custom item is based on. */
  itemId?: string;
  quantity: number;
  isEquipped: boolean;
  isAttuned?: boolean;
  custom?: {
    name: string;
    notes?: string;
    weightLb?: number;
    requiresAttunement?: boolean;
    /** Apply while equipped, and attuned if required. On a weapon, `attack` and `damage` apply to that weapon only. */
    effects: Effect[];
    charges?: Pick<ResourceDef, 'max' | 'refresh'>;
  };
}

/** A labelled bonus to one computed value, for a game master's ruling. */
export interface Adjustment {
  id: string;
  target: string;
  label: string;
  value: number;
}

/** What the player decided. Everything else is derived. In a draft, an id not chosen yet is `''` and `levels` may be empty. */
export interface Character extends UserRecord {
  name: string;
  speciesId: string;
  backgroundId: string;
  /** Base scores, before any increase. */
  abilities: AbilityScores;
  scoreMethod: ScoreMethod;
  /** In the order taken. */
  levels: LevelEntry[];
  /** Option ids by choice id. The subclass is the selection `<class id>/subclass`. */
  selections: Record<string, string[]>;
  /** Level 1+ spells by class id. */
  preparedSpellIds: Record<string, string[]>;
  /** Spells copied into a spellbook beyond those gained by levelling, by class id. */
  copiedSpellIds: Record<string, string[]>;
  items: InventoryItem[];
  coins: Record<CoinKind, number>;
  adjustments: Adjustment[];
  customCounters: ResourceDef[];
  /** The table rule that rounds half-caster levels down when multiclassing. */
  roundsHalfCastersDown: boolean;
  portraitId?: string;
  biography: string;
  notes: string;
  draft: boolean;
  /** Where a draft resumes, and the equipment packages that Save will add. */
  builder?: { stepIndex: number; classPackageId?: string; backgroundPackageId?: string };
  createdAt: string;
}
