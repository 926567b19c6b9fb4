import type { StoredData } from '@/dev/stored-data';
import type { Services } from '@/services';
import { openTab, pressControl, renderApp } from '@/tests/support/render-app';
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
