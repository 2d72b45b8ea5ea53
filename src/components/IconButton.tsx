import type { ReactElement } from 'react';

import { CONTROL_STYLES, type ControlVariant, getControlLabel } from './controlStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: ControlVariant;
  isDisabled?: boolean;
  isLocked?: boolean;
  /** When defined, the button is a switch with this state. */
  isChecked?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'secondary',
  isDisabled = false,
  isLocked = false,
  isChecked,
}: IconButtonProps): ReactElement {
  const { className, tone } = CONTROL_STYLES[isChecked ? 'primary' : variant];

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      accessibilityLabel={getControlLabel(accessibilityLabel, isLocked)}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-control border tablet:h-[52px] tablet:w-[52px] ${className}`}
    >
      {isLocked ? (
        <Icon name="lock" size={18} tone="secondary" />
      ) : (
        <Icon name={icon} size={22} tone={tone} />
      )}
    </Touchable>
  );
}
