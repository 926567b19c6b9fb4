import { type ComponentType, type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SyncBanner } from '@/components/account/sync-banner';
import { BreakdownSheet } from '@/components/breakdown/breakdown-sheet';
import { FeaturesTab } from '@/components/sheet/features-tab';
import { SheetActions } from '@/components/sheet/sheet-actions';
import { SheetIdentity } from '@/components/sheet/sheet-identity';
import { type SheetOverlay, SheetOverlays } from '@/components/sheet/sheet-overlays';
import { SpellsTab } from '@/components/sheet/spells-tab';
import { StatsTab } from '@/components/sheet/stats-tab';
import { StoryTab } from '@/components/sheet/story-tab';
import type { SheetTabProps } from '@/components/sheet/tab-props';
import { IconAction } from '@/components/ui/icon-action';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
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
  const palette = usePalette();
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef({ scroll: 0, tabBar: 0 });
  const [selectedTab, setSelectedTab] = useState<TabName>('Stats');
  const [isNameHidden, setIsNameHidden] = useState(false);
  const [overlay, setOverlay] = useState<SheetOverlay>();
  const [valueKey, setValueKey] = useState<string>();
  const hasSpells = sheet.spells.length > 0 || sheet.spellcasting.length > 0;
  const tabNames = (Object.keys(TABS) as TabName[]).filter((name) => hasSpells || name !== 'Spells');
  const tab = tabNames.includes(selectedTab) ? selectedTab : 'Stats';
  const TabContent = TABS[tab];

  function selectTab(name: TabName): void {
    const { scroll, tabBar } = offsetsRef.current;
    scrollRef.current?.scrollTo({ y: Math.min(scroll, tabBar), animated: false });
    setSelectedTab(name);
  }

  function trackScroll(offset: number): void {
    offsetsRef.current.scroll = offset;
    setIsNameHidden(offset > NAME_OFFSET);
  }

  function trackTabBar(offset: number): void {
    offsetsRef.current.tabBar = offset;
  }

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
      <ScrollView
        ref={scrollRef}
        stickyHeaderIndices={[1]}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent.contentOffset.y)}
      >
        <Column gap="lg" style={styles.block} onLayout={({ nativeEvent }) => trackTabBar(nativeEvent.layout.height)}>
          <SheetIdentity view={view} width={width} onEditPortrait={() => setOverlay('portrait')} />
          <SheetActions view={view} />
        </Column>
        <View style={[styles.block, { backgroundColor: palette.background }]}>
          <SegmentedControl
            options={tabNames.map((name) => ({ value: name, label: name }))}
            value={tab}
            onChange={selectTab}
          />
        </View>
        <View style={[styles.block, styles.content]}>
          <TabContent view={view} width={width} onOpenValue={setValueKey} />
        </View>
      </ScrollView>
      <SheetOverlays view={view} overlay={overlay} onChange={setOverlay} onDeleted={onBack} />
      {valueKey && (
        <BreakdownSheet characterId={character.id} valueKey={valueKey} onClose={() => setValueKey(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  content: { paddingBottom: SPACING.xl },
});
