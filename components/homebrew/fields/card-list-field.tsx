import type { ReactElement } from 'react';

import { ExpandableCard } from '@/components/homebrew/fields/expandable-card';
import type { IconName } from '@/components/ui/icon';
import { joinPath, useFormField } from '@/hooks/homebrew/use-form-field';
import type { BenefitDescription } from '@/rules/homebrew/describe-benefits';

export interface ItemFormProps<Item> {
  /** The form path of `item`. */
  path: string;
  item: Item;
  onChange: (item: Item) => void;
}

export interface OpenCardState {
  /** The form path of the one open card. */
  openPath?: string;
  onOpen: (path?: string) => void;
}

interface CardListFieldProps<Item> extends OpenCardState {
  path: string;
  describeItem: (item: Item) => BenefitDescription & { icon: IconName };
  renderForm: (props: ItemFormProps<Item>) => ReactElement;
}

/** A card for each item of the list at `path`. The parent lays the cards out and adds items. */
export function CardListField<Item>({
  path,
  openPath,
  onOpen,
  describeItem,
  renderForm,
}: CardListFieldProps<Item>): ReactElement {
  const [storedItems, setItems] = useFormField<Item[] | undefined>(path);
  const items = storedItems ?? [];

  function renderCard(item: Item, index: number): ReactElement {
    const itemPath = joinPath(path, index);
    const isOpen = itemPath === openPath;
    const onChange = (nextItem: Item): void => setItems(items.map((other, at) => (at === index ? nextItem : other)));

    function removeItem(): void {
      onOpen(undefined);
      setItems(items.filter((_, at) => at !== index));
    }

    return (
      <ExpandableCard
        key={index}
        {...describeItem(item)}
        path={itemPath}
        isOpen={isOpen}
        onToggle={() => onOpen(isOpen ? undefined : itemPath)}
        onRemove={removeItem}
      >
        {isOpen && renderForm({ path: itemPath, item, onChange })}
      </ExpandableCard>
    );
  }

  return <>{items.map(renderCard)}</>;
}
