import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** 0-1. */
  progress: number;
}

export function ProgressBar({ accessibilityLabel, progress }: ProgressBarProps): ReactElement {
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-border"
    >
      <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
