import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getKeyBounds } from './keyGeometry';
import { useChordTint } from '../../hooks/useChordTint';
import { useTheme } from '../../hooks/useTheme';
import { getPitchClass, isBlackKey, SEMITONES_PER_OCTAVE } from '../../music/notes';
import { blendColors } from '../../theme/color';
import type { IntegerRange } from '../../types/limits';
import { listIntegers } from '../../utils/numbers';

/** C3-B5 holds most of the library, so that adjacent rows can be compared. */
const DEFAULT_NOTE_RANGE: IntegerRange = { min: 48, max: 83 };
// In view box units: a white key is 1 wide and 1 high.
const KEY_GAP = 0.16;
const BLACK_KEY_HEIGHT = 0.6;

interface MiniKeyboardProps {
  notes: readonly number[];
  color: string;
  /** Must start and end on white keys. Defaults to C3-B5, extended by octaves to hold `notes`. */
  range?: IntegerRange;
  /** Sets the width and height. */
  className?: string;
}

function getEnclosingRange(notes: readonly number[]): IntegerRange {
  const lowestNote = Math.min(DEFAULT_NOTE_RANGE.min, ...notes);
  const highestNote = Math.max(DEFAULT_NOTE_RANGE.max, ...notes);
  return {
    min: lowestNote - getPitchClass(lowestNote),
    max: highestNote - getPitchClass(highestNote) + SEMITONES_PER_OCTAVE - 1,
  };
}

function buildKeyPaths(notes: readonly number[]): { white: string; black: string } {
  const paths = { white: '', black: '' };
  for (const note of notes) {
    const { left, width } = getKeyBounds(note);
    if (isBlackKey(note)) paths.black += `M${left} 0h${width}V${BLACK_KEY_HEIGHT}H${left}z`;
    else paths.white += `M${left} 0h${width - KEY_GAP}V1H${left}z`;
  }
  return paths;
}

export function MiniKeyboard({
  notes,
  color,
  range = getEnclosingRange(notes),
  className = 'h-6 w-[84px] tablet:h-7 tablet:w-[105px]',
}: MiniKeyboardProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { graphicColor } = useChordTint(color);
  const keyPaths = buildKeyPaths(listIntegers(range));
  const activePaths = buildKeyPaths(notes);
  const left = getKeyBounds(range.min).left;
  const width = getKeyBounds(range.max).left + 1 - left;

  return (
    <View aria-hidden pointerEvents="none" className={className}>
      <Svg width="100%" height="100%" viewBox={`${left} 0 ${width} 1`} preserveAspectRatio="none">
        <Path
          d={keyPaths.white}
          fill={blendColors(colors.primary, colors.surface, isDark ? 0.2 : 0.08)}
        />
        <Path d={activePaths.white} fill={graphicColor} />
        <Path
          d={keyPaths.black}
          fill={isDark ? colors.background : blendColors(colors.primary, colors.surface, 0.26)}
        />
        <Path d={activePaths.black} fill={graphicColor} />
      </Svg>
    </View>
  );
}
