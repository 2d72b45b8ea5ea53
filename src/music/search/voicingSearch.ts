import { getSearchEntries } from './searchIndex';
import { parseSearchQuery } from './searchQuery';
import { MATCH_RANKS, rankSearchEntry } from './searchRanking';
import { normalizeSearchText } from './searchText';
import type { Complexity, Quality, Voicing } from '../../types/voicing';
import { truncateText } from '../../utils/text';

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

function createFieldPredicate(filter: VoicingFilter): (voicing: Voicing) => boolean {
  const { root = null, quality = null, complexity = null, isCustomOnly } = filter;
  return (voicing) =>
    (root === null || voicing.root === root) &&
    (quality === null || voicing.quality === quality) &&
    (complexity === null || voicing.complexity === complexity) &&
    !(isCustomOnly && voicing.isFactory);
}

/** Lists the best matches of `query` first. Equal matches keep their order in `voicings`. */
export function filterVoicings(voicings: readonly Voicing[], filter: VoicingFilter): Voicing[] {
  const matchesFields = createFieldPredicate(filter);
  const text = normalizeSearchText(truncateText(filter.query ?? '', MAX_QUERY_LENGTH));
  if (text === '') return voicings.filter(matchesFields);

  const query = parseSearchQuery(text);
  const entries = getSearchEntries(voicings);
  const matchesByRank = Object.values(MATCH_RANKS).map((): Voicing[] => []);
  voicings.forEach((voicing, index) => {
    const rank = matchesFields(voicing) ? rankSearchEntry(entries[index], query) : null;
    if (rank !== null) matchesByRank[rank].push(voicing);
  });
  return matchesByRank.flat();
}
