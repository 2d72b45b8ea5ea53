import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function SectionLabel({ label }: { label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <AppText role="heading" variant="label" tone="secondary" className="shrink">
        {label}
      </AppText>
      <View className="h-px flex-1 bg-border" />
    </View>
  );
}
