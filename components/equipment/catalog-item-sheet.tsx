import { type ReactElement, useState } from 'react';

import { ItemDescription } from '@/components/equipment/item-description';
import { formatItemType } from '@/components/equipment/item-format';
import { QuantityRow } from '@/components/equipment/quantity-row';
import { AppButton } from '@/components/ui/app-button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { RowGroup } from '@/components/ui/row-group';
import type { Item } from '@/types/item';

interface CatalogItemSheetProps {
  item: Item;
  onAdd: (quantity: number) => void;
  onClose: () => void;
}

export function CatalogItemSheet({ item, onAdd, onClose }: CatalogItemSheetProps): ReactElement {
  const [quantity, setQuantity] = useState(1);

  function addAndClose(): void {
    onClose();
    onAdd(quantity);
  }

  return (
    <ModalSheet title={item.name} subtitle={formatItemType(item)} onClose={onClose}>
      <ItemDescription item={item} />
      <RowGroup>
        <QuantityRow quantity={quantity} onChange={setQuantity} />
      </RowGroup>
      <AppButton label="Add to equipment" onPress={addAndClose} />
    </ModalSheet>
  );
}
