import upperFirst from 'lodash/upperFirst';

import { applyBenefits, applyFeat, applyFeature, resolveChoice } from '@/rules/progression/apply-benefits';
import { addEffect, type BenefitSource, type Build } from '@/rules/progression/build';
import type { Background, Species } from '@/types/character-option';
import type { ChoiceDef } from '@/types/feature';

export const BACKGROUND_ABILITIES_CHOICE_ID = 'background/abilities';
export const MAX_ABILITY_SCORE = 20;
const COMMON_LANGUAGE_ID = 'common';

export function createOriginSource(id: string, name: string): BenefitSource {
  return { owner: { id }, name, sourceLabel: name, text: '', characterLevel: 1, choicePrefix: '' };
}

export function applyBackground(build: Build, background: Background): void {
  const source = createOriginSource('background', background.name);
  const toolTargets = background.toolIds.map((toolId) => `tool.${toolId}`);
  const hasToolChoice = toolTargets.length > 1;
  const targets = [...background.skills.map((skillId) => `skill.${skillId}`), ...(hasToolChoice ? [] : toolTargets)];
  const choices: ChoiceDef[] = [
    {
      id: BACKGROUND_ABILITIES_CHOICE_ID,
      name: 'Ability score increases',
      kind: 'abilityIncrease',
      count: 3,
      abilities: background.abilityOptions,
      maxPerAbility: 2,
      cap: MAX_ABILITY_SCORE,
    },
    { id: 'background/tool', name: 'Tool', kind: 'proficiency', count: hasToolChoice ? 1 : 0, targets: toolTargets },
  ];
  applyBenefits(build, { effects: targets.map((target) => ({ op: 'proficiency', target })), choices }, source);

  const feat = build.index.feats.get(background.featId);
  if (feat) applyFeat(build, feat, 'background/feat', { ...source, fixedSelections: background.featSelections });
}

export function applySpeciesSize(build: Build, species: Species, source: BenefitSource): void {
  const definition: ChoiceDef = {
    id: `${species.id}/size`,
    name: 'Size',
    kind: 'option',
    count: species.size.length > 1 ? 1 : 0,
    options: species.size.map((size) => ({ id: size, name: upperFirst(size) })),
    suggested: ['medium'],
  };
  const selectedId = resolveChoice(build, definition, source)?.selectedIds[0];
  const defaultSize = species.size.includes('medium') ? 'medium' : species.size[0];
  build.size = species.size.find((size) => size === selectedId) ?? defaultSize ?? build.size;
}

/** Applies the traits that arrive at `characterLevel`. */
export function applySpeciesTraits(
  build: Build,
  species: Species,
  source: BenefitSource,
  characterLevel: number,
): void {
  for (const trait of species.traits) {
    if (trait.level !== characterLevel) continue;
    const traitSource = { ...source, name: trait.name, text: trait.text, characterLevel };
    applyFeature(build, { id: trait.id, kind: 'species' }, trait, traitSource);
  }
}

export function applyOriginLanguages(build: Build): void {
  const source = createOriginSource('origin', 'Origin');
  const targets = build.content.languages
    .filter(({ id, rarity }) => rarity === 'standard' && id !== COMMON_LANGUAGE_ID)
    .map(({ id }) => `language.${id}`);
  addEffect(build, { op: 'proficiency', target: `language.${COMMON_LANGUAGE_ID}` }, source);
  const suggested = ['language.elvish', 'language.dwarvish'];
  resolveChoice(
    build,
    { id: 'origin/languages', name: 'Languages', kind: 'proficiency', count: 2, targets, suggested },
    source,
  );
}
