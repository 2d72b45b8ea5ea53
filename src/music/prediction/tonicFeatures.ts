import { createFeature, type Feature, type TableShapes } from './linearModel';
import type { Voicing } from '../../types/voicing';
import { memoize } from '../../utils/memoize';
import { getPitchClassSet, isPitchClassSubset } from '../chords/pitchClassSets';
import { getPitchClass, PITCH_CLASSES, SEMITONES_PER_OCTAVE } from '../notes';

/** Beyond this length, the first chord counts for less as the progression grows. */
const FIRST_CHORD_DECAY_LENGTH = 8;
/** Balances the frequency features against the first-chord features during fitting. */
const FREQUENCY_SCALE = 2;

// Semitones above the root. A chord has the first type whose intervals it contains.
/** Major, diminished, minor and no third. */
const TRIAD_TYPES = [[4], [3, 6], [3], []].map(getPitchClassSet);
/** Minor seventh, major seventh and no seventh. */
const SEVENTH_TYPES = [[10], [11], []].map(getPitchClassSet);

/**
 * A column is an interval above the candidate tonic. A change to the tables or their features
 * requires `npm run generate:transitions`.
 */
export const TONIC_TABLE_SHAPES = {
  firstRoot: [1, SEMITONES_PER_OCTAVE],
  firstTriad: [TRIAD_TYPES.length, SEMITONES_PER_OCTAVE],
  triad: [TRIAD_TYPES.length, SEMITONES_PER_OCTAVE],
  seventh: [TRIAD_TYPES.length * SEVENTH_TYPES.length, SEMITONES_PER_OCTAVE],
  bass: [1, SEMITONES_PER_OCTAVE],
  note: [1, SEMITONES_PER_OCTAVE],
  rootChange: [SEMITONES_PER_OCTAVE, SEMITONES_PER_OCTAVE],
  triadChange: [TRIAD_TYPES.length ** 2 * SEMITONES_PER_OCTAVE, SEMITONES_PER_OCTAVE],
} satisfies TableShapes;

/** A feature whose column is still an absolute pitch class. */
type Observation = Feature<keyof typeof TONIC_TABLE_SHAPES>;

export interface ClassifiedChord {
  root: number;
  /** The bass comes first. */
  pitchClasses: number[];
  triadType: number;
  seventhType: number;
}

function classifyChord({ root, notes }: Pick<Voicing, 'root' | 'notes'>): ClassifiedChord {
  const intervals = getPitchClassSet(notes.map((note) => note - root));
  return {
    root,
    pitchClasses: Array.from(new Set(notes.map(getPitchClass))),
    triadType: TRIAD_TYPES.findIndex((type) => isPitchClassSubset(type, intervals)),
    seventhType: SEVENTH_TYPES.findIndex((type) => isPitchClassSubset(type, intervals)),
  };
}

/** Collapses neighbours with the same root and triad type, because the model counts changes. */
export function classifyProgression(
  chords: readonly Pick<Voicing, 'root' | 'notes'>[],
): ClassifiedChord[] {
  return chords.map(memoize(classifyChord)).filter(({ root, triadType }, index, progression) => {
    const previousChord = progression[index - 1];
    return index === 0 || root !== previousChord.root || triadType !== previousChord.triadType;
  });
}

function listChordObservations({
  root,
  pitchClasses,
  triadType,
  seventhType,
}: ClassifiedChord): Observation[] {
  return [
    createFeature('triad', triadType, root),
    createFeature('seventh', triadType * SEVENTH_TYPES.length + seventhType, root),
    createFeature('bass', 0, pitchClasses[0]),
    ...pitchClasses.map((pitchClass) => createFeature('note', 0, pitchClass)),
  ];
}

function listChangeObservations(source: ClassifiedChord, target: ClassifiedChord): Observation[] {
  const interval = getPitchClass(target.root - source.root);
  const typePairIndex = source.triadType * TRIAD_TYPES.length + target.triadType;
  return [
    createFeature('rootChange', interval, source.root),
    createFeature('triadChange', typePairIndex * SEMITONES_PER_OCTAVE + interval, source.root),
  ];
}

/** Observes each distinct chord and chord change once, and maps the result to its count. */
function countObservations(progression: readonly ClassifiedChord[]): Map<Observation[], number> {
  const getChangeCache = memoize((source: ClassifiedChord) =>
    memoize((target: ClassifiedChord) => listChangeObservations(source, target)),
  );
  const chordObservations = progression.map(memoize(listChordObservations));
  const changeObservations = progression
    .slice(1)
    .map((target, sourceIndex) => getChangeCache(progression[sourceIndex])(target));

  const counts = new Map<Observation[], number>();
  for (const observations of chordObservations.concat(changeObservations)) {
    counts.set(observations, (counts.get(observations) ?? 0) + 1);
  }
  return counts;
}

/** The square root keeps a long two-chord vamp from outweighing every other chord. */
function listFrequencyObservations(progression: readonly ClassifiedChord[]): Observation[] {
  const totalsByCell = new Map<string, Observation>();
  countObservations(progression).forEach((count, observations) => {
    for (const { table, row, column } of observations) {
      const cellKey = `${table}${row * SEMITONES_PER_OCTAVE + column}`;
      const total = (totalsByCell.get(cellKey)?.value ?? 0) + count;
      totalsByCell.set(cellKey, createFeature(table, row, column, total));
    }
  });
  return Array.from(totalsByCell.values(), ({ table, row, column, value: total }) =>
    createFeature(table, row, column, FREQUENCY_SCALE * Math.sqrt(total / progression.length)),
  );
}

/** Returns the features of each pitch class as the tonic of the non-empty `progression`. */
export function getTonicFeatures(progression: readonly ClassifiedChord[]): Feature[][] {
  const [{ root: firstRoot, triadType: firstTriadType }] = progression;
  const firstChordValue = Math.min(1, Math.sqrt(FIRST_CHORD_DECAY_LENGTH / progression.length));
  const observations: Observation[] = [
    createFeature('firstRoot', 0, firstRoot, firstChordValue),
    createFeature('firstTriad', firstTriadType, firstRoot, firstChordValue),
    ...listFrequencyObservations(progression),
  ];

  return PITCH_CLASSES.map((tonic) =>
    observations.map(({ table, row, column, value }) =>
      createFeature(table, row, getPitchClass(column - tonic), value),
    ),
  );
}
