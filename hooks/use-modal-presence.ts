import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useAppDispatch } from '@/hooks/use-store';
import { changeModalCount } from '@/store/overlays';

/** For a sheet or a dialog: closes the keyboard, which would cover it, and hides the screens behind it from screen readers. */
export function useModalPresence(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    Keyboard.dismiss();
    dispatch(changeModalCount(1));
    return () => void dispatch(changeModalCount(-1));
  }, [dispatch]);
}
