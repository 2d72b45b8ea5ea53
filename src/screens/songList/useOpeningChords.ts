import { useEffect, useState } from 'react';

import { useSongList, useVoicings } from '../../hooks/useStores';
import type { SongSummary } from '../../types/song';
import type { Voicing } from '../../types/voicing';

/** The distinct chords that a song starts with. Null while they load, and when that fails. */
export function useOpeningChords(summary: SongSummary): Voicing[] | null {
  const loadOpeningVoicingIds = useSongList((state) => state.loadOpeningVoicingIds);
  const voicingsById = useVoicings((state) => state.voicingsById);
  const [loadResult, setLoadResult] = useState<{ songId: string; voicingIds: string[] } | null>(
    null,
  );

  // Each edit replaces `summary`. Loads resolve in call order, so the latest one wins.
  useEffect(() => {
    loadOpeningVoicingIds(summary.id).then(
      (voicingIds) => setLoadResult({ songId: summary.id, voicingIds }),
      () => setLoadResult(null),
    );
  }, [loadOpeningVoicingIds, summary]);

  // A recycled row still holds the result for its previous song.
  if (loadResult?.songId !== summary.id) return null;
  return [...new Set(loadResult.voicingIds)].flatMap(
    (voicingId) => voicingsById.get(voicingId) ?? [],
  );
}
