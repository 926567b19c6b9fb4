import { render, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';

// Jest computes no layout, and a browser wraps in either case, so only the style can be checked.
test('the text has a flex basis that Yoga respects, so that a wide accessory wraps', () => {
  render(<ListRow title="Starting level" accessory={<View />} onPress={jest.fn()} />);

  const { flexBasis, flexShrink = 0 } = StyleSheet.flatten(screen.getByRole('button').props.style);

  expect(flexBasis).toBeGreaterThan(0);
  expect(flexShrink).toBe(0);
});
