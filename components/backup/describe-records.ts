import countBy from 'lodash/countBy';

import { joinFacts } from '@/components/breakdown/join-facts';
import { officialContent } from '@/data/content';
import { getContentIndex } from '@/rules';
import { getImportAction, type ImportChoices, type ImportPreview } from '@/store/backup/preview';
import type { Character } from '@/types/character';
import { formatClassLevels, formatCount } from '@/utils/format';

export interface RecordCounts {
  characterCount: number;
  homebrewCount: number;
  favoriteCount: number;
}

/** "2 characters · 1 homebrew", or "" when every count is 0. */
export function describeCounts({ characterCount, homebrewCount, favoriteCount }: RecordCounts): string {
  const counts = [
    characterCount > 0 && formatCount(characterCount, 'character'),
    homebrewCount > 0 && formatCount(homebrewCount, 'homebrew', 'homebrew'),
    favoriteCount > 0 && formatCount(favoriteCount, 'favorite'),
  ];
  // A no-break space keeps each number on the line of its noun.
  return joinFacts(counts.map((count) => count && count.replace(' ', '\u00A0')));
}

export function countImportedRecords(preview: ImportPreview, choices: ImportChoices): RecordCounts {
  const [characterCount, homebrewCount] = [preview.characters, preview.homebrew].map(
    (items) => items.filter((item) => getImportAction(item, choices) !== 'skip').length,
  );
  return { characterCount, homebrewCount, favoriteCount: preview.favorites.length };
}

export function describeCharacter({ levels, draft }: Character): string {
  const { classes } = getContentIndex(officialContent);
  const classLevels = Object.entries(countBy(levels, 'classId')).map(([classId, level]) => ({
    name: classes.get(classId)?.name ?? 'Unknown class',
    level,
  }));
  return joinFacts([draft && 'Draft', formatClassLevels(classLevels)]);
}
