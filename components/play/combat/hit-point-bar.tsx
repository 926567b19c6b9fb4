import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { GradientFill } from '@/components/ui/gradient-fill';
import { Row } from '@/components/ui/stack';
import { ART_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useOpenOverlay } from '@/hooks/play/use-open-overlay';
import { usePlayState } from '@/hooks/play/use-play-state';
import { usePalette } from '@/hooks/use-palette';
import { getMaxHp } from '@/rules';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

const FILL_DURATION_MS = 250;

const LIFE_STATUS_NAMES: Partial<Record<PlayState['lifeStatus'], string>> = {
  dying: 'Dying',
  stable: 'Stable',
  dead: 'Dead',
};

/** The wrapper has no padding, because Yoga leaves a parent's padding out of an absolute child's percentage. */
function BarFill({ fraction }: { fraction: number }): ReactElement {
  const widthStyle = useAnimatedStyle(
    () => ({ width: withTiming(`${fraction * 100}%`, { duration: FILL_DURATION_MS }) }),
    [fraction],
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View style={[styles.fill, widthStyle]}>
        <GradientFill colors={ART_COLORS.hitPointGradient} direction="right" />
      </Animated.View>
    </View>
  );
}

/** Current and Temporary Hit Points. Either opens the keypad. */
export function HitPointBar({ sheet }: { sheet: Sheet }): ReactElement {
  const palette = usePalette();
  const openOverlay = useOpenOverlay();
  const { hp, tempHp, lifeStatus } = usePlayState(sheet, ({ hp, tempHp, lifeStatus }) => ({ hp, tempHp, lifeStatus }));
  const maxHp = getMaxHp(sheet);
  const statusName = LIFE_STATUS_NAMES[lifeStatus] ?? (hp <= maxHp / 2 ? 'Bloodied' : undefined);
  const openKeypad = (): void => openOverlay({ kind: 'hitPoints' });
  const tempColor = tempHp > 0 ? 'info' : 'secondaryText';

  return (
    <Row style={styles.row}>
      <Pressable
        role="button"
        aria-label={`Hit Points ${hp} of ${maxHp}`}
        accessibilityHint="Opens the damage and healing keypad"
        onPress={openKeypad}
        style={({ pressed }) => [styles.bar, { borderColor: palette.gold }, pressed && styles.pressed]}
      >
        <BarFill fraction={hp / maxHp} />
        <View style={styles.caption}>
          <AppText variant="label" maxFontSizeMultiplier={1.3} style={styles.barText}>
            Hit Points
          </AppText>
          {statusName && (
            <AppText variant="caption" maxFontSizeMultiplier={1.3} style={styles.barText}>
              {statusName}
            </AppText>
          )}
        </View>
        <AppText variant="largeValue" maxFontSizeMultiplier={1.2} style={styles.barText}>
          {hp}
          <AppText variant="strong" maxFontSizeMultiplier={1.2} style={styles.barText}>
            {` / ${maxHp}`}
          </AppText>
        </AppText>
      </Pressable>
      <Card
        isFlush
        aria-label={`Temporary Hit Points ${tempHp}`}
        onPress={openKeypad}
        style={[styles.temporary, tempHp > 0 && { borderColor: palette.info }]}
      >
        <AppText variant="value" color={tempColor} maxFontSizeMultiplier={1.3}>
          {tempHp}
        </AppText>
        <AppText variant="label" color={tempColor} maxFontSizeMultiplier={1.2}>
          Temp
        </AppText>
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    overflow: 'hidden',
    backgroundColor: ART_COLORS.shade,
  },
  pressed: { opacity: 0.8 },
  fill: { height: '100%' },
  caption: { flex: 1 },
  barText: { color: ART_COLORS.text },
  temporary: { width: 64, alignItems: 'center', justifyContent: 'center' },
});
