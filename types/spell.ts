import type { ActiveEffectDef } from '@/types/effect';
import type {
  Ability,
  CastingKind,
  ContentSource,
  DamageType,
  Dice,
  Markdown,
  RollKind,
  SpellSchool,
} from '@/types/game';

export interface SpellRoll {
  kind: RollKind;
  /** Tells several rolls of one spell apart ("Explosion"). */
  label?: string;
  dice?: Dice;
  bonus?: number;
  addsSpellcastingModifier?: boolean;
  /** More than one entry means that the type is chosen or varies. */
  damageTypes?: DamageType[];
  /** The number of darts, rays or beams, each rolled separately. Default 1. */
  repeatCount?: number;
  /** Added for each slot level above the spell's level. */
  perSlotLevel?: { diceCount?: number; bonus?: number; repeatCount?: number };
  /** What grows at character levels 5, 11 and 17: one more die, one more beam, or the listed dice. */
  cantripScaling?: 'diceCount' | 'repeatCount' | [Dice, Dice, Dice];
}

export interface SpellComponents {
  v: boolean;
  s: boolean;
  m: boolean;
  material?: string;
  /** The least total worth of the materials, in Gold Pieces. */
  costGp?: number;
  isConsumed?: boolean;
}

export interface Spell {
  id: string;
  name: string;
  level: number;
  school: SpellSchool;
  /** "Action", "Bonus Action", "Reaction" or a duration, without the trigger and without "or Ritual". */
  castingTime: string;
  castingKind: CastingKind;
  /** When a Reaction or Bonus Action spell can be cast, as a sentence. */
  trigger?: string;
  range: string;
  components: SpellComponents;
  /** Without the word "Concentration": "Up to 1 minute". */
  duration: string;
  concentration: boolean;
  ritual: boolean;
  classes: string[];
  text: Markdown;
  higherLevels?: Markdown;
  cantripUpgrade?: Markdown;
  attack?: 'melee' | 'ranged';
  /** The first saving throw that the spell forces. */
  save?: Ability;
  rolls?: SpellRoll[];
  /** What the spell does to its target's own numbers. */
  activeEffect?: ActiveEffectDef;
  /** Marks a spell whose target must be another creature. */
  cannotTargetCaster?: boolean;
  /** The `SummonDef` of the creatures that it gives its caster. */
  summonId?: string;
  /** An official spell's id, or `<background id>/<motif id>` for homebrew. */
  imageKey: string;
  source: ContentSource;
  ownerId?: string;
  updatedAt: string;
}

/** A bundled spell as its content file states it. The remaining fields are the same for all of them. */
export type SpellEntry = Omit<Spell, 'imageKey' | 'source' | 'ownerId' | 'updatedAt'>;
