import type { Ability, ActionType, CastingKind, FeatCategory, RestKind, SkillId } from '@/types/game';

export const ABILITY_NAMES: Record<Ability, string> = {
  str: 'Strength',
  dex: 'Dexterity',
  con: 'Constitution',
  int: 'Intelligence',
  wis: 'Wisdom',
  cha: 'Charisma',
};

export const SKILL_NAMES: Record<SkillId, string> = {
  acrobatics: 'Acrobatics',
  'animal-handling': 'Animal Handling',
  arcana: 'Arcana',
  athletics: 'Athletics',
  deception: 'Deception',
  history: 'History',
  insight: 'Insight',
  intimidation: 'Intimidation',
  investigation: 'Investigation',
  medicine: 'Medicine',
  nature: 'Nature',
  perception: 'Perception',
  performance: 'Performance',
  persuasion: 'Persuasion',
  religion: 'Religion',
  'sleight-of-hand': 'Sleight of Hand',
  stealth: 'Stealth',
  survival: 'Survival',
};

export const CASTING_KIND_NAMES: Record<CastingKind, string> = {
  action: 'Action',
  bonus: 'Bonus Action',
  reaction: 'Reaction',
  minute: 'Minutes',
  hour: 'Hours',
};

export const ACTION_TYPE_NAMES: Record<ActionType, string> = {
  action: 'Action',
  bonus: 'Bonus Action',
  reaction: 'Reaction',
  free: 'No action',
};

export const FEAT_CATEGORY_NAMES: Record<FeatCategory, string> = {
  origin: 'Origin',
  general: 'General',
  'fighting-style': 'Fighting Style',
  'epic-boon': 'Epic Boon',
};

export const REST_NAMES: Record<RestKind, string> = { short: 'Short Rest', long: 'Long Rest' };

export const REST_OPTIONS = (['short', 'long'] as const).map((value) => ({ value, label: REST_NAMES[value] }));
