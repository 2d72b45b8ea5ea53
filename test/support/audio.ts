import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getFullRange } from './arrangementBuilders';
import { getPeak, getRms, measureCentsOffset } from '../../scripts/samples/signalAnalysis';
import { createMixer, type Mixer, type MixerDependencies } from '../../src/audio/mixer';
import type { MixerCaches } from '../../src/audio/pcmCache';
import type { SampleLoader } from '../../src/audio/sampleBank';
import { decodeWav, FRAMES_PER_MS } from '../../src/audio/wav';
import type { Arrangement } from '../../src/types/arrangement';

export { getPeak, getRms, measureCentsOffset };

export const SAMPLE_DIRECTORY = join(__dirname, '../../assets/samples');

/** Reads synchronously, so that it also resolves under fake timers. */
export const nodeSampleLoader: SampleLoader = {
  loadSampleBytes: async (sampleName) => readFileSync(join(SAMPLE_DIRECTORY, `${sampleName}.wav`)),
};

/** A mixer with the real samples. Its default clock is stopped, so it never yields. */
export function createTestMixer(
  overrides: Partial<MixerDependencies> = {},
  caches?: MixerCaches,
): Mixer {
  return createMixer(
    { sampleLoader: nodeSampleLoader, yieldToUi: async () => {}, getTimeMs: () => 0, ...overrides },
    caches,
  );
}

export function decodeClip(chunks: readonly Uint8Array[]): Int16Array {
  return decodeWav(Buffer.concat(chunks));
}

export async function renderSongPcm(
  arrangement: Arrangement,
  mixer = createTestMixer(),
): Promise<Int16Array> {
  const clip = await mixer.renderSong(arrangement, getFullRange(arrangement));
  return decodeClip(clip?.chunks ?? []);
}

export function slicePcm(pcm: Int16Array, startMs: number, endMs: number): Int16Array {
  return pcm.subarray(Math.round(startMs * FRAMES_PER_MS), Math.round(endMs * FRAMES_PER_MS));
}

const ONSET_WINDOW_FRAME_COUNT = 15 * FRAMES_PER_MS;
const MIN_ONSET_ENERGY_RATIO = 1.3;
const MIN_ONSET_GAP_FRAME_COUNT = 40 * FRAMES_PER_MS;
/** Keeps the quantization noise of a fading note from counting as an onset. */
const NOISE_FLOOR_ENERGY = 20 * ONSET_WINDOW_FRAME_COUNT;

/** For each frame, the high-frequency energy just after it relative to that just before it. */
function getEnergyRatios(pcm: Int16Array): Float32Array {
  const padding = ONSET_WINDOW_FRAME_COUNT;
  const padded = new Int16Array(pcm.length + 2 * padding);
  padded.set(pcm, padding);
  const energySums = new Float64Array(padded.length);
  for (let frame = 1; frame < padded.length; frame++) {
    energySums[frame] = energySums[frame - 1] + (padded[frame] - padded[frame - 1]) ** 2;
  }
  const getEnergy = (frame: number) =>
    energySums[frame + padding] - energySums[frame] + NOISE_FLOOR_ENERGY;
  return new Float32Array(pcm.length).map(
    (_, frame) => getEnergy(frame + padding) / getEnergy(frame),
  );
}

/**
 * Finds attacks at least 40 ms apart. Accurate to 1 ms after silence, and to about 10 ms while
 * a piano arpeggio sounds. It can miss the softer attacks of overlapping electric piano notes.
 */
export function detectOnsetsMs(pcm: Int16Array): number[] {
  const ratios = getEnergyRatios(pcm);
  const onsetFrames: number[] = [];
  ratios.forEach((ratio, frame) => {
    if (ratio < MIN_ONSET_ENERGY_RATIO) return;
    const lastFrame = onsetFrames.at(-1) ?? -Infinity;
    if (frame - lastFrame >= MIN_ONSET_GAP_FRAME_COUNT) onsetFrames.push(frame);
    else if (ratio > ratios[lastFrame]) onsetFrames[onsetFrames.length - 1] = frame;
  });
  return onsetFrames.map((frame) => frame / FRAMES_PER_MS);
}
