import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePaywall } from '@/hooks/use-paywall';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccess } from '@/store/entitlement/access';

/** Returns a function that opens the Builder on a new draft, after the Paywall when the tier has no room. */
export function useStartBuilder(): () => void {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const openPaywall = usePaywall();
  const canAddCharacter = useAppSelector((state) => selectAccess(state).canAddCharacter);
  const openBuilder = (): void => navigation.navigate('Builder', { characterId: createId() });
  return canAddCharacter ? openBuilder : () => openPaywall('characters', openBuilder);
}
