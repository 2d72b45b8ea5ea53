import { parseHarteChord } from '../harteChords';

describe('parseHarteChord', () => {
  it('puts the bass degree first', () => {
    expect(parseHarteChord('C:min7/b3').notes[0]).toBe(3);
  });

  it('includes added degrees', () => {
    expect(new Set(parseHarteChord('C:sus4(b7,9)').notes)).toEqual(new Set([0, 5, 7, 10, 2]));
  });

  it('has no triad for a power chord', () => {
    expect(parseHarteChord('E:5').triad).toBeNull();
  });
});
