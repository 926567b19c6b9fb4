import { tapControl } from '@/scripts/browser/device';
import type { Scene } from '@/scripts/screenshots/scene';

export const scenes: Scene[] = [
  {
    name: 'glossary',
    async run({ page, isWide, capture }) {
      await tapControl(page, 'Glossary', 'tab');
      await capture('categories');
      await tapControl(page, 'Show favorites');
      await capture('no-favorites');
      await tapControl(page, 'Browse the glossary');
      await tapControl(page, /^Conditions/);
      await tapControl(page, 'Add Blinded to favorites');
      await capture('cards');
      if (!isWide) await tapControl(page, 'Back');
      await tapControl(page, 'Show favorites');
      await capture('favorites');
      await tapControl(page, 'Show everything');
      await page.getByPlaceholder('Search the rules').fill('cover');
      await capture('search');
      await page.getByPlaceholder('Search the rules').fill('grapled');
      await capture('no-match');
    },
  },
  {
    name: 'glossary-rule',
    async run({ page, capture }) {
      await tapControl(page, 'Glossary', 'tab');
      await page.getByPlaceholder('Search the rules').fill('ability score');
      await tapControl(page, /^Ability Score and/);
      await page.getByText('Modifier', { exact: true }).first().scrollIntoViewIfNeeded();
      await capture('table');
      await page.getByRole('link').last().click();
      await capture('linked');
    },
  },
];
