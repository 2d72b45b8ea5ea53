import { detect } from '@tonaljs/chord-detect';

import { CHORD_TYPES_BY_SUFFIX, type ChordType } from './chordTypes';
import { getPitchClass, PITCH_CLASSES } from '../notes';
import { getPitchClassSet, hasPitchClass, type PitchClassSet } from './pitchClassSets';

export interface Chord {
  /** Pitch class, 0-11. */
  root: number;
  type: ChordType;
}

const TONAL_NOTE_NAMES = ['C', 'Db', 'D', 'Eb', 'E', 'F', 'Gb', 'G', 'Ab', 'A', 'Bb', 'B'];

/** Captures the root and the symbol. Chord charts do not mention an omitted fifth. */
const TONAL_CHORD_PATTERN = /^([A-G]b?)(.*?)(?:no5)?(?:\/[A-G]b?)?$/;

/** The symbols that tonal spells differently from a chord chart. */
const SUFFIXES_BY_TONAL_SYMBOL: Partial<Record<string, string>> = {
  M: '',
  Madd9: 'add9',
  Madd4: 'add4',
  m69: 'm6add9',
  mM9: 'mMaj9',
  oM7: 'dimMaj7',
  sus24: 'sus4add9',
  M7sus4: 'maj7sus4',
  M9sus4: 'maj9sus4',
  M7b5: 'maj7♭5',
  M9b5: 'maj9♯11',
  M7add13: 'maj13',
  alt7: '7♭9',
  'maj#4': 'maj7♯11',
  'M13#11': 'maj13♯11',
  'maj7(11)': 'maj11',
  'maj7(13)': 'maj13',
  'maj13(11)': 'maj13',
  'm7(13)': 'm13',
  'm13(11)': 'm13',
  'm7b5(11)': 'm11♭5',
  '7add6': '13',
  '7b6': '7♭13',
  '7b13': '7♯5',
  '7b9sus4': '7sus4♭9',
  '7sus4(13)': '13sus4',
  '7susadd3': '7add11',
  '9b13': '9♯5',
  '9(b13)': '9♭13',
  '9no5(11)': '11',
  '9(11)': '11',
  '11': '9sus4',
  '13(11)': '13',
};

/** Keyed by the intervals above the bass, so all 12 keys share at most 2,048 entries. */
const chordsByIntervalSet = new Map<PitchClassSet, Chord | null>();

function parseTonalChord(tonalName: string): Chord | null {
  const match = TONAL_CHORD_PATTERN.exec(tonalName);
  if (!match) return null;
  const [, rootName, symbol] = match;
  const suffix = SUFFIXES_BY_TONAL_SYMBOL[symbol] ?? symbol.replace(/#/g, '♯').replace(/b/g, '♭');
  const type = CHORD_TYPES_BY_SUFFIX.get(suffix);
  return type ? { root: TONAL_NOTE_NAMES.indexOf(rootName), type } : null;
}

/** `intervalSet` holds the pitch classes of a chord transposed to a bass of C. */
function identifyChordOverC(intervalSet: PitchClassSet): Chord | null {
  const cachedChord = chordsByIntervalSet.get(intervalSet);
  if (cachedChord !== undefined) return cachedChord;

  const intervals = PITCH_CLASSES.filter((interval) => hasPitchClass(intervalSet, interval));
  const candidates = detect(intervals.map((interval) => TONAL_NOTE_NAMES[interval]));
  const chord = candidates.map(parseTonalChord).find((candidate) => candidate !== null) ?? null;
  chordsByIntervalSet.set(intervalSet, chord);
  return chord;
}

/** Returns null when `sortedNotes` form no known chord type. */
export function identifyChord(sortedNotes: readonly number[]): Chord | null {
  const bassNote = sortedNotes[0];
  const intervalSet = getPitchClassSet(sortedNotes.map((note) => note - bassNote));
  const chord = identifyChordOverC(intervalSet);
  return chord && { root: getPitchClass(bassNote + chord.root), type: chord.type };
}
