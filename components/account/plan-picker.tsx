import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLAN_LABELS } from '@/components/account/labels';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/grid';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { usePalette } from '@/hooks/use-palette';
import type { Plan, PlanId } from '@/services/billing/types';

const MONTHS_PER_YEAR = 12;
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

interface PlanPickerProps {
  plans: Plan[];
  selectedId: PlanId;
  onSelect: (planId: PlanId) => void;
}

/** "Save 44%", rounded down, when `plan` costs less than a year of the monthly plan. */
function describeSaving(plan: Plan, plans: Plan[]): string | undefined {
  const monthlyPrice = plans.find(({ id }) => id === 'monthly')?.price;
  if (plan.id !== 'yearly' || !monthlyPrice) return undefined;
  const percent = Math.floor(100 * (1 - plan.price / (monthlyPrice * MONTHS_PER_YEAR)));
  return percent > 0 ? `Save ${percent}%` : undefined;
}

export function PlanPicker({ plans, selectedId, onSelect }: PlanPickerProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useLayout();
  return (
    <View role="radiogroup" aria-label="Plan">
      <Grid columnCount={fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE ? 1 : plans.length}>
        {plans.map((plan) => {
          const { name, period } = PLAN_LABELS[plan.id];
          const saving = describeSaving(plan, plans);
          const isSelected = plan.id === selectedId;
          return (
            <Card
              key={plan.id}
              role="radio"
              aria-checked={isSelected}
              aria-label={[name, `${plan.displayPrice} per ${period}`, saving].filter(Boolean).join(', ')}
              isHighlighted={isSelected}
              onPress={() => onSelect(plan.id)}
              style={[styles.card, isSelected && { backgroundColor: palette.goldTint }]}
            >
              <Row style={styles.titleRow}>
                <AppText variant="heading" color={isSelected ? 'goldText' : 'text'}>
                  {name}
                </AppText>
                <Icon
                  name={isSelected ? 'check-circle' : 'circle-outline'}
                  color={isSelected ? 'goldText' : 'secondaryText'}
                />
              </Row>
              <AppText variant="value">{plan.displayPrice}</AppText>
              <Row isWrapping gap="xs" style={styles.titleRow}>
                <AppText variant="caption" color="secondaryText">
                  per {period}
                </AppText>
                {saving && <Tag label={saving} tone="success" />}
              </Row>
            </Card>
          );
        })}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs },
  titleRow: { justifyContent: 'space-between' },
});
