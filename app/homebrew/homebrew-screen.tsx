import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { SyncBanner } from '@/components/account/sync-banner';
import { EntryPane } from '@/components/homebrew/library/entry-pane';
import { HomebrewIntro } from '@/components/homebrew/library/homebrew-intro';
import { LibraryBrowser } from '@/components/homebrew/library/library-browser';
import { AppButton } from '@/components/ui/app-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SplitView } from '@/components/ui/split-view';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDetailSelection } from '@/hooks/use-detail-selection';
import { useLayout } from '@/hooks/use-layout';
import { usePaywall } from '@/hooks/use-paywall';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccess } from '@/store/entitlement/access';
import { selectSortedHomebrew } from '@/store/homebrew/selectors';
import type { HomebrewRecord } from '@/types/record';

const LIST_WIDTH_SHARE = 0.45;

function IntroScreen(): ReactElement {
  const openPaywall = usePaywall();
  const isPaid = useAppSelector((state) => selectAccess(state).isPaid);
  const header = (
    <>
      <ScreenHeader title="Homebrew" leading="none" />
      <SyncBanner />
    </>
  );
  const footer = !isPaid && <AppButton label="Unlock Homebrew" onPress={() => openPaywall('homebrew')} />;
  return (
    <Screen header={header} footer={footer} isFullWidth>
      <HomebrewIntro isPaid={isPaid} />
    </Screen>
  );
}

function LibraryScreen({ records }: { records: HomebrewRecord[] }): ReactElement {
  const navigation = useAppNavigation();
  const { isWide, contentWidth } = useLayout();
  const [selectedId, selectEntry] = useDetailSelection((homebrewId) => {
    Keyboard.dismiss();
    navigation.navigate('HomebrewDetail', { homebrewId });
  });
  const selectedRecord = isWide ? (records.find(({ id }) => id === selectedId) ?? records[0]) : undefined;
  return (
    <Screen isScrollable={false}>
      <SplitView
        listWidth={Math.round(contentWidth * LIST_WIDTH_SHARE)}
        detail={selectedRecord && <EntryPane record={selectedRecord} />}
      >
        <LibraryBrowser records={records} selectedId={selectedRecord?.id} onSelect={selectEntry} />
      </SplitView>
    </Screen>
  );
}

export function HomebrewScreen(): ReactElement {
  const records = useAppSelector(selectSortedHomebrew);
  return records.length === 0 ? <IntroScreen /> : <LibraryScreen records={records} />;
}
