import type { ActiveEffectDef, Amount, DiceFormula, Effect, StateRequirement } from '@/types/effect';
import type {
  Ability,
  ActionType,
  DamageType,
  FeatCategory,
  Markdown,
  RestKind,
  RollKind,
  SkillId,
  SpellSchool,
} from '@/types/game';

export interface ResourceDef {
  /** Scoped by its source: `cleric/channel-divinity`. A later feature that repeats an id replaces the definition. */
  id: string;
  name: string;
  kind: 'counter' | 'dice' | 'pool';
  max: Amount;
  refresh: RestKind;
  /** The uses that a Short Rest returns when `refresh` is `long`. */
  shortRestAmount?: Amount;
  dieSize?: Amount;
}

export interface FeatureRoll {
  kind: RollKind;
  label?: string;
  dice?: DiceFormula;
  bonus?: Amount;
  damageTypes?: DamageType[];
  /** Marks healing or Temporary Hit Points that go to the user of the feature. */
  isSelf?: boolean;
}

export type ActionCost =
  /** `chosen` asks for an amount from 1 to what remains. */
  | { kind: 'resource'; resourceId: string; amount: number | 'chosen' }
  /** The player picks the slot, and `slotLevel` formulas read its level. */
  | { kind: 'slot'; isPactOnly?: boolean; minLevel?: number }
  /** Spends one Hit Die, and heals its roll plus the Constitution modifier. */
  | { kind: 'hitDie' };

export type ActionGain =
  | { kind: 'heroicInspiration' }
  | { kind: 'resource'; resourceId: string; amount: Amount | 'all' }
  /** Refills the resource until `amount` uses are available. */
  | { kind: 'resourceUpTo'; resourceId: string; amount: Amount }
  | { kind: 'pactSlots'; amount: Amount | 'all' }
  /** The player picks spent slots whose levels total at most `levelBudget`. */
  | { kind: 'recoverSlots'; levelBudget: Amount; maxSlotLevel: number }
  /** Returns a spent slot of `level`, or adds one until the next Long Rest. */
  | { kind: 'createSlot'; level: number };

/** Something that the player does in Play. A later feature that repeats an id replaces the definition. */
export interface ActionDef {
  /** Unique across all content. With `activeEffect`, it is also the `<id>` of `active:<id>`. */
  id: string;
  name: string;
  actionType: ActionType;
  /** One line for the action's row. */
  summary: string;
  /** The class level (character level outside a class) from which the action is offered, when above the feature's. */
  minLevel?: number;
  /** Marks damage added to a hit, such as Sneak Attack. Play lists these with the attacks. */
  isRider?: boolean;
  requires?: StateRequirement[];
  /** Every entry is paid. */
  costs?: ActionCost[];
  gains?: ActionGain[];
  /** Offers the action only while no use of this resource remains. */
  requiresEmptyResourceId?: string;
  /** The DC is 8 + Proficiency Bonus + the modifier of `dcAbility`. */
  save?: { ability: Ability; dcAbility: Ability | 'spellcasting' };
  rolls?: FeatureRoll[];
  activeEffect?: ActiveEffectDef;
  /** Makes `activeEffect` a Beast form, picked among the selected options of this choice. */
  formChoiceId?: string;
  /** The `SummonDef` of the spell that the action casts. */
  summonId?: string;
}

export interface SpellGrantTerms {
  /** `atWill` casts without a slot and without limit. `resourceId` spends an existing resource. */
  freeUses?: 'atWill' | { count: Amount; refresh: RestKind } | { resourceId: string };
  /** Forbids paying with a spell slot. */
  isFreeOnly?: boolean;
}

/** An always-prepared spell. It uses the owning class's ability, or the `spellAbility` granted inside the same source. */
export interface SpellGrant extends SpellGrantTerms {
  spellId: string;
  /** The class level (character level outside a class) from which the spell is granted. */
  minLevel?: number;
}

/** What a feature, feat, invocation or chosen option gives a character. */
export interface Benefits {
  effects?: Effect[];
  choices?: ChoiceDef[];
  resources?: ResourceDef[];
  actions?: ActionDef[];
  grantedSpells?: SpellGrant[];
  /** Sets the spellcasting ability for all spells of the owning species or feat. */
  spellAbility?: Ability;
  /** Class ids whose spell lists the owning class may also prepare from (Magical Secrets). */
  extraSpellLists?: string[];
  /** Cantrips added to the owning class's count. */
  extraCantripCount?: number;
}

export interface ChoiceOptionDef extends Benefits {
  id: string;
  name: string;
  text?: Markdown;
  /** The class level (character level outside a class) from which the option can be selected. */
  minLevel?: number;
  /** The stat block that the option stands for. */
  creatureId?: string;
}

export interface SpellChoiceFilter {
  /** Omitted: every list. */
  classIds?: string[];
  minLevel: number;
  /** `castable` is the highest level that the owning class can prepare. */
  maxLevel: number | 'castable';
  school?: SpellSchool;
  isRitual?: boolean;
  isAction?: boolean;
  dealsDamage?: boolean;
  hasAttack?: boolean;
  minRangeFeet?: number;
  /** Limits the options to the owning class's spellbook or known cantrips. */
  from?: 'spellbook' | 'known';
}

export type ChoiceKind =
  /** `isUniqueAcrossRepeats` makes each copy of a repeatable feat pick a different option. */
  | { kind: 'option'; options: ChoiceOptionDef[]; isUniqueAcrossRepeats?: boolean }
  /** `targets` are proficiency targets (`skill.arcana`, `tool.lute`, `language.elvish`), and the option ids. */
  | { kind: 'proficiency'; targets: string[] }
  | { kind: 'expertise'; skillIds?: SkillId[] }
  /** Each selection is +1, and an ability may be selected up to `maxPerAbility` times. */
  | { kind: 'abilityIncrease'; abilities: Ability[]; maxPerAbility: number; cap: number }
  /** Without `categories`, any feat that the character qualifies for. `extraOptions` stand beside the feats. */
  | { kind: 'feat'; categories?: FeatCategory[]; extraOptions?: ChoiceOptionDef[] }
  | { kind: 'subclass' }
  | { kind: 'invocation' }
  | { kind: 'weaponMastery'; isMeleeOnly?: boolean }
  /** `effects` apply to the selected weapon only (Pact of the Blade). */
  | { kind: 'weapon'; isMeleeOnly?: boolean; effects: Effect[] }
  /** `prepared` grants the spell, `spellbook` adds it to the book, and `modify` applies `effects` to it (Agonizing Blast). */
  | ({
      kind: 'spell';
      filter: SpellChoiceFilter;
      use: 'prepared' | 'spellbook' | 'modify';
      effects?: Effect[];
    } & SpellGrantTerms);

export type ChoiceDef = ChoiceKind & {
  /**
   * The key in `Character.selections`. Features use a full id (`fighter/4/feat`, `elf/lineage`). A choice inside a feat
   * or an invocation uses a local id (`cantrips`), which the engine scopes by the choice that took it.
   */
  id: string;
  name: string;
  /** How many options the character has in all, so a level table for choices that grow. */
  count: Amount;
  /** Option ids that "Use suggested picks" prefers, best first. */
  suggested?: string[];
};

export interface FeatureDef extends Benefits {
  id: string;
  /** A class level in classes and subclasses, and a character level elsewhere. */
  level: number;
  name: string;
  text: Markdown;
}
