import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import { z } from 'zod';

import type { PickedFile } from '@/services/files/types';
import { type Backup, BACKUP_FORMAT, MAX_BACKUP_BYTES } from '@/store/backup/format';
import type { BackupProblem } from '@/store/backup/problems';
import { findDamagedPart } from '@/store/backup/validate';
import { SCHEMA_VERSION } from '@/store/schemas/record';

export type ReadResult = { isValid: true; backup: Backup } | { isValid: false; problem: BackupProblem };

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const versionSchema = z.object({ schemaVersion: z.int().positive() });

function rejectFile(problem: BackupProblem): ReadResult {
  return { isValid: false, problem };
}

function parseBackup(text: string): ReadResult {
  if (text.trim() === '') return rejectFile({ cause: 'empty' });

  const data: unknown = attempt(JSON.parse, text);
  if (data instanceof Error) return rejectFile({ cause: text.includes(BACKUP_FORMAT) ? 'malformed' : 'foreign' });
  if (!formatSchema.safeParse(data).success) return rejectFile({ cause: 'foreign' });

  const schemaVersion = versionSchema.safeParse(data).data?.schemaVersion;
  if (schemaVersion === undefined) return rejectFile({ cause: 'damaged', part: 'its version number' });
  if (schemaVersion > SCHEMA_VERSION) return rejectFile({ cause: 'newerVersion' });

  const part = findDamagedPart(data, schemaVersion);
  return part === undefined ? { isValid: true, backup: data as Backup } : rejectFile({ cause: 'damaged', part });
}

/** Reads and validates the whole of `file`. An oversized file is rejected without being read. */
export async function readBackup(file: PickedFile): Promise<ReadResult> {
  if (file.sizeInBytes > MAX_BACKUP_BYTES) return rejectFile({ cause: 'oversized' });
  const bytes = await file.readBytes();
  const text = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  return isError(text) ? rejectFile({ cause: 'encoding' }) : parseBackup(text);
}
