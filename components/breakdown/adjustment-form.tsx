import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { ControlledTextField } from '@/components/forms/controlled-text-field';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/grid';
import { Column, Row } from '@/components/ui/stack';
import { Stepper } from '@/components/ui/stepper';
import { SPACING } from '@/constants/theme';
import { formatSigned } from '@/utils/format';

const MAX_LABEL_LENGTH = 40;
const MAX_BONUS = 999;

const adjustmentFormSchema = z.object({
  label: z.string().trim().min(1, 'Say where the bonus comes from.').max(MAX_LABEL_LENGTH),
  value: z.int().refine((value) => value !== 0, 'Pick a bonus or a penalty other than 0.'),
});

type AdjustmentFormValues = z.infer<typeof adjustmentFormSchema>;

interface AdjustmentFormProps {
  /** The size of one step of the amount. */
  step: number;
  onSave: (values: AdjustmentFormValues) => void;
  onCancel: () => void;
}

export function AdjustmentForm({ step, onSave, onCancel }: AdjustmentFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(adjustmentFormSchema),
    defaultValues: { label: '', value: step },
  });
  const handleSave = handleSubmit((values) => onSave(values));
  return (
    <Card isHighlighted style={styles.card}>
      <ControlledTextField
        control={control}
        name="label"
        label="Where it comes from"
        placeholder="Shrine blessing"
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="value"
        render={({ field, fieldState }) => (
          <Row>
            <Column isFlexible>
              <AppText variant="strong">Amount</AppText>
              <AppText variant="caption" color={fieldState.error ? 'danger' : 'secondaryText'}>
                {fieldState.error?.message ?? 'Go below 0 for a penalty.'}
              </AppText>
            </Column>
            <Stepper
              label="amount"
              value={field.value}
              min={-MAX_BONUS}
              max={MAX_BONUS}
              step={step}
              formatValue={formatSigned}
              onChange={field.onChange}
            />
          </Row>
        )}
      />
      <Grid columnCount={2} gap="sm">
        <AppButton label="Cancel" variant="outlined" isCompact onPress={onCancel} />
        <AppButton label="Add bonus" isCompact onPress={() => void handleSave()} />
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
