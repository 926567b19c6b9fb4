import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/stack';
import { MIN_PLAY_BAR_WIDTH, SPACING } from '@/constants/theme';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import { usePlayState } from '@/hooks/play/use-play-state';
import { usePalette } from '@/hooks/use-palette';
import type { Sheet } from '@/types/sheet';

/** Names the effects that last until the next turn, such as Shield, and ends them all in one tap. At 0 HP it hides. */
export function TurnEffectBar({ sheet }: { sheet: Sheet }): ReactElement | null {
  const palette = usePalette();
  const executeCommand = usePlayCommand(sheet.characterId);
  const names = sheet.activeEffects.filter(({ definition }) => definition.endsNextTurn).map(({ name }) => name);
  const isDown = usePlayState(sheet, ({ hp }) => hp === 0);
  if (names.length === 0 || isDown) return null;
  return (
    <Row gap="xs" style={[styles.bar, { backgroundColor: palette.surface, borderColor: palette.outline }]}>
      <Column isFlexible>
        <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          Until your next turn: {names.join(', ')}
        </AppText>
      </Column>
      <AppButton
        label="Next turn"
        icon="skip-next"
        variant="text"
        isCompact
        onPress={() => executeCommand({ type: 'startTurn' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_PLAY_BAR_WIDTH,
    borderTopWidth: 1,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
});
