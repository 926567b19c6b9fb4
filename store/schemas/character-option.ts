import { z } from 'zod';

import { FEAT_CATEGORIES, MAX_CHARACTER_LEVEL, SIZES } from '@/constants/game';
import { abilitySchema, countSchema, idListSchema, recordIdSchema } from '@/store/schemas/common';
import { markdownSchema, nameSchema, rulesTextSchema, sentenceSchema } from '@/store/schemas/content-text';
import { benefitsShape, featureListSchema, levelSchema, skillIdSchema } from '@/store/schemas/feature';
import type { Background, Feat, Species, Subclass } from '@/types/character-option';

const optionBase = z.object({
  id: recordIdSchema,
  name: nameSchema,
  summary: sentenceSchema,
  source: z.literal('homebrew'),
  updatedAt: z.string().optional(),
});

const levelCountsSchema = z.array(countSchema.max(99)).length(MAX_CHARACTER_LEVEL);

export const subclassSchema: z.ZodType<Subclass, Subclass> = optionBase.extend({
  classId: z.string().min(1, 'Pick a class.'),
  alwaysPrepared: z.array(z.object({ level: levelSchema, spellIds: idListSchema.min(1, 'Pick at least one spell.') })),
  spellcasting: z
    .object({
      casterType: z.literal('third'),
      spellAbility: abilitySchema,
      spellListClassId: z.string(),
      preparedByLevel: levelCountsSchema,
      cantripsByLevel: levelCountsSchema,
    })
    .optional(),
  features: featureListSchema,
});

export const speciesSchema: z.ZodType<Species, Species> = optionBase.extend({
  speed: countSchema,
  size: z.array(z.enum(SIZES)).min(1, 'Pick at least one size.'),
  darkvision: countSchema,
  traits: featureListSchema,
});

const equipmentPackageSchema = z.object({
  id: z.string(),
  items: z.array(z.object({ itemId: z.string(), quantity: countSchema, choiceId: z.string().optional() })),
  gp: countSchema,
});

export const backgroundSchema: z.ZodType<Background, Background> = optionBase.extend({
  abilityOptions: z.array(abilitySchema).length(3, 'Pick three abilities.'),
  skills: z.array(skillIdSchema).length(2, 'Pick two skills.'),
  featId: z.string(),
  featSelections: z.record(z.string(), idListSchema).optional(),
  toolIds: idListSchema,
  startingEquipment: z.array(equipmentPackageSchema),
  text: markdownSchema.optional(),
});

export const featSchema: z.ZodType<Feat, Feat> = optionBase.extend({
  category: z.enum(FEAT_CATEGORIES),
  text: rulesTextSchema,
  prerequisite: sentenceSchema.optional(),
  requirements: z
    .object({
      minLevel: levelSchema,
      ability: z.object({ abilities: z.array(abilitySchema), score: countSchema }),
      featureName: z.string(),
      invocationId: z.string(),
    })
    .partial()
    .optional(),
  isRepeatable: z.boolean().optional(),
  ...benefitsShape,
});
