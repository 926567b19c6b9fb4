import type { Effect } from '@/types/effect';
import type { Benefits, ChoiceDef, FeatureDef } from '@/types/feature';
import type { Ability, ConditionId, ContentSource, FeatCategory, Markdown, Size, SkillId } from '@/types/game';

interface OptionBase {
  id: string;
  name: string;
  /** One line that helps a newcomer choose. */
  summary: string;
  source: ContentSource;
  updatedAt?: string;
}

export type CasterType = 'full' | 'half' | 'third' | 'pact' | 'none';

/** The tables have 20 entries, indexed by class level - 1. */
export interface SpellcastingDef {
  casterType: CasterType;
  spellAbility?: Ability;
  preparedByLevel: number[];
  cantripsByLevel: number[];
}

export interface EquipmentPackage {
  id: string;
  /** With `choiceId`, the first tool selected in that choice replaces `itemId`. */
  items: { itemId: string; quantity: number; choiceId?: string }[];
  gp: number;
}

export interface TrainingDef {
  effects: Effect[];
  choices: ChoiceDef[];
}

/** The engine derives the cantrip choice (`<class id>/cantrips`) and the spellbook choice (`<class id>/spellbook`). */
export interface ClassDef extends OptionBase, SpellcastingDef {
  hitDie: number;
  primaryAbility: Ability[];
  /** Whether multiclassing needs 13 in `all` primary abilities or in `any` one. */
  primaryAbilityRule: 'all' | 'any';
  /** The standard array's suggested assignment, highest score first. */
  suggestedAbilityOrder: Ability[];
  startingTraining: TrainingDef;
  multiclassTraining: TrainingDef;
  startingEquipment: EquipmentPackage[];
  spellbook?: { startingCount: number; countPerLevel: number };
  /** Cantrips and spells that "Use suggested picks" prefers, best first. */
  suggestedSpellIds: string[];
  /** The class table's own columns (Rages, Sneak Attack), each with 20 cells. Spell columns are derived. */
  tableColumns: { name: string; cells: string[] }[];
  features: FeatureDef[];
}

export interface Subclass extends OptionBase {
  classId: string;
  alwaysPrepared: { level: number; spellIds: string[] }[];
  /** One-third casting for a class without Spellcasting, from the spell list of `spellListClassId`. */
  spellcasting?: SpellcastingDef & { spellAbility: Ability; spellListClassId: string };
  features: FeatureDef[];
}

export interface Species extends OptionBase {
  speed: number;
  /** More than one entry makes the engine offer the choice `<species id>/size`. */
  size: Size[];
  darkvision: number;
  traits: FeatureDef[];
}

/** The engine derives the choice `background/abilities` (three +1 selections, at most two alike) from `abilityOptions`. */
export interface Background extends OptionBase {
  abilityOptions: Ability[];
  skills: SkillId[];
  featId: string;
  /** Fixes choices inside the feat, by local choice id: `{ list: ['cleric'] }`. */
  featSelections?: Record<string, string[]>;
  /** Tool item ids. More than one entry makes the engine offer the choice `background/tool`. */
  toolIds: string[];
  startingEquipment: EquipmentPackage[];
  text?: Markdown;
}

export interface Requirements {
  minLevel?: number;
  /** Any one of `abilities` must reach `score`. */
  ability?: { abilities: Ability[]; score: number };
  /** The name of a class feature, such as "Spellcasting" or "Fighting Style". */
  featureName?: string;
  invocationId?: string;
}

interface SelectableOption extends OptionBase, Benefits {
  text: Markdown;
  /** `requirements` in the player's words. */
  prerequisite?: string;
  requirements?: Requirements;
  isRepeatable?: boolean;
}

export interface Feat extends SelectableOption {
  category: FeatCategory;
}

export interface Invocation extends SelectableOption {
  /** A level in the class that offers the invocation. */
  minLevel: number;
}

export interface ConditionDef {
  /** Also the id of its glossary entry. */
  id: ConditionId;
  name: string;
  includes?: ConditionId[];
  /** For Exhaustion, the effects of one level. */
  effects: Effect[];
}

export interface Language {
  id: string;
  name: string;
  rarity: 'standard' | 'rare';
}
