import { screen } from '@testing-library/react-native';

import { requestCode, setOnline } from '@/tests/support/account-screens';
import { createTestAccountServices, createTestServer } from '@/tests/support/account-services';
import { enterText, findControl, pressControl, renderApp } from '@/tests/support/render-app';
import { EMAIL } from '@/tests/support/sync-devices';

async function openSignIn() {
  const clock = { time: Date.now() };
  const getTime = () => clock.time;
  const services = await renderApp({}, { ...createTestAccountServices(createTestServer(getTime), getTime), getTime });
  await pressControl('Settings');
  await pressControl(/^Sign in/);
  return { services, clock };
}

test('a malformed address is refused without a request', async () => {
  const { services } = await openSignIn();
  await requestCode('player@');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like you@example.com.');
  expect(services.network.requestNames).toEqual([]);
});

test('a code pasted with other text signs in', async () => {
  const { services } = await openSignIn();
  await requestCode();
  const code = await services.server.readCode(EMAIL);
  await enterText('Six-digit code', `Code: ${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText('Signed in')).toBeOnTheScreen();
});

test('a wrong code shows the tries that are left', async () => {
  const { services } = await openSignIn();
  await requestCode();
  await enterText('Six-digit code', (await services.server.readCode(EMAIL)) === '000000' ? '111111' : '000000');

  expect(screen.getByRole('alert')).toHaveTextContent("That code isn't right. 4 tries left.");
});

test('an expired code can be replaced once the countdown has ended', async () => {
  const { services, clock } = await openSignIn();
  await requestCode();
  expect(await findControl('Send a new code in 30 s')).toBeDisabled();
  clock.time += 11 * 60_000;
  await enterText('Six-digit code', await services.server.readCode(EMAIL));
  expect(screen.getByRole('alert')).toHaveTextContent('That code has expired. Ask for a new one.');

  await pressControl('Send a new code');
  await enterText('Six-digit code', await services.server.readCode(EMAIL));

  expect(await screen.findByText('Signed in')).toBeOnTheScreen();
});

test('Retry repeats a request that could not reach the server', async () => {
  const { services } = await openSignIn();
  await requestCode();
  await setOnline(services, false);
  await enterText('Six-digit code', await services.server.readCode(EMAIL));
  await screen.findByText("Can't reach the server");

  await setOnline(services, true);
  await pressControl('Retry');

  expect(await screen.findByText('Signed in')).toBeOnTheScreen();
});
