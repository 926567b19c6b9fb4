import type {
  ABILITIES,
  ACTION_TYPES,
  CASTING_KINDS,
  COIN_KINDS,
  CONDITION_IDS,
  DAMAGE_TYPES,
  FEAT_CATEGORIES,
  SENSE_KINDS,
  SIZES,
  SKILL_ABILITIES,
  SPEED_KINDS,
  SPELL_SCHOOLS,
} from '@/constants/game';

export type Ability = (typeof ABILITIES)[number];
export type ActionType = (typeof ACTION_TYPES)[number];
export type CastingKind = (typeof CASTING_KINDS)[number];
export type CoinKind = (typeof COIN_KINDS)[number];
export type ConditionId = (typeof CONDITION_IDS)[number];
export type DamageType = (typeof DAMAGE_TYPES)[number];
export type FeatCategory = (typeof FEAT_CATEGORIES)[number];
export type SenseKind = (typeof SENSE_KINDS)[number];
export type Size = (typeof SIZES)[number];
export type SkillId = keyof typeof SKILL_ABILITIES;
export type SpeedKind = (typeof SPEED_KINDS)[number];
export type SpellSchool = (typeof SPELL_SCHOOLS)[number];

export type ContentSource = 'official' | 'homebrew';
export type RestKind = 'short' | 'long';
export type RollKind = 'damage' | 'healing' | 'temporaryHp' | 'other';

/** Markdown whose links are `[Prone](rule:prone)` or `[Light](spell:light)`. No HTML and no images. */
export type Markdown = string;

export interface Dice {
  count: number;
  size: number;
}
