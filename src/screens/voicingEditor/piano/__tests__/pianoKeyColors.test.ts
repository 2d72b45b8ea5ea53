import { getLowestContrastRatio, MIN_TEXT_CONTRAST } from '../../../../../test/support/contrast';
import { CHORD_COLORS } from '../../../../theme/chordColors';
import { PIANO_KEY_COLORS } from '../pianoKeyColors';

describe('piano label contrast', () => {
  it('is 4.5 or more on a white key and on every chord colour', () => {
    const { label, white } = PIANO_KEY_COLORS;
    expect(getLowestContrastRatio(label, [white, ...CHORD_COLORS])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
