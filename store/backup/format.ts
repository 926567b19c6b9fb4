import { z } from 'zod';

import { SCHEMA_VERSION } from '@/store/schemas/record';
import type { Character } from '@/types/character';
import type { PlayState } from '@/types/play-state';
import type { Favorite, HomebrewRecord } from '@/types/record';

export const BACKUP_FORMAT = 'castquill-backup';
export const BACKUP_FILE_SUFFIX = '.castquill.json';
export const MAX_BACKUP_MEGABYTES = 25;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** Every JPEG starts with the same three bytes. */
export const jpegBase64Schema = z.base64().startsWith('/9j/');

/** The content of a backup file, which docs/backup.md describes. */
export interface Backup {
  exportedAt: string;
  characters: Character[];
  playStates: PlayState[];
  homebrew: HomebrewRecord[];
  favorites: Favorite[];
  /** Base64-encoded JPEG by portrait id. */
  portraits: Record<string, string>;
}

function escapeCodeUnit(codeUnit: string): string {
  return `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Returns ASCII only, so that an editor or a mail gateway that assumes another code page changes no text. */
export function serializeBackup(backup: Backup): string {
  const json = JSON.stringify({ format: BACKUP_FORMAT, schemaVersion: SCHEMA_VERSION, ...backup }, null, 2);
  return `${json.replace(/[\u007f-\uffff]/g, escapeCodeUnit)}\n`;
}
