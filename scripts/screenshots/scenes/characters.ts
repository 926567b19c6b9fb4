import type { Page } from 'playwright-core';

import { createSampleCharacter, createSampleCharacters } from '@/dev/sample-characters';
import { createCharacterDraft, setStartingClass } from '@/rules';
import { findControl, tapControl } from '@/scripts/browser/device';
import type { Scene } from '@/scripts/screenshots/scene';

const party = createSampleCharacters();
const draft = { ...setStartingClass(createCharacterDraft('draft', party[0].createdAt), 'bard', 1), speciesId: 'gnome' };
const longNamed = {
  ...createSampleCharacter({
    id: 'long',
    name: 'Bartholomew Featherstonehaugh the Eighth',
    classLevels: { fighter: 12, rogue: 5, ranger: 3 },
  }),
  selections: {},
  createdAt: party[1].createdAt,
};

async function swipeLeft(page: Page, name: RegExp): Promise<void> {
  const card = findControl(page, name);
  await card.scrollIntoViewIfNeeded();
  const box = await card.boundingBox();
  if (!box) throw new Error(`The card ${name} is not visible`);
  await page.mouse.move(box.x + box.width - 10, box.y + box.height / 2);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 130, box.y + box.height / 2, { steps: 10 });
}

export const scenes: Scene[] = [
  {
    name: 'characters-empty',
    async run({ page, capture }) {
      await tapControl(page, 'Characters', 'tab');
      await capture('prompt');
    },
  },
  {
    name: 'characters-paid',
    data: { isPaid: true, characters: [...party, draft, longNamed] },
    async run({ page, capture }) {
      await tapControl(page, 'Characters', 'tab');
      await capture('list');
      await swipeLeft(page, /^Maelis,/);
      await capture('swipe');
      await page.mouse.up();
      await findControl(page, 'Cancel').waitFor();
      await capture('delete');
      await tapControl(page, 'Cancel');
      await page.getByPlaceholder('Search characters').fill('zzz');
      await capture('no-match');
      await page.getByPlaceholder('Search characters').fill('barth');
      await tapControl(page, /^Bartholomew.*,/);
      await capture('long-name');
    },
  },
  {
    name: 'characters-lapsed',
    data: { characters: party.slice(0, 3) },
    async run({ page, capture }) {
      await tapControl(page, 'Characters', 'tab');
      await capture('list');
      await tapControl(page, /^Sister Odette,/);
      await capture('sheet');
      await tapControl(page, /^Equipment/);
      await capture('equipment');
    },
  },
];
