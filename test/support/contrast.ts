import { parseHexColor } from '../../src/theme/color';

export const MIN_TEXT_CONTRAST = 4.5;
export const MIN_GRAPHIC_CONTRAST = 3;

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = parseHexColor(hexColor).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio, 1-21. */
export function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

export function getLowestContrastRatio(foregroundColor, backgroundColors) {
  return Math.min(...backgroundColors.map((color) => getContrastRatio(foregroundColor, color)));
}
