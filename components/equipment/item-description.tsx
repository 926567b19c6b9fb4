import capitalize from 'lodash/capitalize';
import type { ReactElement } from 'react';

import {
  formatArmorClass,
  formatCost,
  formatItemList,
  formatWeaponDamage,
  formatWeight,
  getPackContents,
} from '@/components/equipment/item-format';
import { RulesText } from '@/components/markdown/rules-text';
import { Card } from '@/components/ui/card';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import type { ContentIndex } from '@/rules';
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

function listFacts(item: Item, index: ContentIndex): Fact[] {
  return [
    ...(item.kind === 'weapon' ? listWeaponFacts(item) : []),
    ...(item.kind === 'armor' ? listArmorFacts(item) : []),
    ['Holds', formatItemList(getPackContents(item) ?? [], index)],
    ['Weight', item.weightLb > 0 ? formatWeight(item.weightLb) : undefined],
    ['Cost', formatCost(item.costGp)],
  ];
}

/** A bundled item's numbers and rules, with its properties linked to the glossary. */
export function ItemDescription({ item }: { item: Item }): ReactElement {
  const index = useContentIndex();
  const factLines = listFacts(item, index)
    .filter(([, markdown]) => markdown)
    .map(([label, markdown]) => `- **${label}:** ${markdown}`);
  return (
    <>
      <Card>
        <RulesText markdown={factLines.join('\n')} />
      </Card>
      {item.text ? <RulesText markdown={item.text} /> : null}
    </>
  );
}
