import capitalize from 'lodash/capitalize';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { EditorPage } from '@/components/homebrew/editor/editor-page';
import { FieldError } from '@/components/homebrew/fields/field-frame';
import { FeatureForm } from '@/components/homebrew/forms/feature-form';
import { AppButton } from '@/components/ui/app-button';
import { useFieldError } from '@/hooks/homebrew/use-form-field';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { ScreenProps } from '@/types/routes';

/** Edits go straight into the entry's form, so Back loses nothing. Done also checks them. */
export function FeatureFormScreen({ route }: ScreenProps<'HomebrewFeatureForm'>): ReactElement {
  const { path, noun } = route.params;
  const navigation = useAppNavigation();
  const { trigger } = useFormContext();
  const entryName: string = useWatch({ name: 'name' });
  const error = useFieldError(path);

  async function finishEditing(): Promise<void> {
    if (await trigger(path)) navigation.goBack();
  }

  const footer = (
    <>
      <FieldError message={error} />
      <AppButton label="Done" accessibilityLabel={`Done with this ${noun}`} onPress={() => void finishEditing()} />
    </>
  );
  return (
    <EditorPage title={capitalize(noun)} subtitle={entryName} footer={footer}>
      <FeatureForm path={path} noun={noun} />
    </EditorPage>
  );
}
