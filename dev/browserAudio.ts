import { Asset } from 'expo-asset';

import type { SampleLoader } from '../src/audio/sampleBank';
import type { AudioFileStore } from '../src/services/audio/audioFileStore';
import { createAudioServices, type AudioServices } from '../src/services/audio/audioServices';
import { expoAudioOutput } from '../src/services/audio/expoAudioOutput';
import { SAMPLE_ASSETS } from '../src/services/audio/sampleAssets';
import { systemClock } from '../src/services/audio/systemClock';

const blobFileStore: AudioFileStore = {
  writeFile: (chunks) =>
    URL.createObjectURL(new Blob([...chunks] as BlobPart[], { type: 'audio/wav' })),
  deleteFile: (uri) => URL.revokeObjectURL(uri),
};

const fetchSampleLoader: SampleLoader = {
  async loadSampleBytes(sampleName) {
    const response = await fetch(Asset.fromModule(SAMPLE_ASSETS[sampleName]).uri);
    if (!response.ok) throw new Error(`Sample "${sampleName}" returned HTTP ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  },
};

/** A browser rejects a `play()` that a quick stop interrupts, and expo-audio leaves it unhandled. */
function ignoreInterruptedPlay(event: PromiseRejectionEvent): void {
  const { reason } = event;
  if (!(reason instanceof DOMException && reason.message.includes('play() request'))) return;
  event.preventDefault();
  event.stopImmediatePropagation();
}

/** expo-audio runs in a browser, but expo-file-system does not. */
export function createBrowserAudioServices(): AudioServices {
  window.addEventListener('unhandledrejection', ignoreInterruptedPlay, { capture: true });
  return createAudioServices({
    output: expoAudioOutput,
    fileStore: blobFileStore,
    sampleLoader: fetchSampleLoader,
    clock: systemClock,
  });
}
