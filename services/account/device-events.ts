import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { DeviceEvents } from '@/services/account/types';

export const systemDeviceEvents: DeviceEvents = {
  subscribeToNetwork(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
    return () => subscription.remove();
  },
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') listener();
    });
    return () => subscription.remove();
  },
};
