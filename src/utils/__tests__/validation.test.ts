import { TEMPO_RANGE } from '../../types/limits';
import { getIntegerError, getOptionalTextError, getTextError, parseInteger } from '../validation';

describe('text fields', () => {
  it('rejects a blank name', () => {
    expect(getTextError('  ', 60)).toBe('Enter a name');
  });

  it('counts code points after trimming', () => {
    expect(getTextError(' 🎹🎹🎹 ', 3)).toBeNull();
  });

  it('names the limit for text that is too long', () => {
    expect(getTextError('abcd', 3)).toBe('Use 3 characters or fewer');
  });

  it('accepts empty optional text', () => {
    expect(getOptionalTextError('', 2000)).toBeNull();
  });
});

describe('integer fields', () => {
  it('parses digits between spaces', () => {
    expect(parseInteger(' 96 ', TEMPO_RANGE)).toBe(96);
  });

  it.each(['40', '240'])('accepts the bound %s', (text) => {
    expect(getIntegerError(text, TEMPO_RANGE)).toBeNull();
  });

  it.each(['', '39', '241', '90.5', '1e2', '0x50', '90 bpm'])(
    'names the range for "%s"',
    (text) => {
      expect(getIntegerError(text, TEMPO_RANGE)).toBe('Enter a whole number from 40 to 240');
    },
  );
});
