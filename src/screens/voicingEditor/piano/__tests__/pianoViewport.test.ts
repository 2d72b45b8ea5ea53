import { getNoteName } from '../../../../music/notes';
import { getOffsetForChange, getVisibleKeyCount, getVisibleNoteRange } from '../pianoViewport';

const VISIBLE_KEY_COUNT = 8;

/** Returns the lowest and highest fully visible keys: "C4-C5". */
function getVisibleRange(notes, previousNotes = []) {
  const offset = getOffsetForChange({ previousNotes, notes }, VISIBLE_KEY_COUNT);
  const { min, max } = getVisibleNoteRange(offset, VISIBLE_KEY_COUNT);
  return `${getNoteName(min)}-${getNoteName(max)}`;
}

describe('getOffsetForChange', () => {
  it('starts at middle C without notes', () => {
    expect(getVisibleRange([])).toBe('C4-C5');
  });

  it('centres notes that fit', () => {
    expect(getVisibleRange([64, 67, 72])).toBe('D4-D5');
  });

  it('shows black keys at both ends in full', () => {
    expect(getVisibleRange([63, 73])).toBe('D4-D5');
  });

  it('shows the most notes of a chord that does not fit', () => {
    expect(getVisibleRange([36, 60, 64, 67, 72])).toBe('C4-C5');
  });

  it('shows an added note even when fewer notes are then visible', () => {
    expect(getVisibleRange([48, 52, 55, 67], [48, 52, 55])).toBe('G3-G4');
  });

  it('stops at note 0', () => {
    expect(getVisibleRange([0, 4])).toBe('C-1-C0');
  });

  it('stops at note 127', () => {
    expect(getVisibleRange([124, 127])).toBe('G8-G9');
  });
});

describe('getVisibleKeyCount', () => {
  it('shows a whole octave on a small phone', () => {
    expect(getVisibleKeyCount(328)).toBe(8);
  });

  it('adds keys on a tablet', () => {
    expect(getVisibleKeyCount(788)).toBe(17);
  });
});
