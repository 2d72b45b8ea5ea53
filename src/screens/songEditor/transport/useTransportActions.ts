import { useServices } from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';
import { showToast } from '../../../services/toast';
import { playOpenSong } from '../../../store/songPlayback';
import type { Song } from '../../../types/song';
import type { ViewportStore } from '../viewportStore';

export interface TransportActions {
  playFromCursor: () => void;
  playWholeSong: () => void;
  /** Restarts the song if it is playing. */
  returnToStart: () => void;
}

export function useTransportActions(song: Song, viewportStore: ViewportStore): TransportActions {
  const stores = useStores();
  const { device } = useServices();
  const { showSection, startFollowing } = viewportStore.getState();

  /** Following unmounts cards and panels, which would move a screen reader's focus. */
  async function followUnlessScreenReaderEnabled(): Promise<void> {
    if (!(await device.isScreenReaderEnabled())) startFollowing();
  }

  function playFromCursor(): void {
    if (song.sections.every(({ cards }) => cards.length === 0)) {
      showToast({ kind: 'info', title: 'Add a chord to hear your song' });
      return;
    }
    playOpenSong(stores);
    void followUnlessScreenReaderEnabled();
  }

  function moveCursorToStart(): void {
    const firstSection = song.sections.at(0);
    stores.songEditorStore.getState().setCursor(null);
    if (firstSection) showSection(firstSection.id);
  }

  return {
    playFromCursor,
    playWholeSong() {
      moveCursorToStart();
      playFromCursor();
    },
    returnToStart() {
      moveCursorToStart();
      if (stores.playbackStore.getState().status !== 'stopped') playFromCursor();
    },
  };
}
