import { type ReactElement, useState } from 'react';

import { ActionRow } from '../../../components/ActionRow';
import { RenameDialog } from '../../../components/RenameDialog';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { INSTRUMENT_LABELS, InstrumentSheet } from '../../../components/sound/InstrumentSheet';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { renameSong, setSongInstrument } from '../../../music/song/songEdits';
import { hasChords } from '../../../music/song/songQueries';
import { MAX_SONG_NAME_LENGTH } from '../../../types/limits';
import type { Song } from '../../../types/song';
import { TransposeSheet } from '../harmony/TransposeSheet';
import { VoiceLeadingRow } from '../harmony/VoiceLeadingRow';

interface SongMenuProps {
  song: Song;
  onClose: () => void;
}

/** The chosen option's sheet or dialog replaces the menu. */
export function SongMenu({ song, onClose }: SongMenuProps): ReactElement {
  const editSong = useSongEdit();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'instrument' | 'transpose'>('menu');

  if (overlay === 'rename') {
    return (
      <RenameDialog
        title="Rename song"
        initialName={song.name}
        maxLength={MAX_SONG_NAME_LENGTH}
        onRename={(name) => editSong((currentSong) => renameSong(currentSong, name))}
        onClose={onClose}
      />
    );
  }
  if (overlay === 'instrument') {
    return (
      <InstrumentSheet
        instrument={song.instrument}
        onSelect={(instrument) =>
          editSong((currentSong) => setSongInstrument(currentSong, instrument))
        }
        onClose={onClose}
      />
    );
  }
  if (overlay === 'transpose') return <TransposeSheet onClose={onClose} />;

  return (
    <Sheet title={song.name} onClose={onClose}>
      <RowGroup>
        <ActionRow icon="pencil-outline" title="Rename" onPress={() => setOverlay('rename')} />
        <ActionRow
          icon="piano"
          title="Instrument"
          description={INSTRUMENT_LABELS[song.instrument]}
          trailingIcon="chevron-right"
          onPress={() => setOverlay('instrument')}
        />
        <ActionRow
          icon="swap-vertical"
          title="Higher / Lower"
          description="Move the whole song to suit your voice"
          trailingIcon="chevron-right"
          isDisabled={!hasChords(song)}
          onPress={() => setOverlay('transpose')}
        />
        <VoiceLeadingRow onDone={onClose} />
      </RowGroup>
    </Sheet>
  );
}
