import { listCreatureDefenses } from '@/rules/creatures/stat-block';
import {
  findSummonOffer,
  isLegalSummon,
  listCompanions,
  needsSummonInput,
  type ResolvedCompanion,
  type SummonCasting,
} from '@/rules/creatures/summons';
import { endConcentration } from '@/rules/play/concentration';
import { clampCount } from '@/rules/play/counts';
import { getDamageTaken } from '@/rules/play/defenses';
import type { Companion } from '@/types/creature';
import type { DamageType, RestKind } from '@/types/game';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

export interface CompanionHpInput {
  companionId: string;
  amount: number;
  damageType?: DamageType;
}

export function findCompanion(playState: PlayState, sheet: Sheet, companionId: string): ResolvedCompanion | undefined {
  return listCompanions(sheet, playState.companions).find(({ id }) => id === companionId);
}

/** Concentration ends with the last creature that it sustained, unless the spell also has an effect on the caster. */
export function removeCompanions(
  playState: PlayState,
  sheet: Sheet,
  shouldRemove: (companion: ResolvedCompanion) => boolean,
): PlayState {
  const { companions: currentCompanions = [], activeEffects } = playState;
  const removed = listCompanions(sheet, currentCompanions).filter(shouldRemove);
  if (removed.length === 0) return playState;

  const companions = currentCompanions.filter((companion) => !removed.some(({ id }) => id === companion.id));
  const wasSustained = removed.some(({ isOwnConcentration }) => isOwnConcentration);
  const isStillNeeded = [...companions, ...activeEffects].some(({ isOwnConcentration }) => isOwnConcentration);
  const nextState = { ...playState, companions };
  return wasSustained && !isStillNeeded ? endConcentration(nextState) : nextState;
}

/**
 * Adds one companion for each entry of `creatureIds`, which defaults to the only form when there is nothing to decide.
 * Returns `undefined` when the casting does not allow those creatures.
 */
export function summonCompanions(
  playState: PlayState,
  sheet: Sheet,
  casting: SummonCasting,
  creatureIds?: string[],
): PlayState | undefined {
  const offer = findSummonOffer(sheet, casting);
  if (!offer) return playState;
  const selectedIds = creatureIds ?? (needsSummonInput(offer) ? [] : offer.forms.map(({ statBlock }) => statBlock.id));
  if (!isLegalSummon(offer, selectedIds)) return undefined;
  if (selectedIds.length === 0) return playState;

  const { exclusiveGroup } = offer.definition;
  const nextState = removeCompanions(
    playState,
    sheet,
    ({ definition }) => exclusiveGroup !== undefined && definition.exclusiveGroup === exclusiveGroup,
  );
  const companions = [...(nextState.companions ?? [])];
  for (const { statBlock } of offer.forms) {
    for (const creatureId of selectedIds.filter((id) => id === statBlock.id)) {
      const ordinals = companions.filter((entry) => entry.creatureId === creatureId).map((entry) => entry.ordinal);
      const ordinal = Math.max(0, ...ordinals) + 1;
      companions.push({ ...casting, id: `${creatureId}/${ordinal}`, creatureId, ordinal, hp: statBlock.hp });
    }
  }
  return { ...nextState, companions };
}

export function dismissCompanion(playState: PlayState, sheet: Sheet, companionId: string): PlayState {
  return removeCompanions(playState, sheet, ({ id }) => id === companionId);
}

function setCompanionHp(playState: PlayState, companion: ResolvedCompanion, amount: number): PlayState {
  const hp = clampCount(amount, companion.statBlock.hp);
  if (hp === companion.hp) return playState;
  const updateCompanion = (entry: Companion): Companion => (entry.id === companion.id ? { ...entry, hp } : entry);
  return { ...playState, companions: playState.companions?.map(updateCompanion) };
}

export function damageCompanion(playState: PlayState, sheet: Sheet, input: CompanionHpInput): PlayState {
  const companion = findCompanion(playState, sheet, input.companionId);
  if (!companion) return playState;
  const { id, hp, definition, statBlock } = companion;
  const defenses = listCreatureDefenses(statBlock);
  const damageTaken = getDamageTaken({ defenses }, clampCount(input.amount), input.damageType);
  if (damageTaken === 0) return playState;
  const isRemoved = definition.endsOnDamage || (damageTaken >= hp && !definition.remainsAtZeroHp);
  return isRemoved ? dismissCompanion(playState, sheet, id) : setCompanionHp(playState, companion, hp - damageTaken);
}

export function healCompanion(playState: PlayState, sheet: Sheet, input: CompanionHpInput): PlayState {
  const companion = findCompanion(playState, sheet, input.companionId);
  return companion ? setCompanionHp(playState, companion, companion.hp + clampCount(input.amount)) : playState;
}

/** Removes the companions that the rest outlasts. A Long Rest also heals those above 0 HP. */
export function restCompanions(playState: PlayState, sheet: Sheet, restKind: RestKind): PlayState {
  const nextState = removeCompanions(
    playState,
    sheet,
    ({ definition: { endsOn } }) => endsOn === 'short' || endsOn === restKind,
  );
  if (restKind === 'short') return nextState;
  return listCompanions(sheet, nextState.companions)
    .filter(({ hp }) => hp > 0)
    .reduce((state, companion) => setCompanionHp(state, companion, companion.statBlock.hp), nextState);
}
