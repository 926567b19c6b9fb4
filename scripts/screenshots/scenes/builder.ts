import { createSampleCharacter, createSampleCharacters } from '@/dev/sample-characters';
import { findControl, tapControl } from '@/scripts/browser/device';
import { openSheet, scrollToHeading } from '@/scripts/screenshots/character-steps';
import type { Scene } from '@/scripts/screenshots/scene';
import { connectSyncServer } from '@/scripts/screenshots/sync-server';
import { createSampleHomebrew } from '@/dev/sample-homebrew';
import type { Character } from '@/types/character';

const [maelis] = createSampleCharacters();
const warlock = createSampleCharacter({ id: 'vesper', name: 'Vesper', classLevels: { warlock: 4 }, speciesId: 'elf' });
const undecidedWarlock: Character = { ...warlock, selections: {}, preparedSpellIds: {} };
const warlockWithMissingContent: Character = {
  ...warlock,
  speciesId: 'deleted-species',
  selections: { ...warlock.selections, 'warlock/subclass': ['deleted-subclass'] },
  preparedSpellIds: { warlock: [...warlock.preparedSpellIds.warlock, 'deleted-spell'] },
};

export const scenes: Scene[] = [
  {
    name: 'builder-steps',
    async run({ page, capture }) {
      await tapControl(page, 'Characters', 'tab');
      await tapControl(page, 'New character');
      await capture('1-empty');
      await tapControl(page, 'Druid', 'radio');
      await capture('1-class');
      await tapControl(page, 'Next: species');
      await tapControl(page, 'Elf', 'radio');
      await capture('2-species');
      await tapControl(page, 'Next: background');
      await tapControl(page, 'Sage', 'radio');
      await capture('3-background');
      await tapControl(page, 'Next: scores');
      await capture('4-array');
      await tapControl(page, /^Change Dexterity/);
      await capture('4-swap');
      await tapControl(page, /^14/);
      await tapControl(page, 'Point buy');
      await tapControl(page, 'Decrease Wisdom');
      await capture('4-point-buy');
      await tapControl(page, 'Manual');
      await capture('4-manual');
      await tapControl(page, 'Next: summary');
      await tapControl(page, 'Save character');
      await capture('5-no-name');
      await page.getByLabel('Name', { exact: true }).fill('Thalia Mossbrook');
      await scrollToHeading(page, 'Your numbers');
      await capture('5-summary');
      await scrollToHeading(page, 'Druid equipment');
      await capture('5-equipment');
    },
  },
  {
    name: 'builder-options',
    async run({ page, capture }) {
      await tapControl(page, 'Characters', 'tab');
      await tapControl(page, 'New character');
      await tapControl(page, 'About Bard');
      await capture('class');
      await scrollToHeading(page, 'Level by level');
      await capture('class-table');
      await tapControl(page, 'Numbers');
      await capture('class-numbers');
      await tapControl(page, 'Slots');
      await capture('class-slots');
      await tapControl(page, /^College of Lore/);
      await capture('subclass');
      await tapControl(page, 'Back');
      await tapControl(page, 'Pick Bard');
      await tapControl(page, 'Next: species');
      await tapControl(page, 'About Dragonborn');
      await capture('species');
      await tapControl(page, 'Pick Dragonborn');
      await tapControl(page, 'Next: background');
      await tapControl(page, 'About Acolyte');
      await capture('background');
    },
  },
  {
    name: 'builder-choices',
    data: { characters: [undecidedWarlock] },
    async run({ page, capture }) {
      await openSheet(page, 'Vesper');
      await tapControl(page, /choices to make/);
      await capture('overview');
      await tapControl(page, /^Warlock Skills/);
      await tapControl(page, /^Arcana/, 'checkbox');
      await capture('skills');
      await tapControl(page, 'Close');
      await tapControl(page, /^Elven Lineage/);
      await capture('lineage');
      await tapControl(page, 'Close');
      await tapControl(page, /^Cantrips/);
      await tapControl(page, 'Choose Chill Touch', 'checkbox');
      await capture('spells');
      await tapControl(page, /^Chill Touch,/);
      await capture('spell-detail');
      if (await page.getByRole('dialog').isVisible()) await tapControl(page, 'Close');
      await tapControl(page, 'Close');
      await tapControl(page, /^Eldritch Invocations/);
      await capture('invocations');
      await tapControl(page, 'About Thirsting Blade');
      await capture('invocation-locked');
      await tapControl(page, 'Back');
      await tapControl(page, 'Close');
      await tapControl(page, /^Feat/);
      await tapControl(page, /^Ability Score Improvement,/, 'radio');
      await capture('feat');
      await tapControl(page, 'Close');
      await tapControl(page, /^Ability scores/);
      await capture('ability-increase');
      await tapControl(page, 'Close');
      await tapControl(page, /^Prepared spells/);
      await capture('prepare');
      await tapControl(page, 'Close');
      await tapControl(page, 'Use suggested picks');
      await capture('suggested');
    },
  },
  {
    name: 'builder-missing',
    data: { characters: [warlockWithMissingContent] },
    async run({ page, capture }) {
      await openSheet(page, 'Vesper');
      await tapControl(page, /choices to make/);
      await capture('overview');
      await tapControl(page, 'Choose one by one');
      await capture('species');
      await tapControl(page, 'Skip for now');
      await capture('subclass');
      await tapControl(page, 'Skip for now');
      await capture('spell');
    },
  },
  {
    name: 'builder-level',
    data: { characters: [maelis] },
    async run({ page, capture }) {
      await openSheet(page, 'Maelis');
      await tapControl(page, 'Level up');
      await capture('fixed');
      await tapControl(page, /^Roll 1d/);
      await scrollToHeading(page, 'Hit Points');
      await capture('rolled');
      await tapControl(page, /^Another class/);
      await scrollToHeading(page, 'Class');
      await capture('multiclass');
    },
  },
  {
    name: 'builder-edit',
    data: { characters: [maelis] },
    async run({ page, capture }) {
      await openSheet(page, 'Maelis');
      await tapControl(page, 'More actions');
      await tapControl(page, /^Edit build/);
      await capture('overview');
      await scrollToHeading(page, 'Level 1');
      await capture('history');
      await tapControl(page, /^Level down/);
      await capture('level-down');
      await tapControl(page, 'Close');
      await tapControl(page, /^Species/);
      await tapControl(page, 'Dwarf', 'radio');
      await capture('species');
      await tapControl(page, 'Review change');
      await capture('review');
      await tapControl(page, 'Close');
      await tapControl(page, 'Back');
      await capture('discard');
    },
  },
  {
    name: 'builder-not-found',
    data: { isPaid: true, characters: [maelis], homebrew: createSampleHomebrew() },
    async run({ page, capture }) {
      const server = await connectSyncServer(page);
      await openSheet(page, 'Maelis');
      await tapControl(page, 'More actions');
      await tapControl(page, /^Edit build/);
      await tapControl(page, /^Species/);
      await tapControl(page, 'About Mothkin');
      server.deleteRecord('homebrew', 'mothkin');
      await page.getByText('Not in your library').waitFor();
      await capture('option');
      await tapControl(page, 'Go back');
      server.deleteRecord('character', maelis.id);
      await findControl(page, 'Back to characters').waitFor();
      await capture('character');
    },
  },
];
