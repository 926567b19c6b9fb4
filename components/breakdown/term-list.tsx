import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { formatBonusDie } from '@/components/dice/roll-format';
import { AppText } from '@/components/ui/app-text';
import { IconAction } from '@/components/ui/icon-action';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { formatTotal } from '@/rules';
import type { ComputedValue } from '@/types/sheet';
import { formatSigned } from '@/utils/format';

interface TermRowProps {
  title: string;
  detail?: string;
  valueText: string;
  isApplied?: boolean;
  children?: ReactNode;
}

function TermRow({ title, detail, valueText, isApplied = true, children }: TermRowProps): ReactElement {
  const color = isApplied ? 'text' : 'secondaryText';
  const caption = isApplied ? detail : ['Not applied', detail].filter(Boolean).join(' · ');
  return (
    <View role="listitem">
      <Row style={styles.row}>
        <Column isFlexible>
          <AppText color={color}>{title}</AppText>
          {caption ? (
            <AppText variant="caption" color="secondaryText">
              {caption}
            </AppText>
          ) : null}
        </Column>
        {children}
        <AppText
          variant="value"
          color={color}
          testID={isApplied ? 'applied-term' : undefined}
          style={[styles.value, !isApplied && styles.unappliedValue]}
        >
          {valueText}
        </AppText>
      </Row>
      <Divider />
    </View>
  );
}

interface TermListProps {
  value: ComputedValue;
  /** Omit it to hide the remove buttons of the player's own bonuses. */
  onRemoveAdjustment?: (adjustmentId: string) => void;
}

/** Each part of a value with its source, then the total. */
export function TermList({ value, onRemoveAdjustment }: TermListProps): ReactElement {
  const startsUnsigned = value.format === 'number' || value.format === 'feet';
  const baseIndex = startsUnsigned ? value.terms.findIndex(({ isApplied }) => isApplied) : -1;
  return (
    <View>
      <View role="list">
        {value.terms.map(({ sourceLabel, detail, value: amount, isApplied, adjustmentId }, index) => (
          <TermRow
            key={index}
            title={sourceLabel}
            detail={detail}
            isApplied={isApplied}
            valueText={index === baseIndex ? String(amount) : formatSigned(amount)}
          >
            {adjustmentId && onRemoveAdjustment && (
              <IconAction
                icon="trash-can-outline"
                label={`Remove ${sourceLabel}`}
                color="danger"
                onPress={() => onRemoveAdjustment(adjustmentId)}
              />
            )}
          </TermRow>
        ))}
        {value.bonusDice.map((bonusDie, index) => (
          <TermRow
            key={index}
            title={bonusDie.sourceLabel}
            detail="Rolled each time"
            valueText={formatBonusDie(bonusDie)}
          />
        ))}
      </View>
      <Row style={styles.row}>
        <Column isFlexible>
          <AppText variant="strong">Total</AppText>
        </Column>
        <AppText variant="value" color="goldText" testID="breakdown-total">
          {[formatTotal(value), ...value.bonusDice.map(formatBonusDie)].join(' ')}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: SPACING.xs + 2 },
  value: { fontSize: 17 },
  unappliedValue: { textDecorationLine: 'line-through' },
});
