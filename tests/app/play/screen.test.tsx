import { screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { AppText } from '@/components/ui/app-text';
import { CLERIC, openPlay, pressControls } from '@/tests/app/play/support';
import { enterText, pressControl, renderApp } from '@/tests/support/render-app';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

/** React gives an element a new props object each time its parent renders it. */
function listTextElements() {
  return screen.UNSAFE_getAllByType(AppText).map(({ props }) => props);
}

test('spending a slot re-renders only its row and the last-action bar', async () => {
  await openPlay(CLERIC);
  await pressControl('Spend Level 2 slot, 2 of 2 left');
  const earlierElements = new Set(listTextElements());

  await pressControl('Spend Level 1 slot, 4 of 4 left');

  const renderedTexts = listTextElements()
    .filter((props) => !earlierElements.has(props))
    .map(({ children }) => children);
  expect(renderedTexts).toEqual(['Level 1', 'Spent a level 1 slot', 'Level 1 slots 4 → 3']);
});

test('a digit re-renders no key of the keypad', async () => {
  await openPlay(CLERIC);
  await pressControl('Hit Points 18 of 18');
  const earlierElements = new Set(listTextElements());

  await pressControl('8');

  const renderedTexts = listTextElements()
    .filter((props) => !earlierElements.has(props))
    .map(({ children }) => children);
  expect(renderedTexts.filter((text) => typeof text === 'number')).toEqual([8]);
});

test('the screen stays awake until Play closes', async () => {
  await openPlay(CLERIC);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  jest.mocked(deactivateKeepAwake).mockClear();
  await pressControl('Back');
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test('Overview rolls a skill with Advantage, showing both dice', async () => {
  const values = [0.1, 0.9];
  await openPlay(CLERIC, {}, { getRandom: () => values.shift() ?? 0 });
  await pressControls('Overview', 'Insight +3', 'Advantage', 'Roll Insight');
  expect(screen.getByLabelText('d20: 3, dropped')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rolled 22')).toBeOnTheScreen();
});

test('dice in spell text roll on a tap', async () => {
  await renderApp({}, { getRandom: () => 0.5 });
  await enterText('Search spells and rules text', 'Fireball');
  await pressControl(/^Fireball,/);
  await pressControl('Roll 8d6', 'link');
  expect(screen.getByLabelText('Rolled 32')).toBeOnTheScreen();
});
