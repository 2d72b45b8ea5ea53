import {
  ImportError,
  type ImportErrorCode,
  type ImportErrorReason,
} from '../../formats/importError';
import {
  BYTES_PER_MEGABYTE,
  MAX_BACKUP_BYTE_COUNT,
  MAX_CARD_COUNT,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_NOTE_COUNT,
  MAX_PRESET_ENTRY_COUNT,
} from '../../types/limits';
import { formatCount } from '../../utils/text';
import { showToast } from '../toast';

const TITLES: Record<ImportErrorCode, string> = {
  malformedFile: "Couldn't read this file",
  noNotes: 'Nothing to import',
  limitExceeded: 'This file is too big',
};

const DETAILS: Record<ImportErrorReason, string> = {
  emptyFile: 'The file is empty.',
  unknownFormat: "It isn't a MIDI file, or a Ripchord, MPC or Scaler chord preset.",
  unsupportedEncoding: 'Its text is saved as UTF-16. Save it as UTF-8 and try again.',
  truncatedMidi: 'The MIDI file is cut short. Try downloading or exporting it again.',
  damagedMidi: 'The MIDI file is damaged. Try downloading or exporting it again.',
  damagedPreset: 'The chord preset is damaged. Try downloading or saving it again.',
  notBackupFile:
    "It isn't a Chordlark backup. To add a MIDI file or chord preset, use Import in Song.",
  damagedBackup: 'The backup is damaged, so nothing was restored.',
  newerBackupVersion:
    'A newer version of Chordlark made this backup. Update the app to restore it.',
  noNotes: 'The file has no notes in it.',
  onlyDrums: 'The file has only drums in it.',
  fileTooLarge: `You can import files of up to ${MAX_IMPORT_BYTE_COUNT / BYTES_PER_MEGABYTE} MB.`,
  tooManyNotes: `You can import up to ${formatCount(MAX_IMPORT_NOTE_COUNT, 'note')} at a time.`,
  tooManyCards: `A song can have up to ${formatCount(MAX_CARD_COUNT, 'chord')}.`,
  tooManyPresetEntries: `A preset can have up to ${formatCount(MAX_PRESET_ENTRY_COUNT, 'chord')}.`,
  backupTooLarge: `A backup can be up to ${MAX_BACKUP_BYTE_COUNT / BYTES_PER_MEGABYTE} MB.`,
};

/** A `catch` handler that explains an `ImportError` in a toast and rethrows any other error. */
export function reportImportError(error: unknown): void {
  if (!(error instanceof ImportError)) throw error;
  showToast({ kind: 'error', title: TITLES[error.code], detail: DETAILS[error.reason] });
}
