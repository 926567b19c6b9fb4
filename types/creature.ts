import type { Amount } from '@/types/effect';
import type { FeatureRoll } from '@/types/feature';
import type {
  Ability,
  ActionType,
  ConditionId,
  DamageType,
  Markdown,
  RestKind,
  SenseKind,
  Size,
  SkillId,
  SpeedKind,
} from '@/types/game';

export interface CreatureTrait {
  name: string;
  text: Markdown;
}

export interface CreatureAction {
  name: string;
  /** Default: `action`. */
  actionType?: ActionType;
  /** "Recharge 5–6", "1/Day". */
  limit?: string;
  /** `range` is in feet: "5", "25/50". A `bonus` of `summoner` is the summoner's spell attack modifier. */
  attack?: { kind: 'melee' | 'ranged'; bonus: number | 'summoner'; range: string };
  /** A `dc` of `summoner` is the summoner's spell save DC. */
  save?: { ability: Ability; dc: number | 'summoner' };
  /** A roll with a `label` applies only in the case that the label names. */
  rolls?: FeatureRoll[];
  /** How many attacks a Multiattack makes, when the slot level decides it. */
  attackCount?: Amount;
  text?: Markdown;
}

/** A stat block. Its formulas read the summoner's sheet and the slot level of the summoning spell. */
export interface Creature {
  id: string;
  name: string;
  size: Size;
  creatureType: string;
  /** Absent for a stat block that belongs to a spell. */
  challengeRating?: number;
  ac: Amount;
  hp: Amount;
  /** Default: the Dexterity modifier. */
  initiative?: number;
  speeds: Partial<Record<SpeedKind, Amount>>;
  /** Incomplete only for a force or object that a spell gives few or no scores. */
  abilities: Partial<Record<Ability, number>>;
  /** The saves that differ from the ability modifier. */
  saves?: Partial<Record<Ability, number>>;
  skills?: Partial<Record<SkillId, number>>;
  senses?: Partial<Record<SenseKind, number>>;
  passivePerception?: number;
  resistances?: DamageType[];
  vulnerabilities?: DamageType[];
  immunities?: (DamageType | ConditionId)[];
  languages?: string;
  traits?: CreatureTrait[];
  actions: CreatureAction[];
}

export interface SummonForm {
  creatureId: string;
  /** How much of `SummonDef.capacity` one such creature takes. Default: 1. */
  cost?: number;
  minSlotLevel?: number;
  requiresInvocationId?: string;
}

/** The creatures that a spell or an action gives its user, and when they leave. */
export interface SummonDef {
  id: string;
  name: string;
  /** How the creatures act and are commanded. */
  text: Markdown;
  forms: SummonForm[];
  /** The total cost of the creatures of one casting. Default: 1. */
  capacity?: Amount;
  /** Forbids mixing forms in one casting. */
  isSingleForm?: boolean;
  /** Marks a spell that can be cast without creating a creature. */
  isOptional?: boolean;
  /** A new companion replaces those whose summon has the same group. */
  exclusiveGroup?: string;
  /** Replaces the creature type of a Beast form. */
  beastType?: string;
  /** The shortest rest that ends it. */
  endsOn?: RestKind;
  endsOnSummonerDeath?: boolean;
  endsOnDamage?: boolean;
  /** Keeps a creature at 0 HP until it is dismissed, instead of removing it. */
  remainsAtZeroHp?: boolean;
  /** An invocation that adds `trait` and makes the creature's saves use the summoner's spell save DC. */
  empowerment?: { invocationId: string; trait: CreatureTrait };
}

/** A summoned creature in the play state. */
export interface Companion {
  /** Unique among the character's current companions. */
  id: string;
  summonId: string;
  creatureId: string;
  /** Tells apart several creatures of one form, from 1. */
  ordinal: number;
  hp: number;
  slotLevel: number;
  spellAbility?: Ability;
  /** The class whose spell attack modifier and save DC it uses. */
  classId?: string;
  /** Marks a companion that leaves with this character's concentration. */
  isOwnConcentration?: boolean;
}
