import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { clearChoice, createHero, loadCharacters } from '@/tests/app/builder/support';
import { openSheet } from '@/tests/app/sheet/support';
import { enterText, findControl, listControlNames, pressControl } from '@/tests/support/render-app';
import type { Character } from '@/types/character';

async function openChoices(character: Character) {
  const services = await openSheet(character);
  await pressControl(/choices? to make/);
  return services;
}

async function openFirstChoice(character: Character) {
  const services = await openChoices(character);
  await pressControl('Choose one by one');
  return services;
}

test('a selection beyond the count is refused with the reason', async () => {
  await openFirstChoice(clearChoice(createHero({ classLevels: { fighter: 1 } }), 'origin/languages'));
  await pressControl('Elvish, Suggested', 'checkbox');
  await pressControl('Giant', 'checkbox');

  await pressControl('Orc', 'checkbox');

  expect(screen.getByText('You have chosen all 2. Remove one first.')).toBeOnTheScreen();
  expect(await findControl('Orc', 'checkbox')).not.toBeChecked();
});

test('a feat is followed by the choices inside it', async () => {
  const hero = createHero({ classLevels: { fighter: 4 } });
  const services = await openFirstChoice(clearChoice(hero, 'fighter/4/feat'));
  await pressControl(/^Grappler,/, 'radio');

  await pressControl('Next');

  expect(screen.getByText(/^Step 2 of 2 · Grappler/)).toBeOnTheScreen();
  expect((await loadCharacters(services))[0].selections['fighter/4/feat']).toEqual(['grappler']);
});

test('Pick is disabled with the reason when a prerequisite is unmet', async () => {
  await openChoices(createHero({ classLevels: { warlock: 2 } }, { selections: {} }));
  await pressControl(/^Eldritch Invocations/);

  await pressControl('About Thirsting Blade');

  expect(await findControl('Pick Thirsting Blade')).toBeDisabled();
  expect(screen.getByText('Requires Warlock level 5 and Pact of the Blade.')).toBeOnTheScreen();
});

test('a spell is found by search, read, and picked from its detail', async () => {
  await openFirstChoice(clearChoice(createHero({ classLevels: { wizard: 1 } }), 'wizard/cantrips'));
  await enterText('Search spells', 'ray of');
  expect(listControlNames('checkbox')[0]).toBe('Choose Ray of Frost');

  await pressControl(/^Ray of Frost,/);
  await pressControl('Pick Ray of Frost');

  expect(screen.getByText('1 of 3 chosen')).toBeOnTheScreen();
});

test('suggested picks complete the character and are listed', async () => {
  await openChoices(createHero({ classLevels: { cleric: 3 } }, { selections: {}, preparedSpellIds: {} }));

  await pressControl('Use suggested picks');

  expect(await findControl(/^Life Domain Cleric Subclass/)).toBeOnTheScreen();
  await pressControl('Done');
  expect(screen.queryByText(/choices? to make/)).toBeNull();
});

test('Undo takes the suggested picks back', async () => {
  const services = await openChoices(
    createHero({ classLevels: { cleric: 3 } }, { selections: {}, preparedSpellIds: {} }),
  );
  await pressControl('Use suggested picks');

  await pressControl('Undo');

  const [{ selections, preparedSpellIds }] = await loadCharacters(services);
  expect([selections, preparedSpellIds]).toEqual([{}, {}]);
});

test('unprepared spells lead to the spell picker', async () => {
  await openFirstChoice(createHero({ classLevels: { cleric: 1 } }, { preparedSpellIds: {} }));
  await pressControl('Prepare Cleric spells');
  await pressControl('Prepare Bless', 'checkbox');

  await pressControl('Back');

  expect(screen.getByText('1 of 4 prepared')).toBeOnTheScreen();
});

test('a deleted subclass is replaced from its choice', async () => {
  const hero = createHero({ classLevels: { fighter: 3 } });
  const services = await openFirstChoice({
    ...hero,
    selections: { ...hero.selections, 'fighter/subclass': ['deleted'] },
  });
  expect(screen.getByText(/no longer in your library/)).toBeOnTheScreen();

  await pressControl(/^Champion,/, 'radio');

  expect((await loadCharacters(services))[0].selections['fighter/subclass']).toEqual(['champion']);
});

test('a deleted species is replaced from the species cards', async () => {
  const services = await openFirstChoice(createHero({ classLevels: { fighter: 1 } }, { speciesId: 'deleted' }));

  await pressControl('Dwarf', 'radio');

  expect((await loadCharacters(services))[0].speciesId).toBe('dwarf');
});

test('a deleted prepared spell is removed', async () => {
  const hero = createHero({ classLevels: { cleric: 1 } }, { preparedSpellIds: { cleric: ['bless', 'deleted'] } });
  const services = await openFirstChoice(hero);

  await pressControl('Remove the spell');

  expect((await loadCharacters(services))[0].preparedSpellIds.cleric).toEqual(['bless']);
});

test('a missing class is replaced at every one of its levels', async () => {
  const levels = [{ classId: 'deleted' }, { classId: 'deleted', hitDieRoll: 12 }];
  const services = await openChoices(createHero({ classLevels: { fighter: 2 } }, { levels }));
  await pressControl(/^Missing content: class/);

  await pressControl('Wizard', 'radio');

  expect((await loadCharacters(services))[0].levels).toEqual([{ classId: 'wizard' }, { classId: 'wizard' }]);
});

test('a missing item is removed, and the others stay', async () => {
  const hero = createHero({ classLevels: { fighter: 1 } });
  const missingItem = { id: 'missing', itemId: 'deleted', quantity: 1, isEquipped: true };
  const services = await openFirstChoice({ ...hero, items: [...hero.items, missingItem] });

  await pressControl('Remove the item');

  expect((await loadCharacters(services))[0].items).toEqual(hero.items);
});

test("Suggest fills only the step's own choice", async () => {
  const services = await openChoices(createHero({ classLevels: { fighter: 3 } }, { selections: {} }));
  await pressControl(/^Fighter Subclass/);

  await pressControl('Suggest');

  expect((await loadCharacters(services))[0].selections).toEqual({ 'fighter/subclass': ['champion'] });
});

test("the system's back action returns one step", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openFirstChoice(createHero({ classLevels: { fighter: 1 } }, { selections: {} }));
  await pressControl('Skip for now');
  const [[, handleBack]] = addEventListener.mock.calls;

  await act(async () => handleBack({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.getByText(/^Step 1 of/)).toBeOnTheScreen();
});
