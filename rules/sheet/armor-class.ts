import {
  createModifierTerm,
  createTerm,
  createUnappliedTerm,
  findInactiveReason,
  type BaseOption,
} from '@/rules/sheet/compute-value';
import { defineValue, listEffects, registerEffect, type SheetContext } from '@/rules/sheet/context';
import { hasArmorTraining, type Equipment } from '@/rules/sheet/equipment';
import type { Term } from '@/types/sheet';

const UNARMORED_BASE = 10;
const MEDIUM_ARMOR_DEX_CAP = 2;

function listWornTerms(context: SheetContext, armor: Equipment['armor']): Term[] {
  const { form } = context;
  if (form) return [createTerm(form.statBlock.name, form.statBlock.ac, form.actionName)];

  const dexTerm = createModifierTerm(context, 'dex');
  if (!armor) return [createTerm('No armor', UNARMORED_BASE), dexTerm];

  const armorTerm = createTerm(armor.name, armor.item.armorClass);
  if (armor.item.category === 'heavy') {
    return [armorTerm, createUnappliedTerm(dexTerm.sourceLabel, dexTerm.value, 'Not with Heavy armor')];
  }
  if (armor.item.category === 'medium' && dexTerm.value > MEDIUM_ARMOR_DEX_CAP) {
    const detail = `At most +${MEDIUM_ARMOR_DEX_CAP} with Medium armor`;
    return [armorTerm, createTerm(dexTerm.sourceLabel, MEDIUM_ARMOR_DEX_CAP, detail)];
  }
  return [armorTerm, dexTerm];
}

function listFormulaBases(context: SheetContext): BaseOption[] {
  return listEffects(context, ['armorFormula']).flatMap((entry) => {
    const { effect, sourceLabel, detail } = entry;
    if (effect.op !== 'armorFormula') return [];
    const modifierTerms = effect.abilities.map((ability) => createModifierTerm(context, ability));
    const terms = [createTerm(sourceLabel, effect.base, detail), ...modifierTerms];
    return [{ sourceLabel, terms, unmetReason: findInactiveReason(entry) }];
  });
}

export function defineArmorClass(context: SheetContext, { armor, shield }: Equipment): void {
  if (shield) {
    registerEffect(context, {
      effect: { op: 'add', target: 'ac', value: shield.item.armorClass },
      sourceLabel: shield.name,
      unmetReason: hasArmorTraining(context, shield.item) ? undefined : "You aren't trained with Shields",
    });
  }
  defineValue(context, 'ac', {
    label: 'Armor Class',
    format: 'number',
    glossaryId: 'armor-class',
    terms: listWornTerms(context, armor),
    otherBases: listFormulaBases(context),
  });
}
