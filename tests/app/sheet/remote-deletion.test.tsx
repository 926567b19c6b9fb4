import { screen } from '@testing-library/react-native';

import { removeCharacter } from '@/store/characters';
import { openSheet, spyOnStore } from '@/tests/app/sheet/support';
import { buildCharacter } from '@/tests/support/build-character';
import { findControl, pressControl } from '@/tests/support/render-app';

test('a character that is deleted while its screens are open leads back to the list', async () => {
  const character = buildCharacter({ classLevels: { fighter: 1 } });
  const dispatchToApp = spyOnStore();
  await openSheet(character);
  await pressControl(/^Equipment/);

  await dispatchToApp(removeCharacter(character.id));
  expect(screen.getByText('Character not found')).toBeOnTheScreen();
  await pressControl('Back to characters');

  expect(await findControl('Create your first character')).toBeOnTheScreen();
  expect(screen.queryByText('Character not found', { includeHiddenElements: true })).toBeNull();
});
