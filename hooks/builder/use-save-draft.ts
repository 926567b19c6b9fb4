import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePaywall } from '@/hooks/use-paywall';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { finishDraft } from '@/store/builder/drafts';
import { selectAccess } from '@/store/entitlement/access';
import type { Character } from '@/types/character';

/** Returns a function that finishes `draft` and opens its Sheet, after the Paywall when the tier has no room. */
export function useSaveDraft(draft: Character): () => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openPaywall = usePaywall();
  const canAddCharacter = useAppSelector((state) => selectAccess(state).canAddCharacter);

  function saveDraft(): void {
    dispatch(finishDraft(draft.id));
    navigation.popTo('Tabs', {
      screen: 'Characters',
      params: { screen: 'Sheet', params: { characterId: draft.id }, initial: false },
    });
  }

  return canAddCharacter ? saveDraft : () => openPaywall('characters', saveDraft);
}
