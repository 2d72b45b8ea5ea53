import { reduceNotes } from '../reduceNotes';

describe('reduceNotes', () => {
  it('drops only as many octave doublings as needed', () => {
    expect(reduceNotes([36, 43, 48, 52, 55, 60, 64, 70, 74])).toEqual([
      36, 43, 48, 52, 55, 60, 70, 74,
    ]);
  });

  it('keeps the lowest and highest notes of a cluster without doublings', () => {
    expect(reduceNotes([60, 61, 62, 63, 64, 65, 66, 67, 68, 69])).toEqual([
      60, 61, 62, 63, 64, 65, 66, 69,
    ]);
  });
});
