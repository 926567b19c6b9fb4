import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/tests/support/render-app';

const SHEET_TITLE = 'School';

async function openFilterSheet() {
  await renderApp();
  await pressControl('School filter');
}

/** Sends what the library sends at the end of its opening animation. */
function finishOpening() {
  fireEvent(screen.UNSAFE_getByType(BottomSheet), 'change', 0);
}

function pressOutside() {
  fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
}

test('a tap outside closes a sheet that has opened', async () => {
  await openFilterSheet();
  finishOpening();

  pressOutside();

  expect(screen.queryByRole('heading', { name: SHEET_TITLE })).toBeNull();
});

test('a tap outside is ignored while the sheet is opening', async () => {
  await openFilterSheet();

  pressOutside();

  expect(screen.getByRole('heading', { name: SHEET_TITLE })).toBeOnTheScreen();
});
