import type { BarPlan } from './barPlans';
import type { MixerCaches } from './pcmCache';
import { MAX_TAIL_MS } from './timeline';
import { addVoices, type MixContext, mixVoices, type Voice } from './voices';
import { FRAMES_PER_MS } from './wav';

/**
 * A bar is cached as two segments: a head of this length, which holds the previous bar's release
 * tails, and a body, which is therefore reused whichever chord precedes the bar.
 */
const HEAD_FRAME_COUNT = MAX_TAIL_MS * FRAMES_PER_MS;

/**
 * A segment is mixed from this far before its start, and the preceding audio crossfades into those
 * frames. Independently mixed segments differ at the join by up to one frame of rounding and by
 * their limiter gain, so a plain cut would click.
 */
const PRE_ROLL_FRAME_COUNT = 8 * FRAMES_PER_MS;

export type BarContext = MixContext & MixerCaches;

export interface MixedBar {
  /** A view of a cache entry, which must not be modified. */
  preRoll: Int16Array;
  pcm: Int16Array;
}

function getVoiceKey({ setName, note, velocity, startFrame, frameCount }: Voice): string {
  return `${setName},${note},${velocity},${startFrame},${frameCount}`;
}

function getSegmentKey(voices: readonly Voice[], frameCount: number): string {
  return `${frameCount}:${voices.map(getVoiceKey).join(' ')}`;
}

/** Returns a new array, which the caller can add to. */
async function mixDrums(
  drumVoices: readonly Voice[],
  frameCount: number,
  context: BarContext,
): Promise<Float32Array> {
  const key = getSegmentKey(drumVoices, frameCount);
  const cachedMix = context.drumBarCache.get(key);
  if (cachedMix) return cachedMix.slice();

  const mix = new Float32Array(frameCount);
  await addVoices(mix, drumVoices, context);
  context.drumBarCache.set(key, mix.slice());
  return mix;
}

/** Returns the cache entry for the pre-roll and the frames from `startFrame` to `endFrame`. */
async function mixSegment(
  bar: BarPlan,
  startFrame: number,
  endFrame: number,
  context: BarContext,
): Promise<Int16Array> {
  const firstFrame = startFrame - PRE_ROLL_FRAME_COUNT;
  const frameCount = endFrame - firstFrame;
  const voices = bar.voices
    .map((voice) => ({ ...voice, startFrame: voice.startFrame - firstFrame }))
    .filter((voice) => voice.startFrame < frameCount && voice.startFrame + voice.frameCount > 0);
  const key = getSegmentKey(voices, frameCount);
  const cachedPcm = context.barCache.get(key);
  if (cachedPcm) return cachedPcm;

  const drumVoices = voices.filter((voice) => voice.setName === 'drums');
  const pitchedVoices = voices.filter((voice) => voice.setName !== 'drums');
  const drumMix = await mixDrums(drumVoices, frameCount, context);
  const pcm = await mixVoices(drumMix, pitchedVoices, context);
  context.barCache.set(key, pcm);
  return pcm;
}

/** Crossfades the end of `pcm`, in place, into the pre-roll of the audio that follows it. */
export function crossfadeIntoPreRoll(pcm: Int16Array, preRoll: Int16Array): void {
  const fadeRegion = pcm.subarray(-preRoll.length);
  const frameCount = fadeRegion.length;
  const target = preRoll.subarray(-frameCount);
  for (let frame = 0; frame < frameCount; frame++) {
    fadeRegion[frame] += ((target[frame] - fadeRegion[frame]) * (frame + 1)) / frameCount;
  }
}

export async function mixBar(bar: BarPlan, context: BarContext): Promise<MixedBar> {
  const headFrameCount = Math.min(HEAD_FRAME_COUNT, bar.outputFrameCount);
  const bodyFrameCount = bar.outputFrameCount - headFrameCount;
  const head = await mixSegment(bar, 0, headFrameCount, context);
  const body = await mixSegment(bar, headFrameCount, bar.mixFrameCount, context);

  const pcm = new Int16Array(bar.outputFrameCount);
  pcm.set(head.subarray(PRE_ROLL_FRAME_COUNT));
  crossfadeIntoPreRoll(pcm.subarray(0, headFrameCount), body.subarray(0, PRE_ROLL_FRAME_COUNT));
  pcm.set(
    body.subarray(PRE_ROLL_FRAME_COUNT, PRE_ROLL_FRAME_COUNT + bodyFrameCount),
    headFrameCount,
  );
  await context.yieldIfDue();
  return { preRoll: head.subarray(0, PRE_ROLL_FRAME_COUNT), pcm };
}
