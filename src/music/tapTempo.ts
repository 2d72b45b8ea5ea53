import { TEMPO_RANGE } from '../types/limits';
import { clampToRange } from '../utils/numbers';
import { MS_PER_MINUTE } from '../utils/time';

const MAX_TAP_COUNT = 8;
/** Longer than one beat at the slowest tempo. */
const TAP_TIMEOUT_MS = 2000;

/** Returns the timestamps of the current series of taps. A tap after the timeout starts a new one. */
export function appendTempoTap(timestampsMs: readonly number[], timestampMs: number): number[] {
  const isNewSeries = timestampMs - (timestampsMs.at(-1) ?? -Infinity) > TAP_TIMEOUT_MS;
  return isNewSeries ? [timestampMs] : [...timestampsMs, timestampMs].slice(-MAX_TAP_COUNT);
}

/** Returns null for fewer than two taps. */
export function getTappedTempo(timestampsMs: readonly number[]): number | null {
  const beatCount = timestampsMs.length - 1;
  if (beatCount < 1) return null;
  const beatDurationMs = (timestampsMs[beatCount] - timestampsMs[0]) / beatCount;
  return clampToRange(Math.round(MS_PER_MINUTE / beatDurationMs), TEMPO_RANGE);
}
