import type { ChordClipRequest } from '../../audio/clips';
import type { AudioServices } from '../../services/audio/audioServices';
import type { PreparedChord } from '../../services/audio/synth';
import type { StrumNote } from '../../types/arrangement';

/** One pad's sound in one strum direction. It owns its file. */
export interface PadClip {
  notes: readonly StrumNote[];
  /** Mixes and writes the file, unless it exists. */
  prepare(): Promise<void>;
  preloadPlayer(): void;
  /** Synchronous once prepared. Otherwise the sound starts when the file is ready. */
  start(velocity: number): Promise<void>;
  stop(): void;
  discard(): void;
}

export function createPadClip(
  { synth, padPlayers }: AudioServices,
  request: ChordClipRequest,
): PadClip {
  let chord: PreparedChord | null = null;
  let preparation: Promise<void> | null = null;
  let stopCount = 0;
  let isDiscarded = false;

  function deleteFile(): void {
    if (chord) synth.discardChord(chord);
    chord = null;
  }

  async function writeFile(): Promise<void> {
    try {
      chord = await synth.prepareChord(request);
      if (isDiscarded) deleteFile();
    } finally {
      preparation = null;
    }
  }

  async function prepare(): Promise<void> {
    if (chord || isDiscarded) return;
    preparation ??= writeFile();
    await preparation;
  }

  return {
    notes: request.notes,
    prepare,
    preloadPlayer() {
      if (chord) padPlayers.preloadClip(chord.uri);
    },
    async start(velocity) {
      const expectedStopCount = stopCount;
      if (!chord) await prepare();
      if (!chord || stopCount !== expectedStopCount) return;
      try {
        await synth.startChord(chord, velocity);
      } catch (error) {
        // The system may have purged the file, so the next press writes it again.
        deleteFile();
        throw error;
      }
    },
    stop() {
      stopCount += 1;
      if (chord) synth.stopChord(chord);
    },
    discard() {
      isDiscarded = true;
      deleteFile();
    },
  };
}
