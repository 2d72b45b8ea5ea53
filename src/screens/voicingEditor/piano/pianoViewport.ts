import { getKeyBounds } from '../../../components/voicing/keyGeometry';
import { isBlackKey, MIDDLE_C } from '../../../music/notes';
import type { NoteChange } from '../../../music/voicingDraft';
import { type IntegerRange, MIDI_NOTE_RANGE } from '../../../types/limits';
import { clampToRange, listIntegers } from '../../../utils/numbers';

// Offsets and counts in this file are in white keys, from the left edge of note 0.

const WHITE_NOTES = listIntegers(MIDI_NOTE_RANGE).filter((note) => !isBlackKey(note));
export const WHITE_KEY_COUNT = WHITE_NOTES.length;

const PREFERRED_KEY_WIDTH_PT = 45;
/** An octave with both of its ends. */
const MIN_VISIBLE_KEY_COUNT = 8;

export function getVisibleKeyCount(viewportWidthPt: number): number {
  return Math.max(MIN_VISIBLE_KEY_COUNT, Math.floor(viewportWidthPt / PREFERRED_KEY_WIDTH_PT));
}

/** `offset` must be an integer. One that lies outside the keyboard counts as its nearest end. */
export function getVisibleNoteRange(offset: number, visibleKeyCount: number): IntegerRange {
  const firstIndex = clampOffset(offset, visibleKeyCount);
  return { min: WHITE_NOTES[firstIndex], max: WHITE_NOTES[firstIndex + visibleKeyCount - 1] };
}

export function formatKeyboardPercent(keyCount: number): `${number}%` {
  return `${(100 * keyCount) / WHITE_KEY_COUNT}%`;
}

/** Returns the offset of the viewport around `center`, kept within the keyboard. */
export function getCenteredOffset(center: number, visibleKeyCount: number): number {
  return clampOffset(center - visibleKeyCount / 2, visibleKeyCount);
}

/** Returns the offset that shows the most notes, including one that the change added, if any. */
export function getOffsetForChange(
  { previousNotes, notes }: NoteChange,
  visibleKeyCount: number,
): number {
  if (notes.length === 0) return getKeyBounds(MIDDLE_C).left;

  const noteRuns = notes.map((_, index) =>
    filterNotesInViewport(notes.slice(index), visibleKeyCount),
  );
  const runsByDescendingLength = noteRuns.sort((left, right) => right.length - left.length);
  const visibleNotes =
    runsByDescendingLength.find((run) => run.some((note) => !previousNotes.includes(note))) ??
    runsByDescendingLength[0];

  const left = getLeftEdge(Math.min(...visibleNotes));
  const right = getRightEdge(Math.max(...visibleNotes));
  return Math.round(getCenteredOffset((left + right) / 2, visibleKeyCount));
}

function clampOffset(offset: number, visibleKeyCount: number): number {
  return clampToRange(offset, { min: 0, max: WHITE_KEY_COUNT - visibleKeyCount });
}

// A black key needs both of its white neighbours in view.
function getLeftEdge(note: number): number {
  return Math.floor(getKeyBounds(note).left);
}

function getRightEdge(note: number): number {
  return Math.ceil(getKeyBounds(note).left) + 1;
}

function filterNotesInViewport(sortedNotes: readonly number[], visibleKeyCount: number): number[] {
  const maxRightEdge = getLeftEdge(sortedNotes[0]) + visibleKeyCount;
  return sortedNotes.filter((note) => getRightEdge(note) <= maxRightEdge);
}
