import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconAction } from '@/components/ui/icon-action';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';

interface CollapsibleGroupProps {
  title: string;
  /** A control in the heading. */
  accessory?: ReactNode;
  startsCollapsed?: boolean;
  children: ReactNode;
}

/** A titled group of rows that folds away, to shorten the scroll to what is below it. */
export function CollapsibleGroup({ title, accessory, startsCollapsed, children }: CollapsibleGroupProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(!startsCollapsed);
  const controls = (
    <Row style={styles.controls}>
      {accessory}
      <IconAction
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={`${isExpanded ? 'Hide' : 'Show'} ${title}`}
        color="goldText"
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Row>
  );
  return (
    <Section title={title} trailing={controls}>
      {isExpanded && <RowGroup>{children}</RowGroup>}
    </Section>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 0, marginVertical: -SPACING.sm },
});
