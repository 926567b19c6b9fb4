import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { IconAction } from '@/components/ui/icon-action';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { Row } from '@/components/ui/stack';

const MARKS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

interface SelectableRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'trailing' | 'accessory' | 'isDisabled' | 'onPress'
> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  /** Adds an info icon. */
  onOpenDetail?: () => void;
}

export function SelectableRow({
  role,
  isSelected,
  accessory,
  onOpenDetail,
  ...rowProps
}: SelectableRowProps): ReactElement {
  const { title, subtitle, isDisabled } = rowProps;
  const mark = MARKS[role][isSelected ? 'on' : 'off'];
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      aria-checked={isSelected}
      leading={
        <Icon name={isDisabled ? 'lock-outline' : mark} size={24} color={isSelected ? 'goldText' : 'secondaryText'} />
      }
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
  );
}
