import { z } from 'zod';

import { ABILITIES, CONDITION_IDS, DAMAGE_TYPES, MAX_MAGNITUDE } from '@/constants/game';

export const abilitySchema = z.enum(ABILITIES);
export const abilityOrSpellcastingSchema = z.enum([...ABILITIES, 'spellcasting']);
export const conditionIdSchema = z.enum(CONDITION_IDS);
export const damageTypeSchema = z.enum(DAMAGE_TYPES);
export const restKindSchema = z.enum(['short', 'long']);
export const countSchema = z.int().nonnegative();
export const timestampSchema = z.iso.datetime();
export const diceSchema = z.object({ count: z.int().min(0).max(100), size: z.int().min(1).max(100) });

/** Ids index plain objects, where a name such as "constructor" would find an inherited property. */
export const idSchema = z.string().refine((id) => !(id in Object.prototype), 'id names a property of Object.prototype');
export const idListSchema = z.array(idSchema);

/** A number that content or a player adds to the sheet. Totals are stored in the play state, which holds integers. */
export const boundedIntegerSchema = z.int().min(-MAX_MAGNITUDE).max(MAX_MAGNITUDE);

/** Record ids become storage keys and file names, so they hold no path separator. */
export const recordIdSchema = idSchema.regex(/^[a-z0-9][\w:-]{0,199}$/i);

export const userRecordShape = { id: recordIdSchema, updatedAt: timestampSchema, deleted: z.boolean() };
