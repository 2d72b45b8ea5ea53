export interface SharedFile {
  /** Includes the extension, and contains no character that is unsafe in a file name. */
  name: string;
  mimeType: string;
  /** Produces the content by calling `writeChunk` in order, so a large file is never in memory. */
  writeContent: (writeChunk: (chunk: Uint8Array) => void) => void | Promise<void>;
}

/** The rectangle, in window coordinates, at which an iPad's share popover points. */
export interface ShareAnchor {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface FileService {
  /**
   * Writes the file and opens the system share sheet. Also resolves when the user cancels.
   * Rejects, and shares nothing, when `file.writeContent` fails.
   */
  shareFile(file: SharedFile, anchor?: ShareAnchor): Promise<void>;
  /**
   * Resolves with null when the user cancels. `assertByteCount` is called before the file is read,
   * and throws to refuse it.
   */
  pickFile(assertByteCount: (byteCount: number) => void): Promise<PickedFile | null>;
}
