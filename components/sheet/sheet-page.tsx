import { type ComponentType, type ReactElement, useState } from 'react';

import { SyncBanner } from '@/components/account/sync-banner';
import { BreakdownSheet } from '@/components/breakdown/breakdown-sheet';
import { FeaturesTab } from '@/components/sheet/features-tab';
import { SheetActions } from '@/components/sheet/sheet-actions';
import { SheetIdentity } from '@/components/sheet/sheet-identity';
import { type SheetOverlay, SheetOverlays } from '@/components/sheet/sheet-overlays';
import { SheetScrollView } from '@/components/sheet/sheet-scroll-view';
import { SpellsTab } from '@/components/sheet/spells-tab';
import { StatsTab } from '@/components/sheet/stats-tab';
import { StoryTab } from '@/components/sheet/story-tab';
import type { SheetTabProps } from '@/components/sheet/tab-props';
import { Deferred } from '@/components/ui/deferred';
import { IconAction } from '@/components/ui/icon-action';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { CharacterView } from '@/store/sheet/selectors';

const TABS = {
  Stats: StatsTab,
  Spells: SpellsTab,
  Features: FeaturesTab,
  Story: StoryTab,
} satisfies Record<string, ComponentType<SheetTabProps>>;

type TabName = keyof typeof TABS;

/** The scroll offset past which the name has left the page and moves into the header. */
const NAME_OFFSET = 56;

interface SheetPageProps {
  view: CharacterView;
  width: number;
  /** Omit it beside the list, which has the way back and the sync banner. */
  onBack?: () => void;
}

/** A character's Sheet, as a screen of its own or as the pane beside the list. */
export function SheetPage({ view, width, onBack }: SheetPageProps): ReactElement {
  const { character, sheet } = view;
  const [selectedTab, setSelectedTab] = useState<TabName>('Stats');
  const [isNameHidden, setIsNameHidden] = useState(false);
  const [overlay, setOverlay] = useState<SheetOverlay>();
  const [valueKey, setValueKey] = useState<string>();
  const hasSpells = sheet.spells.length > 0 || sheet.spellcasting.length > 0;
  const tabNames = (Object.keys(TABS) as TabName[]).filter((name) => hasSpells || name !== 'Spells');
  const tab = tabNames.includes(selectedTab) ? selectedTab : 'Stats';
  const TabContent = TABS[tab];

  return (
    <>
      <ScreenHeader
        title={isNameHidden ? character.name : undefined}
        leading={onBack ? 'back' : 'none'}
        onLeave={onBack}
      >
        <IconAction icon="dots-horizontal" label="More actions" onPress={() => setOverlay('menu')} />
      </ScreenHeader>
      {onBack && <SyncBanner />}
      <Deferred>
        <SheetScrollView
          header={
            <>
              <SheetIdentity view={view} width={width} onEditPortrait={() => setOverlay('portrait')} />
              <SheetActions view={view} />
            </>
          }
          tabNames={tabNames}
          selectedTab={tab}
          onSelectTab={setSelectedTab}
          onScroll={(offset) => setIsNameHidden(offset > NAME_OFFSET)}
        >
          <TabContent view={view} width={width} onOpenValue={setValueKey} />
        </SheetScrollView>
      </Deferred>
      <SheetOverlays view={view} overlay={overlay} onChange={setOverlay} onDeleted={onBack} />
      {valueKey && (
        <BreakdownSheet characterId={character.id} valueKey={valueKey} onClose={() => setValueKey(undefined)} />
      )}
    </>
  );
}
