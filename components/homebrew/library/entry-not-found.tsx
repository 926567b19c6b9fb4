import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function EntryNotFound(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        icon="flask-round-bottom-empty-outline"
        title="Homebrew not found"
        message="It has been deleted, here or on another device."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
