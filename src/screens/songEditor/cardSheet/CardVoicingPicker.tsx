import { type ReactElement, type ReactNode, useMemo } from 'react';

import { VoicingPickerSheet } from '../../../components/voicing/VoicingPickerSheet';
import { useVoicings } from '../../../hooks/useStores';
import type { SongPosition } from '../../../music/chordSuggestions';
import { listSongVoicings } from '../../../music/song/songVoicings';
import type { Song } from '../../../types/song';
import { useSongSuggestions } from '../assist/useSongSuggestions';

interface CardVoicingPickerProps {
  title: string;
  subtitle?: string;
  song: Song;
  position: SongPosition;
  selectedVoicingId?: string;
  headerTrailing?: ReactNode;
  /** `voicingId` is null for a rest. */
  onSelect: (voicingId: string | null) => void;
  onClose: () => void;
}

/** The voicing picker with the suggestions and key filter for `position` in `song`. */
export function CardVoicingPicker({
  song,
  position,
  onSelect,
  ...pickerProps
}: CardVoicingPickerProps): ReactElement {
  const voicingsById = useVoicings((state) => state.voicingsById);
  const suggestions = useSongSuggestions(song, position);
  const usedVoicings = useMemo(() => listSongVoicings(song, voicingsById), [song, voicingsById]);

  return (
    <VoicingPickerSheet
      {...pickerProps}
      instrument={song.instrument}
      suggestions={suggestions}
      keyFilter={{ label: 'Fits this song', usedVoicings }}
      onSelect={(voicing) => onSelect(voicing.id)}
      onSelectRest={() => onSelect(null)}
    />
  );
}
