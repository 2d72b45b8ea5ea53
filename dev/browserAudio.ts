import { Asset } from 'expo-asset';

import type { SampleLoader } from '../src/audio/sampleBank';
import type { AudioFileStore } from '../src/services/audio/audioFileStore';
import { createAudioServices, type AudioServices } from '../src/services/audio/audioServices';
import type { Clock } from '../src/services/audio/clock';
import { expoAudioOutput } from '../src/services/audio/expoAudioOutput';
import { SAMPLE_ASSETS } from '../src/services/audio/sampleAssets';
import { systemClock } from '../src/services/audio/systemClock';

const IDLE_TIMEOUT_MS = 16;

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

/** Unlike React Native, a busy or hidden browser tab can postpone idle callbacks indefinitely. */
const browserClock: Clock = {
  ...systemClock,
  yieldToUi: () =>
    new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS })),
};

/**
 * A browser rejects a `play()` that a quick stop interrupts. expo-audio discards that promise, so
 * the rejection would open the development error overlay.
 */
function ignoreInterruptedPlay(): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function playUntilInterrupted() {
    return play.call(this).catch((error: unknown) => {
      if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
    });
  };
}

/** expo-audio runs in a browser, but expo-file-system does not. */
export function createBrowserAudioServices(): AudioServices {
  ignoreInterruptedPlay();
  return createAudioServices({
    output: expoAudioOutput,
    fileStore: blobFileStore,
    sampleLoader: fetchSampleLoader,
    clock: browserClock,
  });
}
