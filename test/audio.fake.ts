import { createFakeClipPlayer, type FakeClipPlayer } from './clipPlayer.fake';
import { FRAME_INTERVAL_MS, type FakeClock } from './clock.fake';
import { decodeClip, nodeSampleLoader } from './support/audio';
import { FRAMES_PER_MS } from '../src/audio/wav';
import { AudioFileWriteError, type AudioFileStore } from '../src/services/audio/audioFileStore';
import type { AudioOutput, AudioSessionMode } from '../src/services/audio/audioOutput';
import { createAudioServices, type AudioServices } from '../src/services/audio/audioServices';
import type { Clock } from '../src/services/audio/clock';
import { systemClock } from '../src/services/audio/systemClock';

/** The real clock for Jest's fake timers. Jest has no idle callbacks and no frame rate. */
const jestClock: Clock = {
  ...systemClock,
  requestFrame: (callback) => systemClock.setTimeout(callback, FRAME_INTERVAL_MS),
  yieldToUi: async () => {},
};

/** The real mixer, samples and Synth over in-memory files and fake players. */
interface FakeAudio extends AudioServices {
  /** Tests assign these to change how the device behaves. */
  readonly device: {
    loadDurationMs: number;
    startLatencyMs: number;
    isDiskFull: boolean;
    maxPlayerCount: number;
  };
  /** The player of each `play` call, in call order, released ones included. */
  getStartedPlayers(): FakeClipPlayer[];
  /** Players that have not been released. */
  getLivePlayers(): FakeClipPlayer[];
  getPlayingPlayers(): FakeClipPlayer[];
  getPeakPlayerCount(): number;
  getFileCount(): number;
  getSessionMode(): AudioSessionMode | null;
}

export function createFakeAudio(clock: Clock | FakeClock = jestClock): FakeAudio {
  const device = { loadDurationMs: 0, startLatencyMs: 40, isDiskFull: false, maxPlayerCount: 15 };
  const chunksByUri = new Map<string, readonly Uint8Array[]>();
  const startedPlayers: FakeClipPlayer[] = [];
  let players: FakeClipPlayer[] = [];
  let writeCount = 0;
  let peakPlayerCount = 0;
  let sessionMode: AudioSessionMode | null = null;

  const getLivePlayers = () => players.filter((player) => player.releaseTimeMs === null);

  const fileStore: AudioFileStore = {
    writeFile(chunks) {
      if (device.isDiskFull) throw new AudioFileWriteError('ENOSPC');
      const uri = `file:///cache/audio/${++writeCount}.wav`;
      chunksByUri.set(uri, chunks);
      return uri;
    },
    deleteFile: (uri) => void chunksByUri.delete(uri),
  };

  const output: AudioOutput = {
    createClipPlayer(options) {
      const chunks = chunksByUri.get(options.uri);
      if (!chunks) throw new Error(`No file exists at ${options.uri}`);
      if (getLivePlayers().length >= device.maxPlayerCount) {
        throw new Error(`Player count exceeds maxPlayerCount ${device.maxPlayerCount}`);
      }
      const [, ...pcmChunks] = chunks;
      const pcmByteCount = pcmChunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
      const player = createFakeClipPlayer({
        ...options,
        durationMs: pcmByteCount / Int16Array.BYTES_PER_ELEMENT / FRAMES_PER_MS,
        loadDurationMs: device.loadDurationMs,
        getPcm: () => decodeClip(chunks),
        getTimeMs: clock.getTimeMs,
        getStartLatencyMs: () => device.startLatencyMs,
        scheduleEvent:
          'scheduleNativeEvent' in clock ? clock.scheduleNativeEvent : clock.setTimeout,
        onPlay: () => void startedPlayers.push(player),
      });
      players = [...getLivePlayers(), player];
      peakPlayerCount = Math.max(peakPlayerCount, players.length);
      return player;
    },
    async setSessionMode(mode) {
      sessionMode = mode;
    },
  };

  return {
    ...createAudioServices({ output, fileStore, sampleLoader: nodeSampleLoader, clock }),
    device,
    getStartedPlayers: () => [...startedPlayers],
    getLivePlayers,
    getPlayingPlayers: () => players.filter((player) => player.isPlaying),
    getPeakPlayerCount: () => peakPlayerCount,
    getFileCount: () => chunksByUri.size,
    getSessionMode: () => sessionMode,
  };
}
