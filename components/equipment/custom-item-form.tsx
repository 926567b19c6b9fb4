import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { BaseItemField } from '@/components/equipment/base-item-field';
import { BonusFields } from '@/components/equipment/bonus-fields';
import {
  applyFormValues,
  createFormValues,
  customItemSchema,
  type CustomItemValues,
  MAX_ITEM_NAME_LENGTH,
  MAX_ITEM_NOTES_LENGTH,
} from '@/components/equipment/custom-item-schema';
import { UsageFields } from '@/components/equipment/usage-fields';
import { ControlledTextField } from '@/components/forms/controlled-text-field';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Column } from '@/components/ui/stack';
import { useInventory } from '@/hooks/sheet/use-inventory';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/hooks/use-store';
import { saveCustomItem } from '@/store/sheet/inventory';
import type { CharacterView } from '@/store/sheet/selectors';

interface CustomItemFormProps {
  view: CharacterView;
  /** The entry to edit. Omit it for a new item. */
  inventoryId?: string;
}

export function CustomItemForm({ view, inventoryId }: CustomItemFormProps): ReactElement {
  const { character } = view;
  const line = useInventory(view).find(({ entry }) => entry.id === inventoryId);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const form = useForm({
    resolver: zodResolver(customItemSchema),
    defaultValues: createFormValues(line?.entry, line?.name),
  });
  const { isDirty, errors } = form.formState;
  const { discardPrompt, leaveUnguarded } = useDiscardGuard(isDirty);
  // One id for the whole visit, so that a second tap on Save replaces the new item instead of adding another.
  const [newInventoryId] = useState(createId);
  const errorMessage = errors.root?.message ?? errors.name?.message ?? errors.weight?.message;

  useAnnouncement(errors.root?.message);

  function saveItem(values: CustomItemValues): void {
    const original = line?.entry ?? { id: newInventoryId, quantity: 1, isEquipped: false };
    const refusalReason = dispatch(saveCustomItem(character.id, applyFormValues(original, values)));
    if (refusalReason) form.setError('root', { message: refusalReason });
    else leaveUnguarded(() => navigation.goBack());
  }

  const footer = (
    <>
      {errorMessage ? (
        <Column aria-live="polite">
          <AppText variant="caption" color="danger" isCentered>{`Not saved. ${errorMessage}`}</AppText>
        </Column>
      ) : null}
      <AppButton label="Save item" onPress={() => void form.handleSubmit(saveItem)()} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen
        header={<ScreenHeader title={line ? 'Edit item' : 'Custom item'} subtitle={character.name} leading="close" />}
        footer={footer}
      >
        <ControlledTextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Cloak of Protection"
          maxLength={MAX_ITEM_NAME_LENGTH}
          autoCapitalize="words"
        />
        <BaseItemField />
        <BonusFields />
        <UsageFields />
        <ControlledTextField
          control={form.control}
          name="weight"
          label="Weight in pounds"
          hint="Leave it empty to use the weight of the base item."
          keyboardType="decimal-pad"
          maxLength={7}
        />
        <ControlledTextField
          control={form.control}
          name="notes"
          label="Notes"
          placeholder="What it does, and where you found it"
          multiline
          maxLength={MAX_ITEM_NOTES_LENGTH}
        />
      </Screen>
      <DiscardDialog prompt={discardPrompt} message="This item hasn't been saved." />
    </FormProvider>
  );
}
