import { z } from 'zod';

import { CASTING_KINDS, SPELL_SCHOOLS } from '@/constants/game';
import { MAX_LENGTHS, MAX_ROLL_COUNT } from '@/rules/homebrew/limits';
import {
  abilitySchema,
  boundedIntegerSchema,
  damageTypeSchema,
  diceSchema,
  idListSchema,
  idSchema,
  recordIdSchema,
} from '@/store/schemas/common';
import {
  createRequiredTextSchema,
  markdownSchema,
  nameSchema,
  rulesTextSchema,
  sentenceSchema,
} from '@/store/schemas/content-text';
import { activeEffectDefSchema } from '@/store/schemas/effect';
import type { Spell } from '@/types/spell';

const LEVEL_MESSAGE = 'Pick a level from 0 to 9.';

export const spellLevelSchema = z.int(LEVEL_MESSAGE).min(0, LEVEL_MESSAGE).max(9, LEVEL_MESSAGE);
export const rollKindSchema = z.enum(['damage', 'healing', 'temporaryHp', 'other']);

const rollCountSchema = z.int().min(0).max(100);

const spellRollSchema = z.object({
  kind: rollKindSchema,
  label: sentenceSchema.optional(),
  dice: diceSchema.optional(),
  bonus: boundedIntegerSchema.optional(),
  addsSpellcastingModifier: z.boolean().optional(),
  damageTypes: z.array(damageTypeSchema).optional(),
  repeatCount: rollCountSchema.optional(),
  perSlotLevel: z
    .object({ diceCount: rollCountSchema, bonus: boundedIntegerSchema, repeatCount: rollCountSchema })
    .partial()
    .optional(),
  cantripScaling: z
    .union([z.enum(['diceCount', 'repeatCount']), z.tuple([diceSchema, diceSchema, diceSchema])])
    .optional(),
});

export const spellSchema: z.ZodType<Spell, Spell> = z.object({
  id: recordIdSchema,
  name: nameSchema,
  level: spellLevelSchema,
  school: z.enum(SPELL_SCHOOLS),
  castingTime: createRequiredTextSchema(MAX_LENGTHS.phrase, 'Enter a casting time.'),
  castingKind: z.enum(CASTING_KINDS),
  trigger: sentenceSchema.optional(),
  range: createRequiredTextSchema(MAX_LENGTHS.phrase, 'Enter a range.'),
  components: z.object({
    v: z.boolean(),
    s: z.boolean(),
    m: z.boolean(),
    material: sentenceSchema.optional(),
    costGp: z.number().nonnegative().optional(),
    isConsumed: z.boolean().optional(),
  }),
  duration: createRequiredTextSchema(MAX_LENGTHS.phrase, 'Enter a duration.'),
  concentration: z.boolean(),
  ritual: z.boolean(),
  classes: idListSchema.min(1, 'Pick at least one class.'),
  text: rulesTextSchema,
  higherLevels: markdownSchema.optional(),
  cantripUpgrade: markdownSchema.optional(),
  attack: z.enum(['melee', 'ranged']).optional(),
  save: abilitySchema.optional(),
  rolls: z.array(spellRollSchema).max(MAX_ROLL_COUNT).optional(),
  activeEffect: activeEffectDefSchema.optional(),
  cannotTargetCaster: z.boolean().optional(),
  summonId: idSchema.optional(),
  imageKey: idSchema,
  source: z.literal('homebrew'),
  ownerId: z.string().optional(),
  updatedAt: z.string(),
});
