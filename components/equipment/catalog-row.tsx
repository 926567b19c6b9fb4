import type { ReactElement } from 'react';

import { joinFacts } from '@/components/breakdown/join-facts';
import { formatCost, formatItemHighlight, formatItemType } from '@/components/equipment/item-format';
import { ItemIcon } from '@/components/equipment/item-icon';
import { Card } from '@/components/ui/card';
import { IconAction } from '@/components/ui/icon-action';
import { ListRow } from '@/components/ui/list-row';
import { Tag } from '@/components/ui/tag';
import { useIsLargeText } from '@/hooks/use-large-text';
import type { Item } from '@/types/item';

interface CatalogRowProps {
  item: Item;
  ownedCount: number;
  onOpen: () => void;
  onAdd: () => void;
}

export function CatalogRow({ item, ownedCount, onOpen, onAdd }: CatalogRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const ownedLabel = ownedCount > 0 && `Have ${ownedCount}`;
  return (
    <Card isFlush>
      <ListRow
        title={item.name}
        subtitle={joinFacts([
          formatItemHighlight(item) ?? formatItemType(item),
          formatCost(item.costGp),
          isLargeText && ownedLabel,
        ])}
        leading={<ItemIcon item={item} isActive={ownedCount > 0} />}
        trailing={!isLargeText && ownedLabel && <Tag label={ownedLabel} />}
        accessory={
          <IconAction icon="plus-circle-outline" label={`Add ${item.name}`} color="goldText" onPress={onAdd} />
        }
        onPress={onOpen}
      />
    </Card>
  );
}
