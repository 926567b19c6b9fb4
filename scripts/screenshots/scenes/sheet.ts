import { createSampleCharacters } from '@/dev/sample-characters';
import { findControl, tapControl } from '@/scripts/browser/device';
import { openSheet, scrollToHeading } from '@/scripts/screenshots/character-steps';
import type { Scene } from '@/scripts/screenshots/scene';

const [maelis, , odette, vesper] = createSampleCharacters();
const BIOGRAPHY =
  'Raised in the stacks of the Lantern Archive, Maelis took her oath the night it burned.\n\nShe keeps the last catalogue card in her spellbook, and means to find every volume on it.';

export const scenes: Scene[] = [
  {
    name: 'sheet-tabs',
    data: {
      characters: [
        { ...maelis, biography: BIOGRAPHY, preparedSpellIds: { ...maelis.preparedSpellIds, paladin: ['bless'] } },
      ],
    },
    async run({ page, capture }) {
      await openSheet(page, maelis.name);
      await capture('stats');
      await scrollToHeading(page, 'Gear and attacks', 'center');
      await capture('spellcasting');
      await tapControl(page, 'Spells');
      await capture('spells');
      await tapControl(page, 'Features');
      await tapControl(page, /^Arcane Recovery,/);
      await capture('features');
      await scrollToHeading(page, 'Build', 'center');
      await capture('build');
      await tapControl(page, 'Story');
      await capture('story');
      await tapControl(page, 'More actions');
      await capture('menu');
      await tapControl(page, 'Rename');
      await page.getByLabel('Name', { exact: true }).fill('');
      await tapControl(page, 'Save');
      await capture('rename');
      await tapControl(page, 'Close');
      await tapControl(page, 'Edit biography');
      await capture('story-editor');
    },
  },
  {
    name: 'sheet-warlock',
    data: { characters: [vesper] },
    async run({ page, capture }) {
      await openSheet(page, vesper.name);
      await scrollToHeading(page, 'Spellcasting', 'center');
      await capture('pact-slots');
      await tapControl(page, 'Change portrait');
      await capture('portrait');
      const fileChooser = page.waitForEvent('filechooser');
      await tapControl(page, 'Choose a photo');
      await (await fileChooser).setFiles('assets/illustrations/spells/hex.webp');
      await page.getByTestId('portrait-photo').last().waitFor();
      await capture('photo');
    },
  },
  {
    name: 'sheet-read-only',
    // Without a subscription, only the first character can be edited.
    data: { characters: [maelis, odette] },
    async run({ page, capture }) {
      await openSheet(page, odette.name);
      await capture('stats');
      await tapControl(page, 'Spells');
      await capture('spells');
      await tapControl(page, 'Features');
      await scrollToHeading(page, 'Build', 'center');
      await capture('build');
      await tapControl(page, 'Story');
      await capture('story');
      await tapControl(page, 'More actions');
      await capture('menu');
    },
  },
  {
    name: 'sheet-prepare',
    data: { isPaid: true, characters: [maelis, odette] },
    async run({ page, isWide, capture }) {
      await openSheet(page, odette.name);
      await tapControl(page, 'Prepare Cleric spells');
      await tapControl(page, 'Prepare Bane', 'checkbox');
      await capture('limit');
      await tapControl(page, 'Done');
      if (!isWide) await tapControl(page, 'Back');
      await tapControl(page, /^Maelis,/);
      await tapControl(page, 'Prepare Wizard spells');
      await capture('spellbook');
      await tapControl(page, 'Copy spells');
      await tapControl(page, 'Copy Alarm', 'checkbox');
      await capture('copy');
    },
  },
  {
    name: 'sheet-equipment',
    data: { characters: [maelis] },
    async run({ page, capture }) {
      await openSheet(page, maelis.name);
      await tapControl(page, /^Equipment/);
      await tapControl(page, 'Add items');
      await capture('catalog');
      await page.getByPlaceholder('Search equipment').fill('plate');
      await tapControl(page, /^Plate Armor/);
      await capture('catalog-item');
      await tapControl(page, 'Add to equipment');
      await tapControl(page, 'Done');
      await page.getByText('Added Plate Armor.').waitFor({ state: 'hidden' });
      await tapControl(page, 'Equip Plate Armor');
      await tapControl(page, 'Custom item');
      await tapControl(page, /^Based on/);
      await capture('base-item');
      await tapControl(page, 'Longsword');
      await tapControl(page, 'Make it +1');
      await capture('custom');
      await tapControl(page, 'Add a bonus');
      await capture('bonus');
      await tapControl(page, 'Initiative');
      await tapControl(page, 'Requires attunement', 'switch');
      await tapControl(page, 'Increase charges');
      await capture('custom-use');
      await tapControl(page, 'Save item');
      await scrollToHeading(page, 'Coins', 'center');
      await capture('list');
      await tapControl(page, /^\+1 Longsword/);
      await capture('item');
      await tapControl(page, 'Close');
      await tapControl(page, /^Gold pieces/);
      await page.getByLabel('Amount').fill('900');
      await tapControl(page, 'Spend');
      await capture('coins');
    },
  },
  {
    name: 'sheet-empty',
    data: { characters: [{ ...maelis, name: 'Wilhelmina', items: [], preparedSpellIds: {} }] },
    async run({ page, capture }) {
      await openSheet(page, 'Wilhelmina');
      await capture('identity');
      await tapControl(page, 'Prepare Wizard spells');
      await tapControl(page, 'Prepared');
      await capture('prepared');
      await tapControl(page, 'Done');
      await tapControl(page, /^Equipment/);
      await scrollToHeading(page, 'Your pack is empty', 'center');
      await capture('equipment');
      await tapControl(page, 'Add items');
      await page.getByPlaceholder('Search equipment').fill('vorpal');
      await capture('catalog');
      await tapControl(page, 'Create a custom item');
      await tapControl(page, 'Save item');
      await capture('item-error');
    },
  },
  {
    name: 'sheet-inventory',
    data: { characters: [{ ...maelis, coins: { ...maelis.coins, gp: 12_500, sp: 340 } }] },
    async run({ page, capture }) {
      await openSheet(page, maelis.name);
      await scrollToHeading(page, 'Gear and attacks');
      await capture('attacks');
      await tapControl(page, /^Equipment/);
      await capture('overloaded');
      await scrollToHeading(page, 'Weapons');
      await capture('weapons');
      await tapControl(page, /^Dagger/);
      await findControl(page, 'Remove').scrollIntoViewIfNeeded();
      await capture('weapon');
      await tapControl(page, 'Close');
      await tapControl(page, /^Scholar's Pack/);
      await capture('pack');
      await tapControl(page, 'Remove');
      await capture('remove');
    },
  },
];
