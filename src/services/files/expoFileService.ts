import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService, SharedFile } from './files';
import { StorageError } from '../../database/storageError';
import { BYTES_PER_MEGABYTE } from '../../types/limits';
import { createId } from '../../utils/createId';
import { MS_PER_DAY } from '../../utils/time';

/** On Android, the receiving app can read a file long after `shareAsync` resolves. */
const EXPORT_RETENTION_MS = MS_PER_DAY;
/** iOS localizes write errors, so a full disk is detected from the free space. */
const MIN_FREE_BYTE_COUNT = BYTES_PER_MEGABYTE;

/** Each export has its own directory, `<time in ms>-<ID>`, so it never replaces an earlier one. */
function createExportUri(exportsDirectory: Directory, name: string): string {
  const directoryUri = Paths.join(exportsDirectory, `${Date.now()}-${createId()}`);
  // `Paths.join` does not escape `[`, `]` or `^`, which Android's `URI.create` rejects.
  return `${directoryUri}/${encodeURIComponent(name)}`;
}

function deleteExpiredExports(exportsDirectory: Directory): void {
  if (!exportsDirectory.exists) return;
  for (const directory of exportsDirectory.list()) {
    const ageMs = Date.now() - Number.parseInt(directory.name, 10);
    if (ageMs > EXPORT_RETENTION_MS) directory.delete();
  }
}

async function writeFile(file: File, writeContent: SharedFile['writeContent']): Promise<void> {
  file.create({ intermediates: true });
  const fileHandle = file.open();
  try {
    await writeContent((chunk) => fileHandle.writeBytes(chunk));
  } finally {
    fileHandle.close();
  }
}

export const expoFileService: FileService = {
  async shareFile({ name, mimeType, writeContent }, anchor) {
    const exportsDirectory = new Directory(Paths.cache, 'exports');
    deleteExpiredExports(exportsDirectory);
    const file = new File(createExportUri(exportsDirectory, name));
    try {
      await writeFile(file, writeContent);
      await shareAsync(file.uri, { mimeType, dialogTitle: name, anchor });
    } catch (cause) {
      const isDiskFull = Paths.availableDiskSpace < MIN_FREE_BYTE_COUNT;
      if (file.exists) file.delete();
      if (!isDiskFull) throw cause;
      throw new StorageError('diskFull', `No disk space to write ${file.uri}`, { cause });
    }
  },

  async pickFile(assertByteCount) {
    // Android would copy a file of any size on its main thread, and can read the original instead.
    const isCopy = Platform.OS === 'ios';
    // Chord presets have no registered MIME type, so the format is detected from the bytes.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: isCopy });
    if (result.canceled) return null;
    const [{ name, uri }] = result.assets;
    const file = new File(uri);
    try {
      assertByteCount(file.size);
      return { name, bytes: await file.bytes() };
    } finally {
      if (isCopy) file.delete();
    }
  },
};
