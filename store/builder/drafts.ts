import { addStartingEquipment } from '@/rules';
import type { AppThunk, RootState } from '@/store';
import { updateBuilderState } from '@/store/builder/draft-edits';
import { selectCharacter, storeCharacter, updateCharacter } from '@/store/characters';
import { selectContent } from '@/store/content';
import { selectNextCreatedAt } from '@/store/sheet/creation-time';
import type { Character } from '@/types/character';

export function selectDraftName(state: RootState, characterId: string): string {
  return selectCharacter(state, characterId)?.name ?? '';
}

export function selectDraftStepIndex(state: RootState, characterId: string): number {
  return selectCharacter(state, characterId)?.builder?.stepIndex ?? 0;
}

/** Stores every field of `draft` but its name and its step. These keep their stored values, unless `stepIndex` is given. */
export function storeDraftAnswers(draft: Character, stepIndex?: number): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const namedDraft = { ...draft, name: selectDraftName(state, draft.id) };
    dispatch(
      storeCharacter(updateBuilderState(namedDraft, { stepIndex: stepIndex ?? selectDraftStepIndex(state, draft.id) })),
    );
  };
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
