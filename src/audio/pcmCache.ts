import { LRUCache } from 'lru-cache';

import { BYTES_PER_MEGABYTE } from '../types/limits';

/** Holds a 10-minute file in which no bar repeats. */
const MAX_BAR_CACHE_BYTE_COUNT = 38 * BYTES_PER_MEGABYTE;
const MAX_DRUM_CACHE_BYTE_COUNT = 2 * BYTES_PER_MEGABYTE;
const MAX_NOTE_CACHE_BYTE_COUNT = 8 * BYTES_PER_MEGABYTE;

export interface PcmCache<Pcm = Int16Array> {
  get(key: string): Pcm | undefined;
  set(key: string, pcm: Pcm): void;
  /** Total byte count of the entries. */
  readonly calculatedSize: number;
}

export interface MixerCaches {
  barCache: PcmCache;
  /** The drums of a bar before limiting, which bars with different chords share. */
  drumBarCache: PcmCache<Float32Array>;
  /** Samples resampled to the pitch of a note. */
  noteCache: PcmCache;
}

function createPcmCache<Pcm extends ArrayBufferView>(maxByteCount: number): PcmCache<Pcm> {
  return new LRUCache<string, Pcm>({
    maxSize: maxByteCount,
    sizeCalculation: (pcm, key) => pcm.byteLength + key.length,
  });
}

export function createMixerCaches(): MixerCaches {
  return {
    barCache: createPcmCache(MAX_BAR_CACHE_BYTE_COUNT),
    drumBarCache: createPcmCache(MAX_DRUM_CACHE_BYTE_COUNT),
    noteCache: createPcmCache(MAX_NOTE_CACHE_BYTE_COUNT),
  };
}
