import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { ART_COLORS, type ColorName, MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

export interface IconActionProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  /** Draws the button on a dark disc, for use above an illustration. */
  isOnArt?: boolean;
}

export function IconAction({
  icon,
  label,
  onPress,
  color = 'text',
  isDisabled,
  isOnArt,
}: IconActionProps): ReactElement {
  const palette = usePalette();
  const artTint = color === 'goldText' ? ART_COLORS.gold : ART_COLORS.text;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        pressed && { backgroundColor: palette.pressed },
        isDisabled && styles.disabled,
      ]}
    >
      {isOnArt && <View style={styles.disc} />}
      <Icon name={icon} size={isOnArt ? 22 : 24} color={color} tint={isOnArt ? artTint : undefined} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { position: 'absolute', inset: 5, borderRadius: RADIUS.pill, backgroundColor: ART_COLORS.scrim },
  disabled: { opacity: 0.35 },
});
