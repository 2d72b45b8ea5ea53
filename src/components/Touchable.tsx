import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

interface TouchableProps extends PressableProps {
  accessibilityLabel: string;
  ref?: Ref<View>;
}

/** The base of every control: a role, a label, and pressed and disabled feedback. */
export function Touchable({
  accessibilityLabel,
  className = '',
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      className={`active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...pressableProps}
    />
  );
}
