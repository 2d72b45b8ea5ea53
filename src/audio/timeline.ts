import { MIN_FILE_DURATION_MS } from './clips';
import type { SampleSetName } from './sampleBank';
import { DRUM_DURATION_MS } from './voices';
import { getMsPerTick } from '../music/timing';
import { type Arrangement, type NoteEvent, PARTS, type TickRange } from '../types/arrangement';
import { listIndexes, listIntegers } from '../utils/numbers';
import { getEndTick } from '../utils/tickRanges';
import { MS_PER_MINUTE } from '../utils/time';

const MAX_FILE_DURATION_MS = 10 * MS_PER_MINUTE;
const MIN_LOOP_DURATION_MS = 60_000;
/** The longest that a voice sounds after its note ends: a drum hit outlasts every release ramp. */
export const MAX_TAIL_MS = DRUM_DURATION_MS;

export interface TimelineNote extends NoteEvent {
  setName: SampleSetName;
}

/** The contents of one audio file. Tick 0 is its first frame. */
export interface AudioTimeline {
  msPerTick: number;
  /** Contiguous from tick 0. */
  bars: TickRange[];
  /** Ascending by `startTick`, which is negative for a note that began before the file. */
  notes: TimelineNote[];
  durationTicks: number;
  /** The first bar follows the last. */
  isLoop: boolean;
}

function shiftRanges<Range extends TickRange>(ranges: Range[], tickOffset: number): Range[] {
  return ranges.map((range) => ({ ...range, startTick: range.startTick + tickOffset }));
}

/** Bars are cut at both ends of `range`, and notes at its end. */
function sliceArrangement(arrangement: Arrangement, range: TickRange): AudioTimeline {
  const endTick = getEndTick(range);
  const isInRange = (other: TickRange): boolean =>
    other.startTick < endTick && getEndTick(other) > range.startTick;

  const bars = arrangement.bars.filter(isInRange).map((bar) => {
    const startTick = Math.max(bar.startTick, range.startTick);
    return {
      startTick: startTick - range.startTick,
      durationTicks: Math.min(getEndTick(bar), endTick) - startTick,
    };
  });
  const notes = PARTS.flatMap((part) =>
    arrangement.parts[part].filter(isInRange).map((event) => ({
      setName: part === 'chords' ? arrangement.instrument : part,
      note: event.note,
      velocity: event.velocity,
      startTick: event.startTick - range.startTick,
      durationTicks: Math.min(event.durationTicks, endTick - event.startTick),
    })),
  ).sort((left, right) => left.startTick - right.startTick);
  return {
    msPerTick: getMsPerTick(arrangement),
    bars,
    notes,
    durationTicks: range.durationTicks,
    isLoop: false,
  };
}

/** Cuts `range` at the last bar line that keeps its file within `MAX_FILE_DURATION_MS`. */
export function limitToFileDuration(arrangement: Arrangement, range: TickRange): TickRange {
  const maxDurationTicks = (MAX_FILE_DURATION_MS - MAX_TAIL_MS) / getMsPerTick(arrangement);
  const maxEndTick = range.startTick + maxDurationTicks;
  const firstExcessBar = arrangement.bars.find((bar) => getEndTick(bar) > maxEndTick);
  if (range.durationTicks <= maxDurationTicks || !firstExcessBar) return range;
  return { startTick: range.startTick, durationTicks: firstExcessBar.startTick - range.startTick };
}

/** One pass of `range`, then an extra bar for the last release tails and any padding. */
export function createSongTimeline(arrangement: Arrangement, range: TickRange): AudioTimeline {
  const pass = sliceArrangement(arrangement, range);
  const paddingMs = MIN_FILE_DURATION_MS - pass.durationTicks * pass.msPerTick;
  const tailBar = {
    startTick: pass.durationTicks,
    durationTicks: Math.ceil(Math.max(MAX_TAIL_MS, paddingMs) / pass.msPerTick),
  };
  return { ...pass, bars: [...pass.bars, tailBar], durationTicks: getEndTick(tailBar) };
}

/** Whole passes of `range`. Passes before tick 0 supply the tails that wrap around. */
export function createLoopTimeline(arrangement: Arrangement, range: TickRange): AudioTimeline {
  if (range.durationTicks <= 0) {
    throw new RangeError(`Loop durationTicks must be positive, received ${range.durationTicks}`);
  }
  const { msPerTick, bars, notes, durationTicks } = sliceArrangement(arrangement, range);
  const passDurationMs = durationTicks * msPerTick;
  const passCount = Math.ceil(MIN_LOOP_DURATION_MS / passDurationMs);
  const firstPassIndex = -Math.ceil(MAX_TAIL_MS / passDurationMs);
  return {
    msPerTick,
    bars: listIndexes(passCount).flatMap((passIndex) =>
      shiftRanges(bars, passIndex * durationTicks),
    ),
    notes: listIntegers({ min: firstPassIndex, max: passCount - 1 }).flatMap((passIndex) =>
      shiftRanges(notes, passIndex * durationTicks),
    ),
    durationTicks: passCount * durationTicks,
    isLoop: true,
  };
}
