import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { ControlledTextField } from '@/components/forms/controlled-text-field';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Column } from '@/components/ui/stack';
import { REST_OPTIONS } from '@/constants/labels';
import { useAppDispatch } from '@/hooks/use-store';
import { addCustomCounter } from '@/store/play/customizations';
import { restKindSchema } from '@/store/schemas/common';

const MAX_NAME_LENGTH = 40;

const counterFormSchema = z.object({
  name: z.string().trim().min(1, 'Give the counter a name.').max(MAX_NAME_LENGTH),
  max: z
    .string()
    .trim()
    .regex(/^[1-9]\d{0,2}$/, 'Enter a number from 1 to 999.')
    .transform(Number),
  refresh: restKindSchema,
});

export function CounterSheet({ sheet, onClose }: OverlayProps): ReactElement {
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(counterFormSchema),
    defaultValues: { name: '', max: '3', refresh: 'long' as const },
  });
  const handleSave = handleSubmit((counter) => {
    dispatch(addCustomCounter(sheet.characterId, counter));
    onClose();
  });

  return (
    <ModalSheet title="New counter" subtitle="For anything with limited uses" onClose={onClose}>
      <ControlledTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Lucky coin"
        maxLength={MAX_NAME_LENGTH}
      />
      <ControlledTextField
        control={control}
        name="max"
        label="Uses"
        inputMode="numeric"
        selectTextOnFocus
        maxLength={3}
      />
      <Column gap="xs">
        <AppText variant="label" color="secondaryText">
          Refills on a
        </AppText>
        <Controller
          control={control}
          name="refresh"
          render={({ field }) => (
            <SegmentedControl options={REST_OPTIONS} value={field.value} onChange={field.onChange} />
          )}
        />
      </Column>
      <AppButton label="Add counter" onPress={() => void handleSave()} />
    </ModalSheet>
  );
}
