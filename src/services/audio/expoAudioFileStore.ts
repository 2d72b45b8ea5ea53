import { Directory, File, Paths } from 'expo-file-system';

import { AudioFileWriteError, type AudioFileStore } from './audioFileStore';
import { createId } from '../../utils/createId';

// expo-asset keeps the samples in the cache root on Android, so only a subdirectory can be cleaned.
const DIRECTORY_NAME = 'audio';

/** The system can purge the cache at any time. A leftover entry is deleted at the next launch. */
function deleteCacheEntry(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    console.warn(`Deleting ${entry.uri} failed`, error);
  }
}

function writeChunks(file: File, chunks: readonly Uint8Array[]): void {
  file.create({ intermediates: true });
  const handle = file.open();
  try {
    chunks.forEach((chunk) => handle.writeBytes(chunk));
  } finally {
    handle.close();
  }
}

/** Deletes the files that the previous launch left behind. */
export function createExpoAudioFileStore(): AudioFileStore {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  deleteCacheEntry(directory);

  return {
    writeFile(chunks) {
      const file = new File(directory, `${createId()}.wav`);
      try {
        writeChunks(file, chunks);
      } catch (error) {
        deleteCacheEntry(file);
        throw new AudioFileWriteError(error);
      }
      return file.uri;
    },
    deleteFile: (uri) => deleteCacheEntry(new File(uri)),
  };
}
