import type { StrumNote } from '../types/arrangement';
import type { StrumFeel } from '../types/presets';

const MAX_OFFSET_RATIO = 0.25;

/**
 * Returns the ascending `notes` in playing order, each offset clamped to 25% of `durationMs`.
 * An `alt` feel strums up when `strumIndex` is even and down when it is odd.
 */
export function getStrumNotes(
  notes: readonly number[],
  strumFeel: StrumFeel,
  strumIndex: number,
  durationMs: number,
): StrumNote[] {
  const { direction, offsetsMs } = strumFeel;
  const isDescending = direction === 'down' || (direction === 'alt' && strumIndex % 2 === 1);
  const orderedNotes = isDescending ? [...notes].reverse() : notes;
  const maxOffsetMs = durationMs * MAX_OFFSET_RATIO;
  return orderedNotes.map((note, index) => ({
    note,
    offsetMs: Math.min(offsetsMs[index], maxOffsetMs),
  }));
}
