import type { BeatProfile } from './beatProfiles';
import {
  findOctaveFrom,
  getPitchClass,
  MIN_CLOSE_BASS_NOTE,
  PITCH_CLASSES,
} from '../../../music/notes';

/** A seventh is added when it sounds at least this much, relative to the triad's average tone. */
const MIN_SEVENTH_RATIO = 0.6;
const DIMINISHED_PENALTY = 0.3;

interface TriadType {
  /** Semitones above the root. */
  third: number;
  fifth: number;
  sevenths: number[];
  /** Subtracted from each beat's score, so that a rare type needs more evidence. */
  penalty: number;
}

const TRIAD_TYPES: TriadType[] = [
  { third: 4, fifth: 7, sevenths: [10, 11], penalty: 0 },
  { third: 3, fifth: 7, sevenths: [10], penalty: 0 },
  { third: 3, fifth: 6, sevenths: [], penalty: DIMINISHED_PENALTY },
];

interface TriadTemplate {
  type: TriadType;
  /** Pitch classes. */
  root: number;
  third: number;
  fifth: number;
}

/** The major, minor and diminished triad on each root. */
export const TRIAD_TEMPLATES: readonly TriadTemplate[] = TRIAD_TYPES.flatMap((type) =>
  PITCH_CLASSES.map((root) => ({
    type,
    root,
    third: getPitchClass(root + type.third),
    fifth: getPitchClass(root + type.fifth),
  })),
);

/** Returns the close library voicing of a triad, with its seventh when `profiles` hold one. */
export function getTriadNotes(triad: TriadTemplate, profiles: readonly BeatProfile[]): number[] {
  function sumChroma(interval: number): number {
    const pitchClass = getPitchClass(triad.root + interval);
    return profiles.reduce((total, { chroma }) => total + chroma[pitchClass], 0);
  }

  const { third, fifth, sevenths } = triad.type;
  const meanToneChroma = (sumChroma(0) + sumChroma(third) + sumChroma(fifth)) / 3;
  const addedIntervals = sevenths
    .filter((seventh) => sumChroma(seventh) > MIN_SEVENTH_RATIO * meanToneChroma)
    .sort((first, second) => sumChroma(second) - sumChroma(first))
    .slice(0, 1);

  const rootNote = findOctaveFrom(MIN_CLOSE_BASS_NOTE, triad.root);
  return [0, third, fifth, ...addedIntervals].map((interval) => rootNote + interval);
}
