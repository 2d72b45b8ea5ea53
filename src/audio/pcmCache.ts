import { LRUCache } from 'lru-cache';

import { BYTES_PER_MEGABYTE } from '../types/limits';

/** Holds a 10-minute file in which no bar repeats. */
const MAX_BAR_CACHE_BYTE_COUNT = 38 * BYTES_PER_MEGABYTE;
const MAX_NOTE_CACHE_BYTE_COUNT = 8 * BYTES_PER_MEGABYTE;

export interface PcmCache {
  get(key: string): Int16Array | undefined;
  set(key: string, pcm: Int16Array): void;
  /** Total byte count of the entries. */
  readonly calculatedSize: number;
}

export interface MixerCaches {
  barCache: PcmCache;
  /** Samples resampled to the pitch of a note. */
  noteCache: PcmCache;
}

function createPcmCache(maxByteCount: number): PcmCache {
  return new LRUCache<string, Int16Array>({
    maxSize: maxByteCount,
    sizeCalculation: (pcm, key) => pcm.byteLength + key.length,
  });
}

export function createMixerCaches(): MixerCaches {
  return {
    barCache: createPcmCache(MAX_BAR_CACHE_BYTE_COUNT),
    noteCache: createPcmCache(MAX_NOTE_CACHE_BYTE_COUNT),
  };
}
