import {
  getContrastRatio,
  getLowestContrastRatio,
  MIN_GRAPHIC_CONTRAST,
  MIN_TEXT_CONTRAST,
} from '../../../test/support/contrast';
import { CHORD_COLORS, getChordTint, ON_CHORD_COLOR } from '../chordColors';
import { blendColors } from '../color';
import { THEME_PRESETS } from '../themes';

describe.each(Object.values(THEME_PRESETS))('contrast in the $name theme', (theme) => {
  const { colors } = theme;
  const surfaceColors = [colors.background, colors.surface, colors.control];
  const chordTints = CHORD_COLORS.map((color) => getChordTint(color, theme));

  it.each(['primary', 'secondary', 'success', 'danger'])(
    'is 4.5 or more for %s text on surfaces',
    (tone) => {
      expect(getLowestContrastRatio(colors[tone], surfaceColors)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  it('is 4.5 or more for text on the accent', () => {
    expect(getContrastRatio(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it('is 4.5 or more for the text of a destructive button', () => {
    const buttonColors = surfaceColors.map((color) => blendColors(colors.danger, color, 0.1));
    expect(getLowestContrastRatio(colors.danger, buttonColors)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(['primary', 'secondary'])('is 4.5 or more for %s text on chord tints', (tone) => {
    const tintColors = chordTints.map((tint) => tint.backgroundColor);
    expect(getLowestContrastRatio(colors[tone], tintColors)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it('is 3 or more for graphics on chord tints', () => {
    const ratios = chordTints.map((tint) =>
      getContrastRatio(tint.graphicColor, tint.backgroundColor),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});

describe('contrast on solid chord colours', () => {
  it('is 4.5 or more for text', () => {
    expect(getLowestContrastRatio(ON_CHORD_COLOR, CHORD_COLORS)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
