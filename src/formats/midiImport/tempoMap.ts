import { findLastIndexAtMost } from '../../utils/findLastIndexAtMost';
import type { MidiDivision, MidiEvent } from '../midi/midiFile';

/** 120 BPM, which the MIDI standard assumes until the first tempo event. */
export const DEFAULT_MICROSECONDS_PER_QUARTER = 500_000;

const MICROSECONDS_PER_SECOND = 1_000_000;
/** An SMPTE division writes the drop-frame rate as 29. */
const DROP_FRAME_CODE = 29;
const DROP_FRAME_RATE = 29.97;

/** Starts at `tick`, which is `microseconds` into the file. */
interface TempoSegment {
  tick: number;
  microseconds: number;
  microsecondsPerTick: number;
}

/** Ascending by `tick`, from tick 0. */
export type TempoMap = TempoSegment[];

export function createTempoMap(division: MidiDivision, events: readonly MidiEvent[]): TempoMap {
  const microsecondsPerTick = getInitialMicrosecondsPerTick(division);
  const tempoMap = [{ tick: 0, microseconds: 0, microsecondsPerTick }];
  // SMPTE ticks are absolute time, which tempo events do not change.
  if ('framesPerSecond' in division) return tempoMap;

  for (const event of events) {
    if (event.type === 'tempo') {
      tempoMap.push({
        tick: event.tick,
        microseconds: getMicrosecondsAtTick(tempoMap, event.tick),
        microsecondsPerTick: event.microsecondsPerQuarter / division.ticksPerQuarter,
      });
    }
  }
  return tempoMap;
}

export function getMicrosecondsAtTick(tempoMap: TempoMap, tick: number): number {
  const segment = tempoMap[findLastIndexAtMost(tempoMap, 'tick', tick)];
  return segment.microseconds + (tick - segment.tick) * segment.microsecondsPerTick;
}

/** Microseconds per quarter note of each tempo event. */
export function listTempos(events: readonly MidiEvent[]): number[] {
  return events
    .filter((event) => event.type === 'tempo')
    .map((event) => event.microsecondsPerQuarter);
}

/** An SMPTE division has no quarter note of its own, so it is measured at the first tempo. */
export function getTicksPerQuarter(division: MidiDivision, events: readonly MidiEvent[]): number {
  if ('ticksPerQuarter' in division) return division.ticksPerQuarter;

  const [microsecondsPerQuarter = DEFAULT_MICROSECONDS_PER_QUARTER] = listTempos(events);
  return microsecondsPerQuarter / getInitialMicrosecondsPerTick(division);
}

function getInitialMicrosecondsPerTick(division: MidiDivision): number {
  if ('ticksPerQuarter' in division) {
    return DEFAULT_MICROSECONDS_PER_QUARTER / division.ticksPerQuarter;
  }
  const { framesPerSecond, ticksPerFrame } = division;
  const frameRate = framesPerSecond === DROP_FRAME_CODE ? DROP_FRAME_RATE : framesPerSecond;
  return MICROSECONDS_PER_SECOND / (frameRate * ticksPerFrame);
}
