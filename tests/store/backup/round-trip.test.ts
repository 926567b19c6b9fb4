import * as fc from 'fast-check';
import omit from 'lodash/omit';
import { expect, test } from 'vitest';

import { officialContent } from '@/data/content';
import { createSampleCharacter } from '@/dev/sample-characters';
import { createSampleHomebrew } from '@/dev/sample-homebrew';
import { applyDamage, applySuggestedPicks, createPlayState, deriveSheet } from '@/rules';
import { type AppStore, openStore } from '@/store';
import { exportCharacter } from '@/store/backup/export';
import { importBackup } from '@/store/backup/import';
import { selectCharacters } from '@/store/characters';
import { selectContent } from '@/store/content';
import { selectRecord } from '@/store/records/selectors';
import { saveRecords } from '@/store/records/thunks';
import { parseValidBackup } from '@/tests/store/backup/support';
import { openTestStore } from '@/tests/support/test-services';
import type { HomebrewRecord } from '@/types/record';

const homebrew = createSampleHomebrew();

function pickId(entries: { id: string }[], ...extraIds: string[]) {
  return fc.oneof(fc.constantFrom(...entries.map(({ id }) => id)), ...extraIds.map((id) => fc.constant(id)));
}

const buildArbitrary = fc.record({
  name: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 10 }),
  notes: fc.string({ unit: 'binary' }),
  classLevels: fc.dictionary(pickId(officialContent.classes, 'fighter', 'rogue'), fc.integer({ min: 1, max: 10 }), {
    minKeys: 1,
    maxKeys: 2,
  }),
  speciesId: pickId(officialContent.species, 'mothkin'),
  backgroundId: pickId(officialContent.backgrounds, 'lighthouse-keeper'),
  damageAmount: fc.nat(60),
});

type Build = typeof buildArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Creates a wounded character on a device of its own, and exports it. */
async function exportBuild({ name, notes, classLevels, speciesId, backgroundId, damageAmount }: Build) {
  const { store, services } = await openTestStore({ homebrew });
  const content = selectContent(store.getState());
  const selections = { 'fighter/subclass': ['banner-duelist'], 'rogue/subclass': ['inkfinger'] };
  const base = createSampleCharacter({ id: 'hero', name, classLevels });
  const { character } = applySuggestedPicks({ ...base, notes, speciesId, backgroundId, selections }, content);
  const sheet = deriveSheet(character, content);
  const playState = applyDamage(createPlayState(sheet), sheet, damageAmount);
  store.dispatch(
    saveRecords([
      { kind: 'character', record: character },
      { kind: 'playState', record: playState },
    ]),
  );
  await store.dispatch(exportCharacter('hero'));
  return { store, backup: await parseValidBackup(services.files.sharedFiles[0].json) };
}

function getOnlyCharacter(store: AppStore) {
  const state = store.getState();
  const [character] = selectCharacters(state);
  const playState = selectRecord(state, 'playState', character.id);
  return {
    character: omit(character, 'updatedAt'),
    playState: omit(playState, 'updatedAt'),
    sheet: deriveSheet(character, selectContent(state), playState),
  };
}

test('export, import and a restart give the same character, play state and sheet', async () => {
  await fc.assert(
    fc.asyncProperty(buildArbitrary, async (build) => {
      const source = await exportBuild(build);
      const target = await openTestStore();

      await target.store.dispatch(importBackup(source.backup, {}));

      expect(getOnlyCharacter(await openStore(target.services))).toEqual(getOnlyCharacter(source.store));
    }),
    { numRuns: 60 },
  );
});

function summarizeSheet(store: AppStore) {
  const { sheet } = getOnlyCharacter(store);
  return {
    totals: Object.values(sheet.computedValues).map(({ total }) => total),
    spellNames: sheet.spells.map(({ spell }) => spell.name.replace(' (copy)', '')),
    counts: [sheet.features.length, sheet.openItems.length],
  };
}

test('keeping both of any colliding homebrew gives the same numbers under new ids', async () => {
  await fc.assert(
    fc.asyncProperty(buildArbitrary, fc.subarray(homebrew), async (build, editedRecords) => {
      const source = await exportBuild(build);
      const targetHomebrew = homebrew.map((record) =>
        editedRecords.includes(record)
          ? ({ ...record, entry: { ...record.entry, effects: [], features: [], traits: [] } } as HomebrewRecord)
          : record,
      );
      const target = await openTestStore({ homebrew: targetHomebrew });

      await target.store.dispatch(importBackup(source.backup, {}));

      expect(summarizeSheet(await openStore(target.services))).toEqual(summarizeSheet(source.store));
    }),
    { numRuns: 60 },
  );
});
