import type { ReactElement } from 'react';

import { AmountField } from '@/components/homebrew/fields/amount-field';
import type { ItemFormProps } from '@/components/homebrew/fields/card-list-field';
import { SingleChipField } from '@/components/homebrew/fields/chip-fields';
import { formatCountOrNone, StepperRow } from '@/components/homebrew/fields/stepper-row';
import { NameField } from '@/components/homebrew/fields/text-fields';
import { REST_OPTIONS } from '@/constants/labels';
import { joinPath } from '@/hooks/homebrew/use-form-field';
import type { ResourceDef } from '@/types/feature';

const MAX_LABELS = { counter: 'Uses', dice: 'Number of dice', pool: 'Points' };

export function ResourceForm({ path, item, onChange }: ItemFormProps<ResourceDef>): ReactElement {
  const { kind, max, dieSize, refresh, shortRestAmount = 0 } = item;
  return (
    <>
      <NameField path={joinPath(path, 'name')} label="Name in Play" />
      <AmountField
        label={MAX_LABELS[kind]}
        scale="count"
        amount={max}
        onChange={(amount) => onChange({ ...item, max: amount })}
      />
      {dieSize !== undefined && (
        <AmountField
          label="Die"
          scale="dieSize"
          amount={dieSize}
          onChange={(amount) => onChange({ ...item, dieSize: amount })}
        />
      )}
      <SingleChipField
        label="All come back on a"
        options={REST_OPTIONS}
        value={refresh}
        onChange={(rest) => onChange({ ...item, refresh: rest })}
      />
      {refresh === 'long' && typeof shortRestAmount === 'number' && (
        <StepperRow
          label="Back on a Short Rest"
          value={shortRestAmount}
          min={0}
          max={20}
          formatValue={formatCountOrNone}
          onChange={(amount) => onChange({ ...item, shortRestAmount: amount || undefined })}
        />
      )}
    </>
  );
}
