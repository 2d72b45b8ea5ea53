export function createFakeFileService() {
  const fileService = {
    /** Each file handed to the share sheet, as `{ name, mimeType, bytes }`. */
    sharedFiles: [],
    /** The `{ name, bytes }` that the picker returns. Null means that the user cancels. */
    nextPickedFile: null,

    async shareFile({ name, mimeType, writeContent }) {
      const chunks = [];
      await writeContent((chunk) => chunks.push(chunk.slice()));
      fileService.sharedFiles.push({
        name,
        mimeType,
        bytes: new Uint8Array(Buffer.concat(chunks)),
      });
    },

    async pickFile(assertByteCount) {
      if (fileService.nextPickedFile === null) return null;
      assertByteCount(fileService.nextPickedFile.bytes.length);
      return fileService.nextPickedFile;
    },
  };
  return fileService;
}
