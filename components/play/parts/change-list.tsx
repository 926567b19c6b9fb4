import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { formatStateChange, type StateChange } from '@/rules';

interface ChangeListProps {
  changes: StateChange[];
  emptyMessage: string;
}

/** A preview of what a command will change. */
export function ChangeList({ changes, emptyMessage }: ChangeListProps): ReactElement {
  return (
    <Card style={styles.card}>
      {changes.length === 0 && <AppText color="secondaryText">{emptyMessage}</AppText>}
      {changes.map((change, index) => (
        <Row key={index} role="group" accessible aria-label={formatStateChange(change)} isWrapping style={styles.row}>
          <AppText style={styles.label}>{change.label}</AppText>
          <Row>
            {'before' in change && <AppText color="secondaryText">{change.before} →</AppText>}
            <AppText variant="strong" color="goldText">
              {'event' in change ? upperFirst(change.event) : change.after}
            </AppText>
          </Row>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { justifyContent: 'flex-end', rowGap: 0 },
  label: { flexGrow: 1, flexShrink: 1 },
});
