import { getKeyBounds } from '../keyGeometry';

describe('getKeyBounds', () => {
  it('puts middle C after five octaves of seven white keys', () => {
    expect(getKeyBounds(60)).toEqual({ left: 35, width: 1 });
  });

  it('leaves no gap between the white keys of an octave', () => {
    const leftEdges = [0, 2, 4, 5, 7, 9, 11, 12].map((note) => getKeyBounds(note).left);

    expect(leftEdges).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  });

  it.each([61, 63, 66, 68, 70])(
    'centres black key %i on the left edge of the next note',
    (note) => {
      const { left, width } = getKeyBounds(note);

      expect(left + width / 2).toBeCloseTo(getKeyBounds(note + 1).left);
    },
  );
});
