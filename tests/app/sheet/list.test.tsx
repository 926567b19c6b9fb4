import { fireEvent, screen } from '@testing-library/react-native';

import { createCharacterDraft, createPlayState, deriveSheet, setStartingClass } from '@/rules';
import { officialContent } from '@/data/content';
import { storeCharacter } from '@/store/characters';
import { listRenderedTexts, openCard, openCharacterTab, spyOnStore } from '@/tests/app/sheet/support';
import { buildCharacter } from '@/tests/support/build-character';
import {
  enterText,
  findControl,
  launchApp,
  listControlNames,
  openTab,
  pressControl,
  resizeWindow,
  restartApp,
} from '@/tests/support/render-app';
import { createTestServices } from '@/tests/support/test-services';

const fighter = {
  ...buildCharacter({ classLevels: { fighter: 1 }, abilities: { str: 15, con: 14 }, equippedItemIds: ['chain-mail'] }),
  id: 'a',
  name: 'Brakka',
};
const wizard = { ...buildCharacter({ classLevels: { wizard: 1 } }), id: 'b', name: 'Maelis' };
const draft = setStartingClass(createCharacterDraft('draft', fighter.createdAt), 'bard', 1);

async function performDeleteAction(name: RegExp) {
  fireEvent(await findControl(name), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

test('the empty list starts the Builder', async () => {
  await openCharacterTab({});

  await pressControl('Create your first character');

  expect(await screen.findByText('Choose a class')).toBeOnTheScreen();
});

test('a card shows the classes, the current Hit Points and the Armor Class', async () => {
  const playState = { ...createPlayState(deriveSheet(fighter, officialContent)), hp: 7 };

  await openCharacterTab({ characters: [fighter], playStates: [playState] });

  expect(await findControl(/^Brakka, Fighter 1, 7 of 12 Hit Points, Armor Class 16/)).toBeOnTheScreen();
});

test('one tap on a card opens Play', async () => {
  await openCharacterTab({ characters: [fighter] });

  await pressControl('Play Brakka');

  expect(await findControl('Rest')).toBeOnTheScreen();
});

test('the covered list does not re-render during Play', async () => {
  await openCharacterTab({ characters: [wizard] });
  await pressControl('Play Maelis');

  const renderedTexts = await listRenderedTexts(() => pressControl(/^Spend Level 1 slot/));

  expect(renderedTexts.join()).not.toMatch(/Maelis| HP|AC \d/);
});

test('a card shows a change that was made while the list was covered', async () => {
  const dispatchToApp = spyOnStore();
  await openCharacterTab({ characters: [fighter] });
  await pressControl('Play Brakka');

  await dispatchToApp(storeCharacter({ ...fighter, name: 'Grusk' }));
  expect(screen.queryByLabelText('Play Grusk', { includeHiddenElements: true })).toBeNull();
  await pressControl('Back');

  expect(await findControl('Play Grusk')).toBeOnTheScreen();
});

test('a draft is marked and resumes in the Builder', async () => {
  await openCharacterTab({ characters: [{ ...draft, builder: { stepIndex: 1 } }] });

  await pressControl('Draft: Unnamed hero, Bard');

  expect(await screen.findByText('Choose a species')).toBeOnTheScreen();
});

test("the screen reader's delete action removes the character for good after a confirmation", async () => {
  const services = await openCharacterTab({ characters: [fighter] });

  await performDeleteAction(/^Brakka,/);
  await pressControl('Delete');
  await restartApp(services);
  await openTab('Characters');

  expect(await findControl('Create your first character')).toBeOnTheScreen();
});

test('cancelling a deletion keeps the character', async () => {
  await openCharacterTab({ characters: [fighter] });

  await performDeleteAction(/^Brakka,/);
  await pressControl('Cancel');

  expect(await findControl('Play Brakka')).toBeOnTheScreen();
});

test('after a lapse only the first character can be played', async () => {
  await openCharacterTab({ characters: [fighter, wizard] });

  expect(await findControl(/^Maelis,.*Read-only$/)).toBeOnTheScreen();
  expect(listControlNames().filter((name) => name.startsWith('Play '))).toEqual(['Play Brakka']);
});

test("a read-only Sheet says when only the device's date has ended the subscription", async () => {
  const expiresAt = '2020-01-01T00:00:00.000Z';
  const entitlement = { plan: 'yearly', expiresAt, lastVerifiedAt: expiresAt, isExpired: true } as const;
  const services = createTestServices({ characters: [fighter, wizard], slices: { entitlement } });
  services.billing.getEntitlement = () => Promise.reject(new Error('Network request failed'));
  await launchApp(services);
  await openTab('Characters');

  await pressControl(/^Maelis,/);

  expect(await findControl(/^Read-only character .*By this device's date/)).toBeOnTheScreen();
});

test('a list of 200 mounts only some cards, and search finds the last one', async () => {
  const characters = Array.from({ length: 200 }, (_, index) => ({
    ...fighter,
    id: `hero-${100 + index}`,
    name: `Hero ${index}`,
  }));
  await openCharacterTab({ isPaid: true, characters });
  await findControl('Play Hero 0');
  expect(screen.getAllByText('Play').length).toBeLessThan(30);

  await enterText('Search characters', 'hero 199');

  expect(await findControl('Play Hero 199')).toBeOnTheScreen();
});

test('on a tablet the Sheet opens beside the list', async () => {
  await openCharacterTab({ isPaid: true, characters: [fighter, wizard] });
  resizeWindow({ width: 1180, height: 820 });

  await openCard(wizard);

  expect(await findControl('Prepare Wizard spells')).toBeOnTheScreen();
  expect(await findControl('Play Brakka')).toBeOnTheScreen();
});
