import { normalizeSearchText } from './searchText';
import type { SongSummary } from '../../types/song';

/** Keeps the songs whose name contains every word of `query`, ignoring case and accents. */
export function searchSongs(
  summaries: readonly SongSummary[],
  query: string,
): readonly SongSummary[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return summaries;
  const words = normalizedQuery.split(' ');
  return summaries.filter((summary) => {
    const name = normalizeSearchText(summary.name);
    return words.every((word) => name.includes(word));
  });
}
