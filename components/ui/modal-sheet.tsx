import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Deferred } from '@/components/ui/deferred';
import { IconAction } from '@/components/ui/icon-action';
import { SheetPanel } from '@/components/ui/sheet-panel';
import { Column, Row } from '@/components/ui/stack';
import { BACKDROP_COLOR, SPACING } from '@/constants/theme';
import { useBackButton } from '@/hooks/use-back-button';
import { useModalPresence } from '@/hooks/use-modal-presence';
import { usePalette } from '@/hooks/use-palette';

/** The scrim answers the tap in the first frame, and darkens on the UI thread while the panel renders. */
const SCRIM_ANIMATION = { animationName: { from: { opacity: 0.4 } }, animationDuration: 200 };

interface ModalSheetProps {
  title: string;
  subtitle?: string;
  /** Shown before the title. */
  leading?: ReactNode;
  /** Shown between the title and the close button. */
  trailing?: ReactNode;
  /** The content scrolls back to the top when this changes. */
  scrollKey?: string;
  onClose: () => void;
  /** What Android's back button does. Default: `onClose`. */
  onBack?: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. It is as tall as its content, and scrolls past the window's height. */
export function ModalSheet({
  title,
  subtitle,
  leading,
  trailing,
  scrollKey,
  onClose,
  onBack = onClose,
  children,
}: ModalSheetProps): ReactElement {
  const palette = usePalette();
  useBackButton(onBack);
  useModalPresence();

  const header = (
    <View style={styles.header}>
      <View style={[styles.handle, { backgroundColor: palette.secondaryText }]} />
      <Row gap="xs">
        {leading}
        <Column isFlexible>
          <AppText variant="title" role="heading" maxFontSizeMultiplier={1.25}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {trailing}
        <IconAction icon="close" label="Close" color="secondaryText" onPress={onClose} />
      </Row>
    </View>
  );

  return (
    <Portal>
      <View role="dialog" aria-label={title} aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.scrim, SCRIM_ANIMATION]} />
        <Deferred>
          <SheetPanel header={header} scrollKey={scrollKey} onClose={onClose}>
            {children}
          </SheetPanel>
        </Deferred>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: BACKDROP_COLOR },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingBottom: SPACING.sm },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: 2, marginVertical: SPACING.sm },
});
