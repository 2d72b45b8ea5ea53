import { getPitchClass, getPitchClassName, PITCH_CLASSES } from '../notes';

/** A chord name reduced to one spelling: "db minor seven" and "c#m7" give equal symbols. */
export interface ChordSymbol {
  root: number;
  suffix: string;
  bass: number | null;
}

const SYMBOLS_BY_ALIAS: Record<string, string> = {
  sharp: '#',
  flat: 'b',
  minor: 'm',
  major: 'maj',
  diminished: 'dim',
  dominant: 'dom',
  augmented: 'aug',
  suspended: 'sus',
  added: 'add',
  power: '5',
  two: '2',
  four: '4',
  five: '5',
  six: '6',
  seven: '7',
  nine: '9',
  eleven: '11',
  thirteen: '13',
  second: '2',
  fourth: '4',
  fifth: '5',
  sixth: '6',
  seventh: '7',
  ninth: '9',
  eleventh: '11',
  thirteenth: '13',
  chord: '',
  th: '',
  min: 'm',
  mi: 'm',
  '-': 'm',
  '+': 'aug',
  '°': 'dim',
  ø: 'halfdim',
  δ: 'maj',
};

const ALIASES = Object.keys(SYMBOLS_BY_ALIAS);
const ALIASES_LONGEST_FIRST = [...ALIASES].sort((left, right) => right.length - left.length);
const ALIAS_PATTERN = new RegExp(ALIASES_LONGEST_FIRST.join('|').replace('+', '\\+'), 'g');

const SEPARATOR_PATTERN = /[ (),]|-(?=[a-z])/g;
const NOTE_PATTERN = '([a-g])(#|b|sharp|flat)?';
const SYMBOL_PATTERN = new RegExp(`^${NOTE_PATTERN}(.*?)(?:(?:/|over)(?:${NOTE_PATTERN})?)?$`);
const COMPLETE_SUFFIX_PATTERN = /^(?:maj|m|dim|aug|sus|add|alt|no|[#b]?\d)*$/;

const PITCH_CLASS_NAMES = PITCH_CLASSES.map((note) => getPitchClassName(note).toLowerCase());
const SEMITONES_BY_ACCIDENTAL: Record<string, number> = { '#': 1, sharp: 1, b: -1, flat: -1 };

function parsePitchClass(letter: string, accidental: string | undefined): number {
  const semitoneOffset = accidental ? SEMITONES_BY_ACCIDENTAL[accidental] : 0;
  return getPitchClass(PITCH_CLASS_NAMES.indexOf(letter) + semitoneOffset);
}

/**
 * Completes "sev" to "seven". Returns '' while `word` can still become different terms ("s"), and
 * `word` itself when it is already a symbol ("m") or begins no term.
 */
export function completeChordTerm(word: string): string {
  const aliases = ALIASES.filter((alias) => alias.startsWith(word));
  if (aliases.length === 0 || COMPLETE_SUFFIX_PATTERN.test(word)) return word;
  const symbols = new Set(aliases.map((alias) => SYMBOLS_BY_ALIAS[alias]));
  return symbols.size === 1 ? aliases[0] : '';
}

/** Converts lower-case text such as "minor seven flat five" to "m7b5". */
export function normalizeSuffix(text: string): string {
  return text
    .replace(SEPARATOR_PATTERN, '')
    .replace(ALIAS_PATTERN, (alias) => SYMBOLS_BY_ALIAS[alias])
    .replace(/^half(?:dim7?)?/, 'm7b5')
    .replace(/^dom(\d*)/, (_, degree: string) => degree || '7')
    .replace(/6\/?9/, '6add9');
}

/** Parses lower-case text with ASCII accidentals. Returns null unless it starts with a note. */
export function parseChordSymbol(text: string): ChordSymbol | null {
  const match = SYMBOL_PATTERN.exec(text.replace(SEPARATOR_PATTERN, ''));
  if (!match) return null;
  const [, rootLetter, rootAccidental, suffix, bassLetter, bassAccidental] = match;
  return {
    root: parsePitchClass(rootLetter, rootAccidental),
    suffix: normalizeSuffix(suffix),
    bass: bassLetter ? parsePitchClass(bassLetter, bassAccidental) : null,
  };
}

/** False for text that only starts with a note letter, such as "blue" or the unfinished "csu". */
export function isCompleteSymbol(symbol: ChordSymbol | null): boolean {
  return symbol !== null && COMPLETE_SUFFIX_PATTERN.test(symbol.suffix);
}
