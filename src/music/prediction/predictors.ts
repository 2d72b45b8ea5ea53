import { rankCandidates } from './linearModel';
import { getNextChordFeatures } from './nextChordFeatures';
import { type ClassifiedChord, getTonicFeatures } from './tonicFeatures';
import type { TriadIndex } from './triads';
import type { WeightTables } from '../../types/transitions';

/** Ranks every triad but the last of the non-empty `progression`, most probable first. */
export function rankNextChords(
  progression: readonly TriadIndex[],
  weights: WeightTables,
): TriadIndex[] {
  const lastChord = progression[progression.length - 1];
  return rankCandidates(getNextChordFeatures(progression), weights).filter(
    (triad) => triad !== lastChord,
  );
}

/** Returns the pitch class of the most probable tonic of the non-empty `progression`. */
export function predictTonic(
  progression: readonly ClassifiedChord[],
  weights: WeightTables,
): number {
  return rankCandidates(getTonicFeatures(progression), weights)[0];
}
