import { getPitchClassSet, isPitchClassSubset, type PitchClassSet } from './chords/pitchClassSets';
import { getThirdQuality, getUsedPitchClasses, reduceToTriads } from './chords/voicingTriads';
import { getPitchClass, getPitchClassName } from './notes';
import { predictTonic } from './prediction/predictors';
import { classifyProgression } from './prediction/tonicFeatures';
import type { Triad } from './prediction/triads';
import { TRANSITION_MODEL } from '../seed/chordTransitions';
import type { Voicing } from '../types/voicing';
import { findMinBy } from '../utils/findMinBy';
import { memoize } from '../utils/memoize';

export interface MusicalKey {
  /** Pitch class, 0-11. */
  tonic: number;
  mode: 'major' | 'minor';
  /** The root of the major scale that the chords come from: C for A minor, and for Dm with G. */
  scaleRoot: number;
}

const MAJOR_SCALE_INTERVALS = [0, 2, 4, 5, 7, 9, 11];
/** V7, which minor keys borrow from the harmonic minor scale. */
const DOMINANT_SEVENTH_INTERVALS = [7, 11, 2, 5];
const RELATIVE_MAJOR_SEMITONES = 3;
/** The key's own scale, then the two that differ from it by one note (Dorian, Mixolydian). */
const SCALE_OFFSETS_SEMITONES = [0, 5, 7];

function listPitchClassSets(voicings: readonly Voicing[]): PitchClassSet[] {
  return voicings.map(memoize(({ notes }) => getPitchClassSet(notes)));
}

function detectMode(
  tonic: number,
  triads: readonly Triad[],
  usedPitchClasses: PitchClassSet,
): MusicalKey['mode'] {
  const tonicTriads = triads.filter(({ root }) => root === tonic);
  if (tonicTriads.length === 0) return getThirdQuality(tonic, usedPitchClasses) ?? 'major';
  const minorCount = tonicTriads.filter(({ quality }) => quality === 'minor').length;
  return minorCount > tonicTriads.length / 2 ? 'minor' : 'major';
}

function detectScaleRoot(defaultScaleRoot: number, voicings: readonly Voicing[]): number {
  const chordSets = listPitchClassSets(voicings);
  const scaleRoots = SCALE_OFFSETS_SEMITONES.map((offset) =>
    getPitchClass(defaultScaleRoot + offset),
  );
  return findMinBy(scaleRoots, (scaleRoot) => {
    const scale = getMajorScale(scaleRoot);
    return chordSets.filter((chordSet) => !isPitchClassSubset(chordSet, scale)).length;
  });
}

/** The model would read each note of an imported melody as a chord root. */
function selectChords(voicings: readonly Voicing[]): readonly Voicing[] {
  const chords = voicings.filter(
    memoize(({ root, notes }) => notes.some((note) => getPitchClass(note) !== root)),
  );
  return chords.length > 0 ? chords : voicings;
}

/** `sequence` is in playing order. Returns null when it is empty. */
export function detectKey(sequence: readonly Voicing[]): MusicalKey | null {
  if (sequence.length === 0) return null;
  const voicings = selectChords(sequence);
  const triads = reduceToTriads(voicings);
  const tonic = predictTonic(classifyProgression(voicings), TRANSITION_MODEL.tonic);
  const mode = detectMode(tonic, triads, getUsedPitchClasses(voicings));
  const defaultScaleRoot = mode === 'major' ? tonic : tonic + RELATIVE_MAJOR_SEMITONES;
  return { tonic, mode, scaleRoot: detectScaleRoot(defaultScaleRoot, voicings) };
}

/** For example "E♭ major". */
export function formatKeyName({ tonic, mode }: MusicalKey): string {
  return `${getPitchClassName(tonic)} ${mode}`;
}

export function getMajorScale(scaleRoot: number): PitchClassSet {
  return getPitchClassSet(MAJOR_SCALE_INTERVALS.map((interval) => scaleRoot + interval));
}

/**
 * Returns a predicate for the voicings whose notes all lie in the scale of `key`, in its
 * dominant seventh or in one of `usedVoicings`. Every voicing fits an empty list.
 */
export function createKeyFitPredicate(
  usedVoicings: readonly Voicing[],
  key: MusicalKey | null = detectKey(usedVoicings),
): (voicing: Voicing) => boolean {
  if (!key) return () => true;
  const allowedSets = [
    getMajorScale(key.scaleRoot),
    getPitchClassSet(DOMINANT_SEVENTH_INTERVALS.map((interval) => key.tonic + interval)),
    ...new Set(listPitchClassSets(usedVoicings)),
  ];
  return ({ notes }) => {
    const pitchClasses = getPitchClassSet(notes);
    return allowedSets.some((allowedSet) => isPitchClassSubset(pitchClasses, allowedSet));
  };
}
