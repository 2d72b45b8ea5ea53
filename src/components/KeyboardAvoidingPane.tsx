import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A column of limited width that ends above the keyboard. Must start at the top safe area edge. */
export function KeyboardAvoidingPane({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View className="w-full max-w-[1040px] flex-1 self-center">
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        className="flex-1"
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
