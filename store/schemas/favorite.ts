import { z } from 'zod';

import { timestampSchema, userRecordShape } from '@/store/schemas/common';
import type { Favorite } from '@/types/record';

export const favoriteSchema: z.ZodType<Favorite> = z.object({
  ...userRecordShape,
  kind: z.enum(['spell', 'glossary']),
  refId: z.string(),
  createdAt: timestampSchema,
});
