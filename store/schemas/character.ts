import { z } from 'zod';

import { COIN_KINDS, MAX_CHARACTER_LEVEL } from '@/constants/game';
import {
  abilitySchema,
  countSchema,
  idListSchema,
  recordIdSchema,
  timestampSchema,
  userRecordShape,
} from '@/store/schemas/common';
import { effectSchema, resourceSchema } from '@/store/schemas/effect';
import type { Character } from '@/types/character';

const idListsSchema = z.record(z.string(), idListSchema);

const inventoryItemSchema = z.object({
  id: z.string(),
  itemId: z.string().optional(),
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
  speciesId: z.string(),
  backgroundId: z.string(),
  abilities: z.record(abilitySchema, z.int()),
  scoreMethod: z.enum(['standardArray', 'pointBuy', 'manual']),
  levels: z.array(z.object({ classId: z.string(), hitDieRoll: z.int().optional() })).max(MAX_CHARACTER_LEVEL),
  selections: idListsSchema,
  preparedSpellIds: idListsSchema,
  copiedSpellIds: idListsSchema,
  items: z.array(inventoryItemSchema),
  coins: z.record(z.enum(COIN_KINDS), countSchema),
  adjustments: z.array(z.object({ id: z.string(), target: z.string(), label: z.string(), value: z.int() })),
  customCounters: z.array(resourceSchema),
  roundsHalfCastersDown: z.boolean(),
  portraitId: recordIdSchema.optional(),
  biography: z.string(),
  notes: z.string(),
  draft: z.boolean(),
  builder: z
    .object({
      stepIndex: countSchema,
      classPackageId: z.string().optional(),
      backgroundPackageId: z.string().optional(),
    })
    .optional(),
  createdAt: timestampSchema,
});
