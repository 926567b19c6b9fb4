import { MAX_CHARACTER_NAME_LENGTH } from '@/constants/game';
import type { EditResult } from '@/rules';
import { createCopyName, getNameKey } from '@/rules/homebrew/names';
import type { AppThunk } from '@/store';
import { selectCharacter, selectCharacters, storeCharacter } from '@/store/characters';
import { selectContent } from '@/store/content';
import { selectAccess } from '@/store/entitlement/access';
import { saveRecords } from '@/store/records/thunks';
import { selectNextCreatedAt } from '@/store/sheet/creation-time';
import { selectCharacterView } from '@/store/sheet/selectors';
import type { Character } from '@/types/character';
import type { Content } from '@/types/content';
import type { StoryField } from '@/types/routes/sheet';
import type { Sheet } from '@/types/sheet';

type RefusableEdit = (character: Character, sheet: Sheet, content: Content) => EditResult;

/** Saves the result of `edit` on the latest version of the character. Returns the reason if the rules refuse it. */
export function applyCharacterEdit(characterId: string, edit: RefusableEdit): AppThunk<string | undefined> {
  return (dispatch, getState) => {
    const view = selectCharacterView(getState(), characterId);
    if (!view) return undefined;
    const result = edit(view.character, view.sheet, selectContent(getState()));
    if (!result.isAllowed) return result.reason;
    dispatch(storeCharacter(result.character));
    return undefined;
  };
}

/** Can run on every keystroke: the text changes no number, so it skips the sheet derivations of `storeCharacter`. */
export function saveCharacterText(characterId: string, field: StoryField | 'name', text: string): AppThunk {
  return (dispatch, getState) => {
    const character = selectCharacter(getState(), characterId);
    if (character) dispatch(saveRecords([{ kind: 'character', record: { ...character, [field]: text } }]));
  };
}

/** Saves a fully rested copy and returns it. Returns `undefined` when the tier allows no further character. */
export function duplicateCharacter(characterId: string): AppThunk<Character | undefined> {
  return (dispatch, getState, { createId, getTime }) => {
    const original = selectCharacter(getState(), characterId);
    if (!original || !selectAccess(getState()).canAddCharacter) return undefined;
    const usedNameKeys = new Set(selectCharacters(getState()).map(({ name }) => getNameKey(name)));
    const copy = {
      ...original,
      id: createId(),
      name: createCopyName(original.name, usedNameKeys, MAX_CHARACTER_NAME_LENGTH),
      createdAt: selectNextCreatedAt(getState(), getTime()),
    };
    dispatch(storeCharacter(copy));
    return copy;
  };
}
