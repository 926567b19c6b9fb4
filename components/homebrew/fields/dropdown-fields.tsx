import xor from 'lodash/xor';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { FieldFrame, type FieldFrameProps } from '@/components/homebrew/fields/field-frame';
import { OptionSheet } from '@/components/homebrew/fields/option-sheet';
import type { FieldOption } from '@/components/homebrew/fields/options';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { RADIUS, SPACING } from '@/constants/theme';

interface DropdownBaseProps<Value> extends FieldFrameProps {
  options: readonly FieldOption<Value>[];
  /** Shown while no option is selected. */
  placeholder?: string;
}

interface DropdownProps<Value> extends DropdownBaseProps<Value> {
  values: readonly Value[];
  isMultiple?: boolean;
  onPick: (value: Value) => void;
}

function Dropdown<Value>({
  options,
  values,
  isMultiple,
  placeholder = 'Choose…',
  onPick,
  ...frameProps
}: DropdownProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const labels = options.filter(({ value }) => values.includes(value)).map(({ label }) => label);
  const summary = labels.join(', ') || placeholder;

  function handlePick({ value }: FieldOption<Value>): void {
    if (!isMultiple) setIsOpen(false);
    onPick(value);
  }

  return (
    <FieldFrame {...frameProps}>
      <Card aria-label={`${frameProps.label}: ${summary}`} onPress={() => setIsOpen(true)} style={styles.button}>
        <AppText
          color={labels.length > 0 ? 'text' : 'secondaryText'}
          numberOfLines={3}
          maxFontSizeMultiplier={1.6}
          style={styles.summary}
        >
          {summary}
        </AppText>
        <Icon name="chevron-down" />
      </Card>
      {isOpen && (
        <OptionSheet
          title={frameProps.label}
          options={options}
          values={values}
          isMultiple={isMultiple}
          onPick={handlePick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

interface DropdownFieldProps<Value> extends DropdownBaseProps<Value> {
  value: NoInfer<Value> | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function DropdownField<Value>({ value, onChange, ...baseProps }: DropdownFieldProps<Value>): ReactElement {
  return <Dropdown {...baseProps} values={[value as Value]} onPick={onChange} />;
}

interface MultiDropdownFieldProps<Value> extends DropdownBaseProps<Value> {
  values: Value[];
  onChange: (values: Value[]) => void;
}

/** A change also drops any value that is no longer an option, such as a deleted spell. */
export function MultiDropdownField<Value>({ onChange, ...baseProps }: MultiDropdownFieldProps<Value>): ReactElement {
  const { options, values } = baseProps;
  const knownValues = values.filter((value) => options.some((option) => option.value === value));
  return <Dropdown {...baseProps} isMultiple onPick={(value) => onChange(xor(knownValues, [value]))} />;
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 48, borderRadius: RADIUS.control },
  summary: { flex: 1 },
});
