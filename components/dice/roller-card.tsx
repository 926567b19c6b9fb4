import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';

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
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Column isFlexible>
          <AppText variant="label" color="secondaryText">
            {title}
          </AppText>
          <AppText variant="value">{formula}</AppText>
        </Column>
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
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
