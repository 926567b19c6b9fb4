import type { ReactElement } from 'react';

import { AppButton } from '@/components/ui/app-button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePaywall } from '@/hooks/use-paywall';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccess } from '@/store/entitlement/access';
import type { ContentSource } from '@/types/game';
import type { HomebrewKind } from '@/types/record';
import type { HomebrewRoutes } from '@/types/routes/homebrew';

function useOpenEditor(params: HomebrewRoutes['HomebrewEditor']): () => void {
  const navigation = useAppNavigation();
  const openPaywall = usePaywall();
  const isPaid = useAppSelector((state) => selectAccess(state).isPaid);
  const openEditor = (): void => navigation.navigate('HomebrewEditor', params);
  return isPaid ? openEditor : () => openPaywall('homebrew', openEditor);
}

interface HomebrewEntryButtonProps {
  kind: HomebrewKind;
  entry: { id: string; source: ContentSource };
}

/** Edits a homebrew entry, or starts one from a copy of an official entry. */
export function HomebrewEntryButton({ kind, entry }: HomebrewEntryButtonProps): ReactElement {
  const isHomebrew = entry.source === 'homebrew';
  const openEditor = useOpenEditor(isHomebrew ? { kind, homebrewId: entry.id } : { kind, templateId: entry.id });
  return (
    <AppButton
      variant="text"
      icon={isHomebrew ? 'pencil-outline' : 'content-copy'}
      label={isHomebrew ? 'Edit homebrew' : 'Duplicate as homebrew'}
      onPress={openEditor}
    />
  );
}

interface CreateHomebrewButtonProps {
  kind: HomebrewKind;
  /** The class that the new spell or subclass is for. */
  classId?: string;
}

export function CreateHomebrewButton({ kind, classId }: CreateHomebrewButtonProps): ReactElement {
  return (
    <AppButton
      variant="outlined"
      icon="flask-round-bottom-outline"
      label="Create your own"
      onPress={useOpenEditor({ kind, classId })}
    />
  );
}
