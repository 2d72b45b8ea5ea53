import { usePreview } from '../../hooks/usePreview';
import { useStores } from '../../hooks/useStores';
import type { Arrangement } from '../../types/arrangement';
import type { Song } from '../../types/song';
import type { VoicingsById } from '../../types/voicing';

/**
 * Receives the state at the time of the call, which includes an edit or purchase just made.
 * Returns null when there is nothing to play.
 */
export type ArrangePreview = (
  song: Song,
  voicingsById: VoicingsById,
  isPro: boolean,
) => Arrangement | null;

interface SongPreview {
  isPreviewPlaying: boolean;
  /** Stops the song, so that the two never overlap. */
  playPreview: (arrangePreview: ArrangePreview) => void;
  togglePreview: (arrangePreview: ArrangePreview) => void;
  /** Does nothing while the song plays, because the edit is heard in the song. */
  auditionEdit: (arrangePreview: ArrangePreview) => void;
  stopPreview: () => void;
}

/** Plays previews in the open song's tempo, meter and instrument. Unmounting stops them. */
export function useSongPreview(previewId: string): SongPreview {
  const { playback, playbackStore, songEditorStore, voicingStore, entitlementStore } = useStores();
  const { isPreviewPlaying, playArrangement, stopPreview } = usePreview(previewId);

  function isSongPlaying(): boolean {
    return playbackStore.getState().status !== 'stopped';
  }

  function playPreview(arrangePreview: ArrangePreview): void {
    const { song } = songEditorStore.getState();
    if (!song) return;
    if (isSongPlaying()) playback.transport.stop();
    const { voicingsById } = voicingStore.getState();
    const { isPro } = entitlementStore.getState();
    const arrangement = arrangePreview(song, voicingsById, isPro);
    if (arrangement) playArrangement(arrangement);
    else stopPreview();
  }

  function auditionEdit(arrangePreview: ArrangePreview): void {
    if (!isSongPlaying()) playPreview(arrangePreview);
  }

  const togglePreview = isPreviewPlaying ? stopPreview : playPreview;
  return { isPreviewPlaying, playPreview, stopPreview, togglePreview, auditionEdit };
}
