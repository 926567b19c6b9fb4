import countBy from 'lodash/countBy';

import type { Character } from '@/types/character';
import type { Content } from '@/types/content';
import type { HomebrewRecord } from '@/types/record';
import { formatClassLevels } from '@/utils/format';

export type RecoverableRecord = Character | HomebrewRecord;

export function getRecordName(record: RecoverableRecord): string {
  return ('entry' in record ? record.entry.name : record.name) || 'Unnamed';
}

/** "Wizard 3 · Paladin 2" or "Homebrew spell". */
export function summarizeRecord(record: RecoverableRecord, content: Content): string {
  if ('entry' in record) return `Homebrew ${record.kind}`;
  const classLevels = Object.entries(countBy(record.levels, 'classId')).map(([classId, level]) => ({
    name: content.classes.find(({ id }) => id === classId)?.name ?? 'Level',
    level,
  }));
  return formatClassLevels(classLevels) || 'Draft';
}
