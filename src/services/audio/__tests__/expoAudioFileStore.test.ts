import { Directory, File } from 'expo-file-system';

import { AudioFileWriteError } from '../audioFileStore';
import { createExpoAudioFileStore } from '../expoAudioFileStore';

jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  Paths: { cache: 'file:///cache' },
}));

const CHUNKS = [Uint8Array.of(1, 2), Uint8Array.of(3)];

function createFileStore() {
  const handle = { writeBytes: jest.fn(), close: jest.fn() };
  const file = { exists: true, create: jest.fn(), delete: jest.fn(), open: () => handle };
  const directory = { exists: true, delete: jest.fn() };
  (File as unknown as jest.Mock).mockReturnValue(file);
  (Directory as unknown as jest.Mock).mockReturnValue(directory);
  return { fileStore: createExpoAudioFileStore(), directory, file, handle };
}

describe('createExpoAudioFileStore', () => {
  it('deletes cache/audio at launch', () => {
    const { directory } = createFileStore();
    expect(Directory).toHaveBeenLastCalledWith('file:///cache', 'audio');
    expect(directory.delete).toHaveBeenCalled();
  });

  it('writes the chunks in order', () => {
    const { fileStore, handle } = createFileStore();
    fileStore.writeFile(CHUNKS);
    expect(handle.writeBytes.mock.calls.flat()).toEqual(CHUNKS);
  });

  it('closes and deletes a partly written file', () => {
    const { fileStore, file, handle } = createFileStore();
    handle.writeBytes.mockImplementation(() => {
      throw new Error('ENOSPC');
    });
    expect(() => fileStore.writeFile(CHUNKS)).toThrow(AudioFileWriteError);
    expect(handle.close).toHaveBeenCalled();
    expect(file.delete).toHaveBeenCalled();
  });
});
