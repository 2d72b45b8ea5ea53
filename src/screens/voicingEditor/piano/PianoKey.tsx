import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { PIANO_KEY_COLORS } from './pianoKeyColors';
import { formatKeyboardPercent } from './pianoViewport';
import { Touchable } from '../../../components/Touchable';
import { getKeyBounds } from '../../../components/voicing/keyGeometry';
import { getNoteName, getPitchClass, isBlackKey } from '../../../music/notes';

const KEY_STYLES = {
  white: {
    color: PIANO_KEY_COLORS.white,
    className: 'h-full rounded-b-lg border-x',
    labelSize: 12,
  },
  black: {
    color: PIANO_KEY_COLORS.black,
    className: 'z-10 h-[60%] rounded-b-md border-2 border-t-0',
    labelSize: 9,
  },
};

interface PianoKeyProps {
  note: number;
  /** Both are given when the key is in the chord. */
  activeName?: string;
  activeColor?: string;
  /** A screen reader skips a key outside the viewport, unless it is in the chord. */
  isVisible: boolean;
  onPress: (note: number) => void;
}

export const PianoKey = memo(function PianoKey({
  note,
  activeName,
  activeColor,
  isVisible,
  onPress,
}: PianoKeyProps): ReactElement {
  const { color, className, labelSize } = KEY_STYLES[isBlackKey(note) ? 'black' : 'white'];
  const { left, width } = getKeyBounds(note);
  const isActive = activeName !== undefined;
  const isAccessible = isVisible || isActive;
  const noteName = activeName ?? getNoteName(note);

  return (
    <Touchable
      accessible={isAccessible}
      aria-hidden={!isAccessible}
      role="checkbox"
      aria-checked={isActive}
      accessibilityLabel={noteName}
      onPress={() => onPress(note)}
      className={`absolute top-0 items-center justify-end gap-1 border-black pb-2 ${className}`}
      style={{
        left: formatKeyboardPercent(left),
        width: formatKeyboardPercent(width),
        backgroundColor: activeColor ?? color,
      }}
    >
      {isActive && <View className="h-2 w-2 rounded-full bg-black" />}
      {(isActive || getPitchClass(note) === 0) && (
        <Text
          allowFontScaling={false}
          adjustsFontSizeToFit
          numberOfLines={1}
          className="font-bold"
          style={{ fontSize: labelSize, color: PIANO_KEY_COLORS.label }}
        >
          {noteName}
        </Text>
      )}
    </Touchable>
  );
});
