import { getChordTint, ON_CHORD_COLOR } from '../../theme/chordColors';
import { blendColors } from '../../theme/color';
import type { ThemePreset } from '../../theme/themes';

/** A short pad has its text on the top of the gradient, where `secondary` lacks contrast. */
const CAPTION_OPACITY = 0.82;

interface PadFaceState {
  isHighlighted: boolean;
  isLocked: boolean;
}

interface PadFaceColors {
  gradientColors: [top: string, bottom: string];
  borderColor: string;
  nameColor: string;
  captionColor: string;
}

/** The gradient is strongest at the top, where a touch is loudest. */
export function getPadFaceColors(
  padColor: string,
  { isHighlighted, isLocked }: PadFaceState,
  theme: ThemePreset,
): PadFaceColors {
  if (isHighlighted) {
    return {
      gradientColors: [padColor, padColor],
      borderColor: padColor,
      nameColor: ON_CHORD_COLOR,
      captionColor: ON_CHORD_COLOR,
    };
  }
  const { colors, isDark } = theme;
  if (isLocked) {
    return {
      gradientColors: [colors.control, colors.surface],
      borderColor: colors.border,
      nameColor: colors.secondary,
      captionColor: colors.secondary,
    };
  }
  return {
    gradientColors: [
      blendColors(padColor, colors.surface, isDark ? 0.32 : 0.5),
      blendColors(padColor, colors.surface, isDark ? 0.05 : 0.12),
    ],
    borderColor: getChordTint(padColor, theme).borderColor,
    nameColor: colors.primary,
    captionColor: blendColors(colors.primary, colors.surface, CAPTION_OPACITY),
  };
}
