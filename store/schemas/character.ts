import { z } from 'zod';

import { COIN_KINDS, MAX_CHARACTER_LEVEL } from '@/constants/game';
import {
  abilitySchema,
  boundedIntegerSchema,
  countSchema,
  idListSchema,
  idSchema,
  recordIdSchema,
  timestampSchema,
  userRecordShape,
} from '@/store/schemas/common';
import { effectSchema, resourceSchema } from '@/store/schemas/effect';
import type { Character } from '@/types/character';

const idListsSchema = z.record(z.string(), idListSchema);

const inventoryItemSchema = z.object({
  id: idSchema,
  itemId: idSchema.optional(),
  quantity: countSchema,
  isEquipped: z.boolean(),
  isAttuned: z.boolean().optional(),
  custom: z
    .object({
      name: z.string(),
      notes: z.string().optional(),
      weightLb: z.number().optional(),
      requiresAttunement: z.boolean().optional(),
      effects: z.array(effectSchema),
      charges: resourceSchema.pick({ max: true, refresh: true }).optional(),
    })
    .optional(),
});

export const characterSchema: z.ZodType<Character> = z.object({
  ...userRecordShape,
  name: z.string(),
  speciesId: idSchema,
  backgroundId: idSchema,
  abilities: z.record(abilitySchema, boundedIntegerSchema),
  scoreMethod: z.enum(['standardArray', 'pointBuy', 'manual']),
  levels: z
    .array(z.object({ classId: idSchema, hitDieRoll: boundedIntegerSchema.optional() }))
    .max(MAX_CHARACTER_LEVEL),
  selections: idListsSchema,
  preparedSpellIds: idListsSchema,
  copiedSpellIds: idListsSchema,
  items: z.array(inventoryItemSchema),
  coins: z.record(z.enum(COIN_KINDS), countSchema),
  adjustments: z.array(z.object({ id: idSchema, target: idSchema, label: z.string(), value: boundedIntegerSchema })),
  customCounters: z.array(resourceSchema),
  roundsHalfCastersDown: z.boolean(),
  portraitId: recordIdSchema.optional(),
  biography: z.string(),
  notes: z.string(),
  draft: z.boolean(),
  builder: z
    .object({
      stepIndex: countSchema,
      classPackageId: idSchema.optional(),
      backgroundPackageId: idSchema.optional(),
    })
    .optional(),
  createdAt: timestampSchema,
});
