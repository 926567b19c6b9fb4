import times from 'lodash/times';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { usePalette } from '@/hooks/use-palette';

/** The average advance of a character in the display style, in points. */
const DISPLAY_CHARACTER_WIDTH = 18;
const MAX_FONT_SCALE = 1.3;

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  title: string;
  /** Follows "Step 2 of 5". */
  detail?: string;
  /** Replaces going back. */
  onClose?: () => void;
  /** A status or controls at the end of the top row. */
  children?: ReactNode;
}

/** A progress bar and a step's title. Where height is scarce, the title moves into the top row. */
export function StepHeader({ stepIndex, stepCount, title, detail, onClose, children }: StepHeaderProps): ReactElement {
  const palette = usePalette();
  const { isShort, contentWidth, fontScale } = useLayout();
  const fitsDisplaySize = title.length * DISPLAY_CHARACTER_WIDTH * fontScale <= contentWidth - 2 * SPACING.lg;
  const progressText = `Step ${stepIndex + 1} of ${stepCount}`;
  const caption = detail ? `${progressText} · ${detail}` : progressText;
  return (
    <Column style={styles.header}>
      <ScreenHeader leading="close" onLeave={onClose} {...(isShort && { title, subtitle: caption })}>
        {children}
      </ScreenHeader>
      <Column gap="sm" style={styles.body}>
        <Row gap="xs" aria-hidden>
          {times(stepCount, (index) => (
            <View
              key={index}
              style={[styles.segment, { backgroundColor: index <= stepIndex ? palette.gold : palette.outline }]}
            />
          ))}
        </Row>
        {!isShort && (
          <Column aria-live="polite">
            <AppText variant="label" color="goldText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {caption}
            </AppText>
            <AppText
              variant={fitsDisplaySize ? 'display' : 'title'}
              role="heading"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {title}
            </AppText>
          </Column>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
  body: { paddingHorizontal: SPACING.lg },
  segment: { flex: 1, height: 4, borderRadius: 2 },
});
