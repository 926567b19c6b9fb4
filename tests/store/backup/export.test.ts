import { expect, test } from 'vitest';

import { exportCharacter, exportEverything, exportHomebrew } from '@/store/backup/export';
import { MAX_BACKUP_BYTES } from '@/store/backup/format';
import { removeCharacter, updateCharacter } from '@/store/characters';
import { openStoreWithBackup, parseValidBackup } from '@/tests/store/backup/support';
import { createFileName } from '@/utils/backup/file-name';

const backup = await parseValidBackup();

async function openDevice() {
  const { store, services } = await openStoreWithBackup(backup, { isPaid: false });
  return { store, services, readSharedBackup: () => parseValidBackup(services.files.sharedFiles[0].json) };
}

test('a character is exported with only the homebrew that it uses, directly or not', async () => {
  const { store, readSharedBackup } = await openDevice();

  await store.dispatch(exportCharacter('sample-zoe'));

  const ids = (await readSharedBackup()).homebrew.map(({ id }) => id);
  expect(ids.sort()).toEqual(['banner-duelist', 'ironroot-vigor', 'lighthouse-keeper', 'mothkin']);
});

test('a character is exported with its play state and portrait', async () => {
  const { store, readSharedBackup } = await openDevice();

  await store.dispatch(exportCharacter('sample-maelis'));

  expect(await readSharedBackup()).toMatchObject({ playStates: [backup.playStates[0]], portraits: backup.portraits });
});

test('a homebrew background is exported with its homebrew feat', async () => {
  const { store, readSharedBackup } = await openDevice();

  await store.dispatch(exportHomebrew('lighthouse-keeper'));

  expect((await readSharedBackup()).homebrew.map(({ id }) => id)).toEqual(['lighthouse-keeper', 'ironroot-vigor']);
});

test('a full export leaves out deleted characters', async () => {
  const { store, readSharedBackup } = await openDevice();
  store.dispatch(removeCharacter('sample-maelis'));

  await store.dispatch(exportEverything());

  expect((await readSharedBackup()).characters.map(({ id }) => id)).toEqual(['sample-zoe']);
});

test('an exported file holds only ASCII', async () => {
  const { store, services } = await openDevice();

  await store.dispatch(exportEverything());

  expect(services.files.sharedFiles[0].json).toMatch(/^[\n -~]+$/);
});

test('a corrupt portrait is left out, so that the file can still be imported', async () => {
  const { store, services, readSharedBackup } = await openDevice();
  await services.portraits.write(Object.keys(backup.portraits)[0], '');

  await store.dispatch(exportEverything());

  expect((await readSharedBackup()).portraits).toEqual({});
});

test('a file too large to import again is not exported', async () => {
  const { store, services } = await openDevice();
  await services.portraits.write('huge', '/9j/' + 'A'.repeat(MAX_BACKUP_BYTES));
  store.dispatch(updateCharacter('sample-zoe', (character) => ({ ...character, portraitId: 'huge' })));

  await store.dispatch(exportEverything());

  expect(services.files.sharedFiles).toEqual([]);
  expect(JSON.stringify(store.getState().overlays)).toContain('25 MB');
});

test.each([
  ['Zoë Lampwick', 'Zoë Lampwick.pdf'],
  ['../../Maelis: 100%?', 'Maelis 100.pdf'],
  ['***', 'Unnamed.pdf'],
])('the title %j gives the file name %j', (title, expectedName) => {
  expect(createFileName(title, '.pdf')).toBe(expectedName);
});
