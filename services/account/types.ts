import type { ComponentType } from 'react';

import type { Api } from '@/services/api/types';
import type { Billing } from '@/services/billing/types';

export interface TokenStore {
  read(): Promise<string | undefined>;
  write(token: string): Promise<void>;
  remove(): Promise<void>;
}

/** Each method returns a function that unsubscribes. */
export interface DeviceEvents {
  subscribeToNetwork(listener: (isOnline: boolean) => void): () => void;
  subscribeToForeground(listener: () => void): () => void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface AccountServices {
  api: Api;
  billing: Billing;
  tokenStore: TokenStore;
  deviceEvents: DeviceEvents;
  crashReporter: CrashReporter;
  /** Content that the entry point adds to the end of Settings. */
  SettingsFooter?: ComponentType;
}
