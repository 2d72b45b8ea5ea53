import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { CONTROL_STYLES, getControlLabel } from './controlStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of several options, `switch` for an independent one. */
  role?: 'button' | 'radio' | 'switch';
  isSelected?: boolean;
  isLocked?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isLocked = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { className, tone } = CONTROL_STYLES[isSelected ? 'primary' : 'secondary'];
  const leadingIcon = isLocked ? 'lock' : icon;

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      accessibilityLabel={getControlLabel(accessibilityLabel, isLocked)}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-3.5 tablet:min-h-12 tablet:px-5 ${className}`}
    >
      {leadingIcon && <Icon name={leadingIcon} size={15} tone={tone} />}
      <AppText variant="control" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
    </Touchable>
  );
}
