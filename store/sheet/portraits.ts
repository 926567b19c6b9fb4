import type { AppThunk } from '@/store';
import { removeCharacter, selectCharacter, updateCharacter } from '@/store/characters';
import { showToast } from '@/store/overlays';
import { selectIsPortraitReferenced } from '@/store/sync/portraits';

/** Runs `change`, then deletes the character's previous portrait file unless anything else refers to it. */
function changeAndPrunePortrait(characterId: string, change: AppThunk): AppThunk<Promise<void>> {
  return async (dispatch, getState, { portraits, flushWrites }) => {
    const previousId = selectCharacter(getState(), characterId)?.portraitId;
    dispatch(change);
    if (previousId === undefined || !(await flushWrites())) return;
    if (selectIsPortraitReferenced(getState(), previousId)) return;
    // A file that cannot be deleted only wastes space, so the failure is not shown.
    await portraits.remove(previousId).catch(() => undefined);
  };
}

/** Pass `undefined` to go back to the class emblem. */
export function setPortrait(characterId: string, portraitId: string | undefined): AppThunk<Promise<void>> {
  return changeAndPrunePortrait(
    characterId,
    updateCharacter(characterId, (character) => ({ ...character, portraitId })),
  );
}

export function pickPortrait(characterId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { photoPicker, portraits, createId }) => {
    try {
      const jpegBase64 = await photoPicker.pickPortrait();
      if (jpegBase64 === undefined) return;
      const portraitId = createId();
      await portraits.write(portraitId, jpegBase64);
      await dispatch(setPortrait(characterId, portraitId));
    } catch {
      dispatch(showToast("Couldn't use that photo. Try another one, or free up some space."));
    }
  };
}

export function removeCharacterAndPortrait(characterId: string): AppThunk<Promise<void>> {
  return changeAndPrunePortrait(characterId, removeCharacter(characterId));
}
