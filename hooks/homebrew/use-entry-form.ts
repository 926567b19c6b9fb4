import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn, useFormState } from 'react-hook-form';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { type DiscardPrompt, useDiscardGuard } from '@/hooks/use-discard-guard';
import { usePaywall } from '@/hooks/use-paywall';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { type HomebrewEntry, tagEntry } from '@/rules/homebrew/kinds';
import { selectContent } from '@/store/content';
import { selectAccess } from '@/store/entitlement/access';
import { createFormSchema } from '@/store/homebrew/form-schema';
import { saveHomebrewEntry } from '@/store/homebrew/thunks';
import { showToast } from '@/store/overlays';
import { keepUnseenHomebrewEdit } from '@/store/sync/recoverable-versions';
import type { HomebrewKind } from '@/types/record';

export interface EntryForm {
  form: UseFormReturn<HomebrewEntry>;
  /** Validates, saves and leaves the editor. After a lapse it opens the Paywall first and keeps the form. */
  save: () => void;
  discardPrompt?: DiscardPrompt;
}

export function useEntryForm(kind: HomebrewKind, initialEntry: HomebrewEntry): EntryForm {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openPaywall = usePaywall();
  const content = useAppSelector(selectContent);
  const isPaid = useAppSelector((state) => selectAccess(state).isPaid);

  // `raw` keeps the fields that this version's schema does not know.
  const resolver = zodResolver(createFormSchema(kind, initialEntry.id, content), undefined, { raw: true });
  const form = useForm<HomebrewEntry>({ defaultValues: initialEntry, resolver });
  const { isDirty } = useFormState({ control: form.control });
  const { discardPrompt, leaveUnguarded } = useDiscardGuard(isDirty);

  function storeEntry(entry: HomebrewEntry): void {
    leaveUnguarded(() => {
      void dispatch(keepUnseenHomebrewEdit(initialEntry));
      dispatch(saveHomebrewEntry(tagEntry(kind, entry)));
      dispatch(showToast(`${entry.name.trim()} is saved in Homebrew.`));
      navigation.goBack();
    });
  }

  function save(): void {
    void form.handleSubmit((entry) =>
      isPaid ? storeEntry(entry) : openPaywall('homebrew', () => storeEntry(entry)),
    )();
  }

  return { form, save, discardPrompt };
}
