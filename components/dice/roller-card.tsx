import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

/** With less width for the formula, at a font scale of 1, the controls move to a line of their own. */
const MIN_FORMULA_WIDTH = 96;
const MAX_HEADER_FONT_SCALE = 1.5;

interface RollerCardProps {
  title: string;
  formula: string;
  /** Omit it for a fixed amount. */
  onRoll?: () => void;
  /** A control before the Roll button. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function RollerCard({ title, formula, onRoll, accessory, children }: RollerCardProps): ReactElement {
  const { fontScale } = useLayout();
  return (
    <Card style={styles.card}>
      <Row gap="xs" isWrapping style={styles.header}>
        <Column style={[styles.formula, { flexBasis: MIN_FORMULA_WIDTH * Math.min(fontScale, MAX_HEADER_FONT_SCALE) }]}>
          <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {title}
          </AppText>
          <AppText variant="value">{formula}</AppText>
        </Column>
        <Row gap="xs">
          {accessory}
          {onRoll && (
            <AppButton
              label="Roll"
              icon="dice-d20-outline"
              isCompact
              accessibilityLabel={`Roll ${title}`}
              onPress={onRoll}
            />
          )}
        </Row>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { justifyContent: 'flex-end' },
  formula: { flexGrow: 1 },
});
