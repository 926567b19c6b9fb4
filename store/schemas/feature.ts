import { z } from 'zod';

import { FEAT_CATEGORIES, MAX_CHARACTER_LEVEL, SKILL_IDS, SPELL_SCHOOLS } from '@/constants/game';
import { MAX_FEATURE_COUNT, MAX_OPTION_COUNT } from '@/rules/homebrew/limits';
import { actionSchema } from '@/store/schemas/action';
import { abilitySchema, countSchema, idListSchema, idSchema, restKindSchema } from '@/store/schemas/common';
import { markdownSchema, nameSchema, rulesTextSchema } from '@/store/schemas/content-text';
import { amountSchema, effectSchema, resourceSchema } from '@/store/schemas/effect';
import { spellLevelSchema } from '@/store/schemas/spell';
import type { ChoiceDef, ChoiceOptionDef, FeatureDef } from '@/types/feature';

const MAX_SCORE_CAP = 30;

const abilityScoreSchema = countSchema.max(MAX_SCORE_CAP);

export const levelSchema = z.int().min(1).max(MAX_CHARACTER_LEVEL);
export const skillIdSchema = z.enum(SKILL_IDS);

const spellGrantTermsShape = {
  freeUses: z
    .union([
      z.literal('atWill'),
      z.object({ count: amountSchema, refresh: restKindSchema }),
      z.object({ resourceId: idSchema }),
    ])
    .optional(),
  isFreeOnly: z.boolean().optional(),
};

const spellGrantSchema = z.object({
  ...spellGrantTermsShape,
  spellId: idSchema.min(1, 'Pick a spell.'),
  minLevel: z.int().optional(),
});

const spellFilterSchema = z.object({
  classIds: idListSchema.optional(),
  minLevel: spellLevelSchema,
  maxLevel: z.union([spellLevelSchema, z.literal('castable')]),
  school: z.enum(SPELL_SCHOOLS).optional(),
  isRitual: z.boolean().optional(),
  isAction: z.boolean().optional(),
  dealsDamage: z.boolean().optional(),
  hasAttack: z.boolean().optional(),
  minRangeFeet: countSchema.optional(),
  from: z.enum(['spellbook', 'known']).optional(),
});

const choiceBase = z.object({
  id: idSchema,
  name: nameSchema,
  count: amountSchema,
  suggested: idListSchema.optional(),
});

const optionListSchema = z.array(z.lazy(() => choiceOptionSchema)).max(MAX_OPTION_COUNT);

const choiceSchema: z.ZodType<ChoiceDef, ChoiceDef> = z.discriminatedUnion('kind', [
  choiceBase.extend({
    kind: z.literal('option'),
    options: optionListSchema.min(1, 'Add at least one option.'),
    isUniqueAcrossRepeats: z.boolean().optional(),
  }),
  choiceBase.extend({ kind: z.literal('proficiency'), targets: idListSchema.min(1, 'Pick what to choose from.') }),
  choiceBase.extend({ kind: z.literal('expertise'), skillIds: z.array(skillIdSchema).optional() }),
  choiceBase.extend({
    kind: z.literal('abilityIncrease'),
    abilities: z.array(abilitySchema).min(1, 'Pick at least one ability.'),
    maxPerAbility: abilityScoreSchema,
    cap: abilityScoreSchema,
  }),
  choiceBase.extend({
    kind: z.literal('feat'),
    categories: z.array(z.enum(FEAT_CATEGORIES)).optional(),
    extraOptions: optionListSchema.optional(),
  }),
  choiceBase.extend({ kind: z.literal(['subclass', 'invocation']) }),
  choiceBase.extend({ kind: z.literal('weaponMastery'), isMeleeOnly: z.boolean().optional() }),
  choiceBase.extend({ kind: z.literal('weapon'), isMeleeOnly: z.boolean().optional(), effects: z.array(effectSchema) }),
  choiceBase.extend({
    ...spellGrantTermsShape,
    kind: z.literal('spell'),
    filter: spellFilterSchema,
    use: z.enum(['prepared', 'spellbook', 'modify']),
    effects: z.array(effectSchema).optional(),
  }),
]);

export const benefitsShape = {
  effects: z.array(effectSchema).optional(),
  choices: z.array(choiceSchema).optional(),
  resources: z.array(resourceSchema.extend({ name: nameSchema })).optional(),
  actions: z.array(actionSchema).optional(),
  grantedSpells: z.array(spellGrantSchema).optional(),
  spellAbility: abilitySchema.optional(),
  extraSpellLists: idListSchema.optional(),
  extraCantripCount: countSchema.optional(),
};

const choiceOptionSchema: z.ZodType<ChoiceOptionDef, ChoiceOptionDef> = z.object({
  id: idSchema,
  name: nameSchema,
  text: markdownSchema.optional(),
  minLevel: z.int().optional(),
  creatureId: idSchema.optional(),
  ...benefitsShape,
});

export const featureListSchema: z.ZodType<FeatureDef[], FeatureDef[]> = z
  .array(z.object({ id: idSchema, level: levelSchema, name: nameSchema, text: rulesTextSchema, ...benefitsShape }))
  .max(MAX_FEATURE_COUNT);
