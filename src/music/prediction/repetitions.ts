import { TRIAD_COUNT, transposeTriad, type TriadIndex } from './triads';
import { getPitchClass } from '../notes';

/** Bounds the comparison at each index, which keeps the search linear. */
const MAX_MATCH_LENGTH = 16;

/** Evidence that a progression is repeating itself. Each array is indexed by the next triad. */
export interface Repetitions {
  /** The longest suffix that occurred earlier and was followed by the triad. */
  matchLengths: number[];
  /** As `matchLengths`, for occurrences in another key. */
  transposedMatchLengths: number[];
  /** How often the triad has followed the last chord. */
  transitionCounts: number[];
}

/** Counts the chords up to `endIndex` that equal the suffix when transposed by `semitones`. */
function getMatchLength(
  progression: readonly TriadIndex[],
  endIndex: number,
  semitones: number,
): number {
  const lastIndex = progression.length - 1;
  const maxLength = Math.min(endIndex + 1, MAX_MATCH_LENGTH);
  let length = 0;
  while (
    length < maxLength &&
    transposeTriad(progression[endIndex - length], semitones) === progression[lastIndex - length]
  ) {
    length += 1;
  }
  return length;
}

export function findRepetitions(progression: readonly TriadIndex[]): Repetitions {
  const matchLengths = new Array<number>(TRIAD_COUNT).fill(0);
  const transposedMatchLengths = new Array<number>(TRIAD_COUNT).fill(0);
  const transitionCounts = new Array<number>(TRIAD_COUNT).fill(0);
  const lastChord = progression[progression.length - 1];

  for (let index = 0; index < progression.length - 1; index += 1) {
    const semitones = getPitchClass(lastChord - progression[index]);
    const nextChord = transposeTriad(progression[index + 1], semitones);
    const lengths = semitones === 0 ? matchLengths : transposedMatchLengths;
    lengths[nextChord] = Math.max(
      lengths[nextChord],
      getMatchLength(progression, index, semitones),
    );
    if (progression[index] === lastChord) transitionCounts[nextChord] += 1;
  }
  return { matchLengths, transposedMatchLengths, transitionCounts };
}
