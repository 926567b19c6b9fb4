import type { ReactElement } from 'react';

import { SyncBanner } from '@/components/account/sync-banner';
import { ConcentrationCheck } from '@/components/play/concentration-check';
import { LastActionBar } from '@/components/play/last-action-bar';
import { PlayHeader } from '@/components/play/play-header';
import { PlayPanes } from '@/components/play/play-panes';
import { PlayOverlays } from '@/components/play/sheets/play-overlays';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useScreenAwake } from '@/hooks/play/use-screen-awake';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePaywall } from '@/hooks/use-paywall';
import { useAppSelector } from '@/hooks/use-store';
import { selectCharacter } from '@/store/characters';
import { selectAccess } from '@/store/entitlement/access';
import { selectPlaySheet } from '@/store/play/selectors';
import type { ScreenProps } from '@/types/routes';
import type { Sheet } from '@/types/sheet';

function ActivePlay({ name, sheet }: { name: string; sheet: Sheet }): ReactElement {
  useScreenAwake();
  return (
    <Screen header={<PlayHeader name={name} sheet={sheet} />} isScrollable={false}>
      <SyncBanner />
      <PlayPanes sheet={sheet} />
      <ConcentrationCheck sheet={sheet} />
      <LastActionBar sheet={sheet} />
      <PlayOverlays characterId={sheet.characterId} />
    </Screen>
  );
}

function LockedPlay({ name }: { name: string }): ReactElement {
  const navigation = useAppNavigation();
  const openPaywall = usePaywall();
  return (
    <Screen header={<ScreenHeader title={name} />}>
      <EmptyState
        icon="lock-outline"
        title="Play is locked"
        message={`Without a subscription you can play your first character. ${name} is safe, and stays just as you left them.`}
        action={{ label: 'See plans', onPress: () => openPaywall('characters') }}
        secondaryAction={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}

function MissingPlay(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen header={<ScreenHeader title="Play" />}>
      <EmptyState
        icon="account-off-outline"
        title="Character not found"
        message="It may have been deleted on another device."
        action={{ label: 'Back to characters', onPress: () => navigation.popToTop() }}
      />
    </Screen>
  );
}

export function PlayScreen({ route }: ScreenProps<'Play'>): ReactElement {
  const { characterId } = route.params;
  const name = useAppSelector((state) => selectCharacter(state, characterId)?.name);
  const sheet = useAppSelector((state) => selectPlaySheet(state, characterId));
  const isLocked = useAppSelector((state) => selectAccess(state).readOnlyCharacterIds.has(characterId));
  if (name === undefined || !sheet) return <MissingPlay />;
  return isLocked ? <LockedPlay name={name} /> : <ActivePlay key={characterId} name={name} sheet={sheet} />;
}
