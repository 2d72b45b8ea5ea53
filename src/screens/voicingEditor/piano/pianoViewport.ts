import { getKeyBounds } from '../../../components/voicing/keyGeometry';
import { MIDDLE_C } from '../../../music/notes';
import type { NoteChange } from '../../../music/voicingDraft';
import { MIDI_NOTE_RANGE } from '../../../types/limits';
import { clampToRange } from '../../../utils/numbers';

// Offsets and counts in this file are in white keys, from the left edge of note 0.

export const WHITE_KEY_COUNT = getKeyBounds(MIDI_NOTE_RANGE.max).left + 1;

const PREFERRED_KEY_WIDTH_PT = 45;
/** An octave with both of its ends. */
const MIN_VISIBLE_KEY_COUNT = 8;

export function getVisibleKeyCount(viewportWidthPt: number): number {
  return Math.max(MIN_VISIBLE_KEY_COUNT, Math.floor(viewportWidthPt / PREFERRED_KEY_WIDTH_PT));
}

export function formatKeyboardPercent(keyCount: number): `${number}%` {
  return `${(100 * keyCount) / WHITE_KEY_COUNT}%`;
}

/** Returns the offset of the viewport around `center`, kept within the keyboard. */
export function getCenteredOffset(center: number, visibleKeyCount: number): number {
  const offsetRange = { min: 0, max: WHITE_KEY_COUNT - visibleKeyCount };
  return clampToRange(center - visibleKeyCount / 2, offsetRange);
}

/** Returns the offset that shows the most notes, including one that the change added, if any. */
export function getOffsetForChange(
  { previousNotes, notes }: NoteChange,
  visibleKeyCount: number,
): number {
  if (notes.length === 0) return getKeyBounds(MIDDLE_C).left;

  const noteRuns = notes.map((_, index) => takeFittingNotes(notes.slice(index), visibleKeyCount));
  const longestFirst = noteRuns.sort((left, right) => right.length - left.length);
  const visibleNotes =
    longestFirst.find((run) => run.some((note) => !previousNotes.includes(note))) ??
    longestFirst[0];

  const left = getLeftEdge(Math.min(...visibleNotes));
  const right = getRightEdge(Math.max(...visibleNotes));
  return Math.round(getCenteredOffset((left + right) / 2, visibleKeyCount));
}

// A black key needs both of its white neighbours in view.
function getLeftEdge(note: number): number {
  return Math.floor(getKeyBounds(note).left);
}

function getRightEdge(note: number): number {
  return Math.ceil(getKeyBounds(note).left) + 1;
}

function takeFittingNotes(sortedNotes: readonly number[], visibleKeyCount: number): number[] {
  const maxRightEdge = getLeftEdge(sortedNotes[0]) + visibleKeyCount;
  return sortedNotes.filter((note) => getRightEdge(note) <= maxRightEdge);
}
