import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeValue, RollModeMark } from '@/components/breakdown/roll-mode-mark';
import type { ValueSourceProps } from '@/components/breakdown/value-source';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { RADIUS } from '@/constants/theme';
import { formatTotal } from '@/rules';

interface ValueTileProps extends ValueSourceProps {
  valueKey: string;
  /** Short enough for a fifth of a phone's width. */
  label: string;
  /** Shown in place of the total. */
  text?: string;
  /** Smaller, for use inside a row. */
  isCompact?: boolean;
  isProficient?: boolean;
}

/** Voice control finds a tile by its visible `label`, so `description` must contain each of its words. */
function prependMissingLabel(label: string, description: string): string {
  const isContained = label.split(' ').every((word) => description.toLowerCase().includes(word.toLowerCase()));
  return isContained ? description : `${label}: ${description}`;
}

/** A number that opens its breakdown. */
export function ValueTile({
  sheet,
  onOpenValue,
  valueKey,
  label,
  text,
  isCompact,
  isProficient,
}: ValueTileProps): ReactElement {
  const value = sheet.computedValues[valueKey];
  return (
    <Card
      isFlush
      isHighlighted={isProficient}
      aria-label={prependMissingLabel(label, text ? `${value.label} ${text}` : describeValue(value))}
      onPress={() => onOpenValue(valueKey)}
      style={[styles.tile, isCompact && styles.compactTile]}
    >
      <Row style={styles.valueRow}>
        {isProficient && (
          <View style={styles.proficiencyMark}>
            <Icon name="rhombus" size={12} />
          </View>
        )}
        <AppText variant="value" maxFontSizeMultiplier={1.3} style={isCompact && styles.compactValue}>
          {text ?? (value.format === 'feet' ? value.total : formatTotal(value))}
        </AppText>
        <RollModeMark value={value} />
        {value.format === 'd20' && value.bonusDice.length > 0 && (
          <AppText variant="caption" color="goldText" maxFontSizeMultiplier={1.2} style={styles.bonusDice}>
            {value.bonusDice.map(
              ({ dice, isPenalty }) => `${isPenalty ? '−' : '+'}${dice.count > 1 ? dice.count : ''}d${dice.size}`,
            )}
          </AppText>
        )}
      </Row>
      <AppText variant="label" color="secondaryText" isCentered maxFontSizeMultiplier={1.1} style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    paddingVertical: 7,
    paddingHorizontal: 2,
  },
  compactTile: {
    justifyContent: 'center',
    minHeight: 46,
    paddingVertical: 2,
    paddingHorizontal: 6,
    borderRadius: RADIUS.control,
  },
  compactValue: { fontSize: 16, lineHeight: 22 },
  valueRow: { gap: 0, columnGap: 2, flexWrap: 'wrap', justifyContent: 'center' },
  proficiencyMark: { marginRight: 4 },
  bonusDice: { fontSize: 11, lineHeight: 14 },
  label: { letterSpacing: 0.2 },
});
