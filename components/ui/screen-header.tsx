import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconAction } from '@/components/ui/icon-action';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** `none` is for the first screen of a tab, and makes the title large. */
  leading?: 'back' | 'close' | 'none';
  /** Replaces going back. */
  onLeave?: () => void;
  /** Controls at the end. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = 'back',
  onLeave,
  children,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isTabRoot = leading === 'none';
  const handleLeave = onLeave ?? (() => navigation.goBack());
  return (
    <Row gap="xs" style={[styles.header, isTabRoot && styles.tabRoot]}>
      {leading === 'back' && <IconAction icon="chevron-left" label="Back" onPress={handleLeave} />}
      {leading === 'close' && <IconAction icon="close" label="Close" onPress={handleLeave} />}
      <Column isFlexible>
        {title ? (
          <AppText
            variant={isTabRoot ? 'display' : 'title'}
            role="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.7}
            maxFontSizeMultiplier={isTabRoot ? 1 : 1.2}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingLeft: SPACING.xs, paddingRight: SPACING.sm, paddingVertical: SPACING.xs },
  tabRoot: { paddingLeft: SPACING.lg },
});
