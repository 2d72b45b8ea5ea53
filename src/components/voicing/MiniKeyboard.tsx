import { type ReactElement, useMemo } from 'react';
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
const WHITE_KEY_INSET = 0.07;
const BLACK_KEY_HEIGHT = 0.6;

interface MiniKeyboardProps {
  notes: readonly number[];
  color: string;
  /** Must start and end on white keys. Defaults to C3-B5, extended by octaves to hold `notes`. */
  range?: IntegerRange;
  /** Sets the width and height. */
  className: string;
}

function getEnclosingRange(notes: readonly number[]): IntegerRange {
  const lowestNote = Math.min(DEFAULT_NOTE_RANGE.min, ...notes);
  const highestNote = Math.max(DEFAULT_NOTE_RANGE.max, ...notes);
  return {
    min: lowestNote - getPitchClass(lowestNote),
    max: highestNote - getPitchClass(highestNote) + SEMITONES_PER_OCTAVE - 1,
  };
}

function buildKeyPath(note: number): string {
  const { left, width } = getKeyBounds(note);
  const inset = isBlackKey(note) ? 0 : WHITE_KEY_INSET;
  const height = isBlackKey(note) ? BLACK_KEY_HEIGHT : 1;
  return `M${left + inset} 0H${left + width - inset}V${height}H${left + inset}z`;
}

/** One path per key colour keeps a row at four native views, regardless of the key count. */
function buildKeyPaths(notes: readonly number[]): { white: string; black: string } {
  const whiteNotes = notes.filter((note) => !isBlackKey(note));
  return {
    white: whiteNotes.map(buildKeyPath).join(''),
    black: notes.filter(isBlackKey).map(buildKeyPath).join(''),
  };
}

export function MiniKeyboard({
  notes,
  color,
  range = getEnclosingRange(notes),
  className,
}: MiniKeyboardProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { graphicColor } = useChordTint(color);
  const { min, max } = range;
  const keyPaths = useMemo(() => buildKeyPaths(listIntegers({ min, max })), [min, max]);
  const activePaths = buildKeyPaths(notes);
  const left = getKeyBounds(min).left;
  const width = getKeyBounds(max).left + 1 - left;

  return (
    <View aria-hidden pointerEvents="none" className={className}>
      <Svg width="100%" height="100%" viewBox={`${left} 0 ${width} 1`} preserveAspectRatio="none">
        <Path
          d={keyPaths.white}
          fill={blendColors(colors.primary, colors.surface, isDark ? 0.24 : 0.1)}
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
