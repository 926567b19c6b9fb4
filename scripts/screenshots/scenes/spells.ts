import { tapControl } from '@/scripts/browser/device';
import type { Scene } from '@/scripts/screenshots/scene';

export const scenes: Scene[] = [
  {
    name: 'spells-list',
    async run({ page, capture }) {
      const searchField = page.getByRole('searchbox');
      await capture('cards');
      await tapControl(page, /jump to another level/);
      await capture('jump');
      await tapControl(page, 'Level 3');
      await capture('level-3');
      await tapControl(page, 'Class filter');
      await tapControl(page, 'Druid');
      await tapControl(page, 'Wizard');
      await capture('filter');
      await tapControl(page, 'Show spells');
      await searchField.fill('fire');
      await capture('search');
      await searchField.fill('frightened');
      await capture('text-search');
      await searchField.fill('magic missle');
      await capture('no-match');
    },
  },
  {
    name: 'spells-detail',
    async run({ page, isWide, capture }) {
      async function openSpell(name: string): Promise<void> {
        await page.getByRole('searchbox').fill(name);
        await tapControl(page, new RegExp(`^${name},`));
      }

      await openSpell('Fireball');
      await tapControl(page, 'Add Fireball to favorites');
      await capture('fireball');
      await tapControl(page, 'Sphere', 'link');
      await capture('rule');
      await tapControl(page, 'Close');
      if (!isWide) await tapControl(page, 'Back');
      await openSpell('Teleport');
      await page
        .getByText('Permanent circle')
        .first()
        .evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await capture('table');
      if (!isWide) await tapControl(page, 'Back');
      await openSpell('Revivify');
      await capture('material');
      await page.goto(new URL('/spells/unknown', page.url()).href);
      await page.getByText('Spell not found').waitFor();
      await capture('not-found');
    },
  },
];
