import { listMoodWords } from './moodSynonyms';
import { normalizeSearchText } from './searchText';
import type { Voicing } from '../../types/voicing';
import { formatChordName } from '../chords/chordNames';
import { type ChordSymbol, isCompleteSymbol, parseChordSymbol } from '../chords/chordSymbols';
import { identifyChord } from '../chords/identifyChord';

export interface SearchEntry {
  name: string;
  /** True when `name` is not a chord symbol. */
  isFreeText: boolean;
  /** Parsed from the name, or else detected from the notes. Null when they form no chord. */
  symbol: ChordSymbol | null;
  /** The spacing, the mood and its synonyms, each preceded by a space. */
  tagText: string;
}

/** Small, because the first detection of each chord type is slow on Hermes. */
const INDEXING_BATCH_SIZE = 16;

// An edit replaces the voicing and its list, so neither cache is ever stale.
const entriesByVoicing = new WeakMap<Voicing, SearchEntry>();
const entriesByList = new WeakMap<readonly Voicing[], SearchEntry[]>();

function parseCompleteSymbol(text: string): ChordSymbol | null {
  const symbol = parseChordSymbol(text);
  return isCompleteSymbol(symbol) ? symbol : null;
}

function detectSymbol({ notes }: Voicing): ChordSymbol | null {
  const chord = identifyChord(notes);
  return chord && parseCompleteSymbol(normalizeSearchText(formatChordName(chord, notes[0])));
}

function getSearchEntry(voicing: Voicing): SearchEntry {
  const cachedEntry = entriesByVoicing.get(voicing);
  if (cachedEntry) return cachedEntry;

  const name = normalizeSearchText(voicing.name);
  const nameSymbol = parseCompleteSymbol(name);
  const entry = {
    name,
    isFreeText: nameSymbol === null,
    symbol: nameSymbol ?? detectSymbol(voicing),
    tagText: ` ${voicing.spacing} ${listMoodWords(voicing.mood).join(' ')}`,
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

/** Creates the missing entries while the UI is idle, which the first keystroke would otherwise do. */
export async function prepareSearchEntries(
  voicings: readonly Voicing[],
  yieldToUi: () => Promise<void>,
): Promise<void> {
  const unindexedVoicings = voicings.filter((voicing) => !entriesByVoicing.has(voicing));
  for (let index = 0; index < unindexedVoicings.length; index += INDEXING_BATCH_SIZE) {
    await yieldToUi();
    unindexedVoicings.slice(index, index + INDEXING_BATCH_SIZE).forEach(getSearchEntry);
  }
}
