import { z } from 'zod';

import { backgroundSchema, featSchema, speciesSchema, subclassSchema } from '@/store/schemas/character-option';
import { userRecordShape } from '@/store/schemas/common';
import { spellSchema } from '@/store/schemas/spell';
import type { HomebrewEntries, HomebrewKind, HomebrewRecord } from '@/types/record';

/** Storage, sync, import and the editor all validate with these, so their messages are in the player's words. */
export const ENTRY_SCHEMAS: { [Kind in HomebrewKind]: z.ZodType<HomebrewEntries[Kind], HomebrewEntries[Kind]> } = {
  spell: spellSchema,
  subclass: subclassSchema,
  background: backgroundSchema,
  feat: featSchema,
  species: speciesSchema,
};

const recordBase = z.object(userRecordShape);

export const homebrewRecordSchema: z.ZodType<HomebrewRecord> = z
  .discriminatedUnion('kind', [
    recordBase.extend({ kind: z.literal('spell'), entry: spellSchema }),
    recordBase.extend({ kind: z.literal('subclass'), entry: subclassSchema }),
    recordBase.extend({ kind: z.literal('background'), entry: backgroundSchema }),
    recordBase.extend({ kind: z.literal('feat'), entry: featSchema }),
    recordBase.extend({ kind: z.literal('species'), entry: speciesSchema }),
  ])
  .refine((record) => record.entry.id === record.id, { path: ['entry', 'id'], error: 'entry.id must equal id' });
