import { screen } from '@testing-library/react-native';

import { createSampleHomebrew } from '@/dev/sample-homebrew';
import { createHero } from '@/tests/app/builder/support';
import { loadEntries, openHomebrew } from '@/tests/app/homebrew/support';
import { pressControls } from '@/tests/app/play/support';
import { findControl, openTab, pressControl } from '@/tests/support/render-app';
import type { Character } from '@/types/character';

const homebrew = createSampleHomebrew();
const keeper = createHero({ classLevels: { fighter: 3 } }, { backgroundId: 'lighthouse-keeper' });

async function openDeleteDialog(characters: Character[] = []) {
  const services = await openHomebrew({ homebrew, characters });
  await pressControls(/^Lighthouse Keeper,/, 'Delete Lighthouse Keeper');
  return services;
}

test.each([
  ['no character', [], /^No character uses it\./],
  ['one character', [keeper], /^Hero uses it\./],
  ['two characters', [keeper, { ...keeper, id: 'second', name: 'Pip' }], /^Hero and Pip use it\./],
])('the dialog for an entry that %s picked says who uses it', async (_description, characters, expectedMessage) => {
  await openDeleteDialog(characters);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('Cancel keeps the entry', async () => {
  const services = await openDeleteDialog();

  await pressControl('Cancel');

  expect(await loadEntries(services)).toHaveLength(homebrew.length);
});

test('Delete removes that entry and no other', async () => {
  const services = await openDeleteDialog();

  await pressControl('Delete');

  const expectedIds = homebrew.map(({ id }) => id).filter((id) => id !== 'lighthouse-keeper');
  expect((await loadEntries(services)).map(({ id }) => id)).toEqual(expectedIds);
});

test('a character that used the deleted entry shows missing content', async () => {
  await openDeleteDialog([keeper]);

  await pressControl('Delete');
  await openTab('Characters');
  await pressControls(/^Hero,/, /choices? to make/);

  expect(await findControl(/^Missing content: background/)).toBeOnTheScreen();
});
