import { render, screen } from '@testing-library/react-native';

import { App } from '@/app/app';
import * as categoryList from '@/components/glossary/category-list';
import { findControl, launchApp, openTab, pressControl, renderApp } from '@/tests/support/render-app';
import { createTestServices } from '@/tests/support/test-services';

afterEach(() => jest.restoreAllMocks());

async function toggleFavoriteOnFullStorage() {
  const services = await renderApp();
  await pressControl(/^Acid Splash,/);
  services.storage.remainingWriteCount = 0;
  await pressControl('Add Acid Splash to favorites');
  return services;
}

test('a failed write is shown', async () => {
  await toggleFavoriteOnFullStorage();

  expect(screen.getByText("Your latest changes aren't saved")).toBeOnTheScreen();
});

test('Retry clears the warning once storage has room', async () => {
  const { storage } = await toggleFavoriteOnFullStorage();

  storage.remainingWriteCount = Infinity;
  await pressControl('Retry');

  expect(screen.queryByText("Your latest changes aren't saved")).toBeNull();
});

test('a damaged record is reported at launch', async () => {
  const services = createTestServices();
  services.storage.values.set('record/character/broken', '{');

  await launchApp(services);

  expect(screen.getByText("1 saved item couldn't be opened")).toBeOnTheScreen();
});

test('storage that cannot be read offers another try', async () => {
  const services = createTestServices({}, { crashReporter: { reportError: jest.fn() } });
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('The database is locked'));
  render(<App services={services} />);

  await pressControl('Try again');

  expect(await findControl('Spells', 'tab')).toBeOnTheScreen();
});

test('a crashed screen offers a way back', async () => {
  jest.spyOn(console, 'error').mockReturnValue();
  jest.spyOn(categoryList, 'CategoryList').mockImplementation(() => {
    throw new Error('Simulated render error');
  });
  await renderApp();
  await openTab('Glossary');

  await pressControl('Back to Spells');

  expect(await screen.findByText('Acid Splash')).toBeOnTheScreen();
});
