import { useCallback, useEffect } from 'react';

import { usePlaybackState, useStores } from './useStores';
import type { Arrangement } from '../types/arrangement';

interface PreviewControls {
  isPreviewPlaying: boolean;
  playArrangement: (arrangement: Arrangement) => void;
  /** Does nothing while another preview is active. */
  stopPreview: () => void;
}

/** Controls the preview identified by `previewId`. Unmounting stops it. */
export function usePreview(previewId: string): PreviewControls {
  const { playback, playbackStore } = useStores();
  const isPreviewPlaying = usePlaybackState((state) => state.activePreviewId === previewId);

  const stopPreview = useCallback(() => {
    if (playbackStore.getState().activePreviewId === previewId) playback.previews.stop();
  }, [playback, playbackStore, previewId]);

  useEffect(() => stopPreview, [stopPreview]);

  return {
    isPreviewPlaying,
    playArrangement: (arrangement) => playback.previews.playArrangement(previewId, arrangement),
    stopPreview,
  };
}
