import { useMemo } from 'react';

import { isVoicingLocked } from '../../../entitlement/locks';
import { useIsPro, useVoicings } from '../../../hooks/useStores';
import {
  type SongPosition,
  type SongSuggestions,
  suggestSongVoicings,
} from '../../../music/chordSuggestions';
import type { Song } from '../../../types/song';

export function useSongSuggestions(
  song: Song,
  { sectionId, cardIndex }: SongPosition,
): SongSuggestions {
  const voicingsById = useVoicings((state) => state.voicingsById);
  const isPro = useIsPro();

  return useMemo(
    () =>
      suggestSongVoicings(
        song,
        { sectionId, cardIndex },
        voicingsById,
        (voicing) => !isVoicingLocked(voicing, isPro),
      ),
    [song, sectionId, cardIndex, voicingsById, isPro],
  );
}
