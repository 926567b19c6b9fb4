import countBy from 'lodash/countBy';

import { applyBenefits, applyFeature, resolveChoice } from '@/rules/progression/apply-benefits';
import { addFeatureName, type BenefitSource, type Build, type BuildClass } from '@/rules/progression/build';
import type { ContentIndex } from '@/rules/content-index';
import type { LevelEntry } from '@/types/character';
import type { Subclass } from '@/types/character-option';
import type { ChoiceDef, FeatureDef } from '@/types/feature';

/** One entry of `Character.levels`, for a class that exists. */
export interface ClassLevel {
  buildClass: BuildClass;
  classLevel: number;
  characterLevel: number;
}

/** Returns the known classes of `levels`, in the order first taken. */
export function createBuildClasses(levels: LevelEntry[], index: ContentIndex): BuildClass[] {
  return Object.entries(countBy(levels, 'classId')).flatMap(([classId, level]) => {
    const definition = index.classes.get(classId);
    if (!definition) return [];
    const owner = { id: classId, classId, spellAbility: definition.spellAbility };
    const spellbookSpellIds = new Set<string>();
    return [{ classId, definition, level, owner, extraSpellLists: [], extraCantripCount: 0, spellbookSpellIds }];
  });
}

function createClassSource(
  { buildClass, characterLevel }: ClassLevel,
  name: string,
  sourceLabel: string = name,
  text: string = '',
): BenefitSource {
  return { owner: buildClass.owner, name, sourceLabel, text, characterLevel, choicePrefix: '' };
}

function applyClassFeature(build: Build, step: ClassLevel, feature: FeatureDef, parentName: string): void {
  const source = createClassSource(step, feature.name, `${parentName} ${feature.level}`, feature.text);
  applyFeature(build, { id: feature.id, kind: 'class' }, feature, source);
}

/** Applies what the first level in a class gives besides its features. */
export function startClass(build: Build, step: ClassLevel): void {
  const { definition } = step.buildClass;
  const source = createClassSource(step, definition.name);
  if (definition.casterType !== 'none' && definition.spellAbility) {
    const { casterType, preparedByLevel, cantripsByLevel, spellAbility: ability, id: spellListClassId } = definition;
    step.buildClass.spellcasting = { casterType, preparedByLevel, cantripsByLevel, ability, spellListClassId, source };
  }
  applyBenefits(build, step.characterLevel === 1 ? definition.startingTraining : definition.multiclassTraining, source);
}

function startSubclass(build: Build, step: ClassLevel, subclass: Subclass): void {
  const { buildClass } = step;
  const source = createClassSource(step, subclass.name);
  if (subclass.spellcasting && !buildClass.spellcasting) {
    buildClass.spellcasting = { ...subclass.spellcasting, ability: subclass.spellcasting.spellAbility, source };
    buildClass.owner.spellAbility = subclass.spellcasting.spellAbility;
    addFeatureName(build, 'Spellcasting');
  }
  const grantedSpells = subclass.alwaysPrepared.flatMap(({ level, spellIds }) =>
    spellIds.map((spellId) => ({ spellId, minLevel: level })),
  );
  applyBenefits(build, { grantedSpells }, source);
}

/** Applies the class and subclass features of one level. A new subclass also brings its features of lower levels. */
export function applyClassLevel(build: Build, step: ClassLevel): void {
  const { buildClass, classLevel } = step;
  const hadSubclass = buildClass.subclass !== undefined;
  for (const feature of buildClass.definition.features) {
    if (feature.level === classLevel) applyClassFeature(build, step, feature, buildClass.definition.name);
  }

  const { subclass } = buildClass;
  if (!subclass) return;
  if (!hadSubclass) startSubclass(build, step, subclass);
  for (const feature of subclass.features) {
    const isGained = hadSubclass ? feature.level === classLevel : feature.level <= classLevel;
    if (isGained) applyClassFeature(build, step, feature, subclass.name);
  }
}

export function calculateCantripLimit({ spellcasting, level, extraCantripCount }: BuildClass): number {
  return (spellcasting?.cantripsByLevel[level - 1] ?? 0) + extraCantripCount;
}

/** Resolves the cantrip and spellbook choices, whose counts depend on all of the class's levels and features. */
export function resolveClassSpellChoices(build: Build, buildClass: BuildClass): void {
  const { classId, definition, level, spellcasting } = buildClass;
  if (!spellcasting) return;
  const classIds = [spellcasting.spellListClassId];
  const suggested = build.index.classes.get(spellcasting.spellListClassId)?.suggestedSpellIds;

  const cantripChoice: ChoiceDef = {
    id: `${classId}/cantrips`,
    name: 'Cantrips',
    kind: 'spell',
    use: 'prepared',
    count: calculateCantripLimit(buildClass),
    filter: { classIds, minLevel: 0, maxLevel: 0 },
    suggested,
  };
  resolveChoice(build, cantripChoice, spellcasting.source);

  if (!definition.spellbook) return;
  build.character.copiedSpellIds[classId]?.forEach((spellId) => buildClass.spellbookSpellIds.add(spellId));
  const spellbookChoice: ChoiceDef = {
    id: `${classId}/spellbook`,
    name: 'Spellbook',
    kind: 'spell',
    use: 'spellbook',
    count: definition.spellbook.startingCount + definition.spellbook.countPerLevel * (level - 1),
    filter: { classIds, minLevel: 1, maxLevel: 'castable' },
    suggested,
  };
  resolveChoice(build, spellbookChoice, spellcasting.source);
}
