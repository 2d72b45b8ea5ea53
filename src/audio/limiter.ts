import { FRAMES_PER_MS, PCM_FULL_SCALE } from './wav';

/** -1 dBFS leaves room for inter-sample peaks when the device resamples the output. */
const CEILING = 0.89 * PCM_FULL_SCALE;
/** The gain falls over one block, so this is also the attack time. */
const BLOCK_DURATION_MS = 4;
const BLOCK_FRAME_COUNT = BLOCK_DURATION_MS * FRAMES_PER_MS;
/** Time for the gain to rise from 0 to 1. */
const RELEASE_MS = 600;
const MAX_GAIN_RISE_PER_BLOCK = BLOCK_DURATION_MS / RELEASE_MS;

/** The highest gain, at most 1, that keeps the block at `startFrame` within the ceiling. */
function getMaxBlockGain(mix: Float32Array, startFrame: number): number {
  const endFrame = Math.min(startFrame + BLOCK_FRAME_COUNT, mix.length);
  let peak = CEILING;
  for (let frame = startFrame; frame < endFrame; frame++) {
    const value = mix[frame];
    if (value > peak) peak = value;
    else if (-value > peak) peak = -value;
  }
  return CEILING / peak;
}

function applyGainRamp(
  mix: Float32Array,
  startFrame: number,
  startGain: number,
  endGain: number,
): void {
  const endFrame = Math.min(startFrame + BLOCK_FRAME_COUNT, mix.length);
  const gainStep = (endGain - startGain) / BLOCK_FRAME_COUNT;
  for (let frame = startFrame; frame < endFrame; frame++) {
    mix[frame] *= startGain + gainStep * (frame - startFrame);
  }
}

/** Look-ahead peak limiter, in place. Audio that stays under the ceiling is unchanged. */
export function limitPeaks(mix: Float32Array): void {
  let maxGain = getMaxBlockGain(mix, 0);
  let startGain = maxGain;
  for (let startFrame = 0; startFrame < mix.length; startFrame += BLOCK_FRAME_COUNT) {
    const nextMaxGain = getMaxBlockGain(mix, startFrame + BLOCK_FRAME_COUNT);
    const endGain = Math.min(maxGain, nextMaxGain, startGain + MAX_GAIN_RISE_PER_BLOCK);
    if (startGain < 1 || endGain < 1) applyGainRamp(mix, startFrame, startGain, endGain);
    maxGain = nextMaxGain;
    startGain = endGain;
  }
}
