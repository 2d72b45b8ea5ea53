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
import { SmoothChangesRow } from '../assist/SmoothChangesRow';
import { TransposeSheet } from '../assist/TransposeSheet';

interface SongMenuProps {
  song: Song;
  onClose: () => void;
}

/** The chosen option's sheet or dialog replaces the menu. */
export function SongMenu({ song, onClose }: SongMenuProps): ReactElement {
  const editSong = useSongEdit();
  const [option, setOption] = useState<'rename' | 'instrument' | 'transpose' | null>(null);

  if (option === 'rename') {
    return (
      <RenameDialog
        title="Rename song"
        initialName={song.name}
        maxLength={MAX_SONG_NAME_LENGTH}
        onRename={(name) => editSong((openSong) => renameSong(openSong, name))}
        onClose={onClose}
      />
    );
  }
  if (option === 'instrument') {
    return (
      <InstrumentSheet
        instrument={song.instrument}
        onSelect={(instrument) => editSong((openSong) => setSongInstrument(openSong, instrument))}
        onClose={onClose}
      />
    );
  }
  if (option === 'transpose') return <TransposeSheet onClose={onClose} />;

  return (
    <Sheet title={song.name} onClose={onClose}>
      <RowGroup>
        <ActionRow icon="pencil-outline" title="Rename" onPress={() => setOption('rename')} />
        <ActionRow
          icon="piano"
          title="Instrument"
          description={INSTRUMENT_LABELS[song.instrument]}
          trailingIcon="chevron-right"
          onPress={() => setOption('instrument')}
        />
        <ActionRow
          icon="swap-vertical"
          title="Higher / Lower"
          description="Move the whole song to suit your voice"
          trailingIcon="chevron-right"
          isDisabled={!hasChords(song)}
          onPress={() => setOption('transpose')}
        />
        <SmoothChangesRow onDone={onClose} />
      </RowGroup>
    </Sheet>
  );
}
