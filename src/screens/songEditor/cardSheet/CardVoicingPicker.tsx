import type { ReactElement, ReactNode } from 'react';

import { VoicingPickerSheet } from '../../../components/voicing/VoicingPickerSheet';
import { useSongEditor } from '../../../hooks/useStores';
import type { CardPosition } from '../../../music/song/songVoicings';
import type { Song } from '../../../types/song';
import { useSongSuggestions } from '../harmony/useSongSuggestions';

interface CardVoicingPickerProps {
  title: string;
  subtitle?: string;
  song: Song;
  position: CardPosition;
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
  const suggestions = useSongSuggestions(song, position);
  const usedVoicings = useSongEditor((state) => state.harmony.voicings);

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
