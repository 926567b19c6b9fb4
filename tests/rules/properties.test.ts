import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { describe, expect, it } from 'vitest';

import { CONDITION_IDS } from '@/constants/game';
import { officialContent } from '@/data/content';
import {
  applySelection,
  applySuggestedPicks,
  deriveSheet,
  getContentIndex,
  listChoiceOptions,
  removeLastLevel,
  resolveSpellRolls,
} from '@/rules';
import { getChoice } from '@/tests/rules/fixtures/sheets';
import { buildCharacter } from '@/tests/support/build-character';
import type { Character } from '@/types/character';
import type { Content } from '@/types/content';
import type { ActiveEffect } from '@/types/play-state';
import type { Sheet, Term } from '@/types/sheet';

const PARAMETERS = { seed: 5021, numRuns: 150 };

const pickId = (entries: { id: string }[]): fc.Arbitrary<string> => fc.constantFrom(...entries.map(({ id }) => id));
const scoreArbitrary = fc.integer({ min: 3, max: 20 });
const classIdArbitrary = pickId(officialContent.classes);

const characterArbitrary: fc.Arbitrary<Character> = fc
  .record({
    classLevels: fc.dictionary(classIdArbitrary, fc.integer({ min: 1, max: 19 }), { minKeys: 1, maxKeys: 3 }),
    abilities: fc.record({
      str: scoreArbitrary,
      dex: scoreArbitrary,
      con: scoreArbitrary,
      int: scoreArbitrary,
      wis: scoreArbitrary,
      cha: scoreArbitrary,
    }),
    speciesId: pickId(officialContent.species),
    backgroundId: pickId(officialContent.backgrounds),
    equippedItemIds: fc.uniqueArray(
      pickId(officialContent.items.filter(({ kind }) => kind === 'weapon' || kind === 'armor')),
      { maxLength: 4 },
    ),
  })
  .map(buildCharacter)
  .map(
    (character) =>
      applySuggestedPicks({ ...character, levels: character.levels.slice(0, 19) }, officialContent).character,
  );

const activeEffectArbitrary = fc.constantFrom<ActiveEffect[]>(
  ...['rage', 'reckless-attack', 'innate-sorcery'].map((id) => ({ id, sourceKind: 'action' as const })),
  ...officialContent.spells.flatMap(({ id, activeEffect }) =>
    activeEffect ? [{ id, sourceKind: 'spell' as const, variantId: activeEffect.variants?.[0].id }] : [],
  ),
);

const playInputArbitrary = fc.record({
  conditions: fc.uniqueArray(fc.constantFrom(...CONDITION_IDS), { maxLength: 3 }),
  exhaustionLevel: fc.integer({ min: 0, max: 6 }),
  activeEffects: fc.array(activeEffectArbitrary, { maxLength: 8 }),
  lifeStatus: fc.constantFrom('alive', 'alive', 'dying'),
});

const sheetArbitrary: fc.Arbitrary<Sheet> = fc
  .tuple(characterArbitrary, playInputArbitrary)
  .map(([character, playInput]) => deriveSheet(character, officialContent, playInput));

function sumAppliedTerms(terms: Term[]): number {
  return sumBy(terms, ({ isApplied, value }) => (isApplied ? value : 0));
}

function forAll<Input>(arbitrary: fc.Arbitrary<Input>, assertion: (input: Input) => void): void {
  fc.assert(fc.property(arbitrary, assertion), PARAMETERS);
}

describe('any sheet', () => {
  it('has applied terms that sum to each whole-number total', () => {
    forAll(sheetArbitrary, (sheet) => {
      const wrong = Object.values(sheet.computedValues).filter(
        ({ total, terms }) => !Number.isInteger(total) || sumAppliedTerms(terms) !== total,
      );
      expect(wrong).toEqual([]);
    });
  });

  it('has applied terms that sum to the bonus of each roll', () => {
    forAll(sheetArbitrary, (sheet) => {
      const rolls = [
        ...sheet.attacks.map(({ damage }) => damage),
        ...sheet.actions.flatMap((action) => action.rolls),
        ...sheet.spells.flatMap((castable) => resolveSpellRolls(castable, sheet)),
      ];
      expect(rolls.filter(({ bonus, terms }) => sumAppliedTerms(terms) !== bonus)).toEqual([]);
    });
  });

  it('names the source of every term and the reason for every unapplied one', () => {
    forAll(sheetArbitrary, (sheet) => {
      const terms = Object.values(sheet.computedValues).flatMap((value) => value.terms);
      const unexplained = terms.filter(
        ({ sourceLabel, detail, isApplied }) =>
          !sourceLabel || (!isApplied && !detail) || /undefined|NaN/.test(sourceLabel + (detail ?? '')),
      );
      expect(unexplained).toEqual([]);
    });
  });

  it('links every value to a glossary entry', () => {
    const { glossaryEntries } = getContentIndex(officialContent);
    forAll(sheetArbitrary, (sheet) => {
      const glossaryIds = Object.values(sheet.computedValues).map(({ glossaryId }) => glossaryId);
      expect(glossaryIds.filter((id) => !glossaryEntries.has(id))).toEqual([]);
    });
  });

  it('holds every value and resource that its spells, attacks and actions refer to', () => {
    forAll(sheetArbitrary, ({ spells, attacks, actions, computedValues }) => {
      const resourceIds = [
        ...spells.flatMap(({ freeUses }) => freeUses.map(({ resourceId }) => resourceId)),
        ...actions.flatMap(({ definition }) =>
          (definition.costs ?? []).map((cost) => ('resourceId' in cost ? cost.resourceId : undefined)),
        ),
      ];
      const keys = [
        ...resourceIds.map((id) => id && `resource.${id}`),
        ...spells.flatMap(({ dcKey, attackKey }) => [dcKey, attackKey]),
        ...attacks.flatMap(({ attackKey, damageKey, dcKey }) => [attackKey, damageKey, dcKey]),
        ...actions.map(({ dcKey }) => dcKey),
      ];
      expect(keys.filter((key) => key && !computedValues[key])).toEqual([]);
    });
  });

  it('has unique ids in each of its lists', () => {
    forAll(sheetArbitrary, ({ features, resources, spells, attacks, choices }) => {
      for (const entries of [features, resources, spells, attacks, choices]) {
        const ids = entries.map(({ id }) => id);
        expect(ids).toEqual([...new Set(ids)]);
      }
    });
  });
});

describe('any character', () => {
  it('has no open choice after suggested picks', () => {
    forAll(characterArbitrary, (character) => {
      expect(deriveSheet(character, officialContent).openItems).toEqual([]);
    });
  });

  it('has the same sheet after a level up and a level down', () => {
    forAll(fc.tuple(characterArbitrary, classIdArbitrary), ([character, classId]) => {
      const raised = { ...character, levels: [...character.levels, { classId }] };
      const restored = removeLastLevel(raised, officialContent);
      expect(deriveSheet(restored, officialContent)).toEqual(deriveSheet(character, officialContent));
    });
  });

  it("has the same numbers and features after a level down, even when the level's choices were made", () => {
    forAll(fc.tuple(characterArbitrary, classIdArbitrary), ([character, classId]) => {
      const raised = applySuggestedPicks({ ...character, levels: [...character.levels, { classId }] }, officialContent);
      const { computedValues, features, proficiencies } = deriveSheet(character, officialContent);
      const restored = deriveSheet(removeLastLevel(raised.character, officialContent), officialContent);
      expect([restored.computedValues, restored.features, restored.proficiencies]).toEqual([
        computedValues,
        features,
        proficiencies,
      ]);
    });
  });

  it('can select any option that is listed as available', () => {
    forAll(fc.tuple(characterArbitrary, fc.nat(), fc.nat()), ([filled, choiceSeed, optionSeed]) => {
      const { choices } = deriveSheet(filled, officialContent);
      const choice = choices[choiceSeed % choices.length];
      const character = applySelection(filled, choice.id, []);
      const options = listChoiceOptions(choice, character, deriveSheet(character, officialContent), officialContent);
      const available = options.filter(({ unavailableReason }) => !unavailableReason);
      const optionIds = available.length > 0 ? [available[optionSeed % available.length].id] : [];

      const sheet = deriveSheet(applySelection(character, choice.id, optionIds), officialContent);
      expect(getChoice(sheet, choice.id).selectedIds).toEqual(optionIds);
    });
  });

  it('derives finite numbers whichever content is missing', () => {
    const kindsArbitrary = fc.subarray(Object.keys(officialContent));
    forAll(fc.tuple(characterArbitrary, playInputArbitrary, kindsArbitrary), ([character, playInput, kinds]) => {
      const content: Content = { ...officialContent, ...Object.fromEntries(kinds.map((kind) => [kind, []])) };
      const values = Object.values(deriveSheet(character, content, playInput).computedValues);
      expect(values.filter(({ total }) => !Number.isFinite(total))).toEqual([]);
    });
  });
});
