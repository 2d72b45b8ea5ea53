import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface TabHeaderProps {
  overline: string;
  title: string;
  /** Trailing actions. */
  children?: ReactNode;
}

export function TabHeader({ overline, title, children }: TabHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-4 py-3 tablet:py-5">
      <View className="flex-1">
        <AppText variant="label" tone="secondary" numberOfLines={1}>
          {overline}
        </AppText>
        <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}
