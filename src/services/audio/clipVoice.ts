import type { AudioOutput, ClipEvent } from './audioOutput';
import type { CancelTimer, Clock } from './clock';

const STATUS_INTERVAL_MS = 5000;
const FADE_FRAME_COUNT = 3;

/** A player that restarts, fades out and rewinds one short clip. */
export interface ClipVoice {
  /** Synchronous while idle. Resolves when the clip ends, is stopped or is started again. */
  start(volume: number): Promise<void>;
  stop(): void;
  isPlaying(): boolean;
  release(): void;
}

interface ClipVoiceOptions {
  output: AudioOutput;
  clock: Clock;
  uri: string;
  /** Called after `release`, which an interruption or a player error also triggers. */
  onRelease(): void;
}

export function createClipVoice({ output, clock, uri, onRelease }: ClipVoiceOptions): ClipVoice {
  // `idle` is paused at position 0; `stopping` covers the fade and the rewind.
  let state: 'idle' | 'playing' | 'stopping' | 'released' = 'idle';
  let transitionCount = 0;
  let volume = 1;
  let cancelFade: CancelTimer | null = null;
  let completion: { resolve(): void; reject(error: unknown): void } | null = null;

  const player = output.createClipPlayer({
    uri,
    isLooping: false,
    statusIntervalMs: STATUS_INTERVAL_MS,
    onEvent: handleEvent,
  });

  function handleEvent(event: ClipEvent): void {
    if (event.type === 'finished') rewindPlayer();
    // An interrupted player would resume by itself when the interruption ends.
    else if (event.type === 'interrupted') release();
    else if (event.type === 'failed') handleFailure(event.error);
  }

  function enterState(nextState: typeof state): void {
    state = nextState;
    transitionCount += 1;
    cancelFade?.();
    completion?.resolve();
  }

  /** Skips `onSeeked` when the state changes during the seek. */
  function seekToStart(onSeeked: () => void): void {
    const expectedTransitionCount = transitionCount;
    player
      .seekTo(0)
      .then(() => {
        if (transitionCount === expectedTransitionCount) onSeeked();
      })
      .catch(handleFailure);
  }

  function rewindPlayer(): void {
    enterState('stopping');
    // Android does not pause a finished player, so seeking it would replay the clip.
    player.pause();
    seekToStart(() => enterState('idle'));
  }

  function fadeOut(remainingFrameCount: number): void {
    if (remainingFrameCount === 0) {
      rewindPlayer();
      return;
    }
    player.setVolume((volume * (remainingFrameCount - 1)) / FADE_FRAME_COUNT);
    cancelFade = clock.requestFrame(() => fadeOut(remainingFrameCount - 1));
  }

  function handleFailure(error: unknown): void {
    completion?.reject(error);
    release();
  }

  function release(): void {
    if (state === 'released') return;
    enterState('released');
    player.release();
    onRelease();
  }

  return {
    start: (startVolume) =>
      new Promise((resolve, reject) => {
        const wasIdle = state === 'idle';
        enterState('playing');
        completion = { resolve, reject };
        volume = startVolume;
        player.setVolume(volume);
        if (wasIdle) player.play();
        else seekToStart(player.play);
      }),
    stop() {
      if (state !== 'playing') return;
      enterState('stopping');
      fadeOut(FADE_FRAME_COUNT);
    },
    isPlaying: () => state === 'playing',
    release,
  };
}
