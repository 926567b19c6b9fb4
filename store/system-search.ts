import sumBy from 'lodash/sumBy';
import truncate from 'lodash/truncate';

import type { SearchItem } from '@/services/system-search/types';
import type { AppThunk } from '@/store';
import { selectSpells } from '@/store/content';
import { updatePreferences } from '@/store/preferences';
import type { Spell } from '@/types/spell';
import { convertToPlainText } from '@/utils/markdown';
import { formatLevelAndSchool } from '@/utils/spell-format';

const MAX_SUMMARY_LENGTH = 160;
/** Stored while the index is being replaced, so that an interrupted run repeats. */
const INCOMPLETE_SIGNATURE = 'incomplete';

function createSearchItem(spell: Spell): SearchItem {
  const [firstLine] = spell.text.split('\n', 1);
  return {
    title: spell.name,
    summary: truncate(`${formatLevelAndSchool(spell)}. ${convertToPlainText(firstLine)}`, {
      length: MAX_SUMMARY_LENGTH,
    }),
    keywords: [spell.school, ...spell.classes],
    url: `castquill://spells/${spell.id}`,
  };
}

/** Changes when a spell is added, removed or edited. Empty for no spells. */
function calculateSignature(spells: Spell[]): string {
  if (spells.length === 0) return '';
  const textLength = sumBy(spells, (spell) => spell.name.length + spell.text.length);
  return [spells.length, textLength, sumBy(spells, (spell) => Date.parse(spell.updatedAt) % 2 ** 32)].join('-');
}

/** Makes the device's search hold the current spells, or none while the setting is off. Does nothing if it already does. */
export function updateSystemSearch(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { indexesSpells, searchIndexSignature } = getState().preferences;
    const spells = indexesSpells ? selectSpells(getState()) : [];
    const signature = calculateSignature(spells);
    if (signature === searchIndexSignature) return;
    dispatch(updatePreferences({ searchIndexSignature: INCOMPLETE_SIGNATURE }));
    try {
      await services.systemSearch.replaceItems(spells.map(createSearchItem));
      dispatch(updatePreferences({ searchIndexSignature: signature }));
    } catch (error) {
      services.crashReporter.reportError(error);
    }
  };
}
