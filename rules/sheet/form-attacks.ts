import kebabCase from 'lodash/kebabCase';

import { readTotal } from '@/rules/amounts';
import { findCreatureModifier } from '@/rules/creatures/stat-block';
import { computeValue, createTerm } from '@/rules/sheet/compute-value';
import { listAttackEffects, type SheetContext } from '@/rules/sheet/context';
import type { AttackTag } from '@/types/effect';
import type { SheetAttack, SheetForm, Term } from '@/types/sheet';
import type { StatBlock, StatBlockAction } from '@/types/stat-block';

/** The Proficiency Bonus of every creature up to Challenge Rating 4. */
const FORM_PROFICIENCY_BONUS = 2;

type FormAttack = NonNullable<StatBlockAction['attack']>;

/** A stat block does not name an attack's ability, so it is read from the bonus. */
function listTags(statBlock: StatBlock, { kind, bonus }: FormAttack): AttackTag[] {
  const usesStrength = findCreatureModifier(statBlock, 'str') === bonus - FORM_PROFICIENCY_BONUS;
  return [kind, usesStrength ? 'usesStr' : 'usesDex'];
}

function defineFormAttack(
  context: SheetContext,
  form: SheetForm,
  action: StatBlockAction,
  attack: FormAttack,
): SheetAttack {
  const {
    name,
    rolls: [roll],
  } = action;
  const id = `form-${kebabCase(name)}`;
  const attackKey = `attack.roll.${id}`;
  const damageKey = `damage.${id}`;
  const tags = listTags(form.statBlock, attack);
  const createTerms = (value: number): Term[] => [createTerm(form.statBlock.name, value, form.actionName)];

  context.computedValues[attackKey] = computeValue(
    context,
    { label: `${name} attack`, format: 'd20', glossaryId: 'attack-roll', terms: createTerms(attack.bonus) },
    listAttackEffects(context, id, tags, [attackKey, 'attack', 'd20']),
  );
  context.computedValues[damageKey] = computeValue(
    context,
    { label: `${name} damage`, format: 'bonus', glossaryId: 'damage-roll', terms: createTerms(roll.bonus) },
    listAttackEffects(context, id, tags, [damageKey, 'damage']),
  );
  const { total: bonus, terms, bonusDice } = context.computedValues[damageKey];
  return {
    id,
    name,
    formAction: action,
    attackKey,
    damageKey,
    damage: { ...roll, bonus, terms, bonusDice },
    attackCount: readTotal(context, 'attack.count'),
  };
}

/** Returns the form's attacks with the stat block's bonuses, and the character's effects on top. */
export function defineFormAttacks(context: SheetContext): SheetAttack[] {
  const { form } = context;
  if (!form) return [];
  return form.statBlock.actions.flatMap((action) =>
    action.attack ? [defineFormAttack(context, form, action, action.attack)] : [],
  );
}
