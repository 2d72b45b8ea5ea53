import type { JamPad } from '../../types/jam';
import { MAX_BACKUP_BYTE_COUNT } from '../../types/limits';
import type { Song } from '../../types/song';
import type { Voicing } from '../../types/voicing';
import { ImportError } from '../importError';

export const BACKUP_FORMAT = 'chordlark-backup';
export const BACKUP_VERSION = 1;

export interface UserData {
  /** Custom voicings only. */
  voicings: readonly Voicing[];
  pads: readonly JamPad[];
  songs: readonly Song[];
}

/** Includes the local date: "Chordlark backup 2027-01-08.json". */
export function getBackupFileName(now: Date): string {
  const date = [now.getFullYear(), now.getMonth() + 1, now.getDate()]
    .map((field) => String(field).padStart(2, '0'))
    .join('-');
  return `Chordlark backup ${date}.json`;
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new ImportError(
      'backupTooLarge',
      `Backup byte count ${byteCount} exceeds ${MAX_BACKUP_BYTE_COUNT}`,
    );
  }
}
