import capitalize from 'lodash/capitalize';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  formatArmorClass,
  formatCost,
  formatItemList,
  formatWeaponDamage,
  formatWeight,
  getPackContents,
} from '@/components/equipment/item-format';
import { RulesText } from '@/components/markdown/rules-text';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/grid';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import { useIsLargeText } from '@/hooks/use-large-text';
import type { Armor, Item, Weapon } from '@/types/item';
import { formatDice } from '@/utils/format';

type Fact = [label: string, markdown: string | undefined];

function listWeaponFacts(weapon: Weapon): Fact[] {
  const { versatileDamage, range, properties, mastery } = weapon;
  const propertyLinks = properties.map(
    (property) => `[${property.split('-').map(capitalize).join('-')}](rule:${property}-property)`,
  );
  return [
    ['Damage', formatWeaponDamage(weapon)],
    ['With two hands', versatileDamage && formatDice(versatileDamage)],
    ['Range', range && `${range.normal}/${range.long} feet`],
    ['Properties', propertyLinks.join(', ')],
    ['Mastery', `[${capitalize(mastery)}](rule:${mastery}-mastery)`],
  ];
}

function listArmorFacts(armor: Armor): Fact[] {
  return [
    ['Protection', formatArmorClass(armor)],
    ['Strength needed', armor.minStrength?.toString()],
    ['Stealth', armor.hasStealthDisadvantage ? '[Disadvantage](rule:disadvantage)' : undefined],
  ];
}

function listFacts(item: Item): Fact[] {
  return [
    ...(item.kind === 'weapon' ? listWeaponFacts(item) : []),
    ...(item.kind === 'armor' ? listArmorFacts(item) : []),
    ['Weight', item.weightLb > 0 ? formatWeight(item.weightLb) : undefined],
    ['Cost', formatCost(item.costGp)],
  ];
}

function renderFact([label, markdown]: Fact): ReactElement[] {
  if (!markdown) return [];
  return [
    <Column key={label}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <RulesText markdown={markdown} />
    </Column>,
  ];
}

/** A bundled item's numbers and rules, with its properties linked to the glossary. */
export function ItemDescription({ item }: { item: Item }): ReactElement {
  const index = useContentIndex();
  const isLargeText = useIsLargeText();
  const contents = formatItemList(getPackContents(item) ?? [], index).replaceAll(' ×', '\u00A0×');
  return (
    <>
      <Card style={styles.card}>
        <Grid columnCount={isLargeText ? 1 : 2}>{listFacts(item).flatMap(renderFact)}</Grid>
        {renderFact(['Holds', contents])}
      </Card>
      {item.text ? <RulesText markdown={item.text} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
