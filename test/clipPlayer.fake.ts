import type { ClipPlayer, ClipPlayerOptions } from '../src/services/audio/audioOutput';
import type { CancelTimer, Clock } from '../src/services/audio/clock';

/** One `play` call. */
interface ClipStart {
  /** When the sound began: the call's time plus any buffering and the start latency. */
  timeMs: number;
  positionMs: number;
  volume: number;
}

export interface FakeClipPlayer extends ClipPlayer {
  readonly uri: string;
  readonly isLooping: boolean;
  readonly durationMs: number;
  readonly starts: ClipStart[];
  volume: number;
  lockScreenTitle: string | null;
  isPlaying: boolean;
  releaseTimeMs: number | null;
  /** The samples of the file that the player was given. */
  getPcm(): Int16Array;
  /** Pauses without a request, as a phone call does. */
  interrupt(): void;
  fail(): void;
  /** Moves the position without a seek: negative for a dropout. */
  shiftPosition(offsetMs: number): void;
}

interface FakeClipPlayerOptions extends ClipPlayerOptions {
  durationMs: number;
  /** Buffering time after creation and after each seek. */
  loadDurationMs: number;
  getPcm(): Int16Array;
  getTimeMs: Clock['getTimeMs'];
  getStartLatencyMs(): number;
  scheduleEvent: Clock['setTimeout'];
  onPlay(): void;
}

export function createFakeClipPlayer(options: FakeClipPlayerOptions): FakeClipPlayer {
  const { uri, isLooping, durationMs, statusIntervalMs, getTimeMs, onEvent } = options;
  let anchor = { timeMs: 0, positionMs: 0 };
  let loadedTimeMs = getTimeMs() + options.loadDurationMs;
  let cancelStatus: CancelTimer | undefined;

  function getPositionMs() {
    const elapsedMs = player.isPlaying ? Math.max(getTimeMs() - anchor.timeMs, 0) : 0;
    const positionMs = anchor.positionMs + elapsedMs;
    return isLooping ? positionMs % durationMs : Math.min(positionMs, durationMs);
  }

  function getEndTimeMs() {
    return isLooping ? Infinity : anchor.timeMs + durationMs - anchor.positionMs;
  }

  function scheduleStatus() {
    const delayMs = Math.min(statusIntervalMs, Math.ceil(getEndTimeMs() - getTimeMs()));
    cancelStatus = options.scheduleEvent(emitStatus, delayMs);
  }

  function emitStatus() {
    const isFinished = getTimeMs() >= getEndTimeMs();
    if (isFinished) stopPlayback();
    else scheduleStatus();
    onEvent({ type: isFinished ? 'finished' : 'playing' });
  }

  function stopPlayback() {
    anchor = { timeMs: getTimeMs(), positionMs: getPositionMs() };
    player.isPlaying = false;
    cancelStatus?.();
  }

  function assertNotReleased() {
    if (player.releaseTimeMs !== null) throw new Error(`Player for ${uri} was used after release`);
  }

  const player: FakeClipPlayer = {
    uri,
    isLooping,
    durationMs,
    starts: [],
    volume: 1,
    lockScreenTitle: null,
    isPlaying: false,
    releaseTimeMs: null,
    getPcm: options.getPcm,

    async waitUntilLoaded() {
      assertNotReleased();
      const delayMs = loadedTimeMs - getTimeMs();
      if (delayMs > 0)
        await new Promise<void>((resolve) => options.scheduleEvent(resolve, delayMs));
    },
    play() {
      assertNotReleased();
      stopPlayback();
      anchor.timeMs = Math.max(anchor.timeMs, loadedTimeMs) + options.getStartLatencyMs();
      player.isPlaying = true;
      player.starts.push({ ...anchor, volume: player.volume });
      scheduleStatus();
      options.onPlay();
    },
    pause() {
      assertNotReleased();
      stopPlayback();
    },
    async seekTo(positionMs) {
      assertNotReleased();
      await Promise.resolve();
      loadedTimeMs = getTimeMs() + options.loadDurationMs;
      anchor = { timeMs: loadedTimeMs, positionMs };
    },
    setVolume(volume) {
      assertNotReleased();
      player.volume = volume;
    },
    getPositionMs() {
      assertNotReleased();
      return getPositionMs();
    },
    showOnLockScreen(title) {
      assertNotReleased();
      player.lockScreenTitle = title;
    },
    release() {
      assertNotReleased();
      stopPlayback();
      player.releaseTimeMs = getTimeMs();
    },

    interrupt() {
      stopPlayback();
      onEvent({ type: 'interrupted' });
    },
    fail() {
      stopPlayback();
      onEvent({ type: 'failed', error: new Error(`Decoder error for ${uri}`) });
    },
    shiftPosition(offsetMs) {
      anchor.positionMs += offsetMs;
    },
  };
  return player;
}
