import type { Browser, Page } from 'playwright-core';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';

import { createDevSettingsEntry } from '@/dev/settings';
import type { StoredData } from '@/dev/stored-data';
import { findControl, launchBrowser, openDevice, tapControl } from '@/scripts/browser/device';
import { type DjangoServer, startDjangoServer } from '@/scripts/browser/django-server';
import { EMAIL, WIZARD } from '@/tests/support/sync-devices';

const BANNER_TEXT = 'Offline – will sync';

let server: DjangoServer;
let browser: Browser;

beforeAll(async () => {
  server = await startDjangoServer();
  browser = await launchBrowser();
});
afterAll(async () => {
  await browser?.close();
  await server?.stop();
});

async function openSettings(data: StoredData = {}) {
  const storageEntries = [createDevSettingsEntry({ serverPort: server.port })];
  const page = await openDevice(browser, inject('previewUrl'), { data, storageEntries });
  await tapControl(page, 'Settings');
  return page;
}

async function signInAndListCharacters(page: Page) {
  await tapControl(page, /^Sign in/);
  await page.getByLabel('Email', { exact: true }).fill(EMAIL);
  await tapControl(page, 'Send code');
  await page.getByLabel('Six-digit code').fill(await server.readCode(EMAIL));
  await page.getByText(/^Last synced/).waitFor();
  await tapControl(page, 'Back');
  await tapControl(page, 'Characters', 'tab');
}

test('a rename made offline clears the banner and appears on a second device after reconnecting', async () => {
  const phone = await openSettings({ characters: [WIZARD] });
  await tapControl(phone, 'Get Castquill Plus');
  await tapControl(phone, /^Subscribe/);
  await phone.getByText('Yearly plan').waitFor();
  await signInAndListCharacters(phone);
  const tablet = await openSettings();
  await signInAndListCharacters(tablet);
  await findControl(tablet, /^Maelis,/).waitFor();

  await tapControl(phone, /^Maelis,/);
  await phone.context().setOffline(true);
  await tapControl(phone, 'More actions');
  await tapControl(phone, /^Rename/);
  await phone.getByLabel('Name', { exact: true }).fill('Maelis the Gray');
  await tapControl(phone, 'Save');
  await findControl(phone, BANNER_TEXT).waitFor();
  expect(await findControl(tablet, /^Maelis the Gray,/).count()).toBe(0);

  await phone.context().setOffline(false);
  await expect.poll(() => phone.getByText(BANNER_TEXT).count()).toBe(0);
  // Nothing touches the second device, so only the WebSocket can have made it pull.
  await expect.poll(() => findControl(tablet, /^Maelis the Gray,/).count()).toBe(1);
});
