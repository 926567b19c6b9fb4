import { Linking } from 'react-native';

import { useAppDispatch } from '@/hooks/use-store';
import { showToast } from '@/store/overlays';

export function useOpenLink(): (url: string) => void {
  const dispatch = useAppDispatch();
  return (url) => void Linking.openURL(url).catch(() => dispatch(showToast("That page can't be opened right now.")));
}
