import { formatChordName, spellChordTone } from './chordNames';
import { type Chord, identifyChord } from './identifyChord';
import type { Complexity, Voicing } from '../../types/voicing';
import {
  getNoteName,
  getOctave,
  getPitchClass,
  getPitchClassName,
  normalizeNotes,
  SEMITONES_PER_OCTAVE,
} from '../notes';

export type NoteAnalysis = Pick<
  Voicing,
  'name' | 'root' | 'quality' | 'complexity' | 'mood' | 'spacing' | 'freeTier'
>;

/** Only factory voicings are `guitar`; the other spacings follow from the span of the notes. */
export const SPACINGS = ['close', 'open', 'wide', 'guitar'] as const;
type Spacing = (typeof SPACINGS)[number];

const TRIAD_NOTE_COUNT = 3;
const SEVENTH_CHORD_NOTE_COUNT = 4;

function getSpacing(sortedNotes: readonly number[]): Spacing {
  const spanSemitones = sortedNotes[sortedNotes.length - 1] - sortedNotes[0];
  if (spanSemitones <= SEMITONES_PER_OCTAVE) return 'close';
  return spanSemitones < 2 * SEMITONES_PER_OCTAVE ? 'open' : 'wide';
}

function getComplexity(pitchClassCount: number): Complexity {
  if (pitchClassCount <= TRIAD_NOTE_COUNT) return 1;
  return pitchClassCount === SEVENTH_CHORD_NOTE_COUNT ? 2 : 3;
}

function describeUnknownChord(sortedNotes: readonly number[]): NoteAnalysis {
  const pitchClassNames = Array.from(new Set(sortedNotes.map(getPitchClassName)));
  // A lone "C" would read as C major, so a single pitch class keeps its octave numbers.
  const noteNames = pitchClassNames.length === 1 ? sortedNotes.map(getNoteName) : pitchClassNames;
  return {
    name: noteNames.join(' '),
    root: getPitchClass(sortedNotes[0]),
    quality: 'other',
    complexity: getComplexity(pitchClassNames.length),
    mood: pitchClassNames.length < TRIAD_NOTE_COUNT ? 'Bare' : 'Curious',
    spacing: getSpacing(sortedNotes),
    freeTier: false,
  };
}

/** Describes `sortedNotes` as a voicing of a chord that the caller already knows. */
export function describeChord(chord: Chord, sortedNotes: readonly number[]): NoteAnalysis {
  const { root, type } = chord;
  return {
    name: formatChordName(chord, sortedNotes[0]),
    root,
    quality: type.quality,
    complexity: type.complexity,
    mood: type.mood,
    spacing: getSpacing(sortedNotes),
    freeTier: type.quality === 'major' || type.quality === 'minor',
  };
}

/** Accepts notes in any order. Throws a RangeError when `notes` is empty. */
export function analyzeNotes(notes: readonly number[]): NoteAnalysis {
  if (notes.length === 0) throw new RangeError('notes must contain at least 1 note');
  const sortedNotes = normalizeNotes(notes);
  const chord = identifyChord(sortedNotes);
  return chord ? describeChord(chord, sortedNotes) : describeUnknownChord(sortedNotes);
}

/** Maps each note to its name within the chord: 68 is G♯4 in E major and A♭4 in F minor. */
export function spellNotes(sortedNotes: readonly number[]): ReadonlyMap<number, string> {
  const chord = identifyChord(sortedNotes);
  return new Map(
    sortedNotes.map((note) => [
      note,
      chord ? `${spellChordTone(chord, note)}${getOctave(note)}` : getNoteName(note),
    ]),
  );
}
