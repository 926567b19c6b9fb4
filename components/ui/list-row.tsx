import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { type ColorName, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** Shown at the end, inside the pressable area. */
  trailing?: ReactNode;
  /** A control of its own at the end, outside the pressable area. */
  accessory?: ReactNode;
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
  trailing,
  accessory,
  hasChevron,
  color,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={isDisabled ? 'secondaryText' : color} />)}
      <Column isFlexible>
        <AppText variant="strong" color={isDisabled ? 'secondaryText' : color}>
          {title}
        </AppText>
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
          style={({ pressed }) => [styles.content, pressed && { backgroundColor: palette.pressed }]}
          {...accessibilityProps}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  accessory: { paddingRight: SPACING.sm },
});
