import { assertBackupSize, BACKUP_FORMAT, BACKUP_VERSION, type UserData } from './backupFormat';
import type { Voicing } from '../../types/voicing';

/** Throws an `ImportError` with reason `backupTooLarge` for a file that could not be restored. */
export function writeBackup({ voicings, pads, songs }: UserData): Uint8Array {
  const json = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    voicings: voicings.map(omitDerivedFields),
    pads,
    songs,
  });
  const bytes = new TextEncoder().encode(json);
  assertBackupSize(bytes.length);
  return bytes;
}

function omitDerivedFields(voicing: Voicing): Omit<Voicing, 'isFactory' | 'freeTier'> {
  const { id, name, root, quality, complexity, notes, mood, spacing, createdAt } = voicing;
  return { id, name, root, quality, complexity, notes, mood, spacing, createdAt };
}
