import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { getControlLabel } from './controlStyles';
import { Icon, type IconName } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';
import { useTheme } from '../hooks/useTheme';

interface ActionRowProps extends RowContentProps {
  onPress: () => void;
  /** Defaults to `title`. */
  accessibilityLabel?: string;
  trailingIcon?: IconName;
  isLocked?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** When defined, the row is a radio option with this state. */
  isSelected?: boolean;
}

export function ActionRow({
  onPress,
  accessibilityLabel,
  trailingIcon,
  isLocked = false,
  isDisabled = false,
  isBusy = false,
  isSelected,
  children,
  ...contentProps
}: ActionRowProps): ReactElement {
  const { colors } = useTheme();
  const icon = isLocked ? 'lock' : trailingIcon;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-busy={isBusy}
      accessibilityLabel={getControlLabel(accessibilityLabel ?? contentProps.title, isLocked)}
      accessibilityHint={contentProps.description}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
    >
      <RowContent {...contentProps}>
        {children}
        {isSelected && <Icon name="check" />}
        {isBusy && <ActivityIndicator size="small" color={colors.primary} />}
        {!isBusy && icon && <Icon name={icon} size={18} tone="secondary" />}
      </RowContent>
    </Touchable>
  );
}
