import type { Mixer } from '../../audio/mixer';
import type { RenderOptions } from '../../audio/streamTimeline';
import { formatChordSheet } from '../../formats/chordSheet';
import { getSafeFileName } from '../../formats/fileName';
import { exportSongMidi } from '../../formats/midi/exportSongMidi';
import { arrangeSong } from '../../music/arrangement/arrangeSong';
import type { SharedFile } from '../../services/files/files';
import type { Song } from '../../types/song';
import type { VoicingsById } from '../../types/voicing';

export function createMidiExport(song: Song, voicingsById: VoicingsById): SharedFile {
  return {
    name: getSafeFileName(song.name, 'mid'),
    mimeType: 'audio/midi',
    writeContent: (writeChunk) => writeChunk(exportSongMidi(song, voicingsById)),
  };
}

export function createChordSheetExport(song: Song, voicingsById: VoicingsById): SharedFile {
  return {
    name: getSafeFileName(song.name, 'txt'),
    mimeType: 'text/plain',
    writeContent: (writeChunk) =>
      writeChunk(new TextEncoder().encode(formatChordSheet(song, voicingsById))),
  };
}

/** Writing rejects when `options.signal` aborts, so a partial file is never shared. */
export function createAudioExport(
  song: Song,
  voicingsById: VoicingsById,
  mixer: Mixer,
  options: RenderOptions,
): SharedFile {
  return {
    name: getSafeFileName(song.name, 'wav'),
    mimeType: 'audio/wav',
    async writeContent(writeChunk) {
      const arrangement = arrangeSong(song, voicingsById);
      const isComplete = await mixer.streamSong(arrangement, writeChunk, options);
      if (!isComplete) throw new Error(`Audio export of song ${song.id} was aborted`);
    },
  };
}
