import type { ChordClipRequest } from '../../audio/clips';
import { getStrumNotes } from '../../music/strum';
import { getBeatDurationMs } from '../../music/timing';
import type { StrumFeel } from '../../types/presets';
import type { Instrument } from '../../types/song';

export const JAM_BEATS_PER_BAR = 4;
/** The longest sample has decayed by then, so one clip serves every tempo and touch length. */
const CLIP_DURATION_MS = 4500;

export interface PadChord {
  id: string;
  /** Ascending MIDI note numbers. */
  notes: readonly number[];
}

export interface PadConfiguration {
  /** The playable pads. Players are preloaded in this order until the pool is full. */
  pads: readonly PadChord[];
  strumFeel: StrumFeel;
  instrument: Instrument;
  tempo: number;
  isSustainEnabled: boolean;
}

export function getRingDurationMs({ tempo }: PadConfiguration): number {
  return JAM_BEATS_PER_BAR * getBeatDurationMs(tempo);
}

export function createClipRequest(
  configuration: PadConfiguration,
  pad: PadChord,
  strumIndex: number,
): ChordClipRequest {
  const { strumFeel, instrument } = configuration;
  const notes = getStrumNotes(pad.notes, strumFeel, strumIndex, getRingDurationMs(configuration));
  return { notes, instrument, durationMs: CLIP_DURATION_MS };
}
