import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate } from '@/components/account/labels';
import { AppChip } from '@/components/ui/app-chip';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { SPACING, type Tone } from '@/constants/theme';
import type { ImportAction, ImportItem, ImportStatus } from '@/store/backup/preview';
import type { UserRecord } from '@/types/record';
import { preventBreakBeforeNumbers } from '@/utils/format';

const STATUS_TAGS: Record<ImportStatus, { label: string; tone: Tone }> = {
  new: { label: 'New', tone: 'success' },
  deleted: { label: 'Deleted earlier', tone: 'info' },
  identical: { label: 'Already here', tone: 'neutral' },
  collision: { label: 'Differs from yours', tone: 'gold' },
};

const ACTION_LABELS: Record<ImportAction, string> = {
  add: 'Add',
  keepBoth: 'Keep both',
  replace: 'Replace',
  skip: 'Skip',
};

const COLLISION_RESULTS: Partial<Record<ImportAction, string>> = {
  keepBoth: 'Yours stays, and this one is added as a copy.',
  replace: 'This one takes the place of yours.',
  skip: 'Yours stays, and this one is left out.',
};

interface ImportItemCardProps {
  item: ImportItem<UserRecord>;
  name: string;
  subtitle: string;
  /** The version on this device, for a collision. */
  existingSummary?: string;
  picture: ReactNode;
  /** The actions to offer. With none, the card only informs. */
  actions: ImportAction[];
  selectedAction: ImportAction;
  onChoose: (action: ImportAction) => void;
}

export function ImportItemCard({
  item,
  name,
  subtitle,
  existingSummary,
  picture,
  actions,
  selectedAction,
  onChoose,
}: ImportItemCardProps): ReactElement {
  const isCollision = item.status === 'collision';
  return (
    <Card isHighlighted={isCollision} style={styles.card}>
      <Row gap="md">
        {picture}
        <Column isFlexible gap="xs">
          <AppText variant="strong">{name}</AppText>
          <Row isWrapping>
            <AppText variant="caption" color="secondaryText" style={styles.subtitle}>
              {subtitle}
            </AppText>
            <Tag {...STATUS_TAGS[item.status]} />
          </Row>
        </Column>
      </Row>
      {isCollision && item.existing && (
        <AppText variant="caption" color="secondaryText">
          {`In the file: edited ${formatDate(item.record.updatedAt)}\n`}
          {preventBreakBeforeNumbers(`Yours: ${existingSummary}, edited ${formatDate(item.existing.updatedAt)}`)}
        </AppText>
      )}
      {actions.length > 1 && (
        <Row isWrapping gap="xs" style={styles.actions}>
          {actions.map((action) => (
            <AppChip
              key={action}
              label={ACTION_LABELS[action]}
              accessibilityLabel={`${ACTION_LABELS[action]}: ${name}`}
              isSelected={action === selectedAction}
              onPress={() => onChoose(action)}
            />
          ))}
        </Row>
      )}
      {isCollision && (
        <AppText variant="caption" color={selectedAction === 'replace' ? 'danger' : 'text'}>
          {COLLISION_RESULTS[selectedAction]}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  subtitle: { flexShrink: 1 },
  actions: { rowGap: SPACING.sm },
});
