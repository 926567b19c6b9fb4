import { fireEvent, screen } from '@testing-library/react-native';

import type { StoredData } from '@/dev/stored-data';
import type { Services } from '@/services';
import { openStore } from '@/store';
import { selectHomebrewRecords } from '@/store/content';
import { enterText, flushUpdates, openTab, pressControl, renderApp } from '@/tests/support/render-app';
import type { HomebrewKind } from '@/types/record';

export async function openHomebrew(data: StoredData = {}) {
  const services = await renderApp({ isPaid: true, ...data });
  await openTab('Homebrew');
  return services;
}

export async function openNewEntry(kind: HomebrewKind, name: string, data: StoredData = {}) {
  const services = await openHomebrew(data);
  await pressControl(new RegExp(`^Create a ${kind}`));
  await enterText('Name', name);
  return services;
}

/** Presses the topmost control with each label. On a long form this is several times faster than a query by role. */
export async function pressLabeled(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    fireEvent.press((await screen.findAllByLabelText(label)).at(-1)!);
    await flushUpdates();
  }
}

export async function pickOption(fieldLabel: string, optionLabel: string) {
  await pressLabeled(new RegExp(`^${fieldLabel}:`));
  if (screen.queryByLabelText('Search')) await enterText('Search', optionLabel);
  await pressLabeled(optionLabel);
}

export async function pressRepeatedly(name: string, pressCount: number) {
  await pressLabeled(...Array<string>(pressCount).fill(name));
}

export async function addBenefit(title: string) {
  await pressLabeled('Add a benefit');
  fireEvent.press(screen.getAllByText(title).at(-1)!);
  await flushUpdates();
}

/** The entries that the next launch would load. */
export async function loadEntries(services: Services) {
  await flushUpdates();
  return selectHomebrewRecords((await openStore(services)).getState()).map(({ entry }) => entry);
}
