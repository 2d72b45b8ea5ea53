import type { VoicingFilter } from '../../music/search/voicingSearch';
import type { Voicing } from '../../types/voicing';

export interface VoicingListFilter extends Required<VoicingFilter> {
  isUnlockedOnly: boolean;
  isInKeyOnly: boolean;
}

/** Configures the "Fits…" chip. The key is detected from `usedVoicings`, in playing order. */
export interface KeyFilter {
  label: string;
  usedVoicings: readonly Voicing[];
}

export const EMPTY_FILTER: VoicingListFilter = {
  query: '',
  root: null,
  quality: null,
  complexity: null,
  isCustomOnly: false,
  isUnlockedOnly: false,
  isInKeyOnly: false,
};

/** True when `filter` targets specific chords. The key and lock filters do not count. */
export function hasSearchCriteria(filter: VoicingListFilter): boolean {
  const { query, root, quality, complexity, isCustomOnly } = filter;
  return query !== '' || root !== null || quality !== null || complexity !== null || isCustomOnly;
}
