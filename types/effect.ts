import type { Ability, ConditionId, DamageType, Dice } from '@/types/game';

export type FormulaInput =
  | { from: 'proficiency' }
  /** `spellcasting` is the ability of the class, feat or trait that owns the formula. */
  | { from: 'abilityModifier'; ability: Ability | 'spellcasting' }
  | { from: 'characterLevel' }
  | { from: 'classLevel'; classId: string }
  /** The value of the highest key of `steps` that the class level (character level without `classId`) has reached, else 0. */
  | { from: 'levelTable'; classId?: string; steps: Record<number, number> }
  /** The level of the slot that paid for the spell or action. */
  | { from: 'slotLevel' }
  /** The amount paid for a `chosen` resource cost. */
  | { from: 'spentAmount' }
  | { from: 'slotTable'; steps: Record<number, number> }
  /** Another computed value, such as `speed.walk` for "a Climb Speed equal to your Speed". */
  | { from: 'value'; key: string }
  | { from: 'sum'; parts: Amount[] };

/** Evaluates to `max(minimum, round(input * multiplier) + offset)`, rounding down unless `roundsUp`. */
export type Formula = FormulaInput & { multiplier?: number; roundsUp?: boolean; offset?: number; minimum?: number };

export type Amount = number | Formula;

export interface DiceFormula {
  count: Amount;
  size: Amount;
}

/** What must hold for an effect to apply. `active:<id>` names an active effect, such as `active:rage`. */
export type StateRequirement =
  'unarmored' | 'armored' | 'noShield' | 'noHeavyArmor' | 'notIncapacitated' | `active:${string}`;

/** Narrows an `attack` or `damage` effect. An attack matches when it has every tag of at least one inner list. */
export type AttackTag =
  | 'weapon'
  | 'unarmed'
  | 'melee'
  | 'ranged'
  | 'simple'
  | 'martial'
  | 'light'
  | 'finesse'
  | 'usesStr'
  | 'usesDex'
  /** The weapon selected in a `weapon` choice, such as the pact weapon. */
  | 'chosenWeapon'
  | `item:${string}`;

/** Narrows a `spell.damage` or `spell.healing` effect. Every given field must match. */
export interface SpellMatch {
  classId?: string;
  school?: string;
  spellId?: string;
  damageType?: DamageType;
  minLevel?: number;
  maxLevel?: number;
}

interface EffectBase {
  requires?: StateRequirement[];
  /** The class level (character level outside a class) from which the effect applies, when above its feature's. */
  minLevel?: number;
  /** Overrides the name of the owning feature in breakdowns. */
  sourceLabel?: string;
  /** A circumstance that the app cannot detect ("against being Charmed"). The effect is listed with it, never applied. */
  circumstance?: string;
  attackTags?: AttackTag[][];
  spellMatch?: SpellMatch;
}

/**
 * Changes a number. Order: the highest `set`, then `add` and `extend`, `max` (raise to at least), `multiply`, `override`.
 *
 * `target` is one value: `ac`, `hp.max`, `initiative`, `ability.str`, `save.str`, `save.death`, `save.concentration`,
 * `check.str`, `skill.arcana`, `passive.perception`, `speed.walk`, `sense.darkvision`, `save.dc.wizard`,
 * `spell.attack.wizard`, `attack.count`, `attack.critical` (widens the range by `value`), `attunement.max`,
 * `carry.capacity`, `minimum.str` (the least total of a Strength check or save); or a group: `save`, `check` (skills and Initiative too; `check.str` covers Strength skills),
 * `d20`, `speed`, `save.dc`, `spell.attack`, `attack` (weapon, unarmed and spell attacks), `damage`, `spell.damage`, `spell.healing`,
 * `feature.dc`. A `set` on `spell.damageDie` enlarges the damage dice of the spell `spellMatch.spellId`.
 */
export interface NumericEffect extends EffectBase {
  op: 'set' | 'add' | 'extend' | 'max' | 'multiply' | 'override';
  target: string;
  value: Amount;
  /** The total that an `add` to an ability score cannot pass. */
  cap?: number;
  /** Limits a `spell.damage` or `spell.healing` bonus to one roll of a spell that has several darts, rays or rolls. */
  isOncePerCast?: boolean;
}

/** A way to compute base Armor Class. The best applicable one wins. */
export interface ArmorFormulaEffect extends EffectBase {
  op: 'armorFormula';
  base: number;
  abilities: Ability[];
}

export interface BonusDieEffect extends EffectBase {
  op: 'bonusDie';
  target: string;
  dice: Dice;
  isPenalty?: boolean;
  damageType?: DamageType;
}

export interface RollModeEffect extends EffectBase {
  op: 'advantage' | 'disadvantage' | 'autoFail';
  target: string;
}

/**
 * `target` is `save.str`, `save.death`, `skill.arcana`, `armor.light|medium|heavy|shield`, `tool.<item id>`, `language.<id>`,
 * `weapon.simple|martial|martial-light|martial-finesse` or `weapon.<item id>`.
 * `halfProficiency` takes `skill` and covers every skill without proficiency.
 */
export interface ProficiencyEffect extends EffectBase {
  op: 'proficiency' | 'expertise' | 'halfProficiency';
  target: string;
}

export interface DefenseEffect extends EffectBase {
  op: 'resistance' | 'immunity' | 'vulnerability';
  target: DamageType | ConditionId | 'all';
}

/** Gives matching attacks another ability or damage die. The better of the original and the alternative is used. */
export interface AttackOptionEffect extends EffectBase {
  op: 'attackOption';
  ability?: Ability | 'spellcasting';
  dice?: DiceFormula;
  grantsProficiency?: boolean;
}

/** Switches a rule that the engine implements. */
export interface FlagEffect extends EffectBase {
  op: 'flag';
  target:
    | 'noSpellcasting'
    | 'noConcentration'
    | 'ritualsFromSpellbook'
    | 'castsInBeastForm'
    | 'inspirationOnLongRest'
    | 'exhaustionOnShortRest'
    | 'deathSaveCriticalOn18'
    | 'maximizedHealing'
    | 'reliableTalent'
    | 'greatWeaponFighting'
    | 'twoWeaponFighting';
}

export type Effect =
  | NumericEffect
  | ArmorFormulaEffect
  | BonusDieEffect
  | RollModeEffect
  | ProficiencyEffect
  | DefenseEffect
  | AttackOptionEffect
  | FlagEffect;

/** A temporary state that the player switches on: a spell on their character, Rage, Innate Sorcery. */
export interface ActiveEffectDef {
  effects: Effect[];
  /** Exclusive options (Enlarge or Reduce). The chosen one's effects are added to `effects`. */
  variants?: { id: string; name: string; effects: Effect[] }[];
  /** Conditions that the state gives its target, such as Invisible. */
  conditions?: ConditionId[];
  /** `short` lasts up to 1 hour, `long` up to 8 hours, and `manual` outlasts a Long Rest. */
  endsOn: 'short' | 'long' | 'manual';
  /** Lasts until the start of its target's next turn. For a spell, its duration sets this. */
  endsNextTurn?: boolean;
  endsWhenIncapacitated?: boolean;
  endsWhenUnconscious?: boolean;
}
