import { ABILITY_NAMES } from '@/constants/labels';
import {
  computeValue,
  createModifierTerm,
  createProficiencyTerm,
  createTerm,
  type ValueSpec,
} from '@/rules/sheet/compute-value';
import { defineValue, listEffects, type SheetContext } from '@/rules/sheet/context';
import type { Ability } from '@/types/game';
import type { CastableSpell, Term } from '@/types/sheet';

const SAVE_DC_BASE = 8;

function listDcTerms(context: SheetContext, ability: Ability): Term[] {
  return [createTerm('Base', SAVE_DC_BASE), createProficiencyTerm(context), createModifierTerm(context, ability)];
}

/** Defines the DC of a feature or attack and returns its key. */
export function defineFeatureDc(context: SheetContext, id: string, name: string, ability: Ability): string {
  const key = `feature.dc.${id}`;
  const terms = listDcTerms(context, ability);
  defineValue(context, key, { label: `${name} DC`, format: 'number', glossaryId: 'difficulty-class', terms }, [
    'feature.dc',
  ]);
  return key;
}

/** Defines the spell save DC and attack bonus of a class, or of `ability` for spells outside a class, and returns their keys. */
export function defineSpellNumbers(
  context: SheetContext,
  ability: Ability,
  classId?: string,
): Pick<CastableSpell, 'dcKey' | 'attackKey'> {
  const dcKey = `save.dc.${classId ?? ability}`;
  const attackKey = `spell.attack.${classId ?? ability}`;
  if (context.computedValues[dcKey]) return { dcKey, attackKey };

  const name = (classId && context.build.index.classes.get(classId)?.name) ?? ABILITY_NAMES[ability];
  const dcTerms = listDcTerms(context, ability);
  const attackTerms = [createProficiencyTerm(context), createModifierTerm(context, ability)];
  defineValue(
    context,
    dcKey,
    { label: `${name} spell save DC`, format: 'number', glossaryId: 'spell-save-dc', terms: dcTerms },
    ['save.dc'],
  );
  const attackSpec: ValueSpec = {
    label: `${name} spell attack`,
    format: 'd20',
    glossaryId: 'spell-attack-modifier',
    terms: attackTerms,
  };
  const modifier = computeValue(context, attackSpec, listEffects(context, [attackKey, 'spell.attack'])).total;
  defineValue(context, attackKey, attackSpec, ['spell.attack', 'attack', 'd20']).modifier = modifier;
  return { dcKey, attackKey };
}
