import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { RowGroup } from '@/components/ui/row-group';

export type MenuItem = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'color' | 'isDisabled'> & {
  onPress: () => void;
};

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/** A list of actions. It closes before the chosen one runs. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  return (
    <ModalSheet title={title} onClose={onClose}>
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.title}
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </RowGroup>
    </ModalSheet>
  );
}
