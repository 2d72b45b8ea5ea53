export interface SharedFile {
  /** Includes the extension, and contains no character that is unsafe in a file name. */
  name: string;
  mimeType: string;
  /** Produces the content by calling `writeChunk` in order, so a large file is never in memory. */
  writeContent: (writeChunk: (chunk: Uint8Array) => void) => void | Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileService {
  /** Writes the file and opens the system share sheet. Also resolves when the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
