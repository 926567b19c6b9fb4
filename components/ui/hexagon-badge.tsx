import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { FONTS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface HexagonBadgeProps {
  text: string;
  width?: number;
}

export function HexagonBadge({ text, width = 44 }: HexagonBadgeProps): ReactElement {
  const palette = usePalette();
  const height = width * 0.72;
  return (
    <View style={[styles.badge, { width, height }]}>
      <Svg width={width} height={height} viewBox="0 0 50 36" style={StyleSheet.absoluteFill}>
        <Polygon
          points="1,18 12,1 38,1 49,18 38,35 12,35"
          fill={palette.background}
          stroke={palette.gold}
          strokeWidth={1.5}
        />
      </Svg>
      <AppText
        color="goldText"
        maxFontSizeMultiplier={1.15}
        style={[styles.text, { fontSize: width * 0.34, lineHeight: width * 0.46 }]}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  text: { fontFamily: FONTS.bold, fontVariant: ['tabular-nums'] },
});
