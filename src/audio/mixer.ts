import { planBars } from './barPlans';
import { type ChordClipRequest, mixChordClip, type WavClip } from './clips';
import { type BarContext, mixBar } from './mixBar';
import { createMixerCaches, type MixerCaches } from './pcmCache';
import { createSampleBank, type SampleLoader } from './sampleBank';
import { type ChunkWriter, type RenderOptions, streamTimeline } from './streamTimeline';
import { createLoopTimeline, createSongTimeline, limitToFileDuration } from './timeline';
import type { Arrangement, TickRange } from '../types/arrangement';

const TIME_SLICE_MS = 8;

export interface MixerDependencies {
  sampleLoader: SampleLoader;
  /** Resolves after pending touches and frames have been handled. */
  yieldToUi(): Promise<void>;
  /** Monotonic clock. */
  getTimeMs(): number;
}

/** `chunks` is the header, one chunk per bar and, unless the clip loops, the last release tails. */
interface SongClip extends WavClip {
  /** The ticks of one pass. The file's first frame is `range.startTick`. */
  range: TickRange;
  /** The 10-minute file limit ended `range` early, on a bar line. Such a clip is never a loop. */
  isTruncated: boolean;
}

/**
 * Every method loads the samples that it needs. A `range` lies within the arrangement and may start
 * or end mid-bar. A render resolves with null when `options.signal` aborts it.
 */
export interface Mixer {
  /** Rendered at velocity 127: set the player's volume to `getVelocityGain(velocity)`. */
  renderChordClip(request: ChordClipRequest): Promise<WavClip>;
  renderSong(
    arrangement: Arrangement,
    range: TickRange,
    options?: RenderOptions,
  ): Promise<SongClip | null>;
  /** Whole passes of `range` totalling at least 60 s, with release tails wrapped to the start. */
  renderLoop(
    arrangement: Arrangement,
    range: TickRange,
    options?: RenderOptions,
  ): Promise<SongClip | null>;
  /** Caches the bars that `renderSong` would mix for `range`. */
  prefillCache(arrangement: Arrangement, range: TickRange, signal?: AbortSignal): Promise<void>;
  /** Writes the whole song, of any length, retaining no chunk. Resolves with false if aborted. */
  streamSong(
    arrangement: Arrangement,
    writeChunk: ChunkWriter,
    options?: RenderOptions,
  ): Promise<boolean>;
}

export function createMixer(
  { sampleLoader, yieldToUi, getTimeMs }: MixerDependencies,
  caches: MixerCaches = createMixerCaches(),
): Mixer {
  const sampleBank = createSampleBank(sampleLoader);

  function createContext(): BarContext {
    let sliceStartMs = getTimeMs();
    async function yieldIfDue(): Promise<void> {
      if (getTimeMs() - sliceStartMs < TIME_SLICE_MS) return;
      await yieldToUi();
      sliceStartMs = getTimeMs();
    }
    return { ...caches, sampleBank, yieldIfDue };
  }

  async function renderRange(
    arrangement: Arrangement,
    requestedRange: TickRange,
    mode: 'once' | 'loop',
    options?: RenderOptions,
  ): Promise<SongClip | null> {
    const range = limitToFileDuration(arrangement, requestedRange);
    const isTruncated = range.durationTicks < requestedRange.durationTicks;
    const createTimeline =
      mode === 'loop' && !isTruncated ? createLoopTimeline : createSongTimeline;
    const timeline = createTimeline(arrangement, range);
    const chunks: Uint8Array[] = [];
    const appendChunk: ChunkWriter = (chunk) => {
      chunks.push(chunk);
    };
    const isComplete = await streamTimeline(timeline, appendChunk, createContext(), options);
    const durationMs = timeline.durationTicks * timeline.msPerTick;
    return isComplete ? { chunks, durationMs, range, isTruncated } : null;
  }

  return {
    renderChordClip: (request) => mixChordClip(request, createContext()),
    renderSong: (arrangement, range, options) => renderRange(arrangement, range, 'once', options),
    renderLoop: (arrangement, range, options) => renderRange(arrangement, range, 'loop', options),
    async prefillCache(arrangement, range, signal) {
      const context = createContext();
      const timeline = createSongTimeline(arrangement, limitToFileDuration(arrangement, range));
      for (const bar of planBars(timeline)) {
        if (signal?.aborted) return;
        await mixBar(bar, context);
      }
    },
    streamSong(arrangement, writeChunk, options) {
      const range = { startTick: 0, durationTicks: arrangement.durationTicks };
      return streamTimeline(
        createSongTimeline(arrangement, range),
        writeChunk,
        createContext(),
        options,
      );
    },
  };
}
