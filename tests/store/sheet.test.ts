import { describe, expect, test } from 'vitest';

import { openStore } from '@/store';
import { selectCharacter, selectCharacters } from '@/store/characters';
import { duplicateCharacter } from '@/store/sheet/character-edits';
import { pickPortrait, removeCharacterAndPortrait, setPortrait } from '@/store/sheet/portraits';
import { addRecoverableVersion } from '@/store/sync/slice';
import { buildCharacter } from '@/tests/support/build-character';
import { openTestStore } from '@/tests/support/test-services';

const character = { ...buildCharacter({ classLevels: { fighter: 1 } }), portraitId: 'old' };

async function openStoreWithPortrait(pickPhoto: () => Promise<string | undefined> = async () => 'bmV3') {
  const context = await openTestStore(
    { isPaid: true, characters: [character] },
    { photoPicker: { pickPortrait: pickPhoto } },
  );
  await context.services.portraits.write('old', 'b2xk');
  return context;
}

describe('portraits', () => {
  test('a new photo replaces the previous file', async () => {
    const { store, services } = await openStoreWithPortrait();

    await store.dispatch(pickPortrait(character.id));

    const portraitId = selectCharacter(store.getState(), character.id)?.portraitId;
    expect(portraitId).not.toBe('old');
    expect(await services.portraits.listIds()).toEqual([portraitId]);
  });

  test('a picker failure is reported and keeps the portrait', async () => {
    const { store } = await openStoreWithPortrait(() => Promise.reject(new Error('Unreadable image')));

    await store.dispatch(pickPortrait(character.id));

    expect(store.getState().overlays.toastMessage).toMatch(/Couldn't use that photo/);
    expect(selectCharacter(store.getState(), character.id)?.portraitId).toBe('old');
  });

  test('deleting a character keeps a file that its copy uses', async () => {
    const { store, services } = await openStoreWithPortrait();
    store.dispatch(duplicateCharacter(character.id));

    await store.dispatch(removeCharacterAndPortrait(character.id));

    expect(await services.portraits.listIds()).toEqual(['old']);
  });

  test('deleting a character deletes a file that only it used', async () => {
    const { store, services } = await openStoreWithPortrait();

    await store.dispatch(removeCharacterAndPortrait(character.id));

    expect(await services.portraits.listIds()).toEqual([]);
  });

  test('removing a photo deletes its file', async () => {
    const { store, services } = await openStoreWithPortrait();

    await store.dispatch(setPortrait(character.id, undefined));

    expect(await services.portraits.listIds()).toEqual([]);
  });

  test('removing a photo keeps its file while the change is not in storage', async () => {
    const { store, services } = await openStoreWithPortrait();
    services.storage.remainingWriteCount = 0;

    await store.dispatch(setPortrait(character.id, undefined));

    expect(await services.portraits.listIds()).toEqual(['old']);
  });

  test('removing a photo keeps a file that a recoverable version uses', async () => {
    const { store, services } = await openStoreWithPortrait();
    const { id: recordId, name, updatedAt, portraitId } = character;
    const version = { id: 'version', recordId, name, summary: 'Fighter 1', updatedAt, portraitId, isSeen: false };
    store.dispatch(addRecoverableVersion({ ...version, kind: 'character' }));

    await store.dispatch(setPortrait(character.id, undefined));

    expect(await services.portraits.listIds()).toEqual(['old']);
  });

  test('removing a photo keeps a file that an unreadable record refers to', async () => {
    const { services } = await openStoreWithPortrait();
    services.storage.values.set('record/character/copy', '{"data":{"portraitId":"old",');
    const store = await openStore(services);

    await store.dispatch(setPortrait(character.id, undefined));

    expect(await services.portraits.listIds()).toEqual(['old']);
  });
});

describe('duplicateCharacter', () => {
  test('the free tier gets no copy', async () => {
    const { store } = await openTestStore({ characters: [character] });

    expect(store.dispatch(duplicateCharacter(character.id))).toBeUndefined();
  });

  test('a second copy gets a number', async () => {
    const { store } = await openTestStore({ isPaid: true, characters: [{ ...character, name: 'Pip' }] });
    store.dispatch(duplicateCharacter(character.id));

    expect(store.dispatch(duplicateCharacter(character.id))?.name).toBe('Pip (copy 2)');
  });

  test('a copy made while the clock is slow is listed after its original', async () => {
    const { store } = await openTestStore({ isPaid: true, characters: [character] }, { getTime: () => 0 });

    const copy = store.dispatch(duplicateCharacter(character.id));

    expect(selectCharacters(store.getState()).map(({ id }) => id)).toEqual([character.id, copy?.id]);
  });

  test('a long name is shortened without splitting a surrogate pair', async () => {
    const { store } = await openTestStore({ isPaid: true, characters: [{ ...character, name: '𠮷'.repeat(20) }] });

    expect(store.dispatch(duplicateCharacter(character.id))?.name).toBe(`${'𠮷'.repeat(16)} (copy)`);
  });
});
