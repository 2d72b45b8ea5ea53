import { parseSearchQuery, type SearchQuery } from './searchQuery';
import { getSearchEntry, MATCH_RANKS, rankVoicing } from './searchRanking';
import { normalizeSearchText } from './searchText';
import type { Complexity, Quality, Voicing } from '../types/voicing';
import { truncateText } from '../utils/text';

/** A field that is null or omitted matches every voicing. */
export interface VoicingFilter {
  query?: string;
  root?: number | null;
  quality?: Quality | null;
  complexity?: Complexity | null;
  isCustomOnly?: boolean;
}

/** Longer than any name or spoken chord. Bounds the work that pasted text can cause. */
const MAX_QUERY_LENGTH = 100;

function searchVoicings(voicings: readonly Voicing[], query: SearchQuery): Voicing[] {
  const matchesByRank = Object.values(MATCH_RANKS).map((): Voicing[] => []);
  for (const voicing of voicings) {
    const rank = rankVoicing(voicing, query);
    if (rank !== null) matchesByRank[rank].push(voicing);
  }
  return matchesByRank.flat();
}

/** Parses the names while the list is idle, which the first keystroke would otherwise do. */
export function prepareVoicingSearch(voicings: readonly Voicing[]): void {
  voicings.forEach(getSearchEntry);
}

/** Lists the best matches of `query` first. Equal matches keep their order in `voicings`. */
export function filterVoicings(voicings: readonly Voicing[], filter: VoicingFilter): Voicing[] {
  const { query = '', root = null, quality = null, complexity = null, isCustomOnly } = filter;
  const candidates = voicings.filter(
    (voicing) =>
      (root === null || voicing.root === root) &&
      (quality === null || voicing.quality === quality) &&
      (complexity === null || voicing.complexity === complexity) &&
      !(isCustomOnly && voicing.isFactory),
  );
  const text = normalizeSearchText(truncateText(query, MAX_QUERY_LENGTH));
  return text === '' ? candidates : searchVoicings(candidates, parseSearchQuery(text));
}
