import { describe, expect, it, vi } from 'vitest';

import type { StoredData } from '@/dev/stored-data';
import type { PlayCommand } from '@/rules';
import { openStore } from '@/store';
import { updateCharacter } from '@/store/characters';
import { getRecordKey } from '@/store/persistence/format';
import { addAdjustment } from '@/store/play/customizations';
import {
  MAX_LOG_LENGTH,
  passConcentrationSave,
  selectCanUndo,
  selectConcentrationDc,
  selectPlayLog,
} from '@/store/play/log';
import { selectPlaySheet, selectPlayState } from '@/store/play/selectors';
import { DOUBLE_TAP_INTERVAL_MS, executePlayCommand, undoPlayCommand } from '@/store/play/thunks';
import { buildCharacter } from '@/tests/support/build-character';
import { openTestStore } from '@/tests/support/test-services';

/** 18 HP. */
const CLERIC = buildCharacter({ classLevels: { cleric: 3 }, preparedSpellIds: { cleric: ['bless'] } });
const SPEND_SLOT: PlayCommand = { type: 'adjustSlots', slot: { kind: 'slot', level: 1 }, delta: -1 };

const damage = (amount: number): PlayCommand => ({ type: 'damage', amount });

async function openPlayStore(data: StoredData = { characters: [CLERIC] }) {
  const clock = { time: Date.parse('2026-06-01') };
  const { store, services } = await openTestStore(data, { getTime: () => clock.time });
  const castableId = selectPlaySheet(store.getState(), CLERIC.id)!.spells[0].id;
  const castBless: PlayCommand = { type: 'cast', castableId, payment: { kind: 'slot', level: 1 } };
  return {
    store,
    services,
    clock,
    castBless,
    execute: (...commands: PlayCommand[]) =>
      commands.forEach((command) => store.dispatch(executePlayCommand(CLERIC.id, command))),
    undo: () => store.dispatch(undoPlayCommand(CLERIC.id)),
    flushWrites: () => store.dispatch((_dispatch, _getState, { flushWrites }) => flushWrites()),
    getPlayState: () => selectPlayState(store.getState(), CLERIC.id)!,
    getSheet: () => selectPlaySheet(store.getState(), CLERIC.id),
    getDc: () => selectConcentrationDc(store.getState(), CLERIC.id),
  };
}

describe('saving', () => {
  it('keeps the play state across a restart', async () => {
    const { services, execute, flushWrites } = await openPlayStore();
    execute(damage(5));
    await flushWrites();
    expect(selectPlayState((await openStore(services)).getState(), CLERIC.id)?.hp).toBe(13);
  });

  it("writes only that character's play state when a slot is spent", async () => {
    const { services, execute, flushWrites } = await openPlayStore();
    const multiSet = vi.spyOn(services.storage, 'multiSet');
    execute(SPEND_SLOT);
    await flushWrites();
    expect(multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key))).toEqual([
      getRecordKey('playState', CLERIC.id),
    ]);
  });

  it('keeps the same sheet when a slot is spent', async () => {
    const { execute, getSheet } = await openPlayStore();
    const sheet = getSheet();
    execute(SPEND_SLOT);
    expect(getSheet()).toBe(sheet);
  });

  it('refuses a character that a lapsed subscription made read-only', async () => {
    const olderCharacter = { ...CLERIC, id: 'older', createdAt: '2020-01-01T00:00:00.000Z' };
    const { execute, getPlayState } = await openPlayStore({ characters: [olderCharacter, CLERIC] });
    execute(damage(5));
    expect(getPlayState().hp).toBe(18);
  });

  it('clamps a stored state that exceeds the sheet', async () => {
    const playState = { ...(await openPlayStore()).getPlayState(), hp: 99 };
    expect((await openPlayStore({ characters: [CLERIC], playStates: [playState] })).getPlayState().hp).toBe(18);
  });
});

describe('a repeated cast', () => {
  it('spends once within the double-tap interval', async () => {
    const { execute, castBless, getPlayState } = await openPlayStore();
    execute(castBless, castBless);
    expect(getPlayState().slotsUsed[1]).toBe(1);
  });

  it('spends again after it', async () => {
    const { execute, castBless, clock, getPlayState } = await openPlayStore();
    execute(castBless);
    clock.time += DOUBLE_TAP_INTERVAL_MS;
    execute(castBless);
    expect(getPlayState().slotsUsed[1]).toBe(2);
  });
});

describe('concentration saves', () => {
  it('are due at DC 10 when Temporary HP absorb 4 damage', async () => {
    const { execute, castBless, getDc } = await openPlayStore();
    execute(castBless, { type: 'setTemporaryHp', amount: 5 }, damage(4));
    expect(getDc()).toBe(10);
  });

  it('queue up, one for each hit', async () => {
    const { store, execute, castBless, getDc } = await openPlayStore();
    execute(castBless, { type: 'setTemporaryHp', amount: 50 }, damage(4), damage(30));
    store.dispatch(passConcentrationSave(CLERIC.id));
    expect(getDc()).toBe(15);
  });

  it('are not due at 0 HP', async () => {
    const { execute, castBless, getDc } = await openPlayStore();
    execute(castBless, damage(18));
    expect(getDc()).toBeUndefined();
  });

  it('are withdrawn when the damage is undone', async () => {
    const { execute, castBless, undo, getDc } = await openPlayStore();
    execute(castBless, damage(4));
    undo();
    expect(getDc()).toBeUndefined();
  });
});

describe('undo', () => {
  it('restores both the condition and the concentration that it ended', async () => {
    const { execute, castBless, undo, getPlayState } = await openPlayStore();
    execute(castBless, { type: 'addCondition', conditionId: 'stunned' });
    undo();
    expect(getPlayState()).toMatchObject({ conditions: [], concentratingOn: 'bless' });
  });

  it('goes back several steps, through a rest', async () => {
    const { execute, undo, getPlayState } = await openPlayStore();
    execute(damage(5), SPEND_SLOT, { type: 'longRest' });
    undo();
    undo();
    expect([getPlayState().hp, getPlayState().slotsUsed[1]]).toEqual([13, 0]);
  });

  it('takes back a death', async () => {
    const { execute, undo, getPlayState } = await openPlayStore();
    execute(damage(99));
    undo();
    expect(getPlayState()).toMatchObject({ hp: 18, lifeStatus: 'alive' });
  });

  it('stamps the restored state as newer, so that sync keeps it', async () => {
    const { execute, undo, getPlayState } = await openPlayStore();
    execute(damage(5));
    const damagedAt = getPlayState().updatedAt;
    undo();
    expect(getPlayState().updatedAt > damagedAt).toBe(true);
  });

  it('stops at a change made outside Play', async () => {
    const { store, execute, undo } = await openPlayStore();
    execute(damage(5));
    store.dispatch(
      updateCharacter(CLERIC.id, (character) => ({
        ...character,
        levels: [...character.levels, { classId: 'cleric' }],
      })),
    );
    execute(damage(1));
    undo();
    expect(selectCanUndo(store.getState(), CLERIC.id)).toBe(false);
  });

  it('still works after the player adds a bonus', async () => {
    const { store, execute } = await openPlayStore();
    execute(damage(5));
    store.dispatch(addAdjustment(CLERIC.id, { target: 'ac', label: 'Cover', value: 2 }));
    expect(selectCanUndo(store.getState(), CLERIC.id)).toBe(true);
  });
});

describe('the log', () => {
  it('says what happened and what changed', async () => {
    const { store, execute, castBless } = await openPlayStore();
    execute(castBless);
    expect(selectPlayLog(store.getState(), CLERIC.id).entries).toMatchObject([
      { title: 'Cast Bless', changes: ['Level 1 slots 4 → 3', 'Concentration on Bless starts'] },
    ]);
  });

  it('leaves out a command that the rules refuse', async () => {
    const { store, execute } = await openPlayStore();
    execute({ type: 'heal', amount: 5 });
    expect(selectPlayLog(store.getState(), CLERIC.id).entries).toEqual([]);
  });

  it('drops its oldest entry when full', async () => {
    const { store, execute } = await openPlayStore();
    for (let amount = 1; amount <= MAX_LOG_LENGTH + 1; amount += 1) execute({ type: 'setTemporaryHp', amount });
    const { entries } = selectPlayLog(store.getState(), CLERIC.id);
    expect([entries.length, entries[0].title]).toEqual([MAX_LOG_LENGTH, 'Gained 2 Temporary HP']);
  });
});
