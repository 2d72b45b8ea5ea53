import { useMemo } from 'react';

import { isVoicingLocked } from '../../../entitlement/locks';
import { useIsPro, useSongEditor } from '../../../hooks/useStores';
import { type SongSuggestions, suggestSongVoicings } from '../../../music/chordSuggestions';
import { type CardPosition, countChordsBefore } from '../../../music/song/songVoicings';
import type { Song } from '../../../types/song';

/** `song` must be the open song. */
export function useSongSuggestions(song: Song, position: CardPosition): SongSuggestions {
  const harmony = useSongEditor((state) => state.harmony);
  const isPro = useIsPro();
  const previousChordCount = countChordsBefore(song, position);

  return useMemo(
    () =>
      suggestSongVoicings(
        harmony,
        previousChordCount,
        (voicing) => !isVoicingLocked(voicing, isPro),
      ),
    [harmony, previousChordCount, isPro],
  );
}
