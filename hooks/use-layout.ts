import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import { RAIL_WIDTH, WIDE_WINDOW_WIDTH } from '@/constants/theme';

const SHORT_WINDOW_HEIGHT = 500;

export interface Layout {
  /** Whether there is room for two panes. */
  isWide: boolean;
  /** Whether the window is as low as a phone in landscape. */
  isShort: boolean;
  /** The screen's width without the rail and the safe-area insets. */
  contentWidth: number;
  fontScale: number;
  /** The safe-area insets that the tab bar or the rail does not already cover. */
  insets: EdgeInsets;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  const isWide = width >= WIDE_WINDOW_WIDTH;
  const hasRail = isInTabs && isWide;
  return {
    isWide,
    isShort: height < SHORT_WINDOW_HEIGHT,
    contentWidth: width - insets.left - insets.right - (hasRail ? RAIL_WIDTH : 0),
    fontScale,
    insets: { ...insets, left: hasRail ? 0 : insets.left, bottom: isInTabs && !isWide ? 0 : insets.bottom },
  };
}

/** How many columns of at least `minColumnWidth` points fit in `availableWidth`. */
export function countColumns(availableWidth: number, minColumnWidth: number, gap: number): number {
  return Math.max(1, Math.floor((availableWidth + gap) / (minColumnWidth + gap)));
}
