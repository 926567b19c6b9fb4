import { useIsFocused } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop';
import { useEffect } from 'react';

import { useAppSelector } from '@/hooks/use-store';

const KEEP_AWAKE_TAG = 'play';

/** Keeps the screen on while the calling screen is focused and the preference is on. A refusal by the system is ignored. */
export function useScreenAwake(): void {
  const isFocused = useIsFocused();
  const keepsScreenAwake = useAppSelector((state) => state.preferences.keepsScreenAwake);
  useEffect(() => {
    if (!isFocused || !keepsScreenAwake) return;
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(noop);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(noop);
  }, [isFocused, keepsScreenAwake]);
}
