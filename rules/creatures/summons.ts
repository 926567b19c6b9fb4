import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { readTotal, resolveAbility, resolveAmount } from '@/rules/amounts';
import { resolveStatBlock, type Summoner } from '@/rules/creatures/stat-block';
import type { Companion, Creature, SummonDef } from '@/types/creature';
import type { Sheet } from '@/types/sheet';
import type { StatBlock } from '@/types/stat-block';

/** One casting of a spell, or one use of an action, that summons. */
export type SummonCasting = Pick<
  Companion,
  'summonId' | 'slotLevel' | 'spellAbility' | 'classId' | 'isOwnConcentration'
>;

/** What a casting lets the player summon. */
export interface SummonOffer {
  definition: SummonDef;
  capacity: number;
  forms: { statBlock: StatBlock; cost: number }[];
}

export interface ResolvedCompanion extends Companion {
  /** "Owl", or "Skeleton 2" for the second of its form. */
  name: string;
  definition: SummonDef;
  statBlock: StatBlock;
}

function resolveSummonedForm(
  sheet: Sheet,
  definition: SummonDef,
  creature: Creature,
  casting: SummonCasting,
): StatBlock {
  const { slotLevel, spellAbility, classId } = casting;
  const { empowerment, beastType } = definition;
  const isEmpowered = empowerment !== undefined && sheet.invocationIds.includes(empowerment.invocationId);
  const casterId = classId ?? resolveAbility('spellcasting', sheet, spellAbility);
  const summoner: Summoner = {
    scope: sheet,
    slotLevel,
    spellAbility,
    attackBonus: sheet.computedValues[`spell.attack.${casterId}`]?.modifier ?? 0,
    saveDc: readTotal(sheet, `save.dc.${casterId}`),
    overridesSaveDc: isEmpowered,
  };
  return {
    ...resolveStatBlock(creature, summoner),
    creatureType: (creature.creatureType === 'Beast' && beastType) || creature.creatureType,
    traits: [...(creature.traits ?? []), ...(isEmpowered ? [empowerment.trait] : [])],
  };
}

export function findSummonOffer(sheet: Sheet, casting: SummonCasting): SummonOffer | undefined {
  const definition = sheet.bestiary.summons.get(casting.summonId);
  if (!definition) return undefined;
  const capacity = Math.max(0, resolveAmount(definition.capacity ?? 1, sheet, casting));
  const forms = definition.forms.flatMap(({ creatureId, cost = 1, minSlotLevel = 0, requiresInvocationId }) => {
    const creature = sheet.bestiary.creatures.get(creatureId);
    const hasInvocation = !requiresInvocationId || sheet.invocationIds.includes(requiresInvocationId);
    if (!creature || !hasInvocation || casting.slotLevel < minSlotLevel || cost > capacity) return [];
    return [{ statBlock: resolveSummonedForm(sheet, definition, creature, casting), cost }];
  });
  return { definition, capacity, forms };
}

/** Returns Infinity when `creatureIds` holds a form that `offer` lacks. */
export function calculateSummonCost({ forms }: SummonOffer, creatureIds: string[]): number {
  return sumBy(creatureIds, (id) => forms.find(({ statBlock }) => statBlock.id === id)?.cost ?? Infinity);
}

/** `creatureIds` has one entry for each creature. */
export function isLegalSummon(offer: SummonOffer, creatureIds: string[]): boolean {
  const isMixed = uniq(creatureIds).length > 1;
  return calculateSummonCost(offer, creatureIds) <= offer.capacity && !(isMixed && offer.definition.isSingleForm);
}

/** Whether `offer` leaves the player anything to decide. */
export function needsSummonInput({ definition, capacity, forms }: SummonOffer): boolean {
  return forms.length > 1 || (forms.length === 1 && (capacity > 1 || definition.isOptional === true));
}

/** Returns undefined when the content no longer has the companion's summon or form. */
function resolveCompanion(sheet: Sheet, companion: Companion): ResolvedCompanion | undefined {
  const definition = sheet.bestiary.summons.get(companion.summonId);
  const creature = sheet.bestiary.creatures.get(companion.creatureId);
  if (!definition || !creature) return undefined;
  const statBlock = resolveSummonedForm(sheet, definition, creature, companion);
  const name = companion.ordinal > 1 ? `${creature.name} ${companion.ordinal}` : creature.name;
  return { ...companion, hp: Math.min(companion.hp, statBlock.hp), name, definition, statBlock };
}

export function listCompanions(sheet: Sheet, companions: Companion[] = []): ResolvedCompanion[] {
  return companions.flatMap((companion) => resolveCompanion(sheet, companion) ?? []);
}
