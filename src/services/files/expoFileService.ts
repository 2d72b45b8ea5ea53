import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService, PickedFile, SharedFile } from './files';

async function shareFile({ name, mimeType, writeContent }: SharedFile): Promise<void> {
  const file = new File(new Directory(Paths.cache, 'exports'), name);
  file.create({ intermediates: true, overwrite: true });
  const fileHandle = file.open();
  try {
    await writeContent((chunk) => fileHandle.writeBytes(chunk));
  } finally {
    fileHandle.close();
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

async function pickFile(): Promise<PickedFile | null> {
  // Chord presets have no registered MIME type, so the format is detected from the bytes.
  const result = await getDocumentAsync({ type: '*/*' });
  if (result.canceled) return null;
  const [{ name, uri }] = result.assets;
  const file = new File(uri);
  return { name, byteCount: file.size, readBytes: () => file.bytes() };
}

export const expoFileService: FileService = { shareFile, pickFile };
