export type ClipEvent =
  /** Repeats every `statusIntervalMs` while playing, also when JavaScript timers are suspended. */
  | { type: 'playing' }
  | { type: 'finished' }
  /** A pause that the app did not request: a call, an unplug or the lock screen. */
  | { type: 'interrupted' }
  | { type: 'failed'; error: Error };

export interface ClipPlayerOptions {
  uri: string;
  isLooping: boolean;
  statusIntervalMs: number;
  onEvent(event: ClipEvent): void;
}

/** One native media player, created paused at position 0. */
export interface ClipPlayer {
  /** Resolves when the audio at the current position is buffered. A failed load is an event. */
  waitUntilLoaded(): Promise<void>;
  play(): void;
  pause(): void;
  seekTo(positionMs: number): Promise<void>;
  /** `volume` is a linear gain from 0 to 1. */
  setVolume(volume: number): void;
  getPositionMs(): number;
  /** Also keeps Android from suspending background playback. */
  showOnLockScreen(title: string): void;
  /** Stops the sound and the events. No other method can be called afterwards. */
  release(): void;
}

/** `exclusive` pauses the audio of other apps and lets them interrupt this one. */
export type AudioSessionMode = 'mixed' | 'exclusive';

export interface AudioOutput {
  createClipPlayer(options: ClipPlayerOptions): ClipPlayer;
  setSessionMode(mode: AudioSessionMode): Promise<void>;
}
