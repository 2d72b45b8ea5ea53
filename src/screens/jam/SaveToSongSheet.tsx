import type { ReactElement } from 'react';

import { useJamSound } from './useJamSound';
import { SongPickerSheet } from '../../components/song/SongPickerSheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOpenSong } from '../../hooks/useOpenSong';
import { useStores } from '../../hooks/useStores';
import { addPadPressesToSong } from '../../music/jam/padPressHistory';
import { getNewSongName } from '../../music/song/newSongName';
import { createSong } from '../../music/song/songRecords';
import { showToast } from '../../services/toast';
import type { PadPress } from '../../types/jam';
import type { Song, SongSummary } from '../../types/song';

interface SaveToSongSheetProps {
  padPresses: readonly PadPress[];
  onClose: () => void;
}

/** Saving clears the history and stays in Jam, so that the next section can be played at once. */
export function SaveToSongSheet({ padPresses, onClose }: SaveToSongSheetProps): ReactElement {
  const { padStore, songListStore } = useStores();
  const { tempo, instrument, strumFeel } = useJamSound();
  const openSong = useOpenSong();
  const { runAction } = useAsyncAction();

  function addPadPresses(song: Song): Song {
    return addPadPressesToSong(song, padPresses, { tempo, strumFeelId: strumFeel.id });
  }

  function writeNewSong(): Promise<Song> {
    const { summaries, addSong } = songListStore.getState();
    const name = getNewSongName(summaries.map((summary) => summary.name));
    return addSong(addPadPresses({ ...createSong(name, new Date()), tempo, instrument }));
  }

  async function writeExistingSong(summary: SongSummary): Promise<SongSummary> {
    await songListStore.getState().editSong(summary.id, addPadPresses);
    return summary;
  }

  function savePadPresses(writeSong: () => Promise<Song | SongSummary>): void {
    void runAction("Couldn't save to the song", async () => {
      const { id, name } = await writeSong();
      padStore.getState().clearPadPressHistory();
      onClose();
      showToast({
        kind: 'success',
        title: `Saved to ${name}`,
        action: { label: 'Open', onPress: () => openSong(id) },
      });
    });
  }

  return (
    <SongPickerSheet
      title="Save to song"
      onSelectSong={(summary) => savePadPresses(() => writeExistingSong(summary))}
      onSelectNewSong={() => savePadPresses(writeNewSong)}
      onClose={onClose}
    />
  );
}
