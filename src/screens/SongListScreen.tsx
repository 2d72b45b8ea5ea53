import { type ReactElement, useState } from 'react';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useOpenSong } from '../hooks/useOpenSong';
import { useSongList, useStores } from '../hooks/useStores';
import { getNewSongName } from '../music/song/newSongName';
import type { SongSummary } from '../types/song';
import { formatCount } from '../utils/text';
import { ImportButton } from './songList/import/ImportButton';
import { ImportStepView } from './songList/import/ImportStepView';
import { useFileImport } from './songList/import/useFileImport';
import { SearchableSongList } from './songList/SearchableSongList';
import { SongRowMenu } from './songList/SongRowMenu';

export function SongListScreen(): ReactElement {
  const { songListStore } = useStores();
  const songCount = useSongList((state) => state.summaries.length);
  const openSong = useOpenSong();
  const fileImport = useFileImport();
  const { runAction } = useAsyncAction();
  const [menuSummary, setMenuSummary] = useState<SongSummary | null>(null);

  function openNewSong(): void {
    void runAction("Couldn't create the song", async () => {
      const { summaries, createSong } = songListStore.getState();
      const song = await createSong(getNewSongName(summaries.map((summary) => summary.name)));
      openSong(song.id);
    });
  }

  const hasSongs = songCount > 0;
  const newSongButton = (
    <Button label="New song" icon="plus" variant="primary" onPress={openNewSong} />
  );
  const importButton = <ImportButton fileImport={fileImport} />;

  return (
    <Screen>
      <TabHeader overline={hasSongs ? formatCount(songCount, 'song') : 'Chordlark'} title="Songs">
        {hasSongs && newSongButton}
      </TabHeader>
      {hasSongs ? (
        <SearchableSongList
          searchTrailing={importButton}
          onOpenSong={openSong}
          onOpenMenu={setMenuSummary}
        />
      ) : (
        <EmptyState
          icon="playlist-music"
          title="No songs yet"
          message="Line up a few chords and hear them play, or import a MIDI file or chord preset."
        >
          {newSongButton}
          {importButton}
        </EmptyState>
      )}
      <ImportStepView fileImport={fileImport} />
      {menuSummary && <SongRowMenu summary={menuSummary} onClose={() => setMenuSummary(null)} />}
    </Screen>
  );
}
