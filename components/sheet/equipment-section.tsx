import capitalize from 'lodash/capitalize';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinFacts } from '@/components/breakdown/join-facts';
import { ValueTile } from '@/components/breakdown/value-tile';
import { formatCoinCount, formatWeight } from '@/components/equipment/item-format';
import type { SheetTabProps } from '@/components/sheet/tab-props';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { SheetAttack } from '@/types/sheet';
import { formatCount, formatDice } from '@/utils/format';

type EquipmentSectionProps = Omit<SheetTabProps, 'width'>;

/** The way to the Equipment screen, and the attacks of the equipped weapons. */
export function EquipmentSection({ view: { character, sheet }, onOpenValue }: EquipmentSectionProps): ReactElement {
  const navigation = useAppNavigation();
  const warningCount = sheet.equipmentWarnings.length;
  const tileProps = { sheet, onOpenValue, isCompact: true };

  function renderAttack({ id, name, attackKey, damageKey, damage, mastery }: SheetAttack): ReactElement {
    const tiles = (
      <Row gap="xs" style={styles.tiles}>
        <Column style={styles.attackTile}>
          <ValueTile {...tileProps} valueKey={attackKey} label="To hit" />
        </Column>
        <Column style={styles.damageTile}>
          <ValueTile {...tileProps} valueKey={damageKey} label="Damage" text={formatDice(damage.dice, damage.bonus)} />
        </Column>
      </Row>
    );
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={joinFacts([...damage.damageTypes, mastery].map(capitalize))}
        accessory={tiles}
      />
    );
  }

  return (
    <Section title="Gear and attacks">
      <RowGroup>
        <ListRow
          icon="bag-personal-outline"
          title="Equipment"
          subtitle={joinFacts([
            warningCount > 0 && formatCount(warningCount, 'warning'),
            formatCount(character.items.length, 'item'),
            `${formatCoinCount(character.coins.gp)}\u00A0GP`,
            formatWeight(sheet.carriedWeightLb),
          ])}
          trailing={warningCount > 0 && <Icon name="alert-outline" color="danger" />}
          hasChevron
          onPress={() => navigation.navigate('Equipment', { characterId: character.id })}
        />
        {sheet.attacks.map(renderAttack)}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { paddingVertical: SPACING.xs },
  attackTile: { minWidth: 56 },
  damageTile: { minWidth: 80 },
});
