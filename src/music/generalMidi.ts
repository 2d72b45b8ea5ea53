import type { DrumVoice } from '../types/presets';
import type { Instrument } from '../types/song';

export const DRUM_NOTES: Record<DrumVoice, number> = { kick: 36, snare: 38, hat: 42 };

/** One-based, as users see it. */
export const DRUM_CHANNEL = 10;

// Program numbers are zero-based, as in a Program Change message.
export const INSTRUMENT_PROGRAMS: Record<Instrument, number> = {
  piano: 0,
  electricPiano: 4,
  guitar: 25,
};
export const BASS_PROGRAM = 33;
