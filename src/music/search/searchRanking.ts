import type { SearchEntry } from './searchIndex';
import type { SearchQuery } from './searchQuery';
import type { ChordSymbol } from '../chords/chordSymbols';

/** A lower rank is listed first. */
export const MATCH_RANKS = { exact: 0, inversion: 1, extension: 2, namePrefix: 3, partial: 4 };

const MAJOR_SUFFIX = 'maj';
const MINOR_SUFFIX = 'm';

function isSameSuffix(left: string, right: string): boolean {
  return (left || MAJOR_SUFFIX) === (right || MAJOR_SUFFIX);
}

function extendsSuffix(suffix: string, baseSuffix: string): boolean {
  if (baseSuffix === MINOR_SUFFIX && suffix.startsWith(MAJOR_SUFFIX)) return false;
  return suffix.startsWith(baseSuffix);
}

function rankBySymbol(symbol: ChordSymbol, querySymbol: ChordSymbol | null): number | null {
  if (querySymbol === null || symbol.root !== querySymbol.root) return null;
  if (querySymbol.bass !== null && symbol.bass !== querySymbol.bass) return null;
  if (isSameSuffix(symbol.suffix, querySymbol.suffix)) {
    return symbol.bass === querySymbol.bass ? MATCH_RANKS.exact : MATCH_RANKS.inversion;
  }
  return extendsSuffix(symbol.suffix, querySymbol.suffix) ? MATCH_RANKS.extension : null;
}

function rankBySuffix({ suffix, bass }: ChordSymbol, querySuffix: string | null): number | null {
  if (querySuffix === null) return null;
  if (isSameSuffix(suffix, querySuffix)) {
    return bass === null ? MATCH_RANKS.exact : MATCH_RANKS.inversion;
  }
  if (extendsSuffix(suffix, querySuffix)) return MATCH_RANKS.extension;
  // "dim" and "maj7" contain an m that does not mean minor.
  return querySuffix !== MINOR_SUFFIX && suffix.includes(querySuffix) ? MATCH_RANKS.partial : null;
}

function matchesTag(entry: SearchEntry, word: string): boolean {
  return entry.tagText.includes(` ${word}`);
}

function matchesWord(entry: SearchEntry, word: string): boolean {
  const { isFreeText } = entry;
  // A lone "b" is a note or an initial: it matches neither "Bright" nor the flat in "Verse A♭".
  const isNoteLetter = word.length === 1 && word >= 'a' && word <= 'g';
  if (isNoteLetter) return isFreeText && ` ${entry.name}`.includes(` ${word}`);
  return (isFreeText && entry.name.includes(word)) || matchesTag(entry, word);
}

function rankAsChord(entry: SearchEntry, query: SearchQuery): number | null {
  if (entry.symbol === null) return null;
  const rank = rankBySymbol(entry.symbol, query.symbol) ?? rankBySuffix(entry.symbol, query.suffix);
  return rank !== null && query.tagWords.every((word) => matchesTag(entry, word)) ? rank : null;
}

function rankAsText(entry: SearchEntry, query: SearchQuery): number | null {
  if (entry.name === query.text) return MATCH_RANKS.exact;
  if (entry.name.startsWith(query.text)) return MATCH_RANKS.namePrefix;
  return query.words.every((word) => matchesWord(entry, word)) ? MATCH_RANKS.partial : null;
}

/** Returns one of MATCH_RANKS, or null when `entry` does not match. */
export function rankSearchEntry(entry: SearchEntry, query: SearchQuery): number | null {
  return rankAsChord(entry, query) ?? rankAsText(entry, query);
}
