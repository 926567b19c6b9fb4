import type { ReactElement } from 'react';

import { InventoryControls } from '@/components/equipment/inventory-controls';
import { describeBonuses } from '@/components/equipment/item-bonuses';
import { ItemDescription } from '@/components/equipment/item-description';
import { formatItemType, getPackContents } from '@/components/equipment/item-format';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Grid } from '@/components/ui/grid';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import type { InventoryLine } from '@/hooks/sheet/use-inventory';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch } from '@/hooks/use-store';
import { showToast } from '@/store/overlays';
import { unpackItem } from '@/store/sheet/inventory';
import type { CharacterView } from '@/store/sheet/selectors';
import { formatCount } from '@/utils/format';

interface InventoryItemSheetProps {
  view: CharacterView;
  line: InventoryLine;
  onRemove: () => void;
  onClose: () => void;
}

export function InventoryItemSheet({
  view: { character, isReadOnly },
  line,
  onRemove,
  onClose,
}: InventoryItemSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { entry, item, name, warnings, charges } = line;
  const bonusLabels = describeBonuses(entry.custom?.effects ?? []);

  function openEditor(): void {
    onClose();
    navigation.navigate('CustomItem', { characterId: character.id, inventoryId: entry.id });
  }

  function unpack(): void {
    onClose();
    dispatch(unpackItem(character.id, entry));
    dispatch(showToast(`Unpacked ${name}.`));
  }

  return (
    <ModalSheet title={name} subtitle={item ? formatItemType(item) : 'Custom item'} onClose={onClose}>
      {bonusLabels.length > 0 && (
        <Row isWrapping>
          {bonusLabels.map((label) => (
            <Tag key={label} label={label} />
          ))}
        </Row>
      )}
      {warnings.map((warning) => (
        <Notice key={warning} icon="alert-outline" tone="danger" title={warning} />
      ))}
      {!isReadOnly && <InventoryControls characterId={character.id} line={line} />}
      {charges && (
        <Notice
          icon="lightning-bolt-outline"
          tone="gold"
          title={`${charges.remaining} of ${formatCount(charges.max, 'charge')} left`}
          message="Spend and restore them in Play."
        />
      )}
      {entry.custom?.notes ? <AppText variant="rules">{entry.custom.notes}</AppText> : null}
      {item && <ItemDescription item={{ ...item, weightLb: entry.custom?.weightLb ?? item.weightLb }} />}
      {!isReadOnly && (
        <Grid columnCount={2} gap="sm">
          <AppButton label="Remove" variant="danger" isCompact onPress={onRemove} />
          {getPackContents(item) && !entry.custom ? (
            <AppButton label="Unpack" isCompact onPress={unpack} />
          ) : (
            <AppButton label={entry.custom ? 'Edit' : 'Customize'} variant="outlined" isCompact onPress={openEditor} />
          )}
        </Grid>
      )}
    </ModalSheet>
  );
}
