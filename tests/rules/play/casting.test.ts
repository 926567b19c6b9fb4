import { describe, expect, it } from 'vitest';

import { listCastOptions, type CastOption, type PlayCommand, type SpellPayment } from '@/rules';
import {
  castWithSlot,
  getCastableId,
  startConcentratingCleric,
  startPlay,
  type PlayFixture,
} from '@/tests/rules/play/support';

function getOptions(play: PlayFixture, spellId: string): CastOption[] {
  const castable = play.sheet.spells.find(({ spell }) => spell.id === spellId);
  return castable ? listCastOptions(play.playState, play.sheet, castable) : [];
}

function getLegalPayments(play: PlayFixture, spellId: string): SpellPayment[] {
  return getOptions(play, spellId)
    .filter(({ disabledReason }) => !disabledReason)
    .map(({ payment }) => payment);
}

function cast(play: PlayFixture, spellId: string, payment: SpellPayment): PlayFixture {
  return play.run({ type: 'cast', castableId: getCastableId(play, spellId), payment });
}

function startWizard(equippedItemIds: string[] = []): PlayFixture {
  return startPlay(
    { classLevels: { wizard: 3 }, equippedItemIds },
    {
      selections: { 'wizard/cantrips': ['fire-bolt'] },
      copiedSpellIds: { wizard: ['detect-magic', 'mage-armor', 'scorching-ray'] },
      preparedSpellIds: { wizard: ['mage-armor', 'scorching-ray'] },
    },
  );
}

function startSage(classId: string): PlayFixture {
  const options = { classLevels: { [classId]: 1 }, backgroundId: 'sage' };
  const spellChoice = startPlay(options).sheet.choices.find(
    ({ definition }) => definition.kind === 'spell' && definition.filter.minLevel === 1 && definition.freeUses,
  );
  return startPlay(options, { selections: { [spellChoice?.id ?? '']: ['shield'] } });
}

describe('cast options', () => {
  it("offer only slots of at least the spell's level", () => {
    expect(getLegalPayments(startWizard(), 'scorching-ray')).toEqual([{ kind: 'slot', level: 2 }]);
  });

  it('say why a spent level is disabled', () => {
    const play = startWizard().run({ type: 'adjustSlots', slot: { kind: 'slot', level: 2 }, delta: -2 });
    expect(getOptions(play, 'scorching-ray')[0].disabledReason).toBe('No slots left');
  });

  it("offer only the ritual for an unprepared ritual in a Wizard's spellbook", () => {
    expect(getLegalPayments(startWizard(), 'detect-magic')).toEqual([{ kind: 'ritual' }]);
  });

  it('offer no ritual that a Cleric has not prepared', () => {
    expect(getOptions(startConcentratingCleric(), 'detect-magic')).toEqual([]);
  });

  it('are all disabled in armor without training', () => {
    expect(getOptions(startWizard(['chain-mail']), 'fire-bolt')[0].disabledReason).toMatch(/^No spellcasting/);
  });

  it('are all disabled while Incapacitated', () => {
    const stun: PlayCommand = { type: 'addCondition', conditionId: 'stunned' };
    expect(getLegalPayments(startWizard().run(stun), 'mage-armor')).toEqual([]);
  });
});

describe('casting', () => {
  it('spends nothing for a cantrip', () => {
    const play = startWizard();
    expect(cast(play, 'fire-bolt', { kind: 'cantrip' }).playState).toEqual(play.playState);
  });

  it('spends no slot for a ritual', () => {
    const { playState } = cast(startWizard(), 'detect-magic', { kind: 'ritual' });
    expect(playState).toMatchObject({ concentratingOn: 'detect-magic', slotsUsed: Array(10).fill(0) });
  });

  it('refuses a slot below the level of the spell', () => {
    const play = startWizard();
    expect(castWithSlot(play, 'scorching-ray', 1).playState).toBe(play.playState);
  });

  it('pays for a Paladin spell with a pact slot', () => {
    const play = startPlay({ classLevels: { paladin: 5, warlock: 1 } }, { preparedSpellIds: { paladin: ['bless'] } });
    const { playState } = cast(play, 'bless', { kind: 'pact' });
    expect(playState).toMatchObject({ pactUsed: 1, slotsUsed: Array(10).fill(0) });
  });

  it('switches on the effect of a spell cast on oneself', () => {
    expect(castWithSlot(startWizard(), 'mage-armor', 1).sheet.computedValues.ac.total).toBe(13);
  });

  it('leaves the effect off for a spell cast on someone else', () => {
    expect(cast(startWizard(), 'mage-armor', { kind: 'slot', level: 1 }).sheet.computedValues.ac.total).toBe(10);
  });

  it('replaces a concentration spell and its effect', () => {
    const { playState } = castWithSlot(startConcentratingCleric(), 'shield-of-faith', 1);
    expect(playState.concentratingOn).toBe('shield-of-faith');
    expect(playState.activeEffects.map(({ id }) => id)).toEqual(['shield-of-faith']);
  });

  it("takes a Sage Wizard's first Shield from the free use and the second from a slot", () => {
    const play = startSage('wizard');
    const [firstPayment] = getLegalPayments(play, 'shield');
    expect(firstPayment.kind).toBe('free');
    expect(getLegalPayments(cast(play, 'shield', firstPayment), 'shield')).toEqual([{ kind: 'slot', level: 1 }]);
  });

  it('lets a Sage Fighter cast Shield with the free use', () => {
    expect(getLegalPayments(startSage('fighter'), 'shield')).toMatchObject([{ kind: 'free' }]);
  });
});
