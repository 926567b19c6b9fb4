import { type ReactElement, useEffect } from 'react';

import { VersionCard } from '@/components/settings/version-card';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { markVersionsSeen } from '@/store/sync/slice';

export function ReplacedVersionsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const versions = useAppSelector((state) => state.sync.recoverableVersions);

  useEffect(() => {
    dispatch(markVersionsSeen());
  }, [dispatch, versions]);

  return (
    <Screen header={<ScreenHeader title="Replaced versions" />}>
      {versions.length === 0 ? (
        <EmptyState
          icon="cloud-check-outline"
          title="Nothing to review"
          message="If two devices change the same thing at once, the version that sync replaces is kept here."
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      ) : (
        <AppText color="secondaryText">
          These were changed on two devices at once, and the later edit won. Restoring swaps the two, so you can always
          change your mind.
        </AppText>
      )}
      {versions.map((version) => (
        <VersionCard key={version.id} version={version} />
      ))}
    </Screen>
  );
}
