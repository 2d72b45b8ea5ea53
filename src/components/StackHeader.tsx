import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  /** A string is set as the heading. An element, such as a tappable title, is used as it is. */
  title?: string | ReactElement;
  /** Trailing actions. */
  children?: ReactNode;
}

export function StackHeader({ title, children }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();

  return (
    <View className="flex-row items-center gap-2 px-4 py-2 tablet:gap-3 tablet:py-4">
      <IconButton icon="chevron-left" accessibilityLabel="Back" onPress={navigation.goBack} />
      <View className="flex-1">
        {typeof title === 'string' ? (
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}
