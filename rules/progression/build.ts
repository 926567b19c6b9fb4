import type { AmountScope } from '@/rules/amounts';
import type { ContentIndex } from '@/rules/content-index';
import type { Character } from '@/types/character';
import type { ClassDef, SpellcastingDef, Subclass } from '@/types/character-option';
import type { Content } from '@/types/content';
import type { Effect } from '@/types/effect';
import type { ActionDef, ChoiceDef, ResourceDef, SpellGrant } from '@/types/feature';
import type { Ability, Markdown, Size } from '@/types/game';
import type { Weapon } from '@/types/item';
import type { SheetChoice, SheetFeature, SourcedEffect } from '@/types/sheet';

export const SPECIES_OWNER_ID = 'species';

/** The class, species, background or copy of a feat that benefits belong to. */
export interface Owner {
  id: string;
  classId?: string;
  spellAbility?: Ability;
}

/** The feature, feat, invocation or option that gives a set of benefits. */
export interface BenefitSource {
  owner: Owner;
  name: string;
  /** "Wizard 2", "Elf", "Sage". */
  sourceLabel: string;
  text: Markdown;
  characterLevel: number;
  /** Prepended to the ids of its choices. Empty outside feats and invocations. */
  choicePrefix: string;
  /** Selections that the content makes for the player, by local choice id. */
  fixedSelections?: Record<string, string[]>;
}

export interface Sourced<Definition> {
  definition: Definition;
  source: BenefitSource;
}

export interface BuildEffect extends SourcedEffect {
  /** How many choices had been resolved when it was gained. It can satisfy a prerequisite only of later choices. */
  choiceCount: number;
  ownerId: string;
}

export interface BuildChoice extends SheetChoice {
  source: BenefitSource;
  /** Its index in `Build.choices`. */
  index: number;
  isFixed: boolean;
  /** The stored selections that are not legal. */
  rejections: { optionId: string; reason: string }[];
}

export interface BuildClass {
  classId: string;
  definition: ClassDef;
  level: number;
  owner: Owner;
  subclass?: Subclass;
  /** From the class or else its subclass. */
  spellcasting?: SpellcastingDef & { ability: Ability; spellListClassId: string; source: BenefitSource };
  extraSpellLists: string[];
  extraCantripCount: number;
  spellbookSpellIds: Set<string>;
}

/** Everything that a character's decisions give it, before equipment and play state. Its scope holds base scores. */
export interface Build extends AmountScope {
  character: Character;
  content: Content;
  index: ContentIndex;
  classes: BuildClass[];
  size: Size;
  features: SheetFeature[];
  /** The `choiceCount` at which each feature name was first gained. */
  featureNames: Map<string, number>;
  feats: Sourced<string>[];
  invocationIds: string[];
  effects: BuildEffect[];
  /** The first effect that gave each target. */
  proficiencies: Map<string, BuildEffect>;
  expertise: Map<string, BuildEffect>;
  resources: Map<string, Sourced<ResourceDef>>;
  actions: Map<string, Sourced<ActionDef>>;
  spellGrants: Sourced<SpellGrant>[];
  masteredWeaponIds: Set<string>;
  chosenWeapons: Weapon[];
  choices: BuildChoice[];
  /** Choices that depend on the spells known, so are resolved after every level. */
  deferredChoices: Sourced<ChoiceDef>[];
}

export function findOwnerClass(build: Build, owner: Owner): BuildClass | undefined {
  return build.classes.find((entry) => entry.classId === owner.classId);
}

/** Returns the level of the owning class, or the character level outside a class. */
export function getOwnerLevel(build: Build, owner: Owner): number {
  return findOwnerClass(build, owner)?.level ?? Math.max(1, build.level);
}

export function addEffect(build: Build, effect: Effect, source: BenefitSource): void {
  const entry: BuildEffect = {
    effect,
    sourceLabel: effect.sourceLabel ?? source.name,
    detail: source.sourceLabel === source.name ? undefined : source.sourceLabel,
    owner: source.owner,
    ownerId: source.owner.id,
    choiceCount: build.choices.length,
  };
  build.effects.push(entry);

  if (effect.op !== 'proficiency' && effect.op !== 'expertise') return;
  if (!build.proficiencies.has(effect.target)) build.proficiencies.set(effect.target, entry);
  if (effect.op === 'expertise' && !build.expertise.has(effect.target)) build.expertise.set(effect.target, entry);
}

export function addFeatureName(build: Build, name: string): void {
  if (!build.featureNames.has(name)) build.featureNames.set(name, build.choices.length);
}
