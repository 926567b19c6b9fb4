import { useAppSelector } from '@/hooks/use-store';
import { type CharacterView, selectCharacterView } from '@/store/sheet/selectors';

export function useCharacterView(characterId: string | undefined): CharacterView | undefined {
  return useAppSelector((state) => (characterId === undefined ? undefined : selectCharacterView(state, characterId)));
}
