import { z } from 'zod';

import { FEAT_CATEGORIES, MAX_CHARACTER_LEVEL, SIZES } from '@/constants/game';
import { listBenefitsNodes } from '@/rules/homebrew/traverse';
import {
  abilitySchema,
  boundedIntegerSchema,
  countSchema,
  idListSchema,
  idSchema,
  recordIdSchema,
} from '@/store/schemas/common';
import { markdownSchema, nameSchema, rulesTextSchema, sentenceSchema } from '@/store/schemas/content-text';
import { benefitsShape, featureListSchema, levelSchema, skillIdSchema } from '@/store/schemas/feature';
import type { Background, Feat, Species, Subclass } from '@/types/character-option';

const MAX_STARTING_GP = 999_999;

const optionBase = z.object({
  id: recordIdSchema,
  name: nameSchema,
  summary: sentenceSchema,
  source: z.literal('homebrew'),
  updatedAt: z.string().optional(),
});

const levelCountsSchema = z.array(countSchema.max(99)).length(MAX_CHARACTER_LEVEL);

export const subclassSchema: z.ZodType<Subclass, Subclass> = optionBase.extend({
  classId: idSchema.min(1, 'Pick a class.'),
  alwaysPrepared: z.array(z.object({ level: levelSchema, spellIds: idListSchema.min(1, 'Pick at least one spell.') })),
  spellcasting: z
    .object({
      casterType: z.literal('third'),
      spellAbility: abilitySchema,
      spellListClassId: idSchema,
      preparedByLevel: levelCountsSchema,
      cantripsByLevel: levelCountsSchema,
    })
    .optional(),
  features: featureListSchema,
});

export const speciesSchema: z.ZodType<Species, Species> = optionBase.extend({
  speed: boundedIntegerSchema.nonnegative(),
  size: z.array(z.enum(SIZES)).min(1, 'Pick at least one size.'),
  darkvision: boundedIntegerSchema.nonnegative(),
  traits: featureListSchema,
});

const equipmentPackageSchema = z.object({
  id: idSchema,
  items: z.array(
    z.object({ itemId: idSchema, quantity: boundedIntegerSchema.nonnegative(), choiceId: idSchema.optional() }),
  ),
  gp: countSchema.max(MAX_STARTING_GP),
});

export const backgroundSchema: z.ZodType<Background, Background> = optionBase.extend({
  abilityOptions: z.array(abilitySchema).length(3, 'Pick three abilities.'),
  skills: z.array(skillIdSchema).length(2, 'Pick two skills.'),
  featId: idSchema,
  featSelections: z.record(z.string(), idListSchema).optional(),
  toolIds: idListSchema,
  startingEquipment: z.array(equipmentPackageSchema),
  text: markdownSchema.optional(),
});

function hasFeatChoice(feat: Feat): boolean {
  return listBenefitsNodes(feat).some(({ benefits }) => benefits.choices?.some(({ kind }) => kind === 'feat'));
}

/** A repeatable feat that offers a feat could grant itself, directly or through another, without end. */
export const featSchema: z.ZodType<Feat, Feat> = optionBase
  .extend({
    category: z.enum(FEAT_CATEGORIES),
    text: rulesTextSchema,
    prerequisite: sentenceSchema.optional(),
    requirements: z
      .object({
        minLevel: levelSchema,
        ability: z.object({ abilities: z.array(abilitySchema), score: countSchema }),
        featureName: nameSchema,
        invocationId: idSchema,
      })
      .partial()
      .optional(),
    isRepeatable: z.boolean().optional(),
    ...benefitsShape,
  })
  .refine((feat) => !(feat.isRepeatable && hasFeatChoice(feat)), {
    path: ['isRepeatable'],
    error: "A feat that offers another feat can't be repeatable.",
  });
