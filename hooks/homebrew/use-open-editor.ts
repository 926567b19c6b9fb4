import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePaywall } from '@/hooks/use-paywall';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccess } from '@/store/entitlement/access';
import type { HomebrewRoutes } from '@/types/routes/homebrew';

/** Returns a function that opens the editor, by way of the Paywall on the free tier. */
export function useOpenEditor(): (params: HomebrewRoutes['HomebrewEditor']) => void {
  const navigation = useAppNavigation();
  const openPaywall = usePaywall();
  const isPaid = useAppSelector((state) => selectAccess(state).isPaid);
  return (params) => {
    const openEditor = (): void => navigation.navigate('HomebrewEditor', params);
    if (isPaid) openEditor();
    else openPaywall('homebrew', openEditor);
  };
}
