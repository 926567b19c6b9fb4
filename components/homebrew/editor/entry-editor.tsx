import type { ReactElement, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormPreview } from '@/components/homebrew/editor/form-preview';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';
import { SplitView } from '@/components/ui/split-view';
import { EditorSessionContext } from '@/hooks/homebrew/use-editor-session';
import { useEntryForm } from '@/hooks/homebrew/use-entry-form';
import { useLayout } from '@/hooks/use-layout';
import { useServices } from '@/hooks/use-services';
import type { HomebrewEntry } from '@/rules/homebrew/kinds';
import type { HomebrewKind } from '@/types/record';

const FORM_WIDTH_SHARE = 0.55;

interface EntryEditorProps {
  kind: HomebrewKind;
  initialEntry: HomebrewEntry;
  isNew: boolean;
  /** The pages that edit the form. */
  children: ReactNode;
}

/** Holds the form that the editor's pages share, with a live preview beside them in a wide window. */
export function EntryEditor({ kind, initialEntry, isNew, children }: EntryEditorProps): ReactElement {
  const { createId } = useServices();
  const { isWide, contentWidth } = useLayout();
  const { form, save, discardPrompt } = useEntryForm(kind, initialEntry);
  const session = { kind, isNew, save, createScopedId: () => `${initialEntry.id}/${createId()}` };
  const preview = isWide && (
    <Screen
      header={
        <View style={styles.previewHeader}>
          <SectionHeading title="Live preview" />
        </View>
      }
    >
      <FormPreview kind={kind} control={form.control} />
    </Screen>
  );

  return (
    <FormProvider {...form}>
      <EditorSessionContext value={session}>
        <SplitView listWidth={Math.round(contentWidth * FORM_WIDTH_SHARE)} detail={preview}>
          {children}
        </SplitView>
      </EditorSessionContext>
      <DiscardDialog prompt={discardPrompt} message={`What you changed in this ${kind} hasn't been saved.`} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  previewHeader: { minHeight: 56, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
