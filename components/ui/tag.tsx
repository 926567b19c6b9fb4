import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { type Tone, TONE_COLORS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface TagProps {
  label: string;
  tone?: Tone;
}

export function Tag({ label, tone = 'gold' }: TagProps): ReactElement {
  const palette = usePalette();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: palette[background] }]}>
      <AppText variant="label" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { borderRadius: 6, paddingHorizontal: 6, paddingVertical: 2 },
});
