import type { TickRange } from '../types/arrangement';

export function getEndTick({ startTick, durationTicks }: TickRange): number {
  return startTick + durationTicks;
}

/** Binary search in ascending `ranges`. Returns `ranges.length` when all start before `tick`. */
export function findFirstIndexFrom(
  ranges: readonly Pick<TickRange, 'startTick'>[],
  tick: number,
): number {
  let lowIndex = 0;
  let highIndex = ranges.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (ranges[middleIndex].startTick < tick) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** The index of the last of the ascending `ranges` that starts by the integer `tick`, or -1. */
export function findIndexAtTick(
  ranges: readonly Pick<TickRange, 'startTick'>[],
  tick: number,
): number {
  return findFirstIndexFrom(ranges, tick + 1) - 1;
}
