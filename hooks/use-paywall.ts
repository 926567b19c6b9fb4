import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccess } from '@/store/entitlement/access';
import type { PaywallReason } from '@/types/routes/account';

type OpenPaywall = (reason: PaywallReason, onUnlocked?: () => void) => void;

/** Returns a function that opens the Paywall, and calls `onUnlocked` if the player comes back to this screen subscribed. */
export function usePaywall(): OpenPaywall {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isPaid = useAppSelector((state) => selectAccess(state).isPaid);
  const onUnlockedRef = useRef<() => void>(undefined);

  useEffect(() => {
    if (!isFocused) return;
    const onUnlocked = onUnlockedRef.current;
    onUnlockedRef.current = undefined;
    if (isPaid) onUnlocked?.();
  }, [isFocused, isPaid]);

  return (reason, onUnlocked) => {
    onUnlockedRef.current = onUnlocked;
    navigation.navigate('Paywall', { reason });
  };
}
