import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 p-6"
    >
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-sheet border border-border bg-surface">
        <Icon name={icon} size={30} tone="secondary" />
      </View>
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      <AppText tone="secondary" className="max-w-[300px] text-center tablet:max-w-[400px]">
        {message}
      </AppText>
      <View className="mt-3 w-full max-w-[240px] gap-2 tablet:max-w-[300px]">{children}</View>
    </ScrollView>
  );
}
