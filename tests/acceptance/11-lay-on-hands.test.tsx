import { screen } from '@testing-library/react-native';

import { openPlay, pressControls } from '@/tests/app/play/support';

test('spending 7 of Lay On Hands leaves 18, and a Long Rest in three taps restores 25', async () => {
  await openPlay({ classLevels: { paladin: 5 } });

  await pressControls('Spend Lay On Hands', '7', 'Spend: 18 left');
  expect(screen.getByLabelText('Lay On Hands, 18 of 25 left')).toBeOnTheScreen();

  await pressControls('Rest', 'Long Rest', 'Finish Long Rest');
  expect(screen.getByLabelText('Lay On Hands, 25 of 25 left')).toBeOnTheScreen();
});
