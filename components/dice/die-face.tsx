import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Polygon } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { usePalette } from '@/hooks/use-palette';
import type { RolledDie } from '@/rules';

const FACE_SIZE = 42;
const ENTERING_ANIMATION = ZoomIn.duration(160);

const D20_OUTLINE = '20,1 37,10.5 37,29.5 20,39 3,29.5 3,10.5';
const OUTLINES_BY_SIZE: Record<number, string> = {
  4: '20,1 39,33 1,33',
  6: '4,4 36,4 36,36 4,36',
  8: '20,1 39,20 20,39 1,20',
  10: '20,1 38,17 38,24 20,39 2,24 2,17',
  12: '20,1 39,15 32,37 8,37 1,15',
};

function describeDie({ size, face, value, sourceLabel }: RolledDie): string {
  const description = `${sourceLabel ? `${sourceLabel} ` : ''}d${size}: ${face}`;
  if (value === 0) return `${description}, dropped`;
  return value === face ? description : `${description}, counts as ${value}`;
}

/** One rolled die, in the outline of its kind. A dropped die is struck through. */
export function DieFace({ die }: { die: RolledDie }): ReactElement {
  const palette = usePalette();
  const isDropped = die.value === 0;
  const note = die.value > die.face ? `as ${die.value}` : die.sourceLabel;
  return (
    <Animated.View entering={ENTERING_ANIMATION} role="img" accessible aria-label={describeDie(die)} style={styles.die}>
      <View style={styles.face}>
        <Svg viewBox="0 0 40 40" width={FACE_SIZE} height={FACE_SIZE} style={StyleSheet.absoluteFill}>
          <Polygon
            points={OUTLINES_BY_SIZE[die.size] ?? D20_OUTLINE}
            fill={isDropped ? 'none' : palette.goldTint}
            stroke={isDropped ? palette.secondaryText : palette.gold}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        </Svg>
        <AppText
          variant="strong"
          color={isDropped ? 'secondaryText' : 'text'}
          maxFontSizeMultiplier={1.15}
          style={isDropped && styles.droppedText}
        >
          {die.value < 0 ? `−${die.face}` : die.face}
        </AppText>
      </View>
      {note ? (
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.15} style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  die: { alignItems: 'center' },
  face: { width: FACE_SIZE, height: FACE_SIZE, alignItems: 'center', justifyContent: 'center' },
  droppedText: { textDecorationLine: 'line-through' },
  note: { fontSize: 11, lineHeight: 14 },
});
