import type { SampleDefinition } from './sampleSets';
import { getPeak, getRms } from './signalAnalysis';
import { FRAMES_PER_MS, PCM_FULL_SCALE } from '../../src/audio/wav';

/** The attack starts where the level first reaches this fraction of the peak. */
const ONSET_PEAK_RATIO = 0.05;
const FADE_IN_FRAME_COUNT = FRAMES_PER_MS / 2;
/** Long enough that a note which outlasts its sample seems to decay by itself. */
const FADE_OUT_LENGTH_RATIO = 0.5;
const LOUDNESS_FRAME_COUNT = 300 * FRAMES_PER_MS;

function trimRecording(recording: Float32Array, durationMs: number): Float32Array {
  const threshold = getPeak(recording) * ONSET_PEAK_RATIO;
  const onsetFrame = recording.findIndex((value) => Math.abs(value) > threshold);
  if (onsetFrame < FADE_IN_FRAME_COUNT) {
    throw new Error(`Recording is silent or lacks leading silence: onsetFrame ${onsetFrame}`);
  }
  const startFrame = onsetFrame - FADE_IN_FRAME_COUNT;
  return recording.subarray(startFrame, startFrame + durationMs * FRAMES_PER_MS);
}

function applyFades(signal: Float32Array): Float32Array {
  const fadeOutFrameCount = signal.length * FADE_OUT_LENGTH_RATIO;
  return signal.map((value, frame) => {
    const fadeRatio = Math.min(
      1,
      frame / FADE_IN_FRAME_COUNT,
      (signal.length - frame) / fadeOutFrameCount,
    );
    return value * Math.sin((fadeRatio * Math.PI) / 2) ** 2;
  });
}

/** Trims a recording to its attack, fades both ends and scales it to the defined loudness. */
export function processSample(
  recording: Float32Array,
  { note, durationMs, loudnessDbfs }: SampleDefinition,
): Int16Array {
  const signal = applyFades(trimRecording(recording, durationMs));
  const gain = 10 ** (loudnessDbfs / 20) / getRms(signal.subarray(0, LOUDNESS_FRAME_COUNT));
  if (getPeak(signal) * gain > 1) {
    throw new Error(`Note ${note} clips at loudnessDbfs ${loudnessDbfs}`);
  }
  return Int16Array.from(signal, (value) => Math.round(value * gain * PCM_FULL_SCALE));
}
