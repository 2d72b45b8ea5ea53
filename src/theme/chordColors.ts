import { formatHexColor } from './color';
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
