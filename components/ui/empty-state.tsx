import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { AppButton, type ButtonAction } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-large-text';
import { useLayout } from '@/hooks/use-layout';
import { usePalette } from '@/hooks/use-palette';

const MAX_WIDTH = 400;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** Shown between the message and the actions. */
  children?: ReactNode;
}

/** The empty, error, locked or not-found state of a screen, with the next step. */
export function EmptyState({ icon, title, message, action, secondaryAction, children }: EmptyStateProps): ReactElement {
  const palette = usePalette();
  const { isShort, fontScale } = useLayout();
  const isLargeText = useIsLargeText();
  const isCramped = isShort || isLargeText;
  return (
    <View style={[styles.container, { maxWidth: MAX_WIDTH * fontScale }, isCramped && styles.cramped]}>
      {!isCramped && (
        <View style={styles.emblem}>
          <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
            <Polygon points="50,2 92,26 92,74 50,98 8,74 8,26" fill="none" stroke={palette.outline} />
            <Polygon
              points="50,11 84,30.5 84,69.5 50,89 16,69.5 16,30.5"
              fill={palette.goldTint}
              stroke={palette.gold}
            />
          </Svg>
          <Icon name={icon} size={40} />
        </View>
      )}
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
      {children}
      {action && <AppButton {...action} style={styles.action} />}
      {secondaryAction && <AppButton {...secondaryAction} variant="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    width: '100%',
    padding: SPACING.xl,
  },
  cramped: { padding: SPACING.md },
  emblem: { width: 104, height: 104, alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.sm },
  action: { marginTop: SPACING.md, minWidth: 200, maxWidth: '100%' },
});
