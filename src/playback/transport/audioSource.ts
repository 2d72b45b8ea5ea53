import { AbortError, throwIfAborted } from './abort';
import type { Poller } from './poller';
import type { Program } from './program';
import { createSilentClip, type WavClip } from '../../audio/clips';
import type { Mixer } from '../../audio/mixer';
import type { RenderOptions } from '../../audio/streamTimeline';
import { getMsPerTick } from '../../music/timing';
import type { ClipEvent, ClipPlayer } from '../../services/audio/audioOutput';
import type { AudioServices } from '../../services/audio/audioServices';

export const STATUS_INTERVAL_MS = 250;
const START_TIMEOUT_MS = 5000;
/** Android rounds a seek to whole milliseconds, which must not count as playback. */
const MIN_ADVANCE_MS = 1;

export interface SourceContext {
  audio: AudioServices;
  poller: Poller;
  /** Aborts when playback ends, which releases every source. */
  signal: AbortSignal;
  lockScreenTitle: string;
  onPlayerEvent(event: ClipEvent): void;
}

/** The file and the player of one program. */
export interface AudioSource {
  program: Program;
  /** Also waits for buffering, so that a measured start latency never includes load time. */
  seekToTick(songTick: number): Promise<void>;
  play(): void;
  /** Waits for the position to advance, and returns the time at which the seek position sounded. */
  measureStartTimeMs(): Promise<number>;
  /** Fractional. In a loop it runs past the range until the file, which has many passes, wraps. */
  readSongTick(): number;
  isFinished(): boolean;
  release(): void;
}

async function renderProgram(
  mixer: Mixer,
  program: Program,
  options: RenderOptions,
): Promise<WavClip | null> {
  const { arrangement, range, isAudible, isLooping } = program;
  if (!isAudible) return createSilentClip();
  return isLooping
    ? mixer.renderLoop(arrangement, range, options)
    : mixer.renderSong(arrangement, range, options);
}

function createAudioSource(context: SourceContext, program: Program, uri: string): AudioSource {
  const { audio, poller, signal } = context;
  const msPerTick = getMsPerTick(program.arrangement);
  let seekPositionMs = 0;
  let isFinished = false;
  let isReleased = false;

  const player: ClipPlayer = audio.output.createClipPlayer({
    uri,
    isLooping: program.isLooping || !program.isAudible,
    statusIntervalMs: STATUS_INTERVAL_MS,
    onEvent(event) {
      isFinished ||= event.type === 'finished';
      context.onPlayerEvent(event);
    },
  });
  signal.addEventListener('abort', release);

  function release(): void {
    if (isReleased) return;
    isReleased = true;
    signal.removeEventListener('abort', release);
    player.release();
    audio.fileStore.deleteFile(uri);
  }

  function getPlayedMs(): number {
    return player.getPositionMs() - seekPositionMs;
  }

  return {
    program,
    async seekToTick(songTick) {
      if (!program.isAudible) return;
      await player.waitUntilLoaded();
      const positionMs = (songTick - program.range.startTick) * msPerTick;
      if (positionMs === seekPositionMs) return;
      seekPositionMs = positionMs;
      await player.seekTo(positionMs);
      // On Android a seek resolves before the player has buffered the new position.
      await player.waitUntilLoaded();
    },
    play() {
      throwIfAborted(signal);
      player.play();
      player.showOnLockScreen(context.lockScreenTitle);
    },
    async measureStartTimeMs() {
      const deadlineMs = audio.clock.getTimeMs() + START_TIMEOUT_MS;
      const hasAdvanced = (): boolean => getPlayedMs() > MIN_ADVANCE_MS;
      await poller.waitUntil(() => hasAdvanced() || audio.clock.getTimeMs() > deadlineMs);
      const playedMs = getPlayedMs();
      if (playedMs <= MIN_ADVANCE_MS) {
        throw new Error(`Player position did not advance within ${START_TIMEOUT_MS} ms for ${uri}`);
      }
      return audio.clock.getTimeMs() - playedMs;
    },
    readSongTick: () => program.range.startTick + player.getPositionMs() / msPerTick,
    isFinished: () => isFinished,
    release,
  };
}

/** Mixes `program`, writes its file and loads it into a paused player. */
export async function loadAudioSource(
  context: SourceContext,
  program: Program,
  options: RenderOptions,
): Promise<AudioSource> {
  const { mixer, fileStore } = context.audio;
  const clip = await renderProgram(mixer, program, options);
  if (!clip || context.signal.aborted) throw new AbortError();
  const uri = fileStore.writeFile(clip.chunks);
  try {
    return createAudioSource(context, program, uri);
  } catch (error) {
    fileStore.deleteFile(uri);
    throw error;
  }
}
