import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { Deferred } from '@/components/ui/deferred';
import { MAX_COLUMN_WIDTH, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { usePalette } from '@/hooks/use-palette';

interface ScrollColumnProps {
  /** Lifts the limit of one reading column, for a grid or two columns. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** A padded, centered column that scrolls. */
export function ScrollColumn({ isFullWidth, children }: ScrollColumnProps): ReactElement {
  return (
    <ScrollView
      style={styles.fill}
      contentContainerStyle={[styles.scrollContent, !isFullWidth && styles.column]}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

interface ScreenProps extends ScrollColumnProps {
  /** Appears at once, and the rest in the next render, so that the screen starts to slide in without waiting for it. */
  header?: ReactNode;
  /** Stays at the bottom and above the keyboard, for the main action. */
  footer?: ReactNode;
  /** Pass `false` when the content brings its own list. */
  isScrollable?: boolean;
}

export function Screen({ header, footer, isScrollable = true, isFullWidth, children }: ScreenProps): ReactElement {
  const palette = usePalette();
  const { insets } = useLayout();
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: palette.background }]}
    >
      <View style={[styles.fill, insetStyle]}>
        {header}
        <Deferred isEnabled={header !== undefined}>
          {isScrollable ? (
            <ScrollColumn isFullWidth={isFullWidth}>{children}</ScrollColumn>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? (
            <View style={[styles.footer, { borderColor: palette.outline }]}>
              <View style={[styles.footerContent, styles.column]}>{footer}</View>
            </View>
          ) : null}
        </Deferred>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  footer: { borderTopWidth: 1 },
  footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
