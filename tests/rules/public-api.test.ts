import { describe, expect, it } from 'vitest';

import { officialContent } from '@/data/content';
import { applyDamage, applyLongRest, applyShortRest, createPlayState, deriveSheet } from '@/rules';
import { buildCharacter } from '@/tests/support/build-character';
import type { PlayState } from '@/types/play-state';

describe('with a sheet derived without a play state', () => {
  const sheet = deriveSheet(buildCharacter({ classLevels: { barbarian: 1 } }), officialContent);
  const ragingState: PlayState = { ...createPlayState(sheet), activeEffects: [{ id: 'rage', sourceKind: 'action' }] };

  it('applyDamage needs no options', () => {
    expect(applyDamage(createPlayState(sheet), sheet, 8).hp).toBe(4);
  });

  it('applyDamage ends Rage at 0 HP', () => {
    expect(applyDamage(ragingState, sheet, 12).activeEffects).toEqual([]);
  });

  it.each([applyShortRest, applyLongRest])('%o ends Rage', (applyRest) => {
    expect(applyRest(ragingState, sheet).activeEffects).toEqual([]);
  });

  it.each([applyShortRest, applyLongRest])('%o cannot start at 0 HP', (applyRest) => {
    const playState = { ...createPlayState(sheet), hp: 0 };
    expect(applyRest(playState, sheet)).toBe(playState);
  });
});
