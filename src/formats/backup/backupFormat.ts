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

export function assertBackupSize(bytes: Uint8Array): void {
  if (bytes.length > MAX_BACKUP_BYTE_COUNT) {
    throw new ImportError(
      'backupTooLarge',
      `Backup byte count ${bytes.length} exceeds ${MAX_BACKUP_BYTE_COUNT}`,
    );
  }
}
