import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';

import { FieldFrame } from '@/components/homebrew/fields/field-frame';
import { IconAction } from '@/components/ui/icon-action';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';

export interface RemovableRow {
  text: string;
  detail?: string;
  onRemove: () => void;
}

/** Mechanics that the editor has no fields for. They keep working until the player removes them. */
export function RemovableRows({ rows }: { rows: RemovableRow[] }): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <FieldFrame label="Kept from the original">
      <RowGroup>
        {rows.map(({ text, detail, onRemove }, index) => (
          <ListRow
            key={index}
            title={upperFirst(text)}
            subtitle={detail}
            accessory={<IconAction icon="close" label={`Remove: ${text}`} color="secondaryText" onPress={onRemove} />}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
