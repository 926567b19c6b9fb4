import type { AppThunk } from '@/store';
import { updateCharacter } from '@/store/characters';
import type { Adjustment } from '@/types/character';
import type { ResourceDef } from '@/types/feature';

/** Above this maximum, a counter is spent by amount. */
const MAX_COUNTER_SIZE = 10;

export function addAdjustment(characterId: string, adjustment: Omit<Adjustment, 'id'>): AppThunk {
  return (dispatch, _getState, { createId }) => {
    const id = createId();
    dispatch(
      updateCharacter(characterId, (character) => ({
        ...character,
        adjustments: [...character.adjustments, { ...adjustment, id }],
      })),
    );
  };
}

export function removeAdjustment(characterId: string, adjustmentId: string): AppThunk {
  return updateCharacter(characterId, (character) => ({
    ...character,
    adjustments: character.adjustments.filter(({ id }) => id !== adjustmentId),
  }));
}

export function addCustomCounter(
  characterId: string,
  counter: Pick<ResourceDef, 'name' | 'refresh'> & { max: number },
): AppThunk {
  return (dispatch, _getState, { createId }) => {
    const definition: ResourceDef = {
      ...counter,
      id: `custom/${createId()}`,
      kind: counter.max > MAX_COUNTER_SIZE ? 'pool' : 'counter',
    };
    dispatch(
      updateCharacter(characterId, (character) => ({
        ...character,
        customCounters: [...character.customCounters, definition],
      })),
    );
  };
}

export function removeCustomCounter(characterId: string, resourceId: string): AppThunk {
  return updateCharacter(characterId, (character) => ({
    ...character,
    customCounters: character.customCounters.filter(({ id }) => id !== resourceId),
  }));
}
