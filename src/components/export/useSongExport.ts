import { useEffect, useRef, useState } from 'react';

import { createAudioExport, createChordSheetExport, createMidiExport } from './exportFiles';
import type { ExportFeature } from './exportFormats';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useVoicings } from '../../hooks/useStores';
import type { ShareAnchor, SharedFile } from '../../services/files/files';
import type { Song } from '../../types/song';

/** Progress is rounded down to this many steps, which bounds the number of renders. */
const PROGRESS_STEP_COUNT = 50;

interface SongExport {
  /** Writes the file and opens the share sheet. Ignored while another export is active. */
  startExport: (feature: ExportFeature, anchor?: ShareAnchor) => void;
  cancelExport: () => void;
  activeFeature: ExportFeature | null;
  /** The rendered fraction of the active audio export, 0-1. */
  audioProgress: number;
}

/** Unmounting cancels an audio render. A failure shows a toast. */
export function useSongExport(song: Song): SongExport {
  const { audio, files } = useServices();
  const voicingsById = useVoicings((state) => state.voicingsById);
  const { runAction, isPending } = useAsyncAction();
  const [latestFeature, setLatestFeature] = useState<ExportFeature | null>(null);
  const [audioProgress, setAudioProgress] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function updateProgress(fraction: number): void {
    setAudioProgress(Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
  }

  function createExport(feature: ExportFeature, signal: AbortSignal): SharedFile {
    switch (feature) {
      case 'midiExport':
        return createMidiExport(song, voicingsById);
      case 'chordSheetExport':
        return createChordSheetExport(song, voicingsById);
      case 'audioExport':
        return createAudioExport(song, voicingsById, audio.mixer, {
          signal,
          onProgress: updateProgress,
        });
    }
  }

  async function shareExport(feature: ExportFeature, anchor?: ShareAnchor): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setLatestFeature(feature);
    setAudioProgress(0);
    await audio.clock.yieldToUi();
    try {
      await files.shareFile(createExport(feature, signal), anchor);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }

  return {
    startExport: (feature, anchor) =>
      void runAction("Couldn't export the song", () => shareExport(feature, anchor)),
    cancelExport: () => abortControllerRef.current?.abort(),
    activeFeature: isPending ? latestFeature : null,
    audioProgress,
  };
}
