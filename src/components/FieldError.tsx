import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="alert-circle-outline" size={16} tone="danger" />
      <AppText role="alert" variant="caption" tone="danger" className="shrink">
        {message}
      </AppText>
    </View>
  );
}
