import { readFileSync } from 'node:fs';

import type { Page } from 'playwright-core';

import { createSampleCharacter, createSampleCharacters } from '@/dev/sample-characters';
import { createSampleHomebrew } from '@/dev/sample-homebrew';
import { tapControl } from '@/scripts/browser/device';
import { scrollToHeading } from '@/scripts/screenshots/character-steps';
import type { Scene } from '@/scripts/screenshots/scene';
import type { HomebrewRecord } from '@/types/record';

const BACKUP_BYTES = readFileSync('tests/fixtures/backup-v1.castquill.json');
const FAIL_STORAGE_WRITES_SCRIPT = `void (Storage.prototype.setItem = () => { throw new Error('Storage is full'); })`;
const STALL_FILE_READS_SCRIPT = 'void (Blob.prototype.arrayBuffer = () => new Promise(() => {}))';
const STALL_FETCH_SCRIPT = 'void (window.fetch = () => new Promise(() => {}))';

const [maelis] = createSampleCharacters();
const [spell, identicalSpell] = createSampleHomebrew();
const editedSpell = { ...spell, entry: { ...spell.entry, range: 'Touch' } } as HomebrewRecord;
const fighter = createSampleCharacter({
  id: 'fighter',
  name: 'Sir Brannoc Vale of the Eastern Marches',
  classLevels: { fighter: 1 },
});

async function openBackup(page: Page): Promise<void> {
  await tapControl(page, 'Settings');
  await tapControl(page, /^Backup and import/);
}

async function chooseFile(page: Page, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapControl(page, 'Choose a file')]);
  await chooser.setFiles({ name: 'Backup 2027-01-10.castquill.json', mimeType: 'application/json', buffer });
}

async function openPrint(page: Page, characterName: string): Promise<void> {
  await tapControl(page, 'Characters', 'tab');
  await tapControl(page, new RegExp(`^${characterName},`));
  await tapControl(page, 'More actions');
  await tapControl(page, /^Print/);
}

export const scenes: Scene[] = [
  {
    name: 'backup-free',
    async run({ page, capture }) {
      await openBackup(page);
      await capture('empty');
      await chooseFile(page, BACKUP_BYTES.subarray(0, 4000));
      await capture('truncated');
      await chooseFile(page, BACKUP_BYTES);
      await capture('over-limit');
    },
  },
  {
    name: 'backup-paid',
    data: { isPaid: true, characters: [maelis], homebrew: [editedSpell, identicalSpell] },
    async run({ page, capture }) {
      await openBackup(page);
      await chooseFile(page, BACKUP_BYTES);
      await capture('collisions');
      await tapControl(page, 'Replace: Maelis');
      await tapControl(page, 'Import');
      await capture('confirm');
      await tapControl(page, 'Replace');
      await capture('imported');
      await chooseFile(page, BACKUP_BYTES);
      await capture('second-import');
    },
  },
  {
    name: 'backup-full-storage',
    data: { isPaid: true },
    async run({ page, capture }) {
      await openBackup(page);
      await chooseFile(page, BACKUP_BYTES);
      await page.evaluate(FAIL_STORAGE_WRITES_SCRIPT);
      await tapControl(page, 'Import');
      await page.getByText("Couldn't save the import").waitFor();
      await capture('write-failed');
    },
  },
  {
    name: 'backup-print',
    data: { characters: [maelis] },
    async run({ page, capture }) {
      await openPrint(page, maelis.name);
      await capture('sheet');
      await tapControl(page, 'Spell cards');
      await capture('cards');
      await scrollToHeading(page, 'Paper');
      await capture('options');
    },
  },
  {
    name: 'backup-no-spells',
    data: { characters: [fighter] },
    async run({ page, capture }) {
      await openPrint(page, fighter.name);
      await tapControl(page, 'Spell cards');
      await capture('cards');
    },
  },
  {
    name: 'backup-loading',
    data: { characters: [maelis] },
    async run({ page, capture }) {
      await openBackup(page);
      await page.evaluate(STALL_FILE_READS_SCRIPT);
      await chooseFile(page, BACKUP_BYTES);
      await capture('file');
      await tapControl(page, 'Back');
      await tapControl(page, 'Back');
      await openPrint(page, maelis.name);
      await page.evaluate(STALL_FETCH_SCRIPT);
      await tapControl(page, 'Share PDF');
      await capture('pdf');
    },
  },
];
