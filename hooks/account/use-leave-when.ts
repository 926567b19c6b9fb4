import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch } from '@/hooks/use-store';
import { showToast } from '@/store/overlays';

/** Goes back, showing `toastMessage`, once `isDone` is true and this screen is on top. */
export function useLeaveWhen(isDone: boolean, toastMessage: string): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isDone || !isFocused) return;
    dispatch(showToast(toastMessage));
    navigation.goBack();
  }, [dispatch, navigation, isDone, isFocused, toastMessage]);
}
