import type { Program } from './program';
import { findBarLineFrom } from './songPosition';
import { getMsPerTick } from '../../music/timing';
import { clampToRange } from '../../utils/numbers';
import { findIndexAtTick, getEndTick } from '../../utils/tickRanges';

/** Enough history for MIDI that a positive timing offset holds behind the audio. */
const MAX_PAST_SEGMENT_COUNT = 4;

/**
 * A stretch of playback with one program and one clock anchor. A "transport tick" counts from the
 * start of playback and keeps increasing through loop repeats and edits; a "song tick" is a position
 * in an arrangement.
 */
export interface Segment {
  program: Program;
  /** Transport tick. */
  startTick: number;
  startSongTick: number;
  startTimeMs: number;
}

/** Converts between clock time, transport ticks (`tick`) and song ticks. */
export interface TransportTimeline {
  /** Replaces everything from `segment.startTick`. */
  appendSegment(segment: Segment): void;
  getSegment(tick: number): Segment;
  getLastSegment(): Segment;
  getSongTick(tick: number): number;
  getTimeMs(tick: number): number;
  /** Fractional, and past `getEndTick()` once the program has ended. */
  getTick(timeMs: number): number;
  /** Infinity for a loop. */
  getEndTick(): number;
  /** The first bar line at or after `timeMs`, counting the program's end. Null after that. */
  findBarTickFrom(timeMs: number): number | null;
}

export function createTransportTimeline(firstSegment: Segment): TransportTimeline {
  let segments = [firstSegment];

  function getSegment(tick: number): Segment {
    return segments[Math.max(findIndexAtTick(segments, tick), 0)];
  }

  function getLastSegment(): Segment {
    return segments[segments.length - 1];
  }

  function getSongTick(tick: number): number {
    const { program, startTick, startSongTick } = getSegment(tick);
    const { range, isLooping } = program;
    const offsetTicks = startSongTick - range.startTick + tick - startTick;
    return range.startTick + (isLooping ? offsetTicks % range.durationTicks : offsetTicks);
  }

  function getTick(timeMs: number): number {
    const index = Math.max(
      segments.findLastIndex((segment) => segment.startTimeMs <= timeMs),
      0,
    );
    const { program, startTick, startTimeMs } = segments[index];
    const tick = startTick + (timeMs - startTimeMs) / getMsPerTick(program.arrangement);
    return clampToRange(tick, { min: startTick, max: segments[index + 1]?.startTick ?? Infinity });
  }

  function getProgramEndTick(): number {
    const { program, startTick, startSongTick } = getLastSegment();
    return program.isLooping ? Infinity : startTick + getEndTick(program.range) - startSongTick;
  }

  return {
    appendSegment(segment) {
      const pastSegments = segments.filter(({ startTick }) => startTick < segment.startTick);
      segments = [...pastSegments.slice(-MAX_PAST_SEGMENT_COUNT), segment];
    },
    getSegment,
    getLastSegment,
    getSongTick,
    getTimeMs(tick) {
      const { program, startTick, startTimeMs } = getSegment(tick);
      return startTimeMs + (tick - startTick) * getMsPerTick(program.arrangement);
    },
    getTick,
    getEndTick: getProgramEndTick,
    findBarTickFrom(timeMs) {
      const tick = Math.ceil(getTick(timeMs));
      if (tick > getProgramEndTick()) return null;
      const songTick = getSongTick(tick);
      return tick + findBarLineFrom(getSegment(tick).program.arrangement, songTick) - songTick;
    },
  };
}
