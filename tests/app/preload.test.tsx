import { waitFor } from '@testing-library/react-native';

import * as playSelectors from '@/store/play/selectors';
import { renderApp } from '@/tests/support/render-app';

test('an error while preloading is reported instead of ending the app', async () => {
  const error = new Error('deriveSheet failed');
  const reportError = jest.fn();
  jest.spyOn(playSelectors, 'selectPlaySheet').mockImplementation(() => {
    throw error;
  });

  await renderApp({}, { crashReporter: { reportError } });

  await waitFor(() => expect(reportError).toHaveBeenCalledWith(error));
});
