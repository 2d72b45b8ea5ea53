import type { PlaybackContext } from './playbackContext';
import { getStrumNotes } from '../music/strum';
import { getMsPerTick } from '../music/timing';
import type { Arrangement } from '../types/arrangement';
import type { StrumFeel } from '../types/presets';
import type { Instrument } from '../types/song';

const DEFAULT_VELOCITY = 100;
const CHORD_DURATION_MS = 2000;
const MAX_ARRANGEMENT_DURATION_MS = 30_000;

export interface ChordPreview {
  /** Ascending MIDI note numbers. */
  notes: readonly number[];
  strumFeel: StrumFeel;
  instrument: Instrument;
  velocity?: number;
}

/**
 * Local sound only; the latest request replaces the previous one. `previewId` is any string that
 * identifies the control, and is `activePreviewId` until the preview ends.
 */
export interface PreviewPlayer {
  playChord(previewId: string, chord: ChordPreview): void;
  playNote(note: number, instrument?: Instrument): void;
  /** Plays at most the first 30 seconds. */
  playArrangement(previewId: string, arrangement: Arrangement): void;
  stop(): void;
}

export function createPreviewPlayer({
  audio,
  updateState,
  reportError,
}: PlaybackContext): PreviewPlayer {
  const { synth, auditionPlayer, mixer } = audio;
  let requestCount = 0;

  function trackPreview(previewId: string, completion: Promise<void>): void {
    const requestNumber = ++requestCount;
    updateState({ activePreviewId: previewId });
    completion.catch(reportError).finally(() => {
      if (requestNumber === requestCount) updateState({ activePreviewId: null });
    });
  }

  return {
    playChord(previewId, { notes, strumFeel, instrument, velocity = DEFAULT_VELOCITY }) {
      // Successive previews of an `alt` feel alternate, as pad presses do.
      const strumNotes = getStrumNotes(notes, strumFeel, requestCount, CHORD_DURATION_MS);
      const chord = { notes: strumNotes, instrument, durationMs: CHORD_DURATION_MS };
      trackPreview(previewId, synth.auditionChord(chord, velocity));
    },

    playNote(note, instrument) {
      trackPreview(`note:${note}`, synth.noteOn(note, DEFAULT_VELOCITY, instrument));
    },

    playArrangement(previewId, arrangement) {
      const maxDurationTicks = Math.floor(MAX_ARRANGEMENT_DURATION_MS / getMsPerTick(arrangement));
      const durationTicks = Math.min(arrangement.durationTicks, maxDurationTicks);
      const completion = auditionPlayer.play({
        // The file is never reused: the mixer's bar cache makes a repeat cheap.
        cacheKey: `arrangement:${requestCount}`,
        volume: 1,
        renderClip: (signal) =>
          mixer.renderSong(arrangement, { startTick: 0, durationTicks }, { signal }),
      });
      trackPreview(previewId, completion);
    },

    stop() {
      auditionPlayer.stop();
      updateState({ activePreviewId: null });
    },
  };
}
