import times from 'lodash/times';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { type ColorName, MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const PIP_SIZE = 24;

interface PipTrackProps {
  filledCount: number;
  pipCount: number;
  /** What a tap on a filled pip and on an empty pip does, for screen readers. */
  filledLabel: string;
  emptyLabel: string;
  color?: ColorName;
  /** Receives -1 for a filled pip and 1 for an empty one. */
  onAdjust: (delta: number) => void;
}

export function PipTrack({
  filledCount,
  pipCount,
  filledLabel,
  emptyLabel,
  color = 'gold',
  onAdjust,
}: PipTrackProps): ReactElement {
  const palette = usePalette();
  const filledStroke = palette[color === 'gold' ? 'goldText' : color];
  return (
    <View style={styles.track}>
      {times(pipCount, (index) => {
        const isFilled = index < filledCount;
        return (
          <Pressable
            key={index}
            role="button"
            aria-label={isFilled ? filledLabel : emptyLabel}
            onPress={() => onAdjust(isFilled ? -1 : 1)}
            style={({ pressed }) => [styles.pip, pressed && { backgroundColor: palette.pressed }]}
          >
            <Svg width={PIP_SIZE} height={PIP_SIZE} viewBox="0 0 24 24">
              <Polygon
                points="12,1.5 22.5,12 12,22.5 1.5,12"
                fill={isFilled ? palette[color] : 'none'}
                stroke={isFilled ? filledStroke : palette.secondaryText}
                strokeWidth={1.5}
                strokeLinejoin="round"
              />
            </Svg>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  pip: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
