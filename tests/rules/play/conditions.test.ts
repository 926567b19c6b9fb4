import { describe, expect, it } from 'vitest';

import { startConcentratingCleric, startPlay, type PlayFixture } from '@/tests/rules/play/support';

function startWizard(): PlayFixture {
  return startPlay({ classLevels: { wizard: 3 }, abilities: { int: 16 } });
}

describe('conditions', () => {
  it.each(['incapacitated', 'stunned', 'paralyzed', 'petrified', 'unconscious'] as const)(
    'end concentration on becoming %s',
    (conditionId) => {
      const { playState } = startConcentratingCleric().run({ type: 'addCondition', conditionId });
      expect(playState.concentratingOn).toBeUndefined();
    },
  );

  it('keep concentration on becoming Poisoned', () => {
    const { playState } = startConcentratingCleric().run({ type: 'addCondition', conditionId: 'poisoned' });
    expect(playState.concentratingOn).toBe('bless');
  });

  it('are listed once', () => {
    const command = { type: 'addCondition', conditionId: 'prone' } as const;
    expect(startWizard().run(command, command).playState.conditions).toEqual(['prone']);
  });

  it('are refused when the character is immune', () => {
    const paladin = startPlay({ classLevels: { paladin: 10 } });
    expect(paladin.run({ type: 'addCondition', conditionId: 'frightened' }).playState.conditions).toEqual([]);
  });
});

describe('Exhaustion', () => {
  it('lowers Speed and spell attacks at level 2, and not the save DC', () => {
    const { computedValues } = startWizard().run({ type: 'setExhaustion', level: 2 }).sheet;
    expect(computedValues['speed.walk'].total).toBe(20);
    expect(computedValues['spell.attack.wizard'].total).toBe(1);
    expect(computedValues['save.dc.wizard'].total).toBe(13);
  });

  it('kills at level 6', () => {
    expect(startWizard().run({ type: 'setExhaustion', level: 6 }).playState.lifeStatus).toBe('dead');
  });

  it('drops by 1 on revival', () => {
    const { playState } = startWizard().run({ type: 'setExhaustion', level: 6 }, { type: 'revive' });
    expect(playState).toMatchObject({ hp: 1, lifeStatus: 'alive', exhaustionLevel: 5 });
  });
});

describe('active effects', () => {
  const AID = { id: 'aid', sourceKind: 'spell', slotLevel: 3 } as const;

  it('raise current HP with the maximum', () => {
    expect(startWizard().run({ type: 'damage', amount: 4 }, { type: 'startEffect', effect: AID }).playState.hp).toBe(
      20,
    );
  });

  it('clamp current HP when the maximum falls back', () => {
    const { playState } = startWizard().run(
      { type: 'startEffect', effect: AID },
      { type: 'endEffect', effectId: 'aid' },
    );
    expect(playState.hp).toBe(14);
  });

  it('do not stack with themselves', () => {
    const { playState } = startWizard().run({ type: 'startEffect', effect: AID }, { type: 'startEffect', effect: AID });
    expect(playState.hp).toBe(24);
  });

  it("outlast the character's concentration when an ally cast them", () => {
    const { playState } = startConcentratingCleric().run(
      { type: 'startEffect', effect: { id: 'haste', sourceKind: 'spell' } },
      { type: 'endConcentration' },
    );
    expect(playState.activeEffects.map(({ id }) => id)).toEqual(['haste']);
  });
});
