import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

import type { AudioOutput, ClipPlayer, ClipPlayerOptions } from './audioOutput';
import { MS_PER_SECOND } from '../../utils/time';

function isAtEnd({ loop, currentTime, duration }: AudioStatus): boolean {
  return !loop && currentTime >= duration;
}

function createClipPlayer(options: ClipPlayerOptions): ClipPlayer {
  const { uri, isLooping, statusIntervalMs, onEvent } = options;
  const player = createAudioPlayer(
    { uri },
    { updateInterval: statusIntervalMs, keepAudioSessionActive: true },
  );
  if (isLooping) player.loop = true;
  let state: 'paused' | 'starting' | 'playing' = 'paused';
  const loadCallbacks: (() => void)[] = [];

  function handleStatus(status: AudioStatus): void {
    if (status.error) {
      onEvent({ type: 'failed', error: new Error(`Player for ${uri} failed: ${status.error}`) });
      return;
    }
    if (status.isLoaded) loadCallbacks.splice(0).forEach((callback) => callback());
    if (state === 'paused') return;

    if (status.didJustFinish) {
      state = 'paused';
      onEvent({ type: 'finished' });
    } else if (status.playing) {
      state = 'playing';
      onEvent({ type: 'playing' });
    } else if (state === 'playing' && isPausedNow()) {
      state = 'paused';
      // The pause at the end of the file can be reported before `didJustFinish`.
      onEvent({ type: isAtEnd(status) ? 'finished' : 'interrupted' });
    }
  }

  // A status can be stale, and a seek or a loop restart also reports `playing: false`.
  function isPausedNow(): boolean {
    return player.paused && !player.isBuffering;
  }

  const subscription = player.addListener('playbackStatusUpdate', handleStatus);

  return {
    async waitUntilLoaded() {
      if (!player.isLoaded) await new Promise<void>((resolve) => loadCallbacks.push(resolve));
    },
    play() {
      state = 'starting';
      player.play();
    },
    pause() {
      state = 'paused';
      player.pause();
    },
    // The iOS seek tolerance is infinite unless both values are passed.
    seekTo: (positionMs) => player.seekTo(positionMs / MS_PER_SECOND, 0, 0),
    setVolume(volume) {
      player.volume = volume;
    },
    getPositionMs: () => player.currentTime * MS_PER_SECOND,
    // `isLiveStream` hides the seek bar, which would move the audio away from the MIDI schedule.
    showOnLockScreen: (title) =>
      player.setActiveForLockScreen(true, { title }, { isLiveStream: true }),
    release() {
      subscription.remove();
      // Android abandons audio focus when a player pauses, but not when it is released.
      if (state !== 'paused') player.pause();
      // `remove` only unregisters the player; `release` frees it.
      player.remove();
      player.release();
    },
  };
}

export const expoAudioOutput: AudioOutput = {
  createClipPlayer,
  setSessionMode: (mode) =>
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: mode === 'exclusive' ? 'doNotMix' : 'mixWithOthers',
    }),
};
