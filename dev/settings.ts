export const DEV_SETTINGS_KEY = 'dev/settings';

/** Stored under `DEV_SETTINGS_KEY`. The dev panel changes them, and a browser test may seed them. */
export interface DevSettings {
  /** `memory` needs no Django server, and prints sign-in codes to the app's console. */
  server: 'django' | 'memory';
  serverPort: number;
  isOffline: boolean;
  isPanelHidden: boolean;
}

export const DEFAULT_DEV_SETTINGS: DevSettings = {
  server: 'django',
  serverPort: 8000,
  isOffline: false,
  isPanelHidden: false,
};

export function createDevSettingsEntry(settings: Partial<DevSettings>): [string, string] {
  return [DEV_SETTINGS_KEY, JSON.stringify(settings)];
}
