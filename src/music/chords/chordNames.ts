import type { Chord } from './identifyChord';
import { getPitchClass, getPitchClassName, isBlackKey } from '../notes';

const NOTE_LETTERS = 'CDEFGAB';

/** Letters between a root and a chord tone, indexed by semitones: both thirds are 2 letters up. */
const LETTER_OFFSETS = [0, 1, 1, 2, 2, 3, 4, 4, 4, 5, 6, 6];

/** The degrees that a suffix spells on another letter than LETTER_OFFSETS gives. */
const ALTERED_DEGREES = [
  { symbol: '♯9', semitones: 3, letterOffset: 1 },
  { symbol: '♯11', semitones: 6, letterOffset: 3 },
  { symbol: '♭13', semitones: 8, letterOffset: 5 },
];

/** The chord types that are a triad plus one note, `semitones` above the root. */
const ADDED_NOTE_CHORDS = [
  { suffix: 'add9', triadSuffix: '', semitones: 2 },
  { suffix: 'add4', triadSuffix: '', semitones: 5 },
  { suffix: 'madd9', triadSuffix: 'm', semitones: 2 },
  { suffix: 'madd4', triadSuffix: 'm', semitones: 5 },
];

function getLetterOffset({ root, type }: Chord, note: number): number {
  const interval = getPitchClass(note - root);
  const alteredDegree = ALTERED_DEGREES.find(
    ({ symbol, semitones }) => semitones === interval && type.suffix.includes(symbol),
  );
  return alteredDegree?.letterOffset ?? LETTER_OFFSETS[interval];
}

/** Spells a black key to agree with the root: the third of E is G♯, and that of Fm is A♭. */
export function spellChordTone(chord: Chord, note: number): string {
  const defaultName = getPitchClassName(note);
  if (!isBlackKey(note)) return defaultName;

  const rootLetterIndex = NOTE_LETTERS.indexOf(getPitchClassName(chord.root)[0]);
  const letterOffset = getLetterOffset(chord, note);
  const letter = NOTE_LETTERS[(rootLetterIndex + letterOffset) % NOTE_LETTERS.length];
  if (letter === getPitchClassName(note - 1)) return `${letter}♯`;
  if (letter === getPitchClassName(note + 1)) return `${letter}♭`;
  return defaultName;
}

/** An added note in the bass is named by the slash alone: G-F-A-C is F/G, not Fadd9/G. */
function getSuffixOverBass({ root, type }: Chord, bassNote: number): string {
  const addedNoteChord = ADDED_NOTE_CHORDS.find(
    ({ suffix, semitones }) =>
      suffix === type.suffix && semitones === getPitchClass(bassNote - root),
  );
  return addedNoteChord?.triadSuffix ?? type.suffix;
}

/** Appends the bass after a slash unless it is the root: `B♭maj7`, `C/E`. */
export function formatChordName(chord: Chord, bassNote: number): string {
  const symbol = `${getPitchClassName(chord.root)}${getSuffixOverBass(chord, bassNote)}`;
  if (getPitchClass(bassNote) === chord.root) return symbol;
  return `${symbol}/${spellChordTone(chord, bassNote)}`;
}
