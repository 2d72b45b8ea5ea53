import { limitPeaks } from './limiter';
import type { PcmCache } from './pcmCache';
import { getPitchedPcm } from './resample';
import { findNearestSample, type SampleBank, type SampleSetName } from './sampleBank';
import { getVelocityGain } from './velocity';
import { FRAMES_PER_MS } from './wav';

/** Drums ignore note length and sound for this long at most. */
export const DRUM_DURATION_MS = 300;

const MIX_SETTINGS: Record<SampleSetName, { gain: number; releaseMs: number }> = {
  piano: { gain: 1.3, releaseMs: 100 },
  electricPiano: { gain: 1.2, releaseMs: 70 },
  guitar: { gain: 1.3, releaseMs: 80 },
  bass: { gain: 1.4, releaseMs: 30 },
  drums: { gain: 1.15, releaseMs: 0 },
};

/** One sounding note. Frames are integers; `startFrame` is negative if it began before the mix. */
export interface Voice {
  setName: SampleSetName;
  note: number;
  velocity: number;
  startFrame: number;
  /** Includes the release ramp. */
  frameCount: number;
}

export interface MixContext {
  sampleBank: SampleBank;
  noteCache: PcmCache;
  yieldIfDue(): Promise<void>;
}

export function getVoiceFrameCount(setName: SampleSetName, noteDurationMs: number): number {
  const sustainMs = setName === 'drums' ? DRUM_DURATION_MS : noteDurationMs;
  return Math.round((sustainMs + MIX_SETTINGS[setName].releaseMs) * FRAMES_PER_MS);
}

function addVoice(mix: Float32Array, voice: Voice, pcm: Int16Array): void {
  const { startFrame } = voice;
  const settings = MIX_SETTINGS[voice.setName];
  const gain = settings.gain * getVelocityGain(voice.velocity);
  const releaseFrameCount = settings.releaseMs * FRAMES_PER_MS;
  const releaseEndFrame = startFrame + voice.frameCount;
  const endFrame = Math.min(releaseEndFrame, startFrame + pcm.length, mix.length);
  const sustainEndFrame = Math.min(releaseEndFrame - releaseFrameCount, endFrame);

  let frame = Math.max(startFrame, 0);
  for (; frame < sustainEndFrame; frame++) {
    mix[frame] += pcm[frame - startFrame] * gain;
  }
  for (; frame < endFrame; frame++) {
    const remainingRatio = (releaseEndFrame - frame) / releaseFrameCount;
    mix[frame] += pcm[frame - startFrame] * gain * remainingRatio * remainingRatio;
  }
}

export async function addVoices(
  mix: Float32Array,
  voices: readonly Voice[],
  context: MixContext,
): Promise<void> {
  for (const voice of voices) {
    const samples = await context.sampleBank.loadSampleSet(voice.setName);
    const sample = findNearestSample(samples, voice.note);
    addVoice(mix, voice, getPitchedPcm(sample, voice.note, voice.frameCount, context.noteCache));
    await context.yieldIfDue();
  }
}

/** Adds `voices` to `mix`, in place, and returns the result as PCM that never clips. */
export async function mixVoices(
  mix: Float32Array,
  voices: readonly Voice[],
  context: MixContext,
): Promise<Int16Array> {
  await addVoices(mix, voices, context);
  limitPeaks(mix);
  await context.yieldIfDue();
  return new Int16Array(mix);
}
