import { z } from 'zod';

import { CONDITION_IDS, DAMAGE_TYPES } from '@/constants/game';
import {
  abilityOrSpellcastingSchema,
  abilitySchema,
  boundedIntegerSchema,
  conditionIdSchema,
  damageTypeSchema,
  diceSchema,
  idSchema,
  restKindSchema,
} from '@/store/schemas/common';
import { sentenceSchema } from '@/store/schemas/content-text';
import type { ActiveEffectDef, Amount, Effect } from '@/types/effect';
import type { ResourceDef } from '@/types/feature';

const MAX_MULTIPLIER = 100;

const multiplierSchema = z.number().min(-MAX_MULTIPLIER).max(MAX_MULTIPLIER);
const stepsSchema = z.record(z.string(), boundedIntegerSchema);

const formulaBase = z.object({
  multiplier: multiplierSchema.optional(),
  roundsUp: z.boolean().optional(),
  offset: boundedIntegerSchema.optional(),
  minimum: boundedIntegerSchema.optional(),
});

export const amountSchema: z.ZodType<Amount, Amount> = z.union([
  boundedIntegerSchema,
  z.discriminatedUnion('from', [
    formulaBase.extend({ from: z.literal(['proficiency', 'characterLevel', 'slotLevel', 'spentAmount']) }),
    formulaBase.extend({ from: z.literal('abilityModifier'), ability: abilityOrSpellcastingSchema }),
    formulaBase.extend({ from: z.literal('classLevel'), classId: idSchema }),
    formulaBase.extend({ from: z.literal('levelTable'), classId: idSchema.optional(), steps: stepsSchema }),
    formulaBase.extend({ from: z.literal('slotTable'), steps: stepsSchema }),
    formulaBase.extend({ from: z.literal('value'), key: idSchema }),
    formulaBase.extend({ from: z.literal('sum'), parts: z.array(z.lazy(() => amountSchema)) }),
  ]),
]);

export const diceFormulaSchema = z.object({ count: amountSchema, size: amountSchema });

export const stateRequirementSchema = z.union([
  z.enum(['unarmored', 'armored', 'noShield', 'noHeavyArmor', 'notIncapacitated']),
  z.templateLiteral(['active:', z.string()]),
]);

const attackTagSchema = z.union([
  z.enum([
    'weapon',
    'unarmed',
    'melee',
    'ranged',
    'simple',
    'martial',
    'light',
    'finesse',
    'usesStr',
    'usesDex',
    'chosenWeapon',
  ]),
  z.templateLiteral(['item:', z.string()]),
]);

const effectBase = z.object({
  requires: z.array(stateRequirementSchema).optional(),
  minLevel: z.int().optional(),
  sourceLabel: z.string().optional(),
  circumstance: sentenceSchema.optional(),
  attackTags: z.array(z.array(attackTagSchema)).optional(),
  spellMatch: z
    .object({
      classId: idSchema,
      school: z.string(),
      spellId: idSchema,
      damageType: damageTypeSchema,
      minLevel: z.int(),
      maxLevel: z.int(),
    })
    .partial()
    .optional(),
});

const numericEffectBase = effectBase.extend({
  target: idSchema,
  cap: boundedIntegerSchema.optional(),
  isOncePerCast: z.boolean().optional(),
});

export const effectSchema: z.ZodType<Effect, Effect> = z.discriminatedUnion('op', [
  numericEffectBase.extend({ op: z.literal(['set', 'add', 'extend', 'max', 'override']), value: amountSchema }),
  numericEffectBase.extend({ op: z.literal('multiply'), value: multiplierSchema }),
  effectBase.extend({ op: z.literal('armorFormula'), base: boundedIntegerSchema, abilities: z.array(abilitySchema) }),
  effectBase.extend({
    op: z.literal('bonusDie'),
    target: idSchema,
    dice: diceSchema,
    isPenalty: z.boolean().optional(),
    damageType: damageTypeSchema.optional(),
  }),
  effectBase.extend({
    op: z.literal(['advantage', 'disadvantage', 'autoFail', 'proficiency', 'expertise', 'halfProficiency']),
    target: idSchema,
  }),
  effectBase.extend({
    op: z.literal(['resistance', 'immunity', 'vulnerability']),
    target: z.enum([...DAMAGE_TYPES, ...CONDITION_IDS, 'all']),
  }),
  effectBase.extend({
    op: z.literal('attackOption'),
    ability: abilityOrSpellcastingSchema.optional(),
    dice: diceFormulaSchema.optional(),
    grantsProficiency: z.boolean().optional(),
  }),
  effectBase.extend({
    op: z.literal('flag'),
    target: z.enum([
      'noSpellcasting',
      'noConcentration',
      'ritualsFromSpellbook',
      'castsInBeastForm',
      'inspirationOnLongRest',
      'exhaustionOnShortRest',
      'deathSaveCriticalOn18',
      'maximizedHealing',
      'reliableTalent',
      'greatWeaponFighting',
      'twoWeaponFighting',
    ]),
  }),
]);

export const activeEffectDefSchema: z.ZodType<ActiveEffectDef, ActiveEffectDef> = z.object({
  effects: z.array(effectSchema),
  variants: z.array(z.object({ id: idSchema, name: z.string(), effects: z.array(effectSchema) })).optional(),
  conditions: z.array(conditionIdSchema).optional(),
  endsOn: z.enum(['short', 'long', 'manual']),
  endsWhenIncapacitated: z.boolean().optional(),
  endsWhenUnconscious: z.boolean().optional(),
  endsNextTurn: z.boolean().optional(),
});

export const resourceSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: z.enum(['counter', 'dice', 'pool']),
  max: amountSchema,
  refresh: restKindSchema,
  shortRestAmount: amountSchema.optional(),
  dieSize: amountSchema.optional(),
}) satisfies z.ZodType<ResourceDef>;
