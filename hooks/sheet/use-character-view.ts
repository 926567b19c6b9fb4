import { useFocusedSelector } from '@/hooks/use-focused-selector';
import { type CharacterView, selectCharacterView } from '@/store/sheet/selectors';

export function useCharacterView(characterId: string | undefined): CharacterView | undefined {
  return useFocusedSelector((state) =>
    characterId === undefined ? undefined : selectCharacterView(state, characterId),
  );
}
