import { estimateBeatPhases } from './beatPhases';
import { findLastIndexAtMost } from '../../../utils/findLastIndexAtMost';
import type { MidiNote } from '../../midi/midiFile';
import { getMaxEndTick } from '../noteStatistics';

/** A note this early or late still belongs to the nearest beat. */
const TIMING_TOLERANCE_BEATS = 1 / 8;

/** Evenly spaced beats, of which the first has `beatIndex` and starts at `tick`. */
interface GridSegment {
  tick: number;
  beatIndex: number;
}

export interface BeatGrid {
  /** The start of each beat, from the one that holds the first note. Can be negative or fractional. */
  beatTicks: number[];
  ticksPerBeat: number;
  segments: GridSegment[];
}

/** Aligns the grid to the notes, because a recorded take starts off the file's beats and drifts. */
export function createBeatGrid(notes: readonly MidiNote[], ticksPerBeat: number): BeatGrid {
  const phases = estimateBeatPhases(notes, ticksPerBeat);
  const endTick = getMaxEndTick(notes) - TIMING_TOLERANCE_BEATS * ticksPerBeat;
  const beatTicks: number[] = [];
  const segments: GridSegment[] = [];

  // Counts the file's beats. Rounding this start value gives the beat that holds the first note.
  let position = phases[0].tick / ticksPerBeat + TIMING_TOLERANCE_BEATS - 0.5;
  phases.forEach(({ phase }, index) => {
    position = Math.round(position - phase) + phase;
    segments.push({ tick: position * ticksPerBeat, beatIndex: beatTicks.length });
    const segmentEndTick = phases.at(index + 1)?.tick ?? endTick;
    do {
      beatTicks.push(position * ticksPerBeat);
      position++;
    } while (position * ticksPerBeat < segmentEndTick);
  });
  return { beatTicks, ticksPerBeat, segments };
}

/** Returns the fractional number of beats from the start of the grid to `tick`. */
export function getBeatPosition({ segments, ticksPerBeat }: BeatGrid, tick: number): number {
  const segment = segments[Math.max(0, findLastIndexAtMost(segments, 'tick', tick))];
  return segment.beatIndex + (tick - segment.tick) / ticksPerBeat;
}

export function getBeatIndex(grid: BeatGrid, tick: number): number {
  const beatIndex = Math.floor(getBeatPosition(grid, tick) + TIMING_TOLERANCE_BEATS);
  return Math.max(0, Math.min(beatIndex, grid.beatTicks.length - 1));
}
