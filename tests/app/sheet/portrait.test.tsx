import { act, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { ThemeProvider } from '@/app/theme-provider';
import { CharacterPortrait } from '@/components/characters/character-portrait';
import { ServicesContext } from '@/hooks/use-services';
import { incrementPortraitRevision } from '@/store/sync/portraits-status';
import { flushUpdates } from '@/tests/support/render-app';
import { openTestStore } from '@/tests/support/test-services';

const queryPhoto = () => screen.queryByTestId('portrait-photo', { includeHiddenElements: true });

test('a portrait that is missing on this device appears once sync has downloaded it', async () => {
  const { store, services } = await openTestStore();
  render(
    <Provider store={store}>
      <ServicesContext value={services}>
        <ThemeProvider preference="dark">
          <CharacterPortrait character={{ portraitId: 'photo', levels: [{ classId: 'bard' }] }} size={72} />
        </ThemeProvider>
      </ServicesContext>
    </Provider>,
  );
  await flushUpdates();
  expect(queryPhoto()).toBeNull();

  await services.portraits.write('photo', 'cGhvdG8=');
  act(() => void store.dispatch(incrementPortraitRevision()));
  await flushUpdates();

  expect(queryPhoto()).not.toBeNull();
});
