import { createFeature, type Feature, type TableShapes } from './linearModel';
import { getRelativeTriad, TRIAD_COUNT, type TriadIndex } from './triads';
import { getPitchClass, PITCH_CLASSES, SEMITONES_PER_OCTAVE } from '../notes';

/** Beyond this length, the first chord counts for less as the progression grows. */
const FIRST_CHORD_DECAY_LENGTH = 8;
/** Balances the frequency features against the first-chord features during fitting. */
const FREQUENCY_SCALE = 2;

/**
 * Every chord is relative to the candidate tonic. A change to the tables or their features
 * requires `npm run generate:transitions`.
 */
export const TONIC_TABLE_SHAPES = {
  firstRoot: [1, SEMITONES_PER_OCTAVE],
  firstChord: [1, TRIAD_COUNT],
  chord: [1, TRIAD_COUNT],
  transition: [TRIAD_COUNT, TRIAD_COUNT],
} satisfies TableShapes;

type TonicFeature = Feature<keyof typeof TONIC_TABLE_SHAPES>;

/** The square root keeps a long two-chord vamp from outweighing every other chord. */
function getFrequencyValues(
  items: readonly number[],
  chordCount: number,
): { item: number; value: number }[] {
  const counts = new Map<number, number>();
  for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
  return Array.from(counts, ([item, count]) => ({
    item,
    value: FREQUENCY_SCALE * Math.sqrt(count / chordCount),
  }));
}

/** Returns the features of each pitch class as the tonic of the non-empty `progression`. */
export function getTonicFeatures(progression: readonly TriadIndex[]): Feature[][] {
  const [firstChord] = progression;
  const firstChordValue = Math.min(1, Math.sqrt(FIRST_CHORD_DECAY_LENGTH / progression.length));
  const transitions = progression
    .slice(1)
    .map((chord, index) => progression[index] * TRIAD_COUNT + chord);
  const chordValues = getFrequencyValues(progression, progression.length);
  const transitionValues = getFrequencyValues(transitions, progression.length);

  return PITCH_CLASSES.map((tonic): TonicFeature[] => [
    createFeature('firstRoot', 0, getPitchClass(firstChord - tonic), firstChordValue),
    createFeature('firstChord', 0, getRelativeTriad(firstChord, tonic), firstChordValue),
    ...chordValues.map(({ item: chord, value }) =>
      createFeature('chord', 0, getRelativeTriad(chord, tonic), value),
    ),
    ...transitionValues.map(({ item: transition, value }) => {
      const sourceChord = getRelativeTriad(Math.floor(transition / TRIAD_COUNT), tonic);
      const targetChord = getRelativeTriad(transition % TRIAD_COUNT, tonic);
      return createFeature('transition', sourceChord, targetChord, value);
    }),
  ]);
}
