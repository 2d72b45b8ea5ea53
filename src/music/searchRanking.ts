import { type ChordSymbol, isCompleteSymbol, parseChordSymbol } from './chordSymbols';
import type { SearchQuery } from './searchQuery';
import { normalizeSearchText } from './searchText';
import type { Voicing } from '../types/voicing';

/** A lower rank is listed first. */
export const MATCH_RANKS = { exact: 0, inversion: 1, extension: 2, namePrefix: 3, partial: 4 };

interface SearchEntry {
  name: string;
  /** Null when the name is free text. */
  symbol: ChordSymbol | null;
  mood: string;
  spacing: string;
}

const MAJOR_SUFFIX = 'maj';
const MINOR_SUFFIX = 'm';

// An edit replaces the voicing object, so an entry is never stale.
const entriesByVoicing = new WeakMap<Voicing, SearchEntry>();

/** Parses the name of `voicing` on the first call and caches the result. */
export function getSearchEntry(voicing: Voicing): SearchEntry {
  const cachedEntry = entriesByVoicing.get(voicing);
  if (cachedEntry) return cachedEntry;

  const name = normalizeSearchText(voicing.name);
  const symbol = parseChordSymbol(name);
  const entry = {
    name,
    symbol: isCompleteSymbol(symbol) ? symbol : null,
    mood: voicing.mood.toLowerCase(),
    spacing: voicing.spacing,
  };
  entriesByVoicing.set(voicing, entry);
  return entry;
}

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
  return entry.mood.startsWith(word) || entry.spacing.startsWith(word);
}

function matchesWord(entry: SearchEntry, word: string): boolean {
  const isFreeText = entry.symbol === null;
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

/** Returns one of MATCH_RANKS, or null when `voicing` does not match. */
export function rankVoicing(voicing: Voicing, query: SearchQuery): number | null {
  const entry = getSearchEntry(voicing);
  return rankAsChord(entry, query) ?? rankAsText(entry, query);
}
