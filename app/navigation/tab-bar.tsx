import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { FONTS, RADIUS, RAIL_WIDTH, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { usePalette } from '@/hooks/use-palette';

const TAB_ICONS: Record<string, IconName> = {
  Spells: 'book-open-page-variant',
  Characters: 'shield-account',
  Glossary: 'script-text',
  Homebrew: 'flask-round-bottom',
};

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: string;
  isSelected: boolean;
  isInRail: boolean;
}

function TabButton({ routeKey, name, isSelected, isInRail, navigation }: TabButtonProps): ReactElement {
  const palette = usePalette();
  const color = isSelected ? 'goldText' : 'secondaryText';

  function handlePress(): void {
    // The tab's stack listens to this event, and returns to its first screen when it is already selected.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) navigation.navigate(name);
  }

  return (
    <Pressable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={handlePress}
      style={[styles.tab, !isInRail && styles.barTab]}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.indicator, (isSelected || pressed) && { backgroundColor: palette.goldTint }]}>
            <Icon name={TAB_ICONS[name]} color={color} />
          </View>
          <AppText color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
            {name}
          </AppText>
        </>
      )}
    </Pressable>
  );
}

/** A bottom bar, or a rail in a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  const { isWide } = useLayout();
  const layoutStyle = isWide
    ? [styles.rail, { width: RAIL_WIDTH + insets.left, paddingLeft: insets.left, paddingTop: insets.top + SPACING.lg }]
    : [styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }];

  return (
    <View role="tablist" style={[layoutStyle, { backgroundColor: palette.surface, borderColor: palette.outline }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          routeKey={key}
          name={name}
          isSelected={index === state.index}
          isInRail={isWide}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { borderRightWidth: 1, gap: SPACING.md },
  tab: { alignItems: 'center', gap: 2, paddingVertical: 6 },
  barTab: { flex: 1 },
  indicator: { borderRadius: RADIUS.pill, overflow: 'hidden', paddingHorizontal: SPACING.lg, paddingVertical: 3 },
  label: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 15 },
});
