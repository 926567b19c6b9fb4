import range from 'lodash/range';
import uniq from 'lodash/uniq';

import { MAX_CHARACTER_LEVEL, SPELL_LEVELS } from '@/constants/game';
import { calculateProficiencyBonus, type ContentIndex, getClassSlots } from '@/rules';
import type { ClassDef, SpellcastingDef, Subclass } from '@/types/character-option';
import type { FeatureDef } from '@/types/feature';
import { formatSigned } from '@/utils/format';

export interface LevelColumn {
  name: string;
  /** Indexed by level - 1. */
  cells: string[];
  isText?: boolean;
}

/** Columns that fit side by side on a phone. */
export interface ColumnGroup {
  label: string;
  columns: LevelColumn[];
}

export const EMPTY_CELL = '–';
export const TABLE_LEVELS = range(1, MAX_CHARACTER_LEVEL + 1);

function createCountColumn(name: string, getCount: (level: number) => number): LevelColumn {
  return { name, cells: TABLE_LEVELS.map((level) => String(getCount(level) || EMPTY_CELL)) };
}

function createTextColumn(name: string, listNames: (level: number) => string[]): LevelColumn {
  return { name, isText: true, cells: TABLE_LEVELS.map((level) => uniq(listNames(level)).join(', ') || EMPTY_CELL) };
}

function listFeatureNames(features: FeatureDef[], level: number): string[] {
  return features.filter((feature) => feature.level === level).map(({ name }) => name);
}

function createSpellGroups(casting: SpellcastingDef | undefined, otherColumns: LevelColumn[] = []): ColumnGroup[] {
  if (!casting) return [];
  const { casterType, cantripsByLevel, preparedByLevel } = casting;
  const countColumns = [
    createCountColumn('Cantrips', (level) => cantripsByLevel[level - 1]),
    createCountColumn('Prepared spells', (level) => preparedByLevel[level - 1]),
  ];
  const slotColumns = [
    createCountColumn('Pact slots', (level) => getClassSlots(casterType, level).pactSlots.count),
    createCountColumn('Slot level', (level) => getClassSlots(casterType, level).pactSlots.level),
    ...SPELL_LEVELS.map((spellLevel) =>
      createCountColumn(String(spellLevel), (level) => getClassSlots(casterType, level).spellSlots[spellLevel]),
    ),
  ];
  return [
    { label: 'Numbers', columns: [...otherColumns, ...countColumns] },
    { label: 'Slots', columns: slotColumns },
  ];
}

function dropEmptyColumns(groups: ColumnGroup[]): ColumnGroup[] {
  return groups
    .map((group) => ({
      ...group,
      columns: group.columns.filter(({ cells }) => cells.some((cell) => cell !== EMPTY_CELL)),
    }))
    .filter(({ columns }) => columns.length > 0);
}

export function listClassColumnGroups(classDef: ClassDef, index: ContentIndex): ColumnGroup[] {
  const subclassLevels = [...index.subclasses.values()]
    .filter(({ classId, source }) => classId === classDef.id && source === 'official')
    .flatMap(({ features }) => features.map(({ level }) => level));
  const firstSubclassLevel = Math.min(...subclassLevels);
  const columns = [
    { name: 'Prof.', cells: TABLE_LEVELS.map((level) => formatSigned(calculateProficiencyBonus(level))) },
    createTextColumn('Features', (level) => [
      ...listFeatureNames(classDef.features, level),
      ...(level > firstSubclassLevel && subclassLevels.includes(level) ? ['Subclass feature'] : []),
    ]),
  ];
  return dropEmptyColumns([{ label: 'Features', columns }, ...createSpellGroups(classDef, classDef.tableColumns)]);
}

export function listSubclassColumnGroups(subclass: Subclass, index: ContentIndex): ColumnGroup[] {
  const columns = [
    createTextColumn('Features', (level) => listFeatureNames(subclass.features, level)),
    createTextColumn('Always prepared', (level) =>
      subclass.alwaysPrepared
        .filter((entry) => entry.level === level)
        .flatMap(({ spellIds }) => spellIds.map((spellId) => index.spells.get(spellId)?.name ?? 'Missing spell')),
    ),
  ];
  return dropEmptyColumns([{ label: 'Features', columns }, ...createSpellGroups(subclass.spellcasting)]);
}

export function listTraitColumnGroups(traits: FeatureDef[]): ColumnGroup[] {
  const column = createTextColumn('Traits', (level) => listFeatureNames(traits, level));
  return dropEmptyColumns([{ label: 'Traits', columns: [column] }]);
}
