import { beforeAll, expect, test } from 'vitest';

import { importBackup } from '@/store/backup/import';
import { selectCharacter, selectSheet } from '@/store/characters';
import { selectIsFavorite } from '@/store/favorites';
import { selectRecord } from '@/store/records/selectors';
import { listHomebrewNames, parseValidBackup } from '@/tests/store/backup/support';
import { openTestStore } from '@/tests/support/test-services';

// Players keep backups for years. When one of these tests fails, add a migration: the fixture never changes.

let device: Awaited<ReturnType<typeof openTestStore>>;

beforeAll(async () => {
  device = await openTestStore({ isPaid: true });
  await device.store.dispatch(importBackup(await parseValidBackup(), {}));
});

test("a version 1 file restores a character's text", () => {
  expect(selectCharacter(device.store.getState(), 'sample-maelis')?.biography).toBe(
    'Née à Château-Lune. “Quill first, sword second.” 🪶',
  );
});

test('a version 1 file restores the play state', () => {
  expect(selectRecord(device.store.getState(), 'playState', 'sample-maelis')).toMatchObject({
    hp: 22,
    slotsUsed: [0, 2, 1, 0, 0, 0, 0, 0, 0, 0],
    conditions: ['poisoned'],
  });
});

test('a version 1 file restores the portrait', async () => {
  const portraitId = selectCharacter(device.store.getState(), 'sample-maelis')?.portraitId ?? '';

  expect(await device.services.portraits.read(portraitId)).toMatch(/^\/9j\//);
});

test('a version 1 file restores a character that is built on homebrew', () => {
  const sheet = selectSheet(device.store.getState(), 'sample-zoe');

  expect(sheet?.classes).toMatchObject([{ name: 'Fighter', level: 5, subclassName: 'Banner Duelist' }]);
  // Fighter 5 with Constitution 14 has 44, and the homebrew background's feat adds 2 for each level.
  expect(sheet?.computedValues['hp.max'].total).toBe(54);
});

test('a version 1 file restores all homebrew', () => {
  expect(listHomebrewNames(device.store)).toHaveLength(8);
});

test('a version 1 file restores favorites', () => {
  expect(selectIsFavorite(device.store.getState(), 'spell', 'fireball')).toBe(true);
});
