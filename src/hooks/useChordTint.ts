import { useTheme } from './useTheme';
import { blendColors } from '../theme/color';

interface ChordTint {
  backgroundColor: string;
  borderColor: string;
  /** For icons and drawings on `backgroundColor`. Text uses the theme's text colours. */
  graphicColor: string;
}

/** Derives the muted surface of a card, chip or button from a chord colour. */
export function useChordTint(chordColor: string): ChordTint {
  const { colors, isDark } = useTheme();
  const graphicColor = isDark ? chordColor : blendColors(chordColor, colors.primary, 0.55);

  return {
    backgroundColor: blendColors(chordColor, colors.surface, isDark ? 0.13 : 0.2),
    borderColor: blendColors(graphicColor, colors.surface, 0.45),
    graphicColor,
  };
}
