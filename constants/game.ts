export const ABILITIES = ['str', 'dex', 'con', 'int', 'wis', 'cha'] as const;

export const SKILL_ABILITIES = {
  acrobatics: 'dex',
  'animal-handling': 'wis',
  arcana: 'int',
  athletics: 'str',
  deception: 'cha',
  history: 'int',
  insight: 'wis',
  intimidation: 'cha',
  investigation: 'int',
  medicine: 'wis',
  nature: 'int',
  perception: 'wis',
  performance: 'cha',
  persuasion: 'cha',
  religion: 'int',
  'sleight-of-hand': 'dex',
  stealth: 'dex',
  survival: 'wis',
} as const;

export const SKILL_IDS = Object.keys(SKILL_ABILITIES) as (keyof typeof SKILL_ABILITIES)[];

export const DAMAGE_TYPES = [
  'acid',
  'bludgeoning',
  'cold',
  'fire',
  'force',
  'lightning',
  'necrotic',
  'piercing',
  'poison',
  'psychic',
  'radiant',
  'slashing',
  'thunder',
] as const;

export const CONDITION_IDS = [
  'blinded',
  'charmed',
  'deafened',
  'exhaustion',
  'frightened',
  'grappled',
  'incapacitated',
  'invisible',
  'paralyzed',
  'petrified',
  'poisoned',
  'prone',
  'restrained',
  'stunned',
  'unconscious',
] as const;

export const SPELL_SCHOOLS = [
  'abjuration',
  'conjuration',
  'divination',
  'enchantment',
  'evocation',
  'illusion',
  'necromancy',
  'transmutation',
] as const;

export const CASTING_KINDS = ['action', 'bonus', 'reaction', 'minute', 'hour'] as const;
export const ACTION_TYPES = ['action', 'bonus', 'reaction', 'free'] as const;
export const SPEED_KINDS = ['walk', 'fly', 'swim', 'climb', 'burrow'] as const;
export const SENSE_KINDS = ['darkvision', 'blindsight', 'tremorsense', 'truesight'] as const;
export const SIZES = ['tiny', 'small', 'medium', 'large', 'huge', 'gargantuan'] as const;
export const FEAT_CATEGORIES = ['origin', 'general', 'fighting-style', 'epic-boon'] as const;
export const COIN_KINDS = ['cp', 'sp', 'ep', 'gp', 'pp'] as const;
export const SPELL_LEVELS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9] as const;

export const MAX_CHARACTER_LEVEL = 20;
export const MAX_CHARACTER_NAME_LENGTH = 40;

/** Bounds the numbers in homebrew, and the values that the engine computes from them. */
export const MAX_MAGNITUDE = 9999;
