import { resolveAmount } from '@/rules/amounts';
import {
  addEffect,
  addFeatureName,
  findOwnerClass,
  getOwnerLevel,
  type BenefitSource,
  type Build,
  type BuildChoice,
  type Sourced,
} from '@/rules/progression/build';
import { findInlineOption, findSelectionProblem } from '@/rules/progression/selection-checks';
import type { Feat, Invocation } from '@/types/character-option';
import type { Benefits, ChoiceDef, ChoiceOptionDef } from '@/types/feature';
import type { SheetFeature } from '@/types/sheet';

/** A definition that repeats an id replaces the earlier one. Its text follows the earlier text, which has the base rule. */
function setDefinition<Definition extends { id: string }>(
  entries: Map<string, Sourced<Definition>>,
  definition: Definition,
  source: BenefitSource,
): void {
  const baseText = entries.get(definition.id)?.source.text;
  const text =
    baseText && baseText !== source.text ? `${baseText}\n\n### ${source.name}\n\n${source.text}` : source.text;
  entries.set(definition.id, { definition, source: { ...source, text } });
}

export function applyBenefits(build: Build, benefits: Benefits, source: BenefitSource): void {
  const ownerClass = findOwnerClass(build, source.owner);
  const ownerLevel = getOwnerLevel(build, source.owner);
  const isReached = ({ minLevel = 0 }: { minLevel?: number }): boolean => ownerLevel >= minLevel;

  if (benefits.spellAbility) source.owner.spellAbility = benefits.spellAbility;
  if (ownerClass) {
    ownerClass.extraSpellLists.push(...(benefits.extraSpellLists ?? []));
    ownerClass.extraCantripCount += benefits.extraCantripCount ?? 0;
  }
  benefits.effects?.filter(isReached).forEach((effect) => addEffect(build, effect, source));
  benefits.resources?.forEach((definition) => setDefinition(build.resources, definition, source));
  benefits.actions?.filter(isReached).forEach((definition) => setDefinition(build.actions, definition, source));
  benefits.grantedSpells?.filter(isReached).forEach((definition) => build.spellGrants.push({ definition, source }));
  benefits.choices?.forEach((definition) => {
    const dependsOnSpells = definition.kind === 'invocation' || (definition.kind === 'spell' && definition.filter.from);
    if (dependsOnSpells) build.deferredChoices.push({ definition, source });
    else resolveChoice(build, definition, source);
  });
}

/** Lists `source` among the sheet's features and applies `benefits`. */
export function applyFeature(
  build: Build,
  { id, kind }: Pick<SheetFeature, 'id' | 'kind'>,
  benefits: Benefits,
  source: BenefitSource,
): void {
  build.features.push({ id, kind, name: source.name, text: source.text, sourceLabel: source.sourceLabel });
  addFeatureName(build, source.name);
  applyBenefits(build, benefits, source);
}

/** `grantId` is the id of the choice that took the feat, which scopes the feat's own choices. */
export function applyFeat(build: Build, feat: Feat, grantId: string, parent: BenefitSource): void {
  const id = `${grantId}/${feat.id}`;
  const source = { ...parent, owner: { id }, name: feat.name, text: feat.text, choicePrefix: `${id}/` };
  build.feats.push({ definition: feat.id, source });
  applyFeature(build, { id, kind: 'feat' }, feat, source);
}

function applyInvocation(build: Build, invocation: Invocation, choice: BuildChoice): void {
  const copyNumber = choice.selectedIds.filter((id) => id === invocation.id).length;
  const id = `${choice.id}/${invocation.id}${copyNumber > 1 ? `/${copyNumber}` : ''}`;
  const { name, text } = invocation;
  const source = { ...choice.source, name, text, sourceLabel: 'Invocation', choicePrefix: `${id}/` };
  build.invocationIds.push(invocation.id);
  applyFeature(build, { id, kind: 'invocation' }, invocation, source);
}

/** An option with text is a feature of its own (a Metamagic option). One without only configures its parent. */
function applyInlineOption(build: Build, option: ChoiceOptionDef, choice: BuildChoice): void {
  const { source } = choice;
  if (!option.text) return applyBenefits(build, option, source);

  const isInsideFeat = source.choicePrefix !== '' && !choice.classId;
  const kind = choice.classId ? 'class' : isInsideFeat ? 'feat' : 'species';
  const optionSource = { ...source, name: option.name, text: option.text, sourceLabel: source.name };
  applyFeature(build, { id: `${choice.id}/${option.id}`, kind }, option, optionSource);
}

function applySpellSelection(
  build: Build,
  { use, effects, freeUses, isFreeOnly }: Extract<ChoiceDef, { kind: 'spell' }>,
  spellId: string,
  source: BenefitSource,
): void {
  if (use === 'prepared') build.spellGrants.push({ definition: { spellId, freeUses, isFreeOnly }, source });
  if (use === 'spellbook') findOwnerClass(build, source.owner)?.spellbookSpellIds.add(spellId);
  effects?.forEach((effect) => addEffect(build, { ...effect, spellMatch: { ...effect.spellMatch, spellId } }, source));
}

function applyLegalSelection(build: Build, choice: BuildChoice, optionId: string): void {
  const { definition, source } = choice;
  const inlineOption = findInlineOption(definition, optionId);
  if (inlineOption) return applyInlineOption(build, inlineOption, choice);

  switch (definition.kind) {
    case 'proficiency':
    case 'expertise':
      return addEffect(build, { op: definition.kind, target: optionId }, source);
    case 'abilityIncrease':
      return addEffect(build, { op: 'add', target: `ability.${optionId}`, value: 1, cap: definition.cap }, source);
    case 'feat': {
      const feat = build.index.feats.get(optionId);
      return feat && applyFeat(build, feat, choice.id, source);
    }
    case 'subclass': {
      const ownerClass = findOwnerClass(build, source.owner);
      if (ownerClass) ownerClass.subclass = build.index.subclasses.get(optionId);
      return;
    }
    case 'invocation': {
      const invocation = build.index.invocations.get(optionId);
      return invocation && applyInvocation(build, invocation, choice);
    }
    case 'weaponMastery':
      build.masteredWeaponIds.add(optionId);
      return;
    case 'weapon': {
      const weapon = build.index.items.get(optionId);
      if (weapon?.kind === 'weapon') build.chosenWeapons.push(weapon);
      return definition.effects.forEach((effect) =>
        addEffect(build, { ...effect, attackTags: [[`item:${optionId}`]] }, source),
      );
    }
    case 'spell':
      return applySpellSelection(build, definition, optionId, source);
  }
}

/** Applies legal selections in order until the choice is full. Retries the rest, since one may require a later one. */
export function applySelections(build: Build, choice: BuildChoice, optionIds: string[]): void {
  const previousCount = choice.selectedIds.length;
  choice.rejections = [];
  for (const optionId of optionIds) {
    if (choice.selectedIds.length >= choice.count) return;
    const reason = findSelectionProblem(build, choice, optionId);
    if (reason) {
      choice.rejections.push({ optionId, reason });
    } else {
      choice.selectedIds.push(optionId);
      applyLegalSelection(build, choice, optionId);
    }
  }
  if (choice.rejections.length > 0 && choice.selectedIds.length > previousCount) {
    applySelections(
      build,
      choice,
      choice.rejections.map(({ optionId }) => optionId),
    );
  }
}

/** Records the choice as reachable and applies its legal selections. */
export function resolveChoice(build: Build, definition: ChoiceDef, source: BenefitSource): BuildChoice | undefined {
  const count = resolveAmount(definition.count, build, source.owner);
  if (count <= 0) return undefined;

  const fixedIds = source.fixedSelections?.[definition.id];
  const isNamedBySource = source.name === source.sourceLabel || source.name === definition.name;
  const choice: BuildChoice = {
    id: source.choicePrefix + definition.id,
    definition,
    sourceLabel: isNamedBySource ? source.sourceLabel : `${source.name} (${source.sourceLabel})`,
    classId: source.owner.classId,
    characterLevel: source.characterLevel,
    count,
    selectedIds: [],
    source,
    index: build.choices.length,
    isFixed: fixedIds !== undefined,
    rejections: [],
  };
  build.choices.push(choice);
  applySelections(build, choice, fixedIds ?? build.character.selections[choice.id] ?? []);
  return choice;
}
