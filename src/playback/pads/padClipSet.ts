import { createPadClip, type PadClip } from './padClip';
import { createClipRequest, type PadChord, type PadConfiguration } from './padConfiguration';
import type { PlaybackContext } from '../playbackContext';

/** An `alt` feel has a clip for each parity of the press count. Other feels use one for both. */
const STRUM_INDEXES = [0, 1];

/** The clips of the current palette, written ahead of their first press. */
interface PadClipSet {
  /** Keeps the clips whose sound is unchanged. */
  configure(configuration: PadConfiguration): void;
  getClip(padId: string, pressCount: number): PadClip | undefined;
  /** Creates or releases the paused players. The files stay. */
  setPlayersLoaded(shouldLoadPlayers: boolean): void;
}

export function createPadClipSet({ audio, reportError }: PlaybackContext): PadClipSet {
  let clipsByKey = new Map<string, PadClip>();
  let clipsByPadId = new Map<string, PadClip[]>();
  let arePlayersLoaded = false;
  let preparationCount = 0;

  async function prepareClips(isObsolete: () => boolean): Promise<void> {
    const clipsPerPad = [...clipsByPadId.values()];
    const orderedClips = STRUM_INDEXES.flatMap((index) => clipsPerPad.map((clips) => clips[index]));
    for (const clip of new Set(orderedClips)) {
      await clip.prepare();
      if (isObsolete()) return;
      if (arePlayersLoaded) clip.preloadPlayer();
      // Creating a player blocks the JavaScript thread on Android.
      await audio.clock.yieldToUi();
    }
  }

  function restartPreparation(): void {
    const preparationNumber = ++preparationCount;
    const isObsolete = (): boolean => preparationNumber !== preparationCount;
    prepareClips(isObsolete).catch((error: unknown) => {
      if (!isObsolete()) reportError(error);
    });
  }

  return {
    configure(configuration) {
      const previousClipsByKey = clipsByKey;
      clipsByKey = new Map();

      function getOrCreateClip(pad: PadChord, strumIndex: number): PadClip {
        const request = createClipRequest(configuration, pad, strumIndex);
        const key = JSON.stringify([pad.id, request]);
        const clip =
          clipsByKey.get(key) ?? previousClipsByKey.get(key) ?? createPadClip(audio, request);
        clipsByKey.set(key, clip);
        return clip;
      }

      clipsByPadId = new Map(
        configuration.pads.map((pad) => [
          pad.id,
          STRUM_INDEXES.map((index) => getOrCreateClip(pad, index)),
        ]),
      );
      previousClipsByKey.forEach((clip, key) => {
        if (!clipsByKey.has(key)) clip.discard();
      });
      restartPreparation();
    },

    getClip: (padId, pressCount) => clipsByPadId.get(padId)?.[pressCount % STRUM_INDEXES.length],

    setPlayersLoaded(shouldLoadPlayers) {
      if (shouldLoadPlayers === arePlayersLoaded) return;
      arePlayersLoaded = shouldLoadPlayers;
      if (shouldLoadPlayers) restartPreparation();
      else audio.padPlayers.unloadAllClips();
    },
  };
}
