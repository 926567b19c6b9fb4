import { type ReactElement, useState } from 'react';

import { BreakdownSheet } from '@/components/breakdown/breakdown-sheet';
import { ReadOnlyNotice } from '@/components/characters/read-only-notice';
import { CoinPurse } from '@/components/equipment/coin-purse';
import { EquipmentSummary } from '@/components/equipment/equipment-summary';
import { InventoryItemSheet } from '@/components/equipment/inventory-item-sheet';
import { InventoryRow } from '@/components/equipment/inventory-row';
import { ColumnPair } from '@/components/sheet/column-pair';
import { AppButton } from '@/components/ui/app-button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { Grid } from '@/components/ui/grid';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { type InventoryLine, useInventory } from '@/hooks/sheet/use-inventory';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsLargeText } from '@/hooks/use-large-text';
import { useLayout } from '@/hooks/use-layout';
import { useAppDispatch } from '@/hooks/use-store';
import { removeItem } from '@/store/sheet/inventory';
import type { CharacterView } from '@/store/sheet/selectors';

export function EquipmentPage({ view }: { view: CharacterView }): ReactElement {
  const { character, isReadOnly } = view;
  const characterId = character.id;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { contentWidth } = useLayout();
  const isLargeText = useIsLargeText();
  const lines = useInventory(view);
  const [valueKey, setValueKey] = useState<string>();
  const [openId, setOpenId] = useState<string>();
  const [isRemoving, setIsRemoving] = useState(false);
  const openLine = lines.find(({ entry }) => entry.id === openId);

  function renderSection(title: string, category: InventoryLine['category']): ReactElement | null {
    const rows = lines
      .filter((line) => line.category === category)
      .map((line) => <InventoryRow key={line.entry.id} view={view} line={line} onOpen={setOpenId} />);
    if (rows.length === 0) return null;
    return (
      <Section title={title}>
        <RowGroup>{rows}</RowGroup>
      </Section>
    );
  }

  function confirmRemoval(inventoryId: string): void {
    setIsRemoving(false);
    setOpenId(undefined);
    dispatch(removeItem(characterId, inventoryId));
  }

  const footer = (
    <Grid columnCount={2} gap="sm">
      <AppButton
        label={isLargeText ? 'Custom' : 'Custom item'}
        accessibilityLabel="Custom item"
        variant="outlined"
        isCompact
        onPress={() => navigation.navigate('CustomItem', { characterId })}
      />
      <AppButton label="Add items" isCompact onPress={() => navigation.navigate('ItemCatalog', { characterId })} />
    </Grid>
  );
  return (
    <Screen
      isFullWidth
      header={<ScreenHeader title="Equipment" subtitle={character.name} />}
      footer={!isReadOnly && footer}
    >
      {isReadOnly && <ReadOnlyNotice />}
      <ColumnPair
        width={contentWidth}
        first={
          <>
            <EquipmentSummary view={view} onOpenValue={setValueKey} />
            <CoinPurse view={view} />
            {renderSection('Armor', 'armor')}
            {renderSection('Weapons', 'weapon')}
          </>
        }
        second={
          <>
            {renderSection('Custom items', 'custom')}
            {renderSection('Gear and tools', 'gear')}
            {lines.length === 0 && (
              <EmptyState
                icon="bag-personal-outline"
                title="Your pack is empty"
                message="Add armor, weapons and gear from the catalog, or enter a magic item of your own."
              />
            )}
          </>
        }
      />
      {valueKey && (
        <BreakdownSheet characterId={characterId} valueKey={valueKey} onClose={() => setValueKey(undefined)} />
      )}
      {openLine && (
        <InventoryItemSheet
          view={view}
          line={openLine}
          onRemove={() => setIsRemoving(true)}
          onClose={() => setOpenId(undefined)}
        />
      )}
      {openLine && isRemoving && (
        <ConfirmDialog
          title={`Remove ${openLine.name}?`}
          message={
            openLine.entry.custom
              ? "Its bonuses and notes go with it. This can't be undone."
              : 'You can add it again from the catalog.'
          }
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => confirmRemoval(openLine.entry.id)}
          onCancel={() => setIsRemoving(false)}
        />
      )}
    </Screen>
  );
}
