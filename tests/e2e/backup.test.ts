import { readFileSync } from 'node:fs';

import type { Browser, Page } from 'playwright-core';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';

import { createSampleCharacter } from '@/dev/sample-characters';
import { findControl, launchApp, launchBrowser, openDevice, tapControl } from '@/scripts/browser/device';
import { PAGE_LAYOUTS } from '@/utils/print/paper';

const PIXELS_PER_POINT = 96 / 72;

const wizard = {
  ...createSampleCharacter({ id: 'wizard', name: 'W'.repeat(40), classLevels: { wizard: 20 } }),
  notes: 'x'.repeat(500),
};
let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

async function openWizardMenu(): Promise<Page> {
  const page = await openDevice(browser, inject('previewUrl'), { data: { characters: [wizard] } });
  await tapControl(page, 'Characters', 'tab');
  await tapControl(page, new RegExp(`^${wizard.name},`));
  await tapControl(page, 'More actions');
  return page;
}

async function downloadFile(page: Page, controlName: string | RegExp): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 120_000 }),
    tapControl(page, controlName),
  ]);
  return download.path();
}

/** Returns the start of the text of each box whose content reaches outside it when `html` is laid out on A4. */
async function listOverflowingBoxes(html: string): Promise<string[]> {
  const { width, margin } = PAGE_LAYOUTS.a4;
  const page = await browser.newPage({
    viewport: { width: Math.floor((width - 2 * margin) * PIXELS_PER_POINT), height: 1000 },
  });
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  return page
    .locator('.card, .rules, .identity, .entry, .prose, .panes, td')
    .evaluateAll((boxes) =>
      boxes
        .filter((box) => box.scrollWidth > box.clientWidth + 1 || box.scrollHeight > box.clientHeight + 2)
        .map((box) => box.textContent.trim().slice(0, 40)),
    );
}

test('a shared character is imported on another device and is there after a restart', async () => {
  const filePath = await downloadFile(await openWizardMenu(), /^Share/);
  const page = await openDevice(browser, inject('previewUrl'));
  await tapControl(page, 'Characters', 'tab');
  await tapControl(page, 'Import from a file');

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapControl(page, 'Choose a file')]);
  await chooser.setFiles(filePath);
  await tapControl(page, 'Import');
  await page.getByText('Imported').waitFor();
  await launchApp(page, inject('previewUrl'));
  await tapControl(page, 'Characters', 'tab');

  await expect.poll(() => findControl(page, new RegExp(`^${wizard.name},`)).isVisible()).toBe(true);
});

test.each(['Sheet', 'Spell cards'])("no text overflows its box in a level 20 Wizard's %s", async (documentName) => {
  const page = await openWizardMenu();
  await tapControl(page, /^Print/);
  await tapControl(page, documentName);
  await tapControl(page, 'A4');

  const html = readFileSync(await downloadFile(page, 'Share PDF'), 'utf8');

  expect(html).toContain('Meteor Swarm');
  expect(await listOverflowingBoxes(html)).toEqual([]);
});
