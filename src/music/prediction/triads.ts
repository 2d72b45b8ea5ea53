import { listIndexes } from '../../utils/numbers';
import { getPitchClass, SEMITONES_PER_OCTAVE } from '../notes';

export interface Triad {
  /** Pitch class, 0-11. */
  root: number;
  quality: 'major' | 'minor';
}

/** 0-11 are the major triads on C to B, and 12-23 the minor triads. */
export type TriadIndex = number;

export const TRIAD_QUALITY_COUNT = 2;
export const TRIAD_COUNT = TRIAD_QUALITY_COUNT * SEMITONES_PER_OCTAVE;
export const TRIAD_INDEXES: readonly TriadIndex[] = listIndexes(TRIAD_COUNT);

export function encodeTriad({ root, quality }: Triad): TriadIndex {
  return getPitchClass(root) + (quality === 'minor' ? SEMITONES_PER_OCTAVE : 0);
}

export function decodeTriad(triad: TriadIndex): Triad {
  return { root: getPitchClass(triad), quality: getQualityIndex(triad) === 0 ? 'major' : 'minor' };
}

/** 0 for major and 1 for minor. */
export function getQualityIndex(triad: TriadIndex): number {
  return triad < SEMITONES_PER_OCTAVE ? 0 : 1;
}

export function transposeTriad(triad: TriadIndex, semitones: number): TriadIndex {
  return getQualityIndex(triad) * SEMITONES_PER_OCTAVE + getPitchClass(triad + semitones);
}

/** Transposes `triad` by the interval that moves the root of `reference` to C. */
export function getRelativeTriad(triad: TriadIndex, reference: TriadIndex): TriadIndex {
  return transposeTriad(triad, -reference);
}

/** Collapses consecutive repeats, because the models describe chord changes. */
export function encodeProgression(triads: readonly Triad[]): TriadIndex[] {
  return triads
    .map(encodeTriad)
    .filter((triad, index, encodedTriads) => index === 0 || triad !== encodedTriads[index - 1]);
}
