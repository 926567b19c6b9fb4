import { addStartingEquipment } from '@/rules';
import type { AppThunk, RootState } from '@/store';
import { selectCharacter, storeCharacter, updateCharacter } from '@/store/characters';
import { selectContent } from '@/store/content';
import { selectNextCreatedAt } from '@/store/sheet/creation-time';
import type { Character } from '@/types/character';

export function selectDraftName(state: RootState, characterId: string): string {
  return selectCharacter(state, characterId)?.name ?? '';
}

/** Stores every field of `draft` but its name, which the name field stores on its own. */
export function storeDraftAnswers(draft: Character): AppThunk {
  return (dispatch, getState) => dispatch(storeCharacter({ ...draft, name: selectDraftName(getState(), draft.id) }));
}

/** Turns a draft into a character with its starting equipment. Does nothing to a character that is no draft. */
export function finishDraft(characterId: string): AppThunk {
  return (dispatch, getState, { getTime }) => {
    const content = selectContent(getState());
    const createdAt = selectNextCreatedAt(getState(), getTime());
    dispatch(
      updateCharacter(characterId, (draft) => {
        if (!draft.draft) return draft;
        const { builder: _builder, ...character } = addStartingEquipment(draft, content);
        return { ...character, name: character.name.trim(), draft: false, createdAt };
      }),
    );
  };
}
