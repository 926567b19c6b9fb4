import type { AmountScope } from '@/rules/amounts';
import { listAllEffects } from '@/rules/play/active-effects';
import {
  computeValue,
  createModifierTerm,
  createTerm,
  findInactiveReason,
  isNumericEntry,
  resolveEffectAmount,
} from '@/rules/sheet/compute-value';
import type { SpellMatch } from '@/types/effect';
import type { Dice } from '@/types/game';
import type { CastableSpell, ResolvedRoll, Sheet, SourcedEffect, Term } from '@/types/sheet';
import type { SpellRoll } from '@/types/spell';

type SpellCast = Pick<CastableSpell, 'spell' | 'classId' | 'ability'>;

const CANTRIP_UPGRADE_LEVELS = [5, 11, 17];

function scaleDice(
  { dice, cantripScaling, perSlotLevel }: SpellRoll,
  tier: number,
  extraLevels: number,
): Dice | undefined {
  if (Array.isArray(cantripScaling)) return cantripScaling[tier - 1] ?? dice;
  if (!dice) return undefined;
  const extraCount = (cantripScaling === 'diceCount' ? tier : 0) + (perSlotLevel?.diceCount ?? 0) * extraLevels;
  return { count: dice.count + extraCount, size: dice.size };
}

/** Returns the spell's damage `dice` with the largest size that a `spell.damageDie` entry of `effects` gives them. */
export function upgradeSpellDice(dice: Dice, spellId: string, effects: SourcedEffect[], scope: AmountScope): Dice {
  const sizes = effects
    .filter(isNumericEntry)
    .filter(({ effect }) => effect.target === 'spell.damageDie' && effect.spellMatch?.spellId === spellId)
    .map((entry) => resolveEffectAmount(scope, entry));
  return { count: dice.count, size: Math.max(dice.size, ...sizes) };
}

function scaleRepeatCount(roll: SpellRoll, tier: number, extraLevels: number): number {
  const cantripExtra = roll.cantripScaling === 'repeatCount' ? tier : 0;
  return (roll.repeatCount ?? 1) + cantripExtra + (roll.perSlotLevel?.repeatCount ?? 0) * extraLevels;
}

function listSpellTerms({ spell, ability }: SpellCast, roll: SpellRoll, sheet: Sheet, extraLevels: number): Term[] {
  const terms: Term[] = [];
  const upcastBonus = (roll.perSlotLevel?.bonus ?? 0) * extraLevels;
  if (roll.bonus) terms.push(createTerm(spell.name, roll.bonus));
  if (upcastBonus) terms.push(createTerm('Higher-level slot', upcastBonus));
  if (roll.addsSpellcastingModifier) terms.push(createModifierTerm(sheet, ability));
  return terms;
}

function isSpellMatch({ spell, classId }: SpellCast, roll: SpellRoll, match: SpellMatch = {}): boolean {
  return (
    (match.classId ?? classId) === classId &&
    (match.school ?? spell.school) === spell.school &&
    (match.spellId ?? spell.id) === spell.id &&
    (!match.damageType || (roll.damageTypes ?? []).includes(match.damageType)) &&
    spell.level >= (match.minLevel ?? 0) &&
    spell.level <= (match.maxLevel ?? Infinity)
  );
}

/** Returns why a matching effect is listed on this roll without being added to it. */
function findRollLimit(
  cast: SpellCast,
  roll: SpellRoll,
  repeatCount: number,
  { effect }: SourcedEffect,
): string | undefined {
  const { activeEffect } = cast.spell;
  if (activeEffect && listAllEffects(activeEffect).some(({ op }) => op === 'attackOption')) {
    return 'The weapon deals this damage, not the spell';
  }
  if (effect.spellMatch?.damageType && (roll.damageTypes?.length ?? 0) > 1) {
    return `Only when it deals ${effect.spellMatch.damageType} damage`;
  }
  if (!('isOncePerCast' in effect) || !effect.isOncePerCast) return undefined;
  const firstRoll = cast.spell.rolls?.find(
    (other) => other.kind === roll.kind && isSpellMatch(cast, other, effect.spellMatch),
  );
  return repeatCount > 1 || roll !== firstRoll ? 'Add it to just one roll of the spell' : undefined;
}

/** Evaluates the spell's rolls for this character, cast at `slotLevel` (default: the spell's own level). */
export function resolveSpellRolls(cast: SpellCast, sheet: Sheet, slotLevel: number = cast.spell.level): ResolvedRoll[] {
  const { spell } = cast;
  const tier = CANTRIP_UPGRADE_LEVELS.filter((level) => sheet.level >= level).length;
  const extraLevels = Math.max(0, slotLevel - spell.level);

  return (spell.rolls ?? []).map((roll) => {
    const { kind, label, damageTypes = [] } = roll;
    const repeatCount = scaleRepeatCount(roll, tier, extraLevels);
    const effects = sheet.spellRollEffects
      .filter(({ effect }) => 'target' in effect && effect.target === `spell.${kind}`)
      .filter(({ effect }) => isSpellMatch(cast, roll, effect.spellMatch))
      .map((entry) => ({
        ...entry,
        slotLevel,
        owner: { spellAbility: entry.owner?.spellAbility ?? cast.ability },
        unmetReason: findInactiveReason(entry) ?? findRollLimit(cast, roll, repeatCount, entry),
      }));
    const spellTerms = listSpellTerms(cast, roll, sheet, extraLevels);
    const { total, terms, bonusDice } = computeValue(
      sheet,
      { label: spell.name, format: 'bonus', glossaryId: 'damage-roll', terms: spellTerms },
      effects,
    );
    let dice = scaleDice(roll, tier, extraLevels);
    if (dice && kind === 'damage') dice = upgradeSpellDice(dice, spell.id, sheet.spellRollEffects, sheet);
    return { kind, label, dice, bonus: total, terms, bonusDice, damageTypes, repeatCount };
  });
}
