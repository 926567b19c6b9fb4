import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface SheetScrollViewProps<TabName extends string> {
  header: ReactNode;
  tabNames: TabName[];
  selectedTab: TabName;
  onSelectTab: (tabName: TabName) => void;
  onScroll: (offset: number) => void;
  children: ReactNode;
}

/** Pins a copy of the tab bar past `header`, because on Android a stuck `stickyHeaderIndices` header drops taps. */
export function SheetScrollView<TabName extends string>({
  header,
  tabNames,
  selectedTab,
  onSelectTab,
  onScroll,
  children,
}: SheetScrollViewProps<TabName>): ReactElement {
  const { background: backgroundColor } = usePalette();
  const scrollRef = useRef<ScrollView>(null);
  const headerHeightRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isTabBarPinned, setIsTabBarPinned] = useState(false);

  function selectTab(tabName: TabName): void {
    if (isTabBarPinned) scrollRef.current?.scrollTo({ y: headerHeightRef.current, animated: false });
    onSelectTab(tabName);
  }

  function trackScroll(offset: number): void {
    setIsTabBarPinned(offset > headerHeightRef.current);
    onScroll(offset);
  }

  function trackHeaderHeight(height: number): void {
    headerHeightRef.current = height;
  }

  const tabBar = (
    <SegmentedControl
      options={tabNames.map((name) => ({ value: name, label: name }))}
      value={selectedTab}
      onChange={selectTab}
    />
  );
  return (
    <Column isFlexible onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}>
      <ScrollView
        ref={scrollRef}
        testID="sheet-scroll-view"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent.contentOffset.y)}
      >
        <Column
          gap="lg"
          style={styles.block}
          onLayout={({ nativeEvent }) => trackHeaderHeight(nativeEvent.layout.height)}
        >
          {header}
        </Column>
        {/* The minimum height keeps the tab bar at the top after a switch to a shorter tab. */}
        <View style={{ minHeight: viewportHeight }}>
          <View aria-hidden={isTabBarPinned} collapsable={false} style={styles.block}>
            {tabBar}
          </View>
          <View style={[styles.block, styles.content]}>{children}</View>
        </View>
      </ScrollView>
      {isTabBarPinned && <View style={[styles.block, styles.pinned, { backgroundColor }]}>{tabBar}</View>}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  pinned: { position: 'absolute', top: 0, left: 0, right: 0 },
  content: { paddingBottom: SPACING.xl },
});
