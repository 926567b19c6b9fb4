import { z } from 'zod';

import { userRecordShape } from '@/store/schemas/common';

export const homebrewRecordSchema = z.object(userRecordShape);
