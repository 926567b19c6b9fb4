import { clampCount } from '@/rules/play/counts';
import { getMaxHp } from '@/rules/play/create-play-state';
import { addDeathSaveFailures } from '@/rules/play/death-saves';
import { getDamageTaken } from '@/rules/play/defenses';
import { markAlive, markDead, markDying } from '@/rules/play/life-status';
import type { DamageType } from '@/types/game';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

export interface DamageOptions {
  damageType?: DamageType;
  /** Matters only at 0 HP, where it costs two death saves. */
  isCritical?: boolean;
}

export function applyDamage(
  playState: PlayState,
  sheet: Sheet,
  damageAmount: number,
  options: DamageOptions = {},
): PlayState {
  const damageTaken = getDamageTaken(sheet, clampCount(damageAmount), options.damageType);
  if (damageTaken === 0 || playState.lifeStatus === 'dead') return playState;

  const absorbedDamage = Math.min(playState.tempHp, damageTaken);
  const hpLoss = damageTaken - absorbedDamage;
  const nextState = { ...playState, tempHp: playState.tempHp - absorbedDamage };
  if (hpLoss < playState.hp) return { ...nextState, hp: playState.hp - hpLoss };
  if (hpLoss - playState.hp >= getMaxHp(sheet)) return markDead(nextState, sheet);

  const dyingState = markDying(nextState, sheet);
  return playState.hp > 0 ? dyingState : addDeathSaveFailures(dyingState, sheet, options.isCritical ? 2 : 1);
}

/** Healing does nothing for the dead. */
export function applyHealing(playState: PlayState, sheet: Sheet, healingAmount: number): PlayState {
  const hp = Math.min(getMaxHp(sheet), playState.hp + clampCount(healingAmount));
  return hp <= playState.hp || playState.lifeStatus === 'dead' ? playState : markAlive(playState, hp);
}

/** Temporary Hit Points never stack: the higher amount stays unless `replacesHigher` is set. */
export function setTemporaryHp(
  playState: PlayState,
  amount: number,
  options: { replacesHigher?: boolean } = {},
): PlayState {
  const tempHp = options.replacesHigher ? clampCount(amount) : Math.max(playState.tempHp, clampCount(amount));
  return tempHp === playState.tempHp || playState.lifeStatus === 'dead' ? playState : { ...playState, tempHp };
}
