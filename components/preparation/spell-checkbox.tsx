import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface SpellCheckboxProps {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
}

export function SpellCheckbox({ label, isChecked, onToggle }: SpellCheckboxProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onToggle}
      style={({ pressed }) => [styles.target, pressed && { backgroundColor: palette.pressed }]}
    >
      <Icon
        name={isChecked ? 'check-circle' : 'plus-circle-outline'}
        size={28}
        color={isChecked ? 'goldText' : 'secondaryText'}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
