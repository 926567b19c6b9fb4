import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator, Button } from 'react-native-paper';

import type { IconName } from '@/components/ui/icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_STYLES } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

export interface AppButtonProps extends ButtonAction {
  variant?: 'primary' | 'outlined' | 'text' | 'danger';
  icon?: IconName;
  /** Narrower padding, for a button inside a row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const PAPER_MODES = { primary: 'contained', outlined: 'outlined', text: 'text', danger: 'outlined' } as const;

/** Replaces the spinner of Paper's `loading` prop, which has no accessible name. */
function renderSpinner({ size, color }: { size: number; color: string }): ReactElement {
  return <ActivityIndicator aria-label="Loading" size={size} color={color} />;
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel,
  style,
}: AppButtonProps): ReactElement {
  const palette = usePalette();
  const textColors = {
    primary: palette.onGold,
    outlined: palette.goldText,
    text: palette.goldText,
    danger: palette.danger,
  };
  const borderColor = variant === 'danger' ? palette.danger : palette.gold;
  const borderStyle = variant !== 'text' && { borderWidth: 1, borderColor: isDisabled ? palette.outline : borderColor };
  return (
    <Button
      mode={PAPER_MODES[variant]}
      icon={isLoading ? renderSpinner : icon}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      compact={isCompact}
      buttonColor={variant === 'primary' ? palette.gold : undefined}
      textColor={textColors[variant]}
      accessibilityLabel={accessibilityLabel ?? label}
      maxFontSizeMultiplier={1.4}
      style={[styles.button, borderStyle, style]}
      contentStyle={[styles.content, isCompact && styles.compactContent]}
      labelStyle={TEXT_STYLES.strong}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.control },
  content: { minHeight: MIN_TOUCH_SIZE + SPACING.xs },
  compactContent: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 6 },
});
