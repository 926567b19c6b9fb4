import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';

interface DisclosureRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'aria-label'> {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

/** A row that shows and hides what its parent renders below it. */
export function DisclosureRow({ isExpanded, onChange, ...rowProps }: DisclosureRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      aria-expanded={isExpanded}
      trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />}
      onPress={() => onChange(!isExpanded)}
    />
  );
}
