import type { SampleSetName } from '../../src/audio/sampleBank';
import { DRUM_DURATION_MS } from '../../src/audio/voices';
import { BASS_PROGRAM, DRUM_NOTES, INSTRUMENT_PROGRAMS } from '../../src/music/generalMidi';
import type { IntegerRange } from '../../src/types/limits';
import { listIntegers } from '../../src/utils/numbers';

/** No note inside a set's range is resampled by more than half of this. */
const SAMPLE_SPACING_SEMITONES = 4;
const PITCHED_LOUDNESS_DBFS = -20;

export interface SampleDefinition {
  note: number;
  durationMs: number;
  /** RMS level of the sample's attack. */
  loudnessDbfs: number;
}

export interface SampleSetDefinition {
  soundfont: 'fluid' | 'musescore';
  /** General MIDI program, or null for the drum kit. */
  program: number | null;
  samples: SampleDefinition[];
}

/** Durations fall linearly across `noteRange`, because higher notes decay sooner. */
function definePitchedSamples(
  noteRange: IntegerRange,
  lowestNoteMs: number,
  highestNoteMs: number,
): SampleDefinition[] {
  const msPerSemitone = (highestNoteMs - lowestNoteMs) / (noteRange.max - noteRange.min);
  return listIntegers(noteRange)
    .filter((note) => (note - noteRange.min) % SAMPLE_SPACING_SEMITONES === 0)
    .map((note) => ({
      note,
      durationMs: Math.round(lowestNoteMs + (note - noteRange.min) * msPerSemitone),
      loudnessDbfs: PITCHED_LOUDNESS_DBFS,
    }));
}

export const SAMPLE_SETS: Record<SampleSetName, SampleSetDefinition> = {
  piano: {
    soundfont: 'musescore',
    program: INSTRUMENT_PROGRAMS.piano,
    samples: definePitchedSamples({ min: 32, max: 96 }, 7000, 3000),
  },
  electricPiano: {
    soundfont: 'fluid',
    program: INSTRUMENT_PROGRAMS.electricPiano,
    samples: definePitchedSamples({ min: 40, max: 88 }, 5500, 3000),
  },
  guitar: {
    soundfont: 'fluid',
    program: INSTRUMENT_PROGRAMS.guitar,
    samples: definePitchedSamples({ min: 40, max: 84 }, 5500, 2500),
  },
  bass: {
    soundfont: 'fluid',
    program: BASS_PROGRAM,
    samples: definePitchedSamples({ min: 28, max: 60 }, 2500, 2000),
  },
  drums: {
    soundfont: 'fluid',
    program: null,
    samples: [
      { note: DRUM_NOTES.kick, durationMs: DRUM_DURATION_MS, loudnessDbfs: -20 },
      { note: DRUM_NOTES.snare, durationMs: DRUM_DURATION_MS, loudnessDbfs: -22 },
      { note: DRUM_NOTES.hat, durationMs: DRUM_DURATION_MS, loudnessDbfs: -35 },
    ],
  },
};
