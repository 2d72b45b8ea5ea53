import { getSafeFileName } from '../fileName';

describe('getSafeFileName', () => {
  it.each([...'\\/:*?"<>|\u0000\n\u007f\u0085'])('replaces %j', (character) => {
    expect(getSafeFileName(`a${character}b`, 'mid')).toBe('a_b.mid');
  });

  it('replaces a leading dot and no other', () => {
    expect(getSafeFileName('../v1.2', 'mid')).toBe('_._v1.2.mid');
  });

  it('keeps spaces, accents, other scripts and emoji', () => {
    expect(getSafeFileName('Café 夜 🎹', 'wav')).toBe('Café 夜 🎹.wav');
  });

  it('replaces a lone surrogate, which a URI cannot encode', () => {
    expect(getSafeFileName('a\uD83C', 'mid')).toBe('a\uFFFD.mid');
  });

  it('shortens to 255 bytes between code points', () => {
    expect(getSafeFileName('🎹'.repeat(70), 'mid')).toBe(`${'🎹'.repeat(62)}.mid`);
  });
});
