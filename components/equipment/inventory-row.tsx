import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinFacts } from '@/components/breakdown/join-facts';
import { describeBonuses } from '@/components/equipment/item-bonuses';
import { formatItemHighlight, formatQuantity, formatWeight } from '@/components/equipment/item-format';
import { ItemIcon } from '@/components/equipment/item-icon';
import { AppChip } from '@/components/ui/app-chip';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { SPACING } from '@/constants/theme';
import type { InventoryLine } from '@/hooks/sheet/use-inventory';
import { useAppDispatch } from '@/hooks/use-store';
import { equipItem } from '@/store/sheet/inventory';
import type { CharacterView } from '@/store/sheet/selectors';

interface InventoryRowProps {
  view: CharacterView;
  line: InventoryLine;
  onOpen: (inventoryId: string) => void;
}

function describeLine({ entry: { custom, isAttuned, quantity }, item, charges }: InventoryLine): string {
  const weightLb = (custom?.weightLb ?? item?.weightLb ?? 0) * quantity;
  return joinFacts([
    item && formatItemHighlight(item),
    ...describeBonuses(custom?.effects ?? []),
    charges && `${charges.remaining}/${charges.max}\u00A0charges`,
    custom?.requiresAttunement && (isAttuned ? 'Attuned' : 'Not attuned'),
    weightLb > 0 && formatWeight(weightLb),
  ]);
}

export function InventoryRow({ view: { character, isReadOnly }, line, onOpen }: InventoryRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { entry, item, name, isEquippable, warnings } = line;
  const canEquip = isEquippable && !isReadOnly;
  const equipChip = (
    <AppChip
      label={entry.isEquipped ? 'Equipped' : 'Equip'}
      accessibilityLabel={entry.isEquipped ? `Equipped: ${name}` : `Equip ${name}`}
      isSelected={entry.isEquipped}
      onPress={() => dispatch(equipItem(character.id, entry.id, !entry.isEquipped))}
    />
  );

  return (
    <Column>
      <ListRow
        title={formatQuantity(name, entry.quantity)}
        subtitle={describeLine(line)}
        leading={<ItemIcon item={item} isActive={entry.isEquipped} />}
        trailing={isReadOnly && entry.isEquipped && <Tag label="Equipped" />}
        accessory={canEquip && equipChip}
        hasChevron={!canEquip}
        onPress={() => onOpen(entry.id)}
      />
      {warnings.map((warning) => (
        <Row key={warning} role="alert" style={styles.warning}>
          <Icon name="alert-outline" size={18} color="danger" />
          <Column isFlexible>
            <AppText variant="caption" color="danger">
              {warning}
            </AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  warning: { alignItems: 'flex-start', paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
