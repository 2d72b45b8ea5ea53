import committedVoicings from '../../../src/seed/voicings.json';
import { buildVoicings } from '../buildVoicings';
import { GUITAR_SHAPES, KEYBOARD_SHAPES } from '../shapes';

describe('buildVoicings', () => {
  it('returns the records in the committed JSON', () => {
    expect(buildVoicings()).toEqual(committedVoicings);
  });

  it('reads 44 keyboard shapes and 10 guitar shapes', () => {
    expect([KEYBOARD_SHAPES.length, GUITAR_SHAPES.length]).toEqual([44, 10]);
  });
});
