import { countCodePoints, formatCount, truncateText } from '../text';

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('a🎸')).toBe(2);
  });
});

describe('truncateText', () => {
  it('does not split a surrogate pair', () => {
    expect(truncateText('🎸🎹🥁', 2)).toBe('🎸🎹');
  });

  it('trims whitespace at both ends of the result', () => {
    expect(truncateText('  Verse one', 6)).toBe('Verse');
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 bars'],
    [1, '1 bar'],
    [2000, '2,000 bars'],
  ])('formats count %i as "%s"', (count, expected) => {
    expect(formatCount(count, 'bar')).toBe(expected);
  });
});
