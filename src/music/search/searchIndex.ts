import { normalizeSearchText } from './searchText';
import type { Voicing } from '../../types/voicing';
import { type ChordSymbol, isCompleteSymbol, parseChordSymbol } from '../chords/chordSymbols';

export interface SearchEntry {
  name: string;
  /** Null when the name is free text. */
  symbol: ChordSymbol | null;
  mood: string;
  spacing: string;
}

// An edit replaces the voicing and its list, so neither cache is ever stale.
const entriesByVoicing = new WeakMap<Voicing, SearchEntry>();
const entriesByList = new WeakMap<readonly Voicing[], SearchEntry[]>();

function getSearchEntry(voicing: Voicing): SearchEntry {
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

/** Returns one entry per voicing, in the same order. Each name is parsed only once. */
export function getSearchEntries(voicings: readonly Voicing[]): readonly SearchEntry[] {
  const entries = entriesByList.get(voicings) ?? voicings.map(getSearchEntry);
  entriesByList.set(voicings, entries);
  return entries;
}
