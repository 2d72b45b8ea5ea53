/** Temporary WAV files for the players. */
export interface AudioFileStore {
  /** Returns the URI of a new file, or throws `AudioFileWriteError` and leaves no file. */
  writeFile(chunks: readonly Uint8Array[]): string;
  deleteFile(uri: string): void;
}

/** The usual cause is a full disk. */
export class AudioFileWriteError extends Error {
  constructor(cause: unknown) {
    super(`Writing a temporary audio file failed: ${String(cause)}`, { cause });
    this.name = 'AudioFileWriteError';
  }
}
