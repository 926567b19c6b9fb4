import xor from 'lodash/xor';
import type { ReactElement } from 'react';

import { FieldFrame, type FieldFrameProps } from '@/components/homebrew/fields/field-frame';
import type { FieldOption } from '@/components/homebrew/fields/options';
import { AppChip } from '@/components/ui/app-chip';
import { Row } from '@/components/ui/stack';

interface ChipsProps<Value> extends FieldFrameProps {
  options: readonly FieldOption<Value>[];
  values: readonly Value[];
  isFull?: boolean;
  onPress: (value: Value) => void;
}

function Chips<Value>({ options, values, isFull, onPress, ...frameProps }: ChipsProps<Value>): ReactElement {
  return (
    <FieldFrame {...frameProps}>
      <Row isWrapping>
        {options.map(({ value, label }) => (
          <AppChip
            key={label}
            label={label}
            accessibilityLabel={`${frameProps.label}: ${label}`}
            isSelected={values.includes(value)}
            isDisabled={isFull && !values.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

interface SingleChipFieldProps<Value> extends FieldFrameProps {
  options: readonly FieldOption<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function SingleChipField<Value>({ value, onChange, ...chipsProps }: SingleChipFieldProps<Value>): ReactElement {
  return <Chips {...chipsProps} values={[value as Value]} onPress={onChange} />;
}

interface MultiChipFieldProps<Value> extends FieldFrameProps {
  options: readonly FieldOption<Value>[];
  values: Value[];
  maxCount?: number;
  onChange: (values: Value[]) => void;
}

export function MultiChipField<Value>({
  maxCount = Infinity,
  onChange,
  ...chipsProps
}: MultiChipFieldProps<Value>): ReactElement {
  const { values } = chipsProps;
  return (
    <Chips {...chipsProps} isFull={values.length >= maxCount} onPress={(value) => onChange(xor(values, [value]))} />
  );
}
