import { listMoodWords } from './moodSynonyms';
import { SPACINGS } from '../chords/analyzeNotes';
import {
  type ChordSymbol,
  completeChordTerm,
  isCompleteSymbol,
  normalizeSuffix,
  parseChordSymbol,
} from '../chords/chordSymbols';
import { CHORD_MOODS } from '../chords/chordTypes';

/** Every reading of a query. "da" can be the start of "Dadd9", of "Dark" or of "Dawn chorus". */
export interface SearchQuery {
  text: string;
  /** Omits the final word of "sad chords". */
  words: string[];
  /** The words that begin a mood or a spacing: "dreamy" in "dreamy c". */
  tagWords: string[];
  /** The other words as a chord name, which may be unfinished. */
  symbol: ChordSymbol | null;
  /** The other words as a chord type on any root: "sus4", "minor seven". */
  suffix: string | null;
}

const TAGS = [...CHORD_MOODS.flatMap(listMoodWords), ...SPACINGS];
const MIN_TAG_WORD_LENGTH = 2;

/** The final f is a note in "f", "dreamy f" and "d over f", but an unfinished word in "b f". */
const FINAL_NOTE_PATTERN = /(^|[a-z]{3} |\/ )[a-g]$/;

function isTagWord(word: string): boolean {
  return word.length >= MIN_TAG_WORD_LENGTH && TAGS.some((tag) => tag.startsWith(word));
}

function completeLastWord(text: string): string {
  return FINAL_NOTE_PATTERN.test(text) ? text : text.replace(/[^ ]+$/, completeChordTerm);
}

/** `text` must come from normalizeSearchText. */
export function parseSearchQuery(text: string): SearchQuery {
  const criteriaText = text.replace(/ chords?$/, '');
  const completedWords = completeLastWord(criteriaText).split(' ');
  const tagWords = completedWords.length > 1 ? completedWords.filter(isTagWord) : [];
  const chordText = completedWords.filter((word) => !tagWords.includes(word)).join(' ');
  const symbol = parseChordSymbol(chordText);
  const suffix = isCompleteSymbol(symbol) ? null : normalizeSuffix(chordText) || null;
  return { text, words: criteriaText.split(' '), tagWords, symbol, suffix };
}
