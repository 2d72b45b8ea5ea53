import { type ReactElement, useState } from 'react';

import { TempoSheet } from '../../../components/sound/TempoSheet';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { setSongTempo } from '../../../music/song/songEdits';
import { formatMeter } from '../../../music/timing';
import type { Song } from '../../../types/song';
import { createId } from '../../../utils/createId';

interface SongTempoSheetProps {
  song: Song;
  onClose: () => void;
}

/** All changes made while the sheet is open form one undo step. */
export function SongTempoSheet({ song, onClose }: SongTempoSheetProps): ReactElement {
  const editSong = useSongEdit();
  const [undoGroupId] = useState(createId);
  const eighthNoteHint = `In ${formatMeter(song)} the tempo counts eighth notes, ${song.timeSigNum} to a bar.`;

  return (
    <TempoSheet
      tempo={song.tempo}
      hint={song.timeSigDen === 8 ? eighthNoteHint : undefined}
      onChange={(tempo) =>
        editSong((currentSong) => setSongTempo(currentSong, tempo), { undoGroupId })
      }
      onClose={onClose}
    />
  );
}
