import {
  type BarContext,
  copyBarOutput,
  crossfadeIntoBar,
  getFrameAtTick,
  mixBar,
  planBars,
} from './bars';
import type { Timeline } from './timeline';
import { createWavHeader, getPcmBytes } from './wav';

export type ChunkWriter = (chunk: Uint8Array) => void | Promise<void>;

export interface RenderOptions {
  /** Checked after each bar. */
  signal?: AbortSignal;
  /** Called after each bar with the completed fraction, 0-1. */
  onProgress?(fraction: number): void;
}

/** Writes a WAV header and one chunk per bar. Resolves with false if `options.signal` aborts. */
export async function streamTimeline(
  timeline: Timeline,
  writeChunk: ChunkWriter,
  context: BarContext,
  { signal, onProgress }: RenderOptions = {},
): Promise<boolean> {
  await writeChunk(createWavHeader(getFrameAtTick(timeline, timeline.durationTicks)));

  // A bar is written one iteration late, because its ending depends on the next bar's pre-roll.
  let pendingOutput: Int16Array | undefined;
  let firstMixedPcm: Int16Array | undefined;
  let mixedBarCount = 0;
  for (const bar of planBars(timeline)) {
    const mixedPcm = await mixBar(bar, context);
    await context.yieldIfDue();
    if (signal?.aborted) return false;
    await writePendingOutput(mixedPcm);
    pendingOutput = copyBarOutput(bar, mixedPcm);
    firstMixedPcm ??= mixedPcm;
    mixedBarCount += 1;
    onProgress?.(mixedBarCount / timeline.bars.length);
  }
  await writePendingOutput(timeline.isLoop ? firstMixedPcm : undefined);
  return true;

  async function writePendingOutput(nextMixedPcm: Int16Array | undefined): Promise<void> {
    if (!pendingOutput) return;
    if (nextMixedPcm) crossfadeIntoBar(pendingOutput, nextMixedPcm);
    await writeChunk(getPcmBytes(pendingOutput));
  }
}
