import type { Page } from 'playwright-core';

import type { DeviceOptions } from '@/scripts/browser/device';

export interface SceneContext {
  page: Page;
  /** Whether the window has two panes. */
  isWide: boolean;
  /** Saves the window as it is now, as `<scene name>-<stateName>`. */
  capture: (stateName: string) => Promise<void>;
}

/** One visit to the app, which starts on the Spells tab and captures any number of states. */
export interface Scene extends Pick<DeviceOptions, 'data' | 'storageEntries'> {
  name: string;
  run: (context: SceneContext) => Promise<void>;
}
