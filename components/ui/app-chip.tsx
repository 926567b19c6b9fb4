import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';

import { Icon, type IconName } from '@/components/ui/icon';
import { FONTS, RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

export interface AppChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  /** Adds a caret, for a chip that opens a list. */
  hasMenu?: boolean;
  tone?: 'neutral' | 'danger';
  /** Adds a button that removes the chip. */
  onRemove?: () => void;
  accessibilityLabel?: string;
}

/** Extends the 36-point chip to a 44-point target. */
const HIT_SLOP = { top: 4, bottom: 4 };

export function AppChip({
  label,
  onPress,
  isSelected = false,
  isDisabled,
  icon,
  hasMenu,
  tone = 'neutral',
  onRemove,
  accessibilityLabel,
}: AppChipProps): ReactElement {
  const palette = usePalette();
  const idleColors =
    tone === 'danger'
      ? ({ text: 'danger', border: 'danger' } as const)
      : ({ text: 'text', border: 'outline' } as const);
  const textColor = isSelected ? 'onGold' : idleColors.text;
  const chip = (
    <Chip
      mode="outlined"
      onPress={onPress}
      selected={isSelected}
      showSelectedCheck={false}
      disabled={isDisabled}
      icon={icon && (() => <Icon name={icon} size={18} color={textColor} />)}
      onClose={onRemove}
      closeIcon={() => <Icon name="close" size={18} color={textColor} />}
      closeIconAccessibilityLabel={`Remove ${label}`}
      accessibilityLabel={accessibilityLabel ?? label}
      hitSlop={HIT_SLOP}
      maxFontSizeMultiplier={1.5}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? palette.gold : 'transparent',
          borderColor: palette[isSelected ? 'gold' : idleColors.border],
        },
        isDisabled && styles.disabled,
      ]}
      textStyle={[
        styles.text,
        hasMenu && styles.menuText,
        { color: palette[textColor], fontFamily: isSelected ? FONTS.semiBold : FONTS.regular },
      ]}
    >
      {label}
    </Chip>
  );
  if (!hasMenu) return chip;
  // Paper's only trailing icon is a second button.
  return (
    <View>
      {chip}
      <View style={styles.caret}>
        <Icon name="menu-down" size={18} color={textColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADIUS.pill, maxWidth: '100%' },
  text: { fontSize: 14, marginVertical: 7 },
  menuText: { marginRight: 28 },
  caret: { position: 'absolute', top: 0, right: 8, bottom: 0, justifyContent: 'center', pointerEvents: 'none' },
  disabled: { opacity: 0.45 },
});
