import { act, screen } from '@testing-library/react-native';

import { AppText } from '@/components/ui/app-text';
import type { StoredData } from '@/dev/stored-data';
import type { Services } from '@/services';
import * as storeModule from '@/store';
import { flushUpdates, openTab, pressControl, renderApp } from '@/tests/support/render-app';
import type { Character } from '@/types/character';

export async function openCharacterTab(data: StoredData, overrides: Partial<Services> = {}) {
  const services = await renderApp(data, overrides);
  await openTab('Characters');
  return services;
}

export async function openCard({ name }: Pick<Character, 'name'>) {
  await pressControl(new RegExp(`^${name},`));
}

export async function openSheet(character: Character, data: StoredData = {}, overrides: Partial<Services> = {}) {
  const services = await openCharacterTab({ characters: [character], ...data }, overrides);
  await openCard(character);
  return services;
}

/** Call it before the app starts. The returned function dispatches to the app's store, as sync or billing would. */
export function spyOnStore() {
  const openStore = jest.spyOn(storeModule, 'openStore');
  return async (thunk: storeModule.AppThunk) => {
    const store: storeModule.AppStore = await openStore.mock.results.at(-1)?.value;
    act(() => store.dispatch(thunk));
    await flushUpdates();
  };
}

/** The texts that `action` re-renders, on covered screens too. React gives an element new props on each render. */
export async function listRenderedTexts(action: () => Promise<void>) {
  const listTextProps = () => screen.UNSAFE_getAllByType(AppText).map(({ props }) => props);
  const earlierProps = new Set(listTextProps());
  await action();
  return listTextProps()
    .filter((props) => !earlierProps.has(props))
    .map(({ children }) => children);
}
