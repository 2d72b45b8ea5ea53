import { blendColors, formatHexColor } from './color';
import type { ThemePreset } from './themes';
import { listIndexes } from '../utils/numbers';

const SATURATION = 0.8;
const LIGHTNESS = 0.66;

function convertHueToHex(hueDegrees: number): string {
  const amplitude = SATURATION * Math.min(LIGHTNESS, 1 - LIGHTNESS);
  const channels = [0, 8, 4].map((channelOffset) => {
    const sector = (channelOffset + hueDegrees / 30) % 12;
    return 255 * (LIGHTNESS - amplitude * Math.max(-1, Math.min(sector - 3, 9 - sector, 1)));
  });
  return formatHexColor(channels);
}

/** The twelve chord colours in hue order, which is the circle of fifths from C. */
export const CHORD_COLORS = listIndexes(12).map((index) => convertHueToHex(195 + 30 * index));

/** The colour of text and icons on a solid chord colour, in every theme. */
export const ON_CHORD_COLOR = '#000000';

export function getChordColor(root: number): string {
  return CHORD_COLORS[(root * 7) % 12];
}

export interface ChordTint {
  backgroundColor: string;
  borderColor: string;
  /** For icons and drawings on `backgroundColor`. Text uses the theme's text colours. */
  graphicColor: string;
}

/** Derives the muted surface of a card, chip or button from a chord colour. */
export function getChordTint(chordColor: string, { colors, isDark }: ThemePreset): ChordTint {
  const graphicColor = isDark ? chordColor : blendColors(chordColor, colors.primary, 0.55);
  return {
    backgroundColor: blendColors(chordColor, colors.surface, isDark ? 0.13 : 0.2),
    borderColor: blendColors(graphicColor, colors.surface, 0.45),
    graphicColor,
  };
}
