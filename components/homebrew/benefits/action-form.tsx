import compact from 'lodash/compact';
import without from 'lodash/without';
import type { ReactElement } from 'react';

import { ActionRollFields } from '@/components/homebrew/benefits/action-roll-fields';
import type { ItemFormProps } from '@/components/homebrew/fields/card-list-field';
import { SingleChipField } from '@/components/homebrew/fields/chip-fields';
import { DropdownField } from '@/components/homebrew/fields/dropdown-fields';
import {
  createEntryOptions,
  createOptions,
  MODIFIER_OPTIONS,
  SAVE_OPTIONS,
} from '@/components/homebrew/fields/options';
import { type RemovableRow, RemovableRows } from '@/components/homebrew/fields/removable-rows';
import { StepperRow } from '@/components/homebrew/fields/stepper-row';
import { FormTextField, NameField } from '@/components/homebrew/fields/text-fields';
import { ACTION_TYPE_NAMES } from '@/constants/labels';
import { useDescriptionContext } from '@/hooks/homebrew/use-editor-session';
import { joinPath, useFieldError } from '@/hooks/homebrew/use-form-field';
import {
  describeActiveEffect,
  describeCost,
  describeFeatureRoll,
  describeGain,
  describeSummon,
  type DescriptionContext,
} from '@/rules/homebrew/describe-benefits';
import type { ActionCost, ActionDef } from '@/types/feature';

type ActionFormProps = ItemFormProps<ActionDef>;
type ResourceCost = Extract<ActionCost, { kind: 'resource' }>;

const ACTION_TYPE_OPTIONS = createOptions(ACTION_TYPE_NAMES);

function findResourceCost({ costs }: ActionDef): ResourceCost | undefined {
  return costs?.find((cost) => cost.kind === 'resource');
}

function CostFields({ path, item, onChange }: ActionFormProps): ReactElement {
  const { resources } = useDescriptionContext();
  const error = useFieldError(joinPath(path, 'costs'));
  const cost = findResourceCost(item);
  const changeCost = (nextCost?: ResourceCost): void =>
    onChange({ ...item, costs: compact([nextCost, ...without(item.costs, cost)]) });

  function changeResource(resourceId?: string): void {
    const isPool = resources.find(({ id }) => id === resourceId)?.kind === 'pool';
    changeCost(resourceId ? { kind: 'resource', resourceId, amount: isPool ? 'chosen' : 1 } : undefined);
  }

  return (
    <>
      <DropdownField
        label="Spends"
        hint={resources.length === 0 ? 'Add a counter, dice or a pool to spend it here.' : undefined}
        options={[{ value: undefined, label: 'Nothing' }, ...createEntryOptions(resources)]}
        value={cost?.resourceId}
        error={error}
        onChange={changeResource}
      />
      {cost && (
        <StepperRow
          label="Amount spent"
          value={cost.amount === 'chosen' ? 0 : cost.amount}
          min={0}
          max={50}
          formatValue={(amount) => (amount === 0 ? 'Any' : String(amount))}
          onChange={(amount) => changeCost({ ...cost, amount: amount || 'chosen' })}
        />
      )}
    </>
  );
}

function listKeptRows({ item, onChange }: ActionFormProps, context: DescriptionContext): RemovableRow[] {
  const { costs = [], gains = [], rolls = [], activeEffect, summonId } = item;
  const createRow = (text: string, changes: Partial<ActionDef>): RemovableRow => ({
    text,
    onRemove: () => onChange({ ...item, ...changes }),
  });
  const otherCosts = costs.filter((cost) => cost !== findResourceCost(item));
  return [
    ...otherCosts.map((cost) => createRow(describeCost(cost, context), { costs: without(costs, cost) })),
    ...gains.map((gain) => createRow(describeGain(gain, context), { gains: without(gains, gain) })),
    ...(summonId ? [createRow(describeSummon(summonId, context.index), { summonId: undefined })] : []),
    ...rolls.slice(1).map((roll) => createRow(describeFeatureRoll(roll), { rolls: without(rolls, roll) })),
    ...(activeEffect
      ? [createRow(describeActiveEffect(activeEffect, context.index), { activeEffect: undefined })]
      : []),
  ];
}

export function ActionForm(props: ActionFormProps): ReactElement {
  const context = useDescriptionContext();
  const { path, item, onChange } = props;
  const { actionType, save, rolls = [] } = item;
  return (
    <>
      <NameField path={joinPath(path, 'name')} label="Name in Play" />
      <FormTextField
        path={joinPath(path, 'summary')}
        label="Reminder"
        limit="sentence"
        hint="Optional. One line under the name."
      />
      <SingleChipField
        label="Takes"
        options={ACTION_TYPE_OPTIONS}
        value={actionType}
        onChange={(type) => onChange({ ...item, actionType: type })}
      />
      <CostFields {...props} />
      <DropdownField
        label="Saving throw"
        options={SAVE_OPTIONS}
        value={save?.ability}
        onChange={(ability) => onChange({ ...item, save: ability && { dcAbility: 'spellcasting', ...save, ability } })}
      />
      {save && (
        <DropdownField
          label="DC comes from"
          hint="8 + Proficiency Bonus + this ability's modifier."
          options={MODIFIER_OPTIONS}
          value={save.dcAbility}
          onChange={(dcAbility) => onChange({ ...item, save: { ...save, dcAbility } })}
        />
      )}
      <ActionRollFields
        roll={rolls[0]}
        onChange={(roll) => onChange({ ...item, rolls: compact([roll, ...rolls.slice(1)]) })}
      />
      <RemovableRows rows={listKeptRows(props, context)} />
    </>
  );
}
