import type { Browser, Page } from 'playwright-core';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';

import { officialContent } from '@/data/content';
import { findControl, launchApp, launchBrowser, openDevice, tapControl } from '@/scripts/browser/device';

const { classes, species, backgrounds } = officialContent;
let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

async function buildHero(className: string, speciesName: string, backgroundName: string, level: number) {
  const page = await openDevice(browser, inject('previewUrl'));
  await tapControl(page, 'Characters', 'tab');
  await tapControl(page, 'New character');
  for (const name of [className, speciesName, backgroundName]) {
    await tapControl(page, name, 'radio');
    await tapControl(page, /^Next:/);
  }
  await tapControl(page, 'Next: summary');
  await page.getByLabel('Name', { exact: true }).fill('Hero');
  for (let current = 1; current < level; current += 1) await tapControl(page, 'Increase starting level');
  await tapControl(page, 'Save character');
  await findControl(page, 'Level up').waitFor();
  return page;
}

/** Selects the first option that is available and not selected yet. */
async function selectNextOption(page: Page) {
  const state = { checked: false, disabled: false };
  const increase = page.getByRole('button', { name: /^Increase/, disabled: false });
  await page.getByRole('checkbox', state).or(page.getByRole('radio', state)).or(increase).first().click();
}

async function prepareSpells(page: Page) {
  const progress = await page.getByRole('heading', { name: /^\d+ of \d+ prepared$/ }).textContent();
  const [preparedCount, limit] = (progress?.match(/\d+/g) ?? []).map(Number);
  await tapControl(page, /^Prepare \w+ spells$/);
  for (let count = preparedCount; count < limit; count += 1) await selectNextOption(page);
  await tapControl(page, 'Back');
}

async function makeChoicesByHand(page: Page) {
  await tapControl(page, /choices to make/);
  await tapControl(page, 'Choose one by one');
  const mainAction = findControl(page, /^(Skip for now|Next|Finish|Done)$/);
  for (let label = await mainAction.textContent(); label !== 'Done'; label = await mainAction.textContent()) {
    if (label !== 'Skip for now') await mainAction.click();
    else if (await findControl(page, /^Prepare \w+ spells$/).isVisible()) await prepareSpells(page);
    else await selectNextOption(page);
  }
  await mainAction.click();
}

async function expectCompleteAfterRestart(page: Page, classLevel: string) {
  await launchApp(page, inject('previewUrl'));
  await tapControl(page, 'Characters', 'tab');
  await tapControl(page, new RegExp(`^Hero,.*${classLevel}`));
  await findControl(page, 'More actions').waitFor();
  expect(await page.getByText(/choices? to make/).count()).toBe(0);
  await page.context().close();
}

test.each(classes.map(({ name }, index) => [name, index] as const))(
  'a %s goes from + to no open choice at level 5, choosing by hand',
  async (className, index) => {
    const page = await buildHero(
      className,
      species[index % species.length].name,
      backgrounds[index % backgrounds.length].name,
      5,
    );

    await makeChoicesByHand(page);

    await expectCompleteAfterRestart(page, `${className} 5`);
  },
);

test('a Wizard levels from 1 to 20 with suggested picks', async () => {
  const page = await buildHero('Wizard', 'Elf', 'Sage', 1);

  for (let level = 2; level <= 20; level += 1) {
    await tapControl(page, 'Level up');
    await tapControl(page, `Advance to level ${level}`);
    await tapControl(page, 'Use suggested picks');
    await tapControl(page, 'Done');
  }

  await expectCompleteAfterRestart(page, 'Wizard 20');
});
