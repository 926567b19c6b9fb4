import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { App } from '@/app/app';
import type { StoredData } from '@/dev/stored-data';
import type { Services } from '@/services';
import { createTestServices } from '@/tests/support/test-services';

const TAB_TRANSITION_MS = 80;

/** Lets pending promises and the renders that they cause finish. */
export async function flushUpdates() {
  await act(() => new Promise<void>((resolve) => setImmediate(resolve)));
}

export async function launchApp(services: Services) {
  render(<App services={services} />);
  await findControl('Spells', 'tab');
  await flushUpdates();
}

/** Starts the whole app, with fakes, on a device that holds `data`. */
export async function renderApp(data: StoredData = {}, overrides: Partial<Services> = {}) {
  const services = createTestServices(data, overrides);
  await launchApp(services);
  return services;
}

export async function restartApp(services: Services) {
  await flushUpdates();
  screen.unmount();
  await launchApp(services);
}

function getText(node: ReactTestInstance | string): string {
  if (typeof node === 'string') return node;
  return node.props['aria-hidden'] ? '' : node.children.map(getText).filter(Boolean).join(' ');
}

function getAccessibleName(element: ReactTestInstance): string {
  return element.props['aria-label'] ?? element.props.accessibilityLabel ?? getText(element);
}

/** The names of the controls on screen, as a screen reader would say them. */
export function listControlNames(role = 'button') {
  return screen.queryAllByRole(role).map(getAccessibleName);
}

/** Finds the last match, which is the topmost when a sheet or a dialog is open. A string must match the whole name. */
export function findControl(name: string | RegExp, role = 'button') {
  const isMatch = (candidate: string) => (typeof name === 'string' ? candidate === name : name.test(candidate));
  return waitFor(() => {
    const control = screen.queryAllByRole(role).findLast((element) => isMatch(getAccessibleName(element)));
    if (!control) throw new Error(`No ${role} named ${name}. Found: ${listControlNames(role).join(' | ')}`);
    return control;
  });
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await findControl(name, role));
  await flushUpdates();
}

/** The tab navigator updates its state once more, from a timer, after a tab has changed. */
export async function waitForTabTransition() {
  await act(() => new Promise<void>((resolve) => setTimeout(resolve, TAB_TRANSITION_MS)));
}

export async function openTab(name: 'Spells' | 'Characters' | 'Glossary' | 'Homebrew') {
  await pressControl(name, 'tab');
  await waitForTabTransition();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export function resizeWindow(size: { width: number; height: number }) {
  const window = { ...Dimensions.get('window'), ...size };
  act(() => Dimensions.set({ window, screen: window }));
}
