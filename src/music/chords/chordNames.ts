import { getPitchClass, getPitchClassName, isBlackKey } from '../notes';

const NOTE_LETTERS = 'CDEFGAB';

/** Letters between a root and a chord tone, indexed by semitones: both thirds are 2 letters up. */
const LETTER_OFFSETS = [0, 1, 1, 2, 2, 3, 4, 4, 4, 5, 6, 6];

/** Spells a black key to agree with the root: the third of E is G♯, and that of Fm is A♭. */
export function spellChordTone(root: number, note: number): string {
  const defaultName = getPitchClassName(note);
  if (!isBlackKey(note)) return defaultName;

  const rootLetterIndex = NOTE_LETTERS.indexOf(getPitchClassName(root)[0]);
  const letterOffset = LETTER_OFFSETS[getPitchClass(note - root)];
  const letter = NOTE_LETTERS[(rootLetterIndex + letterOffset) % NOTE_LETTERS.length];
  if (letter === getPitchClassName(note - 1)) return `${letter}♯`;
  if (letter === getPitchClassName(note + 1)) return `${letter}♭`;
  return defaultName;
}

/** Appends the bass after a slash unless it is the root: `B♭maj7`, `C/E`. */
export function formatChordName(root: number, suffix: string, bassNote: number): string {
  const symbol = `${getPitchClassName(root)}${suffix}`;
  return getPitchClass(bassNote) === root ? symbol : `${symbol}/${spellChordTone(root, bassNote)}`;
}
