import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MS_PER_HOUR } from '../../../utils/time';
import { expoFileService } from '../expoFileService';

// expo-file-system runs its own JavaScript over the in-memory native module of the Jest preset.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** The path characters that both `java.net.URI` and Foundation's `URL` accept. */
const VALID_FILE_URI_PATTERN = /^file:\/\/([\w\-.!~*'()/]|%[0-9A-F]{2})+$/;

function buildSharedFile(overrides = {}) {
  return {
    name: 'Song.mid',
    mimeType: 'audio/midi',
    writeContent: (writeChunk) => writeChunk(Uint8Array.of(1)),
    ...overrides,
  };
}

/** Returns the file that the share sheet received. */
async function shareFile(overrides = {}) {
  await expoFileService.shareFile(buildSharedFile(overrides));
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

function failAfterFirstChunk(writeChunk) {
  writeChunk(Uint8Array.of(1));
  throw new Error('Write failed');
}

function listExportedFiles() {
  const directories = new Directory(Paths.cache, 'exports').list();
  return directories.flatMap(({ uri }) => new Directory(uri).list());
}

/** Returns the file whose URI the picker reports. */
function mockPickedDocument(bytes) {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.mid');
  file.create({ intermediates: true });
  file.write(bytes);
  const assets = [{ name: 'F# 100%.mid', uri: file.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return file;
}

beforeEach(() => {
  jest.mocked(shareAsync).mockClear();
  Paths.cache.list().forEach((entry) => entry.delete());
});

describe('shareFile', () => {
  it('writes the chunks in order', async () => {
    const chunks = [Uint8Array.of(1, 2), Uint8Array.of(3)];
    const file = await shareFile({ writeContent: (writeChunk) => chunks.forEach(writeChunk) });
    expect([...file.bytesSync()]).toEqual([1, 2, 3]);
  });

  it.each(['F# minor.mid', '100%25.mid', 'Why?.mid', 'Café 🎹.mid', 'Take [2] ^_^ {x}.mid'])(
    'shares %s under a valid URI that decodes to its name',
    async (name) => {
      const file = await shareFile({ name });
      expect(file.uri).toMatch(VALID_FILE_URI_PATTERN);
      expect(file.name).toBe(name);
    },
  );

  it('passes the MIME type and the popover anchor', async () => {
    const anchor = { x: 16, y: 500, width: 358, height: 52 };
    await expoFileService.shareFile(buildSharedFile(), anchor);
    expect(jest.mocked(shareAsync).mock.lastCall[1]).toMatchObject({
      mimeType: 'audio/midi',
      anchor,
    });
  });

  it('writes concurrent exports of one name to separate files', async () => {
    await Promise.all([shareFile(), shareFile()]);
    expect(listExportedFiles()).toHaveLength(2);
  });

  it('keeps an export for 24 hours', async () => {
    const earlierFile = await shareFile();
    jest.advanceTimersByTime(24 * MS_PER_HOUR);
    await shareFile();
    expect(earlierFile.exists).toBe(true);
  });

  it('deletes an export older than 24 hours', async () => {
    const earlierFile = await shareFile();
    jest.advanceTimersByTime(25 * MS_PER_HOUR);
    await shareFile();
    expect(earlierFile.exists).toBe(false);
  });

  it('deletes a partly written file without sharing it', async () => {
    await expect(shareFile({ writeContent: failAfterFirstChunk })).rejects.toThrow('Write failed');
    expect(listExportedFiles()).toHaveLength(0);
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('rejects when the share sheet cannot open', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share request is pending'));
    await expect(shareFile()).rejects.toThrow('Another share request is pending');
  });

  it('rejects with diskFull when a write fails with no space left', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(0);
    const result = shareFile({ writeContent: failAfterFirstChunk });
    await expect(result).rejects.toMatchObject({ code: 'diskFull' });
  });
});

describe('pickFile', () => {
  function refuseByteCount(byteCount) {
    throw new RangeError(`byteCount ${byteCount} exceeds 0`);
  }

  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await expoFileService.pickFile(jest.fn())).toBeNull();
  });

  it('returns the original name and the bytes', async () => {
    const bytes = Uint8Array.of(1, 2, 3);
    mockPickedDocument(bytes);
    expect(await expoFileService.pickFile(jest.fn())).toEqual({ name: 'F# 100%.mid', bytes });
  });

  it('requests a copy only on iOS', async () => {
    mockPickedDocument(Uint8Array.of(1));
    await expoFileService.pickFile(jest.fn());
    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: '*/*',
      copyToCacheDirectory: Platform.OS === 'ios',
    });
  });

  it("deletes the iOS copy and never the user's Android document", async () => {
    const file = mockPickedDocument(Uint8Array.of(1));
    await expoFileService.pickFile(jest.fn());
    expect(file.exists).toBe(Platform.OS === 'android');
  });

  it('does not read a refused file', async () => {
    mockPickedDocument(Uint8Array.of(1, 2, 3));
    const readBytes = jest.spyOn(File.prototype, 'bytes');
    await expect(expoFileService.pickFile(refuseByteCount)).rejects.toThrow('byteCount 3');
    expect(readBytes).not.toHaveBeenCalled();
  });
});
