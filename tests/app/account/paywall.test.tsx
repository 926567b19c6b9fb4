import { act, screen } from '@testing-library/react-native';

import type { FakeStoreState } from '@/dev/fakes/platform-store';
import { setOnline, signInFromSettings } from '@/tests/support/account-screens';
import { findControl, listControlNames, pressControl, renderApp } from '@/tests/support/render-app';
import { subscribeAccount } from '@/tests/support/sync-devices';

async function openPaywall(behavior: FakeStoreState['behavior'] = 'purchased') {
  const services = await renderApp();
  await services.platformStore.state.update({ behavior });
  await pressControl('Settings');
  await pressControl('Get Castquill Plus');
  return services;
}

test("a plan is bought at the store's price, without an account", async () => {
  await openPaywall();
  expect(listControlNames('radio')).toEqual(['Yearly, $19.99 per year, Save 44%', 'Monthly, $2.99 per month']);

  await pressControl(/^Monthly/, 'radio');
  await pressControl('Subscribe for $2.99 a month');

  expect(await screen.findByText('Monthly plan')).toBeOnTheScreen();
});

test('an unavailable store can be retried', async () => {
  const { platformStore } = await openPaywall('unavailable');
  await screen.findByText('The store is unavailable');

  await platformStore.state.update({ behavior: 'purchased' });
  await pressControl('Retry');

  expect(await findControl(/^Subscribe/)).toBeEnabled();
});

test.each([
  ['cancelled', 'Purchase canceled'],
  ['failed', "The purchase didn't go through"],
] as const)('a %s purchase says so', async (behavior, expectedTitle) => {
  await openPaywall(behavior);
  await pressControl(/^Subscribe/);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a pending purchase unlocks when it is approved', async () => {
  const { platformStore } = await openPaywall('pending');
  await pressControl(/^Subscribe/);
  await screen.findByText('Waiting for approval');

  await act(() => platformStore.grantPlan('yearly'));

  expect(await screen.findByText('Yearly plan')).toBeOnTheScreen();
});

test('an unconfirmed purchase is not offered again, and unlocks when the network returns', async () => {
  const services = await openPaywall();
  await setOnline(services, false);
  await pressControl(/^Subscribe/);
  expect(listControlNames().filter((name) => /^(Subscribe|Retry)/.test(name))).toEqual(['Retry']);

  await setOnline(services, true);

  expect(await screen.findByText('Yearly plan')).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  await openPaywall();
  await pressControl('Restore');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test("signing in to a subscriber's account closes the Paywall", async () => {
  const services = await openPaywall();
  await subscribeAccount(services.server);
  await signInFromSettings(services);

  expect(await screen.findByText('Yearly plan')).toBeOnTheScreen();
});

test('turning on sync continues from the purchase to sign-in', async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl('Sync across devices', 'switch');
  await pressControl(/^Subscribe/);

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
