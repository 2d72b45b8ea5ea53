import {
  findOctaveFrom,
  getNoteName,
  getNotesKey,
  getPitchClass,
  getPitchClassName,
  isBlackKey,
  isMidiNote,
  normalizeNotes,
  PITCH_CLASSES,
} from '../notes';

describe('notes', () => {
  it('accepts only the integers 0-127 as MIDI notes', () => {
    expect([-1, 0, 60.5, 127, 128, NaN].filter(isMidiNote)).toEqual([0, 127]);
  });

  it('wraps negative values to a pitch class', () => {
    expect([-1, -12, 61].map(getPitchClass)).toEqual([11, 0, 1]);
  });

  it('numbers octaves so that 60 is C4', () => {
    expect([0, 59, 60, 70, 127].map(getNoteName)).toEqual(['C-1', 'B3', 'C4', 'B♭4', 'G9']);
  });

  it('names the five black keys', () => {
    expect(PITCH_CLASSES.filter(isBlackKey).map(getPitchClassName).join(' ')).toBe(
      'C♯ E♭ F♯ A♭ B♭',
    );
  });

  it('finds the first octave of a note at or above minNote', () => {
    expect([48, 59, 88].map((note) => findOctaveFrom(60, note))).toEqual([60, 71, 64]);
  });

  it('sorts notes numerically and removes duplicates', () => {
    expect(normalizeNotes([100, 60, 9, 60])).toEqual([9, 60, 100]);
  });

  it('builds a key from the normalized notes', () => {
    expect(getNotesKey([67, 60, 64, 60])).toBe('60,64,67');
  });
});
