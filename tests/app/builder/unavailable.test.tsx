import { screen } from '@testing-library/react-native';

import { removeCharacter, storeCharacter, updateCharacter } from '@/store/characters';
import { createHero, loadCharacters } from '@/tests/app/builder/support';
import { openCharacterTab, openSheet, spyOnStore } from '@/tests/app/sheet/support';
import { findControl, pressControl } from '@/tests/support/render-app';

const hero = createHero({ classLevels: { fighter: 2 } }, { selections: {} });
const olderCharacter = { ...hero, id: 'older', name: 'Elder', createdAt: '2025-01-01T00:00:00.000Z' };
const draft = { ...hero, draft: true, builder: { stepIndex: 1 } };

async function openRoute(controlNames: (string | RegExp)[]) {
  const dispatchToApp = spyOnStore();
  const services = await openSheet(hero);
  for (const name of controlNames) await pressControl(name);
  return { dispatchToApp, services };
}

async function openDraft() {
  const dispatchToApp = spyOnStore();
  await openCharacterTab({ characters: [draft] });
  await pressControl(/^Draft:/);
  return dispatchToApp;
}

describe.each([
  ['Choices', [/choices to make/, 'Choose one by one']],
  ['LevelUp', ['Level up']],
  ['EditBuild', ['More actions', /^Edit build/]],
  ['ChangeDecision', ['More actions', /^Edit build/, /^Species/]],
])('%s', (_route, controlNames) => {
  test('leads back to the list once the character is deleted', async () => {
    const { dispatchToApp } = await openRoute(controlNames);

    await dispatchToApp(removeCharacter(hero.id));
    await pressControl('Back to characters');

    expect(await findControl('Create your first character')).toBeOnTheScreen();
  });

  test('locks once the character is read-only', async () => {
    const { dispatchToApp } = await openRoute(controlNames);

    await dispatchToApp(storeCharacter(olderCharacter));

    expect(screen.getByText('Subscribe to edit Hero. Nothing has been deleted.')).toBeOnTheScreen();
  });
});

test('a pending edit keeps a name that changed in the meantime', async () => {
  const { dispatchToApp, services } = await openRoute(['More actions', /^Edit build/, /^Species/]);
  await pressControl('Dwarf', 'radio');

  await dispatchToApp(updateCharacter(hero.id, (character) => ({ ...character, name: 'Renamed' })));
  await pressControl('Review change');
  await pressControl('Apply change');

  expect(await loadCharacters(services)).toMatchObject([{ name: 'Renamed', speciesId: 'dwarf' }]);
});

test('the editor of a level says so once the level is removed', async () => {
  const { dispatchToApp } = await openRoute(['More actions', /^Edit build/, /^Fighter 2 Fixed/]);

  await dispatchToApp(storeCharacter({ ...hero, levels: hero.levels.slice(0, 1) }));

  expect(screen.getByText('Hero no longer has level 2.')).toBeOnTheScreen();
});

test('the Builder says so once its draft is deleted', async () => {
  const dispatchToApp = await openDraft();

  await dispatchToApp(removeCharacter(draft.id));

  expect(screen.getByText('Character not found')).toBeOnTheScreen();
});

test('the Builder says so once its draft is finished on another device', async () => {
  const dispatchToApp = await openDraft();

  await dispatchToApp(storeCharacter(hero));

  expect(screen.getByText('Hero is ready for adventure.')).toBeOnTheScreen();
});
