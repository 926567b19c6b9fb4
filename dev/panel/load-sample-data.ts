import { createSampleCharacters } from '@/dev/sample-characters';
import { createSampleHomebrew } from '@/dev/sample-homebrew';
import type { AppThunk } from '@/store';
import { saveRecords } from '@/store/records/thunks';

export function loadSampleData(): AppThunk {
  return saveRecords([
    ...createSampleHomebrew().map((record) => ({ kind: 'homebrew' as const, record })),
    ...createSampleCharacters().map((record) => ({ kind: 'character' as const, record })),
  ]);
}
