import { LRUCache } from 'lru-cache';

import type { AudioFileStore } from './audioFileStore';
import type { PlayerPool } from './playerPool';
import type { WavClip } from '../../audio/clips';

/** About 8 MB of files. */
const MAX_CACHED_DURATION_MS = 120_000;

interface Audition {
  /** Auditions with equal keys share one file. */
  cacheKey: string;
  volume: number;
  /** Resolves with null if `signal` aborts. */
  renderClip(signal: AbortSignal): Promise<WavClip | null>;
}

/** Plays one short clip at a time: a request replaces the previous one, even during its render. */
export interface AuditionPlayer {
  /** Resolves when the audition ends, is stopped or is replaced. */
  play(audition: Audition): Promise<void>;
  stop(): void;
  /** Stops, releases the players and deletes the files. */
  clear(): void;
}

export function createAuditionPlayer(
  players: PlayerPool,
  fileStore: AudioFileStore,
): AuditionPlayer {
  const urisByKey = new LRUCache<string, string>({
    maxSize: MAX_CACHED_DURATION_MS,
    dispose(uri) {
      players.unloadClip(uri);
      fileStore.deleteFile(uri);
    },
  });
  let renderController: AbortController | null = null;
  let playingUri: string | null = null;

  function stop(): void {
    renderController?.abort();
    if (playingUri !== null) players.stopClip(playingUri);
    playingUri = null;
  }

  async function playFile(uri: string, { cacheKey, volume }: Audition): Promise<void> {
    playingUri = uri;
    try {
      await players.startClip(uri, volume);
    } catch (error) {
      // The system may have purged the file, so the next request renders it again.
      urisByKey.delete(cacheKey);
      throw error;
    }
  }

  async function renderAndPlayClip(audition: Audition): Promise<void> {
    renderController = new AbortController();
    const { signal } = renderController;
    const clip = await audition.renderClip(signal);
    if (!clip || signal.aborted) return;
    const uri = fileStore.writeFile(clip.chunks);
    urisByKey.set(audition.cacheKey, uri, { size: Math.ceil(clip.durationMs) });
    await playFile(uri, audition);
  }

  return {
    play(audition) {
      stop();
      const uri = urisByKey.get(audition.cacheKey);
      return uri === undefined ? renderAndPlayClip(audition) : playFile(uri, audition);
    },
    stop,
    clear() {
      stop();
      urisByKey.clear();
    },
  };
}
