import { z } from 'zod';

import { SPELL_LEVELS } from '@/constants/game';
import { DEATH_SAVE_LIMIT, FATAL_EXHAUSTION_LEVEL } from '@/rules';
import { abilitySchema, conditionIdSchema, countSchema, recordIdSchema, userRecordShape } from '@/store/schemas/common';
import type { PlayState } from '@/types/play-state';

const slotCountsSchema = z.array(countSchema.max(999)).length(SPELL_LEVELS.length);
const spellLevelSchema = countSchema.max(SPELL_LEVELS.length - 1);
const countsByIdSchema = z.record(z.string(), countSchema);
const deathSaveCountSchema = countSchema.max(DEATH_SAVE_LIMIT);

const activeEffectSchema = z.object({
  id: z.string(),
  sourceKind: z.enum(['spell', 'action']),
  slotLevel: spellLevelSchema.optional(),
  variantId: z.string().optional(),
  spellAbility: abilitySchema.optional(),
  isOwnConcentration: z.boolean().optional(),
});

const companionSchema = z.object({
  id: z.string(),
  summonId: z.string(),
  creatureId: z.string(),
  ordinal: countSchema,
  hp: countSchema,
  slotLevel: spellLevelSchema,
  spellAbility: abilitySchema.optional(),
  classId: z.string().optional(),
  isOwnConcentration: z.boolean().optional(),
});

export const playStateSchema: z.ZodType<PlayState> = z.object({
  ...userRecordShape,
  characterId: recordIdSchema,
  hp: countSchema,
  tempHp: countSchema,
  slotsUsed: slotCountsSchema,
  slotsCreated: slotCountsSchema,
  pactUsed: countSchema,
  concentratingOn: z.string().optional(),
  concentrationSlotLevel: spellLevelSchema.optional(),
  conditions: z.array(conditionIdSchema),
  exhaustionLevel: countSchema.max(FATAL_EXHAUSTION_LEVEL),
  deathSaves: z.object({ success: deathSaveCountSchema, fail: deathSaveCountSchema }),
  lifeStatus: z.enum(['alive', 'dying', 'stable', 'dead']),
  resourceUsed: countsByIdSchema,
  hitDiceUsed: countsByIdSchema,
  activeEffects: z.array(activeEffectSchema),
  hasHeroicInspiration: z.boolean(),
  companions: z.array(companionSchema).optional(),
});
