import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/store';
import { selectCharacters } from '@/store/characters';

export interface Access {
  /** Unlocks more characters, homebrew editing and sync. */
  isPaid: boolean;
  canAddCharacter: boolean;
  /** Finished characters that can be read and exported, but not edited or played. */
  readOnlyCharacterIds: ReadonlySet<string>;
}

function selectIsPaid({ entitlement }: RootState): boolean {
  return entitlement.plan !== 'none' && !entitlement.isExpired;
}

/** Decides everything that depends on the tier. The free tier keeps its oldest finished character. */
export const selectAccess = createSelector([selectIsPaid, selectCharacters], (isPaid, characters): Access => {
  const finishedIds = characters.filter((character) => !character.draft).map((character) => character.id);
  return {
    isPaid,
    canAddCharacter: isPaid || finishedIds.length === 0,
    readOnlyCharacterIds: new Set(isPaid ? [] : finishedIds.slice(1)),
  };
});
