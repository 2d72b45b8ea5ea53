import { getFrameAtTick, planBars } from './barPlans';
import { type BarContext, crossfadeIntoPreRoll, mixBar, type MixedBar } from './mixBar';
import type { AudioTimeline } from './timeline';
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
  timeline: AudioTimeline,
  writeChunk: ChunkWriter,
  context: BarContext,
  { signal, onProgress }: RenderOptions = {},
): Promise<boolean> {
  async function writeBar(bar: MixedBar, nextBar?: MixedBar): Promise<void> {
    if (nextBar) crossfadeIntoPreRoll(bar.pcm, nextBar.preRoll);
    await writeChunk(getPcmBytes(bar.pcm));
  }

  await writeChunk(createWavHeader(getFrameAtTick(timeline, timeline.durationTicks)));
  let firstBar: MixedBar | undefined;
  let previousBar: MixedBar | undefined;
  let mixedBarCount = 0;
  for (const barPlan of planBars(timeline)) {
    const bar = await mixBar(barPlan, context);
    if (signal?.aborted) return false;
    if (previousBar) await writeBar(previousBar, bar);
    firstBar ??= bar;
    previousBar = bar;
    mixedBarCount += 1;
    onProgress?.(mixedBarCount / timeline.bars.length);
  }
  if (previousBar) await writeBar(previousBar, timeline.isLoop ? firstBar : undefined);
  return true;
}
