import type { Browser, Page } from 'playwright-core';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';

import { createSampleCharacters } from '@/dev/sample-characters';
import { createSampleHomebrew } from '@/dev/sample-homebrew';
import { createDevSettingsEntry } from '@/dev/settings';
import { createDevice, launchApp, launchBrowser } from '@/scripts/browser/device';

const TAPS_PER_WALK = 250;
const FIRST_SEED = Number(process.env.WALK_SEED ?? 1);
const WALK_COUNT = 8;
const TYPED_TEXTS = ['', '7', '999999', '-1', 'fire', "Ka'ël 龍 <b>", '**[x](spell:', 'a'.repeat(300)];
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };

let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

/** The Park-Miller generator. */
function createRandom(seed: number) {
  let state = seed * 7919;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** Runs in the page: taps one control of the topmost layer, and returns its name. Tabs and Back are picked less often. */
async function tapRandomControl([pick, exitChance]: number[]) {
  const layers = document.querySelectorAll('[role=dialog], [role=alertdialog]');
  const selector = 'button, input, textarea, [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const getName = (element: HTMLElement) => element.ariaLabel ?? element.innerText;
  const controls = [...(layers[layers.length - 1] ?? document).querySelectorAll<HTMLElement>(selector)].filter(
    (element) =>
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.matches(':disabled, [aria-disabled=true], [type=file]'),
  );
  const exits = controls.filter((element) => element.role === 'tab' || /^(Back|Close)$/.test(getName(element)));
  const candidates = exits.length > 0 && exitChance < 0.08 ? exits : controls;
  const control = candidates[Math.floor(pick * candidates.length)];
  const isField = control.matches('input, textarea');
  if (isField) control.focus();
  else control.click();
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 20)));
  return { name: getName(control).slice(0, 40), isField };
}

async function walkRandomly(page: Page, seed: number, errors: string[]) {
  const getRandom = createRandom(seed);
  const tappedNames: string[] = [];
  while (tappedNames.length < TAPS_PER_WALK && errors.length === 0) {
    // A sheet shows its scrim a render before its controls.
    await page.waitForFunction(() => !document.querySelector('[role=dialog]:not(:has(button))'));
    const { name, isField } = await page.evaluate(tapRandomControl, [getRandom(), getRandom()]);
    if (isField) await page.keyboard.insertText(TYPED_TEXTS[Math.floor(getRandom() * TYPED_TEXTS.length)]);
    tappedNames.push(name);
  }
  return tappedNames;
}

test.each(Array.from({ length: WALK_COUNT }, (_, index) => FIRST_SEED + index))(
  `${TAPS_PER_WALK} random taps with seed %i raise no error and store nothing unreadable`,
  async (seed) => {
    const url = inject('previewUrl');
    const page = await createDevice(browser, url, {
      data: { characters: createSampleCharacters(), homebrew: createSampleHomebrew(), isPaid: seed % 4 !== 0 },
      storageEntries: [createDevSettingsEntry({ server: 'memory', isPanelHidden: true })],
      viewport: seed % 3 === 0 ? TABLET : PHONE,
    });
    // Links to the stores and the legal pages stay closed, so that the walk reaches nothing but the app.
    await page.addInitScript('window.open = () => null');
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await launchApp(page, url);
    await page
      .getByRole('tab')
      .nth([1, 3, 1, 0][seed % 4])
      .click();

    const tappedNames = await walkRandomly(page, seed, errors);
    await launchApp(page, url);

    expect(errors, `after ${tappedNames.slice(-12).join(' > ')}`).toEqual([]);
    expect(await page.getByText(/couldn't be opened/).count()).toBe(0);
    await page.context().close();
  },
);
