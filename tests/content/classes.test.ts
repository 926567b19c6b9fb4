import { describe, expect, test } from 'vitest';

import { MAX_CHARACTER_LEVEL } from '@/constants/game';
import { officialContent } from '@/data/content';
import { metamagicOptions } from '@/data/content/classes/metamagic';
import type { ClassDef } from '@/types/character-option';
import type { ActionDef, Benefits, ChoiceDef, ChoiceOptionDef } from '@/types/feature';

const { classes, subclasses, invocations, spells, items, feats, languages, glossaryEntries } = officialContent;

function listOptions(choice: ChoiceDef): ChoiceOptionDef[] {
  if (choice.kind === 'option') return choice.options;
  return choice.kind === 'feat' ? (choice.extraOptions ?? []) : [];
}

/** Returns `benefits` and the benefits of every option nested in its choices. */
function flattenBenefits(benefits: Benefits): Benefits[] {
  return [benefits, ...(benefits.choices ?? []).flatMap(listOptions).flatMap(flattenBenefits)];
}

function listResourceIds({ costs = [], gains = [], requiresEmptyResourceId }: ActionDef): string[] {
  const tradedIds = [...costs, ...gains].flatMap((entry) => ('resourceId' in entry ? [entry.resourceId] : []));
  return requiresEmptyResourceId ? [...tradedIds, requiresEmptyResourceId] : tradedIds;
}

function findUnknownIds(ids: string[], records: { id: string }[]): string[] {
  const knownIds = new Set(records.map((record) => record.id));
  return ids.filter((id) => !knownIds.has(id));
}

function findDuplicates(ids: string[]): string[] {
  return ids.filter((id, index) => ids.indexOf(id) !== index);
}

function listClassSpellIds(classDef: ClassDef, isCantrip: boolean): string[] {
  return spells
    .filter((spell) => spell.classes.includes(classDef.id) && (spell.level === 0) === isCantrip)
    .map((spell) => spell.id);
}

const features = [...classes, ...subclasses].flatMap((owner) => owner.features);
const trainings = classes.flatMap((classDef) => [classDef.startingTraining, classDef.multiclassTraining]);
const allBenefits = [...features, ...invocations, ...trainings].flatMap(flattenBenefits);
const choices = allBenefits.flatMap((benefits) => benefits.choices ?? []);
const actions = allBenefits.flatMap((benefits) => benefits.actions ?? []);
const resources = allBenefits.flatMap((benefits) => benefits.resources ?? []);
const spellGrants = allBenefits.flatMap((benefits) => benefits.grantedSpells ?? []);

function listSuggestedIds(...kinds: ChoiceDef['kind'][]): string[] {
  return choices.filter((choice) => kinds.includes(choice.kind)).flatMap((choice) => choice.suggested ?? []);
}

function listProficiencyIds(prefix: string): string[] {
  const effects = allBenefits.flatMap((benefits) => benefits.effects ?? []);
  return [
    ...effects.flatMap((effect) => (effect.op === 'proficiency' ? [effect.target] : [])),
    ...choices.flatMap((choice) => (choice.kind === 'proficiency' ? choice.targets : [])),
  ]
    .filter((target) => target.startsWith(prefix))
    .map((target) => target.slice(prefix.length));
}

function listLinkedIds(scheme: 'rule' | 'spell'): string[] {
  const serializedContent = JSON.stringify([features, invocations]);
  return [...serializedContent.matchAll(new RegExp(`(?<=\\]\\(${scheme}:)[^)]+`, 'g'))].map((match) => match[0]);
}

describe('counts', () => {
  test('there are 12 classes', () => {
    expect(classes).toHaveLength(12);
  });

  test('each class has one subclass', () => {
    expect(subclasses.map((subclass) => subclass.classId)).toEqual(classes.map((classDef) => classDef.id));
  });

  test('there are 232 features, not counting repeats at later levels', () => {
    const nameCounts = [...classes, ...subclasses].map((owner) => new Set(owner.features.map(({ name }) => name)).size);
    // The SRD has two separate Barbarian features named Improved Brutal Strike.
    const sameNameFeatureCount = 1;

    expect(nameCounts.reduce((sum, count) => sum + count) + sameNameFeatureCount).toBe(232);
  });

  test('there are 28 invocations', () => {
    expect(invocations).toHaveLength(28);
  });

  test('there are 10 Metamagic options', () => {
    expect(metamagicOptions).toHaveLength(10);
  });
});

describe('ids', () => {
  test('feature ids are unique', () => {
    expect(findDuplicates(features.map((feature) => feature.id))).toEqual([]);
  });

  test('feature choice ids are unique', () => {
    const featureChoices = features.flatMap(flattenBenefits).flatMap((benefits) => benefits.choices ?? []);

    expect(findDuplicates(featureChoices.map((choice) => choice.id))).toEqual([]);
  });

  test('an action id repeats only where a later feature upgrades the action', () => {
    expect(findDuplicates(actions.map((action) => action.id)).sort()).toEqual([
      'deflect-attacks',
      'flurry-of-blows',
      'magical-cunning',
      'patient-defense-focus',
      'rage',
      'step-of-the-wind-focus',
    ]);
  });
});

describe('references', () => {
  test('every granted or suggested spell exists', () => {
    const spellIds = [
      ...spellGrants.map((grant) => grant.spellId),
      ...subclasses.flatMap((subclass) => subclass.alwaysPrepared.flatMap((entry) => entry.spellIds)),
      ...listSuggestedIds('spell'),
    ];

    expect(findUnknownIds(spellIds, spells)).toEqual([]);
  });

  test('every starting item, tool and suggested weapon exists', () => {
    const packages = classes.flatMap((classDef) => classDef.startingEquipment);
    const itemIds = [
      ...packages.flatMap((equipmentPackage) => equipmentPackage.items.map((entry) => entry.itemId)),
      ...listProficiencyIds('tool.'),
      ...listSuggestedIds('weaponMastery', 'weapon'),
    ];

    expect(findUnknownIds(itemIds, items)).toEqual([]);
  });

  test('every resource that an action or a spell uses exists', () => {
    const freeUseIds = spellGrants.flatMap(({ freeUses }) =>
      typeof freeUses === 'object' && 'resourceId' in freeUses ? [freeUses.resourceId] : [],
    );

    expect(findUnknownIds([...actions.flatMap(listResourceIds), ...freeUseIds], resources)).toEqual([]);
  });

  test('every required or suggested invocation exists', () => {
    const requiredIds = invocations.flatMap((invocation) => invocation.requirements?.invocationId ?? []);

    expect(findUnknownIds([...requiredIds, ...listSuggestedIds('invocation')], invocations)).toEqual([]);
  });

  test('every suggested feat exists', () => {
    expect(findUnknownIds(listSuggestedIds('feat'), feats)).toEqual([]);
  });

  test('every suggested subclass exists', () => {
    expect(findUnknownIds(listSuggestedIds('subclass'), subclasses)).toEqual([]);
  });

  test('every language exists', () => {
    expect(findUnknownIds(listProficiencyIds('language.'), languages)).toEqual([]);
  });

  test('every suggested option or proficiency is one that its choice offers', () => {
    const unofferedIds = choices.flatMap((choice) => {
      const suggestedIds = choice.suggested ?? [];
      if (choice.kind === 'proficiency') return suggestedIds.filter((id) => !choice.targets.includes(id));
      return choice.kind === 'option' ? findUnknownIds(suggestedIds, choice.options) : [];
    });

    expect(unofferedIds).toEqual([]);
  });

  test('every spell link resolves', () => {
    expect(findUnknownIds(listLinkedIds('spell'), spells)).toEqual([]);
  });

  test('every rule link resolves', () => {
    expect(findUnknownIds(listLinkedIds('rule'), glossaryEntries)).toEqual([]);
  });
});

describe.each(classes)('$name', (classDef) => {
  test('every table has a cell for each level', () => {
    const tables = [
      classDef.preparedByLevel,
      classDef.cantripsByLevel,
      ...classDef.tableColumns.map(({ cells }) => cells),
    ];

    expect(new Set(tables.map((table) => table.length))).toEqual(new Set([MAX_CHARACTER_LEVEL]));
  });
});

describe.each(classes.filter((classDef) => classDef.casterType !== 'none'))('$name spell suggestions', (classDef) => {
  const cantripIds = listClassSpellIds(classDef, true);
  const leveledSpellIds = listClassSpellIds(classDef, false);

  test("are all on the class's spell list", () => {
    expect([...cantripIds, ...leveledSpellIds]).toEqual(expect.arrayContaining(classDef.suggestedSpellIds));
  });

  test('cover the cantrips of level 20', () => {
    const suggestedIds = classDef.suggestedSpellIds.filter((id) => cantripIds.includes(id));

    expect(suggestedIds.length).toBeGreaterThanOrEqual(Math.max(...classDef.cantripsByLevel));
  });

  test('cover the prepared spells or the spellbook of level 20', () => {
    const { spellbook, preparedByLevel, suggestedSpellIds } = classDef;
    const expectedCount = spellbook
      ? spellbook.startingCount + spellbook.countPerLevel * (MAX_CHARACTER_LEVEL - 1)
      : Math.max(...preparedByLevel);

    expect(suggestedSpellIds.filter((id) => leveledSpellIds.includes(id)).length).toBeGreaterThanOrEqual(expectedCount);
  });
});
