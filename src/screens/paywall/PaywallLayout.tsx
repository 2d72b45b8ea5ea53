import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useHasLargeText } from './useHasLargeText';
import { useIsTablet } from '../../hooks/useIsTablet';

interface PaywallLayoutProps {
  overview: ReactNode;
  plans: ReactNode;
  terms: ReactNode;
}

/** On a phone, `plans` stays visible below the content that scrolls. */
export function PaywallLayout({ overview, plans, terms }: PaywallLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isTablet = useIsTablet();
  const hasLargeText = useHasLargeText();

  if (!isTablet && !hasLargeText) {
    return (
      <>
        <ScrollView contentContainerClassName="gap-5 px-4 pb-3 pt-2">
          {overview}
          {terms}
        </ScrollView>
        <View className="border-t border-border px-4 pt-5">{plans}</View>
      </>
    );
  }

  const hasTwoColumns = isTablet && width > height;
  const columnClassName = hasTwoColumns ? 'max-w-[500px] flex-1' : 'w-full max-w-[600px]';
  return (
    <ScrollView contentContainerClassName="grow justify-center p-4 tablet:p-8">
      <View
        className={`items-center justify-center ${hasTwoColumns ? 'flex-row gap-14' : 'gap-10'}`}
      >
        <View className={columnClassName}>{overview}</View>
        <View className={`gap-4 ${columnClassName}`}>
          {plans}
          {terms}
        </View>
      </View>
    </ScrollView>
  );
}
