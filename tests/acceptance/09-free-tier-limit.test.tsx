import { screen } from '@testing-library/react-native';

import { buildCharacter } from '@/tests/support/build-character';
import { findControl, openTab, pressControl, renderApp } from '@/tests/support/render-app';

test('on the free tier with one character, + opens the Paywall', async () => {
  await renderApp({ characters: [buildCharacter({ classLevels: { fighter: 1 } })] });
  await openTab('Characters');

  await pressControl('New character');

  expect(await findControl(/^Subscribe for/)).toBeOnTheScreen();
  expect(screen.queryByText('Choose a class')).toBeNull();
});
