import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '../src/services/files/files';

/** Downloads a file in place of the share sheet. */
export const browserFileService: FileService = {
  async shareFile({ name, mimeType, writeContent }) {
    const chunks: BlobPart[] = [];
    await writeContent((chunk) => chunks.push(chunk.slice()));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile(assertByteCount) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    if (!file) return null;
    assertByteCount(file.size);
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
};
