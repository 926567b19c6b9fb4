import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getItemIconName } from '@/components/equipment/item-icon-names';
import { Icon } from '@/components/ui/icon';
import { RADIUS } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-large-text';
import { usePalette } from '@/hooks/use-palette';
import type { Item } from '@/types/item';

interface ItemIconProps {
  item?: Item;
  isActive?: boolean;
}

/** Renders nothing in large text, where the item's name needs the width. */
export function ItemIcon({ item, isActive }: ItemIconProps): ReactElement | null {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  if (isLargeText) return null;
  return (
    <View style={[styles.tile, { backgroundColor: isActive ? palette.goldTint : palette.surfaceRaised }]}>
      <Icon name={getItemIconName(item)} color={isActive ? 'goldText' : 'secondaryText'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
