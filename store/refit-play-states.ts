import { deriveSheet, reconcilePlayState } from '@/rules';
import type { RootState } from '@/store';
import { selectContent } from '@/store/content';
import { selectRecord } from '@/store/records/selectors';
import type { Character } from '@/types/character';
import type { Content } from '@/types/content';
import type { TaggedRecord } from '@/types/record';

/**
 * Returns the play states that must change to fit the new maximums once `characters` and `content` take the place of
 * their versions in `previousState`.
 */
export function listRefittedPlayStates(
  previousState: RootState,
  characters: Character[],
  content: Content,
): TaggedRecord[] {
  return characters.flatMap((character): TaggedRecord[] => {
    const previousCharacter = selectRecord(previousState, 'character', character.id);
    const playState = selectRecord(previousState, 'playState', character.id);
    if (!previousCharacter || !playState) return [];
    const previousSheet = deriveSheet(previousCharacter, selectContent(previousState), playState);
    const record = reconcilePlayState(playState, previousSheet, deriveSheet(character, content, playState));
    return record === playState ? [] : [{ kind: 'playState', record }];
  });
}
