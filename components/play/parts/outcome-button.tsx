import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADIUS, SPACING, type Tone, TONE_COLORS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface OutcomeButtonProps {
  label: string;
  /** What a tap will lead to. */
  outcome: string;
  tone: Tone;
  isDisabled: boolean;
  onPress: () => void;
}

/** A keypad action that previews its result under its name. */
export function OutcomeButton({ label, outcome, tone, isDisabled, onPress }: OutcomeButtonProps): ReactElement {
  const palette = usePalette();
  const { foreground, background } = TONE_COLORS[isDisabled ? 'neutral' : tone];
  const colors = { backgroundColor: palette[background], borderColor: palette[isDisabled ? 'outline' : foreground] };
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${outcome}`}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, colors, pressed && styles.pressed]}
    >
      <AppText variant="strong" color={foreground} isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      <AppText variant="caption" color={isDisabled ? 'secondaryText' : 'text'} isCentered maxFontSizeMultiplier={1.3}>
        {outcome}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: 68,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  pressed: { opacity: 0.7 },
});
