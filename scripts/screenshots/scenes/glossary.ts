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
    },
  },
];
