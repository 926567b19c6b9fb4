import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientFillProps {
  colors: readonly [string, string];
  opacities?: readonly [number, number];
  direction?: 'down' | 'right';
}

/** Fills its parent with a linear gradient. */
export function GradientFill({ colors, opacities = [1, 1], direction = 'down' }: GradientFillProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1="0"
            x2={direction === 'right' ? '1' : '0'}
            y2={direction === 'down' ? '1' : '0'}
          >
            <Stop offset="0" stopColor={colors[0]} stopOpacity={opacities[0]} />
            <Stop offset="1" stopColor={colors[1]} stopOpacity={opacities[1]} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
