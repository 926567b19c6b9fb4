import { execFileSync } from 'node:child_process';

import { type Browser, chromium, type Locator, type Page } from 'playwright-core';

import { createStorageEntries, type StoredData } from '@/dev/stored-data';

const STARTUP_TIMEOUT_MS = 240_000;
const ACTION_TIMEOUT_MS = 20_000;

/** Playwright scrolls a clipping view to reach a sheet that is still sliding in. A phone cannot, so this undoes it. */
const KEEP_CLIPPED_VIEWS_SCRIPT = `
  document.addEventListener('scroll', ({ target }) => {
    if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
  }, true);
`;

export interface DeviceOptions {
  data?: StoredData;
  /** Raw storage entries, written after `data`. */
  storageEntries?: [string, string][];
  viewport?: { width: number; height: number };
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
}

/** Starts the Chromium at `CHROMIUM_PATH`, or the one on the PATH. */
export function launchBrowser(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}

/** Opens the app, or restarts it with what the device has stored. */
export async function launchApp(page: Page, url: string): Promise<void> {
  await page.goto(url, { timeout: STARTUP_TIMEOUT_MS });
  await page.getByRole('tab', { name: 'Spells' }).waitFor({ timeout: STARTUP_TIMEOUT_MS });
}

/** Writes from a page that stays open, because Playwright's `storageState` can drop the last entries of a large seed. */
async function seedStorage(page: Page, url: string, entries: [string, string][]): Promise<void> {
  const blankUrl = new URL('/blank', url).href;
  await page.route(blankUrl, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(blankUrl);
  await page.evaluate((pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, value)), entries);
  await page.unroute(blankUrl);
}

/** Creates a browser context with its own storage, which stands for one device. */
export async function createDevice(browser: Browser, url: string, options: DeviceOptions = {}): Promise<Page> {
  const {
    data = {},
    storageEntries = [],
    viewport = { width: 390, height: 844 },
    colorScheme = 'dark',
    deviceScaleFactor,
  } = options;
  const context = await browser.newContext({
    viewport,
    colorScheme,
    deviceScaleFactor,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // A dev server's Fast Refresh would reload the page in the middle of a run.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await context.addInitScript(KEEP_CLIPPED_VIEWS_SCRIPT);
  const page = await context.newPage();
  await seedStorage(page, url, [...createStorageEntries(data), ...storageEntries]);
  return page;
}

export async function openDevice(browser: Browser, url: string, options: DeviceOptions = {}): Promise<Page> {
  const page = await createDevice(browser, url, options);
  await launchApp(page, url);
  return page;
}

type Role = Parameters<Page['getByRole']>[0];

/** Finds the last match, which is the topmost when a sheet or a dialog is open. A string must match the whole name. */
export function findControl(page: Page, name: string | RegExp, role: Role = 'button'): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export async function tapControl(page: Page, name: string | RegExp, role: Role = 'button'): Promise<void> {
  await findControl(page, name, role).click();
}
