import { decodeText } from '../decodeText';

const encoder = new TextEncoder();

describe('decodeText', () => {
  it('returns null for content that starts neither JSON nor XML', () => {
    expect(decodeText(encoder.encode('RIFF....WAVE'))).toBeNull();
  });

  it('decodes JSON after whitespace that is longer than the inspected prefix', () => {
    const text = `${' '.repeat(2000)}{}`;
    expect(decodeText(encoder.encode(text))).toBe(text);
  });
});
