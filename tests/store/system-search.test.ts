import { expect, test, vi } from 'vitest';

import { officialContent } from '@/data/content';
import { openStore } from '@/store';
import { flushStorage } from '@/store/persistence/thunks';
import { updatePreferences } from '@/store/preferences';
import { saveRecords } from '@/store/records/thunks';
import { updateSystemSearch } from '@/store/system-search';
import { openTestStore } from '@/tests/support/test-services';

async function openIndexedStore() {
  const { store, services } = await openTestStore();
  await store.dispatch(updateSystemSearch());
  await store.dispatch(flushStorage());
  return { store, services, search: services.systemSearch };
}

test('every spell is indexed', async () => {
  const { search } = await openIndexedStore();

  expect(search.items).toHaveLength(339);
});

test('an item links to its spell', async () => {
  const { search } = await openIndexedStore();

  expect(search.items.find((item) => item.title === 'Fireball')?.url).toBe('castquill://spells/fireball');
});

test('a restart with the same spells does not index again', async () => {
  const { services, search } = await openIndexedStore();

  await (await openStore(services)).dispatch(updateSystemSearch());

  expect(search.replaceCount).toBe(1);
});

test('a new homebrew spell is indexed', async () => {
  const { store, search } = await openIndexedStore();
  const entry = { ...officialContent.spells[0], id: 'ink-lash', name: 'Ink Lash', source: 'homebrew' as const };

  store.dispatch(
    saveRecords([
      { kind: 'homebrew', record: { id: entry.id, updatedAt: entry.updatedAt, deleted: false, kind: 'spell', entry } },
    ]),
  );
  await store.dispatch(updateSystemSearch());

  expect(search.items.map((item) => item.title)).toContain('Ink Lash');
});

test('turning the setting off removes everything', async () => {
  const { store, search } = await openIndexedStore();

  store.dispatch(updatePreferences({ indexesSpells: false }));
  await store.dispatch(updateSystemSearch());

  expect(search.items).toEqual([]);
});

test('a failed run is repeated', async () => {
  const { store, services } = await openTestStore();
  vi.spyOn(services.crashReporter, 'reportError').mockReturnValue();
  vi.spyOn(services.systemSearch, 'replaceItems').mockRejectedValueOnce(new Error('The index is unavailable'));

  await store.dispatch(updateSystemSearch());
  await store.dispatch(updateSystemSearch());

  expect(services.systemSearch.items).toHaveLength(339);
});
