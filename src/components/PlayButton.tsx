import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useChordTint } from '../hooks/useChordTint';
import { ON_CHORD_COLOR } from '../theme/chordColors';

const SIZES = {
  regular: { className: 'h-11 w-11 tablet:h-[52px] tablet:w-[52px]', iconSize: 24 },
  large: { className: 'h-[68px] w-[68px] tablet:h-20 tablet:w-20', iconSize: 36 },
};

interface PlayButtonProps {
  accessibilityLabel: string;
  color: string;
  onPress: () => void;
  size?: keyof typeof SIZES;
  isFilled?: boolean;
  icon?: 'play' | 'stop';
}

export function PlayButton({
  accessibilityLabel,
  color,
  onPress,
  size = 'regular',
  isFilled = false,
  icon = 'play',
}: PlayButtonProps): ReactElement {
  const { graphicColor, ...tintStyle } = useChordTint(color);
  const { className, iconSize } = SIZES[size];

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full border ${className}`}
      style={isFilled ? { backgroundColor: color, borderColor: color } : tintStyle}
    >
      <Icon name={icon} size={iconSize} color={isFilled ? ON_CHORD_COLOR : graphicColor} />
    </Touchable>
  );
}
