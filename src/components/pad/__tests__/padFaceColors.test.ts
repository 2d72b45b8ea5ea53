import { getLowestContrastRatio, MIN_TEXT_CONTRAST } from '../../../../test/support/contrast';
import { CHORD_COLORS } from '../../../theme/chordColors';
import { THEME_PRESETS } from '../../../theme/themes';
import { getPadFaceColors } from '../padFaceColors';

describe.each(Object.values(THEME_PRESETS))('pad text contrast in the $name theme', (theme) => {
  it.each([
    ['idle', { isHighlighted: false, isLocked: false }],
    ['highlighted', { isHighlighted: true, isLocked: false }],
    ['locked', { isHighlighted: false, isLocked: true }],
  ])('is 4.5 or more at both ends of the gradient when %s', (_, state) => {
    const ratios = CHORD_COLORS.flatMap((padColor) => {
      const { gradientColors, nameColor, captionColor } = getPadFaceColors(padColor, state, theme);
      return [nameColor, captionColor].map((color) =>
        getLowestContrastRatio(color, gradientColors),
      );
    });
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
