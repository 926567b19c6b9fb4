import kebabCase from 'lodash/kebabCase';
import type { Page } from 'playwright-core';

import { BENEFIT_LABELS } from '@/components/homebrew/benefits/benefit-menu';
import { createSampleCharacter } from '@/dev/sample-characters';
import { createSampleHomebrew } from '@/dev/sample-homebrew';
import { findControl, tapControl } from '@/scripts/browser/device';
import type { Scene } from '@/scripts/screenshots/scene';
import { connectSyncServer } from '@/scripts/screenshots/sync-server';

const homebrew = createSampleHomebrew();
const keeper = {
  ...createSampleCharacter({ id: 'keeper', name: 'Odile Marsh', classLevels: { fighter: 3 } }),
  backgroundId: 'lighthouse-keeper',
};

async function scrollToText(page: Page, text: string): Promise<void> {
  const target = page.getByText(text, { exact: true }).filter({ visible: true }).first();
  await target.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function fillField(page: Page, label: string, text: string): Promise<void> {
  await findControl(page, label, 'textbox').fill(text);
}

async function openEntry(page: Page, name: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search homebrew' }).fill(name);
  await tapControl(page, new RegExp(`^${name},`));
}

export const scenes: Scene[] = [
  {
    name: 'homebrew-free',
    async run({ page, capture }) {
      await tapControl(page, 'Homebrew', 'tab');
      await capture('intro');
    },
  },
  {
    name: 'homebrew-lapsed',
    data: { homebrew: homebrew.slice(0, 4) },
    async run({ page, capture }) {
      await tapControl(page, 'Homebrew', 'tab');
      await capture('list');
      await tapControl(page, 'Feats');
      await capture('empty-kind');
      await tapControl(page, 'All');
      await openEntry(page, 'Ember Psalm');
      await capture('spell');
    },
  },
  {
    name: 'homebrew-library',
    data: { homebrew, characters: [keeper], isPaid: true },
    async run({ page, isWide, capture }) {
      await tapControl(page, 'Homebrew', 'tab');
      await capture('list');
      await tapControl(page, 'New homebrew');
      await capture('new');
      await tapControl(page, 'Close');
      await page.getByRole('searchbox', { name: 'Search homebrew' }).fill('dragon');
      await capture('no-match');
      await openEntry(page, 'Banner Duelist');
      await capture('subclass');
      if (!isWide) await tapControl(page, 'Back');
      await openEntry(page, 'Lighthouse Keeper');
      await capture('background');
      await tapControl(page, 'Delete Lighthouse Keeper');
      await capture('delete');
      await tapControl(page, 'Cancel');
      await tapControl(page, 'Edit');
      await capture('background-form');
      await tapControl(page, /^Package A/);
      await scrollToText(page, 'Origin feat');
      await capture('equipment');
    },
  },
  {
    name: 'homebrew-spell',
    data: { isPaid: true },
    async run({ page, capture }) {
      await tapControl(page, 'Homebrew', 'tab');
      await capture('intro');
      await tapControl(page, /^Create a spell/);
      await fillField(page, 'Name', 'fireball');
      await tapControl(page, 'Save spell');
      await capture('errors');
      await tapControl(page, 'Change picture');
      await tapControl(page, 'Stormy sea', 'radio');
      await capture('picture');
      await tapControl(page, 'Close');
      await fillField(page, 'Name', 'Gull Squall');
      await tapControl(page, 'Classes: Druid');
      await fillField(page, 'What it does', 'Gulls dive for **2d6** damage and knock the target ');
      await tapControl(page, 'Add a link to What it does');
      await fillField(page, 'Search', 'pro');
      await capture('link');
      await tapControl(page, 'Prone', 'radio');
      await tapControl(page, 'Preview: What it does');
      await scrollToText(page, 'What it does');
      await capture('casting');
      await tapControl(page, 'Add damage or healing');
      await scrollToText(page, 'Dice and scaling');
      await capture('roll');
      await tapControl(page, 'Close');
      await capture('discard');
    },
  },
  {
    name: 'homebrew-features',
    data: { homebrew, isPaid: true },
    async run({ page, capture }) {
      await tapControl(page, 'Homebrew', 'tab');
      await openEntry(page, 'Banner Duelist');
      await tapControl(page, 'Edit');
      await capture('subclass');
      await scrollToText(page, 'Features');
      await capture('list');
      await tapControl(page, 'One-third spellcasting', 'switch');
      await scrollToText(page, 'One-third spellcasting');
      await capture('casting');
      await tapControl(page, /^Edit Bravado/);
      await capture('feature');
      await tapControl(page, /^Bravado Dice/);
      await scrollToText(page, 'Benefits');
      await capture('dice');
      await tapControl(page, /^Flourishes/);
      await scrollToText(page, 'Benefits');
      await capture('choice');
      await tapControl(page, 'Add a benefit');
      await capture('menu');
      await tapControl(page, /^Action/);
      await scrollToText(page, 'Benefits');
      await capture('action');
    },
  },
  {
    name: 'homebrew-benefits',
    data: { isPaid: true },
    async run({ page, capture }) {
      await tapControl(page, 'Homebrew', 'tab');
      await tapControl(page, /^Create a feat/);
      for (const { title, subtitle } of Object.values(BENEFIT_LABELS)) {
        await tapControl(page, 'Add a benefit');
        await page.getByRole('dialog').getByText(subtitle, { exact: true }).click();
        await page.getByRole('button', { expanded: true }).evaluate((element) => element.scrollIntoView());
        await capture(kebabCase(title));
        await tapControl(page, /^Remove /);
      }
      await scrollToText(page, 'Prerequisites');
      await tapControl(page, 'Ability: No ability needed');
      await tapControl(page, 'Strength', 'checkbox');
      await capture('dropdown');
      await tapControl(page, 'Done');
      await capture('prerequisites');
    },
  },
  {
    name: 'homebrew-duplicate',
    data: { isPaid: true },
    async run({ page, capture }) {
      await page.getByRole('searchbox').fill('Enlarge/Reduce');
      await tapControl(page, /^Enlarge\/Reduce,/);
      await tapControl(page, 'Duplicate as homebrew');
      await capture('spell');
      await scrollToText(page, 'While it lasts');
      await capture('kept-mechanics');
    },
  },
  {
    name: 'homebrew-origins',
    data: { homebrew, isPaid: true },
    async run({ page, isWide, capture }) {
      await tapControl(page, 'Homebrew', 'tab');
      await openEntry(page, 'Ironroot Vigor');
      await tapControl(page, 'Edit');
      await capture('feat');
      await tapControl(page, /^Hit Point maximum/);
      await scrollToText(page, 'Benefits');
      await capture('bonus');
      await tapControl(page, 'Close');
      if (!isWide) await tapControl(page, 'Back');
      await openEntry(page, 'Mothkin');
      await tapControl(page, 'Edit');
      await capture('species');
      if (isWide) return;
      await tapControl(page, 'Preview the species');
      await capture('preview');
    },
  },
  {
    name: 'homebrew-not-found',
    data: { homebrew, isPaid: true },
    async run({ page, isWide, capture }) {
      const server = await connectSyncServer(page);
      await tapControl(page, 'Homebrew', 'tab');
      await openEntry(page, 'Mothkin');
      server.deleteRecord('homebrew', 'mothkin');
      await page.getByText(isWide ? 'No homebrew matches' : 'Homebrew not found').waitFor();
      await capture('entry');
    },
  },
];
