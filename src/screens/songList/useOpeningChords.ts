import { useEffect, useState } from 'react';

import { useSongList, useVoicings } from '../../hooks/useStores';
import type { SongSummary } from '../../types/song';
import type { Voicing } from '../../types/voicing';

/** The distinct chords that a song starts with. Null while they load, and when that fails. */
export function useOpeningChords(summary: SongSummary): Voicing[] | null {
  const loadOpeningVoicingIds = useSongList((state) => state.loadOpeningVoicingIds);
  const voicingsById = useVoicings((state) => state.voicingsById);
  const [loaded, setLoaded] = useState<{ songId: string; voicingIds: string[] } | null>(null);

  // Each edit replaces `summary`. Loads resolve in call order, so the latest one wins.
  useEffect(() => {
    loadOpeningVoicingIds(summary.id).then(
      (voicingIds) => setLoaded({ songId: summary.id, voicingIds }),
      () => setLoaded(null),
    );
  }, [loadOpeningVoicingIds, summary]);

  // A recycled row still holds the result for its previous song.
  if (loaded?.songId !== summary.id) return null;
  return [...new Set(loaded.voicingIds)].flatMap((voicingId) => voicingsById.get(voicingId) ?? []);
}
