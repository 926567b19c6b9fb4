import { screen } from '@testing-library/react-native';
import sum from 'lodash/sum';

import { openPlay } from '@/tests/app/play/support';
import { pressControl } from '@/tests/support/render-app';

test('one tap on AC shows terms that sum to it, and its rule', async () => {
  await openPlay({ classLevels: { fighter: 1 }, abilities: { dex: 12 }, equippedItemIds: ['chain-shirt', 'shield'] });

  await pressControl('Armor Class 16');

  const termValues = screen.getAllByTestId('applied-term').map((term) => Number(term.props.children));
  expect(termValues).toEqual([13, 1, 2]);
  expect(screen.getByTestId('breakdown-total')).toHaveTextContent(String(sum(termValues)));
  expect(screen.getByRole('button', { name: 'Add Armor Class to favorites' })).toBeOnTheScreen();
  expect(screen.getByText(/^Rule · /)).toBeOnTheScreen();
});
