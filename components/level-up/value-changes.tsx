import partition from 'lodash/partition';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DisclosureRow } from '@/components/ui/disclosure-row';
import { Icon } from '@/components/ui/icon';
import { RowGroup } from '@/components/ui/row-group';
import { Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import type { ValueChange } from '@/rules';
import { formatCount } from '@/utils/format';

function renderChange({ key, label, before, after }: ValueChange): ReactElement {
  return (
    <Row
      key={key}
      accessible
      role="img"
      aria-label={`${label}: from ${before} to ${after}`}
      isWrapping
      style={styles.row}
    >
      <AppText style={styles.label}>{label}</AppText>
      <Row isWrapping style={styles.values}>
        <AppText color="secondaryText">{before}</AppText>
        <Icon name="arrow-right" size={16} color="secondaryText" />
        <AppText variant="strong" color="goldText" style={styles.after}>
          {after}
        </AppText>
      </Row>
    </Row>
  );
}

/** Numbers before and after. Those that follow from others are folded away. */
export function ValueChanges({ changes }: { changes: ValueChange[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [secondaryChanges, primaryChanges] = partition(changes, 'isSecondary');
  return (
    <RowGroup>
      {primaryChanges.map(renderChange)}
      {secondaryChanges.length > 0 && (
        <DisclosureRow
          title={formatCount(secondaryChanges.length, 'related number')}
          subtitle="Skills, saves, attacks and the like"
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
      {isExpanded && secondaryChanges.map(renderChange)}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', paddingHorizontal: SPACING.md, paddingVertical: 10 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  after: { minWidth: 28, textAlign: 'right' },
  values: { flexShrink: 1, justifyContent: 'flex-end' },
});
