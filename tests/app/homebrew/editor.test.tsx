import { screen } from '@testing-library/react-native';

import { officialContent } from '@/data/content';
import { createSampleHomebrew } from '@/dev/sample-homebrew';
import {
  addBenefit,
  loadEntries,
  openHomebrew,
  openNewEntry,
  pickOption,
  pressLabeled,
} from '@/tests/app/homebrew/support';
import { pressControls } from '@/tests/app/play/support';
import { enterText, findControl, renderApp } from '@/tests/support/render-app';

test('a used name is reported while typing, and the report clears with the next edit', async () => {
  await openNewEntry('feat', ' ALERT ');
  expect(screen.getByRole('alert')).toHaveTextContent('Another feat already has this name.');

  await enterText('Name', 'Alert Ears');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a refused save keeps the form and lists what is still missing', async () => {
  const services = await openNewEntry('spell', 'Gull Squall');
  await pressLabeled('Save spell');

  await pressLabeled('Classes: Druid');

  expect(screen.getByText('Not saved yet. Write a line about what it does.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gull Squall');
  expect(await loadEntries(services)).toEqual([]);
});

test('a feat that offers a feat says at once that it cannot be repeatable', async () => {
  await openNewEntry('feat', 'Quick Study');
  await addBenefit('Pick a feat');

  await pressLabeled('Repeatable');

  expect(screen.getByText("A feat that offers another feat can't be repeatable.")).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  const services = await openNewEntry('species', 'Reedfolk');

  await pressLabeled('Close', 'Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Reedfolk');

  await pressLabeled('Close', 'Discard');
  expect(screen.queryByLabelText('Name')).toBeNull();
  expect(await loadEntries(services)).toEqual([]);
});

test('a background is saved with its abilities, skills, feat and tool', async () => {
  const services = await openNewEntry('background', ' Ferrier ');
  await pressLabeled(...['Strength', 'Wisdom', 'Charisma'].map((name) => `Three abilities: ${name}`));
  await pressLabeled('Two skills: Athletics', 'Two skills: Nature');
  await pickOption('Origin feat', 'Magic Initiate');
  await pickOption('Spell list', 'Druid');
  await pickOption('Tool', "Navigator's Tools");

  await pressLabeled('Done', 'Save background');

  expect(await loadEntries(services)).toMatchObject([
    {
      name: 'Ferrier',
      abilityOptions: ['str', 'wis', 'cha'],
      skills: ['athletics', 'nature'],
      featId: 'magic-initiate',
      featSelections: { list: ['druid'] },
      toolIds: ['navigators-tools'],
    },
  ]);
});

test("a spell's dice, scaling and picture are saved", async () => {
  const services = await openNewEntry('spell', 'Gull Squall');
  await enterText('What it does', 'Gulls dive.');
  await pressLabeled('Classes: Druid', 'Add damage or healing', 'Increase Number of dice', 'Die: d6');
  await pressLabeled('Increase Extra dice', 'Change picture');
  await pressLabeled('Stormy sea');

  await pressLabeled('Done', 'Save spell');

  expect(await loadEntries(services)).toMatchObject([
    {
      imageKey: 'storm/spell-book',
      rolls: [{ kind: 'damage', dice: { count: 2, size: 6 }, perSlotLevel: { diceCount: 1 } }],
    },
  ]);
});

test('an option of a choice has benefits of its own', async () => {
  const services = await openNewEntry('feat', 'Weather Mark');
  await enterText('What it does', 'Pick a mark.');
  await addBenefit('Pick from your options');
  await pressLabeled('Add option');
  await enterText('Option name', 'Frost');
  await addBenefit('Resistance');
  await pickOption('Against', 'Cold');

  await pressLabeled('Done with this option', 'Save feat');

  expect(await loadEntries(services)).toMatchObject([
    { choices: [{ count: 1, options: [{ name: 'Frost', effects: [{ op: 'resistance', target: 'cold' }] }] }] },
  ]);
});

test('a feature left without a name is marked in the list and blocks saving', async () => {
  await openNewEntry('species', 'Reedfolk');

  await pressLabeled('Add trait', 'Back', 'Save species');

  expect(await findControl('Edit Unnamed trait, level 1, Enter a name.')).toBeOnTheScreen();
});

test('an optional value can be cleared', async () => {
  const services = await openHomebrew({ homebrew: createSampleHomebrew().slice(0, 1) });
  await pressControls(/^Ember Psalm,/, 'Edit');

  await pickOption('Saving throw', 'None');
  expect(await findControl('Saving throw: None')).toBeOnTheScreen();
  await pressLabeled('Save spell');

  expect((await loadEntries(services))[0]).not.toHaveProperty('save');
});

test('an official spell, duplicated and saved, keeps all of its fields', async () => {
  const services = await renderApp({ isPaid: true });
  await enterText('Search spells and rules text', 'enlarge/reduce');

  await pressControls(/^Enlarge\/Reduce,/, 'Duplicate as homebrew', 'Save spell');

  const original = officialContent.spells.find(({ name }) => name === 'Enlarge/Reduce');
  const identity = { id: expect.any(String), updatedAt: expect.any(String), source: 'homebrew' };
  expect(await loadEntries(services)).toEqual([{ ...original, ...identity, name: 'Enlarge/Reduce (copy)' }]);
});

test('a mechanic without a form is listed in words and can be removed', async () => {
  const [record] = createSampleHomebrew().filter((sample) => sample.kind === 'feat');
  const entry = { ...record.entry, effects: [{ op: 'flag', target: 'maximizedHealing' } as const] };
  const services = await openHomebrew({ homebrew: [{ ...record, entry }] });
  await pressControls(/^Ironroot Vigor,/, 'Edit', 'Healing dice count as their highest face');

  await pressLabeled('Remove Healing dice count as their highest face', 'Save feat');

  expect(await loadEntries(services)).toMatchObject([{ effects: [] }]);
});
