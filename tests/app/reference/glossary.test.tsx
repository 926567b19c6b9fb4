import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressControl, renderApp, resizeWindow } from '@/tests/support/render-app';

const SEARCH_LABEL = 'Search the rules';

async function openWideGlossary() {
  resizeWindow({ width: 1180, height: 820 });
  await renderApp();
  await openTab('Glossary');
}

function queryHeading(name: string) {
  return screen.queryByRole('heading', { name });
}

test('a wide window shows the first search result beside the list', async () => {
  await openWideGlossary();

  await enterText(SEARCH_LABEL, 'cover');

  expect(queryHeading('Cover')).toBeOnTheScreen();
});

test('a tapped search result replaces the rule beside the list', async () => {
  await openWideGlossary();
  await enterText(SEARCH_LABEL, 'cover');

  await pressControl('Armor Class, Combat');

  expect(queryHeading('Armor Class')).toBeOnTheScreen();
  expect(queryHeading('Cover')).toBeNull();
});

test('the rule beside the list stays on screen when the window narrows', async () => {
  await openWideGlossary();
  await pressControl(/^Actions/);
  await enterText(SEARCH_LABEL, 'cover');
  await pressControl('Armor Class, Combat');

  resizeWindow({ width: 507, height: 820 });

  expect(queryHeading('Armor Class')).toBeOnTheScreen();
});

test('a rule from a cleared search does not open when the window narrows', async () => {
  await openWideGlossary();
  await enterText(SEARCH_LABEL, 'cover');
  await pressControl('Armor Class, Combat');
  await enterText(SEARCH_LABEL, '');

  resizeWindow({ width: 507, height: 820 });

  expect(queryHeading('Armor Class')).toBeNull();
});
