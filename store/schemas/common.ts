import { z } from 'zod';

import { ABILITIES, CONDITION_IDS, DAMAGE_TYPES } from '@/constants/game';

export const abilitySchema = z.enum(ABILITIES);
export const abilityOrSpellcastingSchema = z.enum([...ABILITIES, 'spellcasting']);
export const conditionIdSchema = z.enum(CONDITION_IDS);
export const damageTypeSchema = z.enum(DAMAGE_TYPES);
export const restKindSchema = z.enum(['short', 'long']);
export const countSchema = z.int().nonnegative();
export const idListSchema = z.array(z.string());
export const timestampSchema = z.iso.datetime();
export const diceSchema = z.object({ count: z.int().min(0).max(100), size: z.int().min(1).max(100) });

/** Ids become storage keys and file names, so they hold no path separator. */
export const recordIdSchema = z.string().regex(/^[a-z0-9][\w:-]{0,199}$/i);

export const userRecordShape = { id: recordIdSchema, updatedAt: timestampSchema, deleted: z.boolean() };
