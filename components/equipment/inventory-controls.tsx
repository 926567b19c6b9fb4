import { type ReactElement, useState } from 'react';

import { QuantityRow } from '@/components/equipment/quantity-row';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import type { InventoryLine } from '@/hooks/sheet/use-inventory';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppDispatch } from '@/hooks/use-store';
import { attuneItem, equipItem, setItemQuantity } from '@/store/sheet/inventory';

interface InventoryControlsProps {
  characterId: string;
  line: InventoryLine;
}

/** An entry's quantity, and whether it is equipped and attuned. */
export function InventoryControls({
  characterId,
  line: { entry, isEquippable },
}: InventoryControlsProps): ReactElement {
  const dispatch = useAppDispatch();
  const [refusalReason, setRefusalReason] = useState<string>();
  useAnnouncement(refusalReason);
  return (
    <>
      <RowGroup>
        <QuantityRow
          quantity={entry.quantity}
          onChange={(quantity) => dispatch(setItemQuantity(characterId, entry.id, quantity))}
        />
        {isEquippable && (
          <SwitchRow
            title="Equipped"
            isOn={entry.isEquipped}
            onChange={(isOn) => dispatch(equipItem(characterId, entry.id, isOn))}
          />
        )}
        {entry.custom?.requiresAttunement && (
          <SwitchRow
            title="Attuned"
            subtitle="Its bonuses need attunement."
            isOn={entry.isAttuned ?? false}
            onChange={(isOn) => setRefusalReason(dispatch(attuneItem(characterId, entry.id, isOn)))}
          />
        )}
      </RowGroup>
      {refusalReason ? <Notice icon="alert-outline" tone="danger" title={refusalReason} /> : null}
    </>
  );
}
