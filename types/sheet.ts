import type { Background, CasterType, Species } from '@/types/character-option';
import type { Creature, SummonDef } from '@/types/creature';
import type { ActiveEffectDef, Effect, FlagEffect } from '@/types/effect';
import type { ActionDef, ChoiceDef } from '@/types/feature';
import type { Ability, ConditionId, DamageType, Dice, Markdown, RestKind, RollKind, Size } from '@/types/game';
import type { Weapon, WeaponMastery } from '@/types/item';
import type { ActiveEffect, PlayState } from '@/types/play-state';
import type { Spell } from '@/types/spell';
import type { StatBlock, StatBlockAction } from '@/types/stat-block';

/** The fields of a play state that change the sheet. */
export type SheetPlayInput = Pick<PlayState, 'conditions' | 'exhaustionLevel' | 'activeEffects' | 'lifeStatus'>;

/** An effect with what is needed to evaluate and explain it. */
export interface SourcedEffect<Kind extends Effect = Effect> {
  effect: Kind;
  sourceLabel: string;
  detail?: string;
  /** Holds what `spellcasting` means in the effect's formulas. */
  owner?: { spellAbility?: Ability };
  slotLevel?: number;
  /** Limits the effect to the attack with this id. */
  attackId?: string;
  adjustmentId?: string;
  /** Why the effect's state requirements do not hold, when they do not. */
  unmetReason?: string;
}

export interface Term {
  sourceLabel: string;
  /** Where the part comes from, or why it does not apply. */
  detail?: string;
  value: number;
  isApplied: boolean;
  /** Set on the player's own bonus, so that it can be removed. */
  adjustmentId?: string;
}

export interface BonusDie {
  sourceLabel: string;
  dice: Dice;
  isPenalty?: boolean;
  damageType?: DamageType;
}

export interface RollMode {
  mode: 'advantage' | 'disadvantage' | 'autoFail';
  sourceLabel: string;
  /** When present, the mode holds only in this circumstance. */
  circumstance?: string;
}

/** The applied terms sum to `total`. */
export interface ComputedValue {
  label: string;
  /** `d20` is a signed bonus to a D20 Test, and `bonus` is any other signed number. */
  format: 'number' | 'bonus' | 'd20' | 'feet';
  total: number;
  terms: Term[];
  glossaryId: string;
  bonusDice: BonusDie[];
  rollModes: RollMode[];
  /** For a spell attack, the total without effects on the roll itself (Exhaustion). A summoned creature uses it. */
  modifier?: number;
}

/** A roll with every formula evaluated. `bonus` is the sum of `terms`. */
export interface ResolvedRoll {
  kind: RollKind;
  label?: string;
  dice?: Dice;
  bonus: number;
  terms: Term[];
  bonusDice: BonusDie[];
  damageTypes: DamageType[];
  repeatCount: number;
  isSelf?: boolean;
}

export interface SheetFeature {
  id: string;
  name: string;
  text: Markdown;
  kind: 'class' | 'species' | 'feat' | 'invocation';
  /** "Wizard 2", "Elf", "Sage". */
  sourceLabel: string;
}

export interface SheetResource {
  id: string;
  name: string;
  kind: 'counter' | 'dice' | 'pool';
  /** `computedValues['resource.<id>']` explains it. */
  max: number;
  refresh: RestKind;
  shortRestAmount: number;
  dieSize?: number;
  sourceLabel: string;
  /** `spell` holds the free uses of a granted spell, and `custom` is the player's own counter. */
  origin: 'feature' | 'spell' | 'item' | 'custom';
  text?: Markdown;
}

export interface SheetAction {
  definition: ActionDef;
  sourceLabel: string;
  /** The text of the owning feature. */
  text: Markdown;
  /** The class that the owning feature belongs to, if any. */
  classId?: string;
  /** What `spellcasting` means in this action's formulas. */
  spellAbility?: Ability;
  /** The key of the save DC in `computedValues`. */
  dcKey?: string;
  /** Why `definition.requires` does not hold, when it does not. */
  unmetReason?: string;
  /** With `slotLevel` formulas read at the lowest slot that can pay. */
  rolls: ResolvedRoll[];
  /** The known forms, for an action with a `formChoiceId`. */
  forms?: StatBlock[];
}

export interface SheetAttack {
  id: string;
  name: string;
  /** Absent for the Unarmed Strike. */
  weapon?: Weapon;
  /** Keys in `computedValues`. */
  attackKey: string;
  damageKey: string;
  /** The key of the DC that the attack can force: Grapple and Shove, or the Topple mastery. */
  dcKey?: string;
  damage: ResolvedRoll;
  /** The damage of the Light property's extra attack. */
  lightAttackDamage?: ResolvedRoll;
  versatileDice?: Dice;
  /** Present only when the character has mastered the weapon. */
  mastery?: WeaponMastery;
  attackCount: number;
  /** The stat block's entry, for an attack of a Beast form. `damage` stands for the first of its rolls. */
  formAction?: StatBlockAction;
}

export interface ClassSpellcasting {
  classId: string;
  className: string;
  casterType: CasterType;
  ability: Ability;
  cantripLimit: number;
  preparedLimit: number;
  /** The legal prepared spells that count toward the limit. */
  preparedSpellIds: string[];
  maxSpellLevel: number;
  spellListClassIds: string[];
  /** Present only for a class with a spellbook. */
  spellbookSpellIds?: string[];
}

export interface CastableSpell {
  /** Unique in the sheet. A spell is listed once for each spellcasting ability that casts it. */
  id: string;
  spell: Spell;
  /** The class that it counts as a spell of, if any. */
  classId?: string;
  sourceLabel: string;
  /** `spellbook` is an unprepared ritual, which can be cast only as a ritual. */
  status: 'cantrip' | 'prepared' | 'alwaysPrepared' | 'spellbook';
  ability: Ability;
  /** Keys in `computedValues`. */
  dcKey: string;
  attackKey: string;
  canUseSlots: boolean;
  /** Without `resourceId`, the free use is unlimited. */
  freeUses: { sourceLabel: string; resourceId?: string }[];
}

export interface SheetActiveEffect extends ActiveEffect {
  name: string;
  definition: ActiveEffectDef;
}

/** The Beast form that the character is in. */
export interface SheetForm {
  actionId: string;
  actionName: string;
  statBlock: StatBlock;
}

export interface SheetChoice {
  /** The scoped key in `Character.selections`. */
  id: string;
  definition: ChoiceDef;
  sourceLabel: string;
  classId?: string;
  /** The character level at which the choice first appeared. */
  characterLevel: number;
  count: number;
  /** The legal selections, which are the only ones applied. */
  selectedIds: string[];
}

/** One entry of "Choices to make". `title` and `detail` are in the player's words. */
export type OpenItem = { id: string; title: string; detail: string } & (
  | { kind: 'choice'; choiceId: string }
  | { kind: 'preparedSpells'; classId: string }
  | {
      kind: 'missingContent';
      contentKind: 'species' | 'background' | 'class' | 'subclass' | 'feat' | 'spell' | 'item';
      contentId: string;
      choiceId?: string;
      classId?: string;
    }
);

export interface SheetProficiency {
  /** As in `ProficiencyEffect`. */
  target: string;
  name: string;
  rank: 'proficient' | 'expertise';
  sourceLabel: string;
}

export interface SheetDefense {
  kind: 'resistance' | 'immunity' | 'vulnerability';
  target: DamageType | ConditionId | 'all';
  sourceLabel: string;
  circumstance?: string;
}

export interface SheetClass {
  classId: string;
  name: string;
  level: number;
  subclassId?: string;
  subclassName?: string;
}

export interface Sheet {
  characterId: string;
  level: number;
  classes: SheetClass[];
  species?: Species;
  background?: Background;
  size: Size;
  featIds: string[];
  invocationIds: string[];
  skillProfs: string[];
  baseMaxHp: number;
  computedValues: Record<string, ComputedValue>;
  features: SheetFeature[];
  proficiencies: SheetProficiency[];
  defenses: SheetDefense[];
  /** The source label of each flag that is on. */
  flags: Partial<Record<FlagEffect['target'], string>>;
  hitDice: { size: number; count: number }[];
  /** Counts indexed by spell level, 0 to 9. `computedValues['slots.casterLevel']` explains them. */
  spellSlots: number[];
  pactSlots: { count: number; level: number };
  spellcasting: ClassSpellcasting[];
  spells: CastableSpell[];
  /** The `spell.damage`, `spell.damageDie` and `spell.healing` effects, which `resolveSpellRolls` applies. */
  spellRollEffects: SourcedEffect[];
  resources: SheetResource[];
  actions: SheetAction[];
  attacks: SheetAttack[];
  /** The play state's conditions, with those that they, active effects and 0 HP include. */
  conditions: ConditionId[];
  activeEffects: SheetActiveEffect[];
  form?: SheetForm;
  /** The content that companions refer to, by id. */
  bestiary: { creatures: ReadonlyMap<string, Creature>; summons: ReadonlyMap<string, SummonDef> };
  /** Every reachable choice, made or not. */
  choices: SheetChoice[];
  openItems: OpenItem[];
  /** Missing training or Strength, by inventory item id. */
  equipmentWarnings: { inventoryId: string; message: string }[];
  /** One sentence for each class whose multiclass prerequisite the scores no longer meet. */
  multiclassWarnings: string[];
  carriedWeightLb: number;
}
