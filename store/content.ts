import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { officialContent } from '@/data/content';
import type { RootState } from '@/store';
import { listLiveRecords } from '@/store/records/selectors';
import type { Content } from '@/types/content';
import type { HomebrewEntries, HomebrewKind } from '@/types/record';

export const selectHomebrewRecords = createSelector(
  [(state: RootState) => state.records.homebrew],
  listLiveRecords<'homebrew'>,
);

/** The merged list keeps its identity until an entry of its own kind changes, so indexes built on it stay valid. */
function createMergedListSelector<Kind extends HomebrewKind>(
  kind: Kind,
  officialEntries: HomebrewEntries[Kind][],
): (state: RootState) => HomebrewEntries[Kind][] {
  const selectEntries = createSelector(
    [selectHomebrewRecords],
    (records) =>
      records.filter((record) => record.kind === kind).map((record) => record.entry as HomebrewEntries[Kind]),
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
  return createSelector([selectEntries], (entries) =>
    entries.length === 0 ? officialEntries : [...officialEntries, ...entries],
  );
}

export const selectSpells = createMergedListSelector('spell', officialContent.spells);

/** The bundled content with the user's homebrew. */
export const selectContent = createSelector(
  [
    selectSpells,
    createMergedListSelector('subclass', officialContent.subclasses),
    createMergedListSelector('species', officialContent.species),
    createMergedListSelector('background', officialContent.backgrounds),
    createMergedListSelector('feat', officialContent.feats),
  ],
  (spells, subclasses, species, backgrounds, feats): Content => ({
    ...officialContent,
    spells,
    subclasses,
    species,
    backgrounds,
    feats,
  }),
);
