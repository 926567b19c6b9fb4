import { fireEvent, screen } from '@testing-library/react-native';

import { createSampleHomebrew } from '@/dev/sample-homebrew';
import { chooseOrigin, createHero, loadCharacters, openBuilder } from '@/tests/app/builder/support';
import { listRenderedTexts, openCharacterTab } from '@/tests/app/sheet/support';
import { enterText, findControl, openTab, pressControl, renderApp, restartApp } from '@/tests/support/render-app';

async function openSecondDraft() {
  const draft = createHero(
    { classLevels: { rogue: 1 } },
    { id: 'draft', name: 'Pip', draft: true, builder: { stepIndex: 4 } },
  );
  const services = await renderApp({ characters: [createHero({ classLevels: { fighter: 1 } }), draft] });
  await openTab('Characters');
  await pressControl(/^Draft:/);
  return services;
}

test('leaving before any answer stores no draft', async () => {
  const services = await openBuilder();
  expect(await findControl('Next: species')).toBeDisabled();

  await pressControl('Close');

  expect(await loadCharacters(services)).toEqual([]);
});

test('a draft resumes at its step after a restart, and Back keeps its answers', async () => {
  const services = await openBuilder();
  await pressControl('Druid', 'radio');
  await pressControl('Next: species');
  await pressControl('Elf', 'radio');

  await restartApp(services);
  await openTab('Characters');
  await pressControl(/^Draft:/);

  expect(await findControl('Elf', 'radio')).toBeChecked();
  await pressControl('Back');
  expect(await findControl('Druid', 'radio')).toBeChecked();
});

test('Pick on a class page selects the class in the builder', async () => {
  await openBuilder();
  await pressControl('About Monk');
  expect(screen.getByText('13 or more in Dexterity and Wisdom')).toBeOnTheScreen();

  await pressControl('Pick Monk');

  expect(await findControl('Monk', 'radio')).toBeChecked();
});

test('a homebrew species is offered with its tag, and its page can edit it', async () => {
  await openBuilder({ isPaid: true, homebrew: createSampleHomebrew() });
  await pressControl('Bard', 'radio');
  await pressControl('Next: species');
  expect(await findControl('Mothkin, Homebrew', 'radio')).toBeOnTheScreen();

  await pressControl('About Mothkin');

  expect(await findControl('Edit homebrew')).toBeOnTheScreen();
});

test('the standard array swaps two scores', async () => {
  await openBuilder();
  await chooseOrigin('Wizard', 'Human', 'Sage');

  await pressControl('Change Strength, now 8');
  await pressControl('15 Swap with Intelligence');

  expect(await findControl('Change Strength, now 15')).toBeOnTheScreen();
  expect(await findControl('Change Intelligence, now 8')).toBeOnTheScreen();
});

test('point buy offers only the increases that the remaining points pay for', async () => {
  await openBuilder();
  await chooseOrigin('Wizard', 'Human', 'Sage');
  await pressControl('Point buy');
  expect(await findControl('Increase Strength')).toBeDisabled();

  await pressControl('Decrease Charisma');

  expect(screen.getByText('1 of 27 points left')).toBeOnTheScreen();
  expect(await findControl('Increase Strength')).toBeEnabled();
  expect(await findControl('Increase Constitution')).toBeDisabled();
});

test("the scores step waits for all of the background's increases", async () => {
  await openBuilder();
  await chooseOrigin('Wizard', 'Human', 'Sage');

  await pressControl('Decrease Intelligence bonus');

  expect(screen.getByText("Assign all three of your background's increases.")).toBeOnTheScreen();
  expect(await findControl('Next: summary')).toBeDisabled();
});

test('a blank name is refused, and the draft stays', async () => {
  const services = await openBuilder();
  await chooseOrigin('Fighter', 'Orc', 'Soldier');
  await pressControl('Next: summary');
  await enterText('Name', '   ');

  await pressControl('Save character');

  expect(screen.getByRole('alert')).toHaveTextContent('Give your character a name.');
  expect(await loadCharacters(services)).toMatchObject([{ draft: true }]);
});

test('Save stores the name, the starting level and the chosen equipment', async () => {
  const services = await openBuilder();
  await chooseOrigin('Fighter', 'Orc', 'Soldier');
  await pressControl('Next: summary');
  await enterText('Name', ' 鉄の拳 ');
  await pressControl('Increase starting level');
  await pressControl(/^Fighter gold/, 'radio');

  await pressControl('Save character');

  const [character] = await loadCharacters(services);
  expect(character).toMatchObject({ name: '鉄の拳', draft: false, coins: { gp: 155 + 14 } });
  expect(character.levels).toEqual([{ classId: 'fighter' }, { classId: 'fighter' }]);
});

test('choices can be made before saving', async () => {
  await openBuilder();
  await chooseOrigin('Cleric', 'Dwarf', 'Acolyte');
  await pressControl('Next: summary');
  await pressControl(/choices to make/);
  await pressControl('Use suggested picks');

  await pressControl('Done');

  expect(await findControl('Save character')).toBeOnTheScreen();
  expect(screen.queryByText(/choices? to make/)).toBeNull();
});

test('on the free tier a second character stays a draft when the Paywall is closed', async () => {
  const services = await openSecondDraft();
  await pressControl('Save character');
  expect(await findControl(/^Subscribe for/)).toBeOnTheScreen();

  await pressControl('Close');

  expect((await loadCharacters(services)).find(({ id }) => id === 'draft')?.draft).toBe(true);
});

test('subscribing on the Paywall continues the save and opens the Sheet', async () => {
  const services = await openSecondDraft();
  await pressControl('Save character');

  await pressControl(/^Subscribe for/);

  expect(await findControl('Level up')).toBeOnTheScreen();
  expect((await loadCharacters(services)).map(({ draft }) => draft)).toEqual([false, false]);
});

test('a double tap on + starts one working draft', async () => {
  const services = await openCharacterTab({});
  const newButton = await findControl('New character');
  fireEvent.press(newButton);
  fireEvent.press(newButton);

  await pressControl('Druid', 'radio');

  expect(await findControl('Druid', 'radio')).toBeChecked();
  expect(await loadCharacters(services)).toHaveLength(1);
});

test('typing the name re-renders no other part of the Builder or the list', async () => {
  await openSecondDraft();

  const renderedTexts = await listRenderedTexts(() => enterText('Name', 'Pippin'));

  expect(renderedTexts.filter((text) => text !== 'Name')).toEqual([]);
});
