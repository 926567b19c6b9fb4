import sumBy from 'lodash/sumBy';

import type { BuildClass } from '@/rules/progression/build';
import { createTerm } from '@/rules/sheet/compute-value';
import { defineValue, type SheetContext } from '@/rules/sheet/context';
import { calculateSoloCasterLevel, getClassSlots, getSlotsForCasterLevel, type SlotCounts } from '@/rules/slot-tables';
import { joinNames } from '@/rules/text';
import type { CasterType } from '@/types/character-option';
import type { Term } from '@/types/sheet';

const SLOT_CASTER_TYPES = ['full', 'half', 'third'] as const;

const SOLO_DETAILS: Partial<Record<CasterType, string>> = {
  full: 'Every level counts',
  half: 'Half your levels, rounded up',
  third: 'A third of your levels, rounded up',
};

function joinClassLevels(classes: BuildClass[]): string {
  return joinNames(classes.map(({ definition, level }) => `${definition.name} ${level}`));
}

function createMulticlassTerm(casterType: CasterType, classes: BuildClass[], roundsHalfCastersDown: boolean): Term {
  const label = joinClassLevels(classes);
  const levelCount = sumBy(classes, 'level');
  if (casterType === 'third')
    return createTerm(label, Math.floor(levelCount / 3), 'A third of your levels, rounded down');
  if (casterType === 'half' && roundsHalfCastersDown) {
    return createTerm(label, Math.floor(levelCount / 2), 'Half your levels, rounded down (table rule)');
  }
  return createSoloTerm(casterType, classes);
}

function createSoloTerm(casterType: CasterType, classes: BuildClass[]): Term {
  const casterLevel = calculateSoloCasterLevel(casterType, sumBy(classes, 'level'));
  return createTerm(joinClassLevels(classes), casterLevel, SOLO_DETAILS[casterType]);
}

function listCasterLevelTerms({ build }: SheetContext): Term[] {
  const groups = SLOT_CASTER_TYPES.map((casterType) => ({
    casterType,
    classes: build.classes.filter(({ spellcasting }) => spellcasting?.casterType === casterType),
  })).filter(({ classes }) => classes.length > 0);
  const isMulticlass = sumBy(groups, ({ classes }) => classes.length) > 1;
  return groups.map(({ casterType, classes }) =>
    isMulticlass
      ? createMulticlassTerm(casterType, classes, build.character.roundsHalfCastersDown)
      : createSoloTerm(casterType, classes),
  );
}

function definePactSlots(context: SheetContext): SlotCounts['pactSlots'] {
  const pactClasses = context.build.classes.filter(({ spellcasting }) => spellcasting?.casterType === 'pact');
  const { count, level } = getClassSlots('pact', sumBy(pactClasses, 'level')).pactSlots;
  if (count === 0) return { count, level };
  const { total } = defineValue(context, 'slots.pact', {
    label: 'Pact Magic slots',
    format: 'number',
    glossaryId: 'pact-magic',
    terms: [createTerm(joinClassLevels(pactClasses), count, `Level ${level} slots`)],
    minimum: 0,
  });
  return { count: total, level };
}

export function defineSpellSlots(context: SheetContext): SlotCounts {
  const casterLevel = defineValue(context, 'slots.casterLevel', {
    label: 'Caster level for spell slots',
    format: 'number',
    glossaryId: 'spell-slots',
    terms: listCasterLevelTerms(context),
    minimum: 0,
  });
  return { spellSlots: getSlotsForCasterLevel(casterLevel.total), pactSlots: definePactSlots(context) };
}
