import { useEffect, useMemo } from 'react';

import type { VoicingListFilter } from './voicingListFilter';
import { isVoicingLocked } from '../../entitlement/locks';
import { useServices } from '../../hooks/useServices';
import { useIsPro, useVoicings } from '../../hooks/useStores';
import { createKeyFitPredicate } from '../../music/keyDetection';
import { prepareSearchEntries } from '../../music/search/searchIndex';
import { filterVoicings } from '../../music/search/voicingSearch';
import { FACTORY_VOICINGS } from '../../seed/factoryVoicings';
import type { Voicing } from '../../types/voicing';

interface FilterOptions {
  /** The voicings from which `isInKeyOnly` detects the key. */
  usedVoicings?: readonly Voicing[];
  isUnlockedFirst: boolean;
}

/** The sort is stable, so the voicings of one import keep their file order. */
function compareNewestFirst(first: Voicing, second: Voicing): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt > second.createdAt ? -1 : 1;
}

/** Factory voicings, then custom ones from newest to oldest. The search index is keyed by this array. */
function useSearchableVoicings(): readonly Voicing[] {
  const { clock } = useServices().audio;
  const customVoicings = useVoicings((state) => state.customVoicings);
  const voicings = useMemo(
    () => FACTORY_VOICINGS.concat([...customVoicings].sort(compareNewestFirst)),
    [customVoicings],
  );

  useEffect(() => {
    void prepareSearchEntries(voicings, clock.yieldToUi);
  }, [clock, voicings]);

  return voicings;
}

export function useFilteredVoicings(
  filter: VoicingListFilter,
  { usedVoicings, isUnlockedFirst }: FilterOptions,
): Voicing[] {
  const voicings = useSearchableVoicings();
  const isPro = useIsPro();
  const keyVoicings = filter.isInKeyOnly ? usedVoicings : undefined;
  const fitsKey = useMemo(() => createKeyFitPredicate(keyVoicings ?? []), [keyVoicings]);

  return useMemo(() => {
    const matches = filterVoicings(voicings, filter).filter(fitsKey);
    if (!filter.isUnlockedOnly && !isUnlockedFirst) return matches;

    const unlockedMatches = matches.filter((voicing) => !isVoicingLocked(voicing, isPro));
    if (filter.isUnlockedOnly) return unlockedMatches;
    return unlockedMatches.concat(matches.filter((voicing) => isVoicingLocked(voicing, isPro)));
  }, [voicings, filter, fitsKey, isUnlockedFirst, isPro]);
}
