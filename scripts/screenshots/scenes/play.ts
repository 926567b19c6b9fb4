import type { Page } from 'playwright-core';

import { createSampleCharacter, type SampleCharacterOptions } from '@/dev/sample-characters';
import { createDevSettingsEntry } from '@/dev/settings';
import { findControl, tapControl } from '@/scripts/browser/device';
import type { Scene, SceneContext } from '@/scripts/screenshots/scene';

async function tapControls(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await tapControl(page, name);
}

async function takeDamage(page: Page, amount: number): Promise<void> {
  await tapControls(page, /^Hit Points \d/, ...String(amount), /^Damage:/);
}

async function scrollToControl(page: Page, name: string | RegExp): Promise<void> {
  await findControl(page, name).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

/** Ends on the Characters tab. */
async function runDeveloperTool(page: Page, name: RegExp): Promise<void> {
  await tapControl(page, 'Spells', 'tab');
  await tapControls(page, 'Settings', 'Developer tools', name, 'Back');
  await tapControl(page, 'Characters', 'tab');
}

/** A scene that starts in Play, with one character on the device. */
function createPlayScene(
  name: string,
  options: Omit<SampleCharacterOptions, 'id'>,
  run: (context: SceneContext) => Promise<void>,
): Scene {
  return {
    name: `play-${name}`,
    data: { characters: [createSampleCharacter({ id: 'hero', ...options })] },
    async run(context) {
      await tapControl(context.page, 'Characters', 'tab');
      await tapControl(context.page, /^Play /);
      // The turn filter is in the deferred part of the screen.
      await findControl(context.page, 'Reaction').waitFor();
      await run(context);
    },
  };
}

export const scenes: Scene[] = [
  createPlayScene(
    'cleric',
    { name: 'Sister Odette', classLevels: { cleric: 5 }, speciesId: 'dwarf', backgroundId: 'acolyte' },
    async ({ page, capture }) => {
      await capture('01-start');
      await tapControls(page, 'Cast Bless');
      await capture('02-cast');
      await tapControls(page, /^Level 1 slot,/);
      await capture('03-spells');
      await tapControls(page, 'Cast Spirit Guardians');
      await tapControls(page, /^Level 3 slot,/);
      await capture('04-replace');
      await tapControls(page, 'Cancel', 'Close', 'Cast Cure Wounds', /^Level 2 slot,/, 'Roll its dice', 'Roll Healing');
      await capture('05-healing');
      await tapControls(page, 'Close', 'Change conditions', 'Poisoned');
      await capture('06-conditions');
      await tapControls(page, 'Done', /^Hit Points \d/, '1', '4', 'Poison');
      await capture('07-keypad');
      await tapControls(page, /^Damage:/);
      await scrollToControl(page, /^Armor Class/);
      await capture('08-concentration');
      await tapControls(page, 'Roll the concentration save', 'Roll Concentration save');
      await capture('09-concentration-roll');
      await tapControls(page, 'Close', 'Kept', 'Rest', /^Roll a d8/);
      await capture('10-short-rest');
      await tapControls(page, 'Long Rest');
      await capture('11-long-rest');
      await tapControls(page, 'Finish Long Rest', 'Log');
      await capture('12-log');
    },
  ),
  createPlayScene(
    'multiclass',
    {
      name: 'Maelis',
      classLevels: { wizard: 3, paladin: 2 },
      backgroundId: 'sage',
      abilities: { str: 13, dex: 12, con: 12, int: 14, wis: 8, cha: 14 },
    },
    async ({ page, capture }) => {
      await tapControls(page, 'Add an effect');
      await capture('01-effects');
      await tapControls(page, /^Shield of Faith/, /^Spend Level 1 slot/, /^Armor Class/);
      await capture('02-breakdown');
      await tapControls(page, 'Add my own bonus', 'Add bonus');
      await capture('03-bonus');
      await tapControls(page, 'Close', 'Spend Lay On Hands', '7');
      await capture('04-pool');
      await tapControls(page, /^Spend:/, 'Use Arcane Recovery', 'Increase level 1 slots');
      await capture('05-recovery');
      await tapControls(page, 'Close', 'Add a counter');
      await capture('06-counter');
      await tapControls(page, 'Close', 'Reaction');
      await scrollToControl(page, 'Reaction');
      await capture('07-reactions');
      await tapControls(page, 'Overview');
      await capture('08-overview');
      await scrollToControl(page, /^Sleight of Hand/);
      await capture('09-traits');
      await tapControls(page, /^Stealth/, 'Advantage', 'Roll Stealth');
      await capture('10-skill-roll');
    },
  ),
  createPlayScene(
    'barbarian',
    { name: 'Brakka Stonejaw of the Thundering Peaks', classLevels: { barbarian: 5 }, speciesId: 'orc' },
    async ({ page, capture }) => {
      await tapControls(page, 'Use Rage', 'Use Reckless Attack');
      await scrollToControl(page, 'All');
      await capture('01-attacks');
      await tapControls(page, /^Greataxe \d/, 'Roll Greataxe attack', /^Roll Slashing damage/);
      await capture('02-attack');
      await tapControls(page, 'Close');
      await takeDamage(page, 60);
      await tapControls(page, /^Mark a failure/);
      await capture('03-dying');
      await tapControls(page, 'Roll a death save', 'Roll Death save');
      await capture('04-death-save');
      await tapControls(page, 'Close', 'Stabilize');
      await capture('05-stable');
      await tapControls(page, 'Rest');
      await capture('06-no-rest');
      await tapControls(page, 'Close');
      await takeDamage(page, 99);
      await capture('07-dead');
    },
  ),
  createPlayScene(
    'warlock',
    { name: 'Vesper', classLevels: { sorcerer: 12, warlock: 5 }, speciesId: 'tiefling', backgroundId: 'acolyte' },
    async ({ page, capture }) => {
      await tapControls(page, 'Log');
      await capture('01-empty-log');
      await tapControls(page, 'Close');
      await scrollToControl(page, 'Level 3');
      await capture('02-resources');
      await tapControls(page, /^Innate Sorcery Long Rest/);
      await capture('03-resource');
      await tapControls(page, 'Close', 'Cast Eldritch Blast', 'Roll its dice', /^Roll .*spell attack/, /^Roll .*Force/);
      await capture('04-beams');
      await tapControls(page, 'Close', 'Cast Fireball');
      await capture('05-upcast');
    },
  ),
  createPlayScene('monk', { name: 'Ilyra', classLevels: { monk: 17, bard: 3 } }, async ({ page, capture }) => {
    await tapControls(page, 'Bonus');
    await scrollToControl(page, 'Bonus');
    await capture('01-bonus-actions');
    await tapControls(page, /^Flurry of Blows/);
    await capture('02-action');
    await tapControls(page, 'Close', /^Hit Points \d/, '8', /^Temp HP:/, /^Hit Points \d/);
    await capture('03-temporary');
  }),
  createPlayScene('sorcerer', { name: 'Corvin', classLevels: { sorcerer: 5 } }, async ({ page, capture }) => {
    await tapControls(page, /^Use Create.* 1 [Ss]lot/, 'Use Convert Slot to Points');
    await capture('01-action-input');
  }),
  createPlayScene('active-spell', { name: 'Sister Odette', classLevels: { cleric: 5 } }, async ({ page, capture }) => {
    await tapControls(page, 'Cast Spirit Guardians', /^Level 3 slot,/, 'Concentrating on Spirit Guardians');
    await capture('01-own');
    await tapControls(page, 'Close', 'Add an effect', /^Haste/, 'Haste');
    await capture('02-from-ally');
  }),
  {
    name: 'play-locked',
    data: {
      characters: ['Brakka', 'Maelis'].map((name) =>
        createSampleCharacter({ id: name.toLowerCase(), name, classLevels: { fighter: 1 } }),
      ),
    },
    storageEntries: [createDevSettingsEntry({ server: 'memory', isPanelHidden: false })],
    async run({ page, capture }) {
      await runDeveloperTool(page, /^Grant the monthly/);
      await tapControl(page, 'Play Maelis');
      await runDeveloperTool(page, /^Lapse/);
      await findControl(page, 'See plans').waitFor();
      await capture('lapsed');
    },
  },
  {
    name: 'play-text-dice',
    async run({ page, capture }) {
      await page.getByRole('searchbox').fill('Fireball');
      await tapControl(page, /^Fireball,/);
      await tapControl(page, 'Roll 8d6', 'link');
      await capture('rolled');
    },
  },
];
