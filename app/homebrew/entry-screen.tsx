import type { ReactElement } from 'react';

import { FavoriteToggle } from '@/components/favorites/favorite-toggle';
import { KIND_LABELS } from '@/components/homebrew/kind-labels';
import { EntryActions } from '@/components/homebrew/library/entry-actions';
import { EntryNotFound } from '@/components/homebrew/library/entry-not-found';
import { EntryPage } from '@/components/homebrew/library/entry-page';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { selectRecord } from '@/store/records/selectors';
import type { ScreenProps } from '@/types/routes';

export function EntryScreen({ route }: ScreenProps<'HomebrewDetail'>): ReactElement {
  const navigation = useAppNavigation();
  const record = useAppSelector((state) => selectRecord(state, 'homebrew', route.params.homebrewId));
  if (!record) return <EntryNotFound />;

  const header = (
    <ScreenHeader title={KIND_LABELS[record.kind].name}>
      {record.kind === 'spell' && <FavoriteToggle kind="spell" refId={record.id} name={record.entry.name} />}
    </ScreenHeader>
  );
  return (
    <Screen header={header} footer={<EntryActions record={record} onDeleted={() => navigation.goBack()} />}>
      <EntryPage record={record} />
    </Screen>
  );
}
