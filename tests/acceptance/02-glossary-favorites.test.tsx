import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp } from '@/tests/support/render-app';

test('a favorite glossary entry is listed under the favorites filter', async () => {
  await renderApp();
  await openTab('Glossary');

  await pressControl(/^Conditions/);
  await pressControl('Add Blinded to favorites');
  await pressControl('Back');
  await pressControl('Show favorites');

  expect(screen.getByRole('heading', { name: 'Blinded' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Charmed' })).toBeNull();
});
