import { addStartingEquipment } from '@/rules';
import type { AppThunk } from '@/store';
import { updateCharacter } from '@/store/characters';
import { selectContent } from '@/store/content';

/** Turns a draft into a character with its starting equipment. Does nothing to a character that is no draft. */
export function finishDraft(characterId: string): AppThunk {
  return (dispatch, getState, { getTime }) => {
    const content = selectContent(getState());
    // The free tier keeps its oldest character, so an old draft must not become older than a finished one.
    const createdAt = new Date(getTime()).toISOString();
    dispatch(
      updateCharacter(characterId, (draft) => {
        if (!draft.draft) return draft;
        const { builder: _builder, ...character } = addStartingEquipment(draft, content);
        return { ...character, name: character.name.trim(), draft: false, createdAt };
      }),
    );
  };
}
