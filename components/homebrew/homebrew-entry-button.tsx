import type { ReactElement } from 'react';

import { AppButton } from '@/components/ui/app-button';
import { useOpenEditor } from '@/hooks/homebrew/use-open-editor';
import type { ContentSource } from '@/types/game';
import type { HomebrewKind } from '@/types/record';

interface HomebrewEntryButtonProps {
  kind: HomebrewKind;
  entry: { id: string; source: ContentSource };
}

/** Edits a homebrew entry, or starts one from a copy of an official entry. */
export function HomebrewEntryButton({ kind, entry }: HomebrewEntryButtonProps): ReactElement {
  const isHomebrew = entry.source === 'homebrew';
  const openEditor = useOpenEditor();
  return (
    <AppButton
      variant="text"
      icon={isHomebrew ? 'pencil-outline' : 'content-copy'}
      label={isHomebrew ? 'Edit homebrew' : 'Duplicate as homebrew'}
      onPress={() => openEditor(isHomebrew ? { kind, homebrewId: entry.id } : { kind, templateId: entry.id })}
    />
  );
}

interface CreateHomebrewButtonProps {
  kind: HomebrewKind;
  /** The class that the new spell or subclass is for. */
  classId?: string;
}

export function CreateHomebrewButton({ kind, classId }: CreateHomebrewButtonProps): ReactElement {
  const openEditor = useOpenEditor();
  return (
    <AppButton
      variant="outlined"
      icon="flask-round-bottom-outline"
      label="Create your own"
      onPress={() => openEditor({ kind, classId })}
    />
  );
}
