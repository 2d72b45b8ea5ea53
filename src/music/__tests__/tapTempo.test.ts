import { appendTempoTap, getTappedTempo } from '../tapTempo';

describe('appendTempoTap', () => {
  it('continues the series after one beat at 40 BPM', () => {
    expect(appendTempoTap([0], 1500)).toEqual([0, 1500]);
  });

  it('starts a new series after more than 2 seconds', () => {
    expect(appendTempoTap([0, 500], 2501)).toEqual([2501]);
  });

  it('keeps the last eight taps', () => {
    expect(appendTempoTap([1, 2, 3, 4, 5, 6, 7, 8], 9)).toEqual([2, 3, 4, 5, 6, 7, 8, 9]);
  });
});

describe('getTappedTempo', () => {
  it('returns null for one tap', () => {
    expect(getTappedTempo([0])).toBeNull();
  });

  it('averages uneven intervals', () => {
    expect(getTappedTempo([0, 580, 1200])).toBe(100);
  });

  it('clamps the tempo to 240', () => {
    expect(getTappedTempo([0, 100])).toBe(240);
  });
});
