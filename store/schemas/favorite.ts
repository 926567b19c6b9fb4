import { z } from 'zod';

import { idSchema, timestampSchema, userRecordShape } from '@/store/schemas/common';
import type { Favorite } from '@/types/record';

export const favoriteSchema: z.ZodType<Favorite> = z.object({
  ...userRecordShape,
  kind: z.enum(['spell', 'glossary']),
  refId: idSchema,
  createdAt: timestampSchema,
});
