import { z } from 'zod';

import { isItemBonus } from '@/components/equipment/item-bonuses';
import { restKindSchema } from '@/store/schemas/common';
import type { InventoryItem } from '@/types/character';

export const MAX_ITEM_NAME_LENGTH = 60;
export const MAX_ITEM_NOTES_LENGTH = 2000;
export const MAX_ITEM_CHARGES = 99;

export const customItemSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give the item a name.')
    .max(MAX_ITEM_NAME_LENGTH, `Use at most ${MAX_ITEM_NAME_LENGTH} characters.`),
  /** `''` when the item is based on no bundled item. */
  baseItemId: z.string(),
  bonuses: z.array(z.object({ op: z.enum(['add', 'max']), target: z.string(), value: z.int() })),
  isEquipped: z.boolean(),
  requiresAttunement: z.boolean(),
  isAttuned: z.boolean(),
  chargeCount: z.int().min(0),
  chargeRefresh: restKindSchema,
  weight: z
    .string()
    .trim()
    .regex(/^(\d{1,4}|\d{0,4}[.,]\d{1,2})?$/, 'Enter a weight such as 3 or 0.5, or leave it empty.'),
  notes: z.string().trim(),
});

export type CustomItemValues = z.infer<typeof customItemSchema>;

/** The form's values for `entry`, which may be a bundled item named `baseName`. */
export function createFormValues(entry: InventoryItem | undefined, baseName = ''): CustomItemValues {
  const custom = entry?.custom;
  return {
    name: custom?.name ?? baseName,
    baseItemId: entry?.itemId ?? '',
    bonuses: custom?.effects.filter(isItemBonus) ?? [],
    isEquipped: entry?.isEquipped ?? true,
    requiresAttunement: custom?.requiresAttunement ?? false,
    isAttuned: entry?.isAttuned ?? true,
    chargeCount: typeof custom?.charges?.max === 'number' ? custom.charges.max : 0,
    chargeRefresh: custom?.charges?.refresh ?? 'long',
    weight: custom?.weightLb?.toString() ?? '',
    notes: custom?.notes ?? '',
  };
}

/** Applies the form to `original`, keeping its id, its quantity and the effects that the form cannot edit. */
export function applyFormValues(original: InventoryItem, values: CustomItemValues): InventoryItem {
  const {
    name,
    baseItemId,
    bonuses,
    isEquipped,
    requiresAttunement,
    isAttuned,
    chargeCount,
    chargeRefresh,
    weight,
    notes,
  } = values;
  const otherEffects = original.custom?.effects.filter((effect) => !isItemBonus(effect)) ?? [];
  return {
    ...original,
    itemId: baseItemId || undefined,
    isEquipped,
    isAttuned: requiresAttunement && isAttuned,
    custom: {
      ...original.custom,
      name,
      notes: notes || undefined,
      weightLb: weight ? Number(weight.replace(',', '.')) : undefined,
      requiresAttunement,
      effects: [...bonuses.filter(({ value }) => value !== 0), ...otherEffects],
      charges: chargeCount > 0 ? { max: chargeCount, refresh: chargeRefresh } : undefined,
    },
  };
}
