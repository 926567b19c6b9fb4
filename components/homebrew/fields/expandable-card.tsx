import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { FieldError } from '@/components/homebrew/fields/field-frame';
import { AppButton } from '@/components/ui/app-button';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useFieldError } from '@/hooks/homebrew/use-form-field';
import { usePalette } from '@/hooks/use-palette';

interface ExpandableCardProps {
  /** The form path whose first error the closed card shows. */
  path: string;
  icon: IconName;
  title: string;
  detail?: string;
  isOpen: boolean;
  onToggle: () => void;
  onRemove: () => void;
  children: ReactNode;
}

/** One item of a list in a form: a summary in words that opens into the item's fields. */
export function ExpandableCard({
  path,
  icon,
  title,
  detail,
  isOpen,
  onToggle,
  onRemove,
  children,
}: ExpandableCardProps): ReactElement {
  const palette = usePalette();
  const error = useFieldError(path);
  return (
    <Card isFlush isHighlighted={isOpen} style={error && !isOpen ? { borderColor: palette.danger } : undefined}>
      <ListRow
        icon={icon}
        title={title}
        subtitle={detail}
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="secondaryText" />}
        onPress={onToggle}
      />
      {isOpen ? (
        <>
          <Divider />
          <Column gap="md" style={[styles.body, { backgroundColor: palette.background }]}>
            {children}
            <AppButton
              label="Remove"
              accessibilityLabel={`Remove ${title}`}
              icon="trash-can-outline"
              variant="danger"
              isCompact
              style={styles.removeButton}
              onPress={onRemove}
            />
          </Column>
        </>
      ) : (
        error && (
          <Column style={styles.error}>
            <FieldError message={error} />
          </Column>
        )
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACING.md },
  error: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  removeButton: { alignSelf: 'flex-end' },
});
