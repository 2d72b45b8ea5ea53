import { createFeature, type Feature, type TableShapes } from './linearModel';
import { findRepetitions, type Repetitions } from './repetitions';
import {
  getQualityIndex,
  getRelativeTriad,
  TRIAD_COUNT,
  TRIAD_INDEXES,
  TRIAD_QUALITY_COUNT,
  type TriadIndex,
} from './triads';

const MAX_RECENT_CHORD_COUNT = 8;
/** The exclusive upper bound of each count bucket. */
const BUCKET_BOUNDS = [1, 2, 3, 4, 8, 16, 32, Infinity];
const BUCKET_COUNT = BUCKET_BOUNDS.length;
const CHORD_PAIR_COUNT = TRIAD_QUALITY_COUNT * TRIAD_COUNT;

/** A change to the tables or their features requires `npm run generate:transitions`. */
export const NEXT_CHORD_TABLE_SHAPES = {
  // The candidate relative to one earlier chord.
  lastChord: [TRIAD_QUALITY_COUNT, TRIAD_COUNT],
  firstChord: [TRIAD_QUALITY_COUNT, TRIAD_COUNT],
  recentChord: [TRIAD_QUALITY_COUNT, TRIAD_COUNT],
  // The transition from the last chord, given one other chord.
  penultimateAndLastChord: [CHORD_PAIR_COUNT, TRIAD_COUNT],
  firstAndLastChord: [CHORD_PAIR_COUNT, TRIAD_COUNT],
  recentAndLastChord: [CHORD_PAIR_COUNT, TRIAD_COUNT],
  // The candidate's earlier use in the same progression.
  recencyRank: [MAX_RECENT_CHORD_COUNT + 1, BUCKET_COUNT],
  matchLength: [BUCKET_COUNT, BUCKET_COUNT],
  transposedMatchLength: [BUCKET_COUNT, BUCKET_COUNT],
  transitionCount: [BUCKET_COUNT, BUCKET_COUNT],
} satisfies TableShapes;

type NextChordTable = keyof typeof NEXT_CHORD_TABLE_SHAPES;
type NextChordFeature = Feature<NextChordTable>;

interface ProgressionSummary extends Repetitions {
  progression: readonly TriadIndex[];
  /** Distinct chords, most recent first. */
  recentChords: TriadIndex[];
}

function getBucketIndex(count: number): number {
  return BUCKET_BOUNDS.findIndex((bound) => count < bound);
}

/** Uses only intervals between chords, so no key has to be known. */
function getHarmonyFeatures(
  candidate: TriadIndex,
  summary: ProgressionSummary,
): NextChordFeature[] {
  const { progression, recentChords } = summary;
  const [lastChord] = recentChords;
  const recentChordValue = 1 / Math.sqrt(recentChords.length);
  const createChordFeature = (
    table: NextChordTable,
    chord: TriadIndex,
    value?: number,
  ): NextChordFeature =>
    createFeature(table, getQualityIndex(chord), getRelativeTriad(candidate, chord), value);
  const createPairFeature = (
    table: NextChordTable,
    chord: TriadIndex,
    value?: number,
  ): NextChordFeature => {
    const pairIndex = getQualityIndex(lastChord) * TRIAD_COUNT + getRelativeTriad(chord, lastChord);
    return createFeature(table, pairIndex, getRelativeTriad(candidate, lastChord), value);
  };

  return [
    createChordFeature('lastChord', lastChord),
    createChordFeature('firstChord', progression[0]),
    createPairFeature('firstAndLastChord', progression[0]),
    ...progression
      .slice(-2, -1)
      .map((chord) => createPairFeature('penultimateAndLastChord', chord)),
    ...recentChords.map((chord) => createChordFeature('recentChord', chord, recentChordValue)),
    ...recentChords
      .slice(1)
      .map((chord) => createPairFeature('recentAndLastChord', chord, recentChordValue)),
  ];
}

function getRepetitionFeatures(
  candidate: TriadIndex,
  summary: ProgressionSummary,
): NextChordFeature[] {
  const { progression, recentChords, matchLengths, transposedMatchLengths, transitionCounts } =
    summary;
  const recencyRank = recentChords.indexOf(candidate) + 1;
  const maxMatchLength = Math.max(...matchLengths);
  const totalTransitionCount = transitionCounts.reduce((sum, count) => sum + count);
  const createCountFeature = (
    table: NextChordTable,
    count: number,
    referenceCount: number,
  ): NextChordFeature =>
    createFeature(table, getBucketIndex(count), getBucketIndex(referenceCount));

  return [
    createFeature('recencyRank', recencyRank, getBucketIndex(progression.length)),
    createCountFeature('matchLength', matchLengths[candidate], maxMatchLength),
    createCountFeature('transposedMatchLength', transposedMatchLengths[candidate], maxMatchLength),
    createCountFeature('transitionCount', transitionCounts[candidate], totalTransitionCount),
  ];
}

/** Returns the features of each triad as the chord after the non-empty `progression`. */
export function getNextChordFeatures(progression: readonly TriadIndex[]): Feature[][] {
  const recentChords = Array.from(new Set([...progression].reverse())).slice(
    0,
    MAX_RECENT_CHORD_COUNT,
  );
  const summary = { progression, recentChords, ...findRepetitions(progression) };
  return TRIAD_INDEXES.map((candidate) => [
    ...getHarmonyFeatures(candidate, summary),
    ...getRepetitionFeatures(candidate, summary),
  ]);
}
