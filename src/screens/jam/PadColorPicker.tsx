import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { CHORD_COLORS, ON_CHORD_COLOR } from '../../theme/chordColors';

/** In the order of `CHORD_COLORS`. */
const COLOR_NAMES = [
  'Sky',
  'Blue',
  'Violet',
  'Purple',
  'Pink',
  'Rose',
  'Orange',
  'Yellow',
  'Lime',
  'Green',
  'Mint',
  'Teal',
];

interface PadColorPickerProps {
  selectedColor: string;
  onSelect: (color: string) => void;
}

export function PadColorPicker({ selectedColor, onSelect }: PadColorPickerProps): ReactElement {
  return (
    <View role="radiogroup" className="flex-row flex-wrap justify-between">
      {CHORD_COLORS.map((color, index) => (
        <Touchable
          key={color}
          role="radio"
          aria-checked={color === selectedColor}
          accessibilityLabel={COLOR_NAMES[index]}
          onPress={() => onSelect(color)}
          className="h-11 w-[16%] items-center justify-center tablet:h-14 tablet:w-[8%]"
        >
          <View
            className="h-9 w-9 items-center justify-center rounded-full tablet:h-11 tablet:w-11"
            style={{ backgroundColor: color }}
          >
            {color === selectedColor && <Icon name="check-bold" color={ON_CHORD_COLOR} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
