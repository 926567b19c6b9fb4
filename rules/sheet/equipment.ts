import { ABILITY_NAMES } from '@/constants/labels';
import { readScore } from '@/rules/amounts';
import type { Build } from '@/rules/progression/build';
import { findBaseItem, getExclusiveSlot, getInventoryName } from '@/rules/inventory';
import { getProficiencyName } from '@/rules/proficiency-targets';
import { registerEffect, type SheetContext } from '@/rules/sheet/context';
import type { Effect } from '@/types/effect';
import type { Armor, Item, Weapon } from '@/types/item';
import type { Sheet, SourcedEffect } from '@/types/sheet';

export interface EquippedItem<Kind extends Item> {
  inventoryId: string;
  name: string;
  item: Kind;
}

export interface Equipment {
  armor?: EquippedItem<Armor>;
  shield?: EquippedItem<Armor>;
  weapons: EquippedItem<Weapon>[];
  /** The effects of equipped custom items. */
  effects: SourcedEffect[];
}

const WEAPON_ONLY_TARGETS = ['attack', 'damage'];
const LOW_STRENGTH_SPEED_PENALTY = 10;

const UNTRAINED_ARMOR_EFFECTS: Effect[] = [
  { op: 'flag', target: 'noSpellcasting' },
  { op: 'disadvantage', target: 'save.str' },
  { op: 'disadvantage', target: 'save.dex' },
  { op: 'disadvantage', target: 'check.str' },
  { op: 'disadvantage', target: 'check.dex' },
  { op: 'disadvantage', target: 'attack', attackTags: [['usesStr'], ['usesDex']] },
];

/** When stored data has two suits of armor or two Shields equipped, the first counts. */
export function collectEquipment({ character, index }: Build): Equipment {
  const equipment: Equipment = { weapons: [], effects: [] };
  for (const entry of character.items) {
    if (!entry.isEquipped) continue;
    const item = findBaseItem(entry, index);
    const name = getInventoryName(entry, index);
    const slot = getExclusiveSlot(item);
    if (slot && equipment[slot]) continue;
    if (slot && item?.kind === 'armor') equipment[slot] = { inventoryId: entry.id, name, item };
    if (item?.kind === 'weapon') equipment.weapons.push({ inventoryId: entry.id, name, item });

    const unmetReason = entry.custom?.requiresAttunement && !entry.isAttuned ? 'Not attuned' : undefined;
    for (const effect of entry.custom?.effects ?? []) {
      const isWeaponOnly = item?.kind === 'weapon' && 'target' in effect && WEAPON_ONLY_TARGETS.includes(effect.target);
      const attackId = isWeaponOnly ? entry.id : undefined;
      equipment.effects.push({ effect, sourceLabel: name, detail: 'Item', attackId, unmetReason });
    }
  }
  return equipment;
}

export function hasArmorTraining(context: SheetContext, armor: Armor): boolean {
  return context.proficiencies.has(`armor.${armor.category}`);
}

/** Registers the penalties of the worn armor and returns the warnings for it and the Shield. Needs the ability scores. */
export function applyArmorPenalties(context: SheetContext, { armor, shield }: Equipment): Sheet['equipmentWarnings'] {
  const warnings: Sheet['equipmentWarnings'] = [];
  if (shield && !hasArmorTraining(context, shield.item)) {
    const message = "You aren't trained with Shields, so it adds nothing to your AC.";
    warnings.push({ inventoryId: shield.inventoryId, message });
  }
  if (!armor) return warnings;

  const { inventoryId, name, item } = armor;
  if (item.hasStealthDisadvantage) {
    registerEffect(context, { effect: { op: 'disadvantage', target: 'skill.stealth' }, sourceLabel: name });
  }
  if (!hasArmorTraining(context, item)) {
    const sourceLabel = `${name} without training`;
    UNTRAINED_ARMOR_EFFECTS.forEach((effect) => registerEffect(context, { effect, sourceLabel }));
    const categoryName = getProficiencyName(`armor.${item.category}`, context.build.index);
    const message = `You aren't trained with ${categoryName}. You can't cast spells, and you have Disadvantage on Strength and Dexterity rolls.`;
    warnings.push({ inventoryId, message });
  }
  if (item.minStrength && readScore(context, 'str') < item.minStrength) {
    const detail = `Needs ${ABILITY_NAMES.str} ${item.minStrength}`;
    const effect: Effect = { op: 'add', target: 'speed', value: -LOW_STRENGTH_SPEED_PENALTY };
    registerEffect(context, { effect, sourceLabel: name, detail });
    warnings.push({ inventoryId, message: `${detail}, so your Speed is ${LOW_STRENGTH_SPEED_PENALTY} feet lower.` });
  }
  return warnings;
}
