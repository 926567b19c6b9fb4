import { screen } from '@testing-library/react-native';

import { openSheet } from '@/tests/app/sheet/support';
import { buildCharacter, type CharacterOptions } from '@/tests/support/build-character';
import { enterText, findControl, listControlNames, pressControl } from '@/tests/support/render-app';

async function openPicker(options: CharacterOptions) {
  await openSheet(buildCharacter(options));
  await pressControl(/^Prepare \w+ spells$/);
}

test('a prepared spell counts on the Sheet', async () => {
  await openPicker({ classLevels: { cleric: 1 } });

  await pressControl('Prepare Bless', 'checkbox');
  await pressControl('Done');

  expect(await findControl('Cleric prepared spells 1 / 4')).toBeOnTheScreen();
});

test('preparing over the limit is blocked with the reason', async () => {
  await openPicker({ classLevels: { paladin: 1 }, preparedSpellIds: { paladin: ['heroism', 'searing-smite'] } });

  await pressControl('Prepare Bless', 'checkbox');

  expect(screen.getByRole('alert')).toHaveTextContent('You can prepare only 2 Paladin spells. Unprepare one first.');
  expect(await findControl('Prepare Bless', 'checkbox')).not.toBeChecked();
});

test('an always-prepared spell names its source and has no checkbox', async () => {
  await openPicker({ classLevels: { cleric: 3 }, subclassIds: ['life-domain'] });

  await pressControl('Prepared');

  expect(screen.getAllByText('Always prepared · Life Domain')).toHaveLength(4);
  expect(listControlNames('checkbox')).toEqual([]);
});

test("search and filters narrow the class's spells", async () => {
  await openPicker({ classLevels: { cleric: 1 } });

  await pressControl('Ritual');
  await enterText('Search these spells', 'detect');

  expect(listControlNames('checkbox')).toEqual(['Prepare Detect Magic', 'Prepare Detect Poison and Disease']);
});

test('a Wizard can prepare a spell once it is copied into the spellbook', async () => {
  await openPicker({ classLevels: { wizard: 1 } });
  expect(screen.getByText('Your spellbook is empty')).toBeOnTheScreen();

  await pressControl('Copy spells');
  await pressControl('Copy Alarm', 'checkbox');
  await pressControl('Spellbook');
  await pressControl('Prepare Alarm', 'checkbox');

  expect(screen.getByText('1 of 4 prepared')).toBeOnTheScreen();
});
