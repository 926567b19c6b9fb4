import { z } from 'zod';

import { ACTION_TYPES } from '@/constants/game';
import {
  abilityOrSpellcastingSchema,
  abilitySchema,
  countSchema,
  damageTypeSchema,
  idSchema,
} from '@/store/schemas/common';
import { nameSchema, sentenceSchema } from '@/store/schemas/content-text';
import { activeEffectDefSchema, amountSchema, diceFormulaSchema, stateRequirementSchema } from '@/store/schemas/effect';
import { rollKindSchema, spellLevelSchema } from '@/store/schemas/spell';
import type { ActionDef } from '@/types/feature';

const amountOrAllSchema = z.union([amountSchema, z.literal('all')]);

const costSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('resource'),
    resourceId: idSchema,
    amount: z.union([countSchema, z.literal('chosen')]),
  }),
  z.object({ kind: z.literal('slot'), isPactOnly: z.boolean().optional(), minLevel: spellLevelSchema.optional() }),
  z.object({ kind: z.literal('hitDie') }),
]);

const gainSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('heroicInspiration') }),
  z.object({ kind: z.literal('resource'), resourceId: idSchema, amount: amountOrAllSchema }),
  z.object({ kind: z.literal('resourceUpTo'), resourceId: idSchema, amount: amountSchema }),
  z.object({ kind: z.literal('pactSlots'), amount: amountOrAllSchema }),
  z.object({ kind: z.literal('recoverSlots'), levelBudget: amountSchema, maxSlotLevel: spellLevelSchema }),
  z.object({ kind: z.literal('createSlot'), level: spellLevelSchema }),
]);

const featureRollSchema = z.object({
  kind: rollKindSchema,
  label: sentenceSchema.optional(),
  dice: diceFormulaSchema.optional(),
  bonus: amountSchema.optional(),
  damageTypes: z.array(damageTypeSchema).optional(),
  isSelf: z.boolean().optional(),
});

export const actionSchema: z.ZodType<ActionDef, ActionDef> = z.object({
  id: idSchema,
  name: nameSchema,
  actionType: z.enum(ACTION_TYPES),
  summary: sentenceSchema,
  minLevel: z.int().optional(),
  isRider: z.boolean().optional(),
  requires: z.array(stateRequirementSchema).optional(),
  costs: z.array(costSchema).optional(),
  gains: z.array(gainSchema).optional(),
  requiresEmptyResourceId: idSchema.optional(),
  save: z.object({ ability: abilitySchema, dcAbility: abilityOrSpellcastingSchema }).optional(),
  rolls: z.array(featureRollSchema).optional(),
  activeEffect: activeEffectDefSchema.optional(),
  formChoiceId: idSchema.optional(),
  summonId: idSchema.optional(),
});
