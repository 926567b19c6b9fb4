import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ValueTile } from '@/components/breakdown/value-tile';
import { formatWeight } from '@/components/equipment/item-format';
import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { CharacterView } from '@/store/sheet/selectors';

interface EquipmentSummaryProps {
  view: CharacterView;
  onOpenValue: (valueKey: string) => void;
}

/** The numbers that equipment changes, above a bar of the load against the carrying capacity. */
export function EquipmentSummary({ view: { character, sheet }, onOpenValue }: EquipmentSummaryProps): ReactElement {
  const palette = usePalette();
  const { computedValues, carriedWeightLb } = sheet;
  const source = { sheet, onOpenValue };
  const capacity = computedValues['carry.capacity'];
  const attunementLimit = computedValues['attunement.max'];
  const attunedCount = character.items.filter(({ isAttuned }) => isAttuned).length;
  const isOverloaded = carriedWeightLb > capacity.total;
  const loadPercent = isOverloaded ? 100 : (100 * carriedWeightLb) / Math.max(1, capacity.total);

  return (
    <Column gap="sm">
      {/* Each tile grows from the width of its text, because the capacity is wider than a third in large text. */}
      <Row>
        <ValueTile {...source} valueKey="ac" label="Armor" />
        <ValueTile
          {...source}
          valueKey="attunement.max"
          label="Attuned"
          text={`${attunedCount} / ${attunementLimit.total}`}
        />
        <ValueTile {...source} valueKey="carry.capacity" label="Capacity" text={formatWeight(capacity.total)} />
      </Row>
      <View style={[styles.track, { backgroundColor: palette.surfaceRaised }]}>
        <View
          style={[
            styles.load,
            { width: `${loadPercent}%`, backgroundColor: palette[isOverloaded ? 'danger' : 'gold'] },
          ]}
        />
      </View>
      <AppText variant="caption" color="secondaryText">
        {`Carrying ${formatWeight(carriedWeightLb)}, coins included`}
      </AppText>
      {isOverloaded && (
        <Notice
          icon="weight"
          tone="danger"
          title={`${formatWeight(carriedWeightLb - capacity.total)} over your carrying capacity`}
          message="Dragging this much limits your Speed to 5 feet. Drop or store something."
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  load: { height: 6 },
});
