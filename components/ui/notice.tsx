import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppButton, type ButtonAction } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { SPACING, type Tone, TONE_COLORS } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-large-text';
import { usePalette } from '@/hooks/use-palette';

const MIN_WIDTH_FOR_INLINE_ACTION = 360;
const MAX_PINNED_FONT_SCALE = 1.3;

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** A button at the end, or under the text in a narrow window. */
  action?: ButtonAction;
  /** For a notice outside any scroll view: it limits its text size and keeps `action` inline, so that it stays low. */
  isPinned?: boolean;
  /** Makes the whole notice a button. Use it instead of `action`. */
  onPress?: () => void;
}

export function Notice({ icon, title, message, tone = 'gold', action, isPinned, onPress }: NoticeProps): ReactElement {
  const palette = usePalette();
  const { foreground, background } = TONE_COLORS[tone];
  const borderColor = tone === 'gold' ? palette.gold : palette[foreground];
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isNarrow = !isPinned && width / fontScale < MIN_WIDTH_FOR_INLINE_ACTION;
  const textProps = isPinned && { maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE };
  const button = action && <AppButton {...action} variant="text" isCompact style={isNarrow && styles.buttonBelow} />;
  return (
    <Card onPress={onPress} aria-live="polite" style={{ backgroundColor: palette[background], borderColor }}>
      <Row gap="md">
        {!isLargeText && <Icon name={icon} color={foreground} />}
        <Column isFlexible>
          <AppText variant="strong" {...textProps}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" {...textProps}>
              {message}
            </AppText>
          ) : null}
        </Column>
        {!isNarrow && button}
        {onPress && <Icon name="chevron-right" color="text" />}
      </Row>
      {isNarrow && button}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttonBelow: { alignSelf: 'flex-end', marginBottom: -SPACING.sm },
});
