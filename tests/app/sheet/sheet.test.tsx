import { fireEvent, screen, within } from '@testing-library/react-native';

import { createSampleCharacter } from '@/dev/sample-characters';
import { openCard, openSheet } from '@/tests/app/sheet/support';
import { buildCharacter } from '@/tests/support/build-character';
import {
  enterText,
  findControl,
  listControlNames,
  openTab,
  pressControl,
  restartApp,
} from '@/tests/support/render-app';

const fighter = {
  ...buildCharacter({ classLevels: { fighter: 1 }, abilities: { str: 15 }, equippedItemIds: ['chain-mail'] }),
  name: 'Brakka',
};

async function chooseMenuItem(name: string | RegExp) {
  await pressControl('More actions');
  await pressControl(name);
}

function scrollPastTabs() {
  fireEvent.scroll(screen.getByTestId('sheet-scroll-view'), { nativeEvent: { contentOffset: { y: 600 } } });
}

test('a number opens its Breakdown', async () => {
  await openSheet(fighter);

  await pressControl(/^Armor Class/);

  expect(await screen.findByText('Chain Mail')).toBeOnTheScreen();
});

test('open choices show in a banner', async () => {
  await openSheet(fighter);

  expect(await findControl(/^\d+ choices to make/)).toBeOnTheScreen();
});

test('a finished level 20 character has no banner and no Level up', async () => {
  await openSheet(createSampleCharacter({ id: 'a', name: 'Brakka', classLevels: { fighter: 20 } }));

  await findControl('Play');
  expect(listControlNames().filter((name) => /to make|Level up/.test(name))).toEqual([]);
});

test("a Warlock's pact slots are listed apart from spell slots", async () => {
  await openSheet(buildCharacter({ classLevels: { warlock: 3, sorcerer: 3 } }));

  expect(await findControl('Pact slots: 2 level 2 slots')).toBeOnTheScreen();
  expect(await findControl('Spell slots: 4 level 1 slots, 2 level 2 slots')).toBeOnTheScreen();
});

test('a feature expands to its rules', async () => {
  await openSheet(fighter);
  await pressControl('Features');
  expect(screen.queryByText('1d10')).toBeNull();

  await pressControl('Second Wind, Fighter 1');

  expect(screen.getAllByText(/1d10/)).not.toEqual([]);
});

test('the tabs stay in reach after scrolling past them', async () => {
  await openSheet(fighter);

  scrollPastTabs();

  expect(await findControl('Features')).toBeOnTheScreen();
  expect(within(screen.getByTestId('sheet-scroll-view')).queryByRole('button', { name: 'Features' })).toBeNull();
});

test('a screen reader meets the pinned tabs once', async () => {
  await openSheet(fighter);

  scrollPastTabs();

  expect(listControlNames().filter((name) => name === 'Features')).toHaveLength(1);
});

test('a new name shows in the list', async () => {
  await openSheet(fighter);

  await chooseMenuItem('Rename');
  await enterText('Name', '  星の子 ');
  await pressControl('Save');
  await pressControl('Back');

  expect(await findControl('Play 星の子')).toBeOnTheScreen();
});

test('a blank name is refused', async () => {
  await openSheet(fighter);

  await chooseMenuItem('Rename');
  await enterText('Name', '   ');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Give your character a name.');
});

test('notes survive a restart without a save step', async () => {
  const services = await openSheet(fighter);
  await pressControl('Story');
  await pressControl(/^Write your notes/);

  await enterText('Notes', 'The miller lied.');
  await restartApp(services);

  await openTab('Characters');
  await openCard(fighter);
  await pressControl('Story');
  expect(screen.getByText('The miller lied.')).toBeOnTheScreen();
});

test('a photo from the library becomes the portrait', async () => {
  await openSheet(fighter, {}, { photoPicker: { pickPortrait: async () => 'cGhvdG8=' } });

  await pressControl('Change portrait');
  await pressControl('Choose a photo');

  const [photo] = await screen.findAllByTestId('portrait-photo', { includeHiddenElements: true });
  expect(JSON.stringify(photo.props.source)).toContain('data:image/jpeg;base64,cGhvdG8=');
});

test('a duplicate joins the list on the paid tier', async () => {
  await openSheet(fighter, { isPaid: true });

  await chooseMenuItem('Duplicate');
  await pressControl('Back');

  expect(await findControl('Play Brakka (copy)')).toBeOnTheScreen();
});

test('a duplicate opens the Paywall on the free tier', async () => {
  await openSheet(fighter);

  await chooseMenuItem('Duplicate');

  expect(await findControl(/^Subscribe for/)).toBeOnTheScreen();
});

test('a duplicate is made once the Paywall has unlocked it', async () => {
  await openSheet(fighter);
  await chooseMenuItem('Duplicate');

  await pressControl(/^Subscribe for/);
  await pressControl('Back');

  expect(await findControl('Play Brakka (copy)')).toBeOnTheScreen();
});

test('deleting from the menu returns to the list', async () => {
  await openSheet(fighter);

  await chooseMenuItem('Delete');
  await pressControl('Delete');

  expect(await findControl('Create your first character')).toBeOnTheScreen();
});

test('a read-only character can be shared, and offers no edit', async () => {
  const wizard = { ...buildCharacter({ classLevels: { wizard: 1 } }), id: 'z', name: 'Maelis' };
  await openSheet(wizard, { characters: [fighter, wizard] });

  await pressControl('More actions');

  expect(await findControl(/^Share/)).toBeOnTheScreen();
  expect(
    listControlNames().filter((name) => /^(Play|Level up|Rename|Edit build|Prepare|Change portrait)\b/.test(name)),
  ).toEqual([]);
});
