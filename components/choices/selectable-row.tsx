import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconAction } from '@/components/ui/icon-action';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { SPACING, type Tone } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

const MARKS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;
const MARK_SIZE = 24;
/** In a narrower column the tag moves under the text. */
const MIN_INLINE_TAG_WIDTH = 480;

interface SelectableRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'accessory' | 'isDisabled' | 'onPress'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  tag?: { label: string; tone?: Tone };
  /** Adds an info icon. */
  onOpenDetail?: () => void;
}

export function SelectableRow({
  role,
  isSelected,
  tag,
  accessory,
  onOpenDetail,
  ...rowProps
}: SelectableRowProps): ReactElement {
  const { isWide, contentWidth, fontScale } = useLayout();
  const { title, subtitle, isDisabled } = rowProps;
  const mark = isDisabled ? 'lock-outline' : MARKS[role][isSelected ? 'on' : 'off'];
  const columnWidth = isWide ? contentWidth / 2 : contentWidth;
  const isTagInline = columnWidth >= MIN_INLINE_TAG_WIDTH * fontScale;
  return (
    <Column>
      <ListRow
        {...rowProps}
        role={role}
        aria-label={[title, tag?.label, subtitle].filter(Boolean).join(', ')}
        aria-checked={isSelected}
        leading={<Icon name={mark} size={MARK_SIZE} color={isSelected ? 'goldText' : 'secondaryText'} />}
        trailing={tag && isTagInline && <Tag {...tag} />}
        accessory={
          <Row gap="xs">
            {accessory}
            {onOpenDetail && (
              <IconAction
                icon="information-outline"
                label={`About ${title}`}
                color="secondaryText"
                onPress={onOpenDetail}
              />
            )}
          </Row>
        }
      />
      {tag && !isTagInline && (
        <Row aria-hidden style={styles.tagRow}>
          <Tag {...tag} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tagRow: {
    marginTop: -SPACING.xs,
    paddingLeft: MARK_SIZE + 2 * SPACING.md,
    paddingBottom: SPACING.sm,
    pointerEvents: 'none',
  },
});
