import { getChordColor } from '../chordColors';
import { getReplacementPadColor } from '../padColor';

const [C, E, G] = [0, 4, 7];

describe('getReplacementPadColor', () => {
  it('follows the new root when the pad has the colour of its previous root', () => {
    expect(getReplacementPadColor(getChordColor(C), C, G)).toBe(getChordColor(G));
  });

  it('keeps any other colour', () => {
    expect(getReplacementPadColor(getChordColor(E), C, G)).toBe(getChordColor(E));
  });
});
