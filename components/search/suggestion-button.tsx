import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface SuggestionButtonProps {
  suggestedQuery: string;
  onSearch: (query: string) => void;
}

/** Offers the nearest name for a query without results. Its label wraps, where `AppButton` would truncate the name. */
export function SuggestionButton({ suggestedQuery, onSearch }: SuggestionButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      onPress={() => onSearch(suggestedQuery)}
      style={({ pressed }) => [styles.button, { backgroundColor: palette.gold }, pressed && styles.pressed]}
    >
      <AppText variant="strong" color="onGold" isCentered maxFontSizeMultiplier={1.4}>
        {`Did you mean ${suggestedQuery}?`}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  pressed: { opacity: 0.8 },
});
