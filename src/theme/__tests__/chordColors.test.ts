import { CHORD_COLORS, getChordColor } from '../chordColors';

describe('getChordColor', () => {
  it('returns hsl(195, 80%, 66%) for C', () => {
    expect(getChordColor(0)).toBe('#63cbee');
  });

  it('gives roots a fifth apart neighbouring hues', () => {
    expect([0, 7, 2].map(getChordColor)).toEqual(CHORD_COLORS.slice(0, 3));
  });
});
