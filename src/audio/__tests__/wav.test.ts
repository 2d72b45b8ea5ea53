import { createWavHeader, decodeWav, getPcmBytes } from '../wav';

describe('createWavHeader', () => {
  it('writes the canonical header of one second of 32 kHz mono 16-bit PCM', () => {
    expect(Buffer.from(createWavHeader(32_000)).toString('hex')).toBe(
      '5249464624fa000057415645666d74201000000001000100007d000000fa0000020010006461746100fa0000',
    );
  });
});

describe('decodeWav', () => {
  const pcm = Int16Array.of(0, 1, -32_768, 32_767);
  const bytes = Buffer.concat([createWavHeader(pcm.length), getPcmBytes(pcm)]);

  it('returns the encoded frames', () => {
    expect(decodeWav(bytes)).toEqual(pcm);
  });

  it('throws on a truncated file', () => {
    expect(() => decodeWav(bytes.subarray(0, -2))).toThrow('byte count 50');
  });
});
