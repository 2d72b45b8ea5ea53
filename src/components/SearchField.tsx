import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  accessibilityLabel: string;
  placeholder: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({
  accessibilityLabel,
  placeholder,
  query,
  onChangeQuery,
}: SearchFieldProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 rounded-control border border-border bg-control pl-3">
      <Icon name="magnify" tone="secondary" />
      <AppTextInput
        role="searchbox"
        aria-label={accessibilityLabel}
        placeholder={placeholder}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 text-[16px] tablet:min-h-[52px] tablet:text-[18px]"
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          accessibilityLabel="Clear search"
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}
