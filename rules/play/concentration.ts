import { endMatchingEffects, removeActiveEffects } from '@/rules/play/active-effects';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';
import type { Spell } from '@/types/spell';

const MIN_CONCENTRATION_DC = 10;
const MAX_CONCENTRATION_DC = 30;

/** `damageTaken` is counted after resistance and includes what Temporary Hit Points absorbed. */
export function getConcentrationDc(damageTaken: number): number {
  return Math.min(MAX_CONCENTRATION_DC, Math.max(MIN_CONCENTRATION_DC, Math.floor(damageTaken / 2)));
}

export function findKnownSpell(sheet: Sheet, spellId: string | undefined): Spell | undefined {
  return sheet.spells.find(({ spell }) => spell.id === spellId)?.spell;
}

export function endConcentration(playState: PlayState): PlayState {
  if (playState.concentratingOn === undefined) return playState;
  const { concentratingOn: _spellId, concentrationSlotLevel: _slotLevel, ...nextState } = playState;
  nextState.companions &&= nextState.companions.filter(({ isOwnConcentration }) => !isOwnConcentration);
  return removeActiveEffects(nextState, ({ isOwnConcentration }) => isOwnConcentration === true);
}

/** Ends what a creature cannot keep up while Incapacitated. */
export function applyIncapacitation(playState: PlayState, sheet: Sheet): PlayState {
  const isUnconscious = playState.hp === 0 || sheet.conditions.includes('unconscious');
  return endMatchingEffects(endConcentration(playState), sheet, (definition) =>
    Boolean(definition?.endsWhenIncapacitated || (isUnconscious && definition?.endsWhenUnconscious)),
  );
}
