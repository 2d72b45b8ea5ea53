import { getPitchClass, normalizeNotes } from '../music/notes';
import { MAX_VOICING_NOTE_COUNT } from '../types/limits';

/**
 * Cuts ascending, distinct `notes` to the size of a voicing. The lowest and highest notes stay.
 * Octave doublings go first, then other inner notes, both from the top down.
 */
export function reduceNotes(notes: readonly number[]): number[] {
  if (notes.length <= MAX_VOICING_NOTE_COUNT) return [...notes];

  const preferredNotes = [notes[0], notes[notes.length - 1]];
  const doubledNotes: number[] = [];
  const pitchClasses = new Set(preferredNotes.map(getPitchClass));
  for (const note of notes.slice(1, -1)) {
    const isDoubled = pitchClasses.has(getPitchClass(note));
    (isDoubled ? doubledNotes : preferredNotes).push(note);
    pitchClasses.add(getPitchClass(note));
  }
  return normalizeNotes([...preferredNotes, ...doubledNotes].slice(0, MAX_VOICING_NOTE_COUNT));
}
