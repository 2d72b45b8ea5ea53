import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import type { IntegerRange } from '../types/limits';
import { clampToRange } from '../utils/numbers';

interface StepperProps {
  /** Completes the button labels "Decrease …" and "Increase …". */
  valueName: string;
  value: number;
  range: IntegerRange;
  step?: number;
  onChange: (value: number) => void;
  /** Displays the value between the buttons. */
  children: ReactNode;
}

export function Stepper({
  valueName,
  value,
  range,
  step = 1,
  onChange,
  children,
}: StepperProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="minus"
        accessibilityLabel={`Decrease ${valueName}`}
        isDisabled={value <= range.min}
        onPress={() => onChange(clampToRange(value - step, range))}
      />
      <View className="flex-1 items-center">{children}</View>
      <IconButton
        icon="plus"
        accessibilityLabel={`Increase ${valueName}`}
        isDisabled={value >= range.max}
        onPress={() => onChange(clampToRange(value + step, range))}
      />
    </View>
  );
}
