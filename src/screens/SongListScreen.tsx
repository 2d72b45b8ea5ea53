import { type ReactElement, useState } from 'react';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useOpenSong } from '../hooks/useOpenSong';
import { useSongList, useStores } from '../hooks/useStores';
import { getNewSongName } from '../music/newSongName';
import type { SongSummary } from '../types/song';
import { formatCount } from '../utils/text';
import { SearchableSongList } from './songList/SearchableSongList';
import { SongActions } from './songList/SongActions';

export function SongListScreen(): ReactElement {
  const { songListStore } = useStores();
  const songCount = useSongList((state) => state.summaries.length);
  const openSong = useOpenSong();
  const { runAction } = useAsyncAction();
  const [menuSummary, setMenuSummary] = useState<SongSummary | null>(null);

  function openNewSong(): void {
    void runAction("Couldn't create the song", async () => {
      const { summaries, createSong } = songListStore.getState();
      const song = await createSong(getNewSongName(summaries.map((summary) => summary.name)));
      openSong(song.id);
    });
  }

  return (
    <Screen>
      {songCount === 0 ? (
        <>
          <TabHeader overline="Chordlark" title="Songs" />
          <EmptyState
            icon="playlist-music"
            title="No songs yet"
            message="Line up a few chords, add drums and bass, and hear it play."
          >
            <Button label="New song" icon="plus" variant="primary" onPress={openNewSong} />
          </EmptyState>
        </>
      ) : (
        <>
          <TabHeader overline={formatCount(songCount, 'song')} title="Songs">
            <Button
              label="New"
              accessibilityLabel="New song"
              icon="plus"
              variant="primary"
              onPress={openNewSong}
            />
          </TabHeader>
          <SearchableSongList onOpenSong={openSong} onOpenMenu={setMenuSummary} />
        </>
      )}
      {menuSummary && <SongActions summary={menuSummary} onClose={() => setMenuSummary(null)} />}
    </Screen>
  );
}
