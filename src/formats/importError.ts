const ERROR_CODES_BY_REASON = {
  /** The file has no bytes. */
  emptyFile: 'malformedFile',
  /** Neither a MIDI file nor a Ripchord, MPC or Scaler preset. */
  unknownFormat: 'malformedFile',
  /** Text saved as UTF-16 instead of UTF-8. */
  unsupportedEncoding: 'malformedFile',
  truncatedMidi: 'malformedFile',
  damagedMidi: 'malformedFile',
  damagedPreset: 'malformedFile',
  notBackupFile: 'malformedFile',
  damagedBackup: 'malformedFile',
  newerBackupVersion: 'malformedFile',
  noNotes: 'noNotes',
  onlyDrums: 'noNotes',
  /** Exceeds MAX_IMPORT_BYTE_COUNT. */
  fileTooLarge: 'limitExceeded',
  /** Exceeds MAX_IMPORT_NOTE_COUNT. */
  tooManyNotes: 'limitExceeded',
  /** Exceeds MAX_CARD_COUNT. */
  tooManyCards: 'limitExceeded',
  /** Exceeds MAX_PRESET_ENTRY_COUNT. */
  tooManyPresetEntries: 'limitExceeded',
  /** Exceeds MAX_BACKUP_BYTE_COUNT. */
  backupTooLarge: 'limitExceeded',
} as const;

export type ImportErrorReason = keyof typeof ERROR_CODES_BY_REASON;
export type ImportErrorCode = (typeof ERROR_CODES_BY_REASON)[ImportErrorReason];

/** The UI words its title from `code` and its second line from `reason`. `message` is technical. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly reason: ImportErrorReason;

  constructor(reason: ImportErrorReason, message: string) {
    super(message);
    this.name = 'ImportError';
    this.code = ERROR_CODES_BY_REASON[reason];
    this.reason = reason;
  }
}
