import { screen } from '@testing-library/react-native';

import { chooseOrigin, openBuilder } from '@/tests/app/builder/support';
import { enterText, findControl, pressControl } from '@/tests/support/render-app';

test('a new level 1 Wizard with Intelligence 16 has DC 13, spell attack +5 and two level 1 slots', async () => {
  await openBuilder();
  await chooseOrigin('Wizard', 'Human', 'Sage');
  await pressControl('Decrease Intelligence bonus');
  await pressControl('Increase Constitution bonus');
  expect(screen.getByLabelText('Intelligence 16, modifier +3')).toBeOnTheScreen();
  await pressControl('Next: summary');
  await enterText('Name', 'Maelis');

  await pressControl('Save character');

  expect(await findControl('Wizard spell save DC 13')).toBeOnTheScreen();
  expect(await findControl('Wizard spell attack +5')).toBeOnTheScreen();
  expect(await findControl('Spell slots: 2 level 1 slots')).toBeOnTheScreen();
});
