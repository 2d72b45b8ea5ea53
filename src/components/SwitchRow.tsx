import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Omit<RowContentProps, 'children'> {
  value: boolean;
  onChange: (value: boolean) => void;
  /** Defaults to `title`. */
  accessibilityLabel?: string;
}

/** The whole row is the touch target and the accessibility element. */
export function SwitchRow({
  value,
  onChange,
  accessibilityLabel,
  ...contentProps
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      accessibilityLabel={accessibilityLabel ?? contentProps.title}
      accessibilityHint={contentProps.description}
      onPress={() => onChange(!value)}
    >
      <RowContent {...contentProps}>
        <View
          className={`h-7 w-12 justify-center rounded-full px-1 ${value ? 'items-end bg-accent' : 'items-start bg-border'}`}
        >
          <View className={`h-5 w-5 rounded-full ${value ? 'bg-onAccent' : 'bg-secondary'}`} />
        </View>
      </RowContent>
    </Touchable>
  );
}
