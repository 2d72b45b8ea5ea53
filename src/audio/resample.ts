import type { PcmCache } from './pcmCache';
import type { Sample } from './sampleBank';
import { SEMITONES_PER_OCTAVE } from '../music/notes';

const CENTS_PER_SEMITONE = 100;
/** Above this playback rate the source is decimated first, so that its overtones do not alias. */
const MAX_UNFILTERED_RATE = 1.5;
const HALF_BAND_KERNEL = [-1, 0, 9, 16, 9, 0, -1].map((weight) => weight / 32);
const KERNEL_RADIUS = (HALF_BAND_KERNEL.length - 1) / 2;
const EMPTY_PCM = new Int16Array(0);

function decimateByTwo(source: Int16Array): Int16Array {
  const output = new Int16Array(Math.ceil(source.length / 2) + 1);
  for (let frame = 0; frame < output.length; frame++) {
    let sum = 0;
    for (let tap = 0; tap < HALF_BAND_KERNEL.length; tap++) {
      sum += HALF_BAND_KERNEL[tap] * (source[2 * frame + tap - KERNEL_RADIUS] ?? 0);
    }
    output[frame] = sum;
  }
  return output;
}

/** Fills `output` from `startFrame` with `source` played at `rate`, linearly interpolated. */
function resamplePcm(
  output: Int16Array,
  startFrame: number,
  source: Int16Array,
  rate: number,
): void {
  if (rate > MAX_UNFILTERED_RATE) {
    resamplePcm(output, startFrame, decimateByTwo(source), rate / 2);
    return;
  }
  const endFrame = output.length;
  for (let frame = startFrame; frame < endFrame; frame++) {
    const position = frame * rate;
    // `| 0` truncates without the cost of a Math.floor call on Hermes.
    const index = position | 0;
    const value = source[index];
    output[frame] = value + (source[index + 1] - value) * (position - index);
  }
}

/**
 * Returns `sample` at the equal-tempered pitch of `note`: at least `minFrameCount` frames, or all
 * of it if it is shorter. Only the frames that `noteCache` lacks are computed.
 */
export function getPitchedPcm(
  sample: Sample,
  note: number,
  minFrameCount: number,
  noteCache: PcmCache,
): Int16Array {
  const semitoneOffset = note - sample.note - sample.tuningCents / CENTS_PER_SEMITONE;
  if (semitoneOffset === 0) return sample.pcm;

  const rate = 2 ** (semitoneOffset / SEMITONES_PER_OCTAVE);
  const frameCount = Math.min(minFrameCount, Math.floor((sample.pcm.length - 1) / rate));
  const key = `${sample.name}:${note}`;
  const cachedPcm = noteCache.get(key) ?? EMPTY_PCM;
  if (cachedPcm.length >= frameCount) return cachedPcm;

  const pcm = new Int16Array(frameCount);
  pcm.set(cachedPcm);
  resamplePcm(pcm, cachedPcm.length, sample.pcm, rate);
  noteCache.set(key, pcm);
  return pcm;
}
