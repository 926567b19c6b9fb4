import { useState } from 'react';

import { useServices } from '@/hooks/use-services';
import type { FileService } from '@/services/files/types';
import { readBackup, type ReadResult } from '@/store/backup/read';

type PickResult = ReadResult & { fileName?: string };

interface BackupPicker {
  /** `undefined` until a file is picked, and after a cancelled pick. */
  result?: PickResult;
  isReading: boolean;
  pickBackup: () => void;
  clearResult: () => void;
}

async function pickAndReadBackup(files: FileService): Promise<PickResult | undefined> {
  try {
    const file = await files.pickFile();
    return file && { ...(await readBackup(file)), fileName: file.name };
  } catch {
    return { isValid: false, problem: { cause: 'unreadable' } };
  }
}

export function useBackupPicker(): BackupPicker {
  const { files } = useServices();
  const [result, setResult] = useState<PickResult>();
  const [isReading, setIsReading] = useState(false);

  async function pickBackup(): Promise<void> {
    setIsReading(true);
    setResult(await pickAndReadBackup(files));
    setIsReading(false);
  }

  return { result, isReading, pickBackup: () => void pickBackup(), clearResult: () => setResult(undefined) };
}
