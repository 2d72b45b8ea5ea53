import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { CONTROL_STYLES } from '../../components/controlStyles';
import { Touchable } from '../../components/Touchable';

/** Four controls share one row. */
const MAX_FONT_SCALE = 1.4;

interface SoundControlProps {
  name: string;
  value: string;
  /** When defined, the control is a switch with this state. */
  isChecked?: boolean;
  onPress: () => void;
}

export function SoundControl({ name, value, isChecked, onPress }: SoundControlProps): ReactElement {
  const { className, tone } = CONTROL_STYLES[isChecked ? 'primary' : 'secondary'];
  const isSwitch = isChecked !== undefined;

  return (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isChecked}
      accessibilityLabel={isSwitch ? name : `${name}, ${value}`}
      onPress={onPress}
      className={`min-h-12 flex-1 items-center justify-center rounded-control border py-1 tablet:min-h-[52px] ${className}`}
    >
      <AppText
        variant="caption"
        tone={isChecked ? tone : 'secondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {name}
      </AppText>
      <AppText
        variant="control"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="tracking-[-0.4px]"
      >
        {value}
      </AppText>
    </Touchable>
  );
}
