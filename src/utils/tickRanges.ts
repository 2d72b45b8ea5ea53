import { findLastIndexAtMost } from './findLastIndexAtMost';
import type { TickRange } from '../types/arrangement';

export function getEndTick({ startTick, durationTicks }: TickRange): number {
  return startTick + durationTicks;
}

/** Binary search in ascending `ranges`. Returns `ranges.length` when all start before `tick`. */
export function findFirstIndexFrom(
  ranges: readonly Pick<TickRange, 'startTick'>[],
  tick: number,
): number {
  return findIndexAtTick(ranges, Math.ceil(tick) - 1) + 1;
}

/** The index of the last of the ascending `ranges` that starts at or before `tick`, or -1. */
export function findIndexAtTick(
  ranges: readonly Pick<TickRange, 'startTick'>[],
  tick: number,
): number {
  return findLastIndexAtMost(ranges, 'startTick', tick);
}
