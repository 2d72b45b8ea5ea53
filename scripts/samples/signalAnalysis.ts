import { FRAMES_PER_MS, SAMPLE_RATE_HZ } from '../../src/audio/wav';
import { listIntegers } from '../../src/utils/numbers';

type Signal = Int16Array | Float32Array;

const A4_NOTE = 69;
const A4_FREQUENCY_HZ = 440;
const SEARCH_RANGE_CENTS = { min: -60, max: 60 };
/** Skips the noise of the attack. */
const PITCH_WINDOW_START_FRAME = 30 * FRAMES_PER_MS;
const PITCH_WINDOW_END_FRAME = 830 * FRAMES_PER_MS;

export function getPeak(signal: Signal): number {
  let peak = 0;
  for (const value of signal) peak = Math.max(peak, Math.abs(value));
  return peak;
}

export function getRms(signal: Signal): number {
  let energy = 0;
  for (const value of signal) energy += value * value;
  return Math.sqrt(energy / signal.length);
}

/** The Goertzel algorithm. */
function getPowerAtFrequency(signal: Float32Array, frequencyHz: number): number {
  const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
  let current = 0;
  let previous = 0;
  for (let frame = 0; frame < signal.length; frame++) {
    const next = signal[frame] + coefficient * current - previous;
    previous = current;
    current = next;
  }
  return current ** 2 + previous ** 2 - coefficient * current * previous;
}

/** A low string's fundamental is weak and up to 15 cents off its overtones, which set its pitch. */
function getHarmonicPower(signal: Float32Array, fundamentalHz: number): number {
  const overtonesHz = [2 * fundamentalHz, 3 * fundamentalHz].filter(
    (frequencyHz) => frequencyHz < SAMPLE_RATE_HZ / 2,
  );
  return [fundamentalHz, ...overtonesHz].reduce(
    (power, frequencyHz) => power + getPowerAtFrequency(signal, frequencyHz),
    0,
  );
}

/** Whole cents from `note` to the pitch heard near it, for a signal that starts at its onset. */
export function measureCentsOffset(signal: Signal, note: number): number {
  const excerpt = signal.subarray(PITCH_WINDOW_START_FRAME, PITCH_WINDOW_END_FRAME);
  const hannWindowed = Float32Array.from(
    excerpt,
    (value, frame) => value * Math.sin((Math.PI * frame) / excerpt.length) ** 2,
  );
  const candidateCents = listIntegers(SEARCH_RANGE_CENTS);
  const powers = candidateCents.map((cents) =>
    getHarmonicPower(hannWindowed, A4_FREQUENCY_HZ * 2 ** ((note - A4_NOTE + cents / 100) / 12)),
  );
  return candidateCents[powers.indexOf(Math.max(...powers))];
}
