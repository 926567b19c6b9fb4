import { ABILITIES } from '@/constants/game';
import { calculateProficiencyBonus } from '@/rules/amounts';
import { resolveChoice } from '@/rules/progression/apply-benefits';
import { SPECIES_OWNER_ID, type Build } from '@/rules/progression/build';
import { applyClassLevel, createBuildClasses, resolveClassSpellChoices, startClass } from '@/rules/progression/classes';
import {
  applyBackground,
  applyOriginLanguages,
  applySpeciesSize,
  applySpeciesTraits,
  createOriginSource,
} from '@/rules/progression/origins';
import { getContentIndex } from '@/rules/content-index';
import type { Character } from '@/types/character';
import type { Content } from '@/types/content';

function createEmptyBuild(character: Character, content: Content): Build {
  const index = getContentIndex(content);
  const level = character.levels.length;
  const computedValues: Build['computedValues'] = { proficiency: { total: calculateProficiencyBonus(level) } };
  for (const ability of ABILITIES) computedValues[`ability.${ability}`] = { total: character.abilities[ability] };
  return {
    character,
    content,
    index,
    level,
    computedValues,
    classes: createBuildClasses(character.levels, index),
    size: 'medium',
    features: [],
    featureNames: new Map(),
    feats: [],
    invocationIds: [],
    effects: [],
    proficiencies: new Map(),
    expertise: new Map(),
    resources: new Map(),
    actions: new Map(),
    spellGrants: [],
    masteredWeaponIds: new Set(),
    chosenWeapons: [],
    choices: [],
    deferredChoices: [],
  };
}

/** Species traits sit between a class's training and its features, so that level 1 Expertise can use a species skill. */
function applyLevels(build: Build): void {
  const species = build.index.species.get(build.character.speciesId);
  const speciesSource = createOriginSource(SPECIES_OWNER_ID, species?.name ?? '');
  const classLevels = new Map<string, number>();

  for (let characterLevel = 1; characterLevel <= Math.max(1, build.level); characterLevel += 1) {
    const classId = build.character.levels[characterLevel - 1]?.classId;
    const buildClass = build.classes.find((entry) => entry.classId === classId);
    const classLevel = (classLevels.get(classId) ?? 0) + 1;
    classLevels.set(classId, classLevel);
    const step = buildClass && { buildClass, classLevel, characterLevel };

    if (step && classLevel === 1) startClass(build, step);
    if (species && characterLevel === 1) applySpeciesSize(build, species, speciesSource);
    if (species) applySpeciesTraits(build, species, speciesSource, characterLevel);
    if (step) applyClassLevel(build, step);
  }
}

/** Replays the character's decisions in the order made, so each selection is checked against what preceded it. */
export function collectBuild(character: Character, content: Content): Build {
  const build = createEmptyBuild(character, content);
  const background = build.index.backgrounds.get(character.backgroundId);
  if (background) applyBackground(build, background);
  applyOriginLanguages(build);
  applyLevels(build);
  build.classes.forEach((buildClass) => resolveClassSpellChoices(build, buildClass));

  // Resolving a deferred choice can append another, which this loop then reaches.
  for (let index = 0; index < build.deferredChoices.length; index += 1) {
    const { definition, source } = build.deferredChoices[index];
    resolveChoice(build, definition, source);
  }
  return build;
}
