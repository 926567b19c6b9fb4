import { ABILITY_NAMES } from '@/constants/labels';
import { clampMagnitude, readModifier, readTotal, resolveAmount, type AmountScope } from '@/rules/amounts';
import type { NumericEffect } from '@/types/effect';
import type { Ability } from '@/types/game';
import type { ComputedValue, SourcedEffect, Term } from '@/types/sheet';
import { formatDice } from '@/utils/format';

/** One way to compute a value before its bonuses, such as an Armor Class formula. */
export interface BaseOption {
  sourceLabel: string;
  terms: Term[];
  unmetReason?: string;
}

export interface ValueSpec extends Pick<ComputedValue, 'label' | 'format' | 'glossaryId'> {
  /** The default base. It competes with `otherBases` and `set` effects. */
  terms: Term[];
  otherBases?: BaseOption[];
  minimum?: number;
}

type NumericEntry = SourcedEffect<NumericEffect>;

const STAGES: Record<NumericEffect['op'], number> = { set: 0, add: 1, extend: 1, max: 2, multiply: 3, override: 4 };

export function createTerm(sourceLabel: string, value: number, detail?: string): Term {
  return { sourceLabel, detail, value, isApplied: true };
}

export function createUnappliedTerm(sourceLabel: string, value: number, reason: string): Term {
  return { sourceLabel, detail: reason, value, isApplied: false };
}

export function createModifierTerm(scope: AmountScope, ability: Ability): Term {
  return createTerm(`${ABILITY_NAMES[ability]} modifier`, readModifier(scope, ability));
}

export function createProficiencyTerm(scope: AmountScope, detail?: string): Term {
  return createTerm('Proficiency Bonus', readTotal(scope, 'proficiency'), detail);
}

export function sumTerms(terms: Term[]): number {
  let total = 0;
  for (const term of terms) if (term.isApplied) total += term.value;
  return total;
}

export function isNumericEntry(entry: SourcedEffect): entry is NumericEntry {
  return entry.effect.op in STAGES;
}

/** Returns why the effect is listed without being applied, or undefined when it applies. */
export function findInactiveReason({ unmetReason, effect }: SourcedEffect): string | undefined {
  return unmetReason ?? (effect.circumstance && `Only ${effect.circumstance}`);
}

export function resolveEffectAmount(scope: AmountScope, { effect, owner, slotLevel }: NumericEntry): number {
  return resolveAmount(effect.value, scope, { spellAbility: owner?.spellAbility, slotLevel });
}

/** Returns the terms of the highest usable base, then one unapplied term for each other base. */
function selectBase(bases: BaseOption[]): Term[] {
  if (bases.length === 1) return bases[0].terms.slice();
  const best = bases.reduce((current, next) =>
    !next.unmetReason && (current.terms.length === 0 || sumTerms(next.terms) > sumTerms(current.terms))
      ? next
      : current,
  );
  const terms = best.terms.slice();
  for (const base of bases) {
    if (base === best || base.terms.length === 0) continue;
    const reason = base.unmetReason ?? `Doesn't stack with ${best.sourceLabel}`;
    terms.push(createUnappliedTerm(base.sourceLabel, sumTerms(base.terms), reason));
  }
  return terms;
}

/** Merges repeats from one source, so that two +1 selections read as +2. */
function addBonus(terms: Term[], { effect, sourceLabel, detail, adjustmentId }: NumericEntry, amount: number): void {
  const { cap } = effect;
  const bonus = cap === undefined ? amount : Math.min(amount, Math.max(0, cap - sumTerms(terms)));
  const sameSourceTerm = terms.find(
    (term) => term.isApplied && term.sourceLabel === sourceLabel && term.detail === detail,
  );
  if (adjustmentId) terms.push({ ...createTerm(sourceLabel, bonus, detail), adjustmentId });
  else if (sameSourceTerm)
    terms[terms.indexOf(sameSourceTerm)] = { ...sameSourceTerm, value: sameSourceTerm.value + bonus };
  else if (bonus !== 0 || bonus === amount) terms.push(createTerm(sourceLabel, bonus, detail));
  if (bonus < amount) terms.push(createUnappliedTerm(sourceLabel, amount - bonus, `Can't go above ${cap}`));
}

/** Adds the term that raises the total of `terms` to at least `floor`. */
export function raiseTo(terms: Term[], sourceLabel: string, floor: number): void {
  const total = sumTerms(terms);
  if (floor > total) terms.push(createTerm(sourceLabel, floor - total, `Raises it to ${floor}`));
  else terms.push(createUnappliedTerm(sourceLabel, floor, `Already ${floor} or more`));
}

function overrideTerms(terms: Term[], { sourceLabel, detail }: NumericEntry, amount: number): void {
  terms.forEach((term, index) => {
    if (term.isApplied) terms[index] = { ...term, isApplied: false, detail: `Replaced by ${sourceLabel}` };
  });
  terms.push(createTerm(sourceLabel, amount, detail));
}

function applyNumericEffect(scope: AmountScope, terms: Term[], entry: NumericEntry): void {
  const amount = resolveEffectAmount(scope, entry);
  const inactiveReason = findInactiveReason(entry);
  if (inactiveReason) {
    terms.push(createUnappliedTerm(entry.sourceLabel, amount, inactiveReason));
  } else if (entry.effect.op === 'max') {
    raiseTo(terms, entry.sourceLabel, amount);
  } else if (entry.effect.op === 'multiply') {
    const total = sumTerms(terms);
    const product = clampMagnitude(Math.floor(total * amount));
    terms.push(createTerm(entry.sourceLabel, product - total, `Multiplies it by ${amount}`));
  } else if (entry.effect.op === 'override') {
    overrideTerms(terms, entry, amount);
  } else {
    addBonus(terms, entry, amount);
  }
}

function applyRollEffect(value: ComputedValue, entry: SourcedEffect): void {
  const { effect, sourceLabel } = entry;
  if (effect.op === 'bonusDie') {
    const { dice, isPenalty, damageType } = effect;
    const inactiveReason = findInactiveReason(entry);
    if (!inactiveReason) value.bonusDice.push({ sourceLabel, dice, isPenalty, damageType });
    else value.terms.push(createUnappliedTerm(`${sourceLabel} (${formatDice(dice)})`, 0, inactiveReason));
  } else if (effect.op === 'advantage' || effect.op === 'disadvantage' || effect.op === 'autoFail') {
    if (!entry.unmetReason) value.rollModes.push({ mode: effect.op, sourceLabel, circumstance: effect.circumstance });
  }
}

/** Applies `effects` to `spec` in the order that `NumericEffect` documents, keeping a term for each. */
export function computeValue(scope: AmountScope, spec: ValueSpec, effects: SourcedEffect[]): ComputedValue {
  const bases = [{ sourceLabel: spec.terms[0]?.sourceLabel, terms: spec.terms }, ...(spec.otherBases ?? [])];
  const modifiers: NumericEntry[] = [];
  for (const entry of effects) {
    if (!isNumericEntry(entry)) continue;
    if (entry.effect.op === 'set') {
      const term = createTerm(entry.sourceLabel, resolveEffectAmount(scope, entry), entry.detail);
      bases.push({ sourceLabel: entry.sourceLabel, terms: [term], unmetReason: findInactiveReason(entry) });
    } else {
      modifiers.push(entry);
    }
  }

  const terms = selectBase(bases);
  if (modifiers.length > 1) modifiers.sort((first, second) => STAGES[first.effect.op] - STAGES[second.effect.op]);
  for (const entry of modifiers) applyNumericEffect(scope, terms, entry);
  if (spec.minimum !== undefined && sumTerms(terms) < spec.minimum) raiseTo(terms, 'Minimum', spec.minimum);

  const { label, format, glossaryId } = spec;
  const value: ComputedValue = {
    label,
    format,
    glossaryId,
    total: sumTerms(terms),
    terms,
    bonusDice: [],
    rollModes: [],
  };
  for (const entry of effects) applyRollEffect(value, entry);
  return value;
}
