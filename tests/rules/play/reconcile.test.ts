import { describe, expect, it } from 'vitest';

import { reconcilePlayState } from '@/rules';
import { startPlay, type PlayFixture } from '@/tests/rules/play/support';
import type { PlayState } from '@/types/play-state';

function startWizard(wizard: number): PlayFixture {
  return startPlay({ classLevels: { wizard } });
}

function changeLevel({ playState, sheet }: PlayFixture, level: number): PlayState {
  return reconcilePlayState(playState, sheet, startWizard(level).sheet);
}

describe('reconcilePlayState', () => {
  it('raises current HP by the gain in the maximum', () => {
    expect(changeLevel(startWizard(2).run({ type: 'damage', amount: 3 }), 3).hp).toBe(11);
  });

  it('clamps current HP to a lower maximum', () => {
    expect(changeLevel(startWizard(3), 2).hp).toBe(10);
  });

  it('keeps current HP that is under a lower maximum', () => {
    expect(changeLevel(startWizard(3).run({ type: 'damage', amount: 9 }), 2).hp).toBe(5);
  });

  it('clamps spent slots', () => {
    const play = startWizard(3).run({ type: 'adjustSlots', slot: { kind: 'slot', level: 1 }, delta: -4 });
    expect(changeLevel(play, 1).slotsUsed[1]).toBe(2);
  });

  it('does not revive the dead', () => {
    expect(changeLevel(startWizard(2).run({ type: 'damage', amount: 99 }), 3).hp).toBe(0);
  });

  it('returns the same object when nothing changes', () => {
    const play = startWizard(3);
    expect(changeLevel(play, 3)).toBe(play.playState);
  });
});
