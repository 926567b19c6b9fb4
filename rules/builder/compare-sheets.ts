import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';
import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';

import { formatTotal } from '@/rules/text';
import type { OpenItem, Sheet, SheetFeature } from '@/types/sheet';
import { formatDice } from '@/utils/format';

export interface ValueChange {
  key: string;
  label: string;
  /** Formatted, or "—" when the value does not exist on that side. */
  before: string;
  after: string;
  /** Marks values that follow from others (skills, saves, weapon attacks), which a summary can fold away. */
  isSecondary: boolean;
}

export interface SheetComparison {
  changedValues: ValueChange[];
  gainedFeatures: SheetFeature[];
  lostFeatures: SheetFeature[];
  /** Names of proficiencies, defenses and spells. */
  gainedNames: string[];
  lostNames: string[];
  /** The entries of "Choices to make" that are new, or ask for something else than before. */
  openedItems: OpenItem[];
  newWarnings: string[];
}

const ABSENT = '—';
const OMITTED_KEY = /^(check\.|save\.concentration|save\.death|slots\.)/;
const SECONDARY_KEY =
  /^(skill\.|passive\.|save\.(?!dc)|attack\.roll\.|damage\.|feature\.dc\.|carry\.|(save\.dc|spell\.attack)\.(int|wis|cha)$)/;

/** Returns the label and formatted value of every number worth comparing, by key. */
function collectDisplayValues(sheet: Sheet): Map<string, [label: string, text: string]> {
  const values = new Map<string, [string, string]>();
  for (const [key, value] of Object.entries(sheet.computedValues)) {
    if (!OMITTED_KEY.test(key)) values.set(key, [value.label, formatTotal(value)]);
  }
  if (sheet.hitDice.length > 0)
    values.set('hitDice', ['Hit Dice', sheet.hitDice.map((dice) => formatDice(dice)).join(' + ')]);
  sheet.spellSlots.forEach((count, level) => {
    if (count > 0) values.set(`slots.${level}`, [`Level ${level} spell slots`, String(count)]);
  });
  const { count, level } = sheet.pactSlots;
  if (count > 0) values.set('slots.pact', ['Pact Magic slots', `${count} of level ${level}`]);
  for (const { classId, className, cantripLimit } of sheet.spellcasting) {
    if (cantripLimit > 0) values.set(`cantrips.${classId}`, [`${className} cantrips`, String(cantripLimit)]);
  }
  for (const { id, name, dieSize } of sheet.resources) {
    if (dieSize) values.set(`die.${id}`, [`${name} die`, `d${dieSize}`]);
  }
  for (const { definition, rolls } of sheet.actions) {
    if (definition.isRider && rolls[0]?.dice)
      values.set(`rider.${definition.id}`, [definition.name, formatDice(rolls[0].dice)]);
  }
  return values;
}

function listValueChanges(beforeSheet: Sheet, afterSheet: Sheet): ValueChange[] {
  const beforeValues = collectDisplayValues(beforeSheet);
  const afterValues = collectDisplayValues(afterSheet);
  return [...new Map([...afterValues, ...beforeValues])]
    .map(([key, [label]]) => ({
      key,
      label,
      before: beforeValues.get(key)?.[1] ?? ABSENT,
      after: afterValues.get(key)?.[1] ?? ABSENT,
      isSecondary: SECONDARY_KEY.test(key),
    }))
    .filter(({ before, after }) => before !== after);
}

function listGrantNames({ proficiencies, defenses, spells }: Sheet): string[] {
  return uniq([
    ...proficiencies.flatMap(({ name, rank }) => (rank === 'expertise' ? [name, `Expertise in ${name}`] : [name])),
    ...defenses.map(
      ({ kind, target }) => `${upperFirst(kind)} to ${target === 'all' ? 'all damage' : upperFirst(target)}`,
    ),
    ...spells.map(({ spell }) => spell.name),
  ]);
}

function listWarnings(sheet: Sheet): string[] {
  return [...sheet.multiclassWarnings, ...sheet.equipmentWarnings.map(({ message }) => message)];
}

/** Describes what an edit or a level changes, for a preview. */
export function compareSheets(before: Sheet, after: Sheet): SheetComparison {
  const beforeNames = listGrantNames(before);
  const afterNames = listGrantNames(after);
  return {
    changedValues: listValueChanges(before, after),
    gainedFeatures: differenceBy(after.features, before.features, 'id'),
    lostFeatures: differenceBy(before.features, after.features, 'id'),
    gainedNames: difference(afterNames, beforeNames),
    lostNames: difference(beforeNames, afterNames),
    openedItems: differenceBy(after.openItems, before.openItems, ({ id, detail }) => `${id}/${detail}`),
    newWarnings: difference(listWarnings(after), listWarnings(before)),
  };
}
