import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { CONDITION_IDS, DAMAGE_TYPES } from '@/constants/game';
import { officialContent } from '@/data/content';
import { createSampleCharacter } from '@/dev/sample-characters';
import { getMaxHp, type PlayCommand, type PlaySnapshot, type SlotRef, type SpellPayment } from '@/rules';
import { playStateSchema } from '@/store/schemas/play-state';
import { startPlayWith } from '@/tests/rules/play/support';
import type { Sheet } from '@/types/sheet';

const CLASS_LEVELS: Record<string, number>[] = [
  ...officialContent.classes.map(({ id }) => ({ [id]: 17 })),
  { warlock: 5, sorcerer: 5, barbarian: 2 },
  { wizard: 1 },
];

const EFFECT_SPELL_IDS = officialContent.spells.filter(({ activeEffect }) => activeEffect).map(({ id }) => id);

const amount = fc.integer({ min: -5, max: 60 });
const level = fc.integer({ min: 1, max: 9 });
const slot: fc.Arbitrary<SlotRef> = fc.oneof(
  fc.record({ kind: fc.constant('slot'), level }),
  fc.constant({ kind: 'pact' } as const),
);
const hitDie = fc.record({ size: fc.constantFrom(6, 8, 10, 12), roll: amount });

function createCommand<Type extends PlayCommand['type']>(
  type: Type,
  fields: Record<string, fc.Arbitrary<unknown>> = {},
) {
  return fc.record({ type: fc.constant(type), ...fields }) as fc.Arbitrary<PlayCommand>;
}

/** Legal and illegal commands alike. */
function createCommandArbitrary(sheet: Sheet): fc.Arbitrary<PlayCommand> {
  const pickId = (ids: string[]) => fc.constantFrom('unknown', ...ids);
  const resourceId = pickId(sheet.resources.map(({ id }) => id));
  const payment: fc.Arbitrary<SpellPayment> = fc.oneof(
    slot,
    fc.constant({ kind: 'ritual' } as const),
    fc.record({ kind: fc.constant('free'), resourceId }),
  );
  const cast = createCommand('cast', {
    castableId: pickId(sheet.spells.map(({ id }) => id)),
    payment,
    targetsSelf: fc.boolean(),
  });
  const action = createCommand('performAction', {
    actionId: pickId(sheet.actions.map(({ definition }) => definition.id)),
    chosenAmount: amount,
    slot,
    hitDie,
    recoveredSlotLevels: fc.array(level, { maxLength: 3 }),
    targetsSelf: fc.boolean(),
  });
  return fc.oneof(
    { arbitrary: cast, weight: 6 },
    { arbitrary: action, weight: 6 },
    {
      arbitrary: createCommand('damage', {
        amount,
        damageType: fc.constantFrom(...DAMAGE_TYPES),
        isCritical: fc.boolean(),
      }),
      weight: 4,
    },
    createCommand('heal', { amount }),
    createCommand('setTemporaryHp', { amount, replacesHigher: fc.boolean() }),
    createCommand('deathSave', { outcome: fc.constantFrom('success', 'failure', 'natural1', 'natural20') }),
    createCommand('setDeathSaveCount', { counter: fc.constantFrom('success', 'fail'), count: amount }),
    createCommand('stabilize'),
    createCommand('revive'),
    createCommand('endConcentration'),
    createCommand('addCondition', { conditionId: fc.constantFrom(...CONDITION_IDS) }),
    createCommand('removeCondition', { conditionId: fc.constantFrom(...CONDITION_IDS) }),
    createCommand('setExhaustion', { level: fc.integer({ min: -1, max: 7 }) }),
    createCommand('startEffect', {
      effect: fc.record({ id: pickId(EFFECT_SPELL_IDS), sourceKind: fc.constant('spell'), slotLevel: level }),
    }),
    createCommand('endEffect', { effectId: pickId(EFFECT_SPELL_IDS) }),
    createCommand('startTurn'),
    createCommand('adjustSlots', { slot, delta: fc.integer({ min: -5, max: 5 }) }),
    createCommand('adjustResource', { resourceId, delta: fc.integer({ min: -30, max: 30 }) }),
    createCommand('shortRest', { hitDice: fc.array(hitDie, { maxLength: 4 }) }),
    createCommand('longRest'),
  );
}

function expectInRange({ playState, sheet }: PlaySnapshot): void {
  expect(playStateSchema.safeParse(playState).error).toBeUndefined();
  expect(playState.hp).toBeLessThanOrEqual(getMaxHp(sheet));
  expect(playState.hp > 0).toBe(playState.lifeStatus === 'alive');
  expect(playState.pactUsed).toBeLessThanOrEqual(sheet.pactSlots.count);
  expect(
    playState.slotsUsed.filter(
      (usedCount, index) => usedCount > sheet.spellSlots[index] + playState.slotsCreated[index],
    ),
  ).toEqual([]);
  expect(sheet.resources.filter(({ id, max }) => playState.resourceUsed[id] > max)).toEqual([]);
  expect(sheet.hitDice.filter(({ size, count }) => playState.hitDiceUsed[size] > count)).toEqual([]);
  expect(
    playState.activeEffects.filter(
      ({ id, isOwnConcentration }) => isOwnConcentration && id !== playState.concentratingOn,
    ),
  ).toEqual([]);
  if (sheet.conditions.includes('incapacitated')) expect(playState.concentratingOn).toBeUndefined();
  if (playState.exhaustionLevel === 6) expect(playState.lifeStatus).toBe('dead');
  if (['alive', 'stable'].includes(playState.lifeStatus)) expect(playState.deathSaves).toEqual({ success: 0, fail: 0 });
}

it.each(CLASS_LEVELS)('no sequence of commands leaves a value out of range for %o', (classLevels) => {
  const initialPlay = startPlayWith(createSampleCharacter({ id: 'hero', name: 'Hero', classLevels }));
  const commandLists = fc.array(createCommandArbitrary(initialPlay.sheet), { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(commandLists, (commands) => {
      let play = initialPlay;
      for (const command of commands) {
        play = play.run(command);
        expectInRange(play);
      }
    }),
    { seed: 20240917, numRuns: 25 },
  );
});
