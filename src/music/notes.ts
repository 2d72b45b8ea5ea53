import { MIDI_NOTE_RANGE } from '../types/limits';
import { isIntegerInRange, listIndexes } from '../utils/numbers';

export const SEMITONES_PER_OCTAVE = 12;
export const MINOR_THIRD_SEMITONES = 3;
export const MAJOR_THIRD_SEMITONES = 4;
export const MIDDLE_C = 60;
/** F3. The lowest note of a close factory voicing lies in the octave from this note. */
export const MIN_CLOSE_BASS_NOTE = 53;
export const PITCH_CLASSES: readonly number[] = listIndexes(SEMITONES_PER_OCTAVE);

const PITCH_CLASS_NAMES = ['C', 'C♯', 'D', 'E♭', 'E', 'F', 'F♯', 'G', 'A♭', 'A', 'B♭', 'B'];
const BLACK_KEY_PITCH_CLASSES = [1, 3, 6, 8, 10];

export function isMidiNote(note: number): boolean {
  return isIntegerInRange(note, MIDI_NOTE_RANGE);
}

/** Returns 0-11, also for a negative `note` such as a descending interval. */
export function getPitchClass(note: number): number {
  return ((note % SEMITONES_PER_OCTAVE) + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE;
}

/** Accepts a pitch class or a MIDI note number. */
export function getPitchClassName(note: number): string {
  return PITCH_CLASS_NAMES[getPitchClass(note)];
}

/** Uses scientific pitch notation: 60 is C4. */
export function getOctave(note: number): number {
  return Math.floor(note / SEMITONES_PER_OCTAVE) - 1;
}

export function getNoteName(note: number): string {
  return `${getPitchClassName(note)}${getOctave(note)}`;
}

export function isBlackKey(note: number): boolean {
  return BLACK_KEY_PITCH_CLASSES.includes(getPitchClass(note));
}

/** Returns the lowest note from `minNote` up that has the pitch class of `note`. */
export function findOctaveFrom(minNote: number, note: number): number {
  return minNote + getPitchClass(note - minNote);
}

/** Returns the distinct notes in ascending order. */
export function normalizeNotes(notes: readonly number[]): number[] {
  return Array.from(new Set(notes)).sort((left, right) => left - right);
}

/** Equal for two lists of the same notes, regardless of order and duplicates. */
export function getNotesKey(notes: readonly number[]): string {
  return normalizeNotes(notes).join(',');
}
