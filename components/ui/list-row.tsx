import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { type ColorName, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const MIN_TEXT_WIDTH = 110;
const MIN_SHORT_TEXT_WIDTH = 70;

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** Shown right after the title. */
  badge?: ReactNode;
  /** Shown at the end, inside the pressable area. */
  trailing?: ReactNode;
  /** A control of its own at the end, outside the pressable area. It moves to its own line rather than squeeze the text. */
  accessory?: ReactNode;
  /** The title has about seven letters, so a wide `accessory` can stay beside it. */
  hasShortTitle?: boolean;
  hasChevron?: boolean;
  color?: ColorName;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  badge,
  trailing,
  accessory,
  hasShortTitle,
  hasChevron,
  color,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const minTextWidth = hasShortTitle ? MIN_SHORT_TEXT_WIDTH : MIN_TEXT_WIDTH;
  const contentStyle = [styles.content, { flexBasis: minTextWidth * fontScale }];
  const titleText = (
    <AppText
      variant="strong"
      style={styles.title}
      maxFontSizeMultiplier={1.7}
      color={isDisabled ? 'secondaryText' : color}
    >
      {title}
    </AppText>
  );
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={isDisabled ? 'secondaryText' : color} />)}
      <Column isFlexible>
        {badge ? (
          <Row gap="xs" isWrapping>
            {titleText}
            {badge}
          </Row>
        ) : (
          titleText
        )}
        {subtitle ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          disabled={isDisabled}
          onPress={onPress}
          style={({ pressed }) => [contentStyle, pressed && { backgroundColor: palette.pressed }]}
          {...accessibilityProps}
        >
          {content}
        </Pressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  content: {
    // No `flexShrink`: Yoga ignores the `flexBasis` of a sole flexible child that grows and shrinks, and never wraps.
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  title: { flexShrink: 1 },
  accessory: { paddingRight: SPACING.sm, paddingVertical: SPACING.xs },
});
