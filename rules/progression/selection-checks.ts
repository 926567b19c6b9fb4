import { SKILL_IDS } from '@/constants/game';
import { findOwnerClass, getOwnerLevel, type Build, type BuildChoice } from '@/rules/progression/build';
import { calculateScoreAt, findFeatProblem, findInvocationProblem } from '@/rules/progression/prerequisites';
import { findSpellFilterProblem, listGrantedSpellIds } from '@/rules/progression/spell-filter';
import { listWeaponTargets } from '@/rules/proficiency-targets';
import type { Feat } from '@/types/character-option';
import type { ChoiceDef, ChoiceOptionDef } from '@/types/feature';
import type { Ability } from '@/types/game';
import type { Item, Weapon } from '@/types/item';

type ChoiceOfKind<Kind extends ChoiceDef['kind']> = Extract<ChoiceDef, { kind: Kind }>;

export const MISSING_CONTENT_REASON = "It isn't in your library.";
const NOT_OFFERED_REASON = "It isn't offered here.";
const ALREADY_CHOSEN_REASON = 'Already chosen.';

/** Returns the option with `optionId` that the choice defines itself, if any. */
export function findInlineOption(definition: ChoiceDef, optionId: string): ChoiceOptionDef | undefined {
  if (definition.kind === 'option') return definition.options.find((option) => option.id === optionId);
  if (definition.kind === 'feat') return definition.extraOptions?.find((option) => option.id === optionId);
  return undefined;
}

function isOfferedFeat(definition: ChoiceOfKind<'feat'>, feat: Feat): boolean {
  return definition.categories?.includes(feat.category) ?? true;
}

function isOfferedWeapon(definition: ChoiceOfKind<'weapon' | 'weaponMastery'>, item?: Item): item is Weapon {
  return item?.kind === 'weapon' && !item.baseWeaponId && !(definition.isMeleeOnly && item.isRanged);
}

function listExpertiseTargets(definition: ChoiceOfKind<'expertise'>): string[] {
  return (definition.skillIds ?? SKILL_IDS).map((skillId) => `skill.${skillId}`);
}

/** Returns the ids of the options that `choice` shows, available or not. */
export function listOptionIds(build: Build, { definition, classId, source }: BuildChoice): string[] {
  const { content } = build;
  const getIds = (entries: { id: string }[]): string[] => entries.map((entry) => entry.id);
  switch (definition.kind) {
    case 'option':
      return getIds(definition.options);
    case 'proficiency':
      return definition.targets;
    case 'expertise':
      return listExpertiseTargets(definition);
    case 'abilityIncrease':
      return definition.abilities;
    case 'feat':
      return getIds([
        ...content.feats.filter((feat) => isOfferedFeat(definition, feat)),
        ...(definition.extraOptions ?? []),
      ]);
    case 'subclass':
      return getIds(content.subclasses.filter((subclass) => subclass.classId === classId));
    case 'invocation':
      return getIds(content.invocations);
    case 'weapon':
    case 'weaponMastery':
      return getIds(content.items.filter((item) => isOfferedWeapon(definition, item)));
    case 'spell':
      return getIds(
        content.spells.filter((spell) => !findSpellFilterProblem(build, source.owner, definition.filter, spell)),
      );
  }
}

function hasProficiencyAt(build: Build, choice: BuildChoice, target: string): boolean {
  return (build.proficiencies.get(target)?.choiceCount ?? Infinity) <= choice.index;
}

/** Checks the other copies of a repeatable feat or invocation, which share the choice's definition. */
function findRepeatProblem(build: Build, choice: BuildChoice, optionId: string): string | undefined {
  const copy = build.choices.find(
    (other) => other.definition === choice.definition && other.selectedIds.includes(optionId),
  );
  return copy && `Already chosen for ${copy.sourceLabel}.`;
}

function findIncreaseProblem(
  build: Build,
  choice: BuildChoice,
  definition: ChoiceOfKind<'abilityIncrease'>,
  ability: Ability,
): string | undefined {
  if (!definition.abilities.includes(ability)) return NOT_OFFERED_REASON;
  const increase = choice.selectedIds.filter((id) => id === ability).length;
  if (increase >= definition.maxPerAbility) return `It can rise by at most ${definition.maxPerAbility} here.`;
  const isAtCap = calculateScoreAt(build, ability, choice.index) + increase >= definition.cap;
  return isAtCap ? `It can't go above ${definition.cap}.` : undefined;
}

function findSpellProblem(
  build: Build,
  choice: BuildChoice,
  definition: ChoiceOfKind<'spell'>,
  spellId: string,
): string | undefined {
  const { owner } = choice.source;
  const spell = build.index.spells.get(spellId);
  if (!spell) return MISSING_CONTENT_REASON;
  const filterProblem = findSpellFilterProblem(build, owner, definition.filter, spell);
  if (filterProblem) return filterProblem;

  if (definition.use === 'modify') return findRepeatProblem(build, choice, spellId);
  if (definition.use === 'spellbook') {
    return findOwnerClass(build, owner)?.spellbookSpellIds.has(spellId) ? 'Already in your spellbook.' : undefined;
  }
  const grant = build.spellGrants.find((entry) => entry.definition.spellId === spellId && entry.source.owner === owner);
  return grant && `You already have it from ${grant.source.name}.`;
}

function findLevelProblem(
  build: Build,
  { source }: BuildChoice,
  { minLevel = 0 }: ChoiceOptionDef,
): string | undefined {
  if (getOwnerLevel(build, source.owner) >= minLevel) return undefined;
  return `Requires ${findOwnerClass(build, source.owner)?.definition.name ?? 'character'} level ${minLevel}.`;
}

/** Returns why `optionId` cannot be added to the selections of `choice`, or undefined when it can. */
export function findSelectionProblem(build: Build, choice: BuildChoice, optionId: string): string | undefined {
  const { definition } = choice;
  const canRepeat = definition.kind === 'abilityIncrease' || definition.kind === 'invocation';
  if (!canRepeat && choice.selectedIds.includes(optionId)) return ALREADY_CHOSEN_REASON;

  switch (definition.kind) {
    case 'option': {
      const option = findInlineOption(definition, optionId);
      if (!option) return NOT_OFFERED_REASON;
      const repeatProblem = definition.isUniqueAcrossRepeats ? findRepeatProblem(build, choice, optionId) : undefined;
      return findLevelProblem(build, choice, option) ?? repeatProblem;
    }
    case 'proficiency': {
      if (!definition.targets.includes(optionId)) return NOT_OFFERED_REASON;
      const held = build.proficiencies.get(optionId);
      return held && `You already have it from ${held.sourceLabel}.`;
    }
    case 'expertise': {
      if (!listExpertiseTargets(definition).includes(optionId)) return NOT_OFFERED_REASON;
      if (build.expertise.has(optionId)) return 'You already have Expertise in it.';
      return hasProficiencyAt(build, choice, optionId) ? undefined : 'Requires proficiency in the skill by this level.';
    }
    case 'abilityIncrease':
      return findIncreaseProblem(build, choice, definition, optionId as Ability);
    case 'feat': {
      if (findInlineOption(definition, optionId)) return undefined;
      const feat = build.index.feats.get(optionId);
      if (!feat) return MISSING_CONTENT_REASON;
      if (!isOfferedFeat(definition, feat)) return NOT_OFFERED_REASON;
      return findFeatProblem(build, choice, feat) ?? findRepeatProblem(build, choice, optionId);
    }
    case 'subclass': {
      const subclass = build.index.subclasses.get(optionId);
      if (!subclass) return MISSING_CONTENT_REASON;
      return subclass.classId === choice.classId ? undefined : 'It belongs to another class.';
    }
    case 'invocation': {
      const invocation = build.index.invocations.get(optionId);
      return invocation ? findInvocationProblem(build, choice, invocation) : MISSING_CONTENT_REASON;
    }
    case 'weapon':
      return isOfferedWeapon(definition, build.index.items.get(optionId)) ? undefined : NOT_OFFERED_REASON;
    case 'weaponMastery': {
      const weapon = build.index.items.get(optionId);
      if (!isOfferedWeapon(definition, weapon)) return NOT_OFFERED_REASON;
      if (build.masteredWeaponIds.has(optionId)) return 'You have already mastered it.';
      const isProficient = listWeaponTargets(weapon).some((target) => hasProficiencyAt(build, choice, target));
      return isProficient ? undefined : 'Requires proficiency with the weapon.';
    }
    case 'spell':
      return findSpellProblem(build, choice, definition, optionId);
  }
}

/** Stops at the first available option, so that a large spell library does not slow down an open choice. */
export function hasAvailableOption(build: Build, choice: BuildChoice): boolean {
  const { definition, source } = choice;
  const isAvailable = (optionId: string): boolean => !findSelectionProblem(build, choice, optionId);
  if (definition.kind !== 'spell') return listOptionIds(build, choice).some(isAvailable);
  if (definition.filter.from === 'known') return listGrantedSpellIds(build, source.owner).some(isAvailable);
  if (definition.filter.from === 'spellbook') {
    return [...(findOwnerClass(build, source.owner)?.spellbookSpellIds ?? [])].some(isAvailable);
  }
  return build.content.spells.some(({ id }) => isAvailable(id));
}
