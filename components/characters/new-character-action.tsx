import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

/** The +. It sits in the header, because a floating button would cover the cards' Play buttons. */
export function NewCharacterAction({ onPress }: { onPress: () => void }): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label="New character"
      onPress={onPress}
      style={({ pressed }) => [styles.button, { backgroundColor: palette.gold }, pressed && styles.pressed]}
    >
      <Icon name="plus" size={26} color="onGold" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  pressed: { opacity: 0.7 },
});
