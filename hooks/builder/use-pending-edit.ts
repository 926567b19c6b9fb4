import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { useState } from 'react';

import type { Character } from '@/types/character';

interface PendingEdit {
  editedCharacter: Character;
  hasChanges: boolean;
  setEditedCharacter: (character: Character) => void;
}

/** An edit that is not stored yet. It holds only the changed fields, so that a sync in the meantime keeps the others. */
export function usePendingEdit(character: Character): PendingEdit {
  const [changedFields, setChangedFields] = useState<Partial<Character>>({});
  const editedCharacter = { ...character, ...changedFields };
  return {
    editedCharacter,
    hasChanges: !isEqual(editedCharacter, character),
    setEditedCharacter: (next) =>
      setChangedFields(pickBy(next, (value, field) => !isEqual(value, character[field as keyof Character]))),
  };
}
