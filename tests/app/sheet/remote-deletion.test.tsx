import { act, screen } from '@testing-library/react-native';

import * as storeModule from '@/store';
import { removeCharacter } from '@/store/characters';
import { openSheet } from '@/tests/app/sheet/support';
import { buildCharacter } from '@/tests/support/build-character';
import { findControl, pressControl } from '@/tests/support/render-app';

test('a character that is deleted while its screens are open leads back to the list', async () => {
  const character = buildCharacter({ classLevels: { fighter: 1 } });
  const openStore = jest.spyOn(storeModule, 'openStore');
  await openSheet(character);
  await pressControl(/^Equipment/);
  const store: storeModule.AppStore = await openStore.mock.results[0].value;

  act(() => store.dispatch(removeCharacter(character.id)));
  expect(screen.getByText('Character not found')).toBeOnTheScreen();
  await pressControl('Back to characters');

  expect(await findControl('Create your first character')).toBeOnTheScreen();
  expect(screen.queryByText('Character not found', { includeHiddenElements: true })).toBeNull();
});
