import { screen } from '@testing-library/react-native';

import { openNewEntry, pickOption } from '@/tests/app/homebrew/support';
import { pressControls } from '@/tests/app/play/support';
import { buildCharacter } from '@/tests/support/build-character';
import { enterText, findControl, openTab, pressControl } from '@/tests/support/render-app';

test('a level 2 homebrew Cleric spell is listed with its tag, and a Cleric can prepare it', async () => {
  await openNewEntry('spell', 'Aaron’s Lantern', { characters: [buildCharacter({ classLevels: { cleric: 3 } })] });
  await pickOption('Level', 'Level 2');
  await pressControl('Classes: Cleric');
  await enterText('What it does', 'A lantern floats beside you.');
  await pressControl('Save spell');

  await openTab('Spells');
  await enterText('Search spells and rules text', 'aarons lantern');
  expect(await findControl('Aaron’s Lantern, Level 2 Evocation, Homebrew')).toHaveTextContent(/Homebrew/);

  await openTab('Characters');
  await pressControls(/^Test Character,/, 'Prepare Cleric spells');
  await enterText('Search these spells', 'lantern');
  await pressControl('Prepare Aaron’s Lantern', 'checkbox');
  expect(screen.getByText('1 of 6 prepared')).toBeOnTheScreen();
});
