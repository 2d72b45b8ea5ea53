import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from './AppText';
import { CONTROL_STYLES, type ControlVariant, getControlLabel } from './controlStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useTheme } from '../hooks/useTheme';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ControlVariant;
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isLocked?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  isLocked = false,
  className = '',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { className: variantClassName, tone } = CONTROL_STYLES[variant];
  const leadingIcon = isLocked ? 'lock' : icon;

  return (
    <Touchable
      accessibilityLabel={getControlLabel(accessibilityLabel, isLocked)}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-11 flex-row items-center justify-center gap-1.5 rounded-control border px-3.5 py-2 tablet:min-h-[52px] tablet:px-5 ${variantClassName} ${className}`}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[tone]} />}
      {!isBusy && leadingIcon && <Icon name={leadingIcon} size={18} tone={tone} />}
      <AppText variant="control" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
