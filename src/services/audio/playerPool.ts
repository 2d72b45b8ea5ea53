import type { AudioOutput } from './audioOutput';
import { createClipVoice, type ClipVoice } from './clipVoice';
import type { Clock } from './clock';

/** A bounded set of players for short clips, at most one per file. */
export interface PlayerPool {
  /** Creates a paused player for `uri`, unless the pool is full. */
  preloadClip(uri: string): void;
  /** Evicts a player on a miss in a full pool. Settles as `ClipVoice.start` does. */
  startClip(uri: string, volume: number): Promise<void>;
  stopClip(uri: string): void;
  unloadClip(uri: string): void;
  unloadAllClips(): void;
  setCapacity(playerCount: number): void;
}

export function createPlayerPool(
  output: AudioOutput,
  clock: Clock,
  initialCapacity: number,
): PlayerPool {
  // Iteration order is least recently started first.
  const voicesByUri = new Map<string, ClipVoice>();
  let capacity = initialCapacity;

  function evictVoices(maxVoiceCount: number): void {
    while (voicesByUri.size > maxVoiceCount) {
      const voices = [...voicesByUri.values()];
      const evictedVoice = voices.find((voice) => !voice.isPlaying()) ?? voices[0];
      evictedVoice.release();
    }
  }

  function createVoice(uri: string): ClipVoice {
    evictVoices(capacity - 1);
    return createClipVoice({ output, clock, uri, onRelease: () => voicesByUri.delete(uri) });
  }

  return {
    preloadClip(uri) {
      if (voicesByUri.has(uri) || voicesByUri.size >= capacity) return;
      voicesByUri.set(uri, createVoice(uri));
    },
    async startClip(uri, volume) {
      const voice = voicesByUri.get(uri) ?? createVoice(uri);
      voicesByUri.delete(uri);
      voicesByUri.set(uri, voice);
      try {
        await voice.start(volume);
      } catch (error) {
        voice.release();
        throw error;
      }
    },
    stopClip: (uri) => voicesByUri.get(uri)?.stop(),
    unloadClip: (uri) => voicesByUri.get(uri)?.release(),
    unloadAllClips: () => evictVoices(0),
    setCapacity(playerCount) {
      capacity = playerCount;
      evictVoices(capacity);
    },
  };
}
