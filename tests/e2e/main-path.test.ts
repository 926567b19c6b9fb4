import type { Browser, Page } from 'playwright-core';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';

import { findControl, launchApp, launchBrowser, openDevice, tapControl } from '@/scripts/browser/device';

let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

async function tapControls(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await tapControl(page, name);
}

async function expectControls(page: Page, ...names: string[]) {
  for (const name of names) await expect.poll(() => findControl(page, name).isVisible(), { message: name }).toBe(true);
}

async function buildWizard(page: Page) {
  await tapControl(page, 'Characters', 'tab');
  await tapControl(page, 'New character');
  for (const name of ['Wizard', 'Human', 'Sage']) {
    await tapControl(page, name, 'radio');
    await tapControl(page, /^Next:/);
  }
  await tapControls(page, 'Decrease Intelligence bonus', 'Increase Constitution bonus', 'Next: summary');
  await page.getByLabel('Name', { exact: true }).fill('Maelis');
  await tapControls(page, 'Save character', /choices to make/, 'Use suggested picks', 'Done');
}

test('a search finds Burning Hands and opens its rules', async () => {
  const page = await openDevice(browser, inject('previewUrl'));

  await page.getByRole('searchbox').pressSequentially('burning hands');
  await tapControl(page, /^Burning Hands,/);

  await expect.poll(() => findControl(page, 'Roll 3d6', 'link').isVisible()).toBe(true);
});

test('a new Wizard casts, takes damage, is unchanged after a restart, and recovers on a Long Rest', async () => {
  const page = await openDevice(browser, inject('previewUrl'));
  await buildWizard(page);
  await expectControls(page, 'Wizard spell save DC 13', 'Wizard spell attack +5', 'Spell slots: 2 level 1 slots');

  await tapControls(page, 'Play', 'Cast Magic Missile', /^Level 1 slot,/, 'Hit Points 8 of 8', '3', /^Damage:/);
  await expectControls(page, 'Hit Points 5 of 8');

  await launchApp(page, inject('previewUrl'));
  await tapControl(page, 'Characters', 'tab');
  await tapControl(page, 'Play Maelis');
  await expectControls(page, 'Hit Points 5 of 8', 'Spend Level 1 slot, 1 of 2 left');

  await tapControls(page, 'Rest', /^Long Rest/, 'Finish Long Rest');
  await expectControls(page, 'Hit Points 8 of 8', 'Spend Level 1 slot, 2 of 2 left');
});
