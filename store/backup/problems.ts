import { BACKUP_FILE_SUFFIX, MAX_BACKUP_MEGABYTES } from '@/store/backup/format';
import type { ImportFailure } from '@/store/backup/import';

/** Why a file cannot be imported. */
export type BackupProblem =
  | { cause: 'unreadable' | 'oversized' | 'empty' | 'encoding' | 'foreign' | 'malformed' | 'newerVersion' }
  /** `part` names the invalid record or field in the player's words. */
  | { cause: 'damaged'; part: string };

export interface ProblemText {
  title: string;
  message: string;
}

export const IMPORT_FAILURE_TEXTS: Record<ImportFailure, ProblemText> = {
  copyFailed: { title: "Couldn't keep both", message: 'Choose Replace or Skip instead.' },
  writeFailed: { title: "Couldn't save the import", message: 'Free up some space and try again.' },
};

export function describeProblem(problem: BackupProblem): ProblemText {
  switch (problem.cause) {
    case 'unreadable':
      return {
        title: "Couldn't open that file",
        message: "If it's in cloud storage, download it to this device and try again.",
      };
    case 'oversized':
      return {
        title: 'That file is too large',
        message: `A backup can be at most ${MAX_BACKUP_MEGABYTES} MB. Check that you chose the right file.`,
      };
    case 'empty':
      return { title: 'That file is empty', message: 'It may not have finished downloading. Get it again.' };
    case 'encoding':
      return {
        title: "That file isn't UTF-8 text",
        message: "If it's a backup that you saved from a text editor, save it again with the encoding set to UTF-8.",
      };
    case 'foreign':
      return {
        title: "That isn't a Castquill backup",
        message: `Choose a file that Castquill exported. Its name ends in ${BACKUP_FILE_SUFFIX}.`,
      };
    case 'malformed':
      return {
        title: 'That backup is cut off or garbled',
        message: 'Part of it is missing or was changed on the way. Download or export it again.',
      };
    case 'newerVersion':
      return {
        title: 'That backup is from a newer Castquill',
        message: 'Update the app, then import the file again.',
      };
    case 'damaged':
      return {
        title: 'That backup is damaged',
        message: `Castquill can't read ${problem.part}. Export the file again.`,
      };
  }
}
