import { screen } from '@testing-library/react-native';

import { enterText, listControlNames, pressControl, renderApp } from '@/tests/support/render-app';

test('the concentration filter and a search for "bless" show only matching concentration spells', async () => {
  await renderApp();

  await pressControl('Concentration');
  await enterText('Search spells and rules text', 'bless');

  const labels = listControlNames().filter((name) => /, (Level \d \w+|\w+ Cantrip)/.test(name));
  expect(labels[0]).toBe('Bless, Level 1 Enchantment, Concentration');
  expect(labels.filter((label) => !label.includes('Concentration'))).toEqual([]);
  expect(screen.queryByText('Bane')).toBeNull();
});
