import { SEMITONES_PER_OCTAVE } from '../../../music/notes';
import type { MidiNote } from '../../midi/midiFile';
import { getEndTick, getStartTick } from '../noteStatistics';

const PHASE_BIN_COUNT = 48;
/** Onsets this many bins from a phase still support it, which absorbs human timing. */
const PHASE_TOLERANCE_BINS = 3;
const MAX_ACCENT_BEATS = 2;
/** Onsets on the file's own beats count extra, so that syncopation does not move a correct grid. */
const FILE_GRID_WEIGHT = 2;
/** A note this early or late still belongs to the beat that it was aimed at. */
const TIMING_TOLERANCE_BEATS = 1 / 8;

export interface BeatGrid {
  /** Start of the beat that holds the first note. It can be negative or fractional. */
  startTick: number;
  ticksPerBeat: number;
  beatCount: number;
}

/** Aligns the grid to the notes, because a recorded take rarely has a beat on tick 0. */
export function createBeatGrid(notes: readonly MidiNote[], ticksPerBeat: number): BeatGrid {
  const phase = estimateBeatPhase(notes, ticksPerBeat);
  const firstBeat = Math.floor(getStartTick(notes) / ticksPerBeat - phase + TIMING_TOLERANCE_BEATS);
  const endBeat = Math.ceil(getEndTick(notes) / ticksPerBeat - phase - TIMING_TOLERANCE_BEATS);
  return {
    startTick: (firstBeat + phase) * ticksPerBeat,
    ticksPerBeat,
    beatCount: Math.max(1, endBeat - firstBeat),
  };
}

export function getBeatIndex(grid: BeatGrid, tick: number): number {
  const beatIndex = Math.floor(
    (tick - grid.startTick) / grid.ticksPerBeat + TIMING_TOLERANCE_BEATS,
  );
  return Math.max(0, Math.min(beatIndex, grid.beatCount - 1));
}

/** Returns the fraction of a beat at which long and low notes, which mark beats, most often start. */
function estimateBeatPhase(notes: readonly MidiNote[], ticksPerBeat: number): number {
  const accents = new Float64Array(PHASE_BIN_COUNT);
  for (const { startTick, durationTicks, note } of notes) {
    const binIndex = Math.round((startTick / ticksPerBeat) * PHASE_BIN_COUNT) % PHASE_BIN_COUNT;
    const durationBeats = Math.min(durationTicks / ticksPerBeat, MAX_ACCENT_BEATS);
    accents[binIndex] += durationBeats / 2 ** (note / SEMITONES_PER_OCTAVE);
  }
  accents[0] *= FILE_GRID_WEIGHT;

  const smoothedAccents = accents.map((_, binIndex) => {
    let total = 0;
    for (let offset = -PHASE_TOLERANCE_BINS; offset <= PHASE_TOLERANCE_BINS; offset++) {
      const weight = PHASE_TOLERANCE_BINS + 1 - Math.abs(offset);
      total += weight * accents[(binIndex + offset + PHASE_BIN_COUNT) % PHASE_BIN_COUNT];
    }
    return total;
  });
  return smoothedAccents.indexOf(Math.max(...smoothedAccents)) / PHASE_BIN_COUNT;
}
