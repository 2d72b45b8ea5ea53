type StorageErrorCode = 'cannotOpen' | 'newerVersion' | 'diskFull' | 'statementFailed';

/** expo-sqlite exposes SQLITE_FULL only through SQLite's message. */
const DISK_FULL_MESSAGE = 'database or disk is full';

export class StorageError extends Error {
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'StorageError';
    this.code = code;
  }
}

/** The result has code `diskFull` when `cause` reports a full disk, and `defaultCode` otherwise. */
export function wrapStorageError(cause: unknown, defaultCode: StorageErrorCode): StorageError {
  const message = cause instanceof Error ? cause.message : String(cause);
  const code = message.includes(DISK_FULL_MESSAGE) ? 'diskFull' : defaultCode;
  return new StorageError(code, message, { cause });
}
