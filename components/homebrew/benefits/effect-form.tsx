import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';

import { findEffectTemplate } from '@/components/homebrew/benefits/benefit-menu';
import {
  ArmorFormulaForm,
  BonusDieForm,
  DefenseForm,
  ProficiencyForm,
  RollModeForm,
} from '@/components/homebrew/benefits/grant-effect-forms';
import { AbilityIncreaseForm, BonusForm, DistanceForm } from '@/components/homebrew/benefits/numeric-effect-forms';
import type { ItemFormProps } from '@/components/homebrew/fields/card-list-field';
import { MultiDropdownField } from '@/components/homebrew/fields/dropdown-fields';
import { FieldHint } from '@/components/homebrew/fields/field-frame';
import { FormTextField } from '@/components/homebrew/fields/text-fields';
import { joinPath } from '@/hooks/homebrew/use-form-field';
import { describeState, STATE_DESCRIPTIONS } from '@/rules/homebrew/describe-effect';
import type { Effect, StateRequirement } from '@/types/effect';

const EDITABLE_STATES = Object.keys(STATE_DESCRIPTIONS) as StateRequirement[];

function OperationFields({ item, ...props }: ItemFormProps<Effect>): ReactElement {
  switch (item.op) {
    case 'armorFormula':
      return <ArmorFormulaForm {...props} item={item} />;
    case 'bonusDie':
      return <BonusDieForm {...props} item={item} />;
    case 'proficiency':
    case 'expertise':
      return <ProficiencyForm {...props} item={item} />;
    case 'resistance':
    case 'immunity':
    case 'vulnerability':
      return <DefenseForm {...props} item={item} />;
    case 'advantage':
    case 'disadvantage':
      return <RollModeForm {...props} item={item} />;
    case 'add':
    case 'set':
    case 'extend': {
      const templateId = findEffectTemplate(item);
      if (templateId === 'bonus') return <BonusForm {...props} item={item} />;
      if (templateId === 'abilityIncrease') return <AbilityIncreaseForm {...props} item={item} />;
      if (templateId) return <DistanceForm {...props} item={item} />;
    }
  }
  return <FieldHint>Kept from the original. It works in Play as written above.</FieldHint>;
}

function ConditionFields({ path, item, onChange }: ItemFormProps<Effect>): ReactElement {
  const states = item.requires ?? [];
  const options = [...new Set([...EDITABLE_STATES, ...states])].map((state) => ({
    value: state,
    label: upperFirst(describeState(state)),
  }));
  return (
    <>
      <MultiDropdownField
        label="When"
        placeholder="Always"
        options={options}
        values={states}
        onChange={(requires) => onChange({ ...item, requires })}
      />
      <FormTextField
        path={joinPath(path, 'circumstance')}
        label="Only in this situation"
        limit="sentence"
        placeholder="in dim light…"
        autoCapitalize="none"
        hint="Optional. Play then shows it as a reminder and leaves it out of the total."
      />
    </>
  );
}

/** Each form changes only its own properties, so the others of a duplicated effect survive. */
export function EffectForm(props: ItemFormProps<Effect>): ReactElement {
  const templateId = findEffectTemplate(props.item);
  const isConditional = templateId !== undefined && templateId !== 'proficiency' && templateId !== 'abilityIncrease';
  return (
    <>
      <OperationFields {...props} />
      {isConditional && <ConditionFields {...props} />}
    </>
  );
}
