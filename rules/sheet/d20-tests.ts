import { ABILITIES, SKILL_ABILITIES, SKILL_IDS } from '@/constants/game';
import { ABILITY_NAMES, SKILL_NAMES } from '@/constants/labels';
import { readTotal } from '@/rules/amounts';
import { findCreatureSave } from '@/rules/creatures/stat-block';
import {
  computeValue,
  createModifierTerm,
  createProficiencyTerm,
  createTerm,
  createUnappliedTerm,
  findInactiveReason,
  raiseTo,
  sumTerms,
  type ValueSpec,
} from '@/rules/sheet/compute-value';
import { defineValue, listEffects, type SheetContext } from '@/rules/sheet/context';
import type { Ability, SkillId } from '@/types/game';
import type { RollMode, Term } from '@/types/sheet';

const PASSIVE_SKILL_IDS: SkillId[] = ['perception', 'insight', 'investigation'];
const PASSIVE_BASE = 10;
const PASSIVE_ROLL_MODE_BONUS = 5;

function createTestSpec(label: string, glossaryId: string, terms: Term[]): ValueSpec {
  return { label, format: 'd20', glossaryId, terms };
}

/** In a Beast form, the stat block's modifier replaces a lower one. */
function raiseToFormModifier({ form }: SheetContext, terms: Term[], modifier: number | undefined): Term[] {
  if (form && modifier !== undefined && modifier > sumTerms(terms)) raiseTo(terms, form.statBlock.name, modifier);
  return terms;
}

function listSaveTerms(context: SheetContext, ability: Ability): Term[] {
  const proficiency = context.proficiencies.get(`save.${ability}`);
  const modifierTerm = createModifierTerm(context, ability);
  const terms = proficiency ? [modifierTerm, createProficiencyTerm(context, proficiency.sourceLabel)] : [modifierTerm];
  return raiseToFormModifier(context, terms, context.form && findCreatureSave(context.form.statBlock, ability));
}

export function defineSavingThrows(context: SheetContext): void {
  for (const ability of ABILITIES) {
    const spec = createTestSpec(`${ABILITY_NAMES[ability]} save`, 'saving-throw', listSaveTerms(context, ability));
    defineValue(context, `save.${ability}`, spec, ['save', 'd20']);
  }

  const concentrationSpec = createTestSpec('Concentration save', 'concentration', listSaveTerms(context, 'con'));
  defineValue(context, 'save.concentration', concentrationSpec, ['save.con', 'save', 'd20']);

  const deathProficiency = context.proficiencies.get('save.death');
  const deathTerm = deathProficiency
    ? createProficiencyTerm(context, deathProficiency.sourceLabel)
    : createTerm('No ability modifier', 0);
  defineValue(context, 'save.death', createTestSpec('Death save', 'death-saving-throw', [deathTerm]), ['save', 'd20']);
}

function listSkillTerms(context: SheetContext, skillId: SkillId): Term[] {
  const terms = [createModifierTerm(context, SKILL_ABILITIES[skillId])];
  const proficiencyBonus = readTotal(context, 'proficiency');
  const proficiency = context.proficiencies.get(`skill.${skillId}`);

  if (proficiency?.rank === 'expertise') {
    terms.push(createProficiencyTerm(context), createTerm('Expertise', proficiencyBonus, proficiency.sourceLabel));
  } else if (proficiency) {
    terms.push(createProficiencyTerm(context, proficiency.sourceLabel));
  } else {
    const half = context.effectsByTarget
      .get('skill')
      ?.find((entry) => entry.effect.op === 'halfProficiency' && !findInactiveReason(entry));
    if (half) terms.push(createTerm(half.sourceLabel, Math.floor(proficiencyBonus / 2), 'Half your Proficiency Bonus'));
  }
  return raiseToFormModifier(context, terms, context.form?.statBlock.skills?.[skillId]);
}

function listRollModeTerms(rollModes: RollMode[]): Term[] {
  const terms: Term[] = [];
  for (const [mode, name, sign] of [
    ['advantage', 'Advantage', 1],
    ['disadvantage', 'Disadvantage', -1],
  ] as const) {
    const matches = rollModes.filter((rollMode) => rollMode.mode === mode);
    const certain = matches.find(({ circumstance }) => !circumstance);
    const value = sign * PASSIVE_ROLL_MODE_BONUS;
    if (certain) terms.push(createTerm(name, value, certain.sourceLabel));
    else
      terms.push(
        ...matches.map((match) => createUnappliedTerm(match.sourceLabel, value, `Only ${match.circumstance}`)),
      );
  }
  return terms;
}

/** A passive score is not a roll, so effects on all D20 Tests (Exhaustion) and bonus dice leave it unchanged. */
function definePassiveScore(context: SheetContext, skillId: SkillId): void {
  const skillKey = `skill.${skillId}`;
  const checkEffects = listEffects(context, [skillKey, `check.${SKILL_ABILITIES[skillId]}`, 'check']);
  const check = computeValue(
    context,
    createTestSpec(skillKey, skillId, listSkillTerms(context, skillId)),
    checkEffects,
  );
  defineValue(context, `passive.${skillId}`, {
    label: `Passive ${SKILL_NAMES[skillId]}`,
    format: 'number',
    glossaryId: 'passive-perception',
    terms: [
      createTerm('Base', PASSIVE_BASE),
      ...check.terms,
      ...listRollModeTerms(context.computedValues[skillKey].rollModes),
    ],
  });
}

/** Defines `minimum.<ability>` only when an effect sets it. */
function defineMinimumTotal(context: SheetContext, ability: Ability): void {
  const key = `minimum.${ability}`;
  if (!context.effectsByTarget.has(key)) return;
  const label = `Lowest ${ABILITY_NAMES[ability]} check or save`;
  defineValue(context, key, { label, format: 'number', glossaryId: 'ability-check', terms: [] });
}

export function defineAbilityChecks(context: SheetContext): void {
  for (const ability of ABILITIES) {
    const spec = createTestSpec(`${ABILITY_NAMES[ability]} check`, 'ability-check', [
      createModifierTerm(context, ability),
    ]);
    defineValue(context, `check.${ability}`, spec, ['check', 'd20']);
    defineMinimumTotal(context, ability);
  }
  for (const skillId of SKILL_IDS) {
    const spec = createTestSpec(SKILL_NAMES[skillId], skillId, listSkillTerms(context, skillId));
    defineValue(context, `skill.${skillId}`, spec, [`check.${SKILL_ABILITIES[skillId]}`, 'check', 'd20']);
  }
  const initiativeSpec = createTestSpec('Initiative', 'initiative', [createModifierTerm(context, 'dex')]);
  defineValue(context, 'initiative', initiativeSpec, ['check.dex', 'check', 'd20']);
  PASSIVE_SKILL_IDS.forEach((skillId) => definePassiveScore(context, skillId));
}
