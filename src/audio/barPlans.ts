import type { PcmCache } from './pcmCache';
import type { Timeline, TimelineNote } from './timeline';
import { getVoiceFrameCount, type MixContext, mixVoices, type Voice } from './voices';
import { FRAMES_PER_MS } from './wav';

/**
 * Each bar is mixed from this far before its start, and the previous bar crossfades into those
 * frames. Independently mixed bars differ at the join by up to one frame of rounding and by their
 * limiter gain, so a plain cut would click.
 */
const PRE_ROLL_FRAME_COUNT = 8 * FRAMES_PER_MS;

export interface BarContext extends MixContext {
  barCache: PcmCache;
}

export interface BarPlan {
  /** Independent of the bar's position, so that repeats share one cache entry. */
  cacheKey: string;
  /** Timed from the start of the pre-roll. */
  voices: Voice[];
  /** The pre-roll plus the bar's exact length rounded up. */
  mixFrameCount: number;
  /** From the bar's rounded start to the next bar's, so that rounding never accumulates. */
  outputFrameCount: number;
}

export function getFrameAtTick(timeline: Timeline, tick: number): number {
  return Math.round(tick * timeline.msPerTick * FRAMES_PER_MS);
}

function createVoice(timeline: Timeline, event: TimelineNote, barStartTick: number): Voice {
  return {
    setName: event.setName,
    note: event.note,
    velocity: event.velocity,
    startFrame: PRE_ROLL_FRAME_COUNT + getFrameAtTick(timeline, event.startTick - barStartTick),
    frameCount: getVoiceFrameCount(event.setName, event.durationTicks * timeline.msPerTick),
  };
}

function getVoiceKey({ setName, note, velocity, startFrame, frameCount }: Voice): string {
  return `${setName},${note},${velocity},${startFrame},${frameCount}`;
}

/** Yields each bar with the voices that overlap it, in one pass over the notes. */
export function* planBars(timeline: Timeline): Generator<BarPlan> {
  const { notes } = timeline;
  let activeNotes: TimelineNote[] = [];
  let noteIndex = 0;
  for (const { startTick, durationTicks } of timeline.bars) {
    const endTick = startTick + durationTicks;
    while (noteIndex < notes.length && notes[noteIndex].startTick < endTick) {
      activeNotes.push(notes[noteIndex++]);
    }
    const overlaps = activeNotes
      .map((event) => ({ event, voice: createVoice(timeline, event, startTick) }))
      .filter(({ voice }) => voice.startFrame + voice.frameCount > 0);
    activeNotes = overlaps.map(({ event }) => event);

    const voices = overlaps.map(({ voice }) => voice);
    const mixFrameCount =
      PRE_ROLL_FRAME_COUNT + Math.ceil(durationTicks * timeline.msPerTick * FRAMES_PER_MS);
    yield {
      cacheKey: `${mixFrameCount}:${voices.map(getVoiceKey).join(' ')}`,
      voices,
      mixFrameCount,
      outputFrameCount: getFrameAtTick(timeline, endTick) - getFrameAtTick(timeline, startTick),
    };
  }
}

/** Returns the cache's own array, pre-roll included. Callers must not modify it. */
export async function mixBar(bar: BarPlan, context: BarContext): Promise<Int16Array> {
  const cachedPcm = context.barCache.get(bar.cacheKey);
  if (cachedPcm) return cachedPcm;
  const pcm = await mixVoices(bar.voices, bar.mixFrameCount, context);
  context.barCache.set(bar.cacheKey, pcm);
  return pcm;
}

/** Copies the frames of a mixed bar that go into the file. */
export function copyBarOutput(bar: BarPlan, mixedPcm: Int16Array): Int16Array {
  const output = new Int16Array(bar.outputFrameCount);
  output.set(mixedPcm.subarray(PRE_ROLL_FRAME_COUNT, PRE_ROLL_FRAME_COUNT + output.length));
  return output;
}

/** Crossfades the end of `output`, in place, into the pre-roll of the bar that follows it. */
export function crossfadeIntoBar(output: Int16Array, nextMixedPcm: Int16Array): void {
  const ending = output.subarray(-PRE_ROLL_FRAME_COUNT);
  const preRoll = nextMixedPcm.subarray(PRE_ROLL_FRAME_COUNT - ending.length);
  const frameCount = ending.length;
  for (let frame = 0; frame < frameCount; frame++) {
    ending[frame] += ((preRoll[frame] - ending[frame]) * (frame + 1)) / frameCount;
  }
}
